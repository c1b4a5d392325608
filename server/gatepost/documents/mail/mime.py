"""Parses MIME with bounded depth, part count and header length. Accepts any bytes."""

import codecs
import email.policy
import re
from dataclasses import dataclass
from email.feedparser import BytesFeedParser
from email.message import Message
from email.utils import collapse_rfc2231_value

import webencodings

from gatepost.documents import limits
from gatepost.documents.file_types import BINARY_TYPE
from gatepost.documents.text import normalise_line

MESSAGE_TYPES = ("message/rfc822", "message/global")

_MAX_HEADER_LENGTH = 2000
# The parser allocates per line. A base64 mail of the maximum size has about 700,000 lines.
_MAX_LINE_COUNT = 1_000_000
_EXTENDED_PARAMETER = re.compile(r"(?:^|;)[^;=*]*\*[^;]*")
_CHUNK_BYTES = 64 * 1024
_LINE_PADDING = re.compile(rb"(?<![ \t])[ \t]++(?=[\r\n])")
_UNPADDED_LINE_END = re.compile(rb"\S[\r\n]")
_SOFT_LINE_BREAK = re.compile(r"=[ \t]*(?:\r\n?|\n)")


class _PartLimitError(Exception):
    pass


class _HeaderPolicy(email.policy.Compat32):
    """Returns each header as a bounded `str`. The default policy raises on malformed headers."""

    def header_fetch_parse(self, name: str, value: str) -> str:
        raw_value = value[:_MAX_HEADER_LENGTH].encode("utf-8", "surrogateescape")
        text = raw_value.decode("utf-8", "replace").replace("\x00", "").strip()
        if name.lower().startswith("content-") and "*" in text and not _has_valid_parameters(text):
            return _EXTENDED_PARAMETER.sub("", text)
        return text


def _has_valid_parameters(value: str) -> bool:
    """The standard library raises on some malformed RFC 2231 parameters, even while parsing."""
    message = Message()
    message["Content-Type"] = normalise_line(value)
    try:
        for _, parameter in message.get_params([]):
            collapse_rfc2231_value(parameter)
    except (TypeError, ValueError):
        return False
    return True


class MimePart(Message):
    """A message part that the parser does not descend into beyond MAX_MIME_DEPTH."""

    def __init__(self, depth: int) -> None:
        super().__init__(_HeaderPolicy())
        self.depth = depth
        self.children: list[MimePart] = []

    def attach(self, payload: Message | str) -> None:
        if isinstance(payload, MimePart):
            payload.depth = self.depth + 1
            self.children.append(payload)
        super().attach(payload)

    def get_content_type(self) -> str:
        declared_type = self.get_declared_type()
        # The parser would not undo the transfer encoding of an attached message.
        is_opaque = declared_type.startswith("message/") or self.is_too_deep()
        return BINARY_TYPE if is_opaque else declared_type

    def get_declared_type(self) -> str:
        return super().get_content_type()

    def is_too_deep(self) -> bool:
        return self.depth > limits.MAX_MIME_DEPTH

    def set_payload(self, payload: str) -> None:  # type: ignore[override]
        """The quoted-printable decoder misreads a soft line break with padding or a bare CR."""
        if self.get("Content-Transfer-Encoding", "").lower() == "quoted-printable":
            payload = _SOFT_LINE_BREAK.sub("=\n", payload)
        super().set_payload(payload)

    def decode_content(self) -> bytes:
        content = self.get_payload(decode=True)
        return content if isinstance(content, bytes) else b""

    def decode_text(self) -> str:
        """Decodes as mail clients do. Raises LookupError for an unknown charset."""
        text, _ = webencodings.decode(self.decode_content(), self.get_content_charset("utf-8"))
        return str(text)


@dataclass
class MimeParser:
    """Parses one mail and its attached messages, which share the part limit."""

    part_count: int = 0
    is_truncated: bool = False

    def parse_message(self, content: bytes, depth: int = 0) -> MimePart:
        """Returns the root part. Past a limit, it holds the parts parsed until then."""
        content = _remove_line_padding(content.removeprefix(codecs.BOM_UTF8).lstrip())
        message_parts: list[MimePart] = []

        def create_part() -> MimePart:
            if self.part_count + len(message_parts) >= limits.MAX_MIME_PART_COUNT:
                raise _PartLimitError
            message_parts.append(MimePart(depth))
            return message_parts[-1]

        try:
            self._feed_parser(BytesFeedParser(create_part), content)
        except _PartLimitError:
            self.is_truncated = True
        self.part_count += len(message_parts)
        return message_parts[0] if message_parts else MimePart(depth)

    def _feed_parser(self, parser: "BytesFeedParser[MimePart]", content: bytes) -> None:
        line_count = 0
        for offset in range(0, len(content), _CHUNK_BYTES):
            chunk = content[offset : offset + _CHUNK_BYTES]
            line_count += max(chunk.count(b"\n"), chunk.count(b"\r"))
            if line_count > _MAX_LINE_COUNT:
                self.is_truncated = True
                break
            parser.feed(chunk)
        parser.close()


def _remove_line_padding(content: bytes) -> bytes:
    """Acts only if every line is padded: otherwise a trailing space can be part of the content."""
    if _UNPADDED_LINE_END.search(content):
        return content
    return _LINE_PADDING.sub(b"", content, count=_MAX_LINE_COUNT)


def decode_header(value: str | None) -> str:
    """Decodes the RFC 2047 encoded words in `value`, and returns one line."""
    line = normalise_line(value or "")
    try:
        return normalise_line(email.policy.default.header_factory("subject", line))
    except ValueError:
        # An encoded word decoded to a lone surrogate.
        return line
