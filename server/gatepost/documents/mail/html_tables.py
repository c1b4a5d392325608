"""Rewrites an HTML table as data rows, or as paragraphs where it only arranges the page."""

from lxml.html import HtmlElement

from gatepost.documents.blocks import is_layout_row
from gatepost.documents.mail.html_rendering import (
    CELL_SEPARATOR,
    HEADING_START,
    MARKER,
    PARAGRAPH_BREAK,
    get_integer_attribute,
    render_text,
    wrap_content,
)
from gatepost.documents.planners import is_weekday_header
from gatepost.documents.text import normalise_line

_MAX_ROW_SPAN = 50
_MAX_COLUMN_COUNT = 50


def rewrite_table(table: HtmlElement) -> None:
    """Turns each data row into one line, and each cell of a layout row into a paragraph."""
    spanning_cells: dict[int, tuple[str, int]] = {}
    is_planner = False
    for row in list(table.iter("tr")):
        cells = list(row.iterchildren("td", "th"))
        if not spanning_cells and _is_layout(cells, is_planner):
            continue
        texts = _render_cells(cells, spanning_cells)
        is_planner = is_planner or (bool(texts) and is_weekday_header(texts))
        for cell in cells:
            cell.drop_tree()
        row.text = CELL_SEPARATOR.join(texts) + (row.text or "")
        row.tag = "div"
    for element in list(table.iter("table", "caption", "tr", "td", "th")):
        element.tag = "div"
        wrap_content(element, PARAGRAPH_BREAK, PARAGRAPH_BREAK)


def _is_layout(cells: list[HtmlElement], is_planner: bool) -> bool:
    if not 2 <= len(cells) <= _MAX_COLUMN_COUNT:
        return True
    texts = [" ".join(cell.itertext()) for cell in cells]
    has_nested_table = any(CELL_SEPARATOR in text for text in texts)
    has_article = any(
        HEADING_START in text and len(cell.findall(".//p")) > 0
        for cell, text in zip(cells, texts, strict=True)
    )
    # Empty cells are spacers, except in a planner, where they are days without an event.
    filled_cell_count = sum(bool(MARKER.sub("", text).strip()) for text in texts)
    is_single_column = filled_cell_count < 2 and not is_planner
    return is_single_column or has_nested_table or has_article or is_layout_row(texts)


def _render_cells(
    cells: list[HtmlElement], spanning_cells: dict[int, tuple[str, int]]
) -> list[str]:
    """Returns a row's texts. Updates `spanning_cells`: column index to text and remaining rows."""
    entries = []
    for cell in cells:
        row_span = min(get_integer_attribute(cell, "rowspan", default=1), _MAX_ROW_SPAN)
        column_span = min(get_integer_attribute(cell, "colspan", default=1), _MAX_COLUMN_COUNT)
        entries += [(_render_cell(cell), row_span), *[("", row_span)] * (column_span - 1)]
    for column_index in sorted(spanning_cells):
        entries.insert(column_index, spanning_cells.pop(column_index))
    for column_index, (text, row_span) in enumerate(entries):
        if row_span > 1:
            spanning_cells[column_index] = (text, row_span - 1)
    return [text for text, _ in entries]


def _render_cell(cell: HtmlElement) -> str:
    cell.tag = "div"
    return normalise_line(MARKER.sub(" ", render_text(cell)))
