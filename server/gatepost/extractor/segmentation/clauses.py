"""Splits a sentence that announces several events into one clause per event."""

from itertools import pairwise

from gatepost.extractor.spans.model import DateSpan
from gatepost.extractor.tokens import TokenSequence
from gatepost.extractor.vocabulary.phrases import load_phrases, load_words

_NON_EVENT_PREFIXES = [
    load_phrases("dates", key)
    for key in ("deadline_prefixes", "previous_prefixes", "excluded_prefixes", "range_end_prefixes")
]
_MOVE_CUES = load_phrases("changes", "move_cues")
_STRONG_SEPARATORS = load_phrases("layout", "clause_separators")
_WEAK_SEPARATORS = (",", "and", "<cell>", "/")
_DROPPED_WORDS = (*_WEAK_SEPARATORS, ";", "but", "then", "while", "whilst", "with", "by")
_FUNCTION_WORDS = load_words("function_words")


def split_clauses(sentence: TokenSequence) -> list[TokenSequence]:
    indexes = _find_event_dates(sentence)
    if len(indexes) < 2:
        indexes = _find_group_times(sentence)
    boundaries = [
        boundary
        for left, right in pairwise(indexes)
        if (
            boundary := _find_boundary(sentence, left, right)
            or _find_row_start(sentence, left, right, indexes)
        )
    ]
    if not boundaries:
        return [sentence]
    return [
        sentence.get_slice(start + (start > 0 and sentence.words[start] in _DROPPED_WORDS), end)
        for start, end in pairwise([0, *boundaries, len(sentence)])
    ]


def _find_event_dates(sentence: TokenSequence) -> list[int]:
    is_table_row = sentence.words.count("<cell>") > sentence.words.count("<date>")
    if sentence.words.count("<date>") < 2 or is_table_row or _MOVE_CUES.search(sentence):
        return []
    return [
        index
        for index, span in sentence.iterate_spans(DateSpan)
        if (span.parts[-1].day or "<cell>" not in sentence.word_set)
        and not any(prefixes.match_before(sentence, index) for prefixes in _NON_EVENT_PREFIXES)
    ]


def _find_group_times(sentence: TokenSequence) -> list[int]:
    """Return the indexes of the times in "KS1 at 4.30 and KS2 at 6"."""
    if not 2 <= sentence.words.count("<time>") <= sentence.words.count("<group>"):
        return []
    indexes = [index for index, word in enumerate(sentence.words) if word == "<time>"]
    alternates = all("<group>" in sentence.words[left:right] for left, right in pairwise(indexes))
    return indexes if alternates else []


def _find_boundary(sentence: TokenSequence, left: int, right: int) -> int | None:
    """Return the index of the separator between the spans at `left` and `right`."""
    words = sentence.words
    if ";" in words[left:right]:
        return words.index(";", left)
    if separator := _STRONG_SEPARATORS.search(sentence, left + 1, right):
        return min(separator.end, right) - 1
    indexes = [index for index in range(left + 1, right) if words[index] in _WEAK_SEPARATORS]
    for index in indexes:
        next_word = words[index + 1]
        is_detail = next_word in ("<time>", "<money>", "at", "from", "in")
        if not is_detail and not _FUNCTION_WORDS.issuperset(words[index + 1 : right]):
            return index
    return indexes[-1] if indexes else None


def _find_row_start(
    sentence: TokenSequence, left: int, right: int, indexes: list[int]
) -> int | None:
    """Return where the row of the date at `right` starts, in a list that lost its line breaks."""
    words = sentence.words
    if right - left < 2 or (words[right - 1] in _FUNCTION_WORDS and len(indexes) < 3):
        return None
    ends_with_date = not any(map(str.isalpha, words[indexes[-1] :]))
    if not ends_with_date and words[indexes[0] - 1] != "<group>":
        return right
    return next(
        (i for i in range(left + 1, right) if words[i] not in ("<time>", "at", "-", ")")), None
    )
