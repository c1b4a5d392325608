"""Detects misread dates, times and amounts by their form: Tesseract can be confident and wrong."""

import operator
import re

from gatepost.documents.text import MONTH_NAMES, MONTH_PATTERN, WEEKDAY_PATTERN

_IMPLAUSIBLE_VALUE = re.compile(
    rf"""
    (?<![^\s(–-]) (?:
        (?:3[2-9]|[4-9]\d|\d{{3}}) [^\d\s.,]{{0,2}} \ (?!may){MONTH_PATTERN}  # 45th June
      | {WEEKDAY_PATTERN} \ [1-3]\ \d\D{{0,2}} \ {MONTH_PATTERN}  # Monday 1 2th April
      | (?!and)[^\d\s] (?:st|nd|rd|th) \ (?!may){MONTH_PATTERN}  # Ast June
      | {WEEKDAY_PATTERN} ,?\ (?-i:(?=[A-Z])){MONTH_PATTERN} (?!\.?\s(?:the\ )?\d)  # Sunday, May
      | (?:2[4-9]|[3-9]\d|\d{{3}}) \ ?[ap]m\b  # 230 pm
      | (?-i:[lIgBt][ap]m) \b  # Bam for 8am
      | [£$€] (?:\d+\.\d?)? (?-i:[a-z]) (?![a-z]{{2}})  # £15.t5
      | {WEEKDAY_PATTERN} \ (?!in|of|to)[a-z]{{1,2}} \ (?!may){MONTH_PATTERN}  # Friday Hh June
      | 1 (?:[.:]\d\d)? \ ?am\b  # 11am with its digits merged
      | \d\d?/\d\d?/\d{{3}} (?!\d)  # 3/1/202
      | [£$€]\d{{4}} (?![.,]?\d)  # £24.50 without its point
    )
    """,
    re.IGNORECASE | re.VERBOSE,
)
_WORD_AFTER_DAY = re.compile(
    rf"\b{WEEKDAY_PATTERN},? \d\d?(?:st|nd|rd|th)? (?!{MONTH_PATTERN})(\w+)", re.IGNORECASE
)


def has_implausible_value(text: str) -> bool:
    has_misread_month = any(map(_is_misread_month, _WORD_AFTER_DAY.findall(text)))
    # "£" is read as "€" in a blurred photo.
    has_mixed_currencies = "£" in text and "€" in text
    return has_misread_month or has_mixed_currencies or _IMPLAUSIBLE_VALUE.search(text) is not None


def _is_misread_month(word: str) -> bool:
    """Tests whether `word`, such as "Har", differs from a month by one letter."""
    return any(
        len(name) == len(word) and sum(map(operator.ne, name, word)) == 1
        for month_name in MONTH_NAMES
        for name in (month_name, month_name[:3])
    )
