"""One-click unsubscribe (RFC 8058). Mail scanners follow links, so GET changes nothing."""

from http import HTTPStatus
from uuid import UUID

from flask import Response
from flask_smorest import Blueprint
from sqlalchemy import select

from gatepost.briefs.models import Brief
from gatepost.briefs.settings import stop_brief_emails
from gatepost.families.models import Member
from gatepost.families.revision import begin_family_write
from gatepost.mail.rendering import render_template
from gatepost.web.access import AccessLevel, set_access_level
from gatepost.web.transaction import get_session

PATH = "/unsubscribe/<uuid:brief_id>/<uuid:key>"
PAGE_RESPONSE = {"description": "A web page.", "content": {"text/html": {}}}
PAGE_DOCUMENTATION = {"security": [], "responses": {"200": PAGE_RESPONSE, "410": PAGE_RESPONSE}}
PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'",
    "Referrer-Policy": "no-referrer",
}

blueprint = Blueprint("unsubscribe", __name__)


@blueprint.get(PATH)
@set_access_level(AccessLevel.ANONYMOUS)
@blueprint.doc(**PAGE_DOCUMENTATION)
def show_unsubscribe_form(brief_id: UUID, key: UUID) -> Response:
    """Ask whether to stop brief emails."""
    if _find_brief(brief_id, key) is None:
        return _render_page("expired", HTTPStatus.GONE)
    return _render_page("question")


@blueprint.post(PATH)
@set_access_level(AccessLevel.ANONYMOUS)
@blueprint.doc(**PAGE_DOCUMENTATION)
def unsubscribe_member(brief_id: UUID, key: UUID) -> Response:
    """Stop brief emails to the member who received this brief."""
    session = get_session()
    brief = _find_brief(brief_id, key)
    if brief is None:
        return _render_page("expired", HTTPStatus.GONE)
    begin_family_write(session, brief.family_id)
    member = session.get(Member, brief.user_id)
    if member is None:
        return _render_page("expired", HTTPStatus.GONE)
    stop_brief_emails(member, brief)
    return _render_page(member.brief_channel)


def _find_brief(brief_id: UUID, key: UUID) -> Brief | None:
    return get_session().scalar(select(Brief).filter_by(id=brief_id, unsubscribe_key=key))


def _render_page(state: str, status: HTTPStatus = HTTPStatus.OK) -> Response:
    return Response(render_template("unsubscribe.html", state=state), status, PAGE_HEADERS)
