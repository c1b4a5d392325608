"""Detects bold text, which marks a letter's title. Tesseract does not report font weight."""

import statistics
from collections.abc import Sequence
from dataclasses import replace

import numpy as np
from cv2.typing import MatLike

from gatepost.documents.layout.geometry import Line, Word, list_words

_MIN_BOLD_STROKE_RATIO = 1.17
_MIN_BOLD_WORD_SHARE = 0.8


def mark_bold_words(lines: Sequence[Line], ink: MatLike) -> list[Line]:
    """Marks whole lines only, because the measurement of one word is noisy."""
    stroke_widths = {word: _measure_stroke_width(word, ink) for word in list_words(lines)}
    min_bold_width = _MIN_BOLD_STROKE_RATIO * statistics.median(stroke_widths.values() or [0])
    marked_lines = []
    for line in lines:
        bold_share = statistics.fmean(stroke_widths[word] > min_bold_width for word in line.words)
        is_bold = bold_share >= _MIN_BOLD_WORD_SHARE
        marked_lines.append(Line(tuple(replace(word, is_bold=is_bold) for word in line.words)))
    return marked_lines


def _measure_stroke_width(word: Word, ink: MatLike) -> float:
    """Returns twice the ink's area divided by its perimeter."""
    left, top, right, bottom = (max(0, round(coordinate)) for coordinate in word.box)
    crop = np.pad(ink[top:bottom, left:right].astype(int), 1)
    perimeter = sum(np.abs(np.diff(crop, axis=axis)).sum() for axis in (0, 1))
    return float(2 * crop.sum() / max(perimeter, 1))
