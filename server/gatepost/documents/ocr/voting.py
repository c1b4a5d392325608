"""Chooses among several readings of one line."""

import re
import statistics
from collections.abc import Sequence
from dataclasses import replace

from gatepost.documents.layout.geometry import Word
from gatepost.documents.ocr.quality import is_confident, is_well_formed_value

_VALUE_BONUS = 0.2
_AGREEMENT_BONUS = 0.15
_NUMBER = re.compile(r"\d+")


def merge_readings(readings: Sequence[Sequence[Word]]) -> list[Word]:
    """Splits the line at the spaces that all readings share, and takes the best of each span."""
    indexed_words = [(word, index) for index, reading in enumerate(readings) for word in reading]
    spans: list[list[list[Word]]] = []
    span_right = float("-inf")
    for word, index in sorted(indexed_words, key=lambda entry: entry[0].box.left):
        if word.box.left + min(0.2 * word.font_size, word.box.width / 2) > span_right:
            spans.append([[] for _ in readings])
        spans[-1][index].append(word)
        span_right = max(span_right, word.box.right)
    return [word for span in spans for word in _select_reading(list(filter(None, span)))]


def _select_reading(readings: list[list[Word]]) -> list[Word]:
    """A number that the other readings only contradict gets zero confidence, to be reported."""
    best_reading, *other_readings = sorted(
        readings, key=lambda reading: _score_reading(reading, readings), reverse=True
    )
    other_text = " ".join(word.text for reading in other_readings for word in reading)
    other_numbers = set(_NUMBER.findall(other_text))
    return [
        replace(word, confidence=0) if _is_disputed(word, other_numbers) else word
        for word in best_reading
    ]


def _score_reading(reading: list[Word], readings: list[list[Word]]) -> float:
    texts = [word.text for other in readings for word in other]
    scores = [
        (word.confidence or 0)
        + _VALUE_BONUS * is_well_formed_value(word.text)
        + _AGREEMENT_BONUS * (texts.count(word.text) > 1)
        for word in reading
    ]
    lengths = [len(word.text) for word in reading]
    max_length = max(sum(len(word.text) for word in other) for other in readings)
    # A reading must not win by omitting the difficult words.
    return statistics.fmean(scores, lengths) * min(1, 1.3 * sum(lengths) / max_length)


def _is_disputed(word: Word, other_numbers: set[str]) -> bool:
    is_confirmed = other_numbers.issuperset(_NUMBER.findall(word.text))
    return bool(other_numbers) and not is_confirmed and not is_confident(word)
