"""Chooses the start and end time of an item from the times in its statements."""

import datetime as dt

from gatepost.extractor.grouping.model import Draft
from gatepost.extractor.roles.model import Statement, TimeMention
from gatepost.extractor.spans.model import TimeSpan
from gatepost.extractor.vocabulary.phrases import load_phrases

_EVENING_CUES = load_phrases("times", "evening_cues")
_AMBIGUOUS_HOURS = (7, 8)


def choose_times(draft: Draft, is_multi_day: bool) -> tuple[dt.time | None, dt.time | None]:
    statements = sorted(draft.statements, key=lambda statement: _rank_statement(statement, draft))
    mentions = [
        mention
        for statement in statements
        if not _is_about_another_day(statement, draft)
        for mention in statement.times
    ]
    is_evening = bool(mentions) and _is_evening_event(draft)
    start_mention = next(
        (
            mention
            for mention in mentions
            if mention.role != "end" or _is_whole_range(mention, mentions)
        ),
        None,
    )
    if start_mention is None:
        return _place_single_time(draft, mentions)
    start_span = _apply_evening(start_mention.span, is_evening)
    end_times = [
        end_time
        for mention in mentions
        if mention is start_mention or mention.role == "end" or not start_span.end
        if (end_time := _get_end_time(mention, start_span.start, is_evening, is_multi_day))
    ]
    if _is_pick_up(draft) and start_span.end is None:
        return start_span.start, None
    return start_span.start, max(end_times, default=None)


def _is_about_another_day(statement: Statement, draft: Draft) -> bool:
    date = statement.get_date("event")
    if date is None or date.is_bare_weekday or draft.previous_date or statement is draft.anchor:
        return False
    return draft.date is not None and not any(map(draft.covers_date, date.dates))


def _rank_statement(statement: Statement, draft: Draft) -> tuple[int, int]:
    """The latest change comes first, then the anchor, then the others in document order."""
    if statement.change.is_move or statement.is_correction:
        return 0, -statement.position
    return (1 if statement is draft.anchor else 2), statement.position


def _is_whole_range(mention: TimeMention, mentions: list[TimeMention]) -> bool:
    return mention.span.end is not None and mention is mentions[0]


def _place_single_time(
    draft: Draft, mentions: list[TimeMention]
) -> tuple[dt.time | None, dt.time | None]:
    """The closing time of an early finish is the time at which the parent acts."""
    if not mentions or draft.anchor.change.status != "scheduled":
        return None, None
    time = mentions[0].span.start
    return (time, None) if _is_pick_up(draft) else (None, time)


def _is_pick_up(draft: Draft) -> bool:
    return draft.name is not None and (
        draft.name.kind == "calendar" or draft.name.head == "pick-up"
    )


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


def _get_end_time(
    mention: TimeMention, start_time: dt.time, is_evening: bool, is_multi_day: bool
) -> dt.time | None:
    span = _apply_evening(mention.span, is_evening)
    end_time = span.end or (span.start if mention.role == "end" else None)
    if end_time is None or is_multi_day:
        return end_time
    if end_time <= start_time and not span.has_meridiem:
        end_time = _move_to_afternoon(end_time)
    return end_time if end_time > start_time else None
