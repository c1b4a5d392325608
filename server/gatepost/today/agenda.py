"""What one day needs from a family. Today and every brief are composed from it."""

import datetime as dt
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import Connection

from gatepost.items.net_changes import merge_changes
from gatepost.items.occurrences import list_occurrence_dates, occurs_on
from gatepost.tasks.listing import ListedTask
from gatepost.today.query import load_family_records
from gatepost.today.records import AgendaChild, AgendaItem, FamilyRecords, NewsHeadline
from gatepost.today.task_selection import list_tasks
from gatepost.weather.notes import WeatherNote

DUE_SOON_DURATION = dt.timedelta(days=2)
COMING_UP_DURATION = dt.timedelta(days=7)


@dataclass(frozen=True)
class Occurrence:
    date: dt.date
    item: AgendaItem


@dataclass(frozen=True, kw_only=True)
class Agenda:
    date: dt.date
    children: list[AgendaChild] = field(default_factory=list)
    # Includes closures, and cancelled, postponed and uncertain items.
    occurrences: list[Occurrence] = field(default_factory=list)
    # The next occurrence of each other item. An item with no date occurs on its deadline.
    coming_up: list[Occurrence] = field(default_factory=list)
    # Open and ticked tasks that are undated, overdue or due within `DUE_SOON_DURATION`.
    tasks: list[ListedTask] = field(default_factory=list)
    changed_items: list[AgendaItem] = field(default_factory=list)
    new_items: list[AgendaItem] = field(default_factory=list)
    uncertain_items: list[AgendaItem] = field(default_factory=list)
    news: list[NewsHeadline] = field(default_factory=list)
    unresolved_source_count: int = 0
    has_sources: bool = False
    weather_suggestion: str | None = None
    weather_dismissed_by: list[UUID] = field(default_factory=list)

    @property
    def has_outdoor_item(self) -> bool:
        return any(
            occurrence.item.is_outdoor and occurrence.item.status == "scheduled"
            for occurrence in self.occurrences
        )

    @property
    def current_uncertain_items(self) -> list[AgendaItem]:
        """Excludes the items that are certainly over."""
        return [
            item
            for item in self.uncertain_items
            if item.is_date_uncertain or not (item.date and _is_past(item, self.date))
        ]

    def count_uncertain_sources(self) -> int:
        """Count the unresolved sources that need review only for `current_uncertain_items`."""
        items = self.current_uncertain_items
        return len({source_id for item in items for source_id in item.review_source_ids or ()})

    def find_weather_note(self, user_id: UUID) -> WeatherNote | None:
        if self.weather_suggestion is None or user_id in self.weather_dismissed_by:
            return None
        return WeatherNote(self.date, self.weather_suggestion) if self.has_outdoor_item else None

    def list_open_tasks(self, last_due_date: dt.date) -> list[ListedTask]:
        return [task for task in self.tasks if not task.done and task.is_due_by(last_due_date)]


def load_agenda(
    connection: Connection, family_id: UUID, date: dt.date, since: dt.datetime
) -> Agenda:
    """Return the agenda of `date`. Changes, new items and news count from `since`, inclusive."""
    records = load_family_records(
        connection,
        family_id,
        first_date=date,
        last_date=date + COMING_UP_DURATION,
        last_due_date=date + DUE_SOON_DURATION,
        since=since,
    )
    return build_agenda(records, date, since)


def build_agenda(records: FamilyRecords, date: dt.date, since: dt.datetime) -> Agenda:
    items = sorted(records.items, key=_get_item_sort_key)
    changes_by_item_id = merge_changes(records.changes)
    for item in items:
        item.changes = changes_by_item_id.get(item.id, [])
    next_occurrences = _list_next_occurrences(items, date)
    return Agenda(
        date=date,
        children=records.children,
        occurrences=[occurrence for occurrence in next_occurrences if occurrence.date == date],
        coming_up=[occurrence for occurrence in next_occurrences if occurrence.date > date],
        tasks=list_tasks(records),
        changed_items=[item for item in items if _has_relevant_change(item, date)],
        new_items=[item for item in items if item.created_at >= since and not _is_past(item, date)],
        uncertain_items=[item for item in items if item.is_uncertain],
        news=list({headline.text: headline for headline in records.news}.values()),
        unresolved_source_count=records.unresolved_source_count,
        has_sources=records.has_sources,
        weather_suggestion=records.weather_suggestion,
        weather_dismissed_by=records.weather_dismissed_by,
    )


def _list_next_occurrences(items: list[AgendaItem], date: dt.date) -> list[Occurrence]:
    closures = [item for item in items if item.is_closure]
    occurrences = [
        Occurrence(next_date, item)
        for item in items
        if (next_date := _find_next_date(item, date, closures))
    ]
    return sorted(occurrences, key=_get_occurrence_sort_key)


def _find_next_date(item: AgendaItem, date: dt.date, closures: list[AgendaItem]) -> dt.date | None:
    """Return the first day of `item` from `date` to the end of `COMING_UP_DURATION`."""
    last_date = date + COMING_UP_DURATION
    if item.date is None:
        return item.deadline if item.deadline and date < item.deadline <= last_date else None
    # A cancelled series is reported while the change is recent, not every week until it ends.
    if item.weekdays and item.status != "scheduled" and not item.changes:
        return None
    first_date = max(date, item.date)
    if first_date <= last_date and occurs_on(item, first_date, closures):
        return first_date
    return next(iter(list_occurrence_dates(item, date, last_date, closures)), None)


def _is_past(item: AgendaItem, date: dt.date) -> bool:
    return item.last_date is not None and item.last_date < date


def _has_relevant_change(item: AgendaItem, date: dt.date) -> bool:
    """A change to a past item matters only if it moved the item from `date` or a later day."""
    if not _is_past(item, date):
        return bool(item.changes)
    return any(
        change.field in ("date", "end_date", "deadline")
        and change.old_value is not None
        and dt.date.fromisoformat(change.old_value) >= date
        for change in item.changes
    )


def _get_item_sort_key(item: AgendaItem) -> tuple[dt.date, dt.time, str]:
    return item.date or item.deadline or dt.date.max, item.start_time or dt.time.min, item.title


def _get_occurrence_sort_key(occurrence: Occurrence) -> tuple[dt.date, dt.time, str]:
    return occurrence.date, occurrence.item.start_time or dt.time.min, occurrence.item.title
