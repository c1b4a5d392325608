"""The periods of a day that a new or changed item affects."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.briefs.schedule import ONE_DAY
from gatepost.families.models import Family
from gatepost.items.changes import encode_value
from gatepost.items.models import Item
from gatepost.items.net_changes import NetChange, find_net_changes
from gatepost.items.occurrences import occurs_on
from gatepost.local_time import convert_to_local
from gatepost.tasks.models import Task

# The hours assumed for an item with no time.
SCHOOL_DAY_START = dt.time(8, 30)
SCHOOL_DAY_END = dt.time(18)
SCHEDULE_FIELDS = ("date", "end_date", "weekdays")


@dataclass(frozen=True)
class AffectedPeriod:
    """A parent must be told by `start_time`. No alert is queued after `end_time`."""

    date: dt.date
    start_time: dt.time
    end_time: dt.time


def find_unexpired_periods(
    session: Session,
    family: Family,
    items: Sequence[Item],
    now: dt.datetime,
    send_time: dt.datetime,
) -> dict[UUID, list[AffectedPeriod]]:
    """Return the periods, on the day of `send_time` and the next, that have not ended by then."""
    local_send_time = convert_to_local(send_time, family.time_zone)
    dates = (local_send_time.date(), local_send_time.date() + ONE_DAY)
    item_ids = [item.id for item in items]
    changes_by_item_id = find_net_changes(session, now, item_ids)
    open_tasks = session.scalars(
        select(Task).where(
            Task.item_id.in_(item_ids), Task.due_date.in_(dates), ~Task.done, ~Task.dismissed
        )
    ).all()

    periods_by_item_id = {}
    for item in items:
        changes = changes_by_item_id.get(item.id, [])
        previous_item = _build_previous_item(item, changes)
        periods = [
            _create_event_period(item, changes, date)
            for date in dates
            if occurs_on(item, date) or occurs_on(previous_item, date)
        ] + _list_task_periods(item, open_tasks)
        if unexpired_periods := [
            period
            for period in periods
            if dt.datetime.combine(period.date, period.end_time) >= local_send_time
        ]:
            periods_by_item_id[item.id] = unexpired_periods
    return periods_by_item_id


def _list_task_periods(item: Item, tasks: Sequence[Task]) -> list[AffectedPeriod]:
    """A bring task that is due on a day of `item` needs none: the event's period covers it."""
    periods = []
    for task in tasks:
        if task.item_id != item.id or task.due_date is None:
            continue
        if task.type != "bring":
            periods.append(AffectedPeriod(task.due_date, SCHOOL_DAY_START, dt.time.max))
        elif not occurs_on(item, task.due_date):
            periods.append(AffectedPeriod(task.due_date, SCHOOL_DAY_START, SCHOOL_DAY_END))
    return periods


def _build_previous_item(item: Item, changes: list[NetChange]) -> Item:
    """Return an unsaved item that occurs on the days on which `item` did before `changes`."""
    old_values = {field: encode_value(getattr(item, field)) for field in SCHEDULE_FIELDS}
    old_values |= {change.field: change.old_value for change in changes}
    date, end_date, weekdays = (old_values[field] for field in SCHEDULE_FIELDS)
    newly_excluded = {change.new_value for change in changes if change.field == "excluded_dates"}
    implied_end_date = (item.implied_end_date or dt.date.max) if weekdays else None
    return Item(
        date=dt.date.fromisoformat(date) if date else None,
        last_date=dt.date.fromisoformat(end_date) if end_date else implied_end_date,
        weekdays=weekdays.split(",") if weekdays else [],
        excluded_dates=[day for day in item.excluded_dates if str(day) not in newly_excluded],
    )


def _create_event_period(item: Item, changes: list[NetChange], date: dt.date) -> AffectedPeriod:
    """The period covers the item's times both before and after `changes`."""
    previous_times = [
        dt.time.fromisoformat(change.old_value)
        for change in changes
        if change.field in ("start_time", "end_time") and change.old_value
    ]
    start_time = item.start_time or SCHOOL_DAY_START
    times = [start_time, item.end_time or max(start_time, SCHOOL_DAY_END), *previous_times]
    return AffectedPeriod(date, min(times), max(times))
