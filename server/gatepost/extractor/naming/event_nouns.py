"""Names built around a noun from the vocabulary: "Spooky Disco", "Museum trip"."""

from gatepost.extractor.naming.formatting import format_phrase
from gatepost.extractor.naming.model import Name, NameKind, get_modifier_stems, get_stem
from gatepost.extractor.naming.noun_phrases import (
    find_phrase_start,
    is_content_word,
    read_noun_phrase,
)
from gatepost.extractor.tokens import TokenSequence
from gatepost.extractor.vocabulary.phrases import PhraseMatch, load_nouns, load_phrases, load_words

_NOUNS = load_nouns("events", "nouns")
_AMBIGUOUS_NOUNS = load_phrases("events", "ambiguous_nouns")
_PERIOD_NOUNS = load_phrases("events", "period_nouns")
_ACTION_NOUNS = load_phrases("events", "action_nouns")
_PERIOD_MODIFIERS = load_words("period_modifiers", "events")
_GENERIC_NOUNS = load_words("generic_nouns", "events") | load_words("verbs")
_NON_DESTINATIONS = load_words("non_destinations", "locations")
_NOUN_MARKERS = load_words("determiners") | load_words("filler_words") | {"<group>", "'s"}
_COMPOUND_HEADS = (
    load_words("clothing", "belongings")
    | load_words("venue_nouns", "locations")
    | load_words("compound_heads", "events")
    | load_words("adults")
)
_OPPONENT_PREFIXES = load_phrases("events", "opponent_prefixes")


def create_name(text: TokenSequence, phrase: PhraseMatch, kind: NameKind, title: str = "") -> Name:
    words = text.words[phrase.start : phrase.end]
    return Name(
        title or format_phrase(text, *phrase),
        kind,
        *phrase,
        head=get_stem(words[-1]),
        modifiers=get_modifier_stems(words[:-1]),
        is_generic=not title and _GENERIC_NOUNS.issuperset(words),
    )


def create_trip_name(text: TokenSequence, start: int, noun: str = "trip") -> Name | None:
    """Return "Museum trip" for the destination at token `start`."""
    start += text.get_word(start) in ("see", "watch", "visit")
    destination = read_noun_phrase(text, start)
    if destination is None or _NON_DESTINATIONS.issuperset(text.words[slice(*destination)]):
        return None
    modifiers = get_modifier_stems(text.words[slice(*destination)])
    return Name(
        f"{format_phrase(text, *destination)} {noun}", "event", *destination, "trip", modifiers
    )


def find_event_names(text: TokenSequence) -> list[Name]:
    known_heads = [head for head in _NOUNS.find_all(text) if not _is_progressive_verb(text, head)]
    heads = [
        *known_heads,
        *[head for head in _AMBIGUOUS_NOUNS.find_all(text) if _is_noun(text, head)],
        *[head for head in _PERIOD_NOUNS.find_all(text) if _has_event_modifier(text, head)],
    ]
    if not heads:
        return []
    names: list[Name] = []
    # The last noun of "swimming gala" is the head, and its phrase covers the earlier one.
    for head in sorted(heads, key=lambda head: (-head.end, head.start)):
        is_covered = names and head.end > names[-1].start
        if is_covered and head.start < names[-1].start:
            names[-1] = _create_event_name(text, PhraseMatch(head.start, names[-1].end))
        elif not is_covered and text.get_word(head.end) not in _COMPOUND_HEADS:
            phrase = PhraseMatch(find_phrase_start(text, head.start), head.end)
            names.append(_create_event_name(text, phrase))
    for name in names:
        is_known = any(name.start <= head.start < name.end for head in known_heads)
        name.is_ambiguous = not is_known and name.head != "trip"
    return names[::-1]


def find_action_names(text: TokenSequence) -> list[Name]:
    return [
        create_name(text, PhraseMatch(find_phrase_start(text, head.start), head.end), "action")
        for head in _ACTION_NOUNS.find_all(text)
        if not _ACTION_NOUNS.match_at(text, head.end)
    ]


def add_opponent(text: TokenSequence, name: Name) -> Name:
    prefix = _OPPONENT_PREFIXES.search(text)
    opponent = read_noun_phrase(text, prefix.end) if prefix else None
    if opponent is None:
        return name
    title = f"{name.title} v {format_phrase(text, *opponent)}"
    modifiers = get_modifier_stems(text.words[slice(*opponent)])
    return Name(title, "event", name.start, name.end, "match", modifiers)


def _create_event_name(text: TokenSequence, phrase: PhraseMatch) -> Name:
    name = create_name(text, phrase, "event")
    next_word = text.get_word(phrase.end)
    has_complement = (next_word == "of" and name.head not in ("day", "week")) or (
        next_word == "with" and name.head in ("breakfast", "lunch", "tea") and not name.modifiers
    )
    if has_complement and (complement := read_noun_phrase(text, phrase.end + 1)):
        modifiers = name.modifiers | get_modifier_stems(text.words[slice(*complement)])
        title = format_phrase(text, phrase.start, complement.end)
        return Name(title, "event", *phrase, name.head, modifiers)
    if name.head == "match" or next_word == "v":
        return add_opponent(text, name)
    if name.head in ("trip", "walk") and text.get_word(phrase.end) == "to":
        noun = format_phrase(text, *phrase, is_lowercase=True)
        if trip := create_trip_name(text, phrase.end + 1, noun):
            modifiers = trip.modifiers | name.modifiers
            return Name(trip.title, "event", *phrase, "trip", modifiers)
    return name


def _is_progressive_verb(text: TokenSequence, head: PhraseMatch) -> bool:
    """Return True for "testing" in "we will be testing boats"."""
    return (
        text.words[head.start].endswith("ing")
        and text.get_word(head.start - 1) in ("be", "are", "been", "not")
        and read_noun_phrase(text, head.end) is not None
    )


def _is_noun(text: TokenSequence, head: PhraseMatch) -> bool:
    previous_word, next_word = text.get_word(head.start - 1), text.get_word(head.end)
    if next_word in load_words("determiners") and next_word not in ("this", "that"):
        return False
    if is_content_word(next_word) and head.start > 0:
        return False
    if previous_word in _NOUN_MARKERS:
        return True
    if not previous_word.isalpha():
        return next_word in ("is", "on", "v", "to", "<date>", "starts", "will", "cancelled", "off")
    return is_content_word(previous_word) and previous_word not in load_words("adults")


def _has_event_modifier(text: TokenSequence, head: PhraseMatch) -> bool:
    modifiers = text.words[find_phrase_start(text, head.start) : head.start]
    if head.start == 0 and text.get_word(head.end) == "with":
        return True
    return bool(modifiers) and modifiers[-1] not in _PERIOD_MODIFIERS
