"""Notices."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from gatepost.database import Base, PrimaryKey


class Notice(Base):
    __tablename__ = "notices"
    __table_args__ = (Index("ix_notices_family_active_to", "family_id", "active_to"),)

    id: Mapped[PrimaryKey]
    # None addresses every family.
    family_id: Mapped[UUID | None] = mapped_column(ForeignKey("families.id", ondelete="CASCADE"))
    title: Mapped[str]
    body: Mapped[str]
    active_from: Mapped[datetime]
    active_to: Mapped[datetime]
