"""Writes one headline per piece of undated news."""

from gatepost.extractor.grouping.model import Draft
from gatepost.extractor.grouping.outline import Outline
from gatepost.extractor.naming.formatting import format_phrase, format_title
from gatepost.extractor.roles.model import Statement
from gatepost.extractor.segmentation.layout import get_label
from gatepost.extractor.vocabulary.phrases import load_phrases

_MAX_HEADLINE_COUNT = 5
_MAX_HEADLINE_LENGTH = 160
_MIN_SENTENCE_LENGTH = 6
_GENERIC_HEADINGS = load_phrases("layout", "generic_headings")
_PLEASANTRIES = load_phrases("layout", "pleasantries")


def find_news(outline: Outline, drafts: list[Draft]) -> list[str]:
    """Return the lead sentence of each newsletter section, or of a whole notice, with no item."""
    if drafts and not outline.is_newsletter:
        return []
    used_sections = {s.clause.section_index for draft in drafts for s in draft.statements}
    leads: dict[int, Statement] = {}
    for statement in outline.statements:
        if statement.clause.section_index not in used_sections and _is_informative(statement):
            leads.setdefault(statement.clause.section_index, statement)
    headline_count = _MAX_HEADLINE_COUNT if outline.is_newsletter else 1
    return [_create_headline(lead, outline) for lead in list(leads.values())[:headline_count]]


def _is_informative(statement: Statement) -> bool:
    clause = statement.clause
    return (
        clause.kind in ("prose", "fragment")
        and clause.terminator in (".", "!")
        and not clause.message.is_chat
        and len(clause.sentence) >= _MIN_SENTENCE_LENGTH
        and not _PLEASANTRIES.search(clause.sentence)
    )


def _create_headline(lead: Statement, outline: Outline) -> str:
    headline = lead.clause.get_excerpt()
    heading = outline.get_heading(lead)
    label = get_label(heading.clause) if heading and heading is not lead else None
    if label and not _GENERIC_HEADINGS.search(label):
        headline = f"{format_phrase(label, 0, len(label)).rstrip(':')}: {headline}"
    shortened = format_title(headline, _MAX_HEADLINE_LENGTH)
    return f"{shortened}…" if len(headline) > _MAX_HEADLINE_LENGTH else shortened
