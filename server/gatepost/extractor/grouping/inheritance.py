"""Supplies the name and the audience that a statement leaves to its context."""

from dataclasses import replace

from gatepost.extractor.grouping.outline import Outline, is_row, is_same_line, is_same_section
from gatepost.extractor.naming.model import Name
from gatepost.extractor.naming.names import is_background
from gatepost.extractor.naming.structure import find_subject_name
from gatepost.extractor.roles.model import AudienceMention, Statement

_QUALITY_BY_KIND = {"event": 6.0, "calendar": 3.0, "inferred": 3.0, "implied": 2.5, "action": 3.5}
_GENERIC_QUALITY = 2.0
_GUESSED_QUALITY = 0.0
_OWN_NAME_PROXIMITY = 4.5
# These nouns can refer to an event of any kind.
_EMPTY_HEADS = ("event", "session", "lesson", "course", "club", "celebration", "experience")


def resolve_event_name(statement: Statement, outline: Outline) -> Name | None:
    """Return the name of the event in `statement`, weighing each candidate by its distance."""
    own_name = statement.event_name
    if own_name and not own_name.is_generic:
        is_known = own_name.kind in ("event", "calendar")
        is_doubtful = own_name.is_ambiguous and not own_name.modifiers
        if (
            is_known and not is_doubtful and not is_background(own_name, statement.clause.text)
        ) or (is_row(statement) and outline.is_newsletter):
            return own_name
    candidates = [
        (_get_quality(name, other) + proximity, name)
        for other, proximity in _rank_context(statement, outline)
        for name in other.names
        if name.kind != "action" and _can_replace(name, own_name, other)
    ]
    if own_name is None and statement.clause.kind == "prose":
        own_name = find_subject_name(statement.clause.text)
    if own_name:
        proximity = 2 if own_name.is_generic or own_name.is_ambiguous else _OWN_NAME_PROXIMITY
        candidates.append((_get_quality(own_name, statement) + proximity, own_name))
    name = max(candidates, key=lambda candidate: candidate[0])[1] if candidates else None
    if name and own_name and own_name.is_generic and name.kind == "inferred":
        return name.append_head(own_name)
    return name


def resolve_action_name(statement: Statement, outline: Outline) -> Name | None:
    """Return the topic of a request that belongs to no dated event."""
    candidates = [
        (
            _get_quality(name, other) + proximity + 2 * _is_topic(name),
            name,
        )
        for other, proximity in [(statement, 3.5), *_rank_context(statement, outline)]
        if other is statement or not other.get_date("event")
        for name in other.names
        if name.kind == "action"
        or other.clause.kind != "prose"
        or is_same_line(statement, other)
        or not outline.titles
    ]
    return max(candidates, key=lambda candidate: candidate[0])[1] if candidates else None


def resolve_audience(statement: Statement, outline: Outline) -> AudienceMention:
    """Return the nearest audience that applies to `statement`."""
    line = outline.get_line(statement)
    earlier = [other for other in reversed(line) if other.position < statement.position]
    later = [other for other in line if other.position > statement.position]
    preceding, heading = outline.get_preceding(statement), outline.get_heading(statement)
    addressees = [
        *(title for title in outline.titles if not (outline.is_newsletter and is_row(title))),
        *(other for other in preceding if other.clause.kind == "salutation"),
    ]
    sources = [
        statement,
        *(other for other in earlier if _shares_audience(other, statement, outline)),
        outline.get_list_introduction(statement),
        heading
        if heading and not (is_row(statement) and ":" in heading.clause.text.words[:-1])
        else None,
        *addressees,
        *(other for other in later if not other.get_date("event") and other.has_action),
    ]
    if not outline.is_newsletter:
        sources += [s for s in preceding if _is_about_upcoming_event(s) and not is_row(s)]
    audience = _get_first_audience(sources)
    addressed_audience = _get_first_audience([*addressees])
    # A letter to Year 2 about watching Year 5's play concerns Year 2.
    is_other_group = audience.excludes_audience(addressed_audience) and not outline.is_newsletter
    if is_other_group and statement.clause.kind == "prose":
        return replace(
            audience, year_groups=addressed_audience.year_groups + statement.audience.year_groups
        )
    return audience


def _is_topic(name: Name) -> bool:
    """Prefer "leavers' hoodies" to "size form", which only names the paperwork."""
    return name.kind == "action" and not name.is_generic and name.head not in ("form", "slip")


def _get_first_audience(sources: list[Statement | None]) -> AudienceMention:
    return next((s.audience for s in sources if s and s.audience), AudienceMention())


def _shares_audience(earlier: Statement, statement: Statement, outline: Outline) -> bool:
    """A closure, or a newsletter's next event, does not inherit the previous event's audience."""
    name, earlier_name = statement.event_name, earlier.event_name
    if name and earlier_name and earlier.dates and outline.is_newsletter:
        return name.is_generic or name.matches_name(earlier_name)
    return _is_about_upcoming_event(earlier) and not (name and name.kind == "calendar")


def _is_about_upcoming_event(statement: Statement) -> bool:
    return bool(statement.audience) and (
        bool(statement.audience.child_names) or not statement.is_past_tense
    )


def _get_quality(name: Name, statement: Statement) -> float:
    if name.kind == "guessed":
        return _GUESSED_QUALITY
    if name.is_generic:
        return _GENERIC_QUALITY
    is_heading = statement.clause.kind == "heading" or (name.start == 0 and name.kind == "inferred")
    quality = _QUALITY_BY_KIND[name.kind] + is_heading * (name.kind == "inferred")
    if name.is_ambiguous and statement.clause.kind == "prose" and not statement.dates:
        quality -= 2.5
    if is_background(name, statement.clause.text):
        quality -= 2.5
    return quality - 0.3 * statement.names.index(name)


def _can_replace(name: Name, own_name: Name | None, statement: Statement) -> bool:
    if own_name is None or not own_name.is_generic:
        return True
    is_heading = statement.clause.kind == "heading" and name.kind == "inferred"
    is_heading |= own_name.head == "performance" and name.head == "trip"
    return is_heading or own_name.head in _EMPTY_HEADS or name.matches_name(own_name)


def _rank_context(statement: Statement, outline: Outline) -> list[tuple[Statement, float]]:
    """Return the statements that can name the topic of `statement`, with their proximity."""
    ranked: list[tuple[Statement, float]] = []
    for other in (*outline.get_preceding(statement), *outline.get_following(statement)):
        proximity = _get_proximity(statement, other, outline) if other.names else None
        if proximity is not None:
            distance = abs(other.position - statement.position)
            ranked.append((other, proximity - distance / 20 - 2 * other.is_past_tense))
    return ranked


def _get_proximity(statement: Statement, other: Statement, outline: Outline) -> float | None:
    is_before = other.position < statement.position
    if other is outline.get_list_introduction(statement):
        return 3.2
    if is_same_line(statement, other):
        return 3.0 if is_before else 1.5
    if not outline.is_newsletter and other in outline.titles:
        return 2.4 + min(other.clause.line.relative_font_size, 2.5)
    if other is outline.get_heading(statement):
        return 4.0 if outline.is_newsletter else 2.8
    if is_row(other) and is_row(statement) and outline.is_newsletter:
        return None
    if is_same_section(statement, other):
        is_other_topic = outline.is_newsletter and (
            other.dates or not outline.has_topic_heading(other)
        )
        return -2.0 if is_other_topic else 1.5 if is_before else 1.0
    return None if outline.is_newsletter else 0.5
