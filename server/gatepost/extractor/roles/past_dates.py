"""Decides whether a yearless date in the recent past means that day or its next occurrence."""

from gatepost.extractor.roles.dates import is_past_tense
from gatepost.extractor.roles.model import DateMention, Statement
from gatepost.extractor.roles.tenses import get_tense
from gatepost.extractor.spans.date_resolution import add_years


def resolve_past_dates(statements: list[Statement]) -> None:
    """Give each event date before its reference date the role "past", or move it on a year."""
    events = [
        (statement, mention, mention.dates[-1] < statement.clause.message.reference.date())
        for statement in statements
        for mention in statement.dates
        if mention.role == "event"
    ]
    has_upcoming_event = any(
        mention.has_day_number and mention.dates[-1] >= statement.clause.message.reference.date()
        for statement in statements
        for mention in statement.dates
        if mention.cued_role in ("event", "deadline")
    )
    for statement, mention, is_past in events:
        if not is_past or statement.weekdays:
            continue
        if _means_next_year(statement, mention, has_upcoming_event):
            mention.dates = [add_years(date, 1) for date in mention.dates]
        else:
            mention.cued_role = "previous" if statement.change else "past"


def _means_next_year(statement: Statement, mention: DateMention, has_upcoming_event: bool) -> bool:
    span = mention.span
    if span.parts[-1].year or not span.parts[0].month:
        return False
    if span.parts[0].weekday == add_years(mention.dates[0], 1).weekday():
        return True
    tense = get_tense(statement.clause.text, mention.index)
    is_reported = tense.startswith("past") or is_past_tense(statement.clause.sentence)
    if (has_upcoming_event and not statement.has_action) or is_reported:
        return False
    if statement.change.status != "scheduled":
        return False
    has_past_weekday = span.parts[0].weekday == mention.dates[0].weekday()
    is_announcement = statement.has_action or statement.change.is_move
    return bool(statement.event_name) and (is_announcement or not has_past_weekday)
