"""Gives an answer in a chat the date that its question stated."""

from itertools import pairwise

from gatepost.extractor.roles.dates import DateContext, find_dates
from gatepost.extractor.roles.model import Change, Statement
from gatepost.extractor.vocabulary.phrases import load_phrases

_CONFIRMATIONS = load_phrases("requests", "confirmations")


def resolve_answers(statements: list[Statement]) -> None:
    """Read "is it non uniform on Friday?" as a fact once it is followed by "yes"."""
    for question, answer in pairwise(statements):
        if not question.is_question or question.clause.message is answer.clause.message:
            continue
        is_confirmed = _CONFIRMATIONS.match_at(answer.clause.text, 0) or answer.times
        if is_confirmed and not answer.get_date("event"):
            question.dates = find_dates(question.clause, Change(), DateContext())
            question.is_question = False
