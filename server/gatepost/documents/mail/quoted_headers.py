"""Recognises the header block or attribution line that a client writes above a quoted message."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from gatepost.documents.mail.headers import MessageHeaders
from gatepost.documents.text import has_date_time_or_amount, normalise_line

_MAX_BLOCK_LINE_COUNT = 60
_MAX_VALUE_LENGTH = 1000
_MAX_WRAPPED_LINE_COUNT = 3

_LABELS = "From|Sent|Date|Subject|Reply-To|To|Cc|CC|Bcc|Importance|Attachments|Organi[sz]ation"
# The plain-text form of an HTML mail writes a bold label as *From:*.
_FIELD = re.compile(rf"\*?({_LABELS}) ?:\*?\s*(.*)", re.IGNORECASE)
_INLINE_LABEL = re.compile(rf"({_LABELS}): ")
_SEPARATOR = re.compile(
    r"-{2,40} ?(?:forwarded|original) message ?-{2,40}|begin forwarded message:", re.IGNORECASE
)
_INLINE_HEADERS = re.compile(
    rf"((?:{_SEPARATOR.pattern}).{{0,{_MAX_VALUE_LENGTH}}}?Subject: .{{1,200}}?)  +", re.IGNORECASE
)
_ATTRIBUTION = re.compile(
    r"On (?P<date>.{6,50}?\d:\d\d(?::\d\d)?(?: ?[ap]\.?m\b\.?)?"
    r"(?: (?-i:[A-Z]{1,3}T|UTC)\b)?(?: ?[+-][\d:]{1,5})?),? (?P<sender>.{1,200}?) ?wrote:",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class QuotedHeaders:
    headers: MessageHeaders
    line_count: int
    has_forward_separator: bool = False
    is_attribution: bool = False


def separate_inline_body(body: str) -> str:
    """Breaks the line on which Yahoo's app writes the headers, two spaces and then the text."""
    return _INLINE_HEADERS.sub("\\1\n", body)


def match_quoted_headers(lines: Sequence[str], index: int) -> QuotedHeaders | None:
    """Returns the headers that start at `lines[index]`. Lines are stripped and unprefixed."""
    line = lines[index]
    if separator := _SEPARATOR.match(line):
        return _match_separated_block(separator, lines[index + 1 : index + _MAX_BLOCK_LINE_COUNT])
    if _FIELD.match(line):
        return _match_bare_block(lines[index : index + _MAX_BLOCK_LINE_COUNT])
    if line.startswith("On "):
        return _match_attribution(lines[index : index + 2])
    return None


def _match_separated_block(separator: re.Match[str], lines: Sequence[str]) -> QuotedHeaders | None:
    if remainder := separator.string[separator.end() :].strip():
        # Yahoo writes every field on the separator's line, without delimiters.
        prefix, *tokens = _INLINE_LABEL.split(remainder)
        if prefix or len(tokens[-1]) > _MAX_VALUE_LENGTH:
            return None
        fields, line_count = _pair_inline_fields(tokens), 0
    else:
        blank_count = next((index for index, line in enumerate(lines) if line), 0)
        fields, line_count = _read_fields(lines[blank_count:])
        if "from" not in fields:
            fields, line_count = {}, 0
        line_count += blank_count
    is_forward = "forward" in separator[0].lower()
    return QuotedHeaders(_create_headers(fields), line_count + 1, has_forward_separator=is_forward)


def _pair_inline_fields(tokens: list[str]) -> dict[str, str]:
    fields: dict[str, str] = {}
    for label, value in zip(tokens[::2], tokens[1::2], strict=True):
        if "subject" in fields:
            # The subject is the last field, and may contain a label: "Save the Date: 3 May".
            fields["subject"] += f"{label}: {value}"
        else:
            fields[label.lower()] = value
    return fields


def _match_bare_block(lines: Sequence[str]) -> QuotedHeaders | None:
    fields, line_count = _read_fields(lines)
    headers = _create_headers(fields)
    # A letter's own "Date: 3 May / From: 9am / To: 3pm" has no address and no "Sent" field.
    is_outlook_block = "from" in fields and "sent" in fields
    if is_outlook_block or (headers.sender_address and headers.date and "subject" in fields):
        return QuotedHeaders(headers, line_count)
    return None


def _match_attribution(lines: Sequence[str]) -> QuotedHeaders | None:
    for line_count in (1, 2):
        if line_count == 2 and lines[-1].startswith("On "):
            break
        match = _ATTRIBUTION.fullmatch(" ".join(lines[:line_count]))
        if match and re.search(r"\d{4}|\d/\d\d?/\d", match["date"]):
            return QuotedHeaders(
                _create_headers({"from": match["sender"], "date": match["date"]}),
                line_count,
                is_attribution=True,
            )
    return None


def _read_fields(lines: Sequence[str]) -> tuple[dict[str, str], int]:
    """Returns the leading fields of `lines` by lowercase label, and their line count."""
    fields: dict[str, str] = {}
    label = ""
    for index, line in enumerate(lines):
        if match := _match_new_field(line, fields):
            label = match[1].lower()
            fields[label] = match[2]
        elif label and _is_continuation(lines[index:], label, fields):
            fields[label] += f" {line}"
        else:
            return fields, index
    return fields, len(lines)


def _match_new_field(line: str, fields: dict[str, str]) -> re.Match[str] | None:
    """A repeated label belongs to the body, as does "Date" after "Sent"."""
    match = _FIELD.match(line)
    if match is None or match[1].lower() in fields:
        return None
    return None if match[1].lower() == "date" and "sent" in fields else match


def _is_continuation(lines: Sequence[str], label: str, fields: dict[str, str]) -> bool:
    """Tests whether `lines[0]` is the wrapped remainder of the field `label`."""
    if label != "subject" and has_date_time_or_amount(lines[0]):
        return False
    if label in ("to", "cc") and re.search(r"@[\w.-]+[>;,]", lines[0]):
        return True
    for line in lines[:_MAX_WRAPPED_LINE_COUNT]:
        if not line:
            return False
        if _match_new_field(line, fields):
            return True
    return False


def _create_headers(fields: dict[str, str]) -> MessageHeaders:
    values = {label: normalise_line(value[:_MAX_VALUE_LENGTH]) for label, value in fields.items()}
    return MessageHeaders(
        sender=values.get("from", ""),
        subject=values.get("subject", ""),
        date=values.get("sent") or values.get("date", ""),
        is_quoted=True,
    )
