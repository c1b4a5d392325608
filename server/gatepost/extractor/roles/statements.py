"""Combines the role finders into one statement per clause."""

from dataclasses import replace

from gatepost.extractor.naming.names import find_names
from gatepost.extractor.roles.amounts import find_amounts
from gatepost.extractor.roles.answers import resolve_answers
from gatepost.extractor.roles.audiences import AudienceMatcher
from gatepost.extractor.roles.changes import find_change
from gatepost.extractor.roles.dates import DateContext, find_dates, is_past_tense
from gatepost.extractor.roles.model import Statement
from gatepost.extractor.roles.past_dates import resolve_past_dates
from gatepost.extractor.roles.promotion import promote_dates
from gatepost.extractor.roles.requests import find_requests
from gatepost.extractor.roles.times import find_times
from gatepost.extractor.segmentation.model import Clause
from gatepost.extractor.spans.model import RecurrenceSpan
from gatepost.extractor.vocabulary.phrases import load_phrases

_QUESTION_OPENINGS = load_phrases("requests", "question_openings")
_INSTALMENT_CUES = load_phrases("money", "instalment_cues")
_PROPOSALS = load_phrases("requests", "proposals")


def create_statements(clauses: list[Clause], audience_matcher: AudienceMatcher) -> list[Statement]:
    date_context = DateContext()
    statements: list[Statement] = []
    for clause in clauses:
        statement = Statement(clause, position=len(statements))
        statement.school_names = audience_matcher.find_schools(clause.text)
        if statement.school_names:
            clause.text = audience_matcher.mask_school_name(clause.text, statement.school_names[0])
        if clause.kind != "footer":
            statement.audience = audience_matcher.find_audience(clause)
        if clause.kind not in ("footer", "signature", "salutation"):
            _read_content(statement, date_context)
        statements.append(statement)
    resolve_answers(statements)
    promote_dates(statements)
    resolve_past_dates(statements)
    return statements


def _read_content(statement: Statement, date_context: DateContext) -> None:
    clause, text = statement.clause, statement.clause.text
    child_names = {name.lower() for name in statement.audience.child_names}
    statement.names = [name for name in find_names(clause) if name.title.lower() not in child_names]
    statement.is_question = _is_question(clause)
    if statement.is_question:
        return
    statement.change = find_change(text)
    statement.dates = find_dates(clause, statement.change, date_context)
    _apply_name_roles(statement)
    statement.is_past_tense = is_past_tense(text)
    statement.requests = [
        request for request in find_requests(clause) if not is_past_tense(text, request.index)
    ]
    if "<time>" in text.word_set and (statement.get_date("event") or not statement.is_past_tense):
        statement.times = find_times(text, statement.dates, statement.change)
    if "<money>" in text.word_set:
        statement.amounts = [
            amount
            for amount in find_amounts(text)
            if statement.change or not is_past_tense(text, amount.index + 3)
        ]
    if "<weekly>" in text.word_set:
        spans = text.iterate_spans(RecurrenceSpan)
        statement.weekdays = tuple(sorted({day for _, span in spans for day in span.weekdays}))


def _is_question(clause: Clause) -> bool:
    """Return True for "is it non uniform on Friday?" and False for "can you bring a cake?"."""
    sentence = clause.sentence
    if _QUESTION_OPENINGS.search(sentence) and clause.terminator in ("?", ""):
        return True
    return clause.terminator == "?" and not _PROPOSALS.search(sentence)


def _apply_name_roles(statement: Statement) -> None:
    """Correct the roles that depend on what the clause names."""
    name, text = statement.event_name, statement.clause.text
    if statement.dates and "<money>" in text.word_set and _INSTALMENT_CUES.search(text):
        for mention in statement.dates:
            if mention.role == "event" and (name is None or name.kind == "inferred"):
                mention.role = "deadline"
    if name is None:
        return
    if name.kind == "calendar":
        for mention in statement.dates:
            if mention.role in ("end", "excluded") and not statement.get_date("event"):
                mention.role = "event"
    preceding_words = [word for word in text.words[: name.start] if word != "<group>"]
    if name.kind == "event" and preceding_words[-1:] == ["no"] and statement.get_date("event"):
        statement.change = replace(statement.change, status="cancelled")
