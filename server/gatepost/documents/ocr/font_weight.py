"""Detects bold text, which marks a letter's title. Tesseract does not report font weight."""

import statistics
from collections.abc import Sequence
from dataclasses import replace

import numpy as np
from cv2.typing import MatLike

from gatepost.documents.layout.geometry import Word

_MIN_BOLD_STROKE_RATIO = 1.17


def mark_bold_words(words: Sequence[Word], ink: MatLike) -> list[Word]:
    stroke_widths = [_measure_stroke_width(word, ink) for word in words]
    min_bold_width = _MIN_BOLD_STROKE_RATIO * statistics.median(stroke_widths)
    return [
        replace(word, is_bold=stroke_width > min_bold_width)
        for word, stroke_width in zip(words, stroke_widths, strict=True)
    ]


def _measure_stroke_width(word: Word, ink: MatLike) -> float:
    """Returns twice the ink's area divided by its perimeter."""
    left, top, right, bottom = (max(0, round(coordinate)) for coordinate in word.box)
    crop = np.pad(ink[top:bottom, left:right].astype(int), 1)
    perimeter = sum(np.abs(np.diff(crop, axis=axis)).sum() for axis in (0, 1))
    return float(2 * crop.sum() / max(perimeter, 1))
