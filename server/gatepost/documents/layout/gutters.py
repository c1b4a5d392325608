"""Finds vertical white space that separates columns of text or of a table."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import pairwise

from gatepost.documents.layout.geometry import Element, Line
from gatepost.documents.layout.lines import (
    MIN_GUTTER_WIDTH,
    find_gaps,
    group_bands,
    measure_band_gap,
)

# In multiples of the font size.
_WIDE_GUTTER_WIDTH = 1.8
_MAX_WRAPPED_LINE_GAP = 0.8
_MAX_PARAGRAPH_GAP = 3

_Bands = Sequence[Sequence[Element]]


@dataclass(frozen=True)
class Gutter:
    """White space at `centre_x` through `bands[start_index:end_index]`."""

    centre_x: float
    width: float
    start_index: int
    end_index: int

    def split_elements(self, elements: Sequence[Element]) -> tuple[list[Element], list[Element]]:
        return (
            [element for element in elements if element.box.left < self.centre_x],
            [element for element in elements if element.box.left >= self.centre_x],
        )


def find_longest_gutter(bands: _Bands, font_size: float) -> Gutter | None:
    gutters = {
        _trace_gutter(bands, index, gap, font_size)
        for index, band in enumerate(bands)
        for gap in find_gaps(band, MIN_GUTTER_WIDTH * font_size)
    }
    return max(
        (gutter for gutter in gutters if _is_significant(gutter, bands, font_size)),
        key=lambda gutter: (gutter.end_index - gutter.start_index, gutter.width),
        default=None,
    )


def extend_to_last_band(gutter: Gutter, bands: _Bands, font_size: float) -> Gutter:
    """Includes the rest of the longer column, unless full-width text follows it directly."""
    end_index = gutter.end_index
    for previous_band, band in pairwise(bands[end_index - 1 :]):
        if measure_band_gap(previous_band, band) > _MAX_PARAGRAPH_GAP * font_size:
            break
        if any(element.box.left < gutter.centre_x < element.box.right for element in band):
            return gutter
        end_index += 1
    return replace(gutter, end_index=end_index)


def _trace_gutter(bands: _Bands, index: int, gap: tuple[float, float], font_size: float) -> Gutter:
    """Extends `gap` up and down from `bands[index]` while there is text on both of its sides."""
    end_indexes = []
    for step in (-1, 1):
        end_index = index
        open_gap = gap
        for next_index in range(index + step, len(bands) if step > 0 else -1, step):
            open_gap = _narrow_gap(open_gap, bands[next_index])
            if open_gap[1] - open_gap[0] < MIN_GUTTER_WIDTH * font_size:
                break
            sides = {element.box.left < open_gap[0] for element in bands[next_index]}
            vertical_gap = measure_band_gap(bands[end_index], bands[next_index])
            if len(sides) == 2 or vertical_gap < _MAX_WRAPPED_LINE_GAP * font_size:
                end_index, gap = next_index, open_gap
        end_indexes.append(end_index)
    return Gutter(sum(gap) / 2, gap[1] - gap[0], end_indexes[0], end_indexes[1] + 1)


def _narrow_gap(gap: tuple[float, float], band: Sequence[Element]) -> tuple[float, float]:
    left, right = gap
    for element in band:
        box = element.box
        if box.left < right and box.right > left:
            is_left_wider = box.left - left > right - box.right
            left, right = (left, box.left) if is_left_wider else (box.right, right)
    return left, right


def _is_significant(gutter: Gutter, bands: _Bands, font_size: float) -> bool:
    """Rejects a gap in a single line, and word spaces that align in justified text."""
    elements = [
        element for band in bands[gutter.start_index : gutter.end_index] for element in band
    ]
    if not all(isinstance(element, Line) for element in elements):
        return True
    line_counts = [len(group_bands(side)) for side in gutter.split_elements(elements)]
    if gutter.width >= _WIDE_GUTTER_WIDTH * font_size:
        return max(line_counts) >= 2
    return min(line_counts) >= 3
