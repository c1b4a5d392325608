"""Runs the Tesseract program. Images pass through pipes, so none is written to disk."""

import csv
import os
import re
import statistics
import subprocess
from collections.abc import Sequence
from io import BytesIO, StringIO
from itertools import groupby, pairwise
from operator import itemgetter

from cv2.typing import MatLike
from PIL import Image

from gatepost.documents import limits
from gatepost.documents.layout.geometry import Word, create_text_box, get_median_font_size
from gatepost.documents.layout.lines import MIN_GUTTER_WIDTH
from gatepost.documents.text import normalise_line

PAGE_SEGMENTATION = 3
LINE_SEGMENTATION = 7

# Glyph heights in multiples of the font size.
_ASCENDER_HEIGHT = 0.72
_X_HEIGHT = 0.53
_DESCENDER_DEPTH = 0.2
_X_HEIGHT_WORD = re.compile(r"[acegmnopqrsuvwxyz.,:;-]+")
_DESCENDER = re.compile(r"[gjpqy(),;@\[\]]")


def recognise_words(images: Sequence[MatLike], segmentation_mode: int) -> list[list[Word]]:
    """Returns the words in each of `images`, which hold dark text on a light background."""
    first_page, *other_pages = map(Image.fromarray, images)
    tiff_file = BytesIO()
    first_page.save(tiff_file, "TIFF", save_all=True, append_images=other_pages)
    command = ["tesseract", "stdin", "stdout", "--psm", str(segmentation_mode), "--dpi", "200"]
    output = subprocess.run(
        [*command, "-c", "tessedit_do_invert=0", "-c", "textord_tabfind_vertical_text=0", "tsv"],
        input=tiff_file.getvalue(),
        capture_output=True,
        check=True,
        timeout=limits.READ_TIMEOUT_SECONDS,
        # OpenMP threads make Tesseract over ten times slower on a busy host.
        env={**os.environ, "OMP_THREAD_LIMIT": "1"},
    ).stdout.decode()
    rows = csv.DictReader(StringIO(output), delimiter="\t", quoting=csv.QUOTE_NONE, restval="")
    word_rows = [row for row in rows if normalise_line(row["text"])]
    get_line_id = itemgetter("page_num", "block_num", "par_num", "line_num")
    pages: list[list[Word]] = [[] for _ in images]
    for (page_number, *_), line_rows in groupby(word_rows, key=get_line_id):
        for segment in _split_at_gutters([_parse_word(row) for row in line_rows]):
            pages[int(page_number) - 1] += _align_words(segment)
    return pages


def _parse_word(row: dict[str, str]) -> Word:
    left, top, width, height = (int(row[name]) for name in ("left", "top", "width", "height"))
    text = normalise_line(row["text"])
    ascent = _X_HEIGHT if _X_HEIGHT_WORD.fullmatch(text) else _ASCENDER_HEIGHT
    descent = _DESCENDER_DEPTH if _DESCENDER.search(text) else 0
    font_size = max(height, 1) / (ascent + descent)
    box = create_text_box(left, left + width, top + ascent * font_size, font_size)
    return Word(text, box, font_size, confidence=max(float(row["conf"]), 0) / 100)


def _split_at_gutters(words: list[Word]) -> list[list[Word]]:
    """One Tesseract line can cross table cells that have different baselines."""
    min_gap = MIN_GUTTER_WIDTH * get_median_font_size(words)
    segments = [[words[0]]]
    for previous, word in pairwise(words):
        if word.box.left - previous.box.right > min_gap:
            segments.append([])
        segments[-1].append(word)
    return segments


def _align_words(words: list[Word]) -> list[Word]:
    """Gives each word the median size and baseline of its neighbours: single boxes are noisy."""
    reference_words = [word for word in words if any(map(str.isalnum, word.text))] or words
    aligned_words = []
    for word in words:
        neighbours = sorted(
            reference_words, key=lambda other: -word.box.measure_horizontal_overlap(other.box)
        )[:5]
        font_size = statistics.median_low(other.font_size for other in neighbours)
        bottom = statistics.median(other.box.bottom for other in neighbours)
        box = word.box._replace(top=bottom - 0.8 * font_size, bottom=bottom)
        aligned_words.append(Word(word.text, box, font_size, confidence=word.confidence))
    return aligned_words
