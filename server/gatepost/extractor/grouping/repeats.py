"""Decides whether a dated statement repeats, corrects or ends an event that already has a draft."""

import datetime as dt

from gatepost.extractor.grouping.model import Draft
from gatepost.extractor.grouping.outline import Outline, is_row, is_same_line, is_same_section
from gatepost.extractor.roles.model import DateMention, Statement

_MAX_STAY_DURATION = dt.timedelta(days=14)


def repeats_event(candidate: Draft, date: DateMention, draft: Draft, outline: Outline) -> bool:
    statement, anchor = candidate.anchor, draft.anchor
    if not _refers_to_date(statement, date, draft):
        return False
    are_rows = is_row(statement) and is_row(anchor) and anchor not in outline.titles
    if candidate.name is None or draft.name is None or draft.matches_name(candidate.name):
        has_audiences = candidate.audience.labels and draft.audience.labels
        is_other_event = (
            not draft.is_sibling(candidate) and statement.has_own_name and anchor.has_own_name
        )
        return not (
            are_rows
            and (is_other_event or (has_audiences and candidate.audience != draft.audience))
        )
    if outline.is_newsletter:
        if statement.has_own_name:
            return is_same_line(statement, anchor) and not anchor.has_own_name
        return is_same_section(statement, anchor) and not are_rows
    if not (statement.has_own_name and anchor.has_own_name):
        return True
    if are_rows or (statement.times and anchor.times):
        return False
    is_within_range = draft.date is not None and draft.date.dates != date.dates
    return (candidate.name.kind == "calendar") == (
        draft.name.kind == "calendar"
    ) and not is_within_range


def corrects_date(candidate: Draft, draft: Draft) -> bool:
    """Return whether `candidate` gives a new date for the earlier `draft` of the same message."""
    statement, anchor = candidate.anchor, draft.anchor
    if anchor.position > statement.position:
        return False
    if anchor.clause.kind != "prose" and anchor.change and not statement.times:
        return not (draft.previous_date or is_row(statement) or (draft.date and draft.date.is_new))
    is_same_topic = not statement.has_own_name or draft.matches_name(candidate.name)
    if previous := statement.get_date("previous"):
        return is_same_topic and draft.covers_date(previous.dates[0])
    follows_postponement = anchor.change.status == "postponed" and not is_row(statement)
    return is_same_topic and (
        statement.change.is_move or statement.is_correction or follows_postponement
    )


def states_previous_date(candidate: Draft, date: DateMention, draft: Draft) -> bool:
    """Return True for "today" in "Sports day is off today. It moves to 13 July."."""
    statement, anchor = candidate.anchor, draft.anchor
    if statement.has_own_name and not draft.matches_name(candidate.name):
        return False
    mention = anchor.get_date("previous")
    if date.dates[0] in (draft.previous_date, *(mention.dates if mention else [])):
        return True
    states_event = bool(statement.change) or draft.matches_name(statement.event_name)
    is_superseded = states_event and (anchor.change.is_move or anchor.is_correction)
    is_postponed = statement.change.status == "postponed"
    return (is_superseded or is_postponed) and statement.position < anchor.position


def ends_stay(candidate: Draft, date: DateMention, draft: Draft) -> bool:
    """Return True for "on Friday we get back at 5pm" in a letter about a residential."""
    statement = candidate.anchor
    if draft.date is None or statement.has_own_name or not statement.times:
        return False
    is_later = dt.timedelta() < date.dates[0] - draft.date.dates[0] <= _MAX_STAY_DURATION
    return is_later and all(time.role == "end" for time in statement.times)


def _refers_to_date(statement: Statement, date: DateMention, draft: Draft) -> bool:
    if draft.date is None:
        return False
    if draft.covers_date(date.dates[0]) or draft.date.dates[0] in date.dates:
        return True
    # "Come to the hall on the Monday" names a day of the event, not the next Monday.
    weekdays = {draft.date.dates[0].weekday(), draft.date.dates[-1].weekday()}
    is_same_topic = not statement.has_own_name or draft.matches_name(statement.event_name)
    return date.is_bare_weekday and date.dates[0].weekday() in weekdays and is_same_topic
