"""Groups words into lines, and lines into horizontal bands."""

import re
from collections.abc import Iterable, Sequence
from typing import TypeVar

from gatepost.documents.layout.geometry import Element, Line, Word, merge_boxes
from gatepost.documents.text import LIST_MARKER_PATTERN

# Gaps are in multiples of the font size.
MIN_GUTTER_WIDTH = 0.9
_MAX_LIST_INDENT = 3.5
_MIN_OVERLAP_RATIO = 0.45
_LIST_MARKER = re.compile(LIST_MARKER_PATTERN)

_ElementT = TypeVar("_ElementT", bound=Element)


def group_lines(words: Iterable[Word], max_gap: float = MIN_GUTTER_WIDTH) -> list[Line]:
    """Chains each word to its left neighbour, so a line can curve but not cross `max_gap`."""
    chains: list[list[Word]] = []
    for word in sorted(words, key=lambda word: word.box.left):
        _, top, _, bottom = word.box
        candidates = [
            chain
            for chain in chains
            if chain[-1].box.top < bottom
            and chain[-1].box.bottom > top
            and _can_append(chain, word, max_gap)
        ]
        if candidates:
            min(candidates, key=lambda chain: abs(chain[-1].box.bottom - bottom)).append(word)
        else:
            chains.append([word])
    return sorted((Line(tuple(chain)) for chain in chains), key=lambda line: line.box.centre_y)


def _can_append(chain: list[Word], word: Word, max_gap: float) -> bool:
    previous = chain[-1]
    if len(chain) == 1 and _LIST_MARKER.fullmatch(previous.text):
        max_gap = max(max_gap, _MAX_LIST_INDENT)
    min_overlap = _MIN_OVERLAP_RATIO * min(previous.box.height, word.box.height)
    mean_font_size = (previous.font_size + word.font_size) / 2
    return (
        word.box.left - previous.box.right <= max_gap * mean_font_size
        and previous.box.measure_vertical_overlap(word.box) >= min_overlap
    )


def group_bands(elements: Sequence[_ElementT]) -> list[list[_ElementT]]:
    """Splits `elements` wherever a horizontal cut touches none of them."""
    bands: list[list[_ElementT]] = []
    band_bottom = float("-inf")
    for element in sorted(elements, key=lambda element: element.box.top):
        if element.box.top >= band_bottom:
            bands.append([])
        bands[-1].append(element)
        band_bottom = max(band_bottom, element.box.bottom)
    return bands


def measure_band_gap(band: Sequence[Element], other: Sequence[Element]) -> float:
    box, other_box = (merge_boxes(element.box for element in group) for group in (band, other))
    return -box.measure_vertical_overlap(other_box)


def find_gaps(elements: Sequence[Element], min_width: float) -> list[tuple[float, float]]:
    """Returns the horizontal intervals of at least `min_width` between `elements`."""
    boxes = sorted(element.box for element in elements)
    gaps = []
    covered_right = boxes[0].right
    for box in boxes[1:]:
        if box.left - covered_right >= min_width:
            gaps.append((covered_right, box.left))
        covered_right = max(covered_right, box.right)
    return gaps
