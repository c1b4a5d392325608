"""Typed spans hold what the text states. Later stages infer what it omits."""

import datetime as dt
import re

from msgspec import Struct

from gatepost.extractor.locales import Locale

_NEXT_WORD = re.compile(r"[ -]?([a-z]*)")


class Cursor(Struct, frozen=True):
    """The position in a lowercase line at which a matcher is tried."""

    text: str
    offset: int
    previous_word: str
    locale: Locale

    def get_word_after(self, offset: int) -> str:
        match = _NEXT_WORD.match(self.text, offset)
        return match[1] if match else ""


class SpanMatch(Struct, frozen=True):
    placeholder: str
    end_offset: int
    span: object = None


class LinkSpan(Struct, frozen=True):
    has_scheme: bool


class MoneySpan(Struct, frozen=True):
    amount_minor: int
    currency: str


class GroupSpan(Struct, frozen=True):
    year_groups: tuple[str, ...]


class TimeSpan(Struct, frozen=True):
    start: dt.time
    end: dt.time | None
    # False when neither "am", "pm" nor the 24-hour clock fixes the half of the day.
    has_meridiem: bool


class PartialDate(Struct, frozen=True):
    year: int | None = None
    month: int | None = None
    day: int | None = None
    # Monday is 0.
    weekday: int | None = None
    # Calendar weeks from the reference date: 0 for "this Friday", 1 for "next Friday".
    week_offset: int | None = None
    # Days added last: 1 for "tomorrow", 7 for "a week on Friday".
    day_offset: int | None = None


class DateSpan(Struct, frozen=True):
    """One date, a list of dates, or the two ends of a range."""

    parts: tuple[PartialDate, ...]
    is_range: bool = False


class RecurrenceSpan(Struct, frozen=True):
    weekdays: tuple[int, ...]
