"""Tasks."""

import datetime as dt
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from gatepost.database import Base, FamilyId, PrimaryKey
from gatepost.extractor.schema import RequestType

# How long a ticked task with no `expiry_date` stays listed, so that it can be un-ticked.
DONE_TASK_RETENTION_DAYS = 7
LAST_LISTED_DATE_SQL = (
    "CASE WHEN NOT dismissed THEN COALESCE(expiry_date, "
    f"(done_at AT TIME ZONE 'UTC')::date + {DONE_TASK_RETENTION_DAYS}, DATE '{dt.date.max}') END"
)


class Task(Base):
    """A task is listed only while its item is visible and scheduled."""

    __tablename__ = "tasks"
    __table_args__ = (Index("ix_tasks_family_last_listed", "family_id", "last_listed_date"),)

    id: Mapped[PrimaryKey]
    family_id: Mapped[FamilyId]
    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id", ondelete="CASCADE"), index=True)
    type: Mapped[RequestType]
    title: Mapped[str]
    child_ids: Mapped[list[UUID]] = mapped_column(default=list)
    # In the currency of the item.
    amount_minor: Mapped[int | None]
    # A weekly series has one bring task per occurrence, due on that day.
    due_date: Mapped[dt.date | None]
    # The last day on which the task is listed. None lists it until it is ticked or dismissed.
    expiry_date: Mapped[dt.date | None]
    done: Mapped[bool] = mapped_column(default=False)
    done_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    done_at: Mapped[dt.datetime | None]
    dismissed: Mapped[bool] = mapped_column(default=False)
    # Lets one index range exclude every expired, long-ticked and dismissed (None) task.
    last_listed_date: Mapped[dt.date | None] = mapped_column(
        Computed(LAST_LISTED_DATE_SQL, persisted=True)
    )
    created_at: Mapped[dt.datetime]
