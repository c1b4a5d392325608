"""Supplies the audience that a statement leaves to its context."""

from collections.abc import Iterable
from dataclasses import replace

from gatepost.extractor.grouping.outline import Outline, is_row
from gatepost.extractor.roles.model import AudienceMention, Statement


def resolve_audience(statement: Statement, outline: Outline) -> AudienceMention:
    """Return the nearest audience that applies to `statement`."""
    line, preceding = outline.get_line(statement), outline.get_preceding(statement)
    earlier = [other for other in reversed(line) if other.position < statement.position]
    later = [other for other in line if other.position > statement.position]
    heading = outline.get_heading(statement)
    if heading and is_row(statement) and ":" in heading.clause.text.words[:-1]:
        heading = None
    addressees = [
        *(title for title in outline.titles if not (outline.is_newsletter and is_row(title))),
        *(other for other in preceding if other.clause.kind == "salutation"),
    ]
    sources = [
        statement,
        *(other for other in earlier if _shares_audience(other, statement, outline)),
        outline.get_list_introduction(statement),
        heading,
        *addressees,
        *(other for other in later if not other.get_date("event") and other.has_action),
    ]
    if not outline.is_newsletter:
        sources += [other for other in preceding if _is_current(other) and not is_row(other)]
    audience = _get_first_audience(sources)
    # A letter to Year 2 about watching Year 5's play concerns Year 2.
    addressed = _get_first_audience([heading] if outline.is_newsletter else addressees)
    if audience.excludes_audience(addressed) and statement.clause.kind == "prose":
        year_groups = addressed.year_groups + statement.audience.year_groups
        return replace(audience, year_groups=year_groups)
    return audience


def _get_first_audience(sources: Iterable[Statement | None]) -> AudienceMention:
    audiences = (source.audience for source in sources if source)
    return next(filter(None, audiences), AudienceMention())


def _shares_audience(earlier: Statement, statement: Statement, outline: Outline) -> bool:
    """A closure, or a newsletter's next event, does not inherit the previous event's audience."""
    name, earlier_name = statement.event_name, earlier.event_name
    if name and earlier_name and earlier.dates and outline.is_newsletter:
        return name.is_generic or name.matches_name(earlier_name)
    return _is_current(earlier) and not (name and name.kind == "calendar")


def _is_current(statement: Statement) -> bool:
    return bool(statement.audience.child_names) or not statement.is_past_tense
