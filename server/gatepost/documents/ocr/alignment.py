"""Removes the perspective that remains when a sheet's edges are not in the photo.

Tesseract reads such a page, but its rows would not be level and its gutters not vertical.
"""

from collections.abc import Sequence
from dataclasses import replace

import cv2
import numpy as np
from cv2.typing import MatLike

from gatepost.documents.layout.geometry import Box, Line, Word, list_words

_MIN_LINE_COUNT = 5
# In multiples of the font size.
_MIN_SLOPE_LINE_WIDTH = 8
_MARGIN_TOLERANCE = 0.3
_MAX_SLOPE = 0.12
_SHEAR_CANDIDATES = sorted((step / 250 for step in range(-30, 31)), key=abs)


def align_page(lines: Sequence[Line], gray: MatLike) -> tuple[list[Word], MatLike]:
    """Returns the words and the image, both moved so that lines are level and margins vertical."""
    height, width = gray.shape
    row_slopes = _estimate_row_slopes(lines, height)
    shear = _estimate_shear(lines)
    words = []
    for word in list_words(lines):
        left, top, right, bottom = word.box
        slope = float(row_slopes.take(int(word.box.centre_y), mode="clip"))
        shift_x = shear * (word.box.centre_y - height / 2)
        shift_y = slope * (left + right - width) / 2
        box = Box(left - shift_x, top - shift_y, right - shift_x, bottom - shift_y)
        words.append(replace(word, box=box))
    rows, columns = np.indices(gray.shape, np.float32)
    source_x = columns + shear * (rows - height / 2)
    source_y = rows + row_slopes[:, None] * (columns - width / 2)
    return words, cv2.remap(gray, source_x, source_y, cv2.INTER_LINEAR, None, cv2.BORDER_REPLICATE)


def _estimate_row_slopes(lines: Sequence[Line], height: int) -> MatLike:
    """Returns the slope of the text at each pixel row, from a linear fit to the long lines."""
    long_lines = [
        line
        for line in lines
        if len(line.words) > 5 and line.box.width >= _MIN_SLOPE_LINE_WIDTH * line.font_size
    ]
    positions = [line.box.centre_y for line in long_lines]
    if len(set(positions)) < _MIN_LINE_COUNT:
        return np.zeros(height, np.float32)
    slopes = [_measure_slope(line) for line in long_lines]
    coefficients = np.polyfit(positions, slopes, 1, w=[line.box.width for line in long_lines])
    rows = np.clip(np.arange(height), min(positions), max(positions))
    row_slopes: MatLike = np.clip(np.polyval(coefficients, rows), -_MAX_SLOPE, _MAX_SLOPE)
    return row_slopes.astype(np.float32)


def _measure_slope(line: Line) -> float:
    # The outermost words take their baseline from their neighbours, so they add no information.
    first, last = line.words[1].box, line.words[-2].box
    return (last.bottom - first.bottom) / max(last.left - first.right, 1)


def _estimate_shear(lines: Sequence[Line]) -> float:
    """Returns the horizontal drift per pixel row that aligns the most line starts."""
    if len(lines) < _MIN_LINE_COUNT:
        return 0
    lefts, tops, font_sizes = np.array(
        [(*line.words[0].box[:2], line.font_size) for line in lines]
    ).T
    tolerance = _MARGIN_TOLERANCE * np.median(font_sizes)

    def score_alignment(shear: float) -> float:
        margins = lefts - shear * tops
        return float(np.maximum(1 - np.abs(margins[:, None] - margins) / tolerance, 0).sum())

    best_shear = max(_SHEAR_CANDIDATES, key=score_alignment)
    # Centred text has no margin, and a few of its lines align by chance.
    return best_shear if score_alignment(best_shear) >= 2.5 * len(lines) else 0
