"""The line that serves as a brief's email subject and notification title."""

from gatepost.briefs.composition.changes import summarize_changes
from gatepost.briefs.composition.outline import Outline
from gatepost.briefs.wording import capitalize_first, format_count, format_day, join_first_words

MAX_NAME_COUNT = 2


def compose_headline(outline: Outline) -> str:
    """Return "Sports day moved · Today: Museum trip, Choir and 2 more"."""
    changed_ids = {item.id for item in outline.changed_items}
    day_items = outline.closures + [item for day in outline.child_days for item in day.items]
    parts = []
    if changes := [summarize_changes(item) for item in outline.changed_items]:
        parts.append(join_first_words(changes, MAX_NAME_COUNT))
    if titles := [item.title for item in day_items if item.id not in changed_ids]:
        day = capitalize_first(format_day(outline.agenda.date, outline.today))
        parts.append(f"{day}: {join_first_words(titles, MAX_NAME_COUNT)}")
    return " · ".join(parts) or _describe_first_other_topic(outline)


def _describe_first_other_topic(outline: Outline) -> str:
    agenda = outline.agenda
    task_groups = outline.due_groups + outline.bring_groups
    names_by_label = {
        "To do": list(dict.fromkeys(group.item_title for group in task_groups)),
        "Please check": [item.title for item in agenda.uncertain_items],
        "New": [item.title for item in outline.new_items],
        "Coming up": [occurrence.item.title for occurrence in agenda.coming_up],
        "From school": [headline.text for headline in agenda.news],
    }
    for label, names in names_by_label.items():
        if names:
            return f"{label}: {join_first_words(names, MAX_NAME_COUNT)}"
    if agenda.unresolved_source_count:
        return f"{format_count(agenda.unresolved_source_count, 'message')} to check"
    return "A clear day"
