"""Matches one date in any spelling. `dates.py` combines these into lists and ranges."""

import calendar
import re
from typing import Literal

from msgspec import Struct
from msgspec.structs import replace

from gatepost.extractor.spans.calendar_names import MONTH, WEEKDAY, parse_month, parse_weekday
from gatepost.extractor.spans.model import Cursor, PartialDate
from gatepost.extractor.year_groups import NUMBERS_BY_WORD, ORDINAL_WORDS

DateForm = Literal["day_month", "month_day", "numeric", "ordinal", "bare_number", "relative"]

_ORDINALS = f"{ORDINAL_WORDS} thirteenth fourteenth fifteenth sixteenth"
_ORDINALS += " seventeenth eighteenth nineteenth twentieth"
_DAYS_BY_ORDINAL = {word: day for day, word in enumerate(_ORDINALS.split(), 1)} | {"thirtieth": 30}
_TENS = {None: 0, "twenty": 20, "thirty": 30}
ORDINAL_WORD = "|".join(_DAYS_BY_ORDINAL)

_COMMON_YEAR = 2027
_TOMORROW = r"tomm?orr?ow|tomoz|tomo|tmrw?|tmw|2moro|2morrow"
_TODAY = r"today|tonight|tonite|2day|this[ ](?:morning|afternoon|evening|arvo|eve|pm|lunchtime)"
_COUNT = r"\d\d?|a|one|two|three|four|five|six"
_ORDINAL_SUFFIX = r"(?:[ ]?(?:st|nd|rd|th))"
_YEAR = r"(?:,?[ ]?(?P<year>(?:19|20)\d\d)\b(?![:.]\d|[ ]?hrs)|[ ]'(?P<short_year>\d\d)\b)?"
_NOT_A_TIME = r"(?![:.]\d\d|\d|[ ]?[ap]\.?m\b|[ ]?(?:noon|o'?clock|%))"

_RELATIVE_DAY = re.compile(
    rf"""
    (?: (?P<day_after>(?:the[ ])?day[ ]after[ ])? (?P<tomorrow>{_TOMORROW}) | {_TODAY}
      | in[ ](?P<count>{_COUNT})[ ](?P<unit>day|week|fortnight)(?:s'?|'s)?[ ]time
    ) (?=s?\b)
    """,
    re.VERBOSE,
)
_PERIOD_END = re.compile(
    rf"end of (?:(?P<week>the|this|next) week|(?P<month>{MONTH}))\b(?! ?\(|,? (?:\d|{WEEKDAY}))"
)
_WEEKS_FROM = re.compile(rf"(?:({_COUNT}) )?(week|fortnight)s? (?:on |from |(?=to|this|next))")
_WEEKDAY = re.compile(
    rf"""
    (?: (?P<modifier>this|next|last) [ ] (?:coming[ ]|week,?[ ](?:on[ ])?)? )?
    (?P<weekday>{WEEKDAY}) (?![a-z])
    (?: (?:[ ](?:morning|afternoon|evening|night))? [ ](?:of[ ])?(?P<week>this|next|last)[ ]week\b
      | (?P<week_later>[ ]week\b(?![ ]\d)) )?
    """,
    re.VERBOSE,
)
_WEEK_OFFSETS = {"last": -1, "this": 0, "next": 1}
# The text between two spellings of one date: "tomorrow, Friday", "Thursday (the 17th)".
_APPOSITION = re.compile(
    r"\.?(?: (?:morning|afternoon|evening|night|next(?=,)|(?:before|after)(?= \()))?"
    r"(?:(?: of|,)? (?:week|wk) \d\d?\b)?(?:,| -)?[ \t]?(?P<bracket>\()?(?:the )?"
)
_TRAILING_WEEKDAY = re.compile(rf" ?\((?:a )?({WEEKDAY})\)")
_DAY_MONTH = re.compile(
    rf"(?P<day>\d\d?){_ORDINAL_SUFFIX}?(?: of)?[ -]?(?P<month>{MONTH})"
    # Text pasted from a page can lose the space after the month: "FebruaryHalf term".
    rf"(?:(?=\b|\d|at\b)|(?<=uary|pril|mber|ober)){_YEAR}"
)
_ORDINAL_WORD_MONTH = re.compile(
    rf"(?:(?P<tens>twenty|thirty)[ -])?(?P<day>{ORDINAL_WORD}) of (?P<month>{MONTH})\b"
)
_MONTH_DAY = re.compile(
    rf"(?P<month>{MONTH})\.? ?(?:the )?(?P<day>\d\d?){_NOT_A_TIME}{_ORDINAL_SUFFIX}?\b{_YEAR}"
)
_ISO_DATE = re.compile(r"(20\d\d)[-/](\d\d)[-/](\d\d)\b")
_NUMERIC_DATE = re.compile(
    r"""
    (?P<first>\d\d?) (?P<separator>[/.-]) (?P<second>\d\d?)
    (?: (?P=separator) (?P<year>20\d\d|[1-4]\d) )?
    \b (?! [/.]\d | [ ]?[ap]\.?m\b | % )
    """,
    re.VERBOSE,
)
_FRACTION = re.compile(
    r"24/7|[13]/[234] "
    r"(?:term|day|hour|price|mile|cup|of|size|length|tsp|an?|seats|tickets)\b"
)
_DAY_NUMBER = re.compile(rf"(\d\d?){_NOT_A_TIME}(st|nd|rd|th)?\b")


