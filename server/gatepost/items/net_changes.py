"""Reduces an item's history to what the Changed chip and the briefs report."""

import datetime as dt
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Annotated, Protocol
from uuid import UUID

from pydantic import Field, PlainSerializer
from pydantic.alias_generators import to_camel
from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.items.changes import HistoryKey
from gatepost.items.models import ItemChange
from gatepost.local_time import convert_to_instant

CHANGED_CHIP_DURATION = dt.timedelta(days=3)


class ChangeRecord(Protocol):
    @property
    def item_id(self) -> UUID: ...
    @property
    def field(self) -> str: ...
    @property
    def old_value(self) -> str | None: ...
    @property
    def new_value(self) -> str | None: ...
    @property
    def changed_at(self) -> dt.datetime: ...


@dataclass(frozen=True)
class NetChange:
    field: Annotated[str, PlainSerializer(to_camel)]
    old_value: str | None
    new_value: str | None
    changed_at: Annotated[dt.datetime, Field(serialization_alias="at")]


def get_chip_start(today: dt.date, time_zone: str) -> dt.datetime:
    """Return a local midnight, so that chips expire only when a poll's ETag does."""
    return convert_to_instant(today - CHANGED_CHIP_DURATION, None, time_zone)


def find_net_changes(
    session: Session, since: dt.datetime, item_ids: Iterable[UUID]
) -> dict[UUID, list[NetChange]]:
    """Return what messages have changed from `since` onwards, by item id."""
    query = select(ItemChange).where(
        ItemChange.item_id.in_(item_ids),
        ItemChange.changed_at >= since,
        ~ItemChange.is_parent_edit,
    )
    return merge_changes(session.scalars(query.order_by(ItemChange.id)))


def merge_changes(changes: Iterable[ChangeRecord]) -> dict[UUID, list[NetChange]]:
    """Reduce `changes`, oldest first, to one per field. A change that was undone drops out."""
    merged: dict[tuple[UUID, HistoryKey], NetChange] = {}
    for change in changes:
        is_session = change.field == "excluded_dates"
        session_date = (change.old_value or change.new_value) if is_session else None
        key = (change.item_id, (change.field, session_date))
        old_value = merged[key].old_value if key in merged else change.old_value
        merged[key] = NetChange(change.field, old_value, change.new_value, change.changed_at)
    changes_by_item_id: dict[UUID, list[NetChange]] = {}
    for (item_id, _), net_change in merged.items():
        if net_change.old_value != net_change.new_value:
            changes_by_item_id.setdefault(item_id, []).append(net_change)
    return changes_by_item_id
