"""Children."""

from http import HTTPStatus
from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from gatepost.accounts.current import get_current_family
from gatepost.families.children import (
    create_child,
    list_children,
    move_children_up,
    suggest_year_group,
    update_child,
)
from gatepost.families.models import Child
from gatepost.families.schemas import ChildChangesSchema, ChildInputSchema, ChildSchema
from gatepost.families.school_year import get_current_school_year
from gatepost.ingest.rematching import detach_child, rematch_upcoming_items
from gatepost.notices.school_year import end_school_year_notice
from gatepost.web.context import get_membership, get_request_time
from gatepost.web.transaction import get_family_record, get_session

blueprint = Blueprint("children", __name__)


@blueprint.get("/children")
@blueprint.response(HTTPStatus.OK, ChildSchema(many=True))
def get_children() -> list[dict[str, object]]:
    """List the children, in the order in which they were added."""
    return [_describe_child(child) for child in _list_own_children()]


@blueprint.post("/children")
@blueprint.arguments(ChildInputSchema)
@blueprint.response(HTTPStatus.CREATED, ChildSchema)
def add_child(details: dict[str, Any]) -> dict[str, object]:
    """Add a child, and match upcoming items again."""
    session, family, now = get_session(), get_current_family(), get_request_time()
    child = create_child(session, family, now=now, **details)
    rematch_upcoming_items(session, family, now)
    return _describe_child(child)


@blueprint.patch("/children/<uuid:child_id>")
@blueprint.arguments(ChildChangesSchema(partial=True))
@blueprint.response(HTTPStatus.OK, ChildSchema)
def edit_child(changes: dict[str, object], child_id: UUID) -> dict[str, object]:
    """Correct a child, and match upcoming items again."""
    family, now = get_current_family(), get_request_time()
    child = get_family_record(Child, child_id)
    if update_child(get_session(), family, child, changes, now):
        rematch_upcoming_items(get_session(), family, now)
    _end_notice_if_moved_up()
    return _describe_child(child)


@blueprint.delete("/children/<uuid:child_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_child(child_id: UUID) -> None:
    """Delete a child."""
    child = get_family_record(Child, child_id)
    detach_child(get_session(), get_current_family(), child, get_request_time())
    get_session().delete(child)
    _end_notice_if_moved_up()


@blueprint.post("/children/move-up")
@blueprint.response(HTTPStatus.OK, ChildSchema(many=True))
def move_up_children() -> list[dict[str, object]]:
    """Give each child their suggestedYearGroup. No existing item changes."""
    children = _list_own_children()
    move_children_up(children, _get_school_year())
    _end_notice_if_moved_up()
    return [_describe_child(child) for child in children]


def _list_own_children() -> list[Child]:
    return list_children(get_session(), get_membership().family_id)


def _get_school_year() -> int:
    return get_current_school_year(get_membership().time_zone, get_request_time())


def _end_notice_if_moved_up() -> None:
    if all(child.school_year >= _get_school_year() for child in _list_own_children()):
        end_school_year_notice(get_session(), get_current_family(), get_request_time())


def _describe_child(child: Child) -> dict[str, object]:
    return {"child": child, "suggested_year_group": suggest_year_group(child, _get_school_year())}
