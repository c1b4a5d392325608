"""Sorts an agenda into the topics of a brief."""

import datetime as dt
from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass, field
from itertools import chain
from uuid import UUID

from gatepost.briefs.composition.task_groups import TaskGroup, group_tasks
from gatepost.briefs.wording import join_words
from gatepost.tasks.listing import ListedTask
from gatepost.today.agenda import Agenda
from gatepost.today.records import AgendaChild, AgendaItem


@dataclass(frozen=True)
class ChildDay:
    """The day's items that apply to exactly these children."""

    children: list[AgendaChild]
    items: list[AgendaItem] = field(default_factory=list)
    # One list for each of `items`.
    bring_action_lists: list[list[str]] = field(default_factory=list)

    @property
    def child_ids(self) -> list[UUID]:
        return [child.id for child in self.children]

    @property
    def bring_actions(self) -> list[str]:
        return list(dict.fromkeys(chain.from_iterable(self.bring_action_lists)))


@dataclass(frozen=True, kw_only=True)
class Outline:
    agenda: Agenda
    # The day on which the text is read: the day before `agenda.date` for an evening brief.
    today: dt.date
    # False for an urgent alert, whose agenda holds only the urgent items.
    is_whole_day: bool
    closures: list[AgendaItem]
    # Recent changes, and the day's cancellations however old.
    changed_items: list[AgendaItem]
    child_days: list[ChildDay]
    # For the items in `child_days`.
    day_bring_groups: list[TaskGroup]
    other_bring_groups: list[TaskGroup]
    due_groups: list[TaskGroup]
    new_items: list[AgendaItem]
    uncertain_items: list[AgendaItem]
    # Excludes the sources that `uncertain_items` already account for.
    unresolved_source_count: int

    @property
    def bring_groups(self) -> list[TaskGroup]:
        return self.day_bring_groups + self.other_bring_groups

    @property
    def is_day_empty(self) -> bool:
        return self.is_whole_day and not (
            self.agenda.occurrences or self.changed_items or self.bring_groups or self.due_groups
        )

    def format_child_names(self, child_ids: Collection[UUID]) -> str:
        """Return "Maya and Leo", or "everyone" for all of three or more."""
        names = [child.name for child in self.agenda.children if child.id in child_ids]
        return "everyone" if len(names) == len(self.agenda.children) > 2 else join_words(names)

    def format_sibling_names(self, child_ids: Collection[UUID]) -> str:
        """Return the names, or "" in a family of one child, where they add nothing."""
        return self.format_child_names(child_ids) if len(self.agenda.children) > 1 else ""

    def append_children(self, text: str, child_ids: Collection[UUID]) -> str:
        """Return "Choir (Maya)", or `text` alone when it applies to every child."""
        is_for_some = 0 < len(child_ids) < len(self.agenda.children)
        return f"{text} ({self.format_child_names(child_ids)})" if is_for_some else text


def create_outline(
    agenda: Agenda, today: dt.date, tasks: list[ListedTask], *, is_whole_day: bool = True
) -> Outline:
    day_items = [occurrence.item for occurrence in agenda.occurrences]
    # An uncertain item is never stated as a fact: it is reported from `uncertain_items`.
    certain_items = [
        item for item in day_items if item.status == "scheduled" and not item.is_uncertain
    ]
    cancelled_items = [item for item in day_items + agenda.new_items if item.status != "scheduled"]
    changed_items = {item.id: item for item in cancelled_items + agenda.changed_items}
    reported_ids = {item.id for item in day_items + cancelled_items + agenda.uncertain_items}
    events = [item for item in certain_items if not item.is_closure]
    event_ids = {item.id for item in events}
    day_groups: list[TaskGroup] = []
    other_groups: list[TaskGroup] = []
    for group in group_tasks(task for task in tasks if task.type == "bring"):
        is_for_event = group.due_date == agenda.date and group.item_id in event_ids
        (day_groups if is_for_event else other_groups).append(group)
    other_source_count = agenda.unresolved_source_count - agenda.count_uncertain_sources()
    return Outline(
        agenda=agenda,
        today=today,
        is_whole_day=is_whole_day,
        closures=[item for item in certain_items if item.is_closure],
        changed_items=list(changed_items.values()),
        child_days=_group_by_children(events, day_groups, agenda.children),
        day_bring_groups=day_groups,
        other_bring_groups=other_groups,
        due_groups=group_tasks(task for task in tasks if task.type != "bring"),
        new_items=[item for item in agenda.new_items if item.id not in reported_ids],
        uncertain_items=agenda.current_uncertain_items,
        unresolved_source_count=other_source_count if is_whole_day else 0,
    )


def get_confirmed_child_ids(item: AgendaItem) -> list[UUID]:
    return [] if item.is_child_uncertain else item.child_ids


def _group_by_children(
    items: list[AgendaItem], bring_groups: list[TaskGroup], children: list[AgendaChild]
) -> list[ChildDay]:
    """Return each child's own items, in the family's order, and then the shared ones."""
    actions_by_item_id: dict[UUID, list[str]] = defaultdict(list)
    for group in bring_groups:
        actions_by_item_id[group.item_id] += group.actions
    days: dict[tuple[int, ...], ChildDay] = {}
    for item in items:
        indexes = tuple(index for index, child in enumerate(children) if child.id in item.child_ids)
        if indexes not in days:
            days[indexes] = ChildDay([children[index] for index in indexes])
        days[indexes].items.append(item)
        days[indexes].bring_action_lists.append(actions_by_item_id.get(item.id, []))
    return [days[indexes] for indexes in sorted(days, key=lambda key: (len(key) != 1, key))]
