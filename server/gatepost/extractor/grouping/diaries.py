"""Gives the entries listed under one date in a diary that date."""

from gatepost.extractor.grouping.outline import is_row
from gatepost.extractor.roles.model import DateMention, Statement

_MIN_DIARY_ROW_COUNT = 3


def propagate_diary_dates(statements: list[Statement]) -> None:
    rows = [statement for statement in statements if _starts_with_date(statement)]
    if len(rows) < _MIN_DIARY_ROW_COUNT or _has_names_above_dates(rows, statements):
        return
    date: DateMention | None = None
    for statement in statements[rows[0].position : rows[-1].position + 2]:
        clause = statement.clause
        if not clause.is_line_start:
            continue
        if _starts_with_date(statement):
            date = statement.dates[0]
        elif date and _is_entry(
            statement, statements, is_last=statement.position > rows[-1].position
        ):
            statement.dates.insert(0, date)
            clause.kind = "fragment" if clause.kind == "heading" else clause.kind
        elif not clause.line.is_bullet:
            date = None


def _starts_with_date(statement: Statement) -> bool:
    return (
        bool(statement.dates)
        and statement.dates[0].index == 0
        and statement.clause.kind != "dateline"
        and is_row(statement)
    )


def _has_names_above_dates(rows: list[Statement], statements: list[Statement]) -> bool:
    """Return True for a list in which each name has its own line, followed by its date."""
    if any(row.event_name for row in rows) or rows[0].position == 0:
        return False
    return all(statements[row.position - 1].event_name for row in rows)


def _is_entry(statement: Statement, statements: list[Statement], is_last: bool) -> bool:
    clause = statement.clause
    if statement.event_name is None or statement.dates or clause.line.is_heading:
        return False
    follows_bare_date = statements[statement.position - 1].event_name is None
    if clause.line.is_bullet or follows_bare_date:
        return True
    next_statements = statements[statement.position + 1 : statement.position + 2]
    introduces_text = any(other.clause.kind == "prose" for other in next_statements)
    return clause.kind != "prose" and not (is_last or introduces_text)
