"""Which bring tasks of a weekly series are listed."""

import datetime as dt
from collections.abc import Iterable, Mapping, Sequence
from uuid import UUID

from gatepost.items.occurrences import ScheduledItem, is_session_date, occurs_on
from gatepost.tasks.listing import ListedTask


def filter_session_tasks(
    tasks: Iterable[ListedTask],
    series_by_id: Mapping[UUID, ScheduledItem],
    closures: Sequence[ScheduledItem],
) -> list[ListedTask]:
    """Keep the bring tasks of only each series' next session, and every task of no session.

    `tasks` are unexpired, and sorted by due date.
    """
    next_date_by_series_id: dict[UUID, dt.date] = {}
    listed_tasks = []
    for task in tasks:
        series = series_by_id.get(task.item_id) if task.type == "bring" else None
        if series and task.due_date and is_session_date(series, task.due_date):
            if not occurs_on(series, task.due_date, closures):
                continue
            if task.due_date != next_date_by_series_id.setdefault(task.item_id, task.due_date):
                continue
        listed_tasks.append(task)
    return listed_tasks
