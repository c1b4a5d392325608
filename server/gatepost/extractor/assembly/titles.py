"""Gives an item its final title."""

from gatepost.extractor.grouping.model import Draft
from gatepost.extractor.naming.formatting import format_phrase, format_title
from gatepost.extractor.naming.model import Name
from gatepost.extractor.naming.noun_phrases import is_content_word
from gatepost.extractor.schema import MAX_TITLE_LENGTH, PLACEHOLDER_TITLE, ExtractedRequest
from gatepost.extractor.vocabulary.phrases import load_phrases

_MAX_ALTERNATIVE_COUNT = 5
_MIN_ALTERNATIVE_PROBABILITY = 0.05
_MIN_SUBTITLE_PROBABILITY = 0.17
_BIRTHDAY_SUFFIXES = load_phrases("events", "birthday_suffixes")


def choose_title(draft: Draft, tasks: list[ExtractedRequest]) -> str:
    name = draft.name
    if name is None:
        return format_title(tasks[0].title, MAX_TITLE_LENGTH) if tasks else PLACEHOLDER_TITLE
    title = name.title
    is_party = name.head in ("party", "sleepover") and "'" not in title
    if is_party and (host := _find_host(draft)):
        title = f"{host}'s {title.lower()}"
    elif subtitle := _find_subtitle(draft, name):
        title = f"{title} – {subtitle}"
    elif name.kind == "action" and name.is_generic and tasks:
        title = tasks[0].title
    return format_title(title, MAX_TITLE_LENGTH) or PLACEHOLDER_TITLE


def list_alternative_titles(draft: Draft) -> list[str]:
    names = [
        name
        for name, probability in draft.ranked_names
        if probability >= _MIN_ALTERNATIVE_PROBABILITY
    ]
    names += [
        name
        for statement in draft.statements
        if statement is draft.anchor or statement.change or not statement.get_date("event")
        for name in statement.names[:2]
        if name.kind == "event"
        or name.head == "trip"
        or (name.kind == "action" and draft.is_action)
        if not (name.is_generic or name.is_ambiguous)
    ]
    titles = (
        format_title(name.title, MAX_TITLE_LENGTH) for name in names if not name.is_background
    )
    return list(dict.fromkeys(titles))[:_MAX_ALTERNATIVE_COUNT]


def _find_subtitle(draft: Draft, name: Name) -> str | None:
    """Return a second likely name, so that a parent recognises the item by either."""
    for other, probability in draft.ranked_names:
        is_likely = probability >= _MIN_SUBTITLE_PROBABILITY / (1 + 2 * name.is_generic)
        is_distinct = name.stems.isdisjoint(other.stems) and not other.is_generic
        is_short = len(f"{name.title} – {other.title}") <= MAX_TITLE_LENGTH
        if is_likely and is_distinct and is_short and "–" not in name.title + other.title:
            return other.title
    return None


def _find_host(draft: Draft) -> str | None:
    """Return "Arlo" from "Arlo is turning 6"."""
    for statement in draft.statements:
        text = statement.clause.text
        suffix = _BIRTHDAY_SUFFIXES.search(text)
        if suffix and is_content_word(text.get_word(suffix.start - 1)):
            return format_phrase(text, suffix.start - 1, suffix.start).capitalize()
    return None
