"""Gives an item its final title."""

from gatepost.extractor.grouping.model import Draft
from gatepost.extractor.naming.formatting import format_phrase, format_title
from gatepost.extractor.naming.noun_phrases import is_content_word
from gatepost.extractor.schema import MAX_TITLE_LENGTH, ExtractedRequest
from gatepost.extractor.vocabulary.phrases import load_phrases

FALLBACK_TITLE = "Event"

_MAX_ALTERNATIVE_COUNT = 4
_BIRTHDAY_SUFFIXES = load_phrases("events", "birthday_suffixes")


def choose_title(draft: Draft, tasks: list[ExtractedRequest]) -> str:
    name = draft.name
    if name is None or (name.kind == "action" and name.is_generic and tasks):
        title = tasks[0].title if tasks else FALLBACK_TITLE
    elif name.head in ("party", "sleepover") and "'" not in name.title:
        host = _find_host(draft)
        title = f"{host}'s {name.title.lower()}" if host else name.title
    else:
        title = name.title
    return format_title(title, MAX_TITLE_LENGTH) or FALLBACK_TITLE


def list_alternative_titles(draft: Draft) -> list[str]:
    titles = (
        format_title(name.title, MAX_TITLE_LENGTH)
        for statement in draft.statements
        if statement is draft.anchor or statement.change or not statement.get_date("event")
        for name in statement.names[:2]
        if name.kind == "event"
        or name.head == "trip"
        or (name.kind == "action" and draft.is_action)
        if not (name.is_generic or name.is_ambiguous or "background" in name.features)
    )
    return list(dict.fromkeys(titles))[:_MAX_ALTERNATIVE_COUNT]


def _find_host(draft: Draft) -> str | None:
    """Return "Arlo" from "Arlo is turning 6"."""
    for statement in draft.statements:
        text = statement.clause.text
        suffix = _BIRTHDAY_SUFFIXES.search(text)
        if suffix and is_content_word(text.get_word(suffix.start - 1)):
            return format_phrase(text, suffix.start - 1, suffix.start).capitalize()
    return None
