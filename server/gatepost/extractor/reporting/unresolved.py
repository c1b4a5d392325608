"""Finds text that may matter to the parent and that no item accounts for."""

import datetime as dt
from collections.abc import Container
from itertools import pairwise

from gatepost.extractor.assembly.audiences import create_audience
from gatepost.extractor.grouping.model import Draft
from gatepost.extractor.roles.model import Statement
from gatepost.extractor.schema import UnresolvedCode, UnresolvedText
from gatepost.extractor.vocabulary.phrases import load_phrases

MIN_CONFIDENCE = 0.42

_ROUTINE_CUES = load_phrases("requests", "routine_cues")
_POSSIBLE_CHANGE_CUES = load_phrases("changes", "possible_change_cues")
_LIST_SEPARATORS = (",", ";", "<cell>", "<time> ,", "<time> ;", "<time> <cell>", "<time> and")
_PRICE_ROLES = ("cost", "total", "deposit", "balance")
_MAX_UNRESOLVED_COUNT = 10
_MAX_LINK_ONLY_WORD_COUNT = 40


def find_unresolved(
    statements: list[Statement], drafts: list[Draft], today: dt.date
) -> list[UnresolvedText]:
    audiences = {statement: draft.audience for draft in drafts for statement in draft.statements}
    used_dates = {date for draft in drafts for date in _list_used_dates(draft)}
    anchors = {draft.anchor for draft in drafts}
    findings = [
        (_get_code(statement, statement in audiences), statement)
        for statement in statements
        if statement.confidence < MIN_CONFIDENCE
        or (not drafts and (_is_firm_request(statement) or _states_price(statement)))
        or _has_unused_date(statement, used_dates, today)
        or (statement in anchors and _lists_several_events(statement))
    ]
    if not drafts and (link_statement := _find_only_link(statements)):
        findings.append(("link_only", link_statement))
    findings += [("possible_change", s) for s in statements if _may_announce_change(s, audiences)]
    return [
        UnresolvedText(
            code=code,
            source_excerpt=statement.clause.get_excerpt(),
            audience=create_audience(audiences.get(statement, statement.audience)),
        )
        for code, statement in findings[:_MAX_UNRESOLVED_COUNT]
    ]


def _list_used_dates(draft: Draft) -> list[dt.date]:
    """Return the dates that `draft` accounts for, which leaves out any other event's date."""
    dates = [*(draft.date.dates if draft.date else []), *filter(None, [draft.previous_date])]
    for statement in draft.statements:
        is_other_event = statement.has_own_name and not draft.is_named_by(statement)
        for mention in statement.dates:
            is_covered = draft.covers_date(mention.dates[0]) and not is_other_event
            if mention.role != "event" or (is_covered and mention is statement.get_date("event")):
                dates.append(mention.dates[0])
    return dates


def _lists_several_events(statement: Statement) -> bool:
    """Return True for the row "3 May: Sports day, Disco", which gives only one item."""
    if statement.clause.kind != "fragment":
        return False
    names = [name for name in statement.names if name.kind == "event" and not name.is_generic]
    words = statement.clause.text.words
    return any(
        " ".join(words[first.end : second.start]) in _LIST_SEPARATORS
        and not first.matches_name(second)
        for first, second in pairwise(sorted(names, key=lambda name: name.start))
    )


def _has_unused_date(statement: Statement, used_dates: set[dt.date], today: dt.date) -> bool:
    return any(
        mention.role in ("event", "deadline") and mention.has_day_number
        for mention in statement.dates
        if mention.dates[0] > today and mention.dates[0] not in used_dates
    )


def _is_firm_request(statement: Statement) -> bool:
    """Return True for "please return the form", and False for a standing rule."""
    text = statement.clause.text
    is_imperative = any(
        text.get_word(r.index - 1) == "please" or text.words[r.index] == "please"
        for r in statement.requests
        if not r.is_conditional
    )
    return is_imperative and not _ROUTINE_CUES.search(text)


def _may_announce_change(statement: Statement, used_statements: Container[Statement]) -> bool:
    """Ingest reports such a statement only if it names an item that the family already has."""
    if statement.change:
        return statement not in used_statements
    return _POSSIBLE_CHANGE_CUES.search(statement.clause.text) is not None


def _states_price(statement: Statement) -> bool:
    has_price = any(amount.role in _PRICE_ROLES for amount in statement.amounts)
    return has_price and not statement.is_past_tense


def _get_code(statement: Statement, is_assigned: bool) -> UnresolvedCode:
    if is_assigned:
        return "uncertain_item"
    if statement.dates:
        return "unassigned_date"
    return "unassigned_amount" if statement.amounts else "unassigned_request"


def _find_only_link(statements: list[Statement]) -> Statement | None:
    content = [s for s in statements if s.clause.kind not in ("footer", "signature", "salutation")]
    if sum(len(statement.clause.text) for statement in content) > _MAX_LINK_ONLY_WORD_COUNT:
        return None
    return next((s for s in content if "<link>" in s.clause.text.word_set), None)
