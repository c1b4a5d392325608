"""The statements that the headline, the paragraph and the sections share."""

import re

from gatepost.briefs.composition.item_phrases import append_time
from gatepost.briefs.composition.outline import Outline
from gatepost.briefs.composition.task_groups import TaskGroup
from gatepost.briefs.wording import format_count, format_day
from gatepost.today.records import AgendaItem

CLOSURE_PREFIX = re.compile(r"^(?:school closed|school closure|no school)(?:$|\s*[:,–-]\s*)", re.I)


def describe_closure(outline: Outline, item: AgendaItem) -> str:
    """Return "No school for Maya today (INSET day)"."""
    days = format_day(outline.agenda.date, outline.today)
    if item.end_date and item.end_date > outline.agenda.date and not item.weekdays:
        days = f"from {days} to {format_day(item.end_date, outline.today)}"
    # A closure with a time covers only part of the day.
    if item.start_time or item.end_time:
        return outline.append_children(append_time(f"{item.title} {days}", item), item.child_ids)
    names = outline.format_child_names(item.child_ids)
    statement = f"No school for {names} {days}" if names else f"No school {days}"
    reason = CLOSURE_PREFIX.sub("", item.title)
    return f"{statement} ({reason})" if reason else statement


def describe_due_date(outline: Outline, group: TaskGroup) -> str:
    if group.due_date is None:
        return "Still to do"
    if group.due_date < outline.today:
        return "Overdue"
    return f"Due {format_day(group.due_date, outline.today)}"


def describe_unresolved_sources(source_count: int) -> str:
    return f"{format_count(source_count, 'message')} in your Gatepost inbox may need a look"
