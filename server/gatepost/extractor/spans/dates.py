"""Matches date expressions: one date, a list, a range or a weekly recurrence."""

import re

from msgspec import Struct
from msgspec.structs import replace

from gatepost.extractor.spans.calendar_names import MONTH, WEEKDAY, parse_weekday
from gatepost.extractor.spans.model import Cursor, DateSpan, PartialDate, RecurrenceSpan, SpanMatch
from gatepost.extractor.spans.single_dates import (
    ORDINAL_WORD,
    DateMatch,
    match_named_day,
    match_single_date,
)
from gatepost.extractor.vocabulary.phrases import load_words

FIRST_WORD = (
    rf"\d.*|(?:{MONTH}|{WEEKDAY})(?:s|\d.*)?|this|next|last|to[dmn].*|tmr?w?"
    rf"|a|one|two|in|day|end|twenty|thirty|{ORDINAL_WORD}"
)
RECURRENCE_FIRST_WORD = rf"{WEEKDAY}s?|every|each|weekly"

_MAX_PART_COUNT = 20
_RANKS = (PartialDate(day=1), PartialDate(day=2), PartialDate(day=3))
_CONNECTOR = re.compile(
    r"""
    (?: (?P<range> [ ]?-[ ]? | [ ](?:through[ ]to|to|until|till?|through|thru)[ ]
        | [ ]up[ ](?:to|until)[ ](?:and[ ]including[ ])? )
      | ,?[ ](?:and|or)[ ] | ,[ ]or[ ]on[ ] | [ ]?[,&+/][ ]? | (?P<space>[ ]) )
    (?:the[ ])?
    """,
    re.VERBOSE,
)
_PLURAL_WEEKDAY = r"(?:mon|tues|wednes|thurs|fri|satur|sun)days"
_WEEKDAY_CONNECTOR = r"(?:,?[ ](?:and|&|\+)[ ]|[ ]?[,/&][ ]?)"
_RECURRENCE = re.compile(
    rf"""
    (?: (?:(?:every|each)[ ](?:week[ ]on[ ])?|weekly[ ]on[ ])(?:a[ ])?{WEEKDAY}s?
      | (?:{WEEKDAY}{_WEEKDAY_CONNECTOR}){{0,4}}
        (?: {_PLURAL_WEEKDAY} | {WEEKDAY}[ ](?:morning|afternoon|evening|night|lunchtime)s )
    ) \b
    (?: {_WEEKDAY_CONNECTOR} (?:{_PLURAL_WEEKDAY}|{WEEKDAY}) \b
        (?![ ]\d\d?(?:st|nd|rd|th|[ ])) ){{0,4}}
    """,
    re.VERBOSE,
)
# Rejects in one step the many occurrences of these words that start no date.
_COMMON_WORD = re.compile(r"(?:a|one|two|in|day|end)\b(?! (?:\w+ )?(?:day|week|fortn|after|of))")
# "Sundays game" lacks its apostrophe.
_POSSESSED_NOUN = re.compile(r" (?:game|match|trip|party|session|training|fixture|disco|lesson)\b")
_WEEKDAY_NAME = re.compile(rf"\b{WEEKDAY}")
_NUMBER_LABEL = re.compile(r"(?:\b(?:no|issue|term|week|newsletter|session|room|stage)\.? ?|#)$")
_YOUTH_GROUP = re.compile(r"(?: [a-z]+){1,3} (?:beavers?|cubs?|scouts?|rainbows|brownies|guides)\b")
_TERM_WEEK = re.compile(r"(?: of| in|,)? (?:week|wk) \d")
_TIME_RANGE_END = re.compile(r" ?(?:-|to|till?|until) ?\d")
_ORDINAL_PREFIXES = load_words("ordinal_prefixes", "dates")
_HOMOGRAPH_PREFIXES = load_words("homograph_prefixes", "dates")
_HOMOGRAPH_SUFFIXES = load_words("homograph_suffixes", "dates")
_NAMED_WEEKDAY_PREFIXES = load_words("named_weekday_prefixes", "dates")
_RANKED_NOUNS = load_words("ranked_nouns", "dates")
_UNIT_NOUNS = load_words("unit_nouns")


class _Part(Struct, frozen=True):
    match: DateMatch
    ends_range: bool


def match_recurrence(cursor: Cursor) -> SpanMatch | None:
    match = _RECURRENCE.match(cursor.text, cursor.offset)
    if match is None or cursor.previous_word in ("this", "next", "last"):
        return None
    if (
        _POSSESSED_NOUN.match(cursor.text, match.end())
        and cursor.previous_word != "on"
        and match[0].endswith("days")
    ):
        return None
    weekdays = sorted({parse_weekday(name) for name in _WEEKDAY_NAME.findall(match[0])})
    return SpanMatch("<weekly>", match.end(), RecurrenceSpan(tuple(weekdays)))


