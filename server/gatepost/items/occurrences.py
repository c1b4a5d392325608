"""The days on which a single-day item, a range or a weekly series takes place."""

import datetime as dt
from collections.abc import Iterable, Sequence
from typing import Protocol, get_args
from uuid import UUID

from gatepost.extractor.schema import ItemStatus, Weekday

# In the order of `date.weekday()`.
WEEKDAYS: tuple[Weekday, ...] = get_args(Weekday)


class ScheduledItem(Protocol):
    """The attributes of `Item` that decide when it takes place."""

    @property
    def date(self) -> dt.date | None: ...
    @property
    def last_date(self) -> dt.date | None: ...
    @property
    def weekdays(self) -> Sequence[str]: ...
    @property
    def excluded_dates(self) -> Sequence[dt.date]: ...
    @property
    def child_ids(self) -> Sequence[UUID]: ...
    @property
    def start_time(self) -> dt.time | None: ...
    @property
    def end_time(self) -> dt.time | None: ...
    @property
    def is_closure(self) -> bool: ...
    @property
    def is_uncertain(self) -> bool: ...
    @property
    def status(self) -> ItemStatus: ...


def occurs_on(item: ScheduledItem, date: dt.date, closures: Iterable[ScheduledItem] = ()) -> bool:
    """A series is skipped on a school day that `closures` cover for all of its children."""
    if item.date is None or not item.date <= date <= (item.last_date or item.date):
        return False
    if date in item.excluded_dates:
        return False
    if not item.weekdays:
        return True
    return WEEKDAYS[date.weekday()] in item.weekdays and not _is_school_closed(item, date, closures)


def is_session_date(series: ScheduledItem, date: dt.date) -> bool:
    """Return whether `series` plans a session on `date`, even one that is excluded or closed."""
    if series.date is None or not series.date <= date <= (series.last_date or series.date):
        return False
    return WEEKDAYS[date.weekday()] in series.weekdays


def list_occurrence_dates(
    item: ScheduledItem,
    first_date: dt.date,
    last_date: dt.date,
    closures: Iterable[ScheduledItem] = (),
) -> list[dt.date]:
    if item.date is None:
        return []
    closures = list(closures)
    dates = list_dates(max(first_date, item.date), min(last_date, item.last_date or item.date))
    return [date for date in dates if occurs_on(item, date, closures)]


def list_dates(first_date: dt.date, last_date: dt.date) -> list[dt.date]:
    day_count = (last_date - first_date).days + 1
    return [first_date + dt.timedelta(days=offset) for offset in range(day_count)]


def _is_school_closed(
    item: ScheduledItem, date: dt.date, closures: Iterable[ScheduledItem]
) -> bool:
    # A weekend series does not depend on the school being open.
    if item.is_closure or WEEKDAYS[date.weekday()] in ("sat", "sun"):
        return False
    absent_child_ids = {
        child_id
        for closure in closures
        if _is_certain_full_closure(closure) and occurs_on(closure, date)
        for child_id in closure.child_ids
    }
    return bool(absent_child_ids) and absent_child_ids.issuperset(item.child_ids)


def _is_certain_full_closure(item: ScheduledItem) -> bool:
    """A late start, an early finish or an unconfirmed closure must not hide a session."""
    is_all_day = item.start_time is None and item.end_time is None
    return item.is_closure and item.status == "scheduled" and is_all_day and not item.is_uncertain
