"""Finds the edges of a noun phrase from word classes alone, without using letter case."""

from functools import lru_cache

from gatepost.extractor.tokens import TokenSequence
from gatepost.extractor.vocabulary.phrases import PhraseMatch, load_words

MAX_MODIFIER_COUNT = 4

_FILLER_WORDS = load_words("filler_words")
_DETERMINERS = load_words("determiners")
_LEADING_WORDS = _DETERMINERS | _FILLER_WORDS | {"own", "very", '"', "<group>", "<school>"}
_BOUNDARY_WORDS = (
    load_words("function_words") | load_words("verbs") | load_words("pupils") | _FILLER_WORDS
)
_PARTICIPLE_MODIFIERS = load_words("participle_modifiers", "events")
_VERB_MODIFIERS = load_words("verb_modifiers", "events")
_VERB_MARKERS = (
    load_words("auxiliaries")
    | load_words("subjects")
    | load_words("pupils")
    | {"to", "please", "and", "a"}
)
_NON_OWNERS = load_words("non_owners", "events")


@lru_cache(maxsize=8192)
def is_content_word(word: str) -> bool:
    if word in _BOUNDARY_WORDS or not word[:1].isalnum() or word.isdigit():
        return False
    is_inflected = len(word) > 4 and word.endswith(("ed", "ly"))
    return not is_inflected or word in _PARTICIPLE_MODIFIERS


def find_phrase_start(text: TokenSequence, head_index: int) -> int:
    """Return the index of the first modifier of the noun at `head_index`."""
    start = head_index
    while head_index - start < MAX_MODIFIER_COUNT or text.is_hyphenated(start):
        word, earlier_word = text.get_word(start - 1), text.get_word(start - 2)
        if (
            is_content_word(word)
            or text.is_hyphenated(start)
            or (word in _VERB_MODIFIERS and earlier_word not in _VERB_MARKERS)
        ):
            start -= 1
        elif (
            word in ("up", "down", "out", "off")
            and text.words[head_index] == "day"
            and is_content_word(earlier_word)
        ):
            start -= 2
        elif word == "'s" and _is_owner(earlier_word):
            return start - 2
        elif word == "and" and start < head_index and _is_coordinated_modifier(text, start - 2):
            start -= 2
        else:
            break
    if text.get_word(start - 1) in ("100", "under"):
        return start - 1
    # The first word of "whole school disco" or "end of term party" belongs to another phrase.
    if start < head_index and text.words[start] in ("school", "term", "year"):
        start += text.get_word(start - 1) in ("whole", "of", "after", "this", "next", "in")
    return start


def read_noun_phrase(text: TokenSequence, start: int) -> PhraseMatch | None:
    """Return the noun phrase that starts at `start`, without its determiners."""
    while text.get_word(start) in _LEADING_WORDS:
        start += 1
    end = start
    while end - start <= MAX_MODIFIER_COUNT:
        word = text.get_word(end)
        is_link = word in ("'s", "of") and end > start and is_content_word(text.get_word(end + 1))
        if (
            word in ("and", "of", "in")
            and text.get_word(end + 1) == "the"
            and _is_show_title(text, start)
        ):
            end += 2
            continue
        if not (is_content_word(word) or is_link or text.is_hyphenated(end)):
            break
        end += 1 + is_link
    return PhraseMatch(start, end) if end > start else None


def _is_show_title(text: TokenSequence, start: int) -> bool:
    """A title such as "Jack and the Beanstalk" contains function words."""
    return text.get_word(start - 1) in ("see", "watch", "of", '"')


def _is_owner(word: str) -> bool:
    return word.isalpha() and word not in _BOUNDARY_WORDS and word not in _NON_OWNERS


def _is_coordinated_modifier(text: TokenSequence, index: int) -> bool:
    """Return True for "arts" in "our arts and crafts club"."""
    previous_word = text.get_word(index - 1)
    starts_phrase = previous_word in _DETERMINERS or not previous_word.isalpha()
    return starts_phrase and is_content_word(text.get_word(index))
