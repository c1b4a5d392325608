"""Splits a draft into one sitting per audience, and joins consecutive days into one draft."""

import datetime as dt
from itertools import pairwise

from msgspec.structs import replace

from gatepost.extractor.grouping.model import MAX_SEARCH_COUNT, Draft

_MIN_SERIES_LENGTH = 3


def split_by_audience(draft: Draft) -> list[Draft]:
    """Return two drafts for "KS1 at 4.30, KS2 at 6"."""
    timed = [s for s in draft.statements if s.times and s.audience.labels][:MAX_SEARCH_COUNT]
    sittings = [
        statement
        for statement in timed
        if any(statement.audience.excludes_audience(other.audience) for other in timed)
    ]
    sittings = list({statement.audience: statement for statement in reversed(sittings)}.values())
    if draft.date is None or len(sittings) < 2:
        return [draft]
    return [
        replace(
            draft,
            anchor=sitting,
            audience=sitting.audience,
            statements=[
                statement
                for statement in draft.statements
                if not statement.audience.excludes_audience(sitting.audience)
            ],
        )
        for sitting in reversed(sittings)
    ]


def join_consecutive_dates(drafts: list[Draft]) -> list[Draft]:
    """Join adjacent drafts that list one event day by day, or week by week."""
    runs: list[list[Draft]] = []
    for draft in drafts:
        if runs and _is_same_event(runs[-1][-1], draft):
            runs[-1].append(draft)
        else:
            runs.append([draft])
    return [draft for run in runs for draft in _join_run(run)]


def _is_same_event(first: Draft, second: Draft) -> bool:
    if not (first.name and second.name and first.date and second.date):
        return False
    if first.date.is_range or second.date.is_range:
        return False
    has_same_title = first.name.title.lower() == second.name.title.lower()
    has_same_change = first.anchor.change == second.anchor.change
    return has_same_title and has_same_change and first.audience == second.audience


def _join_run(run: list[Draft]) -> list[Draft]:
    first_date = run[0].date
    if len(run) == 1 or first_date is None:
        return run
    dates = [date for draft in run if draft.date for date in draft.date.dates]
    gaps = {later - earlier for earlier, later in pairwise(dates)}
    week = dt.timedelta(days=7)
    is_weekly = (
        len(dates) >= _MIN_SERIES_LENGTH and week in gaps and gaps <= {week, 2 * week, 3 * week}
    )
    spans = [draft.anchor.times[0].span for draft in run if draft.anchor.times]
    has_own_times = len(set(spans)) == len(run)
    if has_own_times or (gaps != {dt.timedelta(days=1)} and not is_weekly):
        return run
    statements = list(dict.fromkeys(statement for draft in run for statement in draft.statements))
    date = replace(first_date, dates=dates, cued_role="event", role="event")
    return [replace(run[0], date=date, statements=statements)]
