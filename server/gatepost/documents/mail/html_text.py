"""Converts an HTML body to the conventions of plain-text mail.

Quotes get a "> " prefix, headings a "# " prefix, and the cells of a data table are separated by
tabs. Inscriptis renders the text; this module rewrites the tree where mail needs another result.
"""

import re

import lxml.etree
import lxml.html
from lxml.html import HtmlElement

from gatepost.documents.mail.html_rendering import (
    HEADING_START,
    MARKER,
    QUOTE_END,
    QUOTE_START,
    get_integer_attribute,
    render_text,
    replace_markers,
    wrap_content,
)
from gatepost.documents.mail.html_strikes import mark_struck_nodes, replace_struck_markers
from gatepost.documents.mail.html_tables import rewrite_table
from gatepost.documents.model import DocumentProblem
from gatepost.documents.text import (
    format_link_suffix,
    has_date_time_or_amount,
    normalise_line,
    normalise_text,
)

_HEADING_TAGS = ("h1", "h2", "h3", "h4", "h5", "h6")
_HIDDEN_STYLE = re.compile(r"display\s*:\s*none", re.IGNORECASE)
_PREFORMATTED_STYLE = re.compile(r"white-space\s*:\s*pre", re.IGNORECASE)
# Clients concatenate whole documents, and the parser discards what follows the first one's end.
_DOCUMENT_END_TAG = re.compile(r"</(?:html|body)\s*>", re.IGNORECASE)
_MIN_POSTER_WIDTH = 400
_MIN_POSTER_HEIGHT = 300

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
        element.text = normalise_text(element.text or "")
        element.tail = normalise_text(element.tail or "")
    mark_struck_nodes(root)
    for element in root.iter():
        _simplify_style(element)
    # In reverse document order, each element is rewritten after its descendants.
    for element in reversed(list(root.iter())):
        _rewrite_element(element)
    text = replace_markers(replace_struck_markers(render_text(root)))
    problems = [_NESTING_PROBLEM] if parser.error_log.filter_from_fatals() else []
    if any(_is_poster(width, height, text) for width, height in image_sizes):
        problems.append(_REMOTE_IMAGE_PROBLEM)
    return text, problems


def _list_remote_image_sizes(root: HtmlElement) -> list[tuple[int, int]]:
    """Returns the declared width and height of each image that the mail only links to."""
    return [
        (get_integer_attribute(image, "width", 0), get_integer_attribute(image, "height", 0))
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


def _simplify_style(element: HtmlElement) -> None:
    """Removes every style except those that affect the rendered text."""
    style = element.attrib.pop("style", "")
    if _HIDDEN_STYLE.search(style):
        element.set("style", "display:none")
    elif _PREFORMATTED_STYLE.search(style):
        element.set("style", "white-space:pre")


def _rewrite_element(element: HtmlElement) -> None:
    if element.tag == "table":
        rewrite_table(element)
    elif element.tag == "blockquote":
        wrap_content(element, QUOTE_START, QUOTE_END)
    elif element.tag == "img" and has_date_time_or_amount(element.get("alt", "")):
        element.text = f" {normalise_line(element.get('alt', ''))} "
    elif element.tag == "a" and (label := MARKER.sub("", element.text_content()).strip()):
        url = normalise_line(element.get("href", ""))
        wrap_content(element, "", format_link_suffix(label, url))
    elif element.tag in _HEADING_TAGS:
        wrap_content(element, HEADING_START, "")
