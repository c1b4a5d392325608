"""Splits a document into messages at chat timestamps and quoted mail headers."""

import datetime as dt
import re

from gatepost.documents.model import DocumentPart
from gatepost.extractor.interface import ExtractionRequest
from gatepost.extractor.locales import Locale
from gatepost.extractor.segmentation.model import Line, Message
from gatepost.extractor.segmentation.normalization import normalize_text
from gatepost.extractor.spans.date_resolution import resolve_span
from gatepost.extractor.spans.model import DateSpan, TimeSpan
from gatepost.extractor.spans.scanner import scan_tokens

_MAX_HEADER_LINE_COUNT = 8
_DATE = r"\d{1,4}[/.-]\d\d?(?:[/.-]\d{2,4})?"
_TIME = r"\d\d?[:.]\d\d(?::\d\d)?(?:[ ]?[ap]\.?m\.?)?"
_TIMESTAMP = rf"{_DATE},?[ ]{_TIME}|{_TIME},[ ]{_DATE}"
_CHAT_PREFIX = re.compile(
    rf"""
      \( (?P<bracketed>{_TIMESTAMP}|{_TIME}) \) [ ] (?:(?P<sender>[^:]{{1,40}}):[ ]?)?
    | (?P<plain>{_DATE},[ ]{_TIME}) [ ]-[ ] (?:(?P<plain_sender>[^:]{{1,40}}):[ ]?)?
    """,
    re.VERBOSE | re.IGNORECASE,
)
_HEADER_FIELD = re.compile(
    r"\*?(from|sent|date|to|cc|subject|reply-to|importance|attachments):\*? ?(.*)", re.IGNORECASE
)
_SPEAKER = re.compile(r"([^\W\d][^\d:]{0,30}): ")
_FIELD_NAMES = frozenset(("date", "time", "when", "where", "cost", "event"))
_REPLY_ATTRIBUTION = re.compile(r"on (.{6,160}) wrote:", re.IGNORECASE)
_SUBJECT_PREFIX = re.compile(r"^(?:(?:re|fwd?|subject): ?|\(external\) ?)+", re.IGNORECASE)


def split_messages(request: ExtractionRequest, locale: Locale) -> list[Message]:
    """Return the messages of `request.document`, with quoted mail before the reply to it."""
    document = request.document
    sender = normalize_text(f"{document.sender_name or ''} {document.sender_address or ''}")
    messages: list[Message] = []
    for part in _sort_parts(document.parts) or [DocumentPart(blocks=())]:
        sent_at = part.sent_at or document.sent_at
        first_message = Message(sent_at or request.received_at, sent_at, sender)
        if document.subject and not messages:
            first_message.lines += _create_subject_lines(normalize_text(document.subject))
        messages += _split_part(_read_lines(part), first_message, locale)
    return messages


def _sort_parts(parts: tuple[DocumentPart, ...]) -> list[DocumentPart]:
    """Return `parts` from oldest to newest, so that a later statement can correct an earlier."""
    return [
        *(part for part in reversed(parts) if part.role == "quoted"),
        *(part for part in parts if part.role == "content"),
        *(part for part in parts if part.role == "note"),
    ]


def _read_lines(part: DocumentPart) -> list[Line]:
    lines: list[Line] = []
    for block in part.blocks:
        is_heading = block.kind == "heading"
        text = normalize_text(block.text)
        lines += [
            Line(
                line.lstrip("> ").rstrip(" "),
                is_heading,
                relative_font_size=block.relative_font_size,
            )
            for line in (text.split("\n") if block.kind == "text" else [text.replace("\n", " ")])
        ]
        lines.append(Line(""))
    return lines


def _create_subject_lines(subject: str) -> list[Line]:
    text = _SUBJECT_PREFIX.sub("", " ".join(subject.split()))
    return [Line(text, is_heading=True, is_subject=True), Line("")]


def _split_part(lines: list[Line], first_message: Message, locale: Locale) -> list[Message]:
    messages = [first_message]
    received_at = first_message.reference
    speakers = _find_speakers(lines)
    index = 0
    while index < len(lines):
        line = lines[index]
        fields = _read_header_fields(lines, index) if ":" in line.text else {}
        if fields:
            timestamp = fields.get("sent") or fields.get("date", "")
            sent_at = _parse_timestamp(timestamp, received_at, locale)
            messages.append(Message(sent_at or received_at, sent_at, fields.get("from", "")))
            messages[-1].lines += _create_subject_lines(fields.get("subject", ""))
        elif chat := _CHAT_PREFIX.match(line.text):
            sent_at = _parse_timestamp(chat["bracketed"] or chat["plain"], received_at, locale)
            sender = chat["sender"] or chat["plain_sender"] or ""
            messages.append(Message(sent_at or received_at, sent_at, sender, is_chat=True))
            messages[-1].lines.append(Line(line.text[chat.end() :]))
        elif (speaker := _SPEAKER.match(line.text)) and speaker[1].lower() in speakers:
            messages.append(Message(received_at, sender=speaker[1], is_chat=True))
            messages[-1].lines.append(Line(line.text[speaker.end() :]))
        else:
            messages[-1].lines.append(line)
        index += len(fields) or 1
    # A chat runs from oldest to newest, and a mail thread from newest to oldest.
    return messages if messages[-1].is_chat else messages[::-1]


def _find_speakers(lines: list[Line]) -> set[str]:
    """Recognise a chat with no timestamps: every line has a name, and one of the names recurs."""
    names = []
    for line in lines:
        if match := _SPEAKER.match(line.text):
            names.append(match[1].lower())
        elif line.text:
            return set()
    is_chat = len(names) > len(set(names)) and _FIELD_NAMES.isdisjoint(names)
    return set(names) if is_chat else set()


def _read_header_fields(lines: list[Line], index: int) -> dict[str, str]:
    """Return the mail header that starts at line `index`, with one field per line consumed."""
    if attribution := _REPLY_ATTRIBUTION.fullmatch(lines[index].text):
        return {"sent": attribution[1]}
    fields: dict[str, str] = {}
    for line in lines[index : index + _MAX_HEADER_LINE_COUNT]:
        match = _HEADER_FIELD.match(line.text)
        if match is None or match[1].lower() in fields:
            break
        fields[match[1].lower()] = match[2]
    # An invitation can also have "Date:", "From:" and "To:" lines.
    is_header = "subject" in fields or "sent" in fields or "@" in fields.get("from", "")
    return fields if is_header and len(fields) > 1 else {}


def _parse_timestamp(text: str, received_at: dt.datetime, locale: Locale) -> dt.datetime | None:
    """Return the instant in `text`, or None when it has no date up to `received_at`."""

    # The exporting device may order day and month differently from the family's region.
    for candidate_locale in (locale, Locale("GB" if locale.is_month_first else "US")):
        spans = [token.span for token in scan_tokens(text, candidate_locale)]
        time = next((span.start for span in spans if isinstance(span, TimeSpan)), dt.time())
        date_span = next((span for span in spans if isinstance(span, DateSpan)), None)
        dates = resolve_span(date_span, received_at) if date_span else []
        if dates and dates[0] <= received_at.date():
            return dt.datetime.combine(dates[0], time)
    return None
