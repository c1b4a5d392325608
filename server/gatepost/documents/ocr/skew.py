"""Measures and removes the rotation of text lines."""

import cv2
import numpy as np
from cv2.typing import MatLike

from gatepost.documents.ocr.ink import threshold_ink

_MIN_GLYPH_COUNT = 8
_MAX_GLYPH_COUNT = 1200
_MAX_SAMPLE_COUNT = 30_000
_MIN_SKEW_DEGREES = 0.25


def measure_text_angle(ink: MatLike, glyph_boxes: MatLike) -> float:
    """Returns the clockwise angle of the text lines in degrees. It can be wrong by 180."""
    if len(glyph_boxes) < _MIN_GLYPH_COUNT:
        return 0.0
    points = sample_glyph_pixels(ink, glyph_boxes)
    angle = _measure_neighbour_direction(glyph_boxes)
    for offsets in (np.arange(-8, 9), np.arange(-8, 9) / 10):
        # Among equal scores, the first is the closest to the previous estimate.
        candidates = [angle + float(offset) for offset in sorted(offsets, key=abs)]
        angle = max(candidates, key=lambda candidate: score_alignment(points, candidate))
    return angle


def rotate_image(image: MatLike, angle: float) -> MatLike:
    """Rotates `image` anticlockwise by `angle` degrees, on a canvas that holds all of it."""
    if abs(angle) < _MIN_SKEW_DEGREES:
        return image
    size = np.array(image.shape[1::-1])
    transform = cv2.getRotationMatrix2D(((size - 1) / 2).tolist(), angle, 1)
    rotated_size = np.rint(np.abs(transform[:, :2]) @ size).astype(int)
    transform[:, 2] += (rotated_size - size) / 2
    return cv2.warpAffine(
        image,
        transform,
        rotated_size.tolist(),
        flags=cv2.INTER_CUBIC,
        borderMode=cv2.BORDER_REPLICATE,
    )


def _measure_neighbour_direction(boxes: MatLike) -> float:
    """Returns the commonest direction to the nearest glyph, from -45 to 134 degrees."""
    start_index = max(0, (len(boxes) - _MAX_GLYPH_COUNT) // 2)
    left, top, width, height = boxes[start_index : start_index + _MAX_GLYPH_COUNT].T
    centres = (left + width / 2 + 1j * (top + height / 2)).astype(np.complex64)
    distances = np.abs(centres[:, None] - centres)
    np.fill_diagonal(distances, np.inf)
    directions = np.angle(centres[distances.argmin(axis=1)] - centres, deg=True)
    angles = np.arange(-45, 135)
    deviations = np.abs((directions[:, None] - angles + 90) % 180 - 90)
    return float(angles[np.maximum(20 - deviations, 0).sum(axis=0).argmax()])


def sample_glyph_pixels(ink: MatLike, boxes: MatLike) -> MatLike:
    is_glyph = np.zeros(ink.shape, bool)
    for left, top, width, height in boxes.tolist():
        is_glyph[top : top + height, left : left + width] = True
    points = np.argwhere(is_glyph & (threshold_ink(ink) > 0))
    return points[:: len(points) // _MAX_SAMPLE_COUNT + 1]


def score_alignment(points: MatLike, angle: float) -> float:
    """Measures how sharply the (y, x) `points` concentrate in lines at `angle`."""
    radians = np.radians(angle)
    offsets = points @ (np.cos(radians), -np.sin(radians))
    # Two empty bins at each end give the first and last lines both of their edges.
    bins = ((offsets - offsets.min()) / 3).astype(int) + 2
    profile = np.bincount(bins, minlength=bins.max() + 3)
    return float(np.square(profile[2:] - profile[:-2]).sum())
