"""Keeping, listing and removing sender mappings."""

from collections.abc import Sequence
from http import HTTPStatus
from uuid import UUID

from flask_smorest import Blueprint
from sqlalchemy import select

from gatepost.items.models import SenderMapping
from gatepost.items.review_schemas import SenderMappingInputSchema, SenderMappingSchema
from gatepost.items.routes.context import get_source_context
from gatepost.items.senders import save_sender_mapping
from gatepost.web.context import get_membership
from gatepost.web.transaction import get_family_record, get_session

blueprint = Blueprint("senders", __name__)


@blueprint.get("/sender-mappings")
@blueprint.response(HTTPStatus.OK, SenderMappingSchema(many=True))
def list_sender_mappings() -> Sequence[SenderMapping]:
    """List the senders whose children are remembered."""
    query = select(SenderMapping).filter_by(family_id=get_membership().family_id)
    return get_session().scalars(query.order_by(SenderMapping.sender_address)).all()


@blueprint.post("/sender-mappings")
@blueprint.arguments(SenderMappingInputSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.CREATED, SenderMappingSchema)
def create_sender_mapping(source_id: UUID, child_ids: list[UUID]) -> SenderMapping:
    """Remember the children for the sender of a source."""
    return save_sender_mapping(get_session(), get_source_context(source_id), child_ids)


@blueprint.delete("/sender-mappings/<uuid:mapping_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_sender_mapping(mapping_id: UUID) -> None:
    """Forget a sender."""
    get_session().delete(get_family_record(SenderMapping, mapping_id))
