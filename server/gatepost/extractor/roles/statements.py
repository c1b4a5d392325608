"""Combines the role finders into one statement per clause."""

from msgspec.structs import replace

from gatepost.extractor.naming.names import find_names
from gatepost.extractor.roles.amounts import find_amounts
from gatepost.extractor.roles.audiences import AudienceMatcher, combine_parts
from gatepost.extractor.roles.changes import find_change, find_final_status
from gatepost.extractor.roles.dates import DateContext, find_dates, is_past_tense
from gatepost.extractor.roles.diaries import propagate_diary_dates
from gatepost.extractor.roles.model import Change, Statement
from gatepost.extractor.roles.past_dates import resolve_past_dates
from gatepost.extractor.roles.requests import find_requests
from gatepost.extractor.roles.schools import SchoolMatcher
from gatepost.extractor.roles.times import find_times
from gatepost.extractor.segmentation.model import Clause
from gatepost.extractor.spans.model import RecurrenceSpan
from gatepost.extractor.vocabulary.phrases import load_phrases

_CORRECTION_CUES = load_phrases("changes", "correction_cues")
_QUESTION_OPENINGS = load_phrases("requests", "question_openings")
_PROPOSALS = load_phrases("requests", "proposals")


def create_statements(
    clauses: list[Clause], audience_matcher: AudienceMatcher, school_matcher: SchoolMatcher
) -> list[Statement]:
    date_context = DateContext()
    corrected_messages = {
        clause.message
        for clause in clauses
        if clause.message.is_chat and _CORRECTION_CUES.search(clause.text)
    }
    statements: list[Statement] = []
    for position, clause in enumerate(clauses):
        statement = Statement(clause, position)
        statement.is_correction = position > 0 and clause.message in corrected_messages
        statement.school_names = school_matcher.find_schools(clause.text)
        if statement.school_names:
            clause.text = school_matcher.mask_school_name(clause.text, statement.school_names[0])
        if clause.kind != "footer" and (parts := audience_matcher.find_parts(clause)):
            statement.audience_parts, statement.audience = parts, combine_parts(parts)
        if clause.kind not in ("footer", "signature", "salutation"):
            _read_content(statement, date_context)
        statements.append(statement)
    _propagate_list_statuses(statements)
    resolve_past_dates(statements)
    propagate_diary_dates(statements)
    return statements


def _read_content(statement: Statement, date_context: DateContext) -> None:
    clause, text = statement.clause, statement.clause.text
    statement.names = find_names(clause)
    for child_name in statement.audience.child_names:
        statement.names = [n for n in statement.names if n.title.lower() != child_name.lower()]
    statement.is_question = _is_question(clause)
    if not statement.is_question:
        statement.change = find_change(text)
    statement.dates = find_dates(clause, statement.change, date_context)
    if _negates_event(statement):
        statement.change = replace(statement.change, status="cancelled")
    statement.is_past_tense = is_past_tense(text)
    statement.requests = find_requests(clause)
    if "<time>" in text.word_set:
        statement.times = find_times(text, statement.change)
    if "<money>" in text.word_set:
        statement.amounts = find_amounts(text)
    if "<weekly>" in text.word_set:
        spans = text.iterate_spans(RecurrenceSpan)
        statement.weekdays = tuple(sorted({day for _, span in spans for day in span.weekdays}))


def _is_question(clause: Clause) -> bool:
    """Return True for "is it non uniform on Friday?" and False for "can you bring a cake?"."""
    sentence = clause.sentence
    if clause.terminator in ("?", "") and _QUESTION_OPENINGS.search(sentence):
        return True
    return clause.terminator == "?" and not _PROPOSALS.search(sentence)


def _negates_event(statement: Statement) -> bool:
    """Return True for "no swimming on Friday"."""
    text = statement.clause.text
    if "no" not in text.word_set or statement.is_question:
        return False
    for name in statement.names:
        words = [word for word in text.words[: name.start] if word != "<group>"]
        is_dated = statement.get_date("event") and (
            name is statement.event_name or text.get_word(name.end) == "<date>"
        )
        if name.kind == "event" and words[-1:] == ["no"] and is_dated:
            return True
    return False


def _propagate_list_statuses(statements: list[Statement]) -> None:
    """Give each entry under "These events are cancelled:" or "Postponed:" that status."""
    statuses = {
        statement.clause: find_final_status(statement.clause.text)
        for statement in statements
        if statement.change and statement.specific_name is None
    }
    for statement in statements if statuses else []:
        introduction = statement.clause.list_introduction
        if introduction in statuses and statement.event_name and not statement.change:
            statement.change = Change(statuses[introduction])
