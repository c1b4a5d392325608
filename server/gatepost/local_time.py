"""Conversions between instants and a family's wall-clock time."""

import datetime as dt
from zoneinfo import ZoneInfo


def convert_to_local(instant: dt.datetime, time_zone: str) -> dt.datetime:
    """Return the naive wall-clock time of `instant` in `time_zone`."""
    return instant.astimezone(ZoneInfo(time_zone)).replace(tzinfo=None)


def convert_to_instant(date: dt.date, time: dt.time | None, time_zone: str) -> dt.datetime:
    """Return the UTC instant of a wall-clock time; `time=None` means the start of the day.

    A time that a DST change repeats is its first occurrence. One that it skips moves forward
    by the length of the gap.
    """
    return dt.datetime.combine(date, time or dt.time.min, ZoneInfo(time_zone)).astimezone(dt.UTC)
