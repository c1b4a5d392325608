"""Corrects Tesseract's systematic errors in dates, times, amounts and list markers."""

import re
from collections.abc import Sequence
from dataclasses import replace

from gatepost.documents.layout.geometry import Word
from gatepost.documents.text import MONTH_PATTERN, WEEKDAY_PATTERN

# A superscript suffix lowers Tesseract's confidence in digits that it has read correctly.
_MIN_ORDINAL_CONFIDENCE = 0.7
_DIGIT_LOOKALIKES = str.maketrans("lIi|TOoSg", "111110059")
_MONTH = re.compile(MONTH_PATTERN, re.IGNORECASE)
_WEEKDAY = re.compile(rf"{WEEKDAY_PATTERN},?$", re.IGNORECASE)
_DAY = re.compile(
    r"""
    (?: (?P<lookalike>[\dlIi|OSg]{1,2}) (?:st|nd|rd|th)
      # The "s" of a superscript "st" is read as 5.
      | (?P<first>[23]1(?=5)|1(?=5t\b)) 5[t'’"”*!]
      | (?P<digits>3[01]|[12]\d|[1-9]) [stndrh'‘’"“”*°%™®^!?¢º]{1,3} (?:(?<![a-z])[49])?
    )
    (?P<punctuation>[.,;:)]?)
    """,
    re.VERBOSE,
)
_TIME_WITHOUT_SEPARATOR = re.compile(r"(?<![\d.:])(1[0-2]|[1-9])([0-5][05][ap]m\b)")
_NAME_WITHOUT_SPACE = re.compile(r"^[A-Z][a-z]+(?=\d)")
_TIME = re.compile(r"(?<![^\s(–—-])[\dlIi|TOoS]{1,2}(?:[.:,][\dlI|OoS]{2})?(?=[ap]m\b)")
_AMOUNT = re.compile(r"(?<=[£$€])[\dlIOoS]{1,4}(?:[.,][\dlIOoS]{2})?\b")
_BULLET = re.compile(r"[«»¢*+°©®e]")
# Tesseract reads the dotted line of a form as a run of these letters.
_DOT_LEADER = re.compile(r"\.{3,}[.a-z\d]{6,}$|^[.02ces]+\.\.[.02ces]*$")


def correct_words(words: Sequence[Word]) -> list[Word]:
    """Returns `words`, which are in reading order, corrected from their neighbours."""
    texts = ["", *(word.text for word in words), ""]
    return [_correct_word(word, texts[index], texts[index + 2]) for index, word in enumerate(words)]


def _correct_word(word: Word, previous_text: str, next_text: str) -> Word:
    follows_date = _WEEKDAY.match(previous_text) or _is_month(previous_text)
    is_in_date = (
        _is_month(next_text)
        or "™" in word.text
        or (follows_date and not word.text.endswith(("%", "!", "?")))
    )
    if is_in_date and (ordinal := _correct_ordinal(word.text)) and ordinal != word.text.lower():
        confidence = max(word.confidence or 0, _MIN_ORDINAL_CONFIDENCE)
        return replace(word, text=ordinal, confidence=confidence)
    if _BULLET.fullmatch(word.text) and (word.confidence or 0) < 0.8:
        return replace(word, text="•")
    if word.text == "|" and next_text[:1].islower():
        return replace(word, text="I")
    text = _AMOUNT.sub(_correct_digits, _DOT_LEADER.sub("", word.text))
    # "Sam" and "Liam" are names, but a lowercase "liam" is 11am.
    if re.search(r"\d|^[lIi|T][lIiO|]am|^[lIiS]pm", text):
        text = _TIME.sub(_correct_digits, text)
    text = _NAME_WITHOUT_SPACE.sub(_separate_date_name, _TIME_WITHOUT_SEPARATOR.sub(r"\1:\2", text))
    return replace(word, text=text or "…")


def _is_month(text: str) -> bool:
    return _MONTH.match(text) is not None and not text.islower()


def _separate_date_name(match: re.Match[str]) -> str:
    return f"{match[0]} " if _WEEKDAY.match(match[0]) or _is_month(match[0]) else match[0]


def _correct_digits(match: re.Match[str]) -> str:
    return match[0].translate(_DIGIT_LOOKALIKES).replace(",", ".")


def _correct_ordinal(text: str) -> str | None:
    match = _DAY.fullmatch(text)
    if match is None:
        return None
    day = int(
        (match["lookalike"] or match["first"] or match["digits"]).translate(_DIGIT_LOOKALIKES)
    )
    suffix = "th" if 11 <= day <= 13 else {1: "st", 2: "nd", 3: "rd"}.get(day % 10, "th")
    return f"{day}{suffix}{match['punctuation']}" if 1 <= day <= 31 else None
