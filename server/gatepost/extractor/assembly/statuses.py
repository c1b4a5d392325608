"""Decides whether a draft says that its event is cancelled or postponed."""

from gatepost.extractor.features import list_word_pairs
from gatepost.extractor.grouping.model import MAX_SEARCH_COUNT, Draft
from gatepost.extractor.grouping.relations import get_position
from gatepost.extractor.roles.model import Statement
from gatepost.extractor.schema import ItemStatus
from gatepost.extractor.scoring import Option, Scorer
from gatepost.extractor.vocabulary.phrases import load_words

_CANCELLATION_HINTS = load_words("cancellation_hints", "changes")


def choose_status(draft: Draft, scorer: Scorer) -> ItemStatus:
    statements = draft.statements[:MAX_SEARCH_COUNT]
    options: list[Option[Statement | None]] = [
        Option(statement, _describe_statement(statement, draft))
        for statement in statements
        if statement.change.status != "scheduled"
        or not _CANCELLATION_HINTS.isdisjoint(statement.clause.text.word_set)
    ]
    if not options or _is_rescheduled(draft):
        return "scheduled"
    options.insert(0, Option(None, draft.describe_draft(), "none"))
    probability = dict(scorer.rank_options("status", draft, options))[None]
    draft.anchor.confidence *= max(probability, 1 - probability)
    if probability >= 0.5:
        return "scheduled"
    return "postponed" if any(s.change.status == "postponed" for s in statements) else "cancelled"


def _is_rescheduled(draft: Draft) -> bool:
    """A postponement with a new date is a move."""
    statements = draft.statements
    if any(s.change.is_reinstatement or s.change.shift_days for s in statements):
        return True
    previous_dates = [date.dates[0] for s in statements if (date := s.get_date("previous"))]
    previous_dates += filter(None, [draft.previous_date])
    return draft.date is not None and (
        draft.date.is_new or not all(map(draft.covers_date, previous_dates))
    )


def _describe_statement(statement: Statement, draft: Draft) -> list[str]:
    position = get_position(statement, draft.anchor)
    return [
        f"position={position}/{statement.change.status}",
        f"names_draft={draft.is_named_by(statement)}/{statement.change.status}",
        *statement.features,
        *statement.clause.text.word_set,
        *list_word_pairs(statement.clause.text),
    ]
