"""Listing a source's items, and resolving its review reasons and pending changes."""

from http import HTTPStatus
from uuid import UUID

from flask_smorest import Blueprint

from gatepost.items.models import PendingChange
from gatepost.items.review import resolve_pending_change, resolve_review_reason
from gatepost.items.review_schemas import ChangeResolutionSchema, SourceReviewSchema
from gatepost.items.review_serialization import describe_review
from gatepost.items.review_status import update_source_status
from gatepost.items.routes.context import get_source_context
from gatepost.sources.models import Source
from gatepost.web.context import get_local_date, get_membership
from gatepost.web.transaction import get_family_record, get_session

blueprint = Blueprint("review", __name__)


@blueprint.get("/sources/<uuid:source_id>/items")
@blueprint.response(HTTPStatus.OK, SourceReviewSchema)
def list_source_items(source_id: UUID) -> dict[str, object]:
    """List every item of a source, hidden ones too, with what is left to review."""
    return describe_review(get_session(), get_source_context(source_id), get_local_date())


@blueprint.delete("/sources/<uuid:source_id>/review-reasons/<uuid:reason_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_review_reason(source_id: UUID, reason_id: UUID) -> None:
    """Resolve a review reason that needs no item."""
    resolve_review_reason(get_session(), get_family_record(Source, source_id), reason_id)


@blueprint.post("/pending-changes/<uuid:change_id>/resolution")
@blueprint.arguments(ChangeResolutionSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.NO_CONTENT)
def create_resolution(change_id: UUID, item_ids: list[UUID]) -> None:
    """Say which items an ambiguous change is about."""
    change = get_family_record(PendingChange, change_id)
    context = get_source_context(change.source_id)
    resolve_pending_change(get_session(), context, change, item_ids, get_membership().user_id)


@blueprint.delete("/pending-changes/<uuid:change_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_pending_change(change_id: UUID) -> None:
    """Ignore an ambiguous change."""
    change = get_family_record(PendingChange, change_id)
    get_session().delete(change)
    update_source_status(get_session(), get_family_record(Source, change.source_id))
