"""Which of a family's unexpired tasks are listed, and in what order."""

import datetime as dt
from uuid import UUID

from gatepost.tasks.listing import ListedTask
from gatepost.tasks.series import filter_session_tasks
from gatepost.today.records import FamilyRecords


def list_tasks(records: FamilyRecords) -> list[ListedTask]:
    """Return tasks by due date, undated last. A series keeps only its next bring task."""
    series_by_id = {item.id: item for item in records.items if item.weekdays}
    closures = [item for item in records.items if item.is_closure]
    return filter_session_tasks(sorted(records.tasks, key=_get_sort_key), series_by_id, closures)


def _get_sort_key(task: ListedTask) -> tuple[dt.date, bool, str, str, UUID]:
    """A day's bring tasks sort first. `done` is ignored, so a ticked row keeps its position."""
    return task.due_date or dt.date.max, task.type != "bring", task.item_title, task.title, task.id
