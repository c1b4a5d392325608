"""Separates words from the noise that OCR reads in pictures, and detects unreliable pages."""

import re
from collections.abc import Sequence
from itertools import pairwise

from gatepost.documents.layout.geometry import Line, Word, get_mean_confidence, list_words
from gatepost.documents.text import (
    MONTH_PATTERN,
    WEEKDAY_PATTERN,
    has_date_time_or_amount,
)

_HIGH_CONFIDENCE = 0.85
_LOW_CONFIDENCE = 0.5
_MIN_DAY_NEIGHBOUR_CONFIDENCE = 0.4
_MIN_LINE_CONFIDENCE = 0.6
_MIN_PAGE_CONFIDENCE = 0.75
_MAX_UNREAD_SHARE = 0.1
_MIN_UNREAD_GLYPH_COUNT = 10
# Remnants of rules, dotted lines, emoji and superscripts that were also read with their number.
_FRAGMENT = re.compile(r"[|\\_©®]+|[ce]{2,}s?|th|[%#@]\d")
_ORDINAL = re.compile(r"\d\d?(?:st|nd|rd|th)")
_TIME = r"\d\d?(?:[.:]\d\d)?(?:[ap]m)?"
_VALUE = re.compile(
    rf"\(?(?:\d\d?(?:st|nd|rd|th)|(?:{_TIME}[–—-])?\d\d?(?:[.:]\d\d)?[ap]m|\d\d?[.:]\d\d[–—-]?"
    r"|\d\d?/\d\d?/(?:20)?\d\d"
    rf"|[£$€]\d[\d,]*(?:\.\d\d)?|{MONTH_PATTERN}|{WEEKDAY_PATTERN})[.,;:!?)]*",
    re.IGNORECASE,
)


def is_confident(word: Word) -> bool:
    return (word.confidence or 0) >= _HIGH_CONFIDENCE


def is_well_formed_value(text: str) -> bool:
    return _VALUE.fullmatch(text) is not None


def count_confident_characters(words: Sequence[Word]) -> int:
    """Counts only longer words: upside-down text and noise yield confident short ones."""
    return sum(len(word.text) for word in words if is_confident(word) and len(word.text) > 3)


def remove_noise(lines: Sequence[Line]) -> list[Line]:
    text_lines = []
    for line in filter(is_text_line, lines):
        if words := tuple(word for word in line.words if not _is_noise_word(word)):
            text_lines.append(Line(words))
    return text_lines


def is_poor_page(lines: Sequence[Line]) -> bool:
    """Tests `lines`, noise included, for low confidence, unread text or a doubtful number."""
    text_lines = remove_noise(lines)
    read_width = sum(line.box.width for line in text_lines)
    unread_width = sum(line.box.width for line in lines if _is_unread_text(line))
    return (
        (get_mean_confidence(list_words(text_lines)) or 1) < _MIN_PAGE_CONFIDENCE
        or unread_width > _MAX_UNREAD_SHARE * (read_width + unread_width)
        or any(map(_has_doubtful_value, text_lines))
        or any(map(_has_discarded_value, lines))
    )


def is_doubtful(word: Word) -> bool:
    return (word.confidence or 0) < _LOW_CONFIDENCE


def _is_noise_word(word: Word) -> bool:
    if _FRAGMENT.fullmatch(word.text):
        return True
    if re.search(r"\d|^[•&–—-]$", word.text):
        return False
    letter_count = sum(map(str.isalpha, word.text))
    return not is_confident(word) if letter_count == 0 else letter_count <= 2 and is_doubtful(word)


def is_text_line(line: Line) -> bool:
    words = [word for word in line.words if any(map(str.isalnum, word.text))]
    if any(
        sum(map(str.isalnum, word.text)) >= 4 and (word.confidence or 0) >= _MIN_LINE_CONFIDENCE
        for word in words
    ):
        return True
    if has_date_time_or_amount(line.text) and any(
        (is_well_formed_value(word.text) and len(word.text) > 2) or not is_doubtful(word)
        for word in words
    ):
        return True
    is_single_letter = len(words) == 1 and len(words[0].text) == 1 and words[0].text.isalpha()
    return not is_single_letter and (get_mean_confidence(words) or 0) >= _MIN_PAGE_CONFIDENCE


def _is_unread_text(line: Line) -> bool:
    glyph_count = sum(len(word.text) or 1 for word in line.words)
    return (
        glyph_count >= _MIN_UNREAD_GLYPH_COUNT
        and line.font_size >= 12
        and line.box.width >= 5 * line.box.height
        and not is_text_line(line)
    )


def _has_discarded_value(line: Line) -> bool:
    return not is_text_line(line) and any(
        len(word.text) > 3 and is_well_formed_value(word.text) for word in line.words
    )


def _has_doubtful_value(line: Line) -> bool:
    """Tests for a doubtful number, or a doubtful word where a day's weekday or month would be."""
    numbers = [word for word in line.words if re.search(r"[\d£$€]", word.text)]
    if has_date_time_or_amount(line.text) and any(map(is_doubtful, numbers)):
        return True
    return any(
        _ORDINAL.fullmatch(word.text)
        and (neighbour.confidence or 0) < _MIN_DAY_NEIGHBOUR_CONFIDENCE
        and not is_well_formed_value(neighbour.text)
        for word, neighbour in [*pairwise(line.words), *pairwise(reversed(line.words))]
    )
