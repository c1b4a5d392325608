"""Counts the sources that need review only because of an uncertain item."""

from uuid import UUID

from sqlalchemy import ARRAY, Connection, Uuid, any_, bindparam, exists, func, select

from gatepost.items.models import ItemSource, PendingChange
from gatepost.sources.models import Source

SOURCE_COUNT_QUERY = (
    select(func.count(Source.id.distinct()))
    .join_from(ItemSource, Source)
    .where(
        ItemSource.item_id == any_(bindparam("item_ids", type_=ARRAY(Uuid))),
        Source.status == "needs_review",
        func.jsonb_array_length(Source.review_reasons) == 0,
        ~exists().where(PendingChange.source_id == Source.id),
    )
)


def count_uncertain_sources(connection: Connection, uncertain_item_ids: list[UUID]) -> int:
    return connection.execute(SOURCE_COUNT_QUERY, {"item_ids": uncertain_item_ids}).scalar_one()
