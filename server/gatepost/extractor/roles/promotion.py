"""Corrects the date roles that a single clause cannot settle."""

from gatepost.extractor.roles.model import Statement


def promote_dates(statements: list[Statement]) -> None:
    _promote_lone_end_dates(statements)
    _promote_fallback_dates(statements)


def _promote_lone_end_dates(statements: list[Statement]) -> None:
    """An end date with no start date before it is the date of an event."""
    has_start = False
    for statement in statements:
        has_start |= bool(statement.weekdays or statement.get_date("event"))
        for mention in statement.dates:
            is_lone = mention.is_range or not (has_start or statement.get_date("past"))
            if mention.role == "end" and mention.has_day_number and is_lone:
                mention.role = (
                    "deadline" if statement.has_action and not statement.event_name else "event"
                )


def _promote_fallback_dates(statements: list[Statement]) -> None:
    """The backup date of a postponed event is its new date."""
    is_postponed = False
    for statement in statements:
        fallback = statement.get_date("fallback")
        if is_postponed and fallback and "if" not in statement.clause.sentence.word_set:
            fallback.role, fallback.is_new = "event", True
        if statement.dates or statement.change:
            has_new_date = any(mention.is_new for mention in statement.dates)
            is_postponed = statement.change.status == "postponed" and not has_new_date
