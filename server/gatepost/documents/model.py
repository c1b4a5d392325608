"""The text of a source, independent of its file format. Imports no OCR or PDF library."""

from dataclasses import dataclass
from datetime import datetime
from typing import Literal

SourceKind = Literal["email", "photo", "pdf"]
BlockKind = Literal["text", "heading", "table_row"]
# `note`: written above a forwarded message. `quoted`: an earlier message below a reply.
PartRole = Literal["content", "note", "quoted"]
ProblemCode = Literal["unread_attachment", "poor_ocr", "limit_exceeded"]


class UnreadableDocumentError(Exception):
    """No text could be read, and a retry cannot succeed. The message is shown to the parent."""


@dataclass(frozen=True)
class InputFile:
    file_name: str
    content: bytes


@dataclass(frozen=True)
class TextBlock:
    """Text in reading order. A `text` block may hold many lines; tabs separate table cells."""

    text: str
    kind: BlockKind = "text"
    # Font size divided by the body font size of the same page.
    relative_font_size: float = 1.0
    # Mean word confidence from 0 to 1. None when the text did not come from OCR.
    ocr_confidence: float | None = None


@dataclass(frozen=True)
class DocumentPart:
    """One pasted text, mail body, attachment, PDF or set of photos."""

    blocks: tuple[TextBlock, ...]
    file_name: str | None = None
    role: PartRole = "content"
    # The date of the mail that holds this part, in the form of `Document.sent_at`.
    sent_at: datetime | None = None


@dataclass(frozen=True)
class DocumentProblem:
    """A portion of the source that was not read reliably. `message` is shown to the parent."""

    code: ProblemCode
    message: str


@dataclass(frozen=True)
class Document:
    """For a forwarded mail, the header fields describe the original message."""

    parts: tuple[DocumentPart, ...]
    subject: str | None = None
    sender_name: str | None = None
    sender_address: str | None = None
    # Naive, in the family's time zone.
    sent_at: datetime | None = None
    problems: tuple[DocumentProblem, ...] = ()

    @classmethod
    def from_text(cls, text: str) -> "Document":
        return cls(parts=(DocumentPart(blocks=(TextBlock(text),)),))

    def join_text(self) -> str:
        return "\n\n".join(block.text for part in self.parts for block in part.blocks)


@dataclass(frozen=True)
class Attachment:
    """A file attached to a mail. `content_type` is detected from `content`, not declared."""

    file_name: str
    content_type: str
    content: bytes


@dataclass(frozen=True)
class Preview:
    """An upright JPEG of one photo or PDF page."""

    # Index into the uploaded files or, for a mail, into `ReadResult.attachments`.
    file_index: int
    file_name: str
    page_number: int
    width: int
    height: int
    content: bytes


@dataclass(frozen=True)
class ReadResult:
    document: Document
    attachments: tuple[Attachment, ...] = ()
    previews: tuple[Preview, ...] = ()
