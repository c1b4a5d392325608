"""Straightens text lines that bend or converge, as on a curled sheet or in a close-up."""

import cv2
import numpy as np
from cv2.typing import MatLike

from gatepost.documents.ocr.ink import find_glyph_boxes
from gatepost.documents.ocr.skew import sample_glyph_pixels, score_alignment

# In multiples of the median glyph height.
_TILE_SIZE = 16
_MIN_DISPLACEMENT = 0.35
_MIN_GLYPH_COUNT = 100
_MIN_TILE_POINT_COUNT = 100
_MIN_TILE_COUNT = 6
_TILE_ANGLES = np.arange(-8, 8.1, 0.25)
_MIN_PEAK_RATIO = 1.6
_MIN_EXPLAINED_SHARE = 0.6
_RIDGE_PENALTY = 0.01


def straighten_lines(ink: MatLike, gray: MatLike) -> tuple[MatLike, MatLike]:
    """Returns both images with pixels moved vertically, or unchanged if the lines are straight."""
    displacement = _estimate_displacement(ink)
    if displacement is None:
        return ink, gray
    columns, rows = np.meshgrid(*(np.arange(size, dtype=np.float32) for size in ink.shape[::-1]))
    straight_ink, straight_gray = (
        cv2.remap(image, columns, rows + displacement, cv2.INTER_CUBIC, None, cv2.BORDER_REPLICATE)
        for image in (ink, gray)
    )
    return straight_ink, straight_gray


def _estimate_displacement(ink: MatLike) -> MatLike | None:
    """Fits a polynomial in x and y to the local text slopes, and integrates it along x."""
    glyph_boxes = find_glyph_boxes(ink)
    if len(glyph_boxes) < _MIN_GLYPH_COUNT:
        return None
    glyph_height = float(np.median(glyph_boxes[:, 3]))
    tile_size = _TILE_SIZE * glyph_height
    tiles = _measure_tile_slopes(sample_glyph_pixels(ink, glyph_boxes), tile_size)
    if len(tiles) < _MIN_TILE_COUNT:
        return None
    positions, slopes = tiles[:, :2], tiles[:, 2]
    centre = (positions.min(axis=0) + positions.max(axis=0)) / 2
    radius = (np.ptp(positions, axis=0) + tile_size) / 2
    y, x = ((positions - centre) / radius).T
    terms = np.stack([np.ones_like(x), y, x, x * y, x * x], axis=1)
    weights = np.linalg.solve(terms.T @ terms + _RIDGE_PENALTY * np.eye(5), terms.T @ slopes)
    residual = np.square(slopes - terms @ weights).sum()
    if residual >= (1 - _MIN_EXPLAINED_SHARE) * np.square(slopes).sum():
        return None
    # Clipping stops the polynomial from diverging outside the text.
    y = np.clip((np.arange(ink.shape[0]) - centre[0]) / radius[0], -1, 1)[:, None]
    x = np.clip((np.arange(ink.shape[1]) - centre[1]) / radius[1], -1, 1)
    constant_part = weights[0] * x + weights[2] * x**2 / 2 + weights[4] * x**3 / 3
    linear_part = weights[1] * x + weights[3] * x**2 / 2
    displacement: MatLike = (radius[1] * (constant_part + y * linear_part)).astype(np.float32)
    return displacement if np.abs(displacement).max() > _MIN_DISPLACEMENT * glyph_height else None


def _measure_tile_slopes(points: MatLike, tile_size: float) -> MatLike:
    """Returns y, x and slope for each tile in which the (y, x) `points` form clear lines."""
    tile_rows, tile_columns = (points / tile_size).astype(int).T
    tile_ids = tile_rows * (tile_columns.max() + 1) + tile_columns
    tiles = []
    for tile_id in np.unique(tile_ids):
        tile_points = points[tile_ids == tile_id]
        if len(tile_points) < _MIN_TILE_POINT_COUNT or np.ptp(tile_points[:, 1]) < tile_size / 2:
            continue
        scores = np.array([score_alignment(tile_points, angle) for angle in _TILE_ANGLES])
        if scores.max() >= _MIN_PEAK_RATIO * scores.min() > 0:
            angle = np.average(_TILE_ANGLES, weights=np.maximum(scores - 0.8 * scores.max(), 0))
            tiles.append([*tile_points.mean(axis=0), np.tan(np.radians(angle))])
    return np.array(tiles)
