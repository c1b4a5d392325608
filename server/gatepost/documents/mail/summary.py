"""Describes a mail at receipt, before a worker reads it. Imports no OCR or PDF library."""

from dataclasses import dataclass

from gatepost.documents.file_types import detect_content_type, is_image_type
from gatepost.documents.mail.structure import AttachedFile, MailStructure
from gatepost.documents.mail.thread import find_original_headers, split_thread

# Headers and bodies precede attachments, so a prefix of the mail is enough.
_PREFIX_BYTES = 256 * 1024
_MAX_LOGO_BYTES = 20 * 1024


@dataclass(frozen=True)
class MailSummary:
    """`message_id` is the delivered mail's. The sender and subject are the original message's."""

    message_id: str | None
    subject: str | None
    sender_name: str | None
    sender_address: str | None
    has_slow_attachments: bool


def parse_mail_prefix(content: bytes) -> MailStructure:
    """Parses the start of `content`, and treats HTML bodies as empty."""
    return MailStructure(content[:_PREFIX_BYTES], convert_html=lambda _html: ("", []))


def summarise_mail(content: bytes) -> MailSummary:
    """Accepts any bytes. An HTML-only forward yields the forwarder as its sender."""
    messages = parse_mail_prefix(content).messages
    headers = find_original_headers([split_thread(message) for message in messages])
    has_slow_file = any(_is_slow(file) for message in messages for file in message.files)
    return MailSummary(
        message_id=messages[0].headers.message_id or None,
        subject=headers.base_subject,
        sender_name=headers.sender_name,
        sender_address=headers.sender_address,
        has_slow_attachments=has_slow_file or len(content) > _PREFIX_BYTES,
    )


def _is_slow(file: AttachedFile) -> bool:
    content_type = detect_content_type(file.content)
    if is_image_type(content_type) and file.is_embedded:
        return len(file.content) > _MAX_LOGO_BYTES
    return content_type is not None
