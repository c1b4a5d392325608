"""Builds paragraphs, headings and table rows in the same form for every file format."""

import re
from collections.abc import Iterator, Sequence
from itertools import groupby

from gatepost.documents.model import BlockKind, TextBlock
from gatepost.documents.text import (
    LIST_MARKER_PATTERN,
    has_date,
    has_description,
    normalise_line,
    remove_urls,
    starts_with_date,
)

_DEFAULT_HEADING_SIZE = 1.3
_MIN_ARTICLE_WORD_COUNT = 25
_MAX_DATA_CELL_WORD_COUNT = 80
_TABBED_LIST_MARKER = re.compile(rf"^\t*({LIST_MARKER_PATTERN})\t+")
# The plain-text form of an HTML mail marks bold text with asterisks.
_BOLD_TEXT = re.compile(r"(?<![\w*])\*(?=\S)([^*\n]{1,200})(?<=\S)\*(?![\w*])")
_IMAGE_PLACEHOLDER = re.compile(r"\[cid:[^\]\s]{1,200}\]")


def create_heading(text: str) -> TextBlock:
    """Returns a heading for a format that marks headings but gives no font size."""
    return TextBlock(text, "heading", _DEFAULT_HEADING_SIZE)


def create_table_row(cells: Sequence[str], ocr_confidence: float | None = None) -> TextBlock:
    text = "\t".join(normalise_line(cell) for cell in cells)
    return TextBlock(text, "table_row", ocr_confidence=ocr_confidence)


def is_layout_row(cells: Sequence[str]) -> bool:
    """Tests whether `cells` are independent articles, as opposed to the fields of one record."""
    word_counts = [len(remove_urls(cell).split()) for cell in cells]
    return (
        len(cells) < 2
        or word_counts[0] >= _MIN_ARTICLE_WORD_COUNT
        or max(word_counts) > _MAX_DATA_CELL_WORD_COUNT
        or all(map(_is_dated_entry, cells))
    )


def _is_dated_entry(cell: str) -> bool:
    return has_date(cell) and has_description(cell) and not starts_with_date(cell.strip())


def split_blocks(text: str) -> list[TextBlock]:
    """Returns one block per paragraph, "# " heading and tab-separated row of `text`."""
    text = _IMAGE_PLACEHOLDER.sub("", _BOLD_TEXT.sub(r"\1", text))
    lines = [_TABBED_LIST_MARKER.sub(r"\1 ", line) for line in text.split("\n")]
    blocks: list[TextBlock] = []
    for kind, pairs in groupby(_classify_lines(lines), key=lambda pair: pair[0]):
        group = [line for _, line in pairs]
        if kind == "text":
            blocks.append(TextBlock("\n".join(line.strip() for line in group)))
        elif kind == "heading":
            blocks += [create_heading(line.removeprefix("# ")) for line in group]
        elif kind == "table_row":
            blocks += [create_table_row(line.split("\t")) for line in group]
    return blocks


def _classify_lines(lines: Sequence[str]) -> Iterator[tuple[BlockKind | None, str]]:
    """A line with one filled cell is a row only if it has the columns of the row above it."""
    row_tab_count = None
    for line in lines:
        if not line.strip():
            yield None, line
        elif "\t" in line.strip() or line.count("\t") == row_tab_count:
            row_tab_count = line.count("\t")
            yield "table_row", line
        else:
            row_tab_count = None
            yield ("heading" if line.startswith("# ") else "text"), line
