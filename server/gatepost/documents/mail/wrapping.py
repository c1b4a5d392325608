"""Undoes the quote prefixes and line wrapping of plain-text mail."""

import re
from collections.abc import Sequence
from itertools import pairwise

from gatepost.documents.text import can_continue_line

_QUOTE_PREFIX = re.compile(r"(?: ?>){1,50} ?")
_WRAP_WIDTHS = range(64, 81)
# Clients wrap before they add quote prefixes and remove markup, so line lengths vary.
_WRAP_TOLERANCE = 2


def split_quote_prefix(line: str) -> tuple[int, str]:
    """Returns the count of leading ">" marks, and the rest of `line`."""
    match = _QUOTE_PREFIX.match(line)
    return (match[0].count(">"), line[match.end() :]) if match else (0, line)


def unwrap_flowed_text(text: str, should_delete_space: bool) -> str:
    """Joins the soft line breaks of RFC 3676, which a trailing space marks."""
    fragments: list[str] = []
    open_depth = None
    for line in text.split("\n"):
        quote_depth, content = split_quote_prefix(line)
        fragment = content if quote_depth == open_depth and content else f"\n{line}"
        is_soft_break = content.endswith(" ") and content.strip() not in ("", "--")
        fragments.append(fragment[:-1] if is_soft_break and should_delete_space else fragment)
        open_depth = quote_depth if is_soft_break else None
    return "".join(fragments).removeprefix("\n")


def unwrap_hard_breaks(lines: Sequence[str]) -> str:
    """Joins `lines` into text, without the breaks that a client inserted at a fixed width."""
    lines = [line.strip(" ") for line in lines]
    width = max((len(line) for line in lines if " " in line and "://" not in line), default=0)
    if width not in _WRAP_WIDTHS:
        return "\n".join(lines)
    return lines[0] + "".join(
        (" " if _is_wrapped(line, next_line, width) else "\n") + next_line
        for line, next_line in pairwise(lines)
    )


def _is_wrapped(line: str, next_line: str, width: int) -> bool:
    if not line or not next_line or "\t" in line + next_line or line.startswith("# "):
        return False
    first_word = next_line.partition(" ")[0]
    is_full = len(line) + 1 + len(first_word) > width - _WRAP_TOLERANCE
    return is_full and can_continue_line(line, next_line)
