"""Creates a draft for a statement with no event date: an action, an update or a weekly series."""

from gatepost.extractor.grouping.audiences import resolve_audience
from gatepost.extractor.grouping.model import Draft
from gatepost.extractor.grouping.name_ranking import resolve_name
from gatepost.extractor.grouping.outline import Outline, is_same_line, is_same_section
from gatepost.extractor.roles.model import Change, Statement
from gatepost.extractor.vocabulary.phrases import load_phrases

_CORRECTION_CUES = load_phrases("changes", "correction_cues")
_RELOCATION_CUES = load_phrases("changes", "relocation_cues")
_OBLIGATIONS = load_phrases("requests", "obligations")


def create_undated_draft(statement: Statement, outline: Outline) -> Draft | None:
    if _corrects_earlier_message(statement, outline):
        statement.change = Change(is_move=True)
    is_series = statement.weekdays and statement.times and statement.event_name
    if not (statement.change or is_series or _is_firm_request(statement)):
        return None
    statements = [*_find_introduction(statement, outline), statement]
    draft = Draft(statement, None, resolve_audience(statement, outline), statements=statements)
    draft.name = resolve_name(statement, outline, draft.is_action)
    return None if statement.change and not _is_update(draft, outline) else draft


def _find_introduction(statement: Statement, outline: Outline) -> list[Statement]:
    """Return the undated statements that lead up to `statement`."""
    preceding = outline.get_preceding(statement)
    follows_event = any(other.get_date("event") for other in preceding)
    is_one_topic = outline.has_topic_heading(statement) or not follows_event
    return [
        other
        for other in reversed(preceding)
        if not other.get_date("event")
        and (is_same_line(statement, other) or is_one_topic)
        and (is_same_section(statement, other) or not (outline.is_newsletter or follows_event))
    ]


def _is_update(draft: Draft, outline: Outline) -> bool:
    """Return whether change wording comes with a new value or the name of an event."""
    statement, name = draft.anchor, draft.name
    if statement.times or statement.has_action or statement.change.shift_days:
        return not outline.is_newsletter or statement.has_own_name or bool(statement.dates)
    if name is None or statement.is_past_tense:
        return False
    if outline.is_newsletter:
        return statement.has_own_name
    return name.kind not in ("action", "guessed") or statement.change.status != "scheduled"


def _corrects_earlier_message(statement: Statement, outline: Outline) -> bool:
    """Return True for the second sentence of "Oops! Graduation is at 3.30pm."."""
    if statement.change or statement.event_name is None:
        return False
    if not (statement.times or statement.amounts):
        return statement.has_own_name and bool(_RELOCATION_CUES.search(statement.clause.text))
    context = [statement, *outline.get_preceding(statement)[:3]]
    return any(_CORRECTION_CUES.search(other.clause.text) for other in context)


def _is_firm_request(statement: Statement) -> bool:
    """Return whether `statement` asks for something even though no event surrounds it."""
    if statement.get_date("deadline"):
        return not statement.is_past_tense
    request_types = {request.type for request in statement.requests}
    if "payment" in request_types and any(amount.role != "rate" for amount in statement.amounts):
        return True
    return "form" in request_types and bool(_OBLIGATIONS.search(statement.clause.text))
