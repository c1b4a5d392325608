"""A candidate title, with the words that decide whether two names mean the same thing."""

from functools import lru_cache
from typing import Literal

from msgspec import Struct
from msgspec.structs import replace

from gatepost.extractor.vocabulary.phrases import load_table, load_words

# calendar: a closure or term date. event: has a known event noun. inferred: named by its position
# in the sentence or on the page. implied: suggested by other words. action: a form, order or fee.
# guessed: any noun phrase, when nothing else names the event.
NameKind = Literal["calendar", "event", "inferred", "implied", "action", "guessed"]

_COMMON_MODIFIERS = load_words("common_modifiers", "events")
_FUNCTION_WORDS = load_words("function_words")
_SYNONYMS: dict[str, str] = {
    word: standard
    for standard, words in load_table("events")["synonyms"].items()
    for word in words.split()
}


class Name(Struct, eq=False):
    title: str
    kind: NameKind
    # Token indexes in the clause.
    start: int
    end: int
    # The stem of the head noun, and the stems of the modifiers that distinguish this event.
    head: str
    modifiers: frozenset[str]
    # True for "the trip" or "the session", which refer to something named elsewhere.
    is_generic: bool = False
    # True when the noun also has everyday senses, as in "a calmer week".
    is_ambiguous: bool = False
    # True when the name only explains the topic, as in "because of the concert".
    is_background: bool = False
    # Derived from `head` and `modifiers`.
    stems: frozenset[str] = frozenset()

    def __post_init__(self) -> None:
        self.stems = self.modifiers | {self.head}

    def append_head(self, generic_name: "Name") -> "Name":
        """Return "Recorder Ensemble rehearsals" for the generic name "rehearsals"."""
        noun = generic_name.title.split()[-1].lower()
        if noun == "event" or generic_name.head in self.stems:
            return self
        return replace(
            self, title=f"{self.title} {noun}", head=generic_name.head, modifiers=self.stems
        )

    def matches_name(self, other: "Name") -> bool:
        """Return whether both names can mean the same event."""
        if self.modifiers & other.modifiers:
            return True
        if self.head in other.modifiers or other.head in self.modifiers:
            return True
        return self.head == other.head and not (self.modifiers and other.modifiers)


@lru_cache(maxsize=8192)
def get_stem(word: str) -> str:
    if len(word) > 5 and word.endswith(("ties", "lies")):
        word = word.removesuffix("ies") + "y"
    elif not word.endswith(("ss", "mas")):
        word = word.removesuffix("s")
    return _SYNONYMS.get(word, word)


def get_modifier_stems(words: list[str]) -> frozenset[str]:
    content_words = filter(str.isalpha, frozenset(words) - _FUNCTION_WORDS)
    return frozenset(map(get_stem, content_words)) - _COMMON_MODIFIERS
