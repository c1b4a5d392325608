"""Sources and their files."""

from datetime import datetime
from typing import Any, Literal, TypedDict
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint, func, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, column_property, mapped_column

from gatepost.database import Base, FamilyId, PrimaryKey

SourceKind = Literal["email", "paste", "photo", "pdf"]
SourceStatus = Literal["processing", "done", "needs_review", "failed"]
FileRole = Literal["original", "attachment", "preview"]

TEXT_PREFIX_LENGTH = 200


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
        Index("ix_sources_family_processed", "family_id", "processed_at"),
        Index("ix_sources_unresolved", "family_id", postgresql_where=text("status <> 'done'")),
    )

    id: Mapped[PrimaryKey]
    family_id: Mapped[FamilyId]
    kind: Mapped[SourceKind]
    # Identifies a repeated upload or a redelivered mail.
    idempotency_key: Mapped[str | None]
    raw_text: Mapped[str | None] = mapped_column()
    # Lets a list show the start of `raw_text` without loading all of it.
    text_prefix: Mapped[str | None] = column_property(
        func.substr(raw_text, 1, TEXT_PREFIX_LENGTH), deferred=True
    )
    # The serialised `Document`, kept from the end of reading until ingest succeeds.
    document: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True), deferred=True)
    from_address: Mapped[str | None]
    from_name: Mapped[str | None]
    subject: Mapped[str | None]
    received_at: Mapped[datetime]
    # When processing last ended, in any status. Briefs report the source from this instant.
    processed_at: Mapped[datetime | None]
    # None for inbound mail, and after the user's account is deleted.
    added_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    status: Mapped[SourceStatus] = mapped_column(default="processing")
    error: Mapped[str | None]
    # Attempts started at the current stage: reading, then ingest.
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
    byte_count: Mapped[int] = mapped_column(Computed("octet_length(content)", persisted=True))
    # Set for previews only.
    page_number: Mapped[int | None]
    width: Mapped[int | None]
    height: Mapped[int | None]
