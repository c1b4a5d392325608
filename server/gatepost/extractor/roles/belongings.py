"""Reads the list of things after a verb such as "bring" or "wear"."""

from gatepost.extractor.tokens import TokenSequence
from gatepost.extractor.vocabulary.phrases import PhraseMatch, load_phrases, load_words

CLOTHING = load_words("clothing", "belongings")
_LISTED_BELONGINGS = CLOTHING | load_words("equipment", "belongings")
BELONGINGS = _LISTED_BELONGINGS | {f"{word}s" for word in _LISTED_BELONGINGS}

_MAX_OBJECT_LENGTH = 9
_SEPARATORS = (",", "and", "plus")
_LEADING_WORDS = load_phrases("belongings", "leading_words")
_INNER_PHRASES = load_phrases("belongings", "inner_phrases")
_REFUSAL_PREFIXES = load_phrases("belongings", "refusal_prefixes")
_REFUSAL_SUFFIXES = load_phrases("belongings", "refusal_suffixes")
_NON_OBJECTS = load_words("non_objects", "belongings") | load_words("pupils") | load_words("adults")
_FUNCTION_WORDS = load_words("function_words")
_VERBS = load_words("verbs")
_LIST_TERMINATORS = (
    load_words("subordinators") | load_words("auxiliaries") | {";", "-", "no", "not", "please"}
)


def read_objects(text: TokenSequence, start: int, end: int) -> list[PhraseMatch]:
    """Return the noun phrases of the list that starts at token `start` and ends by `end`."""
    objects: list[PhraseMatch] = []
    index, is_direct = start, True
    while index < end:
        phrase = _read_object(text, index, end)
        words = text.words[phrase.start : phrase.end]
        is_subject = objects and text.get_word(phrase.end) in load_words("auxiliaries")
        is_participle = len(words) == 1 and words[0] != "red" and words[0].endswith(("ed", "ly"))
        is_known = not BELONGINGS.isdisjoint(words)
        is_object = words and (words[-1] in BELONGINGS or words[-1] not in _NON_OBJECTS)
        if is_object and (is_direct or is_known) and not (is_subject or is_participle):
            objects.append(phrase)
        index = _find_next_object(text, phrase.end, end)
        # After "in a named bag and...", only a known belonging continues the list.
        is_direct = is_direct and bool(words) and index == phrase.end + 1
    return objects


def find_belongings(text: TokenSequence, end: int) -> list[PhraseMatch]:
    """Return the known belongings before token `end`, each with its modifiers."""
    objects: list[PhraseMatch] = []
    for index, word in enumerate(text.words[:end]):
        if (
            word in BELONGINGS
            and word not in _FUNCTION_WORDS
            and (index + 1 == end or not _is_content_word(text.get_word(index + 1)))
        ):
            start = index
            while index - start < 3 and _is_content_word(text.get_word(start - 1)):
                start -= 1
            if text.get_word(start - 1) != "no":
                objects.append(PhraseMatch(start, index + 1))
    return objects


def find_antecedents(text: TokenSequence, end: int) -> list[PhraseMatch]:
    """Return what "it" stands for in "decorate a potato and bring it in"."""
    article_index = next((i for i in range(end) if text.words[i] in ("a", "an")), end)
    return read_objects(text, article_index, end)[:1] or find_belongings(text, end)


def find_subjects(text: TokenSequence, end: int) -> list[PhraseMatch]:
    """Return "togas" and "tunics" from "togas or tunics should be worn"."""
    return read_objects(text, 0, end) if end <= _MAX_OBJECT_LENGTH else []


def is_refused(text: TokenSequence, start: int) -> bool:
    """Return True for "no jeans" and "instead of uniform"."""
    return _REFUSAL_PREFIXES.match_before(text, start) is not None


def is_excused(text: TokenSequence, end: int) -> bool:
    """Return True for "a packed lunch is not required"."""
    return _REFUSAL_SUFFIXES.match_at(text, end) is not None


def _is_content_word(word: str) -> bool:
    return word.isalnum() and word not in _FUNCTION_WORDS and word not in _VERBS


def _read_object(text: TokenSequence, start: int, end: int) -> PhraseMatch:
    while start < end and (leading := _LEADING_WORDS.match_at(text, start)):
        start = leading.end
    index = start
    while index < min(end, start + _MAX_OBJECT_LENGTH):
        if inner := _INNER_PHRASES.match_at(text, index):
            index = inner.end
        elif _is_content_word(text.words[index]) or text.is_hyphenated(index):
            index += 1
        elif text.is_hyphenated(index + 1):
            index += 2
        else:
            break
    while index > start and text.words[index - 1] in _FUNCTION_WORDS:
        index -= 1
    return PhraseMatch(start, index)


def _find_next_object(text: TokenSequence, start: int, end: int) -> int:
    bracket_depth = 0
    for index in range(start, end):
        word = text.words[index]
        bracket_depth += (word == "(") - (word == ")")
        if bracket_depth > 0:
            continue
        if word in _LIST_TERMINATORS and text.get_word(index + 1) not in ("day", "morning"):
            break
        if word in _SEPARATORS or word in ("with", "including", ":"):
            return index + 1
    return end
