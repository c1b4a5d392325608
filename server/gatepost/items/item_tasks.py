"""The tasks that Item detail lists."""

import datetime as dt

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.items.models import Item
from gatepost.items.occurrences import list_occurrence_dates
from gatepost.tasks.listing import TASK_QUERY, ListedTask
from gatepost.tasks.models import Task


def list_item_tasks(session: Session, item: Item, today: dt.date) -> list[ListedTask]:
    """Return the tasks of `item`. Of a series' bring tasks, only the next session's count."""
    if item.visibility != "visible" or item.status != "scheduled":
        return []
    query = TASK_QUERY.where(Task.item_id == item.id).order_by(Task.due_date, Task.title, Task.id)
    if item.weekdays:
        closures = session.scalars(
            select(Item)
            .filter_by(family_id=item.family_id, is_closure=True, visibility="visible")
            .where(Item.last_date >= today)
        )
        next_dates = list_occurrence_dates(item, today, dt.date.max, closures)[:1]
        query = query.where((Task.type != "bring") | Task.due_date.in_(next_dates))
    return [ListedTask(**row) for row in session.execute(query).mappings()]
