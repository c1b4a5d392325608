"""Builds the features that several decisions share. A feature is a string with a weight."""

from bisect import bisect_left
from collections.abc import Mapping, Sequence
from functools import lru_cache
from itertools import pairwise

from gatepost.extractor.tokens import TokenSequence
from gatepost.extractor.vocabulary.phrases import load_nouns, load_words

_WINDOW_LENGTH = 5
_SUFFIXES = ("ing", "ed", "ly", "tion", "s")
# A word takes the first class that lists it.
_WORD_CLASSES = {
    "@pupil": load_words("pupils"),
    "@adult": load_words("adults"),
    "@paperwork": load_words("form_nouns", "requests"),
    "@event": load_nouns("events", "nouns").single_words,
    "@verb": load_words("verbs"),
    "@clothing": load_words("clothing", "belongings"),
    "@equipment": load_words("equipment", "belongings"),
    "@venue": load_words("venue_nouns", "locations"),
    "@filler": load_words("filler_words"),
}
_CONJUNCTIONS = load_words("subordinators") - {"that", "even"} | {"(", ")"}
_FUNCTION_WORDS = load_words("function_words")


def list_true_features(conditions: Mapping[str, object]) -> list[str]:
    return [feature for feature, value in conditions.items() if value]


def find_bucket(value: float, upper_bounds: Sequence[float]) -> str:
    """Return the first of `upper_bounds` that is at least `value`, or "more"."""
    index = bisect_left(upper_bounds, value)
    return str(upper_bounds[index]) if index < len(upper_bounds) else "more"


@lru_cache(maxsize=8192)
def get_word_class(word: str) -> str:
    """Return a class that lets a rare word share weights with similar words."""
    if word in _FUNCTION_WORDS or not word.isalnum():
        return word
    if word[0].isdigit():
        return "@number"
    suffix_class = next((f"@{suffix}" for suffix in _SUFFIXES if word.endswith(suffix)), "@word")
    return next((name for name, words in _WORD_CLASSES.items() if word in words), suffix_class)


def describe_edges(text: TokenSequence, start: int, end: int) -> list[str]:
    """Describe the two words on each side of the tokens from `start` up to `end`."""
    left2, left1 = ["^", "^", *text.words[max(0, start - 2) : start]][-2:]
    right1, right2 = [*text.words[end : end + 2], "$", "$"][:2]
    left_class, right_class = get_word_class(left1), get_word_class(right1)
    return [
        f"subclause={get_subclause(text, start)}",
        f"{left1} _",
        f"{left2} {left1} _",
        f"_ {right1}",
        f"_ {right1} {right2}",
        f"class:{get_word_class(left2)} {left_class} _",
        f"class:_ {right_class} {get_word_class(right2)}",
        f"class:{left_class} _ {right_class}",
    ]


def get_subclause(text: TokenSequence, index: int) -> str:
    """Return the conjunctions before and after token `index`, which mark a cause or an aside."""
    if _CONJUNCTIONS.isdisjoint(text.word_set):
        return "-"
    opening = next((word for word in text.words[:index][::-1] if word in _CONJUNCTIONS), "")
    closing = next((word for word in text.words[index:] if word in ("so", "but")), "")
    return f"{opening}-{closing}"


def describe_context(text: TokenSequence, start: int, end: int) -> list[str]:
    """Describe a token range by its edges, the words near it and all words of its clause."""
    words = text.words
    return [
        *describe_edges(text, start, end),
        *["before=" + word for word in words[max(0, start - _WINDOW_LENGTH) : start]],
        *["after=" + word for word in words[end : end + _WINDOW_LENGTH]],
        *text.word_set,
    ]


def list_word_pairs(text: TokenSequence) -> list[str]:
    return list(map(" ".join, pairwise(text.words)))
