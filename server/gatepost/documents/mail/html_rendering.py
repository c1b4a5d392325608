"""Renders an HTML tree with Inscriptis, and keeps its structure in marker characters."""

import re

import lxml.etree
from inscriptis.css_profiles import CSS_PROFILES
from inscriptis.html_engine import Inscriptis
from inscriptis.model.config import ParserConfig
from lxml.html import HtmlElement

# Unicode noncharacters, which carry structure through the renderer's whitespace handling.
CELL_SEPARATOR = "\ufdd0"
QUOTE_START = "\ufdd1"
QUOTE_END = "\ufdd2"
HEADING_START = "\ufdd3"
PARAGRAPH_BREAK = "\ufdd4"
MARKER = re.compile("[\ufdd0-\ufdd4]")

_MAX_QUOTE_DEPTH = 20
# The default profile pads <span> with spaces, which would split "£" from "3.50".
_RENDERER_CONFIG = ParserConfig(css=CSS_PROFILES["strict"])


def get_integer_attribute(element: HtmlElement, attribute_name: str, default: int) -> int:
    match = re.match(r"\d{1,4}", element.get(attribute_name, ""))
    return int(match[0]) if match else default


def render_text(element: HtmlElement) -> str:
    return str(Inscriptis(element, _RENDERER_CONFIG).get_text())


def wrap_content(element: HtmlElement, prefix: str, suffix: str) -> None:
    element.text = prefix + (element.text or "")
    lxml.etree.SubElement(element, "span").text = suffix


def replace_markers(text: str) -> str:
    lines = []
    quote_depth = 0
    for line in text.replace(PARAGRAPH_BREAK, "\n").split("\n"):
        quote_depth += line.count(QUOTE_START)
        content = MARKER.sub("", " ".join(line.split()).replace(CELL_SEPARATOR, "\t")).strip(" ")
        heading_prefix = "# " if HEADING_START in line and content else ""
        lines.append("> " * min(quote_depth, _MAX_QUOTE_DEPTH) + heading_prefix + content)
        quote_depth -= line.count(QUOTE_END)
    return "\n".join(lines)
