"""Separates text from its background, whatever the lighting and the colours."""

from collections import defaultdict

import cv2
import numpy as np
from cv2.typing import MatLike

from gatepost.documents.layout.rules import keep_long_runs

_MIN_EDGE_CONTRAST = 14
_MIN_BACKGROUND_AREA_SHARE = 0.04
_MAX_GLYPH_AREA_SHARE = 0.01
_MAX_COLOUR_DIFFERENCE = 30.0
_MIN_HOLE_AREA = 25
_MIN_PANEL_FILL_RATIO = 0.6
_MIN_TEXT_ASPECT_RATIO = 1.6
# Differences below this are paper texture and sensor noise, so they are not amplified.
_MIN_CONTRAST = 48
_NOISE_LEVEL = 46
_INK_LEVEL = 150
# In pixels. A blurred word is one unbroken run, so a horizontal rule must be longer than that.
_MIN_RULE_WIDTH = 160
_MIN_RULE_HEIGHT = 70


def extract_ink(rgb: MatLike) -> MatLike:
    """Returns 255 for text and 0 for background.

    The absolute difference from the background treats light text on colour like dark on white.
    """
    difference = cv2.cvtColor(cv2.absdiff(rgb, _estimate_background(rgb)), cv2.COLOR_RGB2GRAY)
    peak = cv2.dilate(difference, np.ones((15, 31), np.uint8))
    contrast = np.maximum(cv2.blur(peak, (15, 7)), _MIN_CONTRAST)
    levels = np.interp(np.arange(256), (_NOISE_LEVEL, 235), (0, 255))
    return cv2.LUT(cv2.divide(difference, contrast, scale=255), levels.astype(np.uint8))


def remove_rules(ink: MatLike) -> MatLike:
    """Erases table rules, underlines, folds and sheet edges, which Tesseract reads as glyphs."""
    horizontal_rules = keep_long_runs(
        cv2.dilate(ink, np.ones((3, 1), np.uint8)), _MIN_RULE_WIDTH, 1
    )
    vertical_rules = keep_long_runs(cv2.dilate(ink, np.ones((1, 3), np.uint8)), 1, _MIN_RULE_HEIGHT)
    rules = cv2.convertScaleAbs(cv2.max(horizontal_rules, vertical_rules), alpha=1.3)
    # The strokes of a large title are as long as a rule, but thicker.
    strokes = cv2.dilate(threshold_ink(keep_long_runs(ink, 7, 7)), np.ones((7, 7), np.uint8))
    return cv2.subtract(ink, cv2.subtract(rules, strokes))


def threshold_ink(ink: MatLike) -> MatLike:
    return cv2.threshold(ink, _INK_LEVEL, 255, cv2.THRESH_BINARY)[1]


def find_glyph_boxes(ink: MatLike) -> MatLike:
    """Returns left, top, width and height of each component that could be a glyph or a word."""
    stats = cv2.connectedComponentsWithStats(threshold_ink(ink))[2][1:]
    short_sides, long_sides = stats[:, 2:4].min(axis=1), stats[:, 2:4].max(axis=1)
    has_glyph_size = (short_sides >= 3) & (long_sides >= 7) & (short_sides <= max(ink.shape) / 6)
    has_glyph_shape = (long_sides <= 7 * short_sides) & (stats[:, 4] > short_sides * long_sides / 7)
    boxes: MatLike = stats[has_glyph_size & has_glyph_shape, :4]
    return boxes


