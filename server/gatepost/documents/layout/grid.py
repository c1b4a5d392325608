"""Assigns words to the cells of a ruled table or frame, and arranges the cells in rows."""

from bisect import bisect
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field

from gatepost.documents.layout.geometry import Box, Line, Region, Word, merge_boxes
from gatepost.documents.layout.lines import MIN_GUTTER_WIDTH, find_gaps, group_bands

# In multiples of the font size.
_EDGE_TOLERANCE = 0.7
_MAX_SHADED_ROW_HEIGHT = 8


@dataclass(eq=False)
class Cell:
    words: list[Word] = field(default_factory=list)
    regions: list[Region] = field(default_factory=list)


class Grid:
    """`exterior` holds the words and regions that are in none of the cells."""

    def __init__(
        self, boxes: Sequence[Box], words: Iterable[Word], regions: Iterable[Region]
    ) -> None:
        self.box = merge_boxes(boxes)
        self.exterior = Cell()
        self._cells = {box: Cell() for box in sorted(boxes, key=lambda box: box.area)}
        for word in words:
            self._find_cell(word.box).words.append(word)
        for region in regions:
            self._find_cell(region.box).regions.append(region)

    def is_significant(self, lines: Iterable[Line], font_size: float) -> bool:
        """Rejects the shading of one line or row, and a shadow or picture edge that cuts text."""
        exterior_words = set(self.exterior.words)
        inner_lines = [line for line in lines if not exterior_words.issuperset(line.words)]
        return (
            len(group_bands(inner_lines)) > 1
            and not self._is_shaded_row(inner_lines, font_size)
            and all(exterior_words.isdisjoint(line.words) for line in inner_lines)
            and not any(self.box.contains_centre(word.box) for word in exterior_words)
        )

    def list_rows(self, font_size: float) -> list[list[Cell]]:
        """A merged cell appears in each of its rows, but only in the first of its columns."""
        tolerance = _EDGE_TOLERANCE * font_size
        column_lefts = _cluster_edges((box.left for box in self._cells), tolerance)
        rows = []
        for row_top in _cluster_edges((box.top for box in self._cells), tolerance):
            row: list[Cell] = []
            for box in sorted(self._cells):
                if box.top <= row_top + tolerance <= box.bottom:
                    column_index = bisect(column_lefts, box.left) - 1
                    row += [*[Cell()] * (column_index - len(row)), self._cells[box]]
            rows.append(row)
        return rows

    def _is_shaded_row(self, inner_lines: Sequence[Line], font_size: float) -> bool:
        return (
            len(self._cells) == 1
            and self.box.height <= _MAX_SHADED_ROW_HEIGHT * font_size
            and bool(find_gaps(inner_lines, MIN_GUTTER_WIDTH * font_size))
        )

    def _find_cell(self, inner_box: Box) -> Cell:
        if self.box.contains_centre(inner_box):
            for box, cell in self._cells.items():
                if box.contains_centre(inner_box):
                    return cell
        return self.exterior


def _cluster_edges(coordinates: Iterable[float], tolerance: float) -> list[float]:
    edges: list[float] = []
    for coordinate in sorted(coordinates):
        if not edges or coordinate > edges[-1] + tolerance:
            edges.append(coordinate)
    return edges
