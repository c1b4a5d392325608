"""Finds a letter's own date, which becomes the reference date of its message."""

import datetime as dt

from gatepost.extractor.segmentation.model import Clause
from gatepost.extractor.spans.date_resolution import resolve_span
from gatepost.extractor.spans.model import DateSpan
from gatepost.extractor.vocabulary.phrases import load_phrases

_MAX_LEADING_CLAUSE_COUNT = 12
_MAX_LETTER_AGE = dt.timedelta(days=730)
_DATELINE_CUES = load_phrases("layout", "dateline_cues")
_WEEK_PREFIXES = load_phrases("dates", "week_prefixes")
_EVENT_NOUNS = load_phrases("events", "nouns")


def apply_dateline(clauses: list[Clause]) -> None:
    """Mark the dateline among the `clauses` of one message, and set the message's dates."""
    leading_clauses = clauses[:_MAX_LEADING_CLAUSE_COUNT]
    kinds = [clause.kind for clause in leading_clauses]
    salutation_index = kinds.index("salutation") if "salutation" in kinds else 0
    body_index = next(
        (index for index in range(salutation_index, len(kinds)) if kinds[index] == "prose"), 3
    )
    signature_clauses = [clause for clause in clauses[-3:] if clause.kind == "signature"]
    is_dated = False
    for index, clause in enumerate([*leading_clauses[:body_index], *signature_clauses]):
        is_masthead = len(clauses) > _MAX_LEADING_CLAUSE_COUNT and not _EVENT_NOUNS.search(
            clause.text
        )
        date = _get_letter_date(clause, index < salutation_index or (index < 3 and is_masthead))
        if date is None:
            continue
        message = clause.message
        clause.kind = "dateline"
        if date < message.reference.date() and not is_dated:
            message.reference = message.sent_at = dt.datetime.combine(date, dt.time(12))
        is_dated = True


def _get_letter_date(clause: Clause, is_in_letterhead: bool) -> dt.date | None:
    text, reference = clause.text, clause.message.reference
    if clause.kind == "prose" or clause.message.is_chat or clause.line.is_bullet:
        return None
    for index, span in text.iterate_spans(DateSpan):
        dates = resolve_span(span, reference)
        if len(dates) != 1 or span.parts[0].month is None:
            continue
        has_cue = _DATELINE_CUES.search(text) or _WEEK_PREFIXES.match_before(text, index)
        age = reference.date() - dates[0]
        if has_cue and not _EVENT_NOUNS.search(text) and dt.timedelta(days=-7) <= age:
            return dates[0] if age <= _MAX_LETTER_AGE else None
        is_letterhead_date = is_in_letterhead and not clause.line.is_subject
        is_alone = {"term", "week", "date"}.issuperset(
            word for word in text.words if word.isalpha()
        )
        if (
            (is_alone and "<time>" not in text.word_set) or is_letterhead_date
        ) and dt.timedelta() <= age <= _MAX_LETTER_AGE:
            return dates[0]
    return None
