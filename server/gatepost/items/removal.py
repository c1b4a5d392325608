"""Removes the items of a source that is being deleted."""

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from gatepost.items.models import Item, ItemSource
from gatepost.sources.models import Source


def remove_source_items(session: Session, source: Source) -> None:
    """Delete the items that only `source` mentions. The others stop quoting it."""
    is_linked = Item.id.in_(select(ItemSource.item_id).where(ItemSource.source_id == source.id))
    other_excerpts = select(ItemSource.source_excerpt).where(
        ItemSource.item_id == Item.id, ItemSource.source_id != source.id
    )
    session.execute(delete(Item).where(is_linked, ~other_excerpts.exists()))
    oldest_excerpt = other_excerpts.join(Source).order_by(Source.received_at).limit(1)
    session.execute(
        update(Item).where(is_linked).values(source_excerpt=oldest_excerpt.scalar_subquery())
    )
