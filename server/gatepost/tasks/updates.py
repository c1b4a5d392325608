"""Ticking and un-ticking."""

import datetime as dt
from uuid import UUID

from gatepost.tasks.models import Task


def set_task_done(task: Task, user_id: UUID, now: dt.datetime, *, done: bool) -> None:
    """The last write wins. A repeat of the same user's tick changes nothing."""
    if done and task.done and task.done_by == user_id:
        return
    task.done = done
    task.done_by = user_id if done else None
    task.done_at = now if done else None
