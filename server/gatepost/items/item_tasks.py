"""The tasks that Item detail lists."""

import datetime as dt

from sqlalchemy import Executable, select
from sqlalchemy.orm import Session

from gatepost.items.models import Item
from gatepost.tasks.listing import TASK_QUERY, ListedTask
from gatepost.tasks.models import Task
from gatepost.tasks.series import filter_session_tasks


def list_item_tasks(session: Session, item: Item, today: dt.date) -> list[ListedTask]:
    """Return the tasks of `item`. Of a series' bring tasks, only the next session's count."""
    if item.visibility != "visible" or item.status != "scheduled":
        return []
    query = TASK_QUERY.where(Task.item_id == item.id).order_by(Task.due_date, Task.title, Task.id)
    if not item.weekdays:
        return _load_tasks(session, query)
    is_unexpired = Task.expiry_date.is_(None) | (Task.expiry_date >= today)
    tasks = _load_tasks(session, query.where((Task.type != "bring") | is_unexpired))
    closures = session.scalars(
        select(Item)
        .filter_by(family_id=item.family_id, is_closure=True, visibility="visible")
        .where(Item.last_date >= today)
    )
    return filter_session_tasks(tasks, {item.id: item}, closures.all())


def _load_tasks(session: Session, query: Executable) -> list[ListedTask]:
    return [ListedTask(**row) for row in session.execute(query).mappings()]
