"""Finds the cells of ruled tables and frames in a page image."""

import cv2
import numpy as np
from cv2.typing import MatLike

from gatepost.documents.layout.geometry import Box

_MIN_EDGE_CONTRAST = 20
# In multiples of the body font size. A rule is longer than any stroke of a body glyph.
_MIN_HORIZONTAL_LENGTH = 4
_MIN_VERTICAL_LENGTH = 1.6
_MIN_CELL_SIZE = 0.75
_MIN_CELL_FILL_RATIO = 0.7
_JOIN_KERNEL = np.ones((5, 5), np.uint8)


def find_grids(gray: MatLike, word_boxes: list[Box], font_size: float) -> list[list[Box]]:
    """Returns the cells of each connected set of rules, from the smallest set to the largest."""
    gradient = cv2.morphologyEx(gray, cv2.MORPH_GRADIENT, np.ones((3, 3), np.uint8))
    edges = cv2.threshold(gradient, _MIN_EDGE_CONTRAST, 255, cv2.THRESH_BINARY)[1]
    for left, top, right, bottom in word_boxes:
        cv2.rectangle(edges, (int(left), int(top)), (int(right), int(bottom)), (0,), cv2.FILLED)
    vertical_rules = keep_long_runs(edges, 1, int(_MIN_VERTICAL_LENGTH * font_size))
    if not cv2.countNonZero(vertical_rules):
        return []
    horizontal_rules = keep_long_runs(edges, int(_MIN_HORIZONTAL_LENGTH * font_size), 1)
    rules = cv2.morphologyEx(
        cv2.max(horizontal_rules, vertical_rules), cv2.MORPH_CLOSE, _JOIN_KERNEL
    )
    _, labels, stats, _ = cv2.connectedComponentsWithStats(rules)
    grids = []
    box_areas = stats[:, cv2.CC_STAT_WIDTH] * stats[:, cv2.CC_STAT_HEIGHT]
    for label in sorted(range(1, len(stats)), key=lambda label: box_areas[label]):
        left, top, width, height, _ = stats[label].tolist()
        if width > _MIN_HORIZONTAL_LENGTH * font_size and height > 2 * font_size:
            interior = labels[top : top + height, left : left + width] != label
            grids.append(_find_cells(interior.astype(np.uint8), left, top, font_size))
    return [cells for cells in grids if cells]


def keep_long_runs(mask: MatLike, min_width: int, min_height: int) -> MatLike:
    # An even kernel size would shift the result by one pixel.
    kernel = np.ones((min_height | 1, min_width | 1), np.uint8)
    return cv2.morphologyEx(mask, cv2.MORPH_OPEN, kernel)


def _find_cells(interior: MatLike, offset_x: int, offset_y: int, font_size: float) -> list[Box]:
    stats = cv2.connectedComponentsWithStats(interior, connectivity=4)[2]
    boxes = [
        Box(offset_x + left, offset_y + top, offset_x + left + width, offset_y + top + height)
        for left, top, width, height, area in stats[1:].tolist()
        if min(width, height) >= _MIN_CELL_SIZE * font_size
        and area >= _MIN_CELL_FILL_RATIO * width * height
    ]
    # The rest of a sheet wraps around a banner that touches its edge, and is not a cell beside it.
    return [box for box in boxes if not any(_encloses_box(box, other) for other in boxes)]


def _encloses_box(box: Box, other: Box) -> bool:
    return other.area < box.area and box.contains_centre(other)
