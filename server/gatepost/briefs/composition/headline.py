"""The line that serves as a brief's email subject and notification title."""

from gatepost.briefs.composition.changes import summarize_changes
from gatepost.briefs.composition.outline import Outline
from gatepost.briefs.composition.statements import describe_closure, describe_due_date
from gatepost.briefs.wording import capitalize_first, format_count, format_day, join_first_words

MAX_NAME_COUNT = 2


def compose_headline(outline: Outline) -> str:
    """Return "Sports day moved · Today: Museum trip, Choir and two more"."""
    parts = _list_day_parts(outline) or _list_other_parts(outline)[:1]
    if outline.unresolved_source_count:
        parts.append(f"{format_count(outline.unresolved_source_count, 'message')} to check")
    return " · ".join(map(capitalize_first, parts)) or "A clear day"


def _list_day_parts(outline: Outline) -> list[str]:
    changed_ids = {item.id for item in outline.changed_items}
    day_ids = {occurrence.item.id for occurrence in outline.agenda.occurrences}
    events = [item for child_day in outline.child_days for item in child_day.items]
    day = format_day(outline.agenda.date, outline.today)
    return _format_parts(
        ("", [describe_closure(outline, item) for item in outline.closures]),
        ("", [summarize_changes(item) for item in outline.changed_items]),
        (f"{day}: ", [item.title for item in events if item.id not in changed_ids]),
        (
            f"Check for {day}: ",
            [item.title for item in outline.uncertain_items if item.id in day_ids],
        ),
    )


def _list_other_parts(outline: Outline) -> list[str]:
    agenda = outline.agenda
    due_parts = [
        f"{describe_due_date(outline, group)}: {group.describe_actions_with_item()}"
        for group in outline.due_groups
    ]
    return due_parts + _format_parts(
        ("Get ready: ", list(dict.fromkeys(group.item_title for group in outline.bring_groups))),
        ("Please check: ", [item.title for item in outline.uncertain_items]),
        ("New: ", [item.title for item in outline.new_items]),
        ("Coming up: ", [occurrence.item.title for occurrence in agenda.coming_up]),
        ("From school: ", [headline.text for headline in agenda.news]),
    )


def _format_parts(*prefixed_names: tuple[str, list[str]]) -> list[str]:
    return [
        prefix + join_first_words(names, MAX_NAME_COUNT)
        for prefix, names in prefixed_names
        if names
    ]
