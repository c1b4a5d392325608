"""Adding and listing members, and passing on ownership."""

from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from gatepost.accounts.models import User
from gatepost.briefs.schedule import reschedule_briefs
from gatepost.families.models import Family, Member, Role
from gatepost.notices.publishing import NoticeAction, publish_family_notice
from gatepost.web.errors import ApiError

MAX_MEMBER_COUNT = 6
MEMBERS_ACTION = NoticeAction(label="See members", route="/members")


def list_members(session: Session, family_id: UUID) -> list[Member]:
    """Return the owner, then the others in the order in which they joined."""
    query = (
        select(Member)
        .where(Member.family_id == family_id)
        .options(joinedload(Member.user))
        .order_by(Member.role != "owner", Member.joined_at, Member.user_id)
    )
    return list(session.scalars(query))


def enforce_member_limit(session: Session, family_id: UUID) -> None:
    if len(list_members(session, family_id)) >= MAX_MEMBER_COUNT:
        message = f"A family can have at most {MAX_MEMBER_COUNT} members."
        raise ApiError(HTTPStatus.CONFLICT, "member_limit", message)


def add_member(session: Session, family: Family, user: User, now: datetime) -> Member:
    # The row lock orders two requests of one user that each create or join a family.
    session.execute(select(User.id).where(User.id == user.id).with_for_update(key_share=True))
    if session.get(Member, user.id):
        raise ApiError(HTTPStatus.CONFLICT, "already_in_family", "You’re already in a family.")
    enforce_member_limit(session, family.id)

    role: Role = "owner" if user.id == family.owner_id else "member"
    member = Member(user_id=user.id, family_id=family.id, role=role, joined_at=now)
    session.add(member)
    session.flush()
    reschedule_briefs(session, family, now)
    return member


def find_successor(session: Session, family: Family) -> Member | None:
    members = list_members(session, family.id)
    return next((member for member in members if member.role != "owner"), None)


def transfer_ownership(session: Session, family: Family, successor: Member, now: datetime) -> None:
    """Make `successor` the owner, because the current owner's account is being deleted."""
    previous_owner = session.get_one(Member, family.owner_id)
    previous_owner.role = "member"
    successor.role = "owner"
    family.owner_id = successor.user_id
    publish_family_notice(
        session,
        family.id,
        key=f"owner_changed:{successor.user_id}",
        title=f"{successor.user.display_name} is now the owner",
        body=f"{previous_owner.user.display_name} deleted their account. "
        "The family’s messages, items and tasks are all still here.",
        now=now,
        action=MEMBERS_ACTION,
    )
