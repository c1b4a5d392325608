"""Stores and loads sources, their files and their text, in the caller's transaction."""

from dataclasses import asdict
from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.documents.file_types import BINARY_TYPE, detect_content_type
from gatepost.documents.model import Document, InputFile, ReadResult
from gatepost.sources.models import Source, SourceFile
from gatepost.sources.submission import Submission

DOCUMENT_ADAPTER = TypeAdapter(Document)


def store_submission(
    session: Session, family_id: UUID, submission: Submission, received_at: datetime
) -> Source:
    source = Source(
        family_id=family_id,
        kind=submission.kind,
        idempotency_key=submission.idempotency_key,
        raw_text=submission.text,
        subject=submission.files[0].file_name if submission.kind == "pdf" else None,
        received_at=received_at,
        added_by=submission.added_by,
    )
    if summary := submission.mail_summary:
        source.subject = summary.subject
        source.from_name = summary.sender_name
        source.from_address = summary.sender_address
    session.add(source)
    session.flush()
    for position, file in enumerate(submission.files):
        content_type = None if submission.kind == "email" else detect_content_type(file.content)
        session.add(
            SourceFile(
                source_id=source.id,
                role="original",
                position=position,
                content_type=content_type or BINARY_TYPE,
                **asdict(file),
            )
        )
    return source


def load_original_files(session: Session, source_id: UUID) -> list[InputFile]:
    rows = session.execute(
        select(SourceFile.file_name, SourceFile.content)
        .where(SourceFile.source_id == source_id, SourceFile.role == "original")
        .order_by(SourceFile.position)
    )
    return [InputFile(file_name, content) for file_name, content in rows]


def store_read_result(session: Session, source: Source, result: ReadResult) -> None:
    document = result.document
    source.document = DOCUMENT_ADAPTER.dump_python(document, mode="json")
    source.raw_text = document.join_text()
    source.subject = document.subject or source.subject
    source.from_name = document.sender_name
    source.from_address = document.sender_address
    session.add_all(
        SourceFile(source_id=source.id, role="attachment", position=position, **asdict(attachment))
        for position, attachment in enumerate(result.attachments)
    )
    session.add_all(
        SourceFile(
            source_id=source.id,
            role="preview",
            position=position,
            file_name=preview.file_name,
            content_type="image/jpeg",
            content=preview.content,
            page_number=preview.page_number,
            width=preview.width,
            height=preview.height,
        )
        for position, preview in enumerate(result.previews)
    )


def load_document(source: Source) -> Document:
    """Return the text of a paste, or of a source whose read result is stored."""
    if source.kind == "paste":
        return Document.from_text(source.raw_text or "")
    return DOCUMENT_ADAPTER.validate_python(source.document)
