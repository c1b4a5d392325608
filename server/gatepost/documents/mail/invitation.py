"""Writes the events of an iCalendar attachment as text."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from icalendar import Calendar, Event

from gatepost.documents.blocks import split_blocks
from gatepost.documents.file_content import FileContent
from gatepost.documents.model import DocumentProblem, UnreadableDocumentError
from gatepost.documents.text import normalise_line, normalise_text

_RECURRENCE_PROBLEM = DocumentProblem(
    "unread_attachment", "This invitation repeats, and only its first date was read."
)


def read_invitation(text: str, zone: ZoneInfo) -> FileContent:
    try:
        # from_ical treats a `str` without line breaks as a file path, so it is given bytes.
        calendar = Calendar.from_ical(text.encode())
        events = [component for component in calendar.walk() if isinstance(component, Event)]
        is_cancellation = str(calendar.get("METHOD", "")).upper() == "CANCEL"
        descriptions = [_describe_event(event, is_cancellation, zone) for event in events]
    except (ValueError, OverflowError) as error:
        raise UnreadableDocumentError("This calendar invitation is damaged.") from error
    if not events:
        raise UnreadableDocumentError("This calendar file has no events. Open it from the email.")
    return FileContent(
        blocks=split_blocks(normalise_text("\n\n".join(descriptions))),
        problems=[_RECURRENCE_PROBLEM for event in events if "RRULE" in event or "RDATE" in event],
    )


def _describe_event(event: Event, is_cancellation: bool, zone: ZoneInfo) -> str:
    title = normalise_line(str(event.get("SUMMARY", "Event")))
    lines = [f"# {title}", f"When: {_format_period(event.start, event.end, zone)}"]
    if location := event.get("LOCATION"):
        lines.append(f"Where: {normalise_line(str(location))}")
    if is_cancellation or str(event.get("STATUS", "")).upper() == "CANCELLED":
        lines.append(f"{title} is cancelled.")
    return "\n".join([*lines, "", str(event.get("DESCRIPTION", ""))])


def _format_period(start: date, end: date, zone: ZoneInfo) -> str:
    if isinstance(start, datetime) and isinstance(end, datetime):
        start, end = (value.astimezone(zone) if value.tzinfo else value for value in (start, end))
        # Outlook writes an all-day event as one from midnight to midnight.
        if not start.time() == end.time() == time.min:
            return f"{_format_days(start, end)}, {_format_times(start, end)}"
    # The end date of an all-day event is exclusive.
    return _format_days(start, max(start, end - timedelta(days=1)))


def _format_times(start: datetime, end: datetime) -> str:
    times = dict.fromkeys(f"{value:%I:%M%p}".lstrip("0").lower() for value in (start, end))
    return " to ".join(times)


def _format_days(first_day: date, last_day: date) -> str:
    days = dict.fromkeys(f"{day:%A} {day.day} {day:%B %Y}" for day in (first_day, last_day))
    return " to ".join(days)
