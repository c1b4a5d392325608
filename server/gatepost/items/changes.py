"""Records an item's history."""

import datetime as dt
from collections.abc import Mapping
from uuid import UUID

from gatepost.items.models import Item, ItemChange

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


def encode_value(value: object) -> str | None:
    """Return the form in which history stores the value of a tracked field."""
    if isinstance(value, dt.time):
        return value.isoformat("minutes")
    if isinstance(value, list):
        return ",".join(value) or None
    return None if value is None else str(value)


def take_snapshot(item: Item) -> Snapshot:
    requests = [request for request in item.requests if not request["is_removed"]]
    return {
        **{(field, None): encode_value(getattr(item, field)) for field in TRACKED_FIELDS},
        **{("excluded_dates", str(date)): str(date) for date in item.excluded_dates},
        **{("deadline", request["id"]): request["due_date"] for request in requests},
        **{("requests", request["id"]): request["title"] for request in requests},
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
    date_move = (previous["date", None], current["date", None])
    differences = []
    for key in {**previous, **current}:
        field, qualifier = key
        old_value, new_value = previous.get(key), current.get(key)
        # A request's due date is history only when it moves, other than with the item's date.
        is_due_date = field == "deadline" and qualifier
        if is_due_date and (None in (old_value, new_value) or (old_value, new_value) == date_move):
            continue
        # A request's title is history only when the request is added.
        if field == "requests" and old_value:
            continue
        if old_value != new_value:
            differences.append((field, old_value, new_value))
    # Requests that move with the item's deadline, or with each other, share one entry.
    return list(dict.fromkeys(differences))
