"""Items, their sources and history, and what review keeps for later."""

import datetime as dt
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import BigInteger, Computed, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from gatepost.database import Base, FamilyId, PrimaryKey
from gatepost.extractor.schema import ItemStatus

# Below this `match_confidence`, the parent is asked "Check child".
MIN_MATCH_CONFIDENCE = 0.6

# Only "visible" items reach Today, Tasks and briefs. "dismissed" is the parent's "Not for us".
# A "deleted" item is kept so that a repeated message does not create it again.
ItemVisibility = Literal["visible", "other_year_group", "dismissed", "deleted"]


class Item(Base):
    """Dates and times are family-local, so a change of time zone moves no item."""

    __tablename__ = "items"
    __table_args__ = (
        Index("ix_items_family_last_date", "family_id", "last_date"),
        Index("ix_items_family_created", "family_id", "created_at"),
        Index(
            "ix_items_undated",
            "family_id",
            "message_sent_at",
            postgresql_where=text("last_date IS NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    family_id: Mapped[FamilyId]
    title: Mapped[str]
    status: Mapped[ItemStatus] = mapped_column(default="scheduled")
    visibility: Mapped[ItemVisibility] = mapped_column(default="visible")

    date: Mapped[dt.date | None]
    end_date: Mapped[dt.date | None]
    start_time: Mapped[dt.time | None]
    end_time: Mapped[dt.time | None]
    deadline: Mapped[dt.date | None]
    # Not empty for a weekly series: "mon" to "sun".
    weekdays: Mapped[list[str]] = mapped_column(default=list)
    excluded_dates: Mapped[list[dt.date]] = mapped_column(default=list)
    # For a series with no `end_date`: the last day of its school year.
    implied_end_date: Mapped[dt.date | None]
    # Lets queries skip past items through the index. None for an undated action.
    last_date: Mapped[dt.date | None] = mapped_column(
        Computed("COALESCE(end_date, implied_end_date, date, deadline)", persisted=True)
    )

    location: Mapped[str | None]
    cost_minor: Mapped[int | None]
    currency: Mapped[str | None]
    action_url: Mapped[str | None]
    source_excerpt: Mapped[str | None]
    notes: Mapped[list[str]] = mapped_column(default=list)
    is_outdoor: Mapped[bool] = mapped_column(default=False)
    is_closure: Mapped[bool] = mapped_column(default=False)
    is_date_uncertain: Mapped[bool] = mapped_column(default=False)

    # Serialised `ItemRequest` values, from which the item's tasks are derived.
    requests: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)

    child_ids: Mapped[list[UUID]] = mapped_column(default=list)
    match_confidence: Mapped[float] = mapped_column(default=1.0)
    school: Mapped[str | None]
    # The extractor's `Audience`, kept so that the item can be matched again.
    audience: Mapped[dict[str, Any]] = mapped_column(default=dict)

    fingerprint: Mapped[str]
    # Columns that a parent has set, which a repeated message must not overwrite.
    edited_fields: Mapped[list[str]] = mapped_column(default=list)
    # Per column, every value that a message has stated. The last is the current one.
    stated_values: Mapped[dict[str, Any]] = mapped_column(default=dict)
    # The `Mention.digest` of every mention applied, which identifies an exact repeat.
    mention_digests: Mapped[list[str]] = mapped_column(default=list)
    # When the newest message about this item was written.
    message_sent_at: Mapped[dt.datetime]
    # That message had neither a date nor change wording, so it may be older than it seems.
    is_sent_at_estimated: Mapped[bool] = mapped_column(default=False)
    # Reset when a message adds a child, since briefs report an item as new from this instant.
    created_at: Mapped[dt.datetime]

    @hybrid_property
    def is_child_uncertain(self) -> bool:
        return self.match_confidence < MIN_MATCH_CONFIDENCE

    @property
    def is_uncertain(self) -> bool:
        return self.is_child_uncertain or self.is_date_uncertain

    @property
    def last_event_date(self) -> dt.date | None:
        """Unlike `last_date`, this ignores the deadline and is current before a flush."""
        return self.end_date or self.implied_end_date or self.date


class ItemSource(Base):
    __tablename__ = "item_sources"

    item_id: Mapped[UUID] = mapped_column(
        ForeignKey("items.id", ondelete="CASCADE"), primary_key=True
    )
    source_id: Mapped[UUID] = mapped_column(
        ForeignKey("sources.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    # The sentence of this source that mentions the item.
    source_excerpt: Mapped[str | None]


class ItemChange(Base):
    """One column of `Item` going from one value to another. Dates and times are ISO 8601.

    For "requests", `new_value` is the title of one added request.
    """

    __tablename__ = "item_changes"
    __table_args__ = (Index("ix_item_changes_family_changed", "family_id", "changed_at"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    family_id: Mapped[FamilyId]
    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id", ondelete="CASCADE"), index=True)
    field: Mapped[str]
    old_value: Mapped[str | None]
    new_value: Mapped[str | None]
    # A change comes from a source or from a parent's edit.
    source_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("sources.id", ondelete="SET NULL"), index=True
    )
    changed_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    is_parent_edit: Mapped[bool] = mapped_column(default=False)
    changed_at: Mapped[dt.datetime]


class PendingChange(Base):
    """A change that may concern several items, kept until a parent chooses one."""

    __tablename__ = "pending_changes"

    id: Mapped[PrimaryKey]
    family_id: Mapped[FamilyId] = mapped_column(index=True)
    source_id: Mapped[UUID] = mapped_column(
        ForeignKey("sources.id", ondelete="CASCADE"), index=True
    )
    extracted_item: Mapped[dict[str, Any]]
    candidate_item_ids: Mapped[list[UUID]]


class SenderMapping(Base):
    """The children that a sender's mail is about when it names nobody."""

    __tablename__ = "sender_child_mappings"
    __table_args__ = (UniqueConstraint("family_id", "sender_address"),)

    id: Mapped[PrimaryKey]
    family_id: Mapped[FamilyId]
    # Lower case.
    sender_address: Mapped[str]
    child_ids: Mapped[list[UUID]]
