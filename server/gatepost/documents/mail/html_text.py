"""Converts an HTML body to the conventions of plain-text mail.

Quotes get a "> " prefix, headings a "# " prefix, and the cells of a data table are separated by
tabs. Inscriptis renders the text; this module rewrites the tree where mail needs another result.
"""

import re

import lxml.etree
import lxml.html
from inscriptis.css_profiles import CSS_PROFILES
from inscriptis.html_engine import Inscriptis
from inscriptis.model.config import ParserConfig
from lxml.html import HtmlElement

from gatepost.documents.blocks import is_layout_row
from gatepost.documents.model import DocumentProblem
from gatepost.documents.text import (
    format_link_suffix,
    has_date_time_or_amount,
    normalise_line,
    normalise_text,
)

# Unicode noncharacters, which carry structure through the renderer's whitespace handling.
_CELL_SEPARATOR = "\ufdd0"
_QUOTE_START = "\ufdd1"
_QUOTE_END = "\ufdd2"
_HEADING_START = "\ufdd3"
_PARAGRAPH_BREAK = "\ufdd4"
_MARKER = re.compile("[\ufdd0-\ufdd4]")
_HEADING_TAGS = ("h1", "h2", "h3", "h4", "h5", "h6")
_HIDDEN_STYLE = re.compile(r"display\s*:\s*none", re.IGNORECASE)
_PREFORMATTED_STYLE = re.compile(r"white-space\s*:\s*pre", re.IGNORECASE)
# Clients concatenate whole documents, and the parser discards what follows the first one's end.
_DOCUMENT_END_TAG = re.compile(r"</(?:html|body)\s*>", re.IGNORECASE)
_MAX_QUOTE_DEPTH = 20
_MAX_ROW_SPAN = 50
_MAX_COLUMN_COUNT = 50
_MIN_POSTER_WIDTH = 400
_MIN_POSTER_HEIGHT = 300
# The default profile pads <span> with spaces, which would split "£" from "3.50".
_RENDERER_CONFIG = ParserConfig(css=CSS_PROFILES["strict"])

_NESTING_PROBLEM = DocumentProblem(
    "limit_exceeded", "This email's layout is nested too deeply, so some of it wasn't read."
)
_REMOTE_IMAGE_PROBLEM = DocumentProblem(
    "unread_attachment",
    "This email shows a picture from the web, and we never open links. "
    "If the picture has details, add a screenshot of it.",
)


def convert_html_to_text(html: str) -> tuple[str, list[DocumentProblem]]:
    """Returns the visible text, and a problem for each portion that was not read."""
    parser = lxml.html.HTMLParser(encoding="utf-8", remove_comments=True, remove_pis=True)
    markup = _DOCUMENT_END_TAG.sub("", normalise_text(html))
    root = lxml.etree.fromstring(markup.encode(), parser) if markup.strip() else None
    if root is None:
        return "", []
    image_sizes = _list_remote_image_sizes(root)
    for element in root.iter():
        _normalise_element(element)
    # In reverse document order, each element is rewritten after its descendants.
    for element in reversed(list(root.iter())):
        _rewrite_element(element)
    text = _replace_markers(_render_text(root))
    problems = [_NESTING_PROBLEM] if parser.error_log.filter_from_fatals() else []
    if any(_is_poster(width, height, text) for width, height in image_sizes):
        problems.append(_REMOTE_IMAGE_PROBLEM)
    return text, problems


def _list_remote_image_sizes(root: HtmlElement) -> list[tuple[int, int]]:
    """Returns the declared width and height of each image that the mail only links to."""
    return [
        (_get_integer(image, "width", default=0), _get_integer(image, "height", default=0))
        for image in root.iter("img")
        if image.get("src", "").lower().startswith("http")
    ]


def _is_poster(width: int, height: int, body_text: str) -> bool:
    """Tests whether an image can hold the message. An undeclared `width` or `height` is 0."""
    if not body_text.strip():
        return True
    if width < _MIN_POSTER_WIDTH or 0 < height < _MIN_POSTER_HEIGHT:
        return False
    return height > width or not has_date_time_or_amount(body_text)


def _get_integer(element: HtmlElement, attribute_name: str, default: int) -> int:
    match = re.match(r"\d{1,4}", element.get(attribute_name, ""))
    return int(match[0]) if match else default


def _render_text(element: HtmlElement) -> str:
    return str(Inscriptis(element, _RENDERER_CONFIG).get_text())


