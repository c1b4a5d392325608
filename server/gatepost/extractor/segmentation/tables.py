"""Rewrites table rows so that a cell carries the column heading that gives its value a role."""

import re
from dataclasses import replace

from gatepost.extractor.segmentation.model import Line
from gatepost.extractor.vocabulary.phrases import load_table

_DIGIT = re.compile(r"\d")
_COLUMN_LABELS: list[tuple[str, re.Pattern[str]]] = [
    (label, re.compile(pattern, re.IGNORECASE))
    for label, pattern in load_table("layout")["column_labels"].items()
]


def label_table_cells(lines: list[Line]) -> list[Line]:
    labelled_lines: list[Line] = []
    labels: list[str] = []
    for line in lines:
        cells = [cell.strip() for cell in re.split(r"\t|\|", line.text.strip("| "))]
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
    known_count = sum(
        any(pattern.fullmatch(cell) for _, pattern in _COLUMN_LABELS) for cell in cells
    )
    return known_count >= 2 and not any(map(_DIGIT.search, cells))


def _get_column_label(heading: str) -> str:
    return next((label for label, pattern in _COLUMN_LABELS if pattern.fullmatch(heading)), "")
