"""Which of a family's unexpired tasks are listed, and in what order."""

import datetime as dt
from uuid import UUID

from gatepost.items.occurrences import occurs_on
from gatepost.tasks.listing import ListedTask
from gatepost.today.records import FamilyRecords


def list_tasks(records: FamilyRecords) -> list[ListedTask]:
    """Return tasks by due date, undated last. A series keeps only its next bring task."""
    series_by_id = {item.id: item for item in records.items if item.weekdays}
    closures = [item for item in records.items if item.is_closure]
    next_date_by_series_id: dict[UUID, dt.date] = {}
    listed_tasks = []
    for task in sorted(records.tasks, key=_get_sort_key):
        series = series_by_id.get(task.item_id) if task.type == "bring" else None
        if series and task.due_date:
            if not occurs_on(series, task.due_date, closures):
                continue
            if task.due_date != next_date_by_series_id.setdefault(series.id, task.due_date):
                continue
        listed_tasks.append(task)
    return listed_tasks


def _get_sort_key(task: ListedTask) -> tuple[dt.date, bool, str, str, UUID]:
    """A day's bring tasks sort first. `done` is ignored, so a ticked row keeps its position."""
    return task.due_date or dt.date.max, task.type != "bring", task.item_title, task.title, task.id
