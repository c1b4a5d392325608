"""Composes Today's paragraph, the briefs and urgent alerts from an agenda."""

import calendar
from collections.abc import Collection
from dataclasses import dataclass, replace
from uuid import UUID

from gatepost.briefs.composition.headline import compose_headline
from gatepost.briefs.composition.outline import Outline, create_outline
from gatepost.briefs.composition.paragraph import (
    BRIEF_TOPICS,
    TODAY_TOPICS,
    compose_paragraph,
    list_wordings,
)
from gatepost.briefs.composition.sections import compose_sections
from gatepost.briefs.composition.selection import has_content_to_send, select_tasks
from gatepost.briefs.content import BriefSection
from gatepost.briefs.models import ScheduledSlot
from gatepost.briefs.schedule import ONE_DAY, get_send_date
from gatepost.tasks.listing import ListedTask
from gatepost.today.agenda import Agenda

MAX_TODAY_LENGTH = 320
MAX_BRIEF_LENGTH = 420
MAX_NOTIFICATION_LENGTH = 280


@dataclass(frozen=True)
class BriefContent:
    headline: str
    text: str
    notification_text: str
    sections: list[BriefSection]
    item_ids: list[UUID]
    task_ids: list[UUID]
    # An empty brief is not sent.
    is_empty: bool


def compose_today_paragraph(agenda: Agenda) -> str:
    outline = create_outline(agenda, agenda.date, select_tasks(agenda, "morning"))
    return compose_paragraph(list_wordings(outline, TODAY_TOPICS), MAX_TODAY_LENGTH)


def compose_brief(
    agenda: Agenda, slot: ScheduledSlot, *, are_sources_reported: bool = False
) -> BriefContent:
    """`agenda` is that of the day described: tomorrow's, for an evening brief.

    With `are_sources_reported`, unresolved sources appear only to qualify "Nothing needs you".
    """
    if slot != "evening" or agenda.date.weekday() != calendar.MONDAY:
        agenda = replace(agenda, coming_up=[])
    tasks = select_tasks(agenda, slot)
    outline = create_outline(agenda, get_send_date(slot, agenda.date), tasks)
    if are_sources_reported and not outline.is_day_empty:
        outline = replace(outline, unresolved_source_count=0)
    has_unreported_source = agenda.unresolved_source_count > 0 and not are_sources_reported
    is_empty = not (has_unreported_source or has_content_to_send(agenda, slot))
    return _compose_content(outline, tasks, is_empty=is_empty)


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
    outline = create_outline(alert_agenda, agenda.date, alert_tasks, is_whole_day=False)
    is_empty = not (alert_agenda.changed_items or alert_agenda.new_items)
    return _compose_content(outline, alert_tasks, is_empty=is_empty)


def _compose_content(outline: Outline, tasks: list[ListedTask], *, is_empty: bool) -> BriefContent:
    agenda = outline.agenda
    items = [
        *(occurrence.item for occurrence in agenda.occurrences + agenda.coming_up),
        *agenda.changed_items,
        *agenda.new_items,
        *outline.uncertain_items,
    ]
    wordings = list_wordings(outline, BRIEF_TOPICS)
    return BriefContent(
        headline=compose_headline(outline),
        text=compose_paragraph(wordings, MAX_BRIEF_LENGTH),
        notification_text=compose_paragraph(wordings, MAX_NOTIFICATION_LENGTH),
        sections=compose_sections(outline),
        item_ids=list(dict.fromkeys(item.id for item in items)),
        task_ids=[task.id for task in tasks],
        is_empty=is_empty,
    )
