"""Gives the entries listed under one date in a diary that date."""

from itertools import pairwise

from msgspec.structs import replace

from gatepost.extractor.roles.model import Statement

_MIN_DIARY_ROW_COUNT = 3


def propagate_diary_dates(statements: list[Statement]) -> None:
    lines = [statement for statement in statements if statement.clause.is_line_start]
    if sum(map(_starts_with_date, lines)) < _MIN_DIARY_ROW_COUNT:
        return
    row: Statement | None = None
    for index, line in enumerate(lines):
        previous = lines[index - 1] if index else None
        next_line = lines[index + 1] if index + 1 < len(lines) else None
        if _starts_with_date(line):
            is_named = previous and not previous.dates and _names_row(previous, line)
            row = None if is_named or line.clause.terminator == "." else line
        elif row and _is_entry(line, next_line, row, is_first=previous is row):
            date = row.dates[0]
            line.dates.insert(0, replace(date, index=0, role=date.cued_role, is_inherited=True))
            if line.clause.kind == "heading":
                line.clause.kind = "fragment"
        elif not line.clause.line.is_bullet:
            row = None
    _remove_date_headings(lines)


def _starts_with_date(line: Statement) -> bool:
    return (
        bool(line.dates)
        and line.clause.text.words[0] == "<date>"
        and line.clause.kind != "dateline"
        and line.clause.is_row
    )


def _has_known_name(line: Statement) -> bool:
    return line.event_name is not None and line.event_name.kind in ("event", "calendar")


def _names_row(heading: Statement, row: Statement) -> bool:
    """Return True for a heading such as "AGM" above a row that gives only its date and place."""
    is_heading = heading.clause.kind == "heading" and _has_known_name(heading)
    return is_heading and not _has_known_name(row)


def _is_entry(line: Statement, next_line: Statement | None, row: Statement, is_first: bool) -> bool:
    clause = line.clause
    if line.event_name is None or line.dates or clause.line.is_heading:
        return False
    is_under_bare_date = row.event_name is None and not row.times
    if clause.line.is_bullet:
        return is_under_bare_date or not row.clause.line.is_bullet
    if is_under_bare_date and is_first:
        return True
    if line.request_types:
        return False
    if clause.kind == "prose" or next_line is None or next_line.clause.kind == "prose":
        return False
    if _starts_with_date(next_line):
        return is_under_bare_date or next_line.event_name is not None
    return _has_known_name(line) and (bool(line.times) or next_line.event_name is not None)


def _remove_date_headings(lines: list[Statement]) -> None:
    """A date that only heads its entries is not an event itself."""
    for line, next_line in pairwise(lines):
        is_heading = _starts_with_date(line) and next_line.dates and next_line.dates[0].is_inherited
        if is_heading and line.event_name is None:
            line.dates = []
