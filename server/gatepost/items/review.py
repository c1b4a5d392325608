"""Applies a parent's answers in the review of a source."""

from collections.abc import Collection, Mapping, Sequence
from typing import Any
from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.briefs.alerts import queue_alerts_for_others
from gatepost.extractor.schema import Audience, ExtractedItem
from gatepost.ingest.child_matching import assign_match
from gatepost.ingest.item_writer import ItemWriter
from gatepost.ingest.mentions import SourceContext
from gatepost.items.editing import assign_values
from gatepost.items.models import Item, PendingChange
from gatepost.items.review_status import update_linked_sources, update_source_status
from gatepost.items.storage import build_item, link_source, save_item
from gatepost.sources.models import ReviewReason, Source
from gatepost.web.errors import InvalidInputError


def resolve_review_reason(session: Session, source: Source, reason_id: UUID) -> None:
    """Do nothing if the reason is missing, since another member may have resolved it."""
    if _remove_reason(source, reason_id):
        update_source_status(session, source)


def add_missed_item(
    session: Session, context: SourceContext, values: Mapping[str, Any], user_id: UUID
) -> Item:
    """`values` has the keys of `ItemCreationSchema`. Raises `InvalidInputError`."""
    family, source = context.family, context.source
    item = build_item(family, values["title"], context.now)
    item.message_sent_at = source.received_at
    assign_match(item, context.match_audience(Audience()))
    assign_values(session, family, item, values)
    if reason := _remove_reason(source, values.get("review_reason_id")):
        item.source_excerpt = reason["source_excerpt"]
    save_item(session, family, item, context.now)
    link_source(session, item, source, item.source_excerpt)
    update_source_status(session, source)
    queue_alerts_for_others(session, family, user_id, [item], context.now)
    return item


def resolve_pending_change(
    session: Session,
    context: SourceContext,
    change: PendingChange,
    item_ids: Collection[UUID],
    user_id: UUID,
) -> None:
    """Apply `change` to the candidates in `item_ids` or, with none, make it a new item."""
    items = [item for item in list_candidate_items(session, change) if item.id in item_ids]
    if len(items) != len(set(item_ids)):
        raise InvalidInputError({"itemIds": "Choose from the items shown."})
    mention = context.create_mention(ExtractedItem.model_validate(change.extracted_item))
    writer = ItemWriter(session, context)
    for item in items:
        writer.update_item(item, mention)
    if not items:
        writer.create_item(mention)
    session.delete(change)
    update_linked_sources(session, writer.linked_items)
    affected_items = writer.created_items + writer.changed_items
    queue_alerts_for_others(session, context.family, user_id, affected_items, context.now)


def list_candidate_items(session: Session, change: PendingChange) -> Sequence[Item]:
    query = select(Item).where(Item.id.in_(change.candidate_item_ids), Item.visibility != "deleted")
    return session.scalars(query.order_by(Item.date, Item.title)).all()


def get_reason_id(source: Source, reason: ReviewReason) -> UUID:
    """Derive the id from the content, which stays the same when other reasons are removed."""
    return uuid5(source.id, f"{reason['message']} {reason['source_excerpt']}")


def _remove_reason(source: Source, reason_id: UUID | None) -> ReviewReason | None:
    reasons = {get_reason_id(source, reason): reason for reason in source.review_reasons}
    removed_reason = reasons.pop(reason_id, None) if reason_id else None
    source.review_reasons = list(reasons.values())
    return removed_reason
