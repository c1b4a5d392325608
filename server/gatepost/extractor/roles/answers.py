"""Reads the replies in a chat that confirm a question or correct an earlier message."""

from itertools import pairwise

from gatepost.extractor.roles.dates import DateContext, find_dates
from gatepost.extractor.roles.model import Change, Statement
from gatepost.extractor.vocabulary.phrases import load_phrases

_CORRECTION_CUES = load_phrases("changes", "correction_cues")
_CONFIRMATIONS = load_phrases("requests", "confirmations")


def resolve_answers(statements: list[Statement]) -> None:
    """Read "is it non uniform on Friday?" as a fact once it is followed by "yes"."""
    corrected_messages = {
        statement.clause.message
        for statement in statements
        if statement.clause.message.is_chat and _CORRECTION_CUES.search(statement.clause.text)
    }
    for question, answer in pairwise(statements):
        answer.is_correction = answer.clause.message in corrected_messages
        if not question.is_question or question.clause.message is answer.clause.message:
            continue
        is_confirmed = _CONFIRMATIONS.match_at(answer.clause.text, 0) or answer.times
        if is_confirmed and not answer.get_date("event"):
            question.dates = find_dates(question.clause, Change(), DateContext())
            question.is_question = False
