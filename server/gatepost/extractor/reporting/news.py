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
    has_topics = outline.is_newsletter or _has_headed_topics(outline, drafts)
    if drafts and not has_topics:
        return []
    used_sections = {
        statement.clause.section_index
        for draft in drafts
        for statement in draft.statements
        if statement.has_details
    }
    leads: dict[int, Statement] = {}
    for statement in outline.statements:
        if statement.clause.section_index not in used_sections and _is_informative(statement):
            leads.setdefault(statement.clause.section_index, statement)
    headline_count = _MAX_HEADLINE_COUNT if has_topics else 1
    return [_create_headline(lead, outline) for lead in list(leads.values())[:headline_count]]


def _has_headed_topics(outline: Outline, drafts: list[Draft]) -> bool:
    """Recognise a short newsletter: several items, each under a heading that names it."""
    headings = [outline.get_heading(draft.anchor) for draft in drafts]
    pairs = zip(drafts, headings, strict=True)
    return len(set(headings)) > 1 and all(h and draft.is_named_by(h) for draft, h in pairs)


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
