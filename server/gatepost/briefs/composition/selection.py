"""Which tasks a brief lists, and whether it has enough content to be sent."""

import calendar
import datetime as dt

from gatepost.briefs.models import ScheduledSlot
from gatepost.briefs.schedule import get_send_date
from gatepost.tasks.listing import ListedTask
from gatepost.today.agenda import DUE_SOON_DURATION, Agenda, Occurrence

MIN_HOLIDAY_DAY_COUNT = 5
OVERDUE_REMINDER_DURATION = dt.timedelta(days=7)


def select_tasks(agenda: Agenda, slot: ScheduledSlot) -> list[ListedTask]:
    last_due_date = _get_last_due_date(agenda, slot)
    tasks = agenda.list_open_tasks(last_due_date)
    return [task for task in tasks if slot == "morning" or _get_needed_date(task) <= last_due_date]


def has_content_to_send(agenda: Agenda, slot: ScheduledSlot) -> bool:
    """What would repeat for weeks is listed in a brief, but does not cause one by itself."""
    return bool(
        any(not _is_continuing_holiday(occurrence) for occurrence in agenda.occurrences)
        or any(_needs_reminder(task, agenda, slot) for task in select_tasks(agenda, slot))
        or agenda.changed_items
        or agenda.new_items
        or agenda.news
        or agenda.coming_up
    )


def _needs_reminder(task: ListedTask, agenda: Agenda, slot: ScheduledSlot) -> bool:
    today = get_send_date(slot, agenda.date)
    needed_date = _get_needed_date(task)
    if needed_date >= today:
        return needed_date <= _get_last_due_date(agenda, slot)
    is_weekday_morning = slot == "morning" and today.weekday() < calendar.SATURDAY
    return is_weekday_morning and today - needed_date <= OVERDUE_REMINDER_DURATION


def _get_last_due_date(agenda: Agenda, slot: ScheduledSlot) -> dt.date:
    return agenda.date + DUE_SOON_DURATION if slot == "morning" else agenda.date


def _get_needed_date(task: ListedTask) -> dt.date:
    """A task with no due date is needed by the day of its event."""
    return task.due_date or task.item_date or dt.date.max


def _is_continuing_holiday(occurrence: Occurrence) -> bool:
    item = occurrence.item
    if not (item.is_closure and item.status == "scheduled" and item.date and item.end_date):
        return False
    day_count = (item.end_date - item.date).days + 1
    return item.date < occurrence.date and day_count >= MIN_HOLIDAY_DAY_COUNT and not item.weekdays
