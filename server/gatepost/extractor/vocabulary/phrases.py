"""Loads vocabulary tables and matches their phrases against tokens.

Phrases are separated by line breaks or " ; ". A phrase is a sequence of elements:

    word       one lowercase word, punctuation mark or placeholder, such as <date>
    a|b_c      "a", or "b" followed by "c"
    a?         an optional element
    @name      any word of the list `name` in words.toml
    *          up to five tokens of the same clause
    ^ and $    the start and the end of the clause
"""

import re
import tomllib
from collections import defaultdict
from collections.abc import Iterable
from functools import cache
from importlib.resources import files
from typing import Any, NamedTuple

from gatepost.extractor.tokens import TokenSequence

MAX_PHRASE_LENGTH = 12
_SPECIAL_ELEMENTS = {"*": r"(?:(?!(?:[,;]|so|but) )[^ ]+ ){0,5}?", "^": "^", "$": "$"}


class PhraseMatch(NamedTuple):
    start: int
    end: int


class PhraseSet:
    """Phrases indexed by first word, so that matching time does not grow with the vocabulary."""

    def __init__(self, phrases: Iterable[str]) -> None:
        # For each first word, the regular expressions for the rest of its phrases.
        self._sources: dict[str, list[str]] = defaultdict(list)
        # Longer phrases come first, because a regular expression takes its first alternative.
        for elements in sorted((phrase.split() for phrase in phrases), key=len, reverse=True):
            self._add_phrase(elements)
        self._patterns = {
            word: _compile_pattern("|".join(sources)) for word, sources in self._sources.items()
        }
        self._first_words = frozenset(self._sources)
        self.single_words = frozenset(
            word for word, sources in self._sources.items() if "" in sources
        )

    def match_at(self, text: TokenSequence, index: int) -> PhraseMatch | None:
        """Return the phrase that starts at token `index`."""
        if not 0 <= index < len(text.words):
            return None
        pattern = self._patterns.get(text.words[index])
        match = pattern and pattern.match(text.joined_words, text.word_offsets[index + 1])
        return PhraseMatch(index, index + 1 + match[0].count(" ")) if match else None

    def match_before(self, text: TokenSequence, index: int) -> PhraseMatch | None:
        """Return the longest phrase that ends immediately before token `index`."""
        if self._first_words.isdisjoint(text.word_set):
            return None
        patterns, offsets = self._patterns, text.word_offsets
        first_index = max(0, index - MAX_PHRASE_LENGTH)
        for start, word in enumerate(text.words[first_index : max(0, index)], first_index):
            if word in patterns and patterns[word].fullmatch(
                text.joined_words, offsets[start + 1], offsets[index]
            ):
                return PhraseMatch(start, index)
        return None

    def search(
        self, text: TokenSequence, start: int = 0, end: int | None = None
    ) -> PhraseMatch | None:
        """Return the first phrase that starts at a token from `start` up to `end`."""
        if self._first_words.isdisjoint(text.word_set):
            return None
        patterns, offsets = self._patterns, text.word_offsets
        start = max(0, start)
        for index, word in enumerate(text.words[start:end], start):
            if word in patterns and (
                match := patterns[word].match(text.joined_words, offsets[index + 1])
            ):
                return PhraseMatch(index, index + 1 + match[0].count(" "))
        return None

    def find_all(self, text: TokenSequence) -> list[PhraseMatch]:
        """Return every non-overlapping phrase."""
        if self._first_words.isdisjoint(text.word_set):
            return []
        patterns, offsets = self._patterns, text.word_offsets
        matches: list[PhraseMatch] = []
        end = 0
        for index, word in enumerate(text.words):
            if (
                word in patterns
                and index >= end
                and (match := patterns[word].match(text.joined_words, offsets[index + 1]))
            ):
                end = index + 1 + match[0].count(" ")
                matches.append(PhraseMatch(index, end))
        return matches

    def _add_phrase(self, elements: list[str], is_anchored: bool = False) -> None:
        first_element, *other_elements = elements
        if first_element == "^":
            self._add_phrase(other_elements, is_anchored=True)
            return
        if _is_optional(first_element):
            self._add_phrase(other_elements, is_anchored)
        suffix = "".join(map(_translate_element, other_elements))
        for alternative in _get_alternatives(first_element):
            first_word, _, other_words = f"{alternative} ".partition(" ")
            anchor = f"(?<=^{re.escape(first_word)} )" if is_anchored else ""
            self._sources[first_word].append(anchor + re.escape(other_words) + suffix)


# The cache of `re` is too small for the many first words that share a pattern.
@cache
def _compile_pattern(source: str) -> re.Pattern[str]:
    return re.compile(source)


def _is_optional(element: str) -> bool:
    return len(element) > 1 and element.endswith("?")


def _get_alternatives(element: str) -> list[str]:
    alternatives: list[str] = []
    for name in (element[:-1] if _is_optional(element) else element).split("|"):
        is_list = name.startswith("@") and name != "@"
        alternatives += sorted(load_words(name[1:])) if is_list else [name.replace("_", " ")]
    return sorted(alternatives, key=len, reverse=True)


@cache
def _translate_element(element: str) -> str:
    if element in _SPECIAL_ELEMENTS:
        return _SPECIAL_ELEMENTS[element]
    alternatives = "|".join(map(re.escape, _get_alternatives(element)))
    return f"(?:(?:{alternatives}) ){'?' if _is_optional(element) else ''}"


@cache
def load_table(topic: str) -> dict[str, Any]:
    return tomllib.loads(files(__package__).joinpath(f"{topic}.toml").read_text("utf-8"))


def _split_phrases(source: str) -> list[str]:
    return [phrase for phrase in re.split(r"\n| ; ", source) if phrase.strip()]


def _parse_phrases(source: str) -> PhraseSet:
    return PhraseSet(_split_phrases(source))


@cache
def load_phrases(topic: str, key: str) -> PhraseSet:
    return _parse_phrases(load_table(topic)[key])


@cache
def load_nouns(topic: str, key: str) -> PhraseSet:
    """Like `load_phrases`, and a phrase of one element also matches in the plural."""
    phrases = _split_phrases(load_table(topic)[key])
    nouns = [noun for phrase in phrases if " " not in phrase for noun in phrase.split("|")]
    return PhraseSet(phrases + [re.sub(r"(?<=[^aeou])y$", "ie", noun) + "s" for noun in nouns])


class LabelledPhrases:
    """A TOML table whose keys are labels and whose values are the phrases that imply them."""

    def __init__(self, topic: str, key: str) -> None:
        sources: dict[str, str] = load_table(topic)[key]
        self._phrase_sets = {label: _parse_phrases(source) for label, source in sources.items()}
        self._all_phrases = _parse_phrases("\n".join(sources.values()))

    def find_all(self, text: TokenSequence) -> list[tuple[str, PhraseMatch]]:
        """Return every non-overlapping phrase, with the first label that lists it."""
        labelled_matches = []
        for start, _ in self._all_phrases.find_all(text):
            for label, phrases in self._phrase_sets.items():
                if match := phrases.match_at(text, start):
                    labelled_matches.append((label, match))
                    break
        return labelled_matches


@cache
def load_words(key: str, topic: str = "words") -> frozenset[str]:
    return frozenset(load_table(topic)[key].split())
