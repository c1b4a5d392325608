"""Derives the days of an item: one day, a range or a weekly series."""

import datetime as dt
import re
from itertools import pairwise

from msgspec import Struct

from gatepost.extractor.grouping.model import Draft
from gatepost.extractor.roles.model import DateMention, DateRole, Statement
from gatepost.extractor.spans.date_resolution import find_next_weekday
from gatepost.extractor.vocabulary.phrases import load_phrases
from gatepost.extractor.year_groups import CARDINAL_WORDS, NUMBERS_BY_WORD

_DAY = dt.timedelta(days=1)
_WEEK = dt.timedelta(days=7)
_FRIDAY = 4
_SERIES_CUES = load_phrases("dates", "series_cues")
_WEEK_COUNT = re.compile(
    rf"(?:for|\(|a|,) (?:the next )?(\d\d?|{CARDINAL_WORDS.replace(' ', '|')}) "
    r"(weeks? |sessions |lessons )"
)


class Schedule(Struct, frozen=True):
    date: dt.date | None = None
    end_date: dt.date | None = None
    weekdays: tuple[int, ...] = ()
    excluded_dates: list[dt.date] = []


def create_schedules(draft: Draft, today: dt.date) -> list[Schedule]:
    """Return one schedule, or one per day for a list of unrelated days."""
    weekdays = draft.anchor.weekdays or next(
        (s.weekdays for s in draft.statements if s.weekdays and _describes_series(s, draft)), ()
    )
    end_dates = collect_dates(draft, "end")
    if draft.date is None:
        is_series = weekdays and draft.anchor.weekdays and not draft.anchor.change
        return [
            _create_series(draft, [today, *end_dates], weekdays, today) if is_series else Schedule()
        ]
    dates = draft.date.dates
    if len(dates) == 1:
        dates = [*dates, *[date for date in end_dates if date > dates[0]][-1:]]
    if weekdays := _get_series_weekdays(draft, draft.date, dates, weekdays):
        return [_create_series(draft, dates, weekdays, today)]
    if len(dates) == 1:
        return [Schedule(dates[0], _get_week_end(draft, draft.date))]
    is_consecutive = all(later - earlier == _DAY for earlier, later in pairwise(dates))
    if draft.date.is_range or is_consecutive or len(draft.date.dates) == 1:
        return [Schedule(dates[0], dates[-1] if dates[-1] > dates[0] else None)]
    return [Schedule(date) for date in dict.fromkeys(dates)]


def _describes_series(statement: Statement, draft: Draft) -> bool:
    """Return False for an aside such as "the adviser is only in on Wednesdays"."""
    has_details = statement.times or statement.dates or statement.clause.kind != "prose"
    return bool(
        has_details or draft.is_named_by(statement) or _SERIES_CUES.search(statement.clause.text)
    )


def collect_dates(draft: Draft, role: DateRole) -> list[dt.date]:
    return [
        date
        for statement in draft.statements
        for mention in statement.dates
        if mention.role == role
        for date in mention.dates
    ]


def _get_series_weekdays(
    draft: Draft, mention: DateMention, dates: list[dt.date], stated_weekdays: tuple[int, ...]
) -> tuple[int, ...]:
    """Return the weekdays on which the item repeats, or () for an item that does not."""
    duration = dates[-1] - dates[0]
    if stated_weekdays and (
        dates[0].weekday() in stated_weekdays or duration > _WEEK or mention.is_week
    ):
        return stated_weekdays if len(dates) == 1 or duration >= _WEEK else ()
    if len({date.weekday() for date in dates}) > 1:
        return ()
    has_cue = any(
        _SERIES_CUES.search(statement.clause.text) or any(time.span.end for time in statement.times)
        for statement in draft.statements
    )
    if len(dates) > 2:
        is_series = any(later - earlier == _WEEK for earlier, later in pairwise(dates))
    elif len(dates) == 2:
        is_series = (
            has_cue and duration >= 2 * _WEEK and (mention.is_range or len(mention.dates) == 1)
        )
    else:
        is_series = (_find_week_count(draft) or 0) > 2 and not mention.is_week
    return (dates[0].weekday(),) if is_series else ()


def _create_series(
    draft: Draft, dates: list[dt.date], weekdays: tuple[int, ...], today: dt.date
) -> Schedule:
    excluded_dates = collect_dates(draft, "excluded")
    end_date = dates[-1] if len(dates) > 1 else None
    if len(dates) > 2:
        week_count = min((dates[-1] - dates[0]).days // 7, 52)
        weekly_dates = (dates[0] + index * _WEEK for index in range(week_count))
        excluded_dates += [date for date in weekly_dates if date not in dates]
    elif end_date is None and (stated_count := _find_week_count(draft)):
        last_week_start = dates[0] + (stated_count + len(excluded_dates) - 1) * _WEEK
        end_date = max(find_next_weekday(last_week_start, weekday) for weekday in weekdays)
    first_date = min(find_next_weekday(max(dates[0], today), weekday) for weekday in weekdays)
    return Schedule(first_date, end_date, weekdays, sorted(set(excluded_dates)))


def _find_week_count(draft: Draft) -> int | None:
    match = _WEEK_COUNT.search(draft.anchor.clause.sentence.joined_words)
    if match is None and any(statement.weekdays for statement in draft.statements):
        matches = (_WEEK_COUNT.search(s.clause.text.joined_words) for s in draft.statements)
        match = next(filter(None, matches), None)
    return (NUMBERS_BY_WORD.get(match[1]) or int(match[1])) if match else None


def _get_week_end(draft: Draft, mention: DateMention) -> dt.date | None:
    """Return the last school day of "the week of 7 June" and of "from Monday for two weeks"."""
    start = mention.dates[0]
    week_count = _find_week_count(draft) or int(mention.is_week)
    if not week_count or start.weekday() != 0:
        return None
    return find_next_weekday(start, _FRIDAY) + (week_count - 1) * _WEEK
