"""Finds the rows and cells of a table that has no vertical rules."""

from bisect import bisect
from collections.abc import Sequence
from itertools import chain, pairwise

from gatepost.documents.layout.geometry import Element, Word, list_words, merge_boxes
from gatepost.documents.layout.lines import find_gaps, measure_band_gap

# In multiples of the font size.
MAX_ROW_OFFSET = 0.35
_MAX_SINGLE_LINE_HEIGHT = 1.5
# In multiples of the gap between rows.
_MAX_LINE_GAP = 0.7

_Band = Sequence[Element]


def join_centred_bands(bands: Sequence[_Band], font_size: float) -> list[_Band]:
    """Joins the bands of each row whose wrapped and single-line cells are centred vertically."""
    rows: list[_Band] = []
    for group in _group_close_bands(bands):
        row = list(chain(*group))
        rows += [row] if _is_centred_row(row, font_size) else group
    return rows


def split_cells(band: _Band, boundaries: Sequence[float]) -> list[list[Word]]:
    """Returns the words on each side of the x coordinates in `boundaries`."""
    cells: list[list[Word]] = [[] for _ in range(len(boundaries) + 1)]
    for line in band:
        cells[bisect(boundaries, line.box.left)] += list_words([line])
    return cells


def find_column_boundaries(lines: Sequence[Element], font_size: float) -> list[float]:
    return [sum(gap) / 2 for gap in find_gaps(lines, font_size / 2)]


def _group_close_bands(bands: Sequence[_Band]) -> list[list[_Band]]:
    """Cell padding makes the gap between two rows wider than that between two lines of a cell."""
    gaps = [measure_band_gap(*pair) for pair in pairwise(bands)]
    row_gap = sorted(gaps)[len(gaps) * 3 // 4] if gaps else 0
    groups = [[bands[0]]]
    for gap, band in zip(gaps, bands[1:], strict=True):
        if gap >= _MAX_LINE_GAP * row_gap:
            groups.append([])
        groups[-1].append(band)
    return groups


def _is_centred_row(row: _Band, font_size: float) -> bool:
    cells = split_cells(row, find_column_boundaries(row, font_size))
    boxes = [merge_boxes(word.box for word in cell) for cell in cells if cell]
    centres = [box.centre_y for box in boxes]
    has_single_line_cell = any(box.height < _MAX_SINGLE_LINE_HEIGHT * font_size for box in boxes)
    return has_single_line_cell and max(centres) - min(centres) < MAX_ROW_OFFSET * font_size
