"""Names inferred from sentence and page structure, for events that no vocabulary lists."""

import re
from bisect import bisect_left

from msgspec.structs import replace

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
_LIST_HEADINGS = load_phrases("layout", "list_headings")
_WEEK_PREFIXES = load_phrases("dates", "week_prefixes")
_VENUE_NOUNS = load_words("venue_nouns", "locations")
_EDGE_WORDS = load_words("function_words") | load_words("title_edge_words", "events")
_PARTICLES = frozenset(("up", "out", "off", "down", "along"))
_LEADING_EDGE_WORDS = _EDGE_WORDS - {"own", "after", "no", "last"} | {"new", "annual", "free"}
_TRAILING_EDGE_WORDS = _EDGE_WORDS - _PARTICLES - {"me"}
_NAME_LINKS = load_phrases("events", "name_links")
_QUOTATION = re.compile(r"(['\"*])(?<!\w.)(\w[^\"*,.!?]{2,50}?)[,.!?]?\1(?!\w)")
_YEAR = re.compile(r"20\d\d")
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


def find_guessed_names(text: TokenSequence, known_names: list[Name], has_cells: bool) -> list[Name]:
    """Return every other noun phrase and, when `has_cells`, every other short run of words."""
    if has_cells and "<date>" not in text.word_set and _LIST_HEADINGS.search(text):
        return []
    cells = _split_cells(text) if has_cells else []
    phrases = [cell for cell, _ in cells if any(len(word) > 2 for word in text.words[slice(*cell)])]
    index = 0
    while index < len(text):
        phrase = read_noun_phrase(text, index) if is_content_word(text.words[index]) else None
        index = phrase.end if phrase else index + 1
        if phrase and _is_name(text, phrase):
            phrases.append(phrase)
            phrases += _extend_phrase(text, phrase)
    known_ranges = {(name.start, name.end) for name in known_names}
    return [
        create_name(text, phrase, "guessed")
        for phrase in dict.fromkeys(phrases + _find_quotations(text))
        if phrase not in known_ranges
    ]


def _extend_phrase(text: TokenSequence, phrase: PhraseMatch) -> list[PhraseMatch]:
    """Return "beach clean up" for "beach clean", and "Robin and the Hoodies" for "Robin"."""
    link = _NAME_LINKS.match_at(text, phrase.end)
    if link is None:
        return []
    if text.words[phrase.end] in _PARTICLES:
        return [PhraseMatch(phrase.start, link.end + is_content_word(text.get_word(link.end)))]
    complement = read_noun_phrase(text, link.end)
    is_short = complement and complement.end - phrase.start <= _MAX_CELL_LENGTH - 2
    return [PhraseMatch(phrase.start, complement.end)] if complement and is_short else []


def _find_quotations(text: TokenSequence) -> list[PhraseMatch]:
    phrases = []
    bounds = (max(0, text.tokens[0].start_offset - 1), text.tokens[-1].end_offset + 2)
    offsets = [token.start_offset for token in text.tokens]
    for match in _QUOTATION.finditer(text.line_text, *bounds):
        start, end = bisect_left(offsets, match.start(2)), bisect_left(offsets, match.end(2))
        if 0 < end - start <= _MAX_CELL_LENGTH:
            phrases.append(PhraseMatch(start, end))
    return phrases


def _is_activity_word(word: str) -> bool:
    return word in ("making", "watching") or (is_content_word(word) and word not in _NON_NAMES)


def find_cell_names(text: TokenSequence) -> list[Name]:
    """Return the cells of a heading or list row that can name an event."""
    return [
        create_name(text, phrase, "inferred")
        for phrase, cell in _split_cells(text)
        if _is_name(text, phrase) and not _is_field(text, *cell)
    ]


def _split_cells(text: TokenSequence) -> list[tuple[PhraseMatch, PhraseMatch]]:
    """Return each run of words between spans and punctuation, trimmed and untrimmed."""
    cells = []
    start = 0
    for index, word in enumerate([*text.words, ""]):
        if word[:1].isalnum() or word == "'s":
            continue
        phrase = _trim_edges(text, start, index)
        is_week_prefix = (
            word == "<date>" and index - start < 3 and _WEEK_PREFIXES.match_before(text, index)
        )
        if 0 < phrase.end - phrase.start <= _MAX_CELL_LENGTH and not is_week_prefix:
            cells.append((phrase, PhraseMatch(start, index)))
        start = index + 1
    return cells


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
    while start < end and text.words[start] in _LEADING_EDGE_WORDS:
        start += 1
    while start < end and (
        text.words[end - 1] in _TRAILING_EDGE_WORDS or _YEAR.fullmatch(text.words[end - 1])
    ):
        end -= 1
    return PhraseMatch(start, end)
