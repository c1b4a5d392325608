"""Extracts the positioned words of a PDF page."""

import ctypes
import math
import re
import statistics
from dataclasses import replace

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_raw

from gatepost.documents.layout.geometry import Box, Word, create_text_box
from gatepost.documents.text import normalise_line

_ROTATION_SAMPLE_COUNT = 40
# In multiples of the font size.
_MAX_FRAGMENT_GAP = 0.1
_MAX_SUPERSCRIPT_GAP = 0.3
# PDFium reports a hyphen at the end of a line as U+0002, with no line break after it.
_WORD = re.compile(r"[^\s\x02]+\x02?")
_ORDINAL_SUFFIX = re.compile(r"(?:st|nd|rd|th)\b")
# Symbol fonts such as Wingdings map their bullets to the private use area.
_SYMBOL_BULLET = re.compile("^[\uf000-\uf0ff]$")
_UNMAPPED_GLYPH = re.compile("[\x00\x01\x03-\x08\x0e-\x1f\ue000-\uf8ff\ufffd]")
_MAX_UNMAPPED_SHARE = 0.2


def measure_text_rotation(text_page: pdfium.PdfTextPage) -> int | None:
    """Returns the page rotation that makes most text upright, or None if there is little text."""
    character_count = text_page.count_chars()
    if character_count < _ROTATION_SAMPLE_COUNT:
        return None
    indexes = range(0, character_count, character_count // _ROTATION_SAMPLE_COUNT)
    angles = [math.degrees(pdfium_raw.FPDFText_GetCharAngle(text_page, index)) for index in indexes]
    return statistics.mode(-90 * round(angle / 90) % 360 for angle in angles)


def extract_words(
    text_page: pdfium.PdfTextPage, converter: pdfium.PdfPosConv, scale: float
) -> list[Word]:
    """Returns words in bitmap coordinates, or none if the fonts have no Unicode mapping."""
    handle = text_page.raw
    text = "".join(
        chr(min(pdfium_raw.FPDFText_GetUnicode(handle, index), 0x10FFFF))
        for index in range(text_page.count_chars())
    )
    if len(_UNMAPPED_GLYPH.findall(text)) > _MAX_UNMAPPED_SHARE * len(text):
        return []
    words: list[Word] = []
    for match in _WORD.finditer(text):
        word = _create_word(text_page, match, converter, scale)
        if words and _is_fragment(words[-1], word):
            box = words[-1].box._replace(right=word.box.right)
            words[-1] = replace(words[-1], text=words[-1].text + word.text, box=box)
        elif word.text:
            words.append(word)
    return words


def convert_box(bounds: tuple[float, float, float, float], converter: pdfium.PdfPosConv) -> Box:
    """Converts `bounds` (left, bottom, right, top in PDF units) to bitmap coordinates."""
    xs, ys = zip(converter.to_bitmap(*bounds[:2]), converter.to_bitmap(*bounds[2:]), strict=True)
    return Box(min(xs), min(ys), max(xs), max(ys))


def _create_word(
    text_page: pdfium.PdfTextPage, match: re.Match[str], converter: pdfium.PdfPosConv, scale: float
) -> Word:
    handle, index = text_page.raw, match.start()
    origin_x, origin_y, matrix = ctypes.c_double(), ctypes.c_double(), pdfium_raw.FS_MATRIX()
    pdfium_raw.FPDFText_GetCharOrigin(handle, index, origin_x, origin_y)
    pdfium_raw.FPDFText_GetMatrix(handle, index, matrix)
    font_name = ctypes.create_string_buffer(128)
    pdfium_raw.FPDFText_GetFontInfo(handle, index, font_name, len(font_name), None)
    nominal_size = abs(pdfium_raw.FPDFText_GetFontSize(handle, index))
    font_size = max(nominal_size * math.hypot(matrix.c, matrix.d) * scale, 1)
    left, baseline = converter.to_bitmap(origin_x.value, origin_y.value)
    right = convert_box(text_page.get_charbox(match.end() - 1, loose=True), converter).right
    return Word(
        text=_SYMBOL_BULLET.sub("•", normalise_line(match[0].replace("\x02", "-"))),
        box=create_text_box(min(left, right), max(left + 1, right), baseline, font_size),
        font_size=font_size,
        is_bold=b"bold" in font_name.value.lower(),
    )


def _is_fragment(previous: Word, word: Word) -> bool:
    """PDFium can break a word where the baseline shifts, as for the superscript in "22nd"."""
    is_suffix = previous.text[-1].isdigit() and _ORDINAL_SUFFIX.match(word.text)
    max_gap = (_MAX_SUPERSCRIPT_GAP if is_suffix else _MAX_FRAGMENT_GAP) * previous.font_size
    return (
        abs(word.box.left - previous.box.right) < max_gap
        and previous.box.measure_vertical_overlap(word.box) > 0
    )
