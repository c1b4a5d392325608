"""Briefs, their schedules, pending urgent alerts and push tokens."""

import datetime as dt
from typing import Annotated, Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy import text as sql_text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from gatepost.briefs.content import BriefSection
from gatepost.database import Base, FamilyId, PrimaryKey
from gatepost.services import PushPlatform
from gatepost.weather.notes import WeatherNote

ScheduledSlot = Literal["morning", "evening"]
BriefSlot = Literal["morning", "evening", "urgent_alert"]
DeliveryStatus = Literal["skipped", "pending", "sent", "failed"]

MemberId = Annotated[UUID, mapped_column(ForeignKey("members.user_id", ondelete="CASCADE"))]


class BriefSchedule(Base):
    """The next brief of one member and slot. Written only under the family's lock."""

    __tablename__ = "brief_schedules"

    user_id: Mapped[MemberId] = mapped_column(primary_key=True)
    slot: Mapped[ScheduledSlot] = mapped_column(primary_key=True)
    family_id: Mapped[FamilyId] = mapped_column(index=True)
    # The day that the brief describes. An evening brief is due on the day before.
    for_date: Mapped[dt.date]
    due_at: Mapped[dt.datetime] = mapped_column(index=True)


class PendingAlert(Base):
    """An item that the member's next brief would report too late."""

    __tablename__ = "pending_alerts"

    user_id: Mapped[MemberId] = mapped_column(primary_key=True)
    item_id: Mapped[UUID] = mapped_column(
        ForeignKey("items.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    family_id: Mapped[FamilyId] = mapped_column(index=True)
    created_at: Mapped[dt.datetime]
    # Later than `created_at` during quiet hours.
    due_at: Mapped[dt.datetime] = mapped_column(index=True)


class Brief(Base):
    """One member's brief, and the state of its delivery."""

    __tablename__ = "briefs"
    __table_args__ = (
        Index(
            "uq_briefs_user_slot_date",
            "user_id",
            "slot",
            "for_date",
            unique=True,
            postgresql_where=sql_text("slot <> 'urgent_alert'"),
        ),
        Index("ix_briefs_user_due", "user_id", "due_at", "id"),
        Index(
            "ix_briefs_next_attempt",
            "next_attempt_at",
            postgresql_where=sql_text("next_attempt_at IS NOT NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    family_id: Mapped[FamilyId] = mapped_column(index=True)
    user_id: Mapped[MemberId]
    slot: Mapped[BriefSlot]
    for_date: Mapped[dt.date]
    due_at: Mapped[dt.datetime]
    # The brief reports every change up to this instant.
    created_at: Mapped[dt.datetime]

    # The subject of the email and the title of the notification.
    headline: Mapped[str]
    text: Mapped[str]
    notification_text: Mapped[str]
    sections: Mapped[list[BriefSection]] = mapped_column(JSONB)
    item_ids: Mapped[list[UUID]]
    task_ids: Mapped[list[UUID]]
    weather_summary: Mapped[str | None]

    push_status: Mapped[DeliveryStatus] = mapped_column(default="skipped")
    email_status: Mapped[DeliveryStatus] = mapped_column(default="skipped")
    email_attempt_count: Mapped[int] = mapped_column(default=0)
    # None when no channel is pending.
    next_attempt_at: Mapped[dt.datetime | None]
    # True once a channel has accepted the brief or the member has opened it.
    is_received: Mapped[bool] = mapped_column(default=False)
    # Not hashed, since every attempt must carry the same link. It can only stop brief emails.
    unsubscribe_key: Mapped[UUID] = mapped_column(default=uuid4)

    @property
    def weather(self) -> WeatherNote | None:
        return WeatherNote(self.for_date, self.weather_summary) if self.weather_summary else None


class PushToken(Base):
    """One device's token. It is deleted with the device's session and with the membership."""

    __tablename__ = "push_tokens"

    auth_token_hash: Mapped[str] = mapped_column(
        ForeignKey("auth_sessions.token_hash", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[MemberId] = mapped_column(index=True)
    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[PushPlatform]
