"""Members and invites."""

from http import HTTPStatus
from uuid import UUID

from flask_smorest import Blueprint

from gatepost.accounts.current import get_current_family, get_current_user
from gatepost.accounts.rate_limits import (
    INVITE_LIMIT,
    WRONG_INVITE_LIMIT,
    enforce_rate_limit,
    limit_failures,
)
from gatepost.accounts.schemas import AccountSchema
from gatepost.accounts.views import describe_account
from gatepost.families.invites import (
    accept_invite,
    compose_invite_mail,
    create_invite,
    list_open_invites,
)
from gatepost.families.members import list_members
from gatepost.families.models import Invite, Member
from gatepost.families.schemas import (
    CreatedInviteSchema,
    InviteInputSchema,
    InviteSchema,
    JoinSchema,
    MemberSchema,
)
from gatepost.local_time import convert_to_local
from gatepost.web.access import AccessLevel, set_access_level
from gatepost.web.context import get_caller, get_membership, get_request_time
from gatepost.web.errors import ApiError
from gatepost.web.outgoing_mail import send_mail_now
from gatepost.web.transaction import get_family_record, get_session

blueprint = Blueprint("members", __name__)


@blueprint.get("/family/members")
@blueprint.response(HTTPStatus.OK, MemberSchema(many=True))
def get_members() -> list[Member]:
    """List the members, owner first."""
    return list_members(get_session(), get_membership().family_id)


@blueprint.delete("/family/members/<uuid:user_id>")
@set_access_level(AccessLevel.OWNER)
@blueprint.response(HTTPStatus.NO_CONTENT)
def remove_member(user_id: UUID) -> None:
    """Remove a member, with their briefs, push tokens and open invites."""
    _end_membership(user_id)


@blueprint.post("/family/leave")
@blueprint.response(HTTPStatus.NO_CONTENT)
def leave_family() -> None:
    """Leave the family."""
    _end_membership(get_caller().user_id)


@blueprint.post("/family/join")
@set_access_level(AccessLevel.SIGNED_IN)
@blueprint.arguments(JoinSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, AccountSchema)
def join_family(code: str) -> dict[str, object]:
    """Join a family with an invite code."""
    with limit_failures(WRONG_INVITE_LIMIT, str(get_caller().user_id)):
        accept_invite(get_session(), get_current_user(), code, get_request_time())
    return describe_account(get_session(), get_current_user())


@blueprint.get("/family/invites")
@blueprint.response(HTTPStatus.OK, InviteSchema(many=True))
def get_invites() -> list[dict[str, object]]:
    """List the invites that can still be used."""
    invites = list_open_invites(get_session(), get_membership().family_id, get_request_time())
    return [_describe_invite(invite) for invite in invites]


@blueprint.post("/family/invites")
@blueprint.arguments(InviteInputSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.CREATED, CreatedInviteSchema)
def invite_member(email: str | None) -> dict[str, object]:
    """Create an invite code, and mail it if an address is given."""
    enforce_rate_limit(INVITE_LIMIT, str(get_caller().user_id))
    family, user = get_current_family(), get_current_user()
    invite, code = create_invite(get_session(), family, user, email, get_request_time())
    if email:
        send_mail_now(email, compose_invite_mail(family, user, code))
    return {**_describe_invite(invite), "code": code}


@blueprint.delete("/family/invites/<uuid:invite_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def revoke_invite(invite_id: UUID) -> None:
    """Revoke an invite. The owner can revoke any; a member, only their own."""
    membership = get_membership()
    invite = get_family_record(Invite, invite_id)
    if membership.role != "owner" and invite.created_by != membership.user_id:
        message = "Only the family’s owner can revoke someone else’s invite."
        raise ApiError(HTTPStatus.FORBIDDEN, "owner_only", message)
    get_session().delete(invite)


def _end_membership(user_id: UUID) -> None:
    member = get_family_record(Member, user_id)
    if member.role == "owner":
        message = "The owner can’t leave. Delete your account to pass the family on."
        raise ApiError(HTTPStatus.CONFLICT, "owner_cannot_leave", message)
    get_session().delete(member)


def _describe_invite(invite: Invite) -> dict[str, object]:
    expiry_time = convert_to_local(invite.expires_at, get_membership().time_zone)
    return {"invite": invite, "expiry_date": expiry_time.date()}
