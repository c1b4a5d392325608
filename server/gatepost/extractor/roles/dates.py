"""Resolves the dates of a clause and finds the role that its cues suggest for each."""

import datetime as dt
import re

from msgspec import Struct

from gatepost.extractor.roles.model import Change, DateMention, DateRole
from gatepost.extractor.roles.requests import is_conditional
from gatepost.extractor.segmentation.model import Clause
from gatepost.extractor.spans.date_resolution import add_years, resolve_span
from gatepost.extractor.spans.model import DateSpan, PartialDate
from gatepost.extractor.tokens import TokenSequence
from gatepost.extractor.vocabulary.phrases import PhraseMatch, load_phrases

_MAX_UNSTATED_DAYS_AHEAD = 220
_MAX_CALENDAR_GAP = dt.timedelta(weeks=10)
_PAST_VERB = re.compile(r"[a-z]{2}[^e ]ed (?:the|a|an|his|her|their|our|us) ")
_PREFIX_ROLES: tuple[DateRole, ...] = ("excluded", "previous", "deadline", "notice", "end")
_PREFIXES = {role: load_phrases("dates", f"{role}_prefixes") for role in _PREFIX_ROLES}
_START_PREFIXES = load_phrases("dates", "start_prefixes")
_MASTHEAD_SUFFIXES = load_phrases("dates", "masthead_suffixes")
_DEADLINE_SUFFIXES = load_phrases("dates", "deadline_suffixes")
_ARRIVAL_CUES = load_phrases("dates", "arrival_cues")
_CLOSING_PREMISES = load_phrases("dates", "closing_premises")
_PLANNED_PREFIXES = load_phrases("dates", "planned_prefixes")
_NEW_PREFIXES = load_phrases("dates", "new_prefixes")
_UNCERTAINTY_CUES = load_phrases("dates", "uncertainty_cues")
_ROUTINE_CUES = load_phrases("dates", "routine_cues")
_FALLBACK_CUES = load_phrases("dates", "fallback_cues")
_FALLBACK_SUFFIXES = load_phrases("dates", "fallback_suffixes")
_GOOD_WEATHER_CUES = load_phrases("dates", "good_weather_cues")
_WEEK_PREFIXES = load_phrases("dates", "week_prefixes")
_PAST_CUES = load_phrases("dates", "past_cues")
_FUTURE_CUES = load_phrases("dates", "future_cues")
_MOVE_CUES = load_phrases("changes", "move_cues")


class DateContext(Struct):
    """What earlier clauses supply to a date that omits its month or its week."""

    last_date: dt.date | None = None

    # Set by "next week" or "week beginning 7 June".
    week_start: dt.date | None = None


def find_dates(clause: Clause, change: Change, context: DateContext) -> list[DateMention]:
    """Return the date mentions of `clause`, and update `context` for the next clause."""
    _read_context(clause, context)
    if "<date>" not in clause.text.word_set:
        return []
    mentions: list[DateMention] = []
    for index, span in clause.text.iterate_spans(DateSpan):
        dates = _resolve_in_context(span, clause, context)
        if not dates:
            continue
        has_day_number = any(part.day for part in span.parts)
        role = _get_role(clause, index, span, dates, change)
        if role == "deadline" and context.last_date and dates[0] > context.last_date:
            # In "trip on 3 Dec, pay by the 27th", the deadline is not in the trip's month.
            dates = min(dates, resolve_span(span, clause.message.reference) or dates)
        is_week = bool(_WEEK_PREFIXES.match_before(clause.text, index)) and has_day_number
        is_uncertain = role == "event" and bool(_UNCERTAINTY_CUES.search(clause.text))
        mention = DateMention(index, dates, role, role, span, is_week, is_uncertain=is_uncertain)
        mentions += _split_move(clause.text, mention) if change.is_move else [mention]
        if has_day_number and role != "past":
            context.last_date = dates[0]
        if is_week and clause.kind != "prose":
            context.week_start = dates[0] - dt.timedelta(days=dates[0].weekday())
    if change.is_move:
        _mark_previous_date(clause.text, mentions)
    return mentions


def is_past_tense(text: TokenSequence) -> bool:
    """Return whether `text` has a past verb, and no present or future verb."""
    return not _FUTURE_CUES.search(text) and bool(
        _PAST_CUES.search(text) or _PAST_VERB.search(text.joined_words)
    )


def _read_context(clause: Clause, context: DateContext) -> None:
    words = clause.text.words
    if "next week " in clause.text.joined_words:
        today = clause.message.reference.date()
        context.week_start = today + dt.timedelta(days=7 - today.weekday())
    elif "this week " in clause.text.joined_words or (
        clause.is_line_start and clause.kind == "prose" and "<date>" not in words[:2]
    ):
        context.week_start = None


def _resolve_in_context(span: DateSpan, clause: Clause, context: DateContext) -> list[dt.date]:
    first = span.parts[0]
    reference = clause.message.reference
    if context.week_start and first == PartialDate(weekday=first.weekday):
        reference = max(reference, dt.datetime.combine(context.week_start, dt.time()))
    is_this_month = "of this month" in clause.text.joined_words
    dates = resolve_span(span, reference, None if is_this_month else context.last_date)
    if dates and clause.kind == "fragment" and first.month and not span.parts[-1].year:
        next_year_dates = [add_years(date, 1) for date in dates]
        if _continues_calendar(next_year_dates[0], first.weekday, context):
            return next_year_dates
    return dates


