"""Dismissing a notice. `GET /today` lists the active ones."""

from http import HTTPStatus
from uuid import UUID

from flask import abort
from flask_smorest import Blueprint

from gatepost.notices.models import Notice, NoticeDismissal
from gatepost.web.context import get_membership
from gatepost.web.transaction import get_session

blueprint = Blueprint("notices", __name__)


@blueprint.put("/notices/<uuid:notice_id>/dismissal")
@blueprint.response(HTTPStatus.NO_CONTENT)
def dismiss_notice(notice_id: UUID) -> None:
    """Hide a notice from the caller."""
    session, membership = get_session(), get_membership()
    notice = session.get(Notice, notice_id)
    if notice is None or notice.family_id not in (None, membership.family_id):
        abort(HTTPStatus.NOT_FOUND)
    session.merge(NoticeDismissal(notice_id=notice_id, user_id=membership.user_id))
