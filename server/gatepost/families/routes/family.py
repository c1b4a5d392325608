"""Creating, editing, exporting and deleting the family."""

from http import HTTPStatus
from typing import Any

from flask import Response, send_file
from flask_smorest import Blueprint

from gatepost.accounts.current import get_current_family, get_current_user
from gatepost.accounts.schemas import AccountSchema
from gatepost.accounts.tokens import revoke_session
from gatepost.accounts.views import describe_account
from gatepost.families.deletion import delete_family
from gatepost.families.export import create_export_archive
from gatepost.families.lifecycle import create_family, generate_forward_local_part, update_family
from gatepost.families.schemas import (
    DeletionSchema,
    FamilyChangesSchema,
    FamilyInputSchema,
    TimeZoneListSchema,
)
from gatepost.families.time_zones import list_time_zones
from gatepost.subscriptions.status import start_trial
from gatepost.web.access import AccessLevel, set_access_level
from gatepost.web.context import get_caller, get_local_date, get_request_time, get_runtime
from gatepost.web.transaction import get_session

ZIP_CONTENT_TYPE = "application/zip"

blueprint = Blueprint("family", __name__)


@blueprint.get("/time-zones")
@set_access_level(AccessLevel.SIGNED_IN)
@blueprint.response(HTTPStatus.OK, TimeZoneListSchema)
def get_time_zones() -> dict[str, list[str]]:
    """List the time zones that a family can choose."""
    return {"time_zones": list_time_zones()}


@blueprint.post("/family")
@set_access_level(AccessLevel.SIGNED_IN)
@blueprint.arguments(FamilyInputSchema)
@blueprint.response(HTTPStatus.CREATED, AccountSchema)
def create_own_family(settings: dict[str, Any]) -> dict[str, object]:
    """Create a family that the caller owns."""
    session, user, now = get_session(), get_current_user(), get_request_time()
    family = create_family(session, user, now=now, **settings)
    if get_runtime().services.billing:
        start_trial(session, family, now)
    return describe_account(session, user)


@blueprint.patch("/family")
@blueprint.arguments(FamilyChangesSchema(partial=True))
@blueprint.response(HTTPStatus.OK, AccountSchema)
def update_own_family(changes: dict[str, object]) -> dict[str, object]:
    """Change the family's name, time zone or default brief times."""
    update_family(get_session(), get_current_family(), changes, get_request_time())
    return describe_account(get_session(), get_current_user())


@blueprint.post("/family/forward-address")
@set_access_level(AccessLevel.OWNER)
@blueprint.response(HTTPStatus.OK, AccountSchema)
def replace_forward_address() -> dict[str, object]:
    """Replace the forwarding address. Mail to the previous one is refused from now on."""
    get_current_family().forward_local_part = generate_forward_local_part()
    return describe_account(get_session(), get_current_user())


@blueprint.get("/family/export")
@blueprint.response(
    HTTPStatus.OK, {"type": "string", "format": "binary"}, content_type=ZIP_CONTENT_TYPE
)
def export_own_family() -> Response:
    """Download the family's records and files as a ZIP archive."""
    session = get_session()
    # One snapshot, so that the records and files agree while messages keep arriving.
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    return send_file(
        create_export_archive(session, get_current_family()),
        mimetype=ZIP_CONTENT_TYPE,
        as_attachment=True,
        download_name=f"gatepost-{get_local_date()}.zip",
    )


@blueprint.delete("/family")
@set_access_level(AccessLevel.OWNER)
@blueprint.arguments(DeletionSchema)
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_everything(_confirmation: dict[str, str]) -> None:
    """Delete the family with all its records and files, and sign out. Accounts remain."""
    delete_family(get_session(), get_current_family().id)
    revoke_session(get_session(), get_caller().token_hash)
