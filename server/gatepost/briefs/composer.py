"""Composes Today's paragraph, the briefs and urgent alerts from an agenda."""

import calendar
import datetime as dt
from collections.abc import Collection
from dataclasses import dataclass, replace
from uuid import UUID

from gatepost.briefs.composition.headline import compose_headline
from gatepost.briefs.composition.outline import create_outline
from gatepost.briefs.composition.paragraph import (
    BRIEF_TOPICS,
    NOTIFICATION_TOPICS,
    TODAY_TOPICS,
    compose_paragraph,
)
from gatepost.briefs.composition.sections import compose_sections
from gatepost.briefs.content import BriefSection
from gatepost.briefs.models import ScheduledSlot
from gatepost.briefs.schedule import ONE_DAY, get_send_date
from gatepost.tasks.listing import ListedTask
from gatepost.today.agenda import DUE_SOON_DURATION, Agenda, Occurrence

MAX_TODAY_LENGTH = 320
MAX_BRIEF_LENGTH = 420
MAX_NOTIFICATION_LENGTH = 280
MIN_HOLIDAY_DURATION = dt.timedelta(days=4)


@dataclass(frozen=True)
class BriefContent:
    headline: str
    text: str
    notification_text: str
    sections: list[BriefSection]
    item_ids: list[UUID]
    task_ids: list[UUID]


def compose_today_paragraph(agenda: Agenda) -> str:
    outline = create_outline(agenda, agenda.date, _select_tasks(agenda, "morning"))
    return compose_paragraph(outline, TODAY_TOPICS, MAX_TODAY_LENGTH)


def compose_brief(agenda: Agenda, slot: ScheduledSlot) -> BriefContent:
    """`agenda` is that of the day described: tomorrow's, for an evening brief."""
    if not _is_sunday_evening(agenda, slot):
        agenda = replace(agenda, coming_up=[])
    return _compose_content(agenda, get_send_date(slot, agenda.date), _select_tasks(agenda, slot))


def compose_alert(agenda: Agenda, item_ids: Collection[UUID]) -> BriefContent:
    """Describe only the items with `item_ids`, from today's `agenda`."""
    alert_agenda = Agenda(
        date=agenda.date,
        children=agenda.children,
        occurrences=[entry for entry in agenda.occurrences if entry.item.id in item_ids],
        changed_items=[item for item in agenda.changed_items if item.id in item_ids],
        new_items=[item for item in agenda.new_items if item.id in item_ids],
        uncertain_items=[item for item in agenda.uncertain_items if item.id in item_ids],
    )
    tasks = agenda.list_open_tasks(agenda.date + ONE_DAY)
    alert_tasks = [task for task in tasks if task.item_id in item_ids]
    return _compose_content(alert_agenda, agenda.date, alert_tasks, is_whole_day=False)


def is_brief_empty(agenda: Agenda, slot: ScheduledSlot) -> bool:
    """Return whether the brief holds nothing worth a notification or an email.

    What would be repeated for weeks does not count: the middle of a holiday, a task with no due
    date for a distant event, and an old doubt about another day.
    """
    last_due_date = _get_last_due_date(agenda, slot)
    return not (
        any(not _is_continuing_holiday(occurrence) for occurrence in agenda.occurrences)
        or any(_is_needed_by(task, last_due_date) for task in _select_tasks(agenda, slot))
        or agenda.changed_items
        or agenda.new_items
        or agenda.news
        or agenda.unresolved_source_count
        or (agenda.coming_up and _is_sunday_evening(agenda, slot))
    )


def _compose_content(
    agenda: Agenda, today: dt.date, tasks: list[ListedTask], *, is_whole_day: bool = True
) -> BriefContent:
    outline = create_outline(agenda, today, tasks, is_whole_day=is_whole_day)
    items = [
        *(occurrence.item for occurrence in agenda.occurrences + agenda.coming_up),
        *agenda.changed_items,
        *agenda.new_items,
        *agenda.uncertain_items,
    ]
    return BriefContent(
        headline=compose_headline(outline),
        text=compose_paragraph(outline, BRIEF_TOPICS, MAX_BRIEF_LENGTH),
        notification_text=compose_paragraph(outline, NOTIFICATION_TOPICS, MAX_NOTIFICATION_LENGTH),
        sections=compose_sections(outline),
        item_ids=list(dict.fromkeys(item.id for item in items)),
        task_ids=[task.id for task in tasks],
    )


def _select_tasks(agenda: Agenda, slot: ScheduledSlot) -> list[ListedTask]:
    last_due_date = _get_last_due_date(agenda, slot)
    tasks = agenda.list_open_tasks(last_due_date)
    return [task for task in tasks if slot == "morning" or _is_needed_by(task, last_due_date)]


def _get_last_due_date(agenda: Agenda, slot: ScheduledSlot) -> dt.date:
    return agenda.date + DUE_SOON_DURATION if slot == "morning" else agenda.date


def _is_needed_by(task: ListedTask, date: dt.date) -> bool:
    """A task with no due date is needed by the day of its event."""
    return (task.due_date or task.item_date or dt.date.max) <= date


def _is_sunday_evening(agenda: Agenda, slot: ScheduledSlot) -> bool:
    return slot == "evening" and agenda.date.weekday() == calendar.MONDAY


def _is_continuing_holiday(occurrence: Occurrence) -> bool:
    item = occurrence.item
    if not (item.is_closure and item.status == "scheduled" and item.date and item.end_date):
        return False
    return item.date < occurrence.date and item.end_date - item.date >= MIN_HOLIDAY_DURATION