def _continues_calendar(date: dt.date, weekday: int | None, context: DateContext) -> bool:
    """Next year's term dates are listed in order, and reach more than a year ahead."""
    if context.last_date is None or weekday not in (None, date.weekday()):
        return False
    return dt.timedelta() <= date - context.last_date <= _MAX_CALENDAR_GAP


def _get_role(
    clause: Clause, index: int, span: DateSpan, dates: list[dt.date], change: Change
) -> DateRole:
    text = clause.text
    weekdays = [part.weekday for part in span.parts if part.day is None]
    is_office_hours = len(weekdays) > 1 and bool(_ROUTINE_CUES.search(clause.sentence))
    is_masthead = not span.parts[0].day and _MASTHEAD_SUFFIXES.match_at(text, index + 1)
    if clause.kind == "dateline" or is_office_hours or is_masthead:
        return "notice"
    if _is_fallback(clause, index):
        return "fallback"
    role = _get_cued_role(text, index)
    if role == "previous" and not change:
        return "notice"
    if role == "deadline" and is_conditional(text, index - 4):
        return "notice"
    if role in ("event", "end") and not _MOVE_CUES.search(text) and _is_past(clause, span, dates):
        return "past"
    return role


def _is_fallback(clause: Clause, index: int) -> bool:
    text = clause.text
    cue = _FALLBACK_CUES.search(text, 0, index if text is clause.sentence else None)
    if cue and not _GOOD_WEATHER_CUES.search(text):
        return True
    return _FALLBACK_SUFFIXES.match_at(text, index + 1) is not None


def _get_cued_role(text: TokenSequence, index: int) -> DateRole:
    if _DEADLINE_SUFFIXES.match_at(text, index + 1):
        return "deadline"
    if _START_PREFIXES.match_before(text, index):
        return "event"
    for role, prefixes in _PREFIXES.items():
        if prefix := prefixes.match_before(text, index):
            return "event" if role == "deadline" and _is_event_time(text, prefix) else role
    return "event"


def _is_event_time(text: TokenSequence, prefix: PhraseMatch) -> bool:
    """Return True for "school closes at 1pm on..." and "be at school by 8am on..."."""
    if _CLOSING_PREMISES.search(text, prefix.start - 4, prefix.start):
        return True
    has_time = "<time>" in text.words[prefix.start : prefix.end]
    return has_time and bool(_ARRIVAL_CUES.search(text, 0, prefix.start))


def _is_past(clause: Clause, span: DateSpan, dates: list[dt.date]) -> bool:
    if span.parts[0].week_offset == -1:
        return True
    if clause.kind in ("heading", "fragment") and span.parts[0].day:
        return False
    days_ahead = (dates[-1] - clause.message.reference.date()).days
    is_certainly_ahead = (
        0 < days_ahead < 150 if span.parts[0].day else span.parts[0].week_offset is not None
    ) or bool(span.parts[0].day_offset)
    if days_ahead > _MAX_UNSTATED_DAYS_AHEAD and not span.parts[0].year:
        # A yearless date this far ahead is also a few months ago.
        return bool(_PAST_CUES.search(clause.text)) and "will" not in clause.text.word_set
    return not is_certainly_ahead and is_past_tense(clause.text)


def _split_move(text: TokenSequence, mention: DateMention) -> list[DateMention]:
    """Read "moved from 12 June to 19 June" as two dates rather than a range."""
    if not (mention.is_range and len(mention.dates) == 2 and mention.role == "previous"):
        is_vague = mention.is_bare_weekday and text.get_word(mention.index - 1) == "the"
        return [] if mention.role == "previous" and is_vague else [mention]
    if " to " not in text.get_text(mention.index, mention.index + 1).lower():
        return [mention]
    (old_date, new_date), (old_part, *_, new_part) = mention.dates, mention.span.parts
    return [
        DateMention(mention.index, [old_date], "previous", "previous", DateSpan((old_part,))),
        DateMention(
            mention.index, [new_date], "event", "event", DateSpan((new_part,)), is_new=True
        ),
    ]


def _mark_previous_date(text: TokenSequence, mentions: list[DateMention]) -> None:
    """In "Friday's trip has moved to Monday", give "Friday" the role of the previous date."""
    candidates = [mention for mention in mentions if mention.role in ("event", "end", "past")]
    cue = _MOVE_CUES.search(text)
    if cue is None or not candidates:
        return
    new_mentions = [
        mention
        for mention in candidates
        if mention.index > cue.start
        and _NEW_PREFIXES.match_before(text, mention.index)
        and not _PLANNED_PREFIXES.match_before(text, mention.index)
        and text.get_word(mention.index + 1) != "'s"
    ]
    if not new_mentions:
        return
    new_mentions[0].role = new_mentions[0].cued_role = "event"
    new_mentions[0].is_new = True
    for mention in candidates:
        if mention.index < new_mentions[0].index:
            mention.role = mention.cued_role = "previous"