def _estimate_background(rgb: MatLike) -> MatLike:
    """Replaces each pixel with the colour of the nearest pixel of paper or of a coloured panel."""
    small = _shrink_image(rgb, max(rgb.shape) // 2)
    is_background = _find_background(small) > 0
    if not is_background.any():
        return np.full_like(rgb, 255)
    labels = cv2.distanceTransformWithLabels(
        (~is_background).astype(np.uint8), cv2.DIST_L2, 3, labelType=cv2.DIST_LABEL_PIXEL
    )[1]
    background: MatLike = small[is_background].take(labels.astype(int) - 1, axis=0)
    return cv2.resize(background, rgb.shape[1::-1])


def _find_background(rgb: MatLike) -> MatLike:
    """Masks the smooth regions that are large, surround text or have the paper's colour."""
    gradient = cv2.morphologyEx(rgb, cv2.MORPH_GRADIENT, np.ones((3, 3), np.uint8))
    gradient = cv2.cvtColor(gradient, cv2.COLOR_RGB2GRAY)
    max_gradient = max(_MIN_EDGE_CONTRAST, 2.5 * float(np.percentile(gradient[::4, ::4], 30)))
    smooth_mask = cv2.threshold(gradient, max_gradient, 255, cv2.THRESH_BINARY_INV)[1]
    label_count, labels = cv2.connectedComponents(smooth_mask)
    contours, hierarchy = cv2.findContours(smooth_mask, cv2.RETR_CCOMP, cv2.CHAIN_APPROX_SIMPLE)
    child_indexes: dict[int, list[int]] = defaultdict(list)
    for index in range(len(contours)):
        child_indexes[int(hierarchy[0, index, 3])].append(index)
    label_mask = np.zeros(label_count, np.uint8)
    paper_mask = cv2.bitwise_and(smooth_mask, _match_prevailing_colour(rgb))
    for index in child_indexes[-1]:
        outline, holes = contours[index], [contours[child] for child in child_indexes[index]]
        is_large = cv2.contourArea(outline) >= _MIN_BACKGROUND_AREA_SHARE * gradient.size
        if is_large or _is_text_panel(outline, holes):
            x, y = outline.reshape(-1, 2)[0]
            label_mask[labels[y, x]] = 255
            # Text on a badge or banner often has the paper's colour.
            max_glyph_area = _MAX_GLYPH_AREA_SHARE * gradient.size
            glyphs = [hole for hole in holes if cv2.contourArea(hole) < max_glyph_area]
            cv2.drawContours(paper_mask, glyphs, -1, (0,), cv2.FILLED)
    return cv2.bitwise_or(label_mask.take(labels.astype(int)), paper_mask)


def _match_prevailing_colour(rgb: MatLike) -> MatLike:
    """Returns a mask of the pixels that have the median colour of a wide area around them."""
    medians = cv2.medianBlur(_shrink_image(rgb, 250, cv2.INTER_NEAREST), 55)
    difference = cv2.absdiff(rgb, cv2.resize(medians, rgb.shape[1::-1]))
    return cv2.inRange(difference, np.zeros(3), np.full(3, _MAX_COLOUR_DIFFERENCE))


def _shrink_image(image: MatLike, side_length: int, interpolation: int = cv2.INTER_AREA) -> MatLike:
    size = [max(1, length * side_length // max(image.shape)) for length in image.shape[1::-1]]
    return cv2.resize(image, size, interpolation=interpolation)


def _is_text_panel(outline: MatLike, holes: list[MatLike]) -> bool:
    """Distinguishes a banner, cell or chat bubble from the inside of a large glyph."""
    _, _, width, height = cv2.boundingRect(outline)
    holes = [hole for hole in holes if cv2.contourArea(hole) >= _MIN_HOLE_AREA]
    if not holes or cv2.contourArea(outline) < _MIN_PANEL_FILL_RATIO * width * height:
        return False
    _, _, text_width, text_height = cv2.boundingRect(np.vstack(holes))
    is_wide = width > height and text_width >= _MIN_TEXT_ASPECT_RATIO * text_height
    # No glyph has more than two counters, and a counter is convex.
    has_ragged_hole = any(
        cv2.contourArea(hole) < 0.8 * cv2.contourArea(cv2.convexHull(hole)) for hole in holes
    )
    return is_wide or len(holes) > 2 or has_ragged_hole