def _normalise_element(element: HtmlElement) -> None:
    """Removes control characters, and every style except those that affect the text."""
    element.text = normalise_text(element.text or "")
    element.tail = normalise_text(element.tail or "")
    style = element.attrib.pop("style", "")
    if element.tag == "span" and "line-through" in style:
        element.tag = "s"
    if _HIDDEN_STYLE.search(style):
        element.set("style", "display:none")
    elif _PREFORMATTED_STYLE.search(style):
        element.set("style", "white-space:pre")


def _rewrite_element(element: HtmlElement) -> None:
    if element.tag == "table":
        _rewrite_table(element)
    elif element.tag == "blockquote":
        _wrap_content(element, _QUOTE_START, _QUOTE_END)
    elif element.tag == "img" and has_date_time_or_amount(element.get("alt", "")):
        element.text = f" {normalise_line(element.get('alt', ''))} "
    elif element.tag == "a" and (label := _MARKER.sub("", element.text_content()).strip()):
        url = normalise_line(element.get("href", ""))
        _wrap_content(element, "", format_link_suffix(label, url))
    elif element.tag in _HEADING_TAGS:
        _wrap_content(element, _HEADING_START, "")
    elif element.tag in ("s", "strike", "del") and element.text_content().strip():
        _wrap_content(element, "(was ", ")")


def _wrap_content(element: HtmlElement, prefix: str, suffix: str) -> None:
    element.text = prefix + (element.text or "")
    lxml.etree.SubElement(element, "span").text = suffix


def _rewrite_table(table: HtmlElement) -> None:
    """Turns each data row into one line, and each cell of a layout row into a paragraph."""
    spanning_cells: dict[int, tuple[str, int]] = {}
    for row in list(table.iter("tr")):
        cells = list(row.iterchildren("td", "th"))
        if not spanning_cells and _is_layout(cells):
            continue
        text = _CELL_SEPARATOR.join(_render_cells(cells, spanning_cells))
        for cell in cells:
            cell.drop_tree()
        row.text = text + (row.text or "")
        row.tag = "div"
    for element in list(table.iter("table", "caption", "tr", "td", "th")):
        element.tag = "div"
        _wrap_content(element, _PARAGRAPH_BREAK, _PARAGRAPH_BREAK)


def _is_layout(cells: list[HtmlElement]) -> bool:
    if not 2 <= len(cells) <= _MAX_COLUMN_COUNT:
        return True
    texts = [" ".join(cell.itertext()) for cell in cells]
    has_nested_table = any(_CELL_SEPARATOR in text for text in texts)
    has_article = any(
        _HEADING_START in text and len(cell.findall(".//p")) > 0
        for cell, text in zip(cells, texts, strict=True)
    )
    is_single_column = sum(bool(_MARKER.sub("", text).strip()) for text in texts) < 2
    return is_single_column or has_nested_table or has_article or is_layout_row(texts)


def _render_cells(
    cells: list[HtmlElement], spanning_cells: dict[int, tuple[str, int]]
) -> list[str]:
    """Returns a row's texts. Updates `spanning_cells`: column index to text and remaining rows."""
    entries = []
    for cell in cells:
        row_span = min(_get_integer(cell, "rowspan", default=1), _MAX_ROW_SPAN)
        column_span = min(_get_integer(cell, "colspan", default=1), _MAX_COLUMN_COUNT)
        entries += [(_render_cell(cell), row_span), *[("", row_span)] * (column_span - 1)]
    for column_index in sorted(spanning_cells):
        entries.insert(column_index, spanning_cells.pop(column_index))
    for column_index, (text, row_span) in enumerate(entries):
        if row_span > 1:
            spanning_cells[column_index] = (text, row_span - 1)
    return [text for text, _ in entries]


def _render_cell(cell: HtmlElement) -> str:
    cell.tag = "div"
    return normalise_line(_MARKER.sub(" ", _render_text(cell)))


def _replace_markers(text: str) -> str:
    lines = []
    quote_depth = 0
    for line in text.replace(_PARAGRAPH_BREAK, "\n").split("\n"):
        quote_depth += line.count(_QUOTE_START)
        content = _MARKER.sub("", " ".join(line.split()).replace(_CELL_SEPARATOR, "\t")).strip(" ")
        heading_prefix = "# " if _HEADING_START in line and content else ""
        lines.append("> " * min(quote_depth, _MAX_QUOTE_DEPTH) + heading_prefix + content)
        quote_depth -= line.count(_QUOTE_END)
    return "\n".join(lines)
