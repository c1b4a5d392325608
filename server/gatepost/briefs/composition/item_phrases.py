"""Says when an item is, and what is uncertain about it."""

import datetime as dt

from gatepost.briefs.wording import format_day, format_day_adverb, format_time, format_weekdays
from gatepost.today.records import AgendaItem


def describe_dates(item: AgendaItem, today: dt.date) -> str:
    """Return "on Friday", "on Tuesdays", "from Monday to Friday", "by Friday" or ""."""
    if item.date is None:
        return f"by {format_day(item.deadline, today)}" if item.deadline else ""
    if item.weekdays:
        start = f", starting {format_day(item.date, today)}" if item.date > today else ""
        return f"on {format_weekdays(item.weekdays)}{start}"
    if item.end_date and item.end_date != item.date:
        return f"from {format_day(item.date, today)} to {format_day(item.end_date, today)}"
    return format_day_adverb(item.date, today)


def format_title_with_dates(item: AgendaItem, today: dt.date) -> str:
    return f"{item.title} {describe_dates(item, today)}".rstrip()


def append_time(text: str, item: AgendaItem) -> str:
    if item.start_time:
        return f"{text} at {format_time(item.start_time)}"
    return f"{text} until {format_time(item.end_time)}" if item.end_time else text


def describe_uncertainty(item: AgendaItem) -> str:
    if item.is_child_uncertain and item.is_date_uncertain:
        return "Check the child and date"
    return "Check which child" if item.is_child_uncertain else "Check the date"
