"""States what changed about an item."""

import datetime as dt

from gatepost.briefs.composition.item_phrases import format_title_with_dates
from gatepost.briefs.composition.title_phrases import embed_title
from gatepost.briefs.wording import (
    format_day_adverb,
    format_short_date,
    format_time,
    format_weekdays,
    join_words,
    lowercase_first,
)
from gatepost.items.net_changes import NetChange
from gatepost.money import format_money
from gatepost.today.records import AgendaItem

DATE_FIELDS = ("date", "end_date", "deadline")
# For each field: the words before its new value, and the words for its removal.
WORDS_BY_FIELD = {
    "date": ("is now on", "no longer has a date"),
    "end_date": ("now ends on", "no longer has an end date"),
    "start_time": ("now starts at", "no longer has a start time"),
    "end_time": ("now finishes at", "no longer has a finish time"),
    "weekdays": ("is now on", "no longer repeats"),
    "deadline": ("now has a deadline of", "no longer has a deadline"),
    "cost_minor": ("now costs", "no longer has a cost"),
    "location": ("is now at", "no longer has a location"),
    "title": ("is now called", "no longer has a name"),
}


def describe_changes(item: AgendaItem, today: dt.date) -> list[str]:
    """Return statements, without full stops, that together cover every change."""
    if item.status == "cancelled":
        return [f"Cancelled: {format_title_with_dates(item, today)}"]
    if item.status == "postponed":
        return [f"Postponed: {format_title_with_dates(item, today)}, with no new date yet"]

    statements = []
    clauses = []
    move = None
    for change in item.changes:
        if change.field == "status":
            statements.append(f"Back on: {format_title_with_dates(item, today)}")
        elif change.field == "excluded_dates":
            statements.append(_describe_session_change(item, change, today))
        elif change.field == "date" and change.old_value and change.new_value:
            old_date = _format_value(item, "date", change.old_value)
            new_date = _format_value(item, "date", change.new_value)
            move = f"Moved: {item.title} from {old_date} to {new_date}"
        elif change.field != "requests":
            clauses.append(_describe_field_change(item, change))
    if move:
        statements.append(f"{move}, and it {join_words(clauses)}" if clauses else move)
    elif clauses:
        has_new_dates = any(change.field in (*DATE_FIELDS, "weekdays") for change in item.changes)
        subject = item.title if has_new_dates else format_title_with_dates(item, today)
        statements.append(f"Changed: {subject} {join_words(clauses)}")
    return statements + _describe_added_requests(item)


def summarize_changes(item: AgendaItem) -> str:
    """Return "Sports day moved"."""
    if item.status != "scheduled":
        return f"{item.title} {item.status}"
    fields = {change.field for change in item.changes if change.old_value}
    if "date" in fields:
        return f"{item.title} moved"
    return f"{item.title} back on" if "status" in fields else f"{item.title} changed"


def _describe_session_change(item: AgendaItem, change: NetChange, today: dt.date) -> str:
    date = dt.date.fromisoformat(change.new_value or change.old_value or "")
    session = f"{item.title} {format_day_adverb(date, today)}"
    return f"Cancelled: {session}" if change.new_value else f"Back on: {session}"


def _describe_added_requests(item: AgendaItem) -> list[str]:
    """Omit the item's dates, since a request may be due on another day or for one session."""
    titles = [change.new_value for change in item.changes if change.field == "requests"]
    actions = [lowercase_first(title) for title in dict.fromkeys(titles) if title]
    if not actions:
        return []
    label = "New task" if len(actions) == 1 else "New tasks"
    return [f"{label} for {embed_title(item.title)}: {join_words(actions)}"]


def _describe_field_change(item: AgendaItem, change: NetChange) -> str:
    new_value_words, removal_words = WORDS_BY_FIELD[change.field]
    if not change.new_value:
        return removal_words
    clause = f"{new_value_words} {_format_value(item, change.field, change.new_value)}"
    if not change.old_value:
        return clause
    return f"{clause} instead of {_format_value(item, change.field, change.old_value)}"


def _format_value(item: AgendaItem, field: str, value: str) -> str:
    if field in DATE_FIELDS:
        return format_short_date(dt.date.fromisoformat(value))
    if field in ("start_time", "end_time"):
        return format_time(dt.time.fromisoformat(value))
    if field == "cost_minor":
        return format_money(int(value), item.currency)
    return format_weekdays(value.split(",")) if field == "weekdays" else value
