"""Makes margins and gutters vertical in a photo that does not show the sheet's edges."""

from collections.abc import Sequence
from dataclasses import replace

import cv2
import numpy as np
from cv2.typing import MatLike

from gatepost.documents.layout.geometry import Box, Line, Word, list_words

_MIN_LINE_COUNT = 5
# In multiples of the font size.
_MARGIN_TOLERANCE = 0.3
_SHEAR_CANDIDATES = sorted((step / 250 for step in range(-30, 31)), key=abs)


def remove_shear(lines: Sequence[Line], gray: MatLike) -> tuple[list[Word], MatLike]:
    """Returns the words and the image, both moved horizontally by the same amounts."""
    shear = _estimate_shear(lines)
    centre_y = gray.shape[0] / 2
    words = []
    for word in list_words(lines):
        left, top, right, bottom = word.box
        shift = shear * (word.box.centre_y - centre_y)
        words.append(replace(word, box=Box(left - shift, top, right - shift, bottom)))
    transform = np.array([[1, -shear, shear * centre_y], [0, 1, 0]])
    return words, cv2.warpAffine(gray, transform, gray.shape[::-1], borderMode=cv2.BORDER_REPLICATE)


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
