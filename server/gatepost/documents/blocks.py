"""Builds headings and table rows in the same form for every file format."""

from collections.abc import Sequence

from gatepost.documents.model import TextBlock
from gatepost.documents.text import normalise_line, remove_urls

_DEFAULT_HEADING_SIZE = 1.3
_MIN_ARTICLE_WORD_COUNT = 25
_MAX_DATA_CELL_WORD_COUNT = 80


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
    )
