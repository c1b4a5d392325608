"""Arranges an agenda into the sections of the Today screen."""

import datetime as dt
from dataclasses import dataclass
from uuid import UUID

from gatepost.briefs.composer import compose_today_paragraph
from gatepost.local_time import convert_to_instant
from gatepost.notices.active import ActiveNotice
from gatepost.today.agenda import Agenda, Occurrence
from gatepost.today.day import DayResponse, get_day_end
from gatepost.today.records import AgendaItem, NewsHeadline
from gatepost.weather.notes import WeatherNote


@dataclass
class DatedItem:
    date: dt.date | None
    item: AgendaItem


@dataclass(kw_only=True)
class TodayResponse(DayResponse):
    """An item is in at most one of `items`, `to_check` and `changed`, in that order of priority."""

    summary: str
    items: list[AgendaItem]
    to_check: list[DatedItem]
    changed: list[DatedItem]
    coming_up: list[Occurrence]
    news: list[NewsHeadline]
    unresolved_source_count: int
    has_sources: bool
    weather: WeatherNote | None
    notices: list[ActiveNotice]


def build_today_response(
    agenda: Agenda, time_zone: str, weather: WeatherNote | None, notices: list[ActiveNotice]
) -> TodayResponse:
    # Ticks and news stay through the next day, so that the morning shows those of the evening.
    yesterday_start = convert_to_instant(agenda.date - dt.timedelta(days=1), None, time_zone)
    certain_changed_items = [item for item in agenda.changed_items if not item.is_uncertain]
    next_date_by_id = {entry.item.id: entry.date for entry in agenda.occurrences + agenda.coming_up}
    return TodayResponse(
        date=agenda.date,
        day_ends_at=get_day_end(agenda.date, time_zone),
        children=agenda.children,
        tasks=[
            task for task in agenda.tasks if not task.done_at or task.done_at >= yesterday_start
        ],
        summary=compose_today_paragraph(agenda),
        items=[occurrence.item for occurrence in agenda.occurrences],
        to_check=_select_other_days(agenda.uncertain_items, next_date_by_id, agenda.date),
        changed=_select_other_days(certain_changed_items, next_date_by_id, agenda.date),
        coming_up=[entry for entry in agenda.coming_up if not entry.item.is_uncertain],
        news=[headline for headline in agenda.news if headline.processed_at >= yesterday_start],
        unresolved_source_count=agenda.unresolved_source_count,
        has_sources=agenda.has_sources,
        weather=weather,
        notices=notices,
    )


def _select_other_days(
    items: list[AgendaItem], next_date_by_id: dict[UUID, dt.date], today: dt.date
) -> list[DatedItem]:
    """Return those of `items` that do not occur on `today`, each with its next date."""
    return [
        DatedItem(next_date_by_id.get(item.id, item.date or item.deadline), item)
        for item in items
        if next_date_by_id.get(item.id) != today
    ]
