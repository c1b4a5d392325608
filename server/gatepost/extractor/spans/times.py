"""Matches times and time ranges: "9.30am", "6-7:30pm", "half 3 till half 4", "at 5"."""

import datetime as dt
import re

from msgspec import Struct

from gatepost.extractor.spans.calendar_names import MONTH
from gatepost.extractor.spans.model import Cursor, SpanMatch, TimeSpan
from gatepost.extractor.vocabulary.phrases import load_words
from gatepost.extractor.year_groups import CARDINAL_WORDS, NUMBERS_BY_WORD

_HOUR_WORD = "|".join(CARDINAL_WORDS.split()[:12])
FIRST_WORD = rf"\d.*|noon|midday|midnight|half|quarter|twenty|{_HOUR_WORD}"

# With no "am" or "pm", an hour below this one is in the afternoon.
_EARLIEST_MORNING_HOUR = 7
_MINUTES_PER_HALF_DAY = 12 * 60
_MINUTES_BY_WORD = {"half": 30, "quarter": 15, "five": 5, "ten": 10, "twenty": 20}
_CLOCK = re.compile(
    rf"""
    (?: (?:12(?:[.:]00)?[ ]?)? (?P<name>noon|midday|midnight) (?![ ](?:feast|supervisor))
      | (?: (?P<fraction>half|quarter|twenty|ten|five) [ ]
            (?P<direction>past[ ]|to[ ]|(?<=half[ ])) )?
        (?P<hour>[01]?\d|2[0-3]|{_HOUR_WORD})
        (?: (?P<separator>[:.]?) (?P<minute>[0-5]\d) (?::[0-5]\d)? )?
        (?: [ ]?(?P<unit>o'?[ ]?clock|ish|(?<=\d{{4}})hrs|(?<=[:.]\d\d)h(?:rs)?) )?
        (?: [ ]?(?P<meridiem>[ap])(?:\.?m|(?<=:\d\d[ap])) )?
    ) (?![\w%]|[.,/]\d(?!\d?[.:]\d)|[ ]{MONTH}\b(?<!may)(?![ ]\d\d?(?![:.]?\d)))
    """,
    re.VERBOSE,
)
_RANGE_CONNECTOR = re.compile(
    r"\.? ?(?:-|to|until|'?till?|through) ?(?:about |approx\.? |around )?"
)
_BETWEEN_CONNECTOR = re.compile(r"\.? (?:and|&) ")
_ROW_PREFIXES = ("", "<date>", "<cell>", ":", "return", "depart")
_ARRIVAL_PREFIXES = ("home for ", "back for ", "ready for ", "there for ")
_HOUR_PREFIXES = load_words("hour_prefixes", "times")
_QUANTITY_PREFIXES = load_words("quantity_prefixes", "times")
_HOUR_SUFFIXES = load_words("hour_suffixes", "times")
_UNIT_NOUNS = load_words("unit_nouns")


class _Clock(Struct, frozen=True):
    # Minutes after midnight. Below 12 hours when `has_meridiem` is False.
    minutes: int
    has_meridiem: bool
    # A number alone, which is a time only in some contexts.
    is_bare: bool
    end_offset: int


def match_times(cursor: Cursor) -> SpanMatch | None:
    start = _match_clock(cursor.text, cursor.offset)
    if start is None:
        return None
    connector = _RANGE_CONNECTOR.match(cursor.text, start.end_offset)
    if connector is None and cursor.previous_word == "between":
        connector = _BETWEEN_CONNECTOR.match(cursor.text, start.end_offset)
    end = _match_clock(cursor.text, connector.end()) if connector else None
    if end and end.is_bare and cursor.get_word_after(end.end_offset) in _UNIT_NOUNS:
        end = None
    if start.is_bare and (end is None or end.is_bare) and not _is_time_context(cursor, start, end):
        return None
    return SpanMatch("<time>", (end or start).end_offset, _create_span(start, end))


def _is_time_context(cursor: Cursor, start: _Clock, end: _Clock | None) -> bool:
    if end is not None:
        is_compact = cursor.text[cursor.offset : cursor.offset + 3].isdigit()
        is_twelve_hour = not (start.has_meridiem or end.has_meridiem)
        return cursor.previous_word not in _QUANTITY_PREFIXES and (is_twelve_hour or is_compact)
    next_word = cursor.get_word_after(start.end_offset)
    if start.end_offset - cursor.offset == len("1415") and cursor.previous_word in _ROW_PREFIXES:
        return cursor.text[cursor.offset].isdigit() and next_word not in _UNIT_NOUNS
    is_arrival = cursor.text.endswith(_ARRIVAL_PREFIXES, 0, cursor.offset)
    is_above_twelve = start.has_meridiem and start.end_offset - cursor.offset <= 2
    return (
        (cursor.previous_word in _HOUR_PREFIXES or is_arrival)
        and (not next_word or next_word in _HOUR_SUFFIXES)
        and not is_above_twelve
        and not cursor.text.startswith("-", start.end_offset)
    )


def _match_clock(text: str, offset: int) -> _Clock | None:
    match = _CLOCK.match(text, offset)
    if match is None:
        return None
    if match["name"]:
        minutes = 24 * 60 - 1 if match["name"] == "midnight" else _MINUTES_PER_HALF_DAY
        return _Clock(minutes, has_meridiem=True, is_bare=False, end_offset=match.end())
    hour = NUMBERS_BY_WORD.get(match["hour"]) or int(match["hour"])
    is_bare = not any(match.group("separator", "fraction", "unit", "meridiem"))
    if is_bare and match["minute"] and (hour == 20 or int(match["minute"]) % 5):
        return None  # A year or a quantity, not a time such as "315".
    minute = int(match["minute"] or 0) + _MINUTES_BY_WORD.get(match["fraction"], 0) * (
        -1 if match["direction"] == "to " else 1
    )
    is_afternoon = hour > 12 or match["meridiem"] == "p" or (hour == 12 and bool(match["meridiem"]))
    has_meridiem = is_afternoon or bool(match["meridiem"]) or match["hour"].startswith("0")
    minutes = (hour * 60 + minute) % _MINUTES_PER_HALF_DAY + is_afternoon * _MINUTES_PER_HALF_DAY
    return _Clock(minutes, has_meridiem, is_bare, match.end())


def _create_span(start: _Clock, end: _Clock | None) -> TimeSpan:
    start_minutes = start.minutes
    if not start.has_meridiem:
        if end and end.has_meridiem:
            is_afternoon = start_minutes + _MINUTES_PER_HALF_DAY <= end.minutes
        else:
            is_afternoon = start_minutes < _EARLIEST_MORNING_HOUR * 60
        start_minutes += is_afternoon * _MINUTES_PER_HALF_DAY
    if end is None:
        return TimeSpan(dt.time(*divmod(start_minutes, 60)), None, start.has_meridiem)
    end_minutes = end.minutes
    if not end.has_meridiem and end_minutes <= start_minutes:
        end_minutes += _MINUTES_PER_HALF_DAY
    return TimeSpan(
        dt.time(*divmod(start_minutes, 60)),
        dt.time(*divmod(end_minutes, 60)),
        start.has_meridiem or end.has_meridiem,
    )
