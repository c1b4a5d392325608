"""Sources and their files."""

from datetime import datetime
from typing import Literal, TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from gatepost.database import Base, FamilyId, PrimaryKey

SourceKind = Literal["email", "paste", "photo", "pdf"]
SourceStatus = Literal["processing", "done", "needs_review", "failed"]
FileRole = Literal["original", "attachment", "preview"]


class ReviewReason(TypedDict):
    """A doubt about the source that belongs to no item. `message` is shown to the parent."""

    code: str
    message: str
    source_excerpt: str | None


class Source(Base):
    __tablename__ = "sources"
    __table_args__ = (
        UniqueConstraint("family_id", "idempotency_key"),
        Index("ix_sources_family_received", "family_id", "received_at", "id"),
        Index("ix_sources_unresolved", "family_id", postgresql_where=text("status <> 'done'")),
    )

    id: Mapped[PrimaryKey]
    family_id: Mapped[FamilyId]
    kind: Mapped[SourceKind]
    # Identifies a repeated upload or a redelivered mail.
    idempotency_key: Mapped[str | None]
    raw_text: Mapped[str | None]
    from_address: Mapped[str | None]
    from_name: Mapped[str | None]
    subject: Mapped[str | None]
    received_at: Mapped[datetime]
    # None for inbound mail, and after the user's account is deleted.
    added_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    status: Mapped[SourceStatus] = mapped_column(default="processing")
    error: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    review_reasons: Mapped[list[ReviewReason]] = mapped_column(JSONB, default=list)
    # Headlines of undated news.
    news: Mapped[list[str]] = mapped_column(default=list)


class SourceFile(Base):
    __tablename__ = "source_files"

    id: Mapped[PrimaryKey]
    source_id: Mapped[UUID] = mapped_column(
        ForeignKey("sources.id", ondelete="CASCADE"), index=True
    )
    role: Mapped[FileRole]
    position: Mapped[int]
    file_name: Mapped[str]
    content_type: Mapped[str]
    content: Mapped[bytes] = mapped_column(deferred=True)
