"""Reads the files attached to a mail. A file that cannot be read becomes a named problem."""

import re
from dataclasses import dataclass, field
from datetime import datetime
from zoneinfo import ZoneInfo

from gatepost.documents import limits
from gatepost.documents.blocks import split_blocks
from gatepost.documents.file_content import FileContent, PageBudget
from gatepost.documents.file_types import (
    BINARY_TYPE,
    DOCX_TYPE,
    PDF_TYPE,
    detect_content_type,
    is_image_type,
    validate_file_size,
)
from gatepost.documents.mail.invitation import read_invitation
from gatepost.documents.mail.structure import AttachedFile
from gatepost.documents.model import (
    Attachment,
    DocumentPart,
    DocumentProblem,
    Preview,
    UnreadableDocumentError,
)
from gatepost.documents.pdf.reader import read_pdf
from gatepost.documents.photo import is_icon, read_embedded_image, read_image
from gatepost.documents.word_document import read_word_document

_MAX_LISTED_NAME_COUNT = 20
# The container of .doc, .xls and .msg files, and of an encrypted .docx.
_COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
# Forwarding as plain text turns signature images into ordinary attachments.
_DECORATION_NAME = re.compile(r"^image\d{3}\.|^outlook-|logo|signature|banner", re.IGNORECASE)


@dataclass
class AttachmentReader:
    """Accumulates the results for all files of one mail."""

    zone: ZoneInfo
    attachments: list[Attachment] = field(default_factory=list)
    previews: list[Preview] = field(default_factory=list)
    _problems: list[DocumentProblem] = field(default_factory=list)
    _excess_names: list[str] = field(default_factory=list)
    _seen_contents: set[bytes] = field(default_factory=set)
    _budget: PageBudget = field(default_factory=PageBudget)

    def read_files(self, files: list[AttachedFile], sent_at: datetime | None) -> list[DocumentPart]:
        parts = []
        # Embedded images are mostly decoration, so they draw on the page budget last.
        for file in sorted(files, key=lambda file: file.is_embedded):
            if file.content in self._seen_contents:
                continue
            self._seen_contents.add(file.content)
            if (content := self._read_file(file)) and content.blocks:
                parts.append(DocumentPart(tuple(content.blocks), file.file_name, sent_at=sent_at))
        return parts

    def list_problems(self) -> list[DocumentProblem]:
        if not self._excess_names:
            return self._problems
        names = ", ".join(self._excess_names[:_MAX_LISTED_NAME_COUNT])
        message = (
            f"Only the first {limits.MAX_ATTACHMENT_COUNT} attachments were read. "
            f"Not read ({len(self._excess_names)}): {names}"
        )
        return [*self._problems, DocumentProblem("limit_exceeded", message)]

    def _read_file(self, file: AttachedFile) -> FileContent | None:
        """Returns None for a logo, and for a file past the attachment limit."""
        fallback_type = BINARY_TYPE if file.text is None else "text/plain"
        content_type = detect_content_type(file.content) or fallback_type
        if is_image_type(content_type) and is_icon(file.content):
            return None
        if len(self.attachments) >= limits.MAX_ATTACHMENT_COUNT:
            self._excess_names.append(file.file_name)
            return None
        try:
            validate_file_size(file.content)
            content = self._read_content(file, content_type)
        except UnreadableDocumentError as error:
            content = FileContent(problems=[DocumentProblem("unread_attachment", str(error))])
        if content is not None:
            self._problems += content.label_problems(file.file_name)
            if 0 < len(file.content) <= limits.MAX_FILE_BYTES:
                self.previews += content.create_previews(len(self.attachments), file.file_name)
                self.attachments.append(Attachment(file.file_name, content_type, file.content))
        return content

    def _read_content(self, file: AttachedFile, content_type: str) -> FileContent | None:
        if content_type == PDF_TYPE:
            return read_pdf(file.content, self._budget)
        if content_type == DOCX_TYPE:
            return read_word_document(file.content, self._budget)
        if is_image_type(content_type):
            return self._read_picture(file)
        if file.content.startswith(_COMPOUND_FILE_SIGNATURE):
            raise UnreadableDocumentError(
                "This Office file is password-protected or in an older format. "
                "Open it from the email and paste the text."
            )
        if file.text is None:
            raise UnreadableDocumentError(
                "Gatepost can't read this file. Open it from the email and paste the text."
            )
        if file.text.lstrip().upper().startswith("BEGIN:VCALENDAR"):
            return read_invitation(file.text, self.zone)
        return FileContent(split_blocks(file.text))

    def _read_picture(self, file: AttachedFile) -> FileContent | None:
        if file.is_embedded or _DECORATION_NAME.search(file.file_name):
            return read_embedded_image(file.content, self._budget)
        content = read_image(file.content, self._budget)
        if not content.blocks and not content.problems:
            message = "We couldn't find any readable text in this picture."
            content.problems.append(DocumentProblem("unread_attachment", message))
        return content
