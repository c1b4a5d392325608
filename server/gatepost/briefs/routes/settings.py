"""The caller's brief settings, and the push token of their device."""

from http import HTTPStatus

from flask_smorest import Blueprint

from gatepost.briefs.push_tokens import register_push_token, unregister_push_token
from gatepost.briefs.schemas import BriefSettingsSchema, BriefSettingsUpdateSchema, PushTokenSchema
from gatepost.briefs.settings import (
    BriefSettings,
    load_settings,
    switch_to_email_without_device,
    update_settings,
)
from gatepost.families.models import Member
from gatepost.services import PushPlatform
from gatepost.web.context import get_caller, get_request_time, get_runtime
from gatepost.web.transaction import get_family_record, get_session

blueprint = Blueprint("brief_settings", __name__)


@blueprint.get("/brief-settings")
@blueprint.response(HTTPStatus.OK, BriefSettingsSchema)
def get_brief_settings() -> BriefSettings:
    """Return when and how the caller's briefs arrive, and what the server offers."""
    return load_settings(get_session(), _get_member(), get_runtime().services)


@blueprint.patch("/brief-settings")
@blueprint.arguments(BriefSettingsUpdateSchema)
@blueprint.response(HTTPStatus.OK, BriefSettingsSchema)
def update_brief_settings(values: dict[str, object]) -> BriefSettings:
    """Change the caller's own times or channel."""
    session, member = get_session(), _get_member()
    update_settings(session, member, values, get_request_time())
    return load_settings(session, member, get_runtime().services)


@blueprint.put("/push-token")
@blueprint.arguments(PushTokenSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, BriefSettingsSchema)
def update_push_token(token: str, platform: PushPlatform) -> BriefSettings:
    """Register this device for notifications, until its session ends."""
    session, member = get_session(), _get_member()
    register_push_token(session, get_caller(), token, platform)
    return load_settings(session, member, get_runtime().services)


@blueprint.delete("/push-token")
@blueprint.response(HTTPStatus.OK, BriefSettingsSchema)
def delete_push_token() -> BriefSettings:
    """Report that this device denies notifications. With no other device, briefs go by email."""
    session, member = get_session(), _get_member()
    unregister_push_token(session, get_caller())
    switch_to_email_without_device(session, member)
    return load_settings(session, member, get_runtime().services)


def _get_member() -> Member:
    return get_family_record(Member, get_caller().user_id)
