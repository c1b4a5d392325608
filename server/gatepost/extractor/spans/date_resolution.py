"""Converts stated dates to calendar dates, relative to a reference date."""

import datetime as dt

from msgspec.structs import replace

from gatepost.extractor.spans.model import DateSpan, PartialDate

# A yearless date at most this far before the reference date can refer to the past.
RECENT_PAST = dt.timedelta(days=120)
_WEEK = dt.timedelta(days=7)
_NOON = dt.time(12)


def resolve_span(
    span: DateSpan, reference: dt.datetime, context_date: dt.date | None = None
) -> list[dt.date]:
    """Return one date per valid part of `span`. A yearless date may be in the recent past.

    `context_date` is the date that the text mentioned last. It supplies an omitted month.
    """
    dates: list[dt.date] = []
    for part in _share_year(span):
        if dates and part.day is None and part.weekday is not None:
            date: dt.date | None = find_next_weekday(dates[-1], part.weekday)
        else:
            date = _resolve_part(part, reference, dates[-1] if dates else context_date)
        if date and dates and part.year is None and dates[-1] - date > RECENT_PAST:
            date = add_years(date, 1)
        if date:
            dates.append(date)
    return dates


def find_next_weekday(start: dt.date, weekday: int) -> dt.date:
    """Return the first date on or after `start` that falls on `weekday`."""
    return start + dt.timedelta(days=(weekday - start.weekday()) % 7)


def add_years(date: dt.date, year_count: int) -> dt.date:
    year = date.year + year_count
    return create_date(year, date.month, date.day) or dt.date(year, 2, 28)


def create_date(year: int, month: int, day: int) -> dt.date | None:
    """Return None when `day` does not exist. A `month` outside 1-12 carries into `year`."""
    year_offset, month_index = divmod(month - 1, 12)
    try:
        return dt.date(year + year_offset, month_index + 1, day)
    except ValueError:
        return None


def _share_year(span: DateSpan) -> list[PartialDate]:
    last = span.parts[-1]
    return [
        replace(part, year=last.year - (part.month > last.month))
        if last.year and last.month and part.month and not part.year
        else part
        for part in span.parts
    ]


def _resolve_part(
    part: PartialDate, reference: dt.datetime, context_date: dt.date | None
) -> dt.date | None:
    today = reference.date()
    if part.day is None:
        return _resolve_relative_day(part, reference)
    if part.month is None:
        return _resolve_day_number(part.day, part.weekday, today, context_date)
    if part.year is not None:
        return create_date(part.year, part.month, part.day)
    candidates = (create_date(today.year + offset, part.month, part.day) for offset in (-1, 0, 1))
    return next((date for date in candidates if date and date >= today - RECENT_PAST), None)


def _resolve_relative_day(part: PartialDate, reference: dt.datetime) -> dt.date:
    today = reference.date()
    offset = dt.timedelta(days=part.day_offset or 0)
    if part.weekday is None:
        return today + offset
    date = find_next_weekday(today, part.weekday)
    if part.week_offset == -1:
        date -= _WEEK
    elif part.week_offset == 1:
        date = today + dt.timedelta(days=7 - today.weekday() + part.weekday)
    elif date == today and part.week_offset is None and reference.time() >= _NOON and not offset:
        date += _WEEK
    return date + offset


def _resolve_day_number(
    day: int, weekday: int | None, today: dt.date, context_date: dt.date | None
) -> dt.date | None:
    nearby_dates = [create_date(today.year, today.month + offset, day) for offset in (-1, 0, 1, 2)]
    upcoming_dates = [date for date in nearby_dates if date and date >= today]
    past_dates = [date for date in nearby_dates if date and date < today]
    candidates = [*upcoming_dates[:1], *past_dates[-1:], *upcoming_dates[1:]]
    if context_date:
        same_month = create_date(context_date.year, context_date.month, day)
        if same_month and (same_month >= today or same_month.weekday() == weekday):
            candidates.insert(0, same_month)
        for offset in (1, -1):
            candidates += filter(
                None, [create_date(context_date.year, context_date.month + offset, day)]
            )
    agreeing_dates = (date for date in candidates if date.weekday() == weekday)
    return next(agreeing_dates, candidates[0] if candidates else None)
