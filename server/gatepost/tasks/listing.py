"""A task as Today, Tasks and briefs list it, and the query that selects it."""

import datetime as dt
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select, true
from sqlalchemy.orm import aliased

from gatepost.accounts.models import User
from gatepost.extractor.schema import RequestType
from gatepost.items.models import Item
from gatepost.tasks.models import Task


@dataclass(kw_only=True, slots=True)
class ListedTask:
    id: UUID
    item_id: UUID
    item_title: str
    item_date: dt.date | None = None
    type: RequestType
    title: str
    child_ids: list[UUID] = field(default_factory=list)
    is_child_uncertain: bool = False
    amount_minor: int | None = None
    currency: str | None = None
    action_url: str | None = None
    due_date: dt.date | None = None
    done: bool = False
    done_by: UUID | None = None
    done_by_name: str | None = None
    done_at: dt.datetime | None = None

    def is_due_by(self, date: dt.date) -> bool:
        """An undated task is always due."""
        return self.due_date is None or self.due_date <= date


# One index lookup per task. For a plain join, PostgreSQL overestimates the current tasks of a
# family with a long history, and scans the items of every family.
TASK_ITEM = aliased(Item, select(Item).where(Item.id == Task.item_id).limit(1).lateral())
DONE_BY_NAME = select(User.display_name).where(User.id == Task.done_by).scalar_subquery()

# One column per field of `ListedTask`.
TASK_QUERY = select(
    Task.id,
    Task.item_id,
    TASK_ITEM.title.label("item_title"),
    TASK_ITEM.date.label("item_date"),
    Task.type,
    Task.title,
    Task.child_ids,
    TASK_ITEM.is_child_uncertain.label("is_child_uncertain"),
    Task.amount_minor,
    TASK_ITEM.currency,
    TASK_ITEM.action_url,
    Task.due_date,
    Task.done,
    Task.done_by,
    DONE_BY_NAME.label("done_by_name"),
    Task.done_at,
).join_from(Task, TASK_ITEM, true())
