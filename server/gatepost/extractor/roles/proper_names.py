"""Finds the name of a child, class or school in a clause."""

from collections.abc import Iterable
from functools import lru_cache

from gatepost.extractor.locales import Locale
from gatepost.extractor.segmentation.normalization import normalize_text
from gatepost.extractor.spans.scanner import scan_line
from gatepost.extractor.tokens import TokenSequence
from gatepost.extractor.vocabulary.phrases import PhraseMatch


@lru_cache(maxsize=4096)
def scan_stems(name: str, locale: Locale) -> tuple[str, ...]:
    text = scan_line(normalize_text(name), locale)
    return tuple(stem for index in range(len(text)) if (stem := _get_token_stem(text, index)))


def remove_plural(word: str) -> str:
    return word.removesuffix("s").removesuffix("'")


def list_trigger_words(stems: Iterable[str]) -> set[str]:
    """Return the words without one of which `find_stems` finds none of `stems`."""
    return {"<group>"} | {stem + ending for stem in stems for ending in ("", "s")}


def _get_token_stem(text: TokenSequence, index: int) -> str:
    is_span = text.tokens[index].span is not None
    return remove_plural(text.get_text(index, index + 1).lower() if is_span else text.words[index])


def find_stems(text: TokenSequence, stems: list[str]) -> list[PhraseMatch]:
    """Return each occurrence of `stems`, ignoring plural and possessive endings."""
    searched_text = text.get_text().lower() if "<group>" in text.word_set else ""
    if not stems or (stems[0] not in text.joined_words and stems[0] not in searched_text):
        return []
    indexes = [index for index, word in enumerate(text.words) if word != "'s"]
    text_stems = [_get_token_stem(text, index) for index in indexes]
    return [
        PhraseMatch(indexes[start], indexes[start + len(stems) - 1] + 1)
        for start, stem in enumerate(text_stems)
        if stem == stems[0] and text_stems[start : start + len(stems)] == stems
    ]
