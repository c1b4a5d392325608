"""Rewrites tables that have weekdays across the top so that each row describes one day."""

import re
from collections.abc import Sequence
from itertools import groupby, zip_longest

from gatepost.documents.blocks import create_table_row
from gatepost.documents.model import TextBlock
from gatepost.documents.text import MONTH_NAMES, MONTH_PATTERN, WEEKDAY_PATTERN, get_month_number

_MIN_DAY_COUNT = 3
_MAX_COLUMN_COUNT = 8
_MAX_TITLE_DISTANCE = 5
_WEEKDAY = re.compile(WEEKDAY_PATTERN, re.IGNORECASE)
_TITLE_MONTH = re.compile(rf"\b(?=[A-Z])(?i:{MONTH_PATTERN})")
_DAY_NUMBER = re.compile(r"(\d\d?)(?:st|nd|rd|th)?")
_DAY_PART = re.compile(rf"{WEEKDAY_PATTERN}|{MONTH_PATTERN}|\d+(?:st|nd|rd|th)?|\W", re.IGNORECASE)
_CALENDAR_CELL = re.compile(rf"{_DAY_NUMBER.pattern}(?::? (?!(?i:{MONTH_PATTERN}))(.*))?")

_Rows = list[list[str]]


def transpose_planners(blocks: Sequence[TextBlock]) -> list[TextBlock]:
    """Returns `blocks` with each week planner and month grid replaced by one row per day."""
    result: list[TextBlock] = []
    for kind, group in groupby(blocks, key=lambda block: block.kind):
        run = list(group)
        rows = [block.text.split("\t") for block in run]
        if kind != "table_row" or not _is_planner(rows):
            result += run
            continue
        month_number = _find_title_month(result[-_MAX_TITLE_DISTANCE:])
        grid_rows = _merge_event_rows(rows)
        if month_number and _is_month_grid(grid_rows):
            day_rows = _list_month_days(grid_rows, month_number)
        else:
            day_rows = _transpose_weeks(rows)
        result += [create_table_row(row, run[0].ocr_confidence) for row in day_rows if any(row)]
    return result


def is_weekday_header(row: Sequence[str]) -> bool:
    day_cells = row if _WEEKDAY.match(row[0]) else row[1:]
    return len(day_cells) >= _MIN_DAY_COUNT and all(_WEEKDAY.match(cell) for cell in day_cells)


def _is_planner(rows: _Rows) -> bool:
    return (
        len(rows) > 1
        and is_weekday_header(rows[0])
        and not is_weekday_header(rows[1])
        and all(len(row) <= _MAX_COLUMN_COUNT for row in rows)
    )


def _transpose_weeks(rows: _Rows) -> _Rows:
    weeks: list[_Rows] = []
    for row in rows:
        if is_weekday_header(row):
            weeks.append([])
        weeks[-1].append(row)
    columns = [list(column) for week in weeks for column in zip_longest(*week, fillvalue="")]
    # A day with no entry would be read as the date of a neighbouring day's event.
    return [column for column in columns if any(column[1:]) or not _is_bare_day(column[0])]


def _is_bare_day(cell: str) -> bool:
    return not _DAY_PART.sub("", cell)


def _find_title_month(blocks: Sequence[TextBlock]) -> int | None:
    """Returns the month that the headings in `blocks` name, or else the other blocks, if unique."""
    for kind in ("heading", "text"):
        text = " ".join(block.text for block in blocks if block.kind == kind)
        month_numbers = {get_month_number(name) for name in _TITLE_MONTH.findall(text)}
        if len(month_numbers) == 1:
            return month_numbers.pop()
    return None


def _merge_event_rows(rows: _Rows) -> _Rows:
    """Some grids print the day numbers of a week in one row, and its events in the rows below."""
    merged_rows: _Rows = []
    follows_day_numbers = False
    for row in rows:
        has_bare_number = any(map(_DAY_NUMBER.fullmatch, row))
        # One event can start with a number, as in "3 Oak assembly".
        is_week = has_bare_number or len(list(filter(_CALENDAR_CELL.fullmatch, row))) > 1
        if follows_day_numbers and not is_week:
            cell_pairs = zip_longest(merged_rows[-1], row, fillvalue="")
            merged_rows[-1] = [_append_event(cell, event) for cell, event in cell_pairs]
        else:
            merged_rows.append(row)
            follows_day_numbers = has_bare_number
    return merged_rows


def _append_event(cell: str, event: str) -> str:
    separator = "; " if " " in cell else " "
    return separator.join(filter(None, (cell, event)))


def _is_month_grid(rows: _Rows) -> bool:
    cells = [cell for row in rows[1:] for cell in row if cell]
    day_numbers = {match[1] for cell in cells if (match := _CALENDAR_CELL.fullmatch(cell))}
    return len(rows) > 3 and len(day_numbers) > 0.7 * len(cells)


def _list_month_days(rows: _Rows, month_number: int) -> _Rows:
    day_rows = []
    for week_index, row in enumerate(rows[1:]):
        for weekday, cell in zip_longest(rows[0], row, fillvalue=""):
            match = _CALENDAR_CELL.fullmatch(cell)
            if match is None:
                day_rows.append([cell])
            elif match[2]:
                month_index = month_number - 1 + _get_month_offset(week_index, int(match[1]))
                day_rows.append([f"{weekday} {match[1]} {MONTH_NAMES[month_index % 12]}", match[2]])
    return day_rows


def _get_month_offset(week_index: int, day: int) -> int:
    """The first and last weeks of a grid can show days of the adjacent months."""
    if week_index == 0 and day > 21:
        return -1
    return 1 if week_index >= 3 and day < 14 else 0
