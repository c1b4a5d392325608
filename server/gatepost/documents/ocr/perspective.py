"""Finds the outline of a photographed sheet and removes its perspective."""

import cv2
import numpy as np
from cv2.typing import MatLike

_DETECTION_SIDE_LENGTH = 640
_MIN_SHEET_AREA_SHARE = 0.2
_MIN_QUADRILATERAL_FIT = 0.96
_MAX_OPPOSITE_SIDE_RATIO = 1.6
_MIN_EDGE_SUPPORT = 0.7
_MIN_EDGE_CONTRAST = 8
_CANNY_THRESHOLDS = ((30, 80), (10, 30))


def find_sheet_corners(rgb: MatLike) -> MatLike | None:
    """Returns the corners of the largest quadrilateral, clockwise from the top left."""
    scale = _DETECTION_SIDE_LENGTH / max(rgb.shape)
    if min(rgb.shape[:2]) * scale < 1:
        return None
    small = cv2.medianBlur(
        cv2.resize(rgb, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA), 5
    )
    min_area = _MIN_SHEET_AREA_SHARE * small.shape[0] * small.shape[1]
    candidates = []
    for low_threshold, high_threshold in _CANNY_THRESHOLDS:
        edges = cv2.dilate(
            cv2.Canny(small, low_threshold, high_threshold), np.ones((3, 3), np.uint8)
        )
        for contour in cv2.findContours(edges, cv2.RETR_LIST, cv2.CHAIN_APPROX_SIMPLE)[0]:
            hull = cv2.convexHull(contour)
            corners = _fit_quadrilateral(hull) if cv2.contourArea(hull) > min_area else None
            if corners is not None and _follows_edges(corners, small):
                candidates.append(corners)
    return max(candidates, key=cv2.contourArea) / scale if candidates else None


def rectify_sheet(rgb: MatLike, corners: MatLike) -> MatLike:
    """Returns the whole image with `corners` mapped to a rectangle.

    The image is not cropped, because the quadrilateral can be a table or a panel on the sheet.
    """
    top, right, bottom, left = _measure_sides(corners)
    width, height = round(max(top, bottom)), round(max(left, right))
    transform = cv2.getPerspectiveTransform(
        corners.astype(np.float32), _list_corners(width, height)
    )
    frame = cv2.perspectiveTransform(_list_corners(rgb.shape[1], rgb.shape[0])[None], transform)[0]
    max_margin = np.maximum(np.array(rgb.shape[1::-1]) - (width, height), 0)
    origin_x, origin_y = np.clip(-frame.min(axis=0), 0, max_margin).astype(int).tolist()
    extra_x, extra_y = (
        np.clip(frame.max(axis=0) - (width, height), 0, max_margin).astype(int).tolist()
    )
    translation = np.array([[1, 0, origin_x], [0, 1, origin_y], [0, 0, 1]])
    size = (origin_x + width + extra_x, origin_y + height + extra_y)
    return cv2.warpPerspective(
        rgb, translation @ transform, size, flags=cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE
    )


def _list_corners(width: int, height: int) -> MatLike:
    return np.array([[0, 0], [width, 0], [width, height], [0, height]], np.float32)


def _measure_sides(corners: MatLike) -> list[float]:
    return [float(length) for length in np.linalg.norm(np.roll(corners, -1, 0) - corners, axis=1)]


def _fit_quadrilateral(hull: MatLike) -> MatLike | None:
    polygon = cv2.approxPolyDP(hull, 0.02 * cv2.arcLength(hull, True), True)
    min_area = _MIN_QUADRILATERAL_FIT * cv2.contourArea(hull)
    if len(polygon) != 4 or cv2.contourArea(polygon) < min_area:
        return None
    points = polygon.reshape(4, 2).astype(np.float32)
    offsets = points - points.mean(axis=0)
    corners = points[np.argsort(np.arctan2(offsets[:, 1], offsets[:, 0]))]
    top, right, bottom, left = _measure_sides(corners)
    side_ratio = max(top / bottom, bottom / top, left / right, right / left)
    return corners if side_ratio <= _MAX_OPPOSITE_SIDE_RATIO else None


def _follows_edges(corners: MatLike, rgb: MatLike) -> bool:
    """Tests whether the colour changes in one direction across most of each side."""
    points = np.linspace(corners, np.roll(corners, -1, 0), 50)
    outward_offsets = 0.025 * (points - corners.mean(axis=0))
    inner_colours, outer_colours = (
        cv2.remap(
            rgb, samples[..., 0], samples[..., 1], cv2.INTER_NEAREST, None, cv2.BORDER_REPLICATE
        )
        for samples in np.array([points - outward_offsets, points + outward_offsets], np.float32)
    )
    differences = inner_colours.astype(int) - outer_colours
    is_edge = np.concatenate([differences, -differences], axis=2) >= _MIN_EDGE_CONTRAST
    return bool(is_edge.mean(axis=0).max(axis=1).min() >= _MIN_EDGE_SUPPORT)
