"""Finds text that may matter to the parent and that no item accounts for."""

import datetime as dt
from collections.abc import Container

from gatepost.extractor.assembly.audiences import create_audience
from gatepost.extractor.grouping.model import Draft
from gatepost.extractor.roles.model import Statement
from gatepost.extractor.schema import UnresolvedCode, UnresolvedText
from gatepost.extractor.vocabulary.phrases import load_phrases

MIN_CONFIDENCE = 0.42

_ROUTINE_CUES = load_phrases("requests", "routine_cues")
_POSSIBLE_CHANGE_CUES = load_phrases("changes", "possible_change_cues")
_PRICE_ROLES = ("cost", "total", "deposit", "balance")
_MAX_UNRESOLVED_COUNT = 10
_MAX_LINK_ONLY_WORD_COUNT = 40


def find_unresolved(
    statements: list[Statement], drafts: list[Draft], today: dt.date
) -> list[UnresolvedText]:
    audiences = {statement: draft.audience for draft in drafts for statement in draft.statements}
    used_dates = {date for draft in drafts if draft.date for date in draft.date.dates}
    used_dates |= {
        m.dates[0]
        for s in audiences
        for m in s.dates
        if m.role != "event" or m is s.get_date("event")
    }
    findings = [
        (_get_code(statement, statement in audiences), statement)
        for statement in statements
        if statement.confidence < MIN_CONFIDENCE
        or (not drafts and (_is_firm_request(statement) or _states_price(statement)))
        or _has_unused_date(statement, used_dates, today)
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
