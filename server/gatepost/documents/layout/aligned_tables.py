"""Distinguishes a table without ruling lines from columns of text, and reads it by row."""

import statistics
from collections.abc import Sequence

from gatepost.documents.blocks import create_table_row
from gatepost.documents.layout.geometry import (
    Element,
    Line,
    Region,
    Word,
    get_mean_confidence,
    list_words,
)
from gatepost.documents.layout.gutters import Gutter
from gatepost.documents.layout.lines import group_bands
from gatepost.documents.layout.paragraphs import join_cell_text
from gatepost.documents.layout.table_rows import MAX_ROW_OFFSET, find_column_boundaries, split_cells
from gatepost.documents.model import TextBlock
from gatepost.documents.text import (
    has_date,
    has_date_time_or_amount,
    has_description,
    is_mid_sentence,
    starts_with_date,
)

_MIN_PROSE_WORD_COUNT = 4
_MIN_PROSE_LOWERCASE_SHARE = 0.25
_MIN_ALIGNED_SHARE = 0.7
_MIN_HEADING_SIZE_RATIO = 1.2

_Bands = Sequence[Sequence[Element]]
_Row = list[list[Word]]


def is_aligned_table(bands: _Bands, gutter: Gutter, font_size: float) -> bool:
    if any(isinstance(element, Region) for band in bands for element in band):
        return False
    sides = [gutter.split_elements(sorted(band, key=lambda line: line.box)) for band in bands]
    if any(min(len(group_bands(left)), len(group_bands(right))) > 2 for left, right in sides):
        return False
    pairs = [(_merge_lines(left), _merge_lines(right)) for left, right in sides if left and right]
    if statistics.fmean(_are_aligned(*pair) for pair in pairs) < _MIN_ALIGNED_SHARE:
        return False
    if _are_parallel_entries(pairs):
        return False
    left_lines, right_lines = zip(*pairs, strict=True)
    if statistics.fmean(_is_row_label(line.text) for line in left_lines) >= 0.5:
        return True
    if len(pairs) > 1 and statistics.fmean(_is_value(line.text) for line in right_lines) > 0.5:
        return True
    has_headings = all(line.font_size > _MIN_HEADING_SIZE_RATIO * font_size for line in pairs[0])
    return len(pairs) > 1 and not (has_headings or _is_prose(left_lines) or _is_prose(right_lines))


def read_aligned_table(bands: _Bands, font_size: float) -> list[TextBlock]:
    # A row with fewer cells than most may have one that spans a gutter.
    min_cell_count = statistics.median_low(len(band) for band in bands if len(band) > 1)
    lines = [line for band in bands if len(band) >= min_cell_count for line in band]
    boundaries = find_column_boundaries(lines, font_size)
    rows: list[_Row] = []
    for band in bands:
        row = split_cells(band, boundaries)
        if rows and _is_wrapped_row(rows[-1], row):
            rows[-1] = [above + below for above, below in zip(rows[-1], row, strict=True)]
        elif rows and not row[0] and has_date(join_cell_text(rows[-1][0])):
            # A diary prints each date once, beside the first of that day's entries.
            rows.append([rows[-1][0], *row[1:]])
        else:
            rows.append(row)
    return [create_row_block(row) for row in rows]


def create_row_block(cells: Sequence[Sequence[Word]]) -> TextBlock:
    confidence = get_mean_confidence(word for cell in cells for word in cell)
    return create_table_row([join_cell_text(cell) for cell in cells], confidence)


def _merge_lines(elements: Sequence[Element]) -> Line:
    return Line(tuple(list_words(elements)))


def _are_aligned(left: Line, right: Line) -> bool:
    offsets = (left.box.top - right.box.top, left.box.centre_y - right.box.centre_y)
    return min(map(abs, offsets)) < MAX_ROW_OFFSET * left.font_size


def _is_value(text: str) -> bool:
    return has_date_time_or_amount(text) and not has_description(text)


def _is_row_label(text: str) -> bool:
    return text.endswith(":") or (has_date(text) and not has_description(text))


def _are_parallel_entries(pairs: Sequence[tuple[Line, Line]]) -> bool:
    """Detects two diaries, or two events' details, that are printed side by side."""
    dated_pairs = [(left.text, right.text) for left, right in pairs if has_date(left.text)]
    is_diary = len(dated_pairs) > len(pairs) / 2
    parallel_count = sum(
        has_date(right)
        and starts_with_date(left) == starts_with_date(right)
        and (has_description(left) or not is_diary)
        for left, right in dated_pairs
    )
    return parallel_count >= max(len(dated_pairs) / 2, 1)


def _is_prose(lines: Sequence[Line]) -> bool:
    return (
        statistics.median(len(line.words) for line in lines) >= _MIN_PROSE_WORD_COUNT
        and statistics.fmean(line.text[0].islower() for line in lines) >= _MIN_PROSE_LOWERCASE_SHARE
    )


def _is_wrapped_row(previous_row: _Row, row: _Row) -> bool:
    continued_cells = [
        is_mid_sentence(join_cell_text(above), join_cell_text(below))
        for above, below in zip(previous_row, row, strict=True)
        if below
    ]
    if row[0]:
        return all(continued_cells)
    return any(continued_cells) or sum(map(len, row)) == 1
