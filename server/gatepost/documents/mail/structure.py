"""Sorts the MIME parts of a mail into bodies, attached files and attached messages."""

import mimetypes
import re
from collections.abc import Callable
from dataclasses import dataclass, field
from email.errors import InvalidBase64LengthDefect

from gatepost.documents import limits
from gatepost.documents.mail.headers import MessageHeaders, read_mime_headers
from gatepost.documents.mail.mime import MESSAGE_TYPES, MimeParser, MimePart, decode_header
from gatepost.documents.mail.wrapping import unwrap_flowed_text
from gatepost.documents.model import DocumentProblem
from gatepost.documents.text import has_date_time_or_amount, normalise_text, remove_urls

# Returns the text of an HTML document, and a problem for each portion that was not read.
HtmlConverter = Callable[[str], tuple[str, list[DocumentProblem]]]

_MAX_FILE_NAME_LENGTH = 150
# Leaves room for the quote prefixes, headers and footers that are removed later.
_MAX_BODY_CHARACTERS = 2 * limits.MAX_SOURCE_CHARACTERS
_MAX_MARKUP_CHARACTERS = 2_000_000
_MAX_TAG_COUNT = 30_000
# Digital signatures, contact cards and resource forks hold no message text.
_METADATA_TYPE = re.compile(r".*/(?:x-)?(?:pkcs7-signature|pgp-signature|pgp-keys|vcard|applefile)")
# What a currency symbol or a dash before a digit becomes under a wrong charset label.
_UNDECODED_VALUE = re.compile(r"(?:\ufffd|â€“|â‚¬) ?\d")
_DATA_URI_IMAGE = re.compile(r"data:(image/\w+);base64,([\w+/=\s]+)", re.ASCII)

_DEPTH_PROBLEM = DocumentProblem(
    "limit_exceeded",
    f"Part of this email is nested more than {limits.MAX_MIME_DEPTH} levels deep and wasn't read.",
)
_SIZE_PROBLEM = DocumentProblem(
    "limit_exceeded", "This email is too long or has too many parts, so some of it wasn't read."
)
_DAMAGE_PROBLEM = DocumentProblem(
    "unread_attachment",
    "Part of this email is damaged, so some of its text wasn't read. Open it and paste the text.",
)
_CHARSET_PROBLEM = DocumentProblem(
    "unread_attachment",
    "This email names an unknown or wrong character set, so some of its text wasn't read. "
    "Open it and paste the text.",
)


@dataclass(frozen=True)
class AttachedFile:
    file_name: str
    content: bytes
    # True for an image that the HTML body displays.
    is_embedded: bool = False
    # The decoded content of a text, HTML or calendar file.
    text: str | None = None


@dataclass
class MimeMessage:
    headers: MessageHeaders
    body: str = ""
    files: list[AttachedFile] = field(default_factory=list)


