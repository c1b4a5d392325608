"""Groups tasks by item, due date and children."""

import datetime as dt
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from uuid import UUID

from gatepost.briefs.composition.title_phrases import embed_title
from gatepost.briefs.wording import join_words, lowercase_first
from gatepost.tasks.listing import ListedTask


@dataclass
class TaskGroup:
    """Tasks of one item that share a due date and children."""

    item_id: UUID
    item_title: str
    due_date: dt.date | None
    # Empty while the child is uncertain.
    child_ids: frozenset[UUID]
    actions: list[str] = field(default_factory=list)
    action_url: str | None = None

    def describe_actions(self) -> str:
        """Return "return consent form and pay £8"."""
        return join_words(self.actions)

    def describe_actions_with_item(self) -> str:
        actions = self.describe_actions()
        is_item_named = self.item_title.casefold() in actions.casefold()
        return actions if is_item_named else f"{actions} for {embed_title(self.item_title)}"


def group_tasks(tasks: Iterable[ListedTask]) -> list[TaskGroup]:
    """Merge the copies of a task for several children, then the tasks of one item."""
    copies_by_key: dict[object, list[ListedTask]] = defaultdict(list)
    for task in tasks:
        copies_by_key[task.item_id, task.due_date, task.title].append(task)

    groups: dict[object, TaskGroup] = {}
    for copies in copies_by_key.values():
        task = copies[0]
        child_ids = frozenset(
            child_id
            for copy in copies
            if not copy.is_child_uncertain
            for child_id in copy.child_ids
        )
        group = groups.setdefault(
            (task.item_id, task.due_date, child_ids),
            TaskGroup(task.item_id, task.item_title, task.due_date, child_ids),
        )
        is_paid_per_child = task.amount_minor is not None and len(child_ids) > 1
        group.actions.append(lowercase_first(task.title) + (" each" if is_paid_per_child else ""))
        if task.type != "bring":
            group.action_url = task.action_url
    return list(groups.values())
