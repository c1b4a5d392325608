"""Chooses the name of an event or action from the names in and around its statement."""

from typing import NamedTuple

from gatepost.extractor.grouping.outline import Outline, is_row, is_same_line, is_same_section
from gatepost.extractor.naming.features import describe_name, score_features
from gatepost.extractor.naming.model import Name
from gatepost.extractor.naming.structure import find_guessed_names
from gatepost.extractor.roles.model import Statement


class Candidate(NamedTuple):
    name: Name
    features: list[str]


def resolve_name(statement: Statement, outline: Outline, is_action: bool = False) -> Name | None:
    """`is_action` is True for a request that belongs to no dated event."""
    candidates = list_candidates(statement, outline, is_action)
    if not candidates:
        return None
    name = max(candidates, key=lambda candidate: score_features(candidate.features)).name
    own_name = statement.event_name
    if own_name and own_name.is_generic and own_name.kind == "event" and name.kind == "inferred":
        return name.append_head(own_name)
    return name


def list_candidates(statement: Statement, outline: Outline, is_action: bool) -> list[Candidate]:
    sources = [(statement, "own_clause")]
    names_itself = is_row(statement) and statement.event_name and outline.is_newsletter
    for other in [] if names_itself else outline.get_neighbours(statement):
        if other.names and (relation := _get_relation(statement, other, outline)):
            sources.append((other, relation))
    text = statement.clause.text
    guessed_names = find_guessed_names(text, statement.names)
    candidates = [
        Candidate(name, [*describe_name(name, text), "own_clause", *_describe_topic(name, outline)])
        for name in guessed_names
    ]
    for source, relation in sources:
        source_features = [relation, *_describe_source(statement, source, outline)]
        for index, name in enumerate(source.names):
            features = [*name.features, *source_features, *_describe_topic(name, outline)]
            features += ["first_in_clause"] * (index == 0)
            features += [f"{name.kind}_for_action"] * is_action
            features += [f"{name.kind}_elsewhere"] * (source is not statement)
            features += _compare_with_own_name(name, statement) if source is not statement else []
            candidates.append(Candidate(name, features))
    return candidates


def _get_relation(statement: Statement, other: Statement, outline: Outline) -> str | None:
    """Return where `other` stands, or None when it cannot name the topic of `statement`."""
    side = "before" if other.position < statement.position else "after"
    if other is outline.get_list_introduction(statement):
        return "list_introduction"
    if not outline.is_newsletter and other in outline.titles:
        return "document_title"
    if other is outline.get_heading(statement):
        return "section_heading"
    if is_same_line(statement, other):
        return f"paragraph_{side}"
    if not outline.is_newsletter:
        return f"letter_{side}"
    return f"section_{side}" if is_same_section(statement, other) else None


def _describe_source(statement: Statement, source: Statement, outline: Outline) -> list[str]:
    if source is statement:
        return ["own_fragment"] if statement.clause.kind != "prose" else []
    clause = source.clause
    date, own_date = source.get_date("event"), statement.get_date("event")
    conditions = {
        "not_prose": clause.kind != "prose",
        "question": clause.terminator == "?",
        "subject_line": clause.line.is_subject,
        "large_type": clause.line.relative_font_size >= 2,
        "first_line": source.position == 0,
        "nearest_heading": source is outline.get_heading(statement),
        "past_tense": source.is_past_tense,
        "other_date": date is not None and (own_date is None or date.dates != own_date.dates),
        "has_audience": bool(source.audience),
        "has_details": bool(source.times or source.amounts),
        "adjacent": abs(source.position - statement.position) == 1,
        "distant": abs(source.position - statement.position) > 5 and clause.kind == "prose",
    }
    return [feature for feature, is_present in conditions.items() if is_present]


def _describe_topic(name: Name, outline: Outline) -> list[str]:
    stems = name.modifiers or {name.head}
    conditions = {
        "repeated": any(outline.stem_counts[stem] > 1 for stem in stems),
        "head_repeated": outline.stem_counts[name.head] > 1,
    }
    return [feature for feature, is_present in conditions.items() if is_present]


def _compare_with_own_name(name: Name, statement: Statement) -> list[str]:
    own_name = statement.event_name
    if own_name is None:
        return []
    if name.matches_name(own_name):
        return ["extends_own_name" if name.modifiers > own_name.modifiers else "matches_own_name"]
    return ["contradicts_own_name"] if statement.has_own_name else []
