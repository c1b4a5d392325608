"""Reads the text of one page image."""

from dataclasses import dataclass

import cv2
import numpy as np
from cv2.typing import MatLike
from PIL import Image

from gatepost.documents.layout.geometry import Word, list_words
from gatepost.documents.layout.page import arrange_page
from gatepost.documents.model import TextBlock
from gatepost.documents.ocr.chat import read_chat, remove_status_bar, remove_timestamps
from gatepost.documents.ocr.corrections import correct_words
from gatepost.documents.ocr.curvature import straighten_lines
from gatepost.documents.ocr.font_weight import mark_bold_words
from gatepost.documents.ocr.ink import extract_ink, find_glyph_boxes, remove_rules
from gatepost.documents.ocr.perspective import find_sheet_corners, rectify_sheet
from gatepost.documents.ocr.plausibility import has_implausible_value
from gatepost.documents.ocr.quality import count_confident_characters, is_poor_page, remove_noise
from gatepost.documents.ocr.second_pass import reread_uncertain_lines
from gatepost.documents.ocr.shear import remove_shear
from gatepost.documents.ocr.skew import measure_text_angle, rotate_image
from gatepost.documents.ocr.tesseract import PAGE_SEGMENTATION, recognise_words

_MIN_GLYPH_COUNT = 3
_MIN_GLYPH_SIZE = 13
_TARGET_GLYPH_SIZE = 18
_MAX_UPSCALED_PIXELS = 7_000_000
_MAX_UPSCALE_FACTOR = 2
_MIN_UPRIGHT_CONFIDENT_SHARE = 0.35
_MIN_SCREENSHOT_FLAT_SHARE = 0.4


@dataclass(frozen=True)
class OcrPage:
    blocks: list[TextBlock]
    # True if the page holds text that was not read reliably.
    is_poor: bool = False
    # The anticlockwise multiple of 90 degrees that makes the image upright.
    rotation: int = 0


def recognise_page(image: Image.Image) -> OcrPage:
    """Reads an RGB `image` at any angle. Thread-safe."""
    page = _flatten_page(np.asarray(image))
    if page is None:
        return OcrPage([])
    ink, gray, angle = page
    words, is_inverted = _recognise_with_orientation(ink)
    if is_inverted:
        gray, ink = cv2.rotate(gray, cv2.ROTATE_180), cv2.rotate(ink, cv2.ROTATE_180)
    lines = reread_uncertain_lines(words, gray, ink)
    text_lines = mark_bold_words(remove_noise(lines), ink)
    if not count_confident_characters(list_words(text_lines)):
        return OcrPage([], is_poor_page(lines))
    words, gray = remove_shear(text_lines, gray)
    # Without the noise, and across line ends, words have new neighbours to be corrected from.
    words = correct_words(words)
    chat_blocks = None
    if _is_screenshot(image, angle):
        words = remove_status_bar(words, width=gray.shape[1], height=gray.shape[0])
        chat_blocks = read_chat(words)
    if chat_blocks:
        # Send times are too small to read reliably, and a wrong one changes no item.
        lines = remove_timestamps(lines)
    blocks = chat_blocks or arrange_page(words, gray)
    is_poor = is_poor_page(lines) or has_implausible_value(
        "\n".join(block.text for block in blocks)
    )
    return OcrPage(blocks, is_poor, rotation=(90 * round(angle / 90) + 180 * is_inverted) % 360)


def _flatten_page(rgb: MatLike) -> tuple[MatLike, MatLike, float] | None:
    """Returns level ink and gray images and the angle removed, or None if `rgb` has no glyphs."""
    if (corners := find_sheet_corners(rgb)) is not None:
        rgb = rectify_sheet(rgb, corners)
    ink = extract_ink(rgb)
    glyph_boxes = find_glyph_boxes(ink)
    if len(glyph_boxes) < _MIN_GLYPH_COUNT:
        return None
    angle = measure_text_angle(ink, glyph_boxes)
    level_rgb = rotate_image(_upscale_small_text(rgb, glyph_boxes), angle)
    ink = ink if level_rgb is rgb else extract_ink(level_rgb)
    ink, gray = straighten_lines(ink, cv2.cvtColor(level_rgb, cv2.COLOR_RGB2GRAY))
    return remove_rules(ink), gray, angle


def _upscale_small_text(rgb: MatLike, glyph_boxes: MatLike) -> MatLike:
    glyph_size = float(np.median(glyph_boxes[:, 2:].max(axis=1)))
    max_scale = (_MAX_UPSCALED_PIXELS / (rgb.shape[0] * rgb.shape[1])) ** 0.5
    scale = min(_TARGET_GLYPH_SIZE / glyph_size, max_scale, _MAX_UPSCALE_FACTOR)
    if glyph_size >= _MIN_GLYPH_SIZE or scale <= 1:
        return rgb
    return cv2.resize(rgb, None, fx=scale, fy=scale, interpolation=cv2.INTER_CUBIC)


def _recognise_with_orientation(ink: MatLike) -> tuple[list[Word], bool]:
    """Returns the words, and whether they come from `ink` rotated by 180 degrees."""
    words = _recognise_ink(ink)
    confident_count = count_confident_characters(words)
    if confident_count >= _MIN_UPRIGHT_CONFIDENT_SHARE * sum(len(word.text) for word in words):
        return words, False
    inverted_words = _recognise_ink(cv2.rotate(ink, cv2.ROTATE_180))
    is_inverted = count_confident_characters(inverted_words) > confident_count
    return (inverted_words if is_inverted else words), is_inverted


def _recognise_ink(ink: MatLike) -> list[Word]:
    return correct_words(recognise_words([cv2.bitwise_not(ink)], PAGE_SEGMENTATION)[0])


def _is_screenshot(image: Image.Image, angle: float) -> bool:
    """A screenshot is level, and unlike a photo has large areas of exactly one colour."""
    level_counts = sorted(image.convert("L").histogram())
    flat_share = sum(level_counts[-3:]) / sum(level_counts)
    return abs(angle) < 1 and flat_share >= _MIN_SCREENSHOT_FLAT_SHARE
