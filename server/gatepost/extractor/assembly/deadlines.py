"""Finds the due dates of a draft, and the one that is the item's deadline."""

import datetime as dt

from msgspec import Struct

from gatepost.extractor.assembly.schedules import Schedule
from gatepost.extractor.grouping.model import Draft
from gatepost.extractor.roles.model import DateMention, Statement
from gatepost.extractor.spans.date_resolution import add_years, create_date


class DueDate(Struct, frozen=True):
    date: dt.date
    statement: Statement
    token_index: int


def find_due_dates(draft: Draft, schedule: Schedule) -> list[DueDate]:
    due_dates = [
        DueDate(_align_with_event(mention, schedule), statement, mention.index)
        for statement in draft.statements
        for mention in statement.dates
        if mention.role == "deadline"
    ]
    changed_dates = [
        due_date
        for due_date in due_dates
        if due_date.statement.change.is_move or due_date.statement.is_correction
    ]
    return changed_dates[-1:] or due_dates


def choose_deadline(due_dates: list[DueDate], today: dt.date) -> dt.date | None:
    """Return the earliest due date that is not past, or else the most recent overdue one."""
    dates = sorted(due_date.date for due_date in due_dates)
    return next((date for date in dates if date >= today), dates[-1] if dates else None)


def _align_with_event(mention: DateMention, schedule: Schedule) -> dt.date:
    """Return the last occurrence of a yearless or monthless due date that precedes the event."""
    date = mention.dates[-1] if mention.is_range else mention.dates[0]
    last_day = schedule.end_date or schedule.date
    if last_day is None or mention.span.parts[0].year or not mention.has_day_number:
        return date
    if mention.span.parts[0].month is None:
        previous_month_date = create_date(date.year, date.month - 1, date.day)
        return previous_month_date if previous_month_date and date > last_day else date
    next_year_date = add_years(date, 1)
    return next_year_date if next_year_date <= last_day else date