class DateMatch(Struct, frozen=True):
    date: PartialDate
    end_offset: int
    form: DateForm


def match_single_date(cursor: Cursor) -> DateMatch | None:
    """Match up to three spellings of the same day, as in "tomorrow, Friday 18 September"."""
    if cursor.text.startswith("end of ", cursor.offset):
        return _match_period_end(cursor)
    result = _match_weeks_from(cursor) or _match_relative_day(cursor)
    for match_next in (_match_weekday, _match_calendar_date):
        if result is None:
            result = match_next(cursor)
        elif gap := _APPOSITION.match(cursor.text, result.end_offset):
            addition = match_next(replace(cursor, offset=gap.end(), previous_word=""))
            result = _combine_spellings(result, addition, cursor) if addition else result
    if result and cursor.text.count("(", cursor.offset, result.end_offset):
        has_bracket = cursor.text.startswith(")", result.end_offset)
        return replace(result, end_offset=result.end_offset + has_bracket)
    if result and (weekday := _TRAILING_WEEKDAY.match(cursor.text, result.end_offset)):
        date = replace(result.date, weekday=parse_weekday(weekday[1]))
        return DateMatch(date, weekday.end(), result.form)
    return result


def match_named_day(cursor: Cursor) -> DateMatch | None:
    """Match a relative day or a weekday without any day number that follows it."""
    return _match_weeks_from(cursor) or _match_relative_day(cursor) or _match_weekday(cursor)


def _combine_spellings(first: DateMatch, second: DateMatch, cursor: Cursor) -> DateMatch:
    if second.date.day is not None:
        return replace(second, date=replace(second.date, weekday=first.date.weekday))
    is_list = cursor.text.startswith((" and", " or"), second.end_offset)
    date = replace(first.date, weekday=None)
    return first if is_list else DateMatch(date, second.end_offset, "relative")


def _count_days(count: str | None, unit: str) -> int:
    number = int(count) if count and count.isdigit() else NUMBERS_BY_WORD.get(count or "", 1)
    return number * {"day": 1, "week": 7, "fortnight": 14}[unit]


def _match_weeks_from(cursor: Cursor) -> DateMatch | None:
    prefix = _WEEKS_FROM.match(cursor.text, cursor.offset)
    is_duration = cursor.previous_word in ("for", "next", "this", "each", "every", "once", "last")
    if prefix is None or is_duration or prefix[1] not in ("a", "one", "two", "2"):
        return None
    base_cursor = replace(cursor, offset=prefix.end())
    base = _match_relative_day(base_cursor) or _match_weekday(base_cursor)
    if base is None:
        return None
    day_offset = (base.date.day_offset or 0) + _count_days(prefix[1], prefix[2])
    return replace(base, date=replace(base.date, day_offset=day_offset))


