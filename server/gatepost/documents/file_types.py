"""Identifies files by their leading bytes, because names and declared types are often wrong."""

import re
from collections.abc import Sequence

from gatepost.documents import limits
from gatepost.documents.model import InputFile, SourceKind, UnreadableDocumentError

PDF_TYPE = "application/pdf"
DOCX_TYPE = "application/vnd.openxmlformats-officedocument.wordprocessingml.document"
BINARY_TYPE = "application/octet-stream"

_SIGNATURES = {
    "image/jpeg": rb"\xff\xd8\xff",
    "image/png": rb"\x89PNG\r\n\x1a\n",
    "image/gif": rb"GIF8[79]a",
    "image/webp": rb"RIFF.{4}WEBP",
    "image/tiff": rb"II\*\x00|MM\x00\*",
    "image/bmp": rb"BM.{4}\x00{4}",
    "image/avif": rb".{4}ftypavi[fs]",
    "image/heic": rb".{4}ftyp(?:hei[cmsx]|hev[cx]|m[is]f1)",
    # PDF viewers accept up to 1024 bytes before the header.
    PDF_TYPE: rb"(?!PK).{0,1024}%PDF-",
}


def detect_content_type(content: bytes) -> str | None:
    """Returns the media type of an image, PDF or Word file, and None for any other `content`."""
    if content.startswith(b"PK\x03\x04") and b"word/document" in content:
        return DOCX_TYPE
    for content_type, signature in _SIGNATURES.items():
        if re.match(signature, content, re.DOTALL):
            return content_type
    return None


def is_image_type(content_type: str | None) -> bool:
    return content_type is not None and content_type.startswith("image/")


def validate_file_size(content: bytes, max_megabytes: int = limits.MAX_FILE_MEGABYTES) -> None:
    if not content:
        raise UnreadableDocumentError("This file is empty.")
    if len(content) > max_megabytes * limits.BYTES_PER_MEGABYTE:
        raise UnreadableDocumentError(f"This file is larger than the {max_megabytes} MB limit.")


def validate_files(kind: SourceKind, files: Sequence[InputFile]) -> None:
    """Raises UnreadableDocumentError unless the count, sizes and types of `files` suit `kind`."""
    if kind == "photo" and not 1 <= len(files) <= limits.MAX_PHOTO_COUNT:
        raise UnreadableDocumentError(f"Add between 1 and {limits.MAX_PHOTO_COUNT} photos.")
    if kind != "photo" and len(files) != 1:
        raise UnreadableDocumentError("Add one file at a time.")
    for file in files:
        if kind == "email":
            validate_file_size(file.content, limits.MAX_MAIL_MEGABYTES)
        else:
            validate_file_size(file.content)
            _validate_content_type(kind, detect_content_type(file.content))


def _validate_content_type(kind: SourceKind, content_type: str | None) -> None:
    if content_type == DOCX_TYPE:
        raise UnreadableDocumentError(
            "This is a Word document. Email it to your forwarding address, or paste its text."
        )
    if kind == "photo" and content_type == PDF_TYPE:
        raise UnreadableDocumentError("This is a PDF, not a photo. Add it from the PDF tab.")
    if kind == "photo" and not is_image_type(content_type):
        raise UnreadableDocumentError("This file isn't a photo. Use a JPEG, PNG or HEIC picture.")
    if kind == "pdf" and is_image_type(content_type):
        raise UnreadableDocumentError("This is a photo, not a PDF. Add it from the Photo tab.")
    if kind == "pdf" and content_type != PDF_TYPE:
        raise UnreadableDocumentError("This file isn't a PDF. Try downloading it again.")