def match_dates(cursor: Cursor) -> SpanMatch | None:
    parts = _scan_parts(cursor)
    if not parts:
        return None
    valid_count = 0
    while valid_count < len(parts) and _is_date(parts, valid_count, cursor):
        valid_count += 1
    if valid_count == 0 and parts[0].match.form == "bare_number":
        # In "Saturday 10-12" only the weekday is a date.
        named_day = match_named_day(cursor)
        parts = [_Part(named_day, ends_range=False)] if named_day else []
    else:
        parts = parts[:valid_count]
    if not parts:
        return None
    if len(parts) == 1:
        return SpanMatch("<date>", parts[0].match.end_offset, DateSpan((parts[0].match.date,)))
    is_between = cursor.previous_word == "between" and len(parts) == 2
    span = DateSpan(_share_months(parts), is_between or any(part.ends_range for part in parts))
    return SpanMatch("<date>", parts[-1].match.end_offset, span)


def _scan_parts(cursor: Cursor) -> list[_Part]:
    if _COMMON_WORD.match(cursor.text, cursor.offset):
        return []
    first_match = match_single_date(cursor)
    parts = [_Part(first_match, ends_range=False)] if first_match else []
    while 0 < len(parts) < _MAX_PART_COUNT:
        connector = _CONNECTOR.match(cursor.text, parts[-1].match.end_offset)
        if connector is None:
            break
        match = match_single_date(replace(cursor, offset=connector.end(), previous_word=""))
        # Only the day numbers of "Jan 11 18 25" are separated by spaces alone.
        is_day_list = match and match.form == "bare_number" and parts[0].match.form == "month_day"
        if match is None or (connector["space"] and not is_day_list):
            break
        parts.append(_Part(match, ends_range=bool(connector["range"])))
    return parts


def _is_date(parts: list[_Part], index: int, cursor: Cursor) -> bool:
    match = parts[index].match
    if match.date.month and match.form != "relative":
        return True
    next_word = cursor.get_word_after(match.end_offset)
    if match.form == "relative":
        is_after_number = index > 0 and parts[index - 1].match.form != "relative"
        return not is_after_number and (len(parts) > 1 or _is_day_name(match, next_word, cursor))
    is_unspaced_range = cursor.text.startswith("-", match.end_offset)
    if (
        index == 0
        and match.form == "bare_number"
        and not is_unspaced_range
        and _follows_number_label(cursor)
    ):
        return False
    if any(part.match.form == "day_month" for part in parts[index:]):
        return True
    if match.form == "bare_number":
        return next_word not in _UNIT_NOUNS and _is_day_number(parts, index, cursor)
    if next_word == "and" and index + 1 < len(parts):
        # "The 4th and 5th" are dates only if "5th" is one.
        next_word = cursor.get_word_after(parts[index + 1].match.end_offset)
    is_row_start = not (cursor.previous_word or _YOUTH_GROUP.match(cursor.text, match.end_offset))
    is_ranking = len(parts) > 1 and all(part.match.date in _RANKS for part in parts)
    if is_ranking and cursor.previous_word not in ("the", "on"):
        return False
    has_context = index > 0 or cursor.previous_word in _ORDINAL_PREFIXES or is_row_start
    is_grade = next_word in ("grade", "graders", "birthday")
    return not is_grade and (
        match.date.weekday is not None or (has_context and next_word not in _RANKED_NOUNS)
    )


def _follows_number_label(cursor: Cursor) -> bool:
    """Return True for the "5" of "Issue 5 - 3 November"."""
    return bool(_NUMBER_LABEL.search(cursor.text, max(0, cursor.offset - 12), cursor.offset))


def _is_day_name(match: DateMatch, next_word: str, cursor: Cursor) -> bool:
    """Return False for "sun hat", "sat down", "Good Friday" and "Friday of week 5"."""
    text = cursor.text[cursor.offset : match.end_offset]
    if _TERM_WEEK.match(cursor.text, match.end_offset):
        return False
    if text in ("sat", "sun"):
        return not (cursor.previous_word in _HOMOGRAPH_PREFIXES or next_word in _HOMOGRAPH_SUFFIXES)
    return match.date.weekday is None or cursor.previous_word not in _NAMED_WEEKDAY_PREFIXES


def _is_day_number(parts: list[_Part], index: int, cursor: Cursor) -> bool:
    """Decide on a number with no suffix and no month after it: "March 3-5", "Friday 16"."""
    match, ends_range = parts[index].match, parts[index].ends_range
    day = match.date.day or 0
    if _TIME_RANGE_END.match(cursor.text, match.end_offset) and not ends_range:
        return False
    if match.date.weekday is not None:
        return day > 12 or index > 0 or not cursor.previous_word
    follows_month = any(part.match.form == "month_day" for part in parts[:index])
    return follows_month and day > (parts[index - 1].match.date.day or 0)


def _share_months(parts: list[_Part]) -> tuple[PartialDate, ...]:
    """Give each day number without a month the month of the nearest part that states one."""
    dates = [part.match.date for part in parts]
    for index, date in enumerate(dates):
        if date.day is None or date.month is not None:
            continue
        later = next((p.match.date for p in parts[index:] if p.match.form == "day_month"), None)
        source = later or (dates[index - 1] if index else None)
        if source is None or source.month is None or source.day is None:
            continue
        # "30 - 2 April" starts in March, and "30 March - 2nd" ends in April.
        month_offset = -(date.day > source.day) if later else int(date.day < source.day)
        month = (source.month + month_offset - 1) % 12 + 1
        dates[index] = replace(date, month=month, year=None if month_offset else source.year)
    return tuple(dates)
