"""Orders the words of one page: tables by row, frames and columns one after another."""

from collections.abc import Sequence
from itertools import chain

from cv2.typing import MatLike

from gatepost.documents.blocks import is_layout_row
from gatepost.documents.layout.aligned_tables import (
    create_row_block,
    is_aligned_table,
    read_aligned_table,
)
from gatepost.documents.layout.geometry import (
    Element,
    Region,
    Word,
    get_median_font_size,
    list_words,
)
from gatepost.documents.layout.grid import Cell, Grid
from gatepost.documents.layout.gutters import extend_to_last_band, find_longest_gutter
from gatepost.documents.layout.lines import group_bands, group_lines
from gatepost.documents.layout.paragraphs import build_paragraphs
from gatepost.documents.layout.rules import find_grids
from gatepost.documents.layout.table_rows import join_centred_bands
from gatepost.documents.model import TextBlock


def arrange_page(
    words: Sequence[Word], gray: MatLike, pictures: Sequence[Region] = ()
) -> list[TextBlock]:
    """Returns blocks in reading order. `gray` is the page image, which supplies the rules."""
    font_size = get_median_font_size(words)
    regions = list(pictures)
    for boxes in find_grids(gray, [word.box for word in words], font_size) if words else []:
        grid = Grid(boxes, words, regions)
        has_words = len(grid.exterior.words) < len(words)
        if has_words and grid.is_significant(group_lines(words), font_size):
            region = Region(grid.box, tuple(_read_grid(grid, font_size)))
            words, regions = grid.exterior.words, [*grid.exterior.regions, region]
    return _order_elements([*group_lines(words), *regions], font_size)


def _read_grid(grid: Grid, font_size: float) -> list[TextBlock]:
    rows = grid.list_rows(font_size)
    blocks: list[TextBlock] = []
    visited_cells: set[Cell] = set()
    for row in rows:
        texts = [" ".join(word.text for word in cell.words) for cell in row]
        is_layout = len(rows) == 1 or is_layout_row(texts) or any(cell.regions for cell in row)
        if is_layout:
            for cell in row:
                if cell not in visited_cells:
                    blocks += _order_elements([*group_lines(cell.words), *cell.regions], font_size)
        elif any(texts):
            blocks.append(create_row_block([cell.words for cell in row]))
        visited_cells.update(row)
    return blocks


def _order_elements(elements: Sequence[Element], body_font_size: float) -> list[TextBlock]:
    """Splits `elements` recursively at the longest gutter."""
    bands = group_bands(elements)
    font_size = get_median_font_size(list_words(elements))
    gutter = find_longest_gutter(bands, font_size)
    if gutter is None:
        return _read_column(list(chain(*bands)), body_font_size)
    divided_bands = bands[gutter.start_index : gutter.end_index]
    blocks = _order_elements(list(chain(*bands[: gutter.start_index])), body_font_size)
    rows = join_centred_bands(divided_bands, font_size)
    if is_aligned_table(rows, gutter, font_size):
        blocks += read_aligned_table(rows, font_size)
    elif not list_words(chain(*divided_bands)):
        # Framed panels are read across, then down.
        for band in divided_bands:
            blocks += _read_column(sorted(band, key=lambda region: region.box), body_font_size)
    else:
        gutter = extend_to_last_band(gutter, bands, font_size)
        divided_elements = list(chain(*bands[gutter.start_index : gutter.end_index]))
        for column in gutter.split_elements(divided_elements):
            blocks += _order_elements(column, body_font_size)
    return blocks + _order_elements(list(chain(*bands[gutter.end_index :])), body_font_size)


def _read_column(elements: Sequence[Element], body_font_size: float) -> list[TextBlock]:
    blocks: list[TextBlock] = []
    pending_words: list[Word] = []
    for element in elements:
        if isinstance(element, Region):
            blocks += [*build_paragraphs(pending_words, body_font_size), *element.blocks]
            pending_words = []
        else:
            pending_words += element.words
    return blocks + build_paragraphs(pending_words, body_font_size)
