"""Records an item's history, and reduces it to what the Changed chip and the briefs report."""

import datetime as dt
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.items.models import Item, ItemChange
from gatepost.local_time import convert_to_instant

CHANGED_CHIP_DURATION = dt.timedelta(days=3)
TRACKED_FIELDS = (
    "status",
    "title",
    "date",
    "end_date",
    "weekdays",
    "start_time",
    "end_time",
    "location",
    "cost_minor",
    "deadline",
)

# A field, qualified by the date of a cancelled session or the id of a request.
HistoryKey = tuple[str, str | None]
Snapshot = Mapping[HistoryKey, str | None]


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
    field: str
    old_value: str | None
    new_value: str | None
    changed_at: dt.datetime


def encode_value(value: object) -> str | None:
    """Return the form in which history stores the value of a tracked field."""
    if isinstance(value, dt.time):
        return value.isoformat("minutes")
    if isinstance(value, list):
        return ",".join(value) or None
    return None if value is None else str(value)


def take_snapshot(item: Item) -> Snapshot:
    return {
        **{(field, None): encode_value(getattr(item, field)) for field in TRACKED_FIELDS},
        **{("excluded_dates", str(date)): str(date) for date in item.excluded_dates},
        **{
            ("deadline", request["id"]): request["due_date"]
            for request in item.requests
            if request["type"] != "bring"
        },
    }


def list_changes(
    item: Item,
    previous: Snapshot,
    now: dt.datetime,
    *,
    source_id: UUID | None = None,
    user_id: UUID | None = None,
) -> list[ItemChange]:
    """Return unsaved history entries for each difference between `previous` and `item`."""
    return [
        ItemChange(
            family_id=item.family_id,
            item_id=item.id,
            field=field,
            old_value=old_value,
            new_value=new_value,
            source_id=source_id,
            changed_by=user_id,
            is_parent_edit=user_id is not None,
            changed_at=now,
        )
        for field, old_value, new_value in _list_differences(previous, take_snapshot(item))
    ]


def _list_differences(
    previous: Snapshot, current: Snapshot
) -> list[tuple[str, str | None, str | None]]:
    has_new_deadline = previous["deadline", None] != current["deadline", None]
    differences = []
    for key in {**previous, **current}:
        field, qualifier = key
        old_value, new_value = previous.get(key), current.get(key)
        # A request's due date is history only when it moves independently of the item's deadline.
        if (
            field == "deadline"
            and qualifier
            and (has_new_deadline or None in (old_value, new_value))
        ):
            continue
        if old_value != new_value:
            differences.append((field, old_value, new_value))
    return differences


def get_chip_start(today: dt.date, time_zone: str) -> dt.datetime:
    """Return a local midnight, so that chips expire only when a poll's ETag does."""
    return convert_to_instant(today - CHANGED_CHIP_DURATION, None, time_zone)


def find_net_changes(
    session: Session, family_id: UUID, since: dt.datetime, item_ids: Iterable[UUID] | None = None
) -> dict[UUID, list[NetChange]]:
    """Return what messages have changed from `since` onwards, by item id."""
    query = select(ItemChange).where(
        ItemChange.family_id == family_id,
        ItemChange.changed_at >= since,
        ~ItemChange.is_parent_edit,
    )
    if item_ids is not None:
        query = query.where(ItemChange.item_id.in_(item_ids))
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
