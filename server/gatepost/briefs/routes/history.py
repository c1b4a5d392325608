"""The caller's past briefs."""

from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from flask import abort
from flask_smorest import Blueprint
from sqlalchemy import select
from sqlalchemy.orm import defer

from gatepost.briefs.models import Brief
from gatepost.briefs.schemas import BriefPageSchema, BriefSchema
from gatepost.web.context import get_membership
from gatepost.web.pagination import Page, PageQuerySchema, fetch_page
from gatepost.web.polling import UNCHANGED_DESCRIPTION, skip_unchanged_body
from gatepost.web.transaction import get_family_record, get_session

blueprint = Blueprint("brief_history", __name__)


@blueprint.get("/briefs")
@skip_unchanged_body
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, BriefPageSchema)
@blueprint.alt_response(HTTPStatus.NOT_MODIFIED, description=UNCHANGED_DESCRIPTION)
def list_briefs(limit: int, cursor: tuple[datetime, UUID] | None = None) -> Page[Brief]:
    """List the caller's briefs, newest first."""
    query = select(Brief).filter_by(user_id=get_membership().user_id).options(defer(Brief.sections))
    return fetch_page(get_session(), query, (Brief.due_at, Brief.id), limit=limit, cursor=cursor)


@blueprint.get("/briefs/<uuid:brief_id>")
@blueprint.response(HTTPStatus.OK, BriefSchema)
def get_brief(brief_id: UUID) -> Brief:
    """Return one brief in full."""
    return _get_own_brief(brief_id)


@blueprint.put("/briefs/<uuid:brief_id>/receipt")
@blueprint.response(HTTPStatus.NO_CONTENT)
def mark_brief_received(brief_id: UUID) -> None:
    """Record that the caller has opened a brief, so that the next does not repeat its changes."""
    _get_own_brief(brief_id).is_received = True


def _get_own_brief(brief_id: UUID) -> Brief:
    brief = get_family_record(Brief, brief_id)
    if brief.user_id != get_membership().user_id:
        abort(HTTPStatus.NOT_FOUND)
    return brief
