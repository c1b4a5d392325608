"""Creates one draft per dated event, merging the statements that repeat or correct a date."""

from gatepost.extractor.grouping.audiences import resolve_audience
from gatepost.extractor.grouping.model import MAX_SEARCH_COUNT, Draft
from gatepost.extractor.grouping.name_ranking import resolve_name
from gatepost.extractor.grouping.outline import Outline, is_row, is_same_line, is_same_section
from gatepost.extractor.grouping.repeats import (
    corrects_date,
    ends_stay,
    repeats_event,
    states_previous_date,
)
from gatepost.extractor.roles.model import DateMention, Statement


def create_event_drafts(outline: Outline) -> list[Draft]:
    """Return the drafts in document order."""
    dated = [
        (statement, date)
        for statement in outline.statements
        if (date := statement.get_date("event"))
    ]
    drafts: list[Draft] = []
    # Full dates come first, so that "on Friday" can refer to a date that is stated later.
    for statement, date in sorted(dated, key=lambda pair: not pair[1].has_day_number):
        _add_statement(statement, date, drafts, outline)
    return sorted(drafts, key=lambda draft: draft.anchor.position)


def _add_statement(
    statement: Statement, date: DateMention, drafts: list[Draft], outline: Outline
) -> None:
    name, audience = resolve_name(statement, outline), resolve_audience(statement, outline)
    candidate = Draft(statement, name, audience, date, statements=[statement])
    nearby_drafts = sorted(
        (
            draft
            for draft in drafts[-MAX_SEARCH_COUNT:]
            if not draft.audience.excludes_audience(audience)
        ),
        key=lambda draft: abs(draft.anchor.position - statement.position),
    )
    for draft in nearby_drafts:
        if repeats_event(candidate, date, draft, outline):
            _merge_repeat(candidate, date, draft)
            return
    if nearby_drafts and ends_stay(candidate, date, nearby_drafts[0]):
        date.role = "end"
        return
    for draft in nearby_drafts:
        if draft.date and corrects_date(candidate, draft):
            draft.previous_date = draft.previous_date or draft.date.dates[0]
            draft.date = date
            draft.statements.append(statement)
            return
    if any(states_previous_date(candidate, date, draft) for draft in nearby_drafts):
        date.role = "previous"
    elif _is_due_date(statement, date, nearby_drafts):
        date.role = "deadline"
    elif _announces_event(candidate, date, nearby_drafts):
        drafts.append(candidate)


def _merge_repeat(candidate: Draft, date: DateMention, draft: Draft) -> None:
    draft.statements.append(candidate.anchor)
    if draft.date and date.has_day_number and len(date.dates) > len(draft.date.dates):
        draft.date = date
    if not draft.anchor.audience and candidate.anchor.audience:
        draft.audience = candidate.audience
    is_weak_name = draft.name is None or draft.name.is_generic or draft.name.kind == "implied"
    is_weak_name |= is_row(draft.anchor) and date is draft.date and not draft.anchor.has_own_name
    if is_weak_name and candidate.anchor.has_own_name:
        draft.name = candidate.name


def _is_due_date(statement: Statement, date: DateMention, nearby_drafts: list[Draft]) -> bool:
    """Return True for "please return the slip on Friday", which has no word such as "by"."""
    request_types = {request.type for request in statement.requests}
    if not request_types or statement.times or len(date.dates) > 1:
        return False
    if statement.has_own_name or is_row(statement):
        return False
    precedes_event = any(
        draft.date
        and date.dates[0] < draft.date.dates[0]
        and is_same_section(statement, draft.anchor)
        for draft in nearby_drafts[:1]
    )
    return precedes_event or ("bring" not in request_types and statement.event_name is None)


def _is_earlier_today(statement: Statement) -> bool:
    now = statement.clause.message.reference.time()
    times = [time.span.end or time.span.start for time in statement.times]
    is_evening = not statement.clause.text.word_set.isdisjoint(("evening", "night"))
    return (
        bool(times)
        and max(times) < now
        and not (statement.change or is_evening or max(times).hour < 9)
    )


def _announces_event(candidate: Draft, date: DateMention, nearby_drafts: list[Draft]) -> bool:
    statement = candidate.anchor
    has_details = bool(statement.times or statement.requests or statement.change)
    if date.has_day_number:
        return candidate.name is not None or has_details
    is_today = date.dates[0] == statement.clause.message.reference.date()
    if is_today and _is_earlier_today(statement):
        return False
    if statement.has_own_name:
        return has_details or not statement.is_past_tense
    if statement.clause.kind == "fragment" and not (has_details or is_row(statement)):
        return False
    if any(
        draft.name is candidate.name or draft.matches_name(candidate.name)
        for draft in nearby_drafts
    ):
        return is_row(statement) or any(
            is_same_line(statement, draft.anchor) and statement.audience for draft in nearby_drafts
        )
    if statement.event_name and not is_today:
        return True
    is_named = candidate.name is not None and candidate.name.kind != "guessed"
    return has_details or (is_named and not is_today and not nearby_drafts)
