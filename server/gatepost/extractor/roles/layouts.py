"""Classifies a document by its layout, which decides how far a topic reaches."""

from collections.abc import Sized
from itertools import pairwise
from typing import Literal

from gatepost.extractor.features import find_bucket
from gatepost.extractor.roles.model import Statement
from gatepost.extractor.scoring import Scorer
from gatepost.extractor.vocabulary.phrases import load_phrases

# A newsletter has unrelated topics. A note, letter or flyer is mostly about one.
Layout = Literal["note", "letter", "flyer", "newsletter"]

_MAX_NOTE_LENGTH = 6
_NEWSLETTER_CUES = load_phrases("layout", "newsletter_cues")


def classify_layout(statements: list[Statement], scorer: Scorer) -> Layout:
    if len(statements) <= _MAX_NOTE_LENGTH or statements[-1].clause.message.is_chat:
        return "note"
    if scorer.estimate_probability("layout", None, _describe_document(statements)) > 0.5:
        return "newsletter"
    prose_count = sum(statement.clause.kind == "prose" for statement in statements)
    return "letter" if prose_count * 5 >= len(statements) * 2 else "flyer"


def _describe_document(statements: list[Statement]) -> list[str]:
    dated = [s for s in statements if (date := s.get_date("event")) and date.has_day_number]
    headings = [s for s in statements if s.clause.kind == "heading" or s.position < 2]
    counts: dict[str, Sized] = {
        "sections": {s.clause.section_index for s in statements if s.clause.terminator == "."},
        "dated_sections": {s.clause.section_index for s in statements if s.dates},
        "event_lines": {s.clause.line_index for s in dated},
        "event_dates": {s.dates[0].dates[0] for s in dated},
        "event_names": {s.event_name.head for s in dated if s.event_name},
        "past_lines": {s.clause.line_index for s in statements if s.is_past_tense},
        "audiences": {s.audience.labels for s in statements if s.audience.labels},
        "salutations": {s for s in statements if s.clause.kind == "salutation"},
        "cues": {s for s in headings if _NEWSLETTER_CUES.search(s.clause.text)},
        "headed_paragraphs": {
            first
            for first, second in pairwise(statements)
            if first.clause.kind == "heading" and second.clause.terminator
        },
    }
    return [
        f"length={find_bucket(len(statements), (12, 16, 20, 25))}",
        *[
            f"{name}>{count}"
            for name, found in counts.items()
            for count in range(min(len(found), 6))
        ],
        *{word for statement in headings[:3] for word in statement.clause.text.words[:8]},
    ]
