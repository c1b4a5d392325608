"""Rewrites table rows so that a cell carries the column heading that gives its value a role."""

import re
from itertools import takewhile

from msgspec.structs import replace

from gatepost.extractor.segmentation.model import Line
from gatepost.extractor.spans.calendar_names import MONTH, WEEKDAY
from gatepost.extractor.vocabulary.phrases import load_table

_MIN_COLUMN_COUNT = 3
_MAX_COLUMN_COUNT = 7
_MAX_CELL_LENGTH = 70
_DATE = re.compile(rf"\d/\d|\b(?:{MONTH}|{WEEKDAY})\b", re.IGNORECASE)
_DIGIT = re.compile(r"\d")
_COLUMN_LABELS: list[tuple[str, re.Pattern[str]]] = [
    (label, re.compile(pattern, re.IGNORECASE))
    for label, pattern in load_table("layout")["column_labels"].items()
]


def join_headed_cells(lines: list[Line]) -> list[Line]:
    """Rebuild a table that was pasted with one cell per line, below its column headings."""
    if sum(_is_column_heading(line.text) for line in lines) < _MIN_COLUMN_COUNT:
        return lines
    joined_lines: list[Line] = []
    index, column_count = 0, 0
    while index < len(lines):
        texts = [line.text for line in lines[index : index + _MAX_COLUMN_COUNT]]
        heading_count = len(list(takewhile(_is_column_heading, texts)))
        row = texts[:column_count]
        if heading_count >= _MIN_COLUMN_COUNT:
            column_count = heading_count
        elif not (
            all(0 < len(text) < _MAX_CELL_LENGTH for text in row) and _DATE.search(" ".join(row))
        ):
            column_count = 0
        text = "\t".join(texts[:column_count])
        joined_lines.append(replace(lines[index], text=text) if column_count else lines[index])
        index += column_count or 1
    return joined_lines


def label_table_cells(lines: list[Line]) -> list[Line]:
    labelled_lines: list[Line] = []
    labels: list[str] = []
    for line in lines:
        if "\t" not in line.text and "|" not in line.text:
            labelled_lines.append(line)
            continue
        cells = [cell.strip() for cell in line.text.strip("| ").replace("|", "\t").split("\t")]
        text = line.text
        if len(cells) == len(labels) and _DIGIT.search(text):
            text = "\t".join(
                f"{label} {cell}" if label and _DIGIT.search(cell) else cell
                for label, cell in zip(labels, cells, strict=True)
            )
        elif len(cells) > 1 and all(cells) and _is_header(cells):
            labels = [_get_column_label(cell) for cell in cells]
            text = ""
        elif len(cells) == 2 and "\t" in text and not _DIGIT.search(cells[0]):
            text = ": ".join(cells)
        labelled_lines.append(line if text == line.text else replace(line, text=text))
    return labelled_lines


def _is_header(cells: list[str]) -> bool:
    return sum(map(_is_column_heading, cells)) >= 2 and not any(map(_DIGIT.search, cells))


def _is_column_heading(cell: str) -> bool:
    is_short = 0 < len(cell) < _MAX_CELL_LENGTH and not _DIGIT.search(cell)
    return is_short and any(pattern.fullmatch(cell) for _, pattern in _COLUMN_LABELS)


def _get_column_label(heading: str) -> str:
    return next((label for label, pattern in _COLUMN_LABELS if pattern.fullmatch(heading)), "")
