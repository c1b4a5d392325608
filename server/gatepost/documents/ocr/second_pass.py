"""Reads again, one at a time, the lines that the whole-page pass missed or was unsure of."""

from bisect import bisect
from collections.abc import Sequence
from dataclasses import replace
from itertools import accumulate

import cv2
import numpy as np
from cv2.typing import MatLike

from gatepost.documents.layout.geometry import Box, Line, Word, get_median_font_size, list_words
from gatepost.documents.layout.lines import group_lines
from gatepost.documents.ocr.corrections import correct_words
from gatepost.documents.ocr.ink import find_glyph_boxes, threshold_ink
from gatepost.documents.ocr.quality import is_confident, is_doubtful, is_text_line
from gatepost.documents.ocr.tesseract import LINE_SEGMENTATION, recognise_words
from gatepost.documents.ocr.voting import merge_readings

# The total width of the lines to read again, in multiples of their font size.
_MAX_TOTAL_WIDTH = 600
_MAX_UNREAD_GLYPH_COUNT = 600
# In multiples of the font size.
_MEAN_GLYPH_HEIGHT = 0.65
# In pixels.
_MIN_GLYPH_HEIGHT = 9
_TARGET_FONT_SIZE = 36
# Widening separates the strokes of "11" and of condensed type.
_INK_STRETCH = 1.25
_BORDER_WIDTH = 12
_MIN_PROSE_CONFIDENCE = 0.7
_MAX_DOUBTFUL_SIZE_RATIO = 1.8


def reread_uncertain_lines(words: Sequence[Word], gray: MatLike, ink: MatLike) -> list[Line]:
    """Returns all lines. A glyph that no pass could read is a word with empty text."""
    words = _remove_unreliable_words(words)
    lines = group_lines([*words, *_find_unread_glyphs(words, ink)])
    uncertain_lines = _select_uncertain_lines(lines)
    if not uncertain_lines:
        return lines
    crops = [(line, *crop) for line in uncertain_lines for crop in _crop_line(line, gray, ink)]
    results = recognise_words([image for _, _, image in crops], LINE_SEGMENTATION)
    readings = {line: [[word for word in line.words if word.text]] for line in uncertain_lines}
    for (line, box, image), result in zip(crops, results, strict=True):
        readings[line].append([_map_to_page(word, box, image) for word in correct_words(result)])
    merged_words = [
        word for line in lines for word in merge_readings(readings.get(line, [])) or line.words
    ]
    return group_lines(merged_words)


def _remove_unreliable_words(words: Sequence[Word]) -> list[Word]:
    """Removes noise, and doubtful words whose boxes include a picture or a frame."""
    max_font_size = _MAX_DOUBTFUL_SIZE_RATIO * get_median_font_size(words)
    words = [word for word in words if word.font_size <= max_font_size or not is_doubtful(word)]
    return list_words(line for line in group_lines(words) if is_text_line(line))


def _select_uncertain_lines(lines: Sequence[Line]) -> list[Line]:
    uncertain_lines = sorted(filter(_is_uncertain, lines), key=_get_priority, reverse=True)
    total_widths = accumulate(line.box.width / line.font_size + 2 for line in uncertain_lines)
    return uncertain_lines[: bisect(list(total_widths), _MAX_TOTAL_WIDTH)]


def _find_unread_glyphs(words: Sequence[Word], ink: MatLike) -> list[Word]:
    is_read = np.zeros(ink.shape, bool)
    for word in words:
        is_read[_get_slices(_pad_box(word.box, word.font_size, ink))] = True
    boxes = [
        Box(left, top, left + width, top + height)
        for left, top, width, height in find_glyph_boxes(ink).tolist()
        if height >= _MIN_GLYPH_HEIGHT and not is_read[top + height // 2, left + width // 2]
    ]
    boxes = sorted(boxes, key=lambda box: box.area)[-_MAX_UNREAD_GLYPH_COUNT:]
    return [Word("", box, box.height / _MEAN_GLYPH_HEIGHT, confidence=0) for box in boxes]


def _is_uncertain(line: Line) -> bool:
    if any(map(str.isalnum, line.text)):
        return any(map(_is_uncertain_word, line.words))
    return len(line.words) > 1 or line.box.width > 1.5 * line.box.height


def _is_uncertain_word(word: Word) -> bool:
    if any(map(str.isdigit, word.text)):
        return not is_confident(word)
    return word.text != "•" and (word.confidence or 0) < _MIN_PROSE_CONFIDENCE


def _get_priority(line: Line) -> tuple[bool, float]:
    return any(map(str.isdigit, line.text)), line.box.area


def _pad_box(box: Box, font_size: float, image: MatLike) -> Box:
    return Box(
        max(0, int(box.left - 0.3 * font_size)),
        max(0, min(int(box.top - 0.2 * font_size), image.shape[0] - 1)),
        min(image.shape[1], int(box.right + 0.3 * font_size) + 1),
        min(image.shape[0], int(box.bottom + 0.25 * font_size) + 1),
    )


def _get_slices(box: Box) -> tuple[slice, slice]:
    return slice(int(box.top), int(box.bottom)), slice(int(box.left), int(box.right))


def _crop_line(line: Line, gray: MatLike, ink: MatLike) -> list[tuple[Box, MatLike]]:
    """Returns two independent renderings of `line`: from the photo itself, and from its ink."""
    box = _pad_box(line.box, line.font_size, gray)
    gray_crop, ink_crop = gray[_get_slices(box)], ink[_get_slices(box)]
    background_level = float(np.median(gray_crop[ink_crop <= ink_crop.mean()]))
    text_level = cv2.mean(gray_crop, threshold_ink(ink_crop))[0]
    levels = (gray_crop - text_level) / (background_level - text_level or 1)
    scale = min(_TARGET_FONT_SIZE / line.font_size, 3)
    return [
        (box, _scale_crop(np.clip(255 * levels, 0, 255).astype(np.uint8), scale, scale)),
        (box, _scale_crop(cv2.bitwise_not(ink_crop), scale * _INK_STRETCH, scale)),
    ]


def _scale_crop(crop: MatLike, scale_x: float, scale_y: float) -> MatLike:
    size = (int(crop.shape[1] * scale_x) + 1, int(crop.shape[0] * scale_y) + 1)
    interpolation = cv2.INTER_AREA if scale_x < 1 else cv2.INTER_CUBIC
    resized = cv2.resize(crop, size, interpolation=interpolation)
    return np.pad(resized, _BORDER_WIDTH, constant_values=255)


def _map_to_page(word: Word, crop_box: Box, image: MatLike) -> Word:
    scale_x = crop_box.width / (image.shape[1] - 2 * _BORDER_WIDTH)
    scale_y = crop_box.height / (image.shape[0] - 2 * _BORDER_WIDTH)
    left, top, right, bottom = (coordinate - _BORDER_WIDTH for coordinate in word.box)
    box = Box(
        crop_box.left + left * scale_x,
        crop_box.top + top * scale_y,
        crop_box.left + right * scale_x,
        crop_box.top + bottom * scale_y,
    )
    return replace(word, box=box, font_size=word.font_size * scale_y)
