"""Derives Done or Needs review from a source's review reasons, items and pending changes."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import Select, exists, select
from sqlalchemy.orm import Session

from gatepost.items.models import Item, ItemSource, PendingChange
from gatepost.sources.models import Source

OTHER_YEAR_GROUPS_CODE = "other_year_groups"


def select_source_items(source: Source) -> Select[Item]:
    return select(Item).join(ItemSource).where(ItemSource.source_id == source.id)


def update_source_status(session: Session, source: Source) -> None:
    items = session.scalars(select_source_items(source).where(Item.visibility == "visible")).all()
    if items:
        source.review_reasons = [
            reason for reason in source.review_reasons if reason["code"] != OTHER_YEAR_GROUPS_CODE
        ]
    needs_review = (
        source.review_reasons
        or any(item.is_uncertain for item in items)
        or session.scalar(select(exists().where(PendingChange.source_id == source.id)))
    )
    source.status = "needs_review" if needs_review else "done"
    source.error = None


def update_linked_sources(session: Session, item_ids: Iterable[UUID]) -> None:
    """Update the status of every processed source that mentions one of `item_ids`."""
    source_ids = select(ItemSource.source_id).where(ItemSource.item_id.in_(item_ids))
    query = select(Source).where(
        Source.id.in_(source_ids), Source.status.in_(("done", "needs_review"))
    )
    for source in session.scalars(query).all():
        update_source_status(session, source)
