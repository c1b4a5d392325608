"""Derives an item's tasks from its requests, dates and children, keeping every tick."""

import datetime as dt
from dataclasses import dataclass, replace
from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.items.models import Item
from gatepost.items.occurrences import list_occurrence_dates
from gatepost.items.requests import ItemRequest, load_requests
from gatepost.tasks.models import Task

# A series has bring tasks for at most this long before and after the present.
SERIES_TASK_HORIZON = dt.timedelta(days=550)


@dataclass(frozen=True)
class PlannedTask:
    request: ItemRequest
    child_ids: list[UUID]
    due_date: dt.date | None
    expiry_date: dt.date | None
    # Distinguishes the tasks of one request: a child's id, or an occurrence date.
    discriminator: UUID | dt.date | None = None

    def get_id(self, item: Item) -> UUID:
        """Return the same id on every call, by which an existing row is found again."""
        return uuid5(item.id, f"{self.request.id} {self.discriminator}")


def _plan_tasks(item: Item, today: dt.date) -> list[PlannedTask]:
    if item.visibility == "other_year_group":
        return []
    tasks = []
    for request in load_requests(item):
        if request.is_removed:
            continue
        if request.type == "bring":
            tasks += _plan_bring_tasks(item, request, today)
        else:
            tasks += _plan_child_tasks(item, request)
    return tasks


def sync_tasks(session: Session, item: Item, now: dt.datetime, origin: Item | None = None) -> None:
    """Create, update and delete the tasks of the flushed `item` to equal its planned tasks.

    An item that was split from `origin` inherits the ticks of that item's tasks.
    """
    existing_tasks = session.scalars(select(Task).where(Task.item_id == item.id))
    tasks_by_id = {existing.id: existing for existing in existing_tasks}
    for planned in _plan_tasks(item, now.date()):
        task = tasks_by_id.pop(planned.get_id(item), None)
        if task is None:
            task = Task(
                id=planned.get_id(item), family_id=item.family_id, item_id=item.id, created_at=now
            )
            if origin:
                _copy_state(_find_origin_task(session, planned, origin), task)
            elif planned.request.type != "bring":
                _inherit_state(session, item, planned, task, tasks_by_id)
        _update_task(task, planned)
        session.add(task)
    for task in tasks_by_id.values():
        session.delete(task)


def _plan_child_tasks(item: Item, request: ItemRequest) -> list[PlannedTask]:
    due_date = request.due_date or item.deadline
    # A task that is due after its event, such as sponsor money, stays until it is ticked.
    is_due_afterwards = due_date and item.last_event_date and due_date > item.last_event_date
    expiry_date = None if is_due_afterwards else item.last_event_date
    # While `child_ids` holds only candidates, one task avoids asking for a payment twice.
    if item.is_child_uncertain or not item.child_ids:
        return [PlannedTask(request, item.child_ids, due_date, expiry_date)]
    return [
        PlannedTask(request, [child_id], due_date, expiry_date, child_id)
        for child_id in item.child_ids
    ]


def _plan_bring_tasks(item: Item, request: ItemRequest, today: dt.date) -> list[PlannedTask]:
    if item.weekdays and item.date and request.due_date is None:
        first_date, last_date = today - SERIES_TASK_HORIZON, today + SERIES_TASK_HORIZON
        dates = list_occurrence_dates(item, first_date, last_date)
        return [PlannedTask(request, item.child_ids, date, date, date) for date in dates]
    due_date = request.due_date or item.date or item.deadline
    return [PlannedTask(request, item.child_ids, due_date, due_date)]


def _find_origin_task(session: Session, planned: PlannedTask, origin: Item) -> Task | None:
    request = planned.request
    if origin.weekdays and request.type == "bring" and request.due_date is None:
        planned = replace(planned, discriminator=planned.due_date)
    return session.get(Task, planned.get_id(origin))


def _inherit_state(
    session: Session, item: Item, planned: PlannedTask, task: Task, tasks_by_id: dict[UUID, Task]
) -> None:
    """Keep a tick when "Check child" is raised or resolved. One tick passes to only one task."""
    if planned.discriminator:
        discriminators: list[UUID | None] = [None]
    else:
        discriminators = [*planned.child_ids]
    task_ids = [replace(planned, discriminator=value).get_id(item) for value in discriminators]
    predecessors = [tasks_by_id[task_id] for task_id in task_ids if task_id in tasks_by_id]
    if predecessors:
        predecessor = min(predecessors, key=lambda candidate: candidate.done)
        _copy_state(predecessor, task)
        session.delete(tasks_by_id.pop(predecessor.id))


def _copy_state(original: Task | None, task: Task) -> None:
    if original:
        for column in ("done", "done_by", "done_at", "dismissed", "amount_minor", "due_date"):
            setattr(task, column, getattr(original, column))


def _update_task(task: Task, planned: PlannedTask) -> None:
    if _must_reopen(task, planned):
        task.done, task.done_by, task.done_at, task.dismissed = False, None, None, False
    task.type = planned.request.type
    task.title = planned.request.title
    task.amount_minor = planned.request.amount_minor
    task.child_ids = planned.child_ids
    task.due_date = planned.due_date
    task.expiry_date = planned.expiry_date


def _must_reopen(task: Task, planned: PlannedTask) -> bool:
    """Return whether `amount_minor` has risen, or a bring task has a later `due_date`."""
    if planned.request.type == "bring":
        return bool(task.due_date and planned.due_date and planned.due_date > task.due_date)
    return bool(task.amount_minor and (planned.request.amount_minor or 0) > task.amount_minor)