def _match_period_end(cursor: Cursor) -> DateMatch | None:
    """Match "by the end of next week", which is its Friday, and "by the end of April"."""
    match = _PERIOD_END.match(cursor.text, cursor.offset)
    if match is None or not cursor.text.endswith(
        ("by ", "by the ", "before the "), 0, cursor.offset
    ):
        return None
    if match["month"] is None:
        week_offset = _WEEK_OFFSETS.get(match["week"], 0)
        return DateMatch(
            PartialDate(weekday=calendar.FRIDAY, week_offset=week_offset), match.end(), "relative"
        )
    month = parse_month(match["month"])
    _, last_day = calendar.monthrange(_COMMON_YEAR, month)
    return DateMatch(PartialDate(None, month, last_day), match.end(), "day_month")


def _match_relative_day(cursor: Cursor) -> DateMatch | None:
    match = _RELATIVE_DAY.match(cursor.text, cursor.offset)
    if match is None:
        return None
    day_offset = bool(match["tomorrow"]) + bool(match["day_after"])
    if match["unit"]:
        day_offset = _count_days(match["count"], match["unit"])
    return DateMatch(PartialDate(day_offset=day_offset), match.end(), "relative")


def _match_weekday(cursor: Cursor) -> DateMatch | None:
    match = _WEEKDAY.match(cursor.text, cursor.offset)
    if match is None:
        return None
    date = PartialDate(
        weekday=parse_weekday(match["weekday"]),
        week_offset=_WEEK_OFFSETS.get(match["week"] or match["modifier"]),
        day_offset=7 if match["week_later"] else None,
    )
    return DateMatch(date, match.end(), "relative")


def _match_calendar_date(cursor: Cursor) -> DateMatch | None:
    if cursor.text[cursor.offset : cursor.offset + 1].isdigit():
        result = (
            _match_named_month(cursor, _DAY_MONTH, "day_month")
            or _match_numeric_date(cursor)
            or _match_day_number(cursor)
        )
    else:
        result = _match_named_month(cursor, _MONTH_DAY, "month_day") or _match_ordinal_word(cursor)
    return result if result and 1 <= (result.date.day or 0) <= 31 else None


def _match_day_number(cursor: Cursor) -> DateMatch | None:
    match = _DAY_NUMBER.match(cursor.text, cursor.offset)
    if match is None:
        return None
    form: DateForm = "ordinal" if match[2] else "bare_number"
    return DateMatch(PartialDate(day=int(match[1])), match.end(), form)


def _match_ordinal_word(cursor: Cursor) -> DateMatch | None:
    match = _ORDINAL_WORD_MONTH.match(cursor.text, cursor.offset)
    if match is None:
        return None
    day = _TENS[match["tens"]] + _DAYS_BY_ORDINAL[match["day"]]
    return DateMatch(PartialDate(None, parse_month(match["month"]), day), match.end(), "day_month")


def _match_named_month(
    cursor: Cursor, pattern: re.Pattern[str], form: DateForm
) -> DateMatch | None:
    match = pattern.match(cursor.text, cursor.offset)
    if match is None:
        return None
    year = _parse_year(match["year"] or match["short_year"])
    date = PartialDate(year, parse_month(match["month"]), int(match["day"]))
    return DateMatch(date, match.end(), form)


def _match_numeric_date(cursor: Cursor) -> DateMatch | None:
    if match := _ISO_DATE.match(cursor.text, cursor.offset):
        date = PartialDate(int(match[1]), int(match[2]), int(match[3]))
        return DateMatch(date, match.end(), "numeric") if 1 <= int(match[2]) <= 12 else None
    match = _NUMERIC_DATE.match(cursor.text, cursor.offset)
    if match is None or (not match["year"] and _FRACTION.match(cursor.text, cursor.offset)):
        return None
    if cursor.text[cursor.offset - 1 : cursor.offset] == "/":
        return None  # Part of a reference, such as "SAC/27/01".
    # With no year, "10.11" is a time and "10-11" a range, except in "on 10.11".
    is_dotted_date = match["separator"] == "." and cursor.previous_word == "on"
    if not (match["year"] or match["separator"] == "/" or is_dotted_date):
        return None
    day, month = int(match["first"]), int(match["second"])
    if month > 12 or (cursor.locale.is_month_first and day <= 12):
        day, month = month, day
    date = PartialDate(_parse_year(match["year"]), month, day)
    return DateMatch(date, match.end(), "numeric") if 1 <= month <= 12 else None


def _parse_year(text: str | None) -> int | None:
    if text is None:
        return None
    return int(text) if len(text) == 4 else 2000 + int(text)