class MailStructure:
    """`messages` holds the mail itself, then each attached message in order of appearance."""

    def __init__(self, content: bytes, convert_html: HtmlConverter) -> None:
        self.messages: list[MimeMessage] = []
        self.problems: list[DocumentProblem] = []
        self._convert_html = convert_html
        self._parser = MimeParser()
        self._embedded_ids: set[str] = set()
        self._remaining_markup_length = _MAX_MARKUP_CHARACTERS
        self._remaining_tag_count = _MAX_TAG_COUNT
        self._add_message(content, depth=0)
        if self._parser.is_truncated:
            self.problems.append(_SIZE_PROBLEM)

    def _add_message(self, content: bytes, depth: int) -> None:
        root = self._parser.parse_message(content, depth)
        if depth > 0 and not root.keys() and not self._parser.is_truncated:
            self.problems.append(_DAMAGE_PROBLEM)
        message = MimeMessage(read_mime_headers(root))
        self.messages.append(message)
        self._report_undecoded_values(message.headers.subject)
        message.body = self._truncate_text(self._visit_part(root, message), _MAX_BODY_CHARACTERS)

    def _visit_part(self, part: MimePart, message: MimeMessage) -> str:
        """Returns the body text under `part`, and adds the files under it to `message`."""
        declared_type = part.get_declared_type()
        if part.children:
            texts = [self._visit_part(child, message) for child in part.children]
            if declared_type == "multipart/alternative":
                return _select_alternative(texts)
            return "\n\n".join(filter(None, texts))
        if part.is_too_deep():
            self.problems.append(_DEPTH_PROBLEM)
        elif declared_type in MESSAGE_TYPES or _get_file_name(part).lower().endswith(".eml"):
            self._add_message(part.decode_content(), part.depth + 1)
        elif _is_body(part):
            return self._read_text(part, message)
        elif not _METADATA_TYPE.fullmatch(declared_type):
            message.files.append(self._read_file(part, message))
        return ""

    def _read_file(self, part: MimePart, message: MimeMessage) -> AttachedFile:
        file_name = _get_file_name(part)
        is_text = part.get_declared_type() in ("text/plain", "text/html", "text/calendar")
        has_text_extension = file_name.lower().endswith((".txt", ".ics"))
        return AttachedFile(
            file_name,
            part.decode_content(),
            is_embedded=part.get("Content-ID", "").strip("<>") in self._embedded_ids,
            text=self._read_text(part, message) if is_text or has_text_extension else None,
        )

    def _read_text(self, part: MimePart, message: MimeMessage) -> str:
        try:
            text = part.decode_text()
        except LookupError:
            self.problems.append(_CHARSET_PROBLEM)
            return ""
        if any(isinstance(defect, InvalidBase64LengthDefect) for defect in part.defects):
            self.problems.append(_DAMAGE_PROBLEM)
            return ""
        self._report_undecoded_values(text)
        if part.get_declared_type() == "text/html":
            return self._read_html(text, message)
        text = normalise_text(self._consume_markup(text))
        if str(part.get_param("format")).lower() == "flowed":
            return unwrap_flowed_text(text, str(part.get_param("delsp")).lower() == "yes")
        return text

    def _report_undecoded_values(self, text: str) -> None:
        if _UNDECODED_VALUE.search(text):
            self.problems.append(_CHARSET_PROBLEM)

    def _read_html(self, html: str, message: MimeMessage) -> str:
        self._embedded_ids.update(re.findall(r"cid:([^\"'\s>)]+)", html))
        for content_type, data in _DATA_URI_IMAGE.findall(html)[: limits.MAX_MIME_PART_COUNT]:
            # As a MIME part, the image counts towards the part limit and bad base64 raises nothing.
            headers = f"Content-Type: {content_type}\nContent-Transfer-Encoding: base64"
            part = self._parser.parse_message(f"{headers}\n\n{data}".encode())
            file = AttachedFile(_get_file_name(part), part.decode_content(), is_embedded=True)
            message.files.append(file)
        html = self._consume_tags(self._consume_markup(_DATA_URI_IMAGE.sub("", html)))
        text, problems = self._convert_html(html)
        self.problems += problems
        return text

    def _consume_markup(self, markup: str) -> str:
        markup = self._truncate_text(markup, self._remaining_markup_length)
        self._remaining_markup_length -= len(markup)
        return markup

    def _consume_tags(self, html: str) -> str:
        fragments = html.split("<", self._remaining_tag_count + 1)[: self._remaining_tag_count + 1]
        self._remaining_tag_count -= len(fragments) - 1
        return self._truncate_text(html, len("<".join(fragments)))

    def _truncate_text(self, text: str, max_length: int) -> str:
        if len(text) > max_length:
            self.problems.append(_SIZE_PROBLEM)
        return text[:max_length]


def _is_body(part: MimePart) -> bool:
    declared_type = part.get_declared_type()
    # A multipart without children has a wrong boundary, and holds its content as text.
    is_text = declared_type in ("text/plain", "text/html") or declared_type.startswith("multipart/")
    return is_text and not part.get_filename() and part.get_content_disposition() != "attachment"


def _get_file_name(part: MimePart) -> str:
    base_name = re.split(r"[/\\]", decode_header(part.get_filename()))[-1]
    extension = mimetypes.guess_extension(part.get_declared_type()) or ""
    return base_name[-_MAX_FILE_NAME_LENGTH:] or f"attachment{extension}"


def _select_alternative(texts: list[str]) -> str:
    """Returns the last (richest) of `texts` that is not a stub such as "View this online"."""
    candidates = [text for text in texts if has_date_time_or_amount(text)] or texts
    word_counts = [len(remove_urls(text).split()) for text in candidates]
    min_word_count = max(word_counts) / 2
    pairs = zip(candidates, word_counts, strict=True)
    return [text for text, word_count in pairs if word_count >= min_word_count][-1]
