"""Sorts an agenda into the topics of a brief."""

import datetime as dt
from collections.abc import Collection, Iterable
from dataclasses import dataclass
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
    items: list[AgendaItem]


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
    bring_groups: list[TaskGroup]
    due_groups: list[TaskGroup]
    new_items: list[AgendaItem]

    def name_children(self, child_ids: Collection[UUID]) -> str:
        """Return "Maya and Leo", or "everyone" for all of three or more."""
        names = [child.name for child in self.agenda.children if child.id in child_ids]
        return "everyone" if len(names) == len(self.agenda.children) > 2 else join_words(names)

    def distinguish_children(self, child_ids: Collection[UUID]) -> str:
        """Return the names, or "" in a family of one child, where they add nothing."""
        return self.name_children(child_ids) if len(self.agenda.children) > 1 else ""

    def append_children(self, text: str, child_ids: Collection[UUID]) -> str:
        """Return "Choir (Maya)", or `text` alone when it applies to every child."""
        is_for_some = 0 < len(child_ids) < len(self.agenda.children)
        return f"{text} ({self.name_children(child_ids)})" if is_for_some else text


def create_outline(
    agenda: Agenda, today: dt.date, tasks: list[ListedTask], *, is_whole_day: bool = True
) -> Outline:
    day_items = [occurrence.item for occurrence in agenda.occurrences]
    # An uncertain item is never stated as a fact: it is reported from `agenda.uncertain_items`.
    certain_items = [
        item for item in day_items if item.status == "scheduled" and not is_uncertain(item)
    ]
    cancelled_items = [item for item in day_items + agenda.new_items if item.status != "scheduled"]
    changed_items = {item.id: item for item in cancelled_items + agenda.changed_items}
    reported_ids = {item.id for item in day_items + cancelled_items + agenda.uncertain_items}
    return Outline(
        agenda=agenda,
        today=today,
        is_whole_day=is_whole_day,
        closures=[item for item in certain_items if item.is_closure],
        changed_items=list(changed_items.values()),
        child_days=_group_by_children(
            (item for item in certain_items if not item.is_closure), agenda.children
        ),
        bring_groups=group_tasks(task for task in tasks if task.type == "bring"),
        due_groups=group_tasks(task for task in tasks if task.type != "bring"),
        new_items=[item for item in agenda.new_items if item.id not in reported_ids],
    )


def is_uncertain(item: AgendaItem) -> bool:
    return item.is_child_uncertain or item.is_date_uncertain


def get_confirmed_child_ids(item: AgendaItem) -> list[UUID]:
    return [] if item.is_child_uncertain else item.child_ids


def _group_by_children(items: Iterable[AgendaItem], children: list[AgendaChild]) -> list[ChildDay]:
    """Return each child's own items, in the family's order, and then the shared ones."""
    days: dict[tuple[int, ...], ChildDay] = {}
    for item in items:
        indexes = tuple(index for index, child in enumerate(children) if child.id in item.child_ids)
        if indexes not in days:
            days[indexes] = ChildDay([children[index] for index in indexes], [])
        days[indexes].items.append(item)
    return [days[indexes] for indexes in sorted(days, key=lambda key: (len(key) != 1, key))]
