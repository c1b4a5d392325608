"""Notices and who has dismissed them."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from gatepost.database import Base, PrimaryKey, UserId

MAX_BODY_LENGTH = 200


class Notice(Base):
    __tablename__ = "notices"
    __table_args__ = (
        Index("ix_notices_family_active_to", "family_id", "active_to"),
        CheckConstraint(f"char_length(body) <= {MAX_BODY_LENGTH}", name="body_length"),
    )

    id: Mapped[PrimaryKey]
    # None addresses every family.
    family_id: Mapped[UUID | None] = mapped_column(ForeignKey("families.id", ondelete="CASCADE"))
    # A family has at most one active notice per key.
    key: Mapped[str | None]
    title: Mapped[str]
    body: Mapped[str]
    action_label: Mapped[str | None]
    # The app route that the action opens.
    action_route: Mapped[str | None]
    active_from: Mapped[datetime]
    active_to: Mapped[datetime]


class NoticeDismissal(Base):
    __tablename__ = "notice_dismissals"

    notice_id: Mapped[UUID] = mapped_column(
        ForeignKey("notices.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
