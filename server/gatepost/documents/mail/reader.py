"""Reads a whole mail: its body, the messages that it forwards or quotes, and its attachments."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime
from zoneinfo import ZoneInfo

from gatepost.documents.blocks import create_heading, split_blocks
from gatepost.documents.mail.attachments import AttachmentReader
from gatepost.documents.mail.headers import parse_sent_at
from gatepost.documents.mail.html_text import convert_html_to_text
from gatepost.documents.mail.structure import MailStructure
from gatepost.documents.mail.thread import (
    ThreadMessage,
    find_original_headers,
    find_original_index,
    find_primary_index,
    split_thread,
)
from gatepost.documents.model import Document, DocumentPart, ReadResult, UnreadableDocumentError
from gatepost.documents.text import has_date_time_or_amount


def read_mail(content: bytes, zone: ZoneInfo) -> ReadResult:
    structure = MailStructure(content, convert_html_to_text)
    threads = [split_thread(message) for message in structure.messages]
    headers = find_original_headers(threads)
    delivered_at = parse_sent_at(threads[0][0].headers, zone, quoted_at=None)
    thread_dates = [_list_dates(thread, zone, delivered_at) for thread in threads]
    original_dates = [
        dates[find_original_index(thread)]
        for thread, dates in zip(threads, thread_dates, strict=True)
    ]
    primary_index = find_primary_index(threads)
    if primary_index > 0:
        threads[0] = [replace(message, role="note") for message in threads[0]]

    attachment_reader = AttachmentReader(zone)
    parts: list[DocumentPart] = []
    for index, mime_message in enumerate(structure.messages):
        for message, sent_at in zip(threads[index], thread_dates[index], strict=True):
            parts.append(_create_part(message, sent_at, headers.base_subject))
        parts += attachment_reader.read_files(mime_message.files, original_dates[index])

    document = Document(
        parts=tuple(part for part in parts if part.blocks),
        subject=headers.base_subject,
        sender_name=headers.sender_name,
        sender_address=headers.sender_address,
        sent_at=original_dates[primary_index],
        problems=(*structure.problems, *attachment_reader.list_problems()),
    )
    if not (document.parts or document.subject or document.problems):
        raise UnreadableDocumentError("This email is blank.")
    return ReadResult(
        document, tuple(attachment_reader.attachments), tuple(attachment_reader.previews)
    )


def _list_dates(
    thread: Sequence[ThreadMessage], zone: ZoneInfo, delivered_at: datetime | None
) -> list[datetime | None]:
    """A message without a valid date takes the date of the message that contains it."""
    dates = [delivered_at]
    for message in thread:
        dates.append(parse_sent_at(message.headers, zone, quoted_at=dates[-1]) or dates[-1])
    return dates[1:]


def _create_part(
    message: ThreadMessage, sent_at: datetime | None, document_subject: str | None
) -> DocumentPart:
    blocks = split_blocks(message.text)
    subject = message.headers.base_subject or ""
    # Keeps the subject of a second attached message, and a date that a forwarder typed in theirs.
    is_informative = message.role == "content" or has_date_time_or_amount(subject)
    if subject and subject != document_subject and is_informative:
        blocks.insert(0, create_heading(subject))
    return DocumentPart(tuple(blocks), role=message.role, sent_at=sent_at)
