"""Divides the text of a mail body into blocks."""

import re
from itertools import groupby

from gatepost.documents.model import BlockKind, TextBlock
from gatepost.documents.blocks import create_heading, create_table_row
from gatepost.documents.text import LIST_MARKER_PATTERN

_TABBED_LIST_MARKER = re.compile(rf"^\t*({LIST_MARKER_PATTERN})\t+")
# The plain-text form of an HTML mail marks bold text with asterisks.
_BOLD_TEXT = re.compile(r"(?<![\w*])\*(?=\S)([^*\n]{1,200})(?<=\S)\*(?![\w*])")
_IMAGE_PLACEHOLDER = re.compile(r"\[cid:[^\]\s]{1,200}\]")


def split_blocks(text: str) -> list[TextBlock]:
    """Returns one block per paragraph, "# " heading and tab-separated row of `text`."""
    text = _IMAGE_PLACEHOLDER.sub("", _BOLD_TEXT.sub(r"\1", text))
    lines = [_TABBED_LIST_MARKER.sub(r"\1 ", line) for line in text.split("\n")]
    blocks: list[TextBlock] = []
    for kind, group in groupby(lines, key=_classify_line):
        if kind == "text":
            blocks.append(TextBlock("\n".join(line.strip() for line in group)))
        elif kind == "heading":
            blocks += [create_heading(line.removeprefix("# ")) for line in group]
        elif kind == "table_row":
            blocks += [create_table_row(line.split("\t")) for line in group]
    return blocks


def _classify_line(line: str) -> BlockKind | None:
    if not line.strip():
        return None
    if "\t" in line.strip():
        return "table_row"
    return "heading" if line.startswith("# ") else "text"
