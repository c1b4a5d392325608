"""Names inferred from sentence and page structure, for events that no vocabulary lists."""

from dataclasses import replace

from gatepost.extractor.naming.event_nouns import create_name, create_trip_name
from gatepost.extractor.naming.formatting import format_phrase
from gatepost.extractor.naming.model import Name
from gatepost.extractor.naming.noun_phrases import (
    find_phrase_start,
    is_content_word,
    read_noun_phrase,
)
from gatepost.extractor.tokens import TokenSequence
from gatepost.extractor.vocabulary.phrases import PhraseMatch, load_phrases, load_words

_MAX_CELL_LENGTH = 8
_TRAVEL_VERBS = load_phrases("events", "travel_verbs")
_HOSTING_VERBS = load_phrases("events", "hosting_verbs")
_SCHEDULING_VERBS = load_phrases("events", "scheduling_verbs")
_PROGRESSIVE_AUXILIARIES = load_phrases("events", "progressive_auxiliaries")
_ATTRACTIONS = load_words("attractions", "locations")
_FIELD_LABELS = load_phrases("layout", "field_labels")
_GENERIC_HEADINGS = load_phrases("layout", "generic_headings")
_VENUE_NOUNS = load_words("venue_nouns", "locations")
_EDGE_WORDS = load_words("function_words") | load_words("title_edge_words", "events")
_NON_NAMES = (
    load_words("non_names", "events")
    | load_words("adults")
    | load_words("pupils")
    | load_words("function_words")
    | load_words("filler_words")
    | load_words("verbs")
)


def find_frame_names(text: TokenSequence) -> list[Name]:
    """Return the subject of "X is on Friday" and the objects of "holding X" and "going to X"."""
    names: list[Name] = []
    for verb in _TRAVEL_VERBS.find_all(text):
        if trip := create_trip_name(text, verb.end):
            is_venue = not _VENUE_NOUNS.isdisjoint(text.words[trip.start : trip.end])
            names.append(replace(trip, kind="inferred" if is_venue else "implied"))
    phrases = [
        PhraseMatch(find_phrase_start(text, verb.start - 1), verb.start)
        for verb in _SCHEDULING_VERBS.find_all(text)
        if is_content_word(text.get_word(verb.start - 1))
    ]
    for verb in _HOSTING_VERBS.find_all(text) if "<date>" in text.word_set else []:
        phrases += filter(None, [read_noun_phrase(text, verb.end)])
    return names + [
        create_name(text, phrase, "inferred") for phrase in phrases if _is_name(text, phrase)
    ]


def find_activity_names(text: TokenSequence) -> list[Name]:
    """Return "Pond dipping" for "will be pond dipping", and a trip for a venue such as a zoo."""
    names: list[Name] = []
    for verb in _PROGRESSIVE_AUXILIARIES.find_all(text) if "<date>" in text.word_set else []:
        index = verb.end + (not text.get_word(verb.end).endswith("ing"))
        gerund = text.get_word(index)
        if gerund.endswith("ing") and all(map(_is_activity_word, text.words[verb.end : index + 1])):
            index += text.get_word(index + 1) in ("off", "out", "up")
            phrases = [PhraseMatch(verb.end, index + 1), read_noun_phrase(text, index + 1)]
            title = " ".join(format_phrase(text, *phrase) for phrase in phrases if phrase)
            end = max(phrase.end for phrase in phrases if phrase)
            names.append(create_name(text, PhraseMatch(verb.end, end), "implied", title))
    for index, word in enumerate(text.words if _ATTRACTIONS & text.word_set else []):
        if word in _ATTRACTIONS and not is_content_word(text.get_word(index + 1)):
            trip = create_trip_name(text, find_phrase_start(text, index))
            names += [replace(trip, kind="implied")] if trip else []
    return names


def find_guessed_names(text: TokenSequence, known_names: list[Name]) -> list[Name]:
    """Return every other noun phrase, as a title of last resort."""
    names: list[Name] = []
    index = 0
    while index < len(text):
        phrase = read_noun_phrase(text, index) if is_content_word(text.words[index]) else None
        index = phrase.end if phrase else index + 1
        if phrase and _is_name(text, phrase):
            is_known = any(name.start <= phrase.start < name.end for name in known_names)
            names += [] if is_known else [create_name(text, phrase, "guessed")]
    return names


def _is_activity_word(word: str) -> bool:
    return word in ("making", "watching") or (is_content_word(word) and word not in _NON_NAMES)


def find_cell_names(text: TokenSequence) -> list[Name]:
    """Return each run of words between the spans and punctuation of a heading or list row."""
    names: list[Name] = []
    start = 0
    for index, word in enumerate([*text.words, ""]):
        if word[:1].isalnum() or word == "'s":
            continue
        phrase = _trim_edges(text, start, index)
        if (
            0 < phrase.end - phrase.start <= _MAX_CELL_LENGTH
            and _is_name(text, phrase)
            and not _is_field(text, start, index)
        ):
            names.append(create_name(text, phrase, "inferred"))
        start = index + 1
    return names


def _is_name(text: TokenSequence, phrase: PhraseMatch) -> bool:
    words = text.words[phrase.start : phrase.end]
    if words[-1] in load_words("adults") and len(words) <= 2:
        return False
    if words[-1] in _VENUE_NOUNS and not {"<date>", "<time>"}.isdisjoint(
        text.words[: phrase.start]
    ):
        return "<time>" not in text.words[: phrase.start]
    return any(len(word) > 1 and word[0].isalpha() and word not in _NON_NAMES for word in words)


def _is_field(text: TokenSequence, start: int, end: int) -> bool:
    """Return whether the cell is a label, a labelled value, a location or a generic heading."""
    if text.get_word(start) in ("at", "in", "on", "from", "by", "for", "with", "per", "to"):
        return True
    if text.get_word(start - 1) == "(" or text.words[start] in ("bring", "pay", "send"):
        return True
    is_labelled = ":" in text.words[:4] and text.words[0] not in ("event", "what", "activity")
    if is_labelled and _FIELD_LABELS.match_at(text, 0):
        return True
    cell = text.get_slice(start, end)
    label = _FIELD_LABELS.match_at(cell, 0)
    return bool(_GENERIC_HEADINGS.search(cell)) or bool(label and len(cell) - label.end < 3)


def _trim_edges(text: TokenSequence, start: int, end: int) -> PhraseMatch:
    while start < end and text.words[start] in _EDGE_WORDS and text.words[start] != "own":
        start += 1
    while start < end and text.words[end - 1] in _EDGE_WORDS - {"me", "up", "out", "off"}:
        end -= 1
    return PhraseMatch(start, end)
