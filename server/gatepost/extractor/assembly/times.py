"""Chooses the start and end time of an item from the times in its statements."""

import datetime as dt
from typing import NamedTuple

from gatepost.extractor.features import describe_context, find_bucket
from gatepost.extractor.grouping.model import MAX_SEARCH_COUNT, Draft
from gatepost.extractor.grouping.relations import compare_audiences, get_position
from gatepost.extractor.roles.model import Statement, TimeMention
from gatepost.extractor.scoring import Option, Scorer
from gatepost.extractor.spans.model import TimeSpan
from gatepost.extractor.vocabulary.phrases import load_phrases

_EVENING_CUES = load_phrases("times", "evening_cues")
_AMBIGUOUS_HOURS = (7, 8)
_HOUR_BUCKETS = (7, 9, 11, 13, 15, 17, 19)


class _Candidate(NamedTuple):
    span: TimeSpan
    statement: Statement
    features: list[str]


def choose_times(
    draft: Draft, is_multi_day: bool, scorer: Scorer
) -> tuple[dt.time | None, dt.time | None]:
    mentions = [(s, time) for s in draft.statements for time in s.times][:MAX_SEARCH_COUNT]
    if not mentions:
        return None, None
    is_evening = _is_evening_event(draft)
    candidates = [
        _Candidate(
            _apply_evening(time.span, is_evening), statement, _describe_time(time, statement, draft)
        )
        for statement, time in mentions
    ]
    no_time = Option(None, draft.describe_draft(), "none")
    start_options = [*_list_start_options(candidates), no_time]
    start_time, _ = scorer.rank_options("start_time", draft, start_options)[0]
    end_options = [*_list_end_options(candidates, start_time, is_multi_day), no_time]
    end_time, _ = scorer.rank_options("end_time", draft, end_options)[0]
    return start_time, end_time


def _list_start_options(candidates: list[_Candidate]) -> list[Option[dt.time | None]]:
    starts = sorted({candidate.span.start for candidate in candidates})
    return [
        Option(
            span.start,
            [
                *features,
                f"order={min(index, 2)}/{min(starts.index(span.start), 2)}/{len(starts) == 1}",
                f"hour={find_bucket(span.start.hour, _HOUR_BUCKETS)}",
            ],
        )
        for index, (span, _, features) in enumerate(candidates)
    ]


def _list_end_options(
    candidates: list[_Candidate], start_time: dt.time | None, is_multi_day: bool
) -> list[Option[dt.time | None]]:
    start = next((c for c in candidates if c.span.start == start_time), None)
    latest_time = max(candidate.span.end or candidate.span.start for candidate in candidates)
    options: list[Option[dt.time | None]] = []
    for span, statement, features in candidates:
        time = span.end or span.start
        relation = start and (span.start == start_time, statement is start.statement)
        features = [
            *features,
            f"start={relation}/{start and bool(start.span.end)}",
            f"latest={time == latest_time}/{is_multi_day}",
            f"hour={find_bucket(time.hour, _HOUR_BUCKETS)}",
        ]
        if start_time and time < start_time and not (span.has_meridiem or is_multi_day):
            time = _move_to_afternoon(time)
        if start_time is None or time > start_time or (is_multi_day and time != start_time):
            options.append(Option(time, features))
    return options


def _describe_time(time: TimeMention, statement: Statement, draft: Draft) -> list[str]:
    date = min(statement.dates, key=lambda date: abs(date.index - time.index), default=None)
    is_superseded = any(
        other.times and (other.change.is_move or other.is_correction)
        for other in draft.statements[:MAX_SEARCH_COUNT]
        if other.position > statement.position
    )
    return [
        f"cue={time.role}/{bool(time.span.end)}",
        f"cue={time.role}/{draft.name and draft.name.kind}",
        f"position={get_position(statement, draft.anchor)}",
        f"date={date and date.role}/{date and draft.covers_date(date.dates[0])}",
        f"audience={compare_audiences(statement.audience, draft.audience)}",
        f"superseded={is_superseded}",
        f"names_draft={draft.is_named_by(statement)}",
        f"meridiem={time.span.has_meridiem}",
        *statement.features,
        *describe_context(statement.clause.text, time.index, time.index + 1),
    ]


def _is_evening_event(draft: Draft) -> bool:
    texts = [statement.clause.text for statement in (draft.anchor, *draft.statements[:3])]
    is_morning = any(not text.word_set.isdisjoint(("morning", "breakfast")) for text in texts)
    return not is_morning and any(_EVENING_CUES.search(text) for text in texts)


def _apply_evening(span: TimeSpan, is_evening: bool) -> TimeSpan:
    if span.has_meridiem or not is_evening or span.start.hour not in _AMBIGUOUS_HOURS:
        return span
    end = _move_to_afternoon(span.end) if span.end else None
    return TimeSpan(_move_to_afternoon(span.start), end, has_meridiem=True)


def _move_to_afternoon(time: dt.time) -> dt.time:
    return time.replace(hour=time.hour % 12 + 12)
