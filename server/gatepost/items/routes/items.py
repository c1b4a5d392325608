"""Adding, reading, editing and deleting an item."""

from http import HTTPStatus
from typing import Any
from uuid import UUID

from flask import abort
from flask_smorest import Blueprint

from gatepost.accounts.current import get_current_family
from gatepost.items.editing import edit_item
from gatepost.items.item_tasks import list_item_tasks
from gatepost.items.models import Item
from gatepost.items.review import add_missed_item
from gatepost.items.routes.context import get_source_context
from gatepost.items.schemas import ItemCreationSchema, ItemDetailSchema, ItemUpdateSchema
from gatepost.items.serialization import describe_items
from gatepost.web.context import get_local_date, get_membership, get_request_time
from gatepost.web.errors import ApiError
from gatepost.web.transaction import get_family_record, get_session

blueprint = Blueprint("item", __name__)


@blueprint.post("/sources/<uuid:source_id>/items")
@blueprint.arguments(ItemCreationSchema)
@blueprint.response(HTTPStatus.CREATED, ItemDetailSchema)
def create_item(values: dict[str, Any], source_id: UUID) -> dict[str, object]:
    """Add an item that was missed in a source."""
    context = get_source_context(source_id)
    if context.source.status == "processing":
        message = "We’re still reading this. Try again in a moment."
        raise ApiError(HTTPStatus.CONFLICT, "source_processing", message)
    return _describe_item(add_missed_item(get_session(), context, values, get_membership().user_id))


@blueprint.get("/items/<uuid:item_id>")
@blueprint.response(HTTPStatus.OK, ItemDetailSchema)
def get_item(item_id: UUID) -> dict[str, object]:
    """Get an item with its tasks, history and sources."""
    return _describe_item(_get_existing_item(item_id))


@blueprint.patch("/items/<uuid:item_id>")
@blueprint.arguments(ItemUpdateSchema)
@blueprint.response(HTTPStatus.OK, ItemDetailSchema)
def update_item(values: dict[str, Any], item_id: UUID) -> dict[str, object]:
    """Edit, confirm, cancel or dismiss an item."""
    return _describe_item(_apply_edit(_get_existing_item(item_id), values))


@blueprint.delete("/items/<uuid:item_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_item(item_id: UUID) -> None:
    """Delete an item. A repeat of its message does not bring it back."""
    _apply_edit(get_family_record(Item, item_id), {"visibility": "deleted"})


@blueprint.post("/items/<uuid:item_id>/restore")
@blueprint.response(HTTPStatus.OK, ItemDetailSchema)
def restore_item(item_id: UUID) -> dict[str, object]:
    """Bring back an item that was deleted or dismissed."""
    return _describe_item(_apply_edit(get_family_record(Item, item_id), {"visibility": "visible"}))


def _get_existing_item(item_id: UUID) -> Item:
    item = get_family_record(Item, item_id)
    if item.visibility == "deleted":
        abort(HTTPStatus.NOT_FOUND)
    return item


def _apply_edit(item: Item, values: dict[str, Any]) -> Item:
    user_id = get_membership().user_id
    edit_item(get_session(), get_current_family(), item, values, user_id, get_request_time())
    return item


def _describe_item(item: Item) -> dict[str, object]:
    session, today = get_session(), get_local_date()
    [description] = describe_items(session, get_current_family(), [item], today)
    return description | {"tasks": list_item_tasks(session, item, today)}
