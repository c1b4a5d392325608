"""Joins the lines of one column into paragraphs and headings."""

import math
import re
from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from gatepost.documents.layout.geometry import (
    Line,
    Word,
    get_mean_confidence,
    get_median_font_size,
    list_words,
)
from gatepost.documents.layout.lines import group_lines
from gatepost.documents.model import TextBlock
from gatepost.documents.text import (
    MONTH_PATTERN,
    WEEKDAY_PATTERN,
    can_continue_line,
    is_mid_sentence,
)

# Line spacing is the distance between baselines, in multiples of the font size.
_MIN_LINE_SPACING = 1.2
_MAX_LINE_SPACING = 1.75
_PARAGRAPH_SPACING_RATIO = 1.22
_DOUBLE_LINE_SPACING = 2.5
_MIN_SIZE_RATIO = 1.12
# OCR only estimates font sizes.
_MIN_OCR_SIZE_RATIO = 1.22
_MAX_HEADING_WORD_COUNT = 16
_MIN_WRAPPED_WORD_COUNT = 4
_DATE_WORD = re.compile(f"{MONTH_PATTERN}|{WEEKDAY_PATTERN}", re.IGNORECASE)


def build_paragraphs(words: Sequence[Word], body_font_size: float) -> list[TextBlock]:
    lines = group_lines(words, max_gap=math.inf)
    if not lines:
        return []
    column_width = max(line.box.width for line in lines)
    max_spacing = _PARAGRAPH_SPACING_RATIO * _estimate_line_spacing(lines)
    paragraphs = [[lines[0]]]
    for line, next_line in pairwise(lines):
        if _is_paragraph_break(line, next_line, max_spacing, column_width):
            paragraphs.append([])
        paragraphs[-1].append(next_line)
    return [_create_block(paragraph, column_width, body_font_size) for paragraph in paragraphs]


def join_cell_text(words: Sequence[Word]) -> str:
    """Returns the text of one table cell, with a colon after a bold title."""
    lines = group_lines(words, max_gap=math.inf)
    text = lines[0].text if lines else ""
    for line, next_line in pairwise(lines):
        is_title = line.is_bold and not next_line.words[0].is_bold and text[-1].isalnum()
        if is_title and not is_mid_sentence(text, next_line.text):
            text += ":"
        text = _join_wrapped_text(text, next_line.text)
    return text


def join_split_paragraphs(blocks: Sequence[TextBlock]) -> list[TextBlock]:
    """Joins each paragraph that a column or page break interrupts in mid-sentence."""
    result = list(blocks[:1])
    for block in blocks[1:]:
        previous = result[-1]
        if (
            previous.kind == block.kind == "text"
            and previous.text[-1].isalnum()
            and len(previous.text.split()) > _MAX_HEADING_WORD_COUNT
            and is_mid_sentence(previous.text, block.text)
        ):
            result[-1] = replace(previous, text=f"{previous.text} {block.text}")
        else:
            result.append(block)
    return result


def _measure_spacing(line: Line, next_line: Line) -> float:
    return 2 * (next_line.box.centre_y - line.box.centre_y) / (line.font_size + next_line.font_size)


def _estimate_line_spacing(lines: Sequence[Line]) -> float:
    spacings = sorted(_measure_spacing(*pair) for pair in pairwise(lines))
    spacing = spacings[len(spacings) // 5] if spacings else 0
    return min(max(spacing, _MIN_LINE_SPACING), _MAX_LINE_SPACING)


def _get_min_size_ratio(line: Line) -> float:
    return _MIN_SIZE_RATIO if line.words[0].confidence is None else _MIN_OCR_SIZE_RATIO


def _is_paragraph_break(line: Line, next_line: Line, max_spacing: float, width: float) -> bool:
    smaller_size, larger_size = sorted((line.font_size, next_line.font_size))
    if larger_size >= _get_min_size_ratio(line) * smaller_size:
        return True
    spacing = _measure_spacing(line, next_line)
    if is_mid_sentence(line.text, next_line.text) and _is_full(line, next_line, width):
        return spacing > _DOUBLE_LINE_SPACING
    if line.is_bold != next_line.is_bold and not _is_wrapped(line, next_line, width):
        return True
    return spacing > max_spacing


def _is_full(line: Line, next_line: Line, column_width: float) -> bool:
    required_width = line.box.width + line.font_size + next_line.words[0].box.width
    return len(line.words) >= _MIN_WRAPPED_WORD_COUNT and required_width > column_width


def _is_wrapped(line: Line, next_line: Line, column_width: float) -> bool:
    return is_mid_sentence(line.text, next_line.text) or (
        _is_full(line, next_line, column_width) and can_continue_line(line.text, next_line.text)
    )


def _join_wrapped_text(text: str, next_text: str) -> str:
    last_word = text.rpartition(" ")[2]
    if len(last_word) < 2 or last_word[-1] not in "-–":
        return f"{text} {next_text}"
    # Without a dictionary, only the hyphen in "Sep-tember" is known not to be part of the word.
    match = _DATE_WORD.match(last_word[:-1] + next_text)
    return (text[:-1] if match and match.end() >= len(last_word) else text) + next_text


def _create_block(lines: Sequence[Line], column_width: float, body_font_size: float) -> TextBlock:
    words = list_words(lines)
    relative_font_size = get_median_font_size(words) / body_font_size
    is_large = relative_font_size >= _get_min_size_ratio(lines[0])
    is_bold_title = all(line.is_bold for line in lines) and not lines[-1].text.endswith(".")
    is_monogram = len(words) == 1 and len(words[0].text) <= 2
    is_heading = (
        (is_large or is_bold_title) and len(words) <= _MAX_HEADING_WORD_COUNT and not is_monogram
    )
    text = lines[0].text
    for line, next_line in pairwise(lines):
        # A poster breaks its title after one or two words.
        is_title_break = is_large and len(line.words) <= 2 and not re.search(r"\d", line.text)
        if _is_wrapped(line, next_line, column_width) or (
            is_title_break and can_continue_line(line.text, next_line.text)
        ):
            text = _join_wrapped_text(text, next_line.text)
        else:
            text += f"\n{next_line.text}"
    return TextBlock(
        text,
        "heading" if is_heading else "text",
        round(relative_font_size, 2),
        get_mean_confidence(words),
    )
