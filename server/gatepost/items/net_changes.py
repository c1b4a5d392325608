"""Reduces an item's history to what the Changed chip and the briefs report."""

import datetime as dt
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, replace
from functools import cache
from typing import Annotated, Protocol
from uuid import UUID

from pydantic import Field, PlainSerializer
from pydantic.alias_generators import to_camel
from sqlalchemy import select
from sqlalchemy.orm import Session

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
    field: Annotated[str, PlainSerializer(cache(to_camel))]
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
    """Reduce `changes`, oldest first, to one per value. A change that was undone drops out."""
    merged_by_item_id: dict[UUID, list[NetChange]] = defaultdict(list)
    for change in changes:
        _merge_change(merged_by_item_id[change.item_id], change)
    return {
        item_id: net_changes
        for item_id, merged in merged_by_item_id.items()
        if (net_changes := [change for change in merged if change.old_value != change.new_value])
    }


def _merge_change(merged: list[NetChange], change: ChangeRecord) -> None:
    for index, earlier in enumerate(merged):
        if _is_continuation(change, earlier):
            merged[index] = replace(
                earlier, new_value=change.new_value, changed_at=change.changed_at
            )
            return
    merged.append(NetChange(change.field, change.old_value, change.new_value, change.changed_at))


def _is_continuation(change: ChangeRecord, earlier: NetChange) -> bool:
    """An item has one value per field, except for its requests, excluded dates and deadlines."""
    if change.field != earlier.field or change.field == "requests":
        return False
    if change.field == "excluded_dates":
        return (change.old_value or change.new_value) in (earlier.old_value, earlier.new_value)
    if change.field == "deadline":
        # One message can move a due date to the previous date of another.
        return change.old_value == earlier.new_value and change.changed_at > earlier.changed_at
    return True
