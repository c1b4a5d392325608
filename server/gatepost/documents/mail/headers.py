"""The sender, subject and date of a message, from MIME headers or from a quoted header block."""

import re
from dataclasses import dataclass
from datetime import datetime, timedelta, timezone
from email.utils import parsedate_to_datetime
from zoneinfo import ZoneInfo

from gatepost.documents.mail.mime import MimePart, decode_header
from gatepost.documents.text import MONTH_PATTERN, get_month_number

_FORWARD_PREFIXES = "fwd?|wg|tr|rv|enc|doorst"
_REPLY_PREFIXES = "re|aw|sv|antw"
_GATEWAY_TAG = r"\[ext(?:ernal)?\]:?\s*"
_SUBJECT_PREFIXES = re.compile(
    rf"^(?:(?:{_FORWARD_PREFIXES}|{_REPLY_PREFIXES}) ?:\s*|{_GATEWAY_TAG})+", re.IGNORECASE
)
_FORWARD_SUBJECT = re.compile(rf"(?:{_GATEWAY_TAG})?(?:{_FORWARD_PREFIXES}) ?:", re.IGNORECASE)
_REPLY_SUBJECT = re.compile(rf"(?:{_GATEWAY_TAG})?(?:{_REPLY_PREFIXES}) ?:", re.IGNORECASE)
_ADDRESS = re.compile(r"\w[\w.+'=%-]{0,63}@[\w-]{1,63}(?:\.[\w-]{1,63}){1,5}")

_DAY_MONTH_YEAR = re.compile(
    rf"\b(?P<day>\d\d?)(?:st|nd|rd|th)?[ -](?P<month>{MONTH_PATTERN})[., -]+(?P<year>\d{{4}})",
    re.IGNORECASE,
)
_MONTH_DAY_YEAR = re.compile(
    rf"\b(?P<month>{MONTH_PATTERN})\.? (?P<day>\d\d?)(?:st|nd|rd|th)?,? (?P<year>\d{{4}})",
    re.IGNORECASE,
)
_ISO_DATE = re.compile(r"\b(\d{4})[/-](\d\d?)[/-](\d\d?)\b")
_NUMERIC_DATE = re.compile(r"\b(\d\d?)[/.-](\d\d?)[/.-](?:20)?(\d\d)\b")
_TIME = re.compile(r"\b(\d\d?):(\d\d)(?::(\d\d))? ?(?:([ap])\.?m\b)?", re.IGNORECASE)
_UTC_OFFSET = re.compile(r"(?:GMT|UTC| )([+-])(\d\d?):?(\d\d)?\b")
_SUPPORTED_YEARS = range(1990, 2200)


@dataclass(frozen=True)
class MessageHeaders:
    """Decoded header values. An absent header is an empty string."""

    sender: str = ""
    subject: str = ""
    date: str = ""
    message_id: str = ""
    is_quoted: bool = False

    @property
    def sender_address(self) -> str | None:
        addresses = _ADDRESS.findall(self.sender)
        return addresses[-1].lower() if addresses else None

    @property
    def sender_name(self) -> str | None:
        author = re.split(" on behalf of ", self.sender, flags=re.IGNORECASE)[-1]
        name = re.sub(r"mailto:|\(\)", "", _ADDRESS.sub("", author))
        return name.strip(" \"'<>[],*") or None

    @property
    def base_subject(self) -> str | None:
        """The subject without "Fwd:" and "Re:" prefixes."""
        return _SUBJECT_PREFIXES.sub("", self.subject) or None

    @property
    def has_forward_subject(self) -> bool:
        return _FORWARD_SUBJECT.match(self.subject) is not None

    @property
    def has_reply_subject(self) -> bool:
        return _REPLY_SUBJECT.match(self.subject) is not None


def read_mime_headers(root: MimePart) -> MessageHeaders:
    return MessageHeaders(
        sender=decode_header(root["From"]),
        subject=decode_header(root["Subject"]),
        date=decode_header(root["Date"]),
        message_id=decode_header(root["Message-ID"]),
    )


def parse_sent_at(
    headers: MessageHeaders, zone: ZoneInfo, quoted_at: datetime | None
) -> datetime | None:
    """Returns the date of `headers` as a naive time in `zone`, or None if it is malformed.

    A quoted date such as 03/04/2027 follows the locale of an unknown mail client. It resolves to
    the latest reading that is not after `quoted_at`, the date of the message that quotes it.
    """
    parse_dates = _parse_quoted_date if headers.is_quoted else _parse_mime_date
    candidates = [
        candidate.astimezone(zone).replace(tzinfo=None) if candidate.tzinfo else candidate
        for candidate in parse_dates(headers.date)
        if candidate.year in _SUPPORTED_YEARS
    ]
    # One day of tolerance covers a client in another time zone.
    latest = quoted_at + timedelta(days=1) if quoted_at else datetime.min
    past_candidates = [candidate for candidate in candidates if candidate <= latest]
    return max(past_candidates, default=candidates[0] if candidates else None)


def _parse_mime_date(text: str) -> list[datetime]:
    try:
        # RFC 5322 defines "-0000" as UTC, but the standard library returns a naive time for it.
        return [parsedate_to_datetime(text.replace("-0000", "+0000"))]
    except (ValueError, OverflowError):
        return []


def _parse_quoted_date(text: str) -> list[datetime]:
    candidates = []
    for year, month, day in _find_calendar_dates(text):
        try:
            candidates.append(
                datetime(year, month, day, *_find_time(text), tzinfo=_find_utc_offset(text))
            )
        except ValueError:
            continue
    return candidates


def _find_calendar_dates(text: str) -> list[tuple[int, int, int]]:
    if match := _DAY_MONTH_YEAR.search(text) or _MONTH_DAY_YEAR.search(text):
        return [(int(match["year"]), get_month_number(match["month"]), int(match["day"]))]
    if match := _ISO_DATE.search(text):
        return [(int(match[1]), int(match[2]), int(match[3]))]
    if match := _NUMERIC_DATE.search(text):
        first, second, year = int(match[1]), int(match[2]), 2000 + int(match[3])
        return [(year, second, first), (year, first, second)]
    return []


def _find_time(text: str) -> tuple[int, int, int]:
    match = _TIME.search(text)
    if match is None:
        return 0, 0, 0
    hour = int(match[1])
    if match[4]:
        hour = hour % 12 + (12 if match[4].lower() == "p" else 0)
    return hour, int(match[2]), int(match[3] or 0)


def _find_utc_offset(text: str) -> timezone | None:
    """Ignores zone abbreviations: clients print those for the forwarder's own zone."""
    match = _UTC_OFFSET.search(text)
    if match is None:
        return None
    offset = timedelta(hours=int(match[2]), minutes=int(match[3] or 0))
    return timezone(offset if match[1] == "+" else -offset)
