"""Carries struck-out text through the rendering of an HTML body."""

import re

from lxml.html import HtmlElement

from gatepost.documents.text import format_struck_text

# Unicode noncharacters, distinct from those in `html_rendering`.
_START = "\ufdd5"
_END = "\ufdd6"
_MARKER = re.compile(f"[{_START}{_END}]")
_GAP = re.compile(f"{_END}( *){_START}")
_STRUCK_RUN = re.compile(f"{_START}([^{_START}{_END}]*){_END}")
_STRUCK_TAGS = ("s", "strike", "del")


def mark_struck_nodes(root: HtmlElement) -> None:
    """Puts markers around each text node that its own element or an ancestor strikes out."""
    struck_elements: set[HtmlElement] = set()
    for element in root.iter():
        is_parent_struck = element.getparent() in struck_elements
        if is_parent_struck:
            element.tail = _add_markers(element.tail)
        if is_parent_struck or _is_struck(element):
            element.text = _add_markers(element.text)
            struck_elements.add(element)


def replace_struck_markers(text: str) -> str:
    """Joins adjacent marked nodes, because editors split one date into several elements."""
    joined_text = _GAP.sub(r"\1", text)
    return _MARKER.sub("", _STRUCK_RUN.sub(lambda match: format_struck_text(match[1]), joined_text))


def _is_struck(element: HtmlElement) -> bool:
    return element.tag in _STRUCK_TAGS or "line-through" in element.get("style", "").lower()


def _add_markers(text: str | None) -> str | None:
    return f"{_START}{text}{_END}" if text and text.strip() else text
