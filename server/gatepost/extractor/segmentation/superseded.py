"""Removes an old value such as "(was 5 June)", which is also how struck-out text arrives."""

import re

from gatepost.extractor.tokens import TokenSequence

# An aside that continues after the old value may state something current, and is kept.
_ASIDE = re.compile(r"\( was (?:(?!(?:[(),;-]|and|but|now|so) )[^ ]+ ){1,6}\) ")
_VALUE_WORDS = frozenset(("<date>", "<time>", "<money>"))


def remove_superseded_text(sentence: TokenSequence) -> TokenSequence:
    """Return `sentence` itself when it has no old value, or nothing that could replace one."""
    if "was" not in sentence.word_set:
        return sentence
    aside_indexes = {
        index
        for match in _ASIDE.finditer(sentence.joined_words)
        for index in range(*map(sentence.word_offsets.index, match.span()))
    }
    tokens = [token for index, token in enumerate(sentence.tokens) if index not in aside_indexes]
    remainder = TokenSequence(sentence.line_text, tokens)
    loses_date = "<date>" in sentence.word_set - remainder.word_set
    if not aside_indexes or loses_date or _VALUE_WORDS.isdisjoint(remainder.word_set):
        return sentence
    return remainder
