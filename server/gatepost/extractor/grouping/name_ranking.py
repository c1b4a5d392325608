"""Chooses the name of an event or action from the names in and around its statement."""

from gatepost.extractor.features import find_bucket, list_true_features
from gatepost.extractor.grouping.model import Draft
from gatepost.extractor.grouping.outline import Outline, is_same_line, is_same_section
from gatepost.extractor.naming.model import Name
from gatepost.extractor.roles.model import Statement
from gatepost.extractor.scoring import Choice, Option, Scorer, get_probability

_MAX_GUESS_DISTANCE = 2
_MAX_LOOKAHEAD_COUNT = 4
_MAX_RANKED_COUNT = 10


def assign_name(draft: Draft, outline: Outline, scorer: Scorer) -> None:
    options = _list_options(draft, outline)
    if not options:
        return
    draft.ranked_names = _pool_probabilities(scorer.rank_options("title", draft, options))
    (name, _), own_name = draft.ranked_names[0], draft.anchor.event_name
    if own_name and own_name.is_generic and own_name.kind == "event" and name.kind == "inferred":
        name = name.append_head(own_name)
    draft.name = name


def _pool_probabilities(choices: list[Choice[Name]]) -> list[Choice[Name]]:
    """Credit a name with the probability of its less likely variants: "Disco" to "Spring disco"."""
    probabilities: dict[Name, float] = {}
    for name, probability in choices[:_MAX_RANKED_COUNT]:
        variants = (
            other
            for other in probabilities
            if name.stems <= other.stems or other.stems <= name.stems
        )
        variant = next(variants, name)
        total = probabilities.pop(variant, 0) + probability
        probabilities[name if variant.is_generic and probability > total / 10 else variant] = total
    return sorted(probabilities.items(), key=get_probability, reverse=True)


def _list_options(draft: Draft, outline: Outline) -> list[Option[Name]]:
    statement = draft.anchor
    has_clear_name = _has_clear_name(statement)
    is_action, is_row = draft.is_action, statement.clause.is_row
    options: list[Option[Name]] = []
    for source, relation in _list_sources(statement, outline):
        names = _list_names(statement, source, relation, outline)
        source_features = _describe_source(draft, source, relation, outline) if names else []
        for index, name in enumerate(names):
            mention_count = min(outline.count_mentions(name), 4)
            features = [
                *outline.describe_name(name, source),
                *source_features,
                f"kind={name.kind}/{relation}",
                f"kind={name.kind}/{source.clause.kind}",
                f"for_action={is_action}/{name.kind}",
                f"for_action={is_action}/{name.head}",
                f"rank={min(index, 2)}",
                f"has_clear_name={has_clear_name}/{source is statement}/{name.kind}",
                f"coverage={_compare_with_overlaps(name, names)}",
                f"row={is_row}/{source is statement}/{name.kind}",
                f"own_name={_compare_with_own_name(name, statement)}",
                f"repeats={mention_count}/{name.kind}",
                f"repeats={mention_count}/{relation}",
            ]
            options.append(Option(name, features))
    return options


def _list_sources(statement: Statement, outline: Outline) -> list[tuple[Statement, str]]:
    """A clause that repeats, as a page header does, counts once."""
    sources = {statement.clause.text.joined_words: (statement, "own_clause")}
    for other in outline.get_neighbours(statement):
        if relation := _get_relation(statement, other, outline):
            sources.setdefault(other.clause.text.joined_words, (other, relation))
    return list(sources.values())


def _list_names(
    statement: Statement, source: Statement, relation: str, outline: Outline
) -> list[Name]:
    """The nearer `source` is, and the vaguer `statement`, the more of its phrases may be titles."""
    names, own_name = source.names, statement.event_name
    has_clear_name = _has_clear_name(statement)
    if own_name and has_clear_name and (relation == "other_event" or _is_apart(statement, source)):
        return list(filter(own_name.matches_name, names))
    is_heading = relation in ("section_heading", "document_title", "list_introduction")
    is_near = -1 <= statement.position - source.position <= _MAX_GUESS_DISTANCE
    if not (is_near or is_heading or outline.layout == "note"):
        return [
            name for name in names if not (name.is_background or (name.is_generic and own_name))
        ]
    if has_clear_name and (source is not statement or not statement.change):
        return names
    return names + source.guessed_names


def _is_apart(statement: Statement, source: Statement) -> bool:
    """Return whether `source` is on a later line, or announces another day."""
    date, source_date = statement.get_date("event"), source.get_date("event")
    if date and source_date and date.dates != source_date.dates and not statement.change:
        return True
    return source.clause.line_index > statement.clause.line_index


def _has_clear_name(statement: Statement) -> bool:
    name = statement.event_name
    is_known = name is not None and name.kind in ("event", "calendar") and not name.is_ambiguous
    return is_known and statement.has_own_name


def _get_relation(statement: Statement, other: Statement, outline: Outline) -> str | None:
    """Return where `other` stands, or None when it cannot name the topic of `statement`."""
    if other.clause.kind in ("salutation", "signature", "footer"):
        return None
    side = "before" if other.position < statement.position else "after"
    if other.clause is statement.clause.list_introduction:
        return "list_introduction"
    if other is outline.get_heading(statement):
        return "section_heading"
    if is_same_line(statement, other):
        return f"paragraph_{side}"
    if not outline.is_newsletter and other in outline.titles:
        return "document_title"
    date = outline.dates_by_line.get(statement.clause.line_index)
    other_date = outline.dates_by_line.get(other.clause.line_index)
    if date and other_date and date != other_date and not statement.change:
        return None if outline.is_newsletter or side == "after" else "other_event"
    if not outline.is_newsletter:
        is_distant = other.position - statement.position > _MAX_LOOKAHEAD_COUNT
        return None if is_distant else f"letter_{side}"
    if statement.clause.is_row and (statement.has_own_name or side == "after"):
        return None
    if other in outline.titles:
        return "masthead"
    return (
        f"section_{side}" if is_same_section(statement, other) and not other.clause.is_row else None
    )


def _describe_source(draft: Draft, source: Statement, relation: str, outline: Outline) -> list[str]:
    statement, clause = draft.anchor, source.clause
    heading = outline.get_heading(statement)
    has_nearer_heading = bool(heading and heading.names and source.position < heading.position)
    features = [
        f"{relation}/{outline.layout}",
        f"{relation}/{statement.clause.kind}",
        f"{relation}/{min(outline.event_count, 2)}/{has_nearer_heading}",
    ]
    if source is statement:
        return features
    date = source.get_date("event")
    conditions = {
        "is_question": clause.terminator == "?",
        "is_run_in_heading": relation == "section_heading"
        and clause.kind != "heading"
        and not is_same_line(statement, source),
        "subject_line": clause.line.is_subject,
        "large_type": clause.line.relative_font_size >= 2,
        "past_tense": source.is_past_tense,
        "same_date": date and draft.covers_date(date.dates[0]),
        "other_date": date and not draft.covers_date(date.dates[0]),
        "has_audience": source.audience,
        "has_school": source.school_names,
        "has_details": source.times or source.amounts,
    }
    is_letterhead = source.position < outline.salutation_position
    distance = find_bucket(statement.position - source.position, (-4, -2, -1, 1, 2, 5))
    return [
        *features,
        *list_true_features(conditions),
        f"distance={distance}/{outline.layout}",
        f"follows_salutation={source.position == outline.salutation_position + 1}/{clause.kind}",
        f"terminator={clause.terminator}/{clause.kind}/{min(len(clause.text) // 2, 5)}",
        f"line={min(clause.line_index, 4)}/{clause.kind}/{is_letterhead}/{outline.layout}",
    ]


def _compare_with_own_name(name: Name, statement: Statement) -> str:
    own_name = statement.event_name
    if own_name is None or name is own_name:
        return "self" if own_name else "none"
    if name.matches_name(own_name):
        return "extends" if name.modifiers > own_name.modifiers else "matches"
    return f"contradicts_{own_name.kind}/{statement.has_own_name}"


def _compare_with_overlaps(name: Name, names: list[Name]) -> str:
    """Return whether `name` contains, or is part of, a better-known name in the same clause."""
    for other in names:
        if other is name:
            break
        if other.start < name.end and name.start < other.end:
            is_longer = name.end - name.start > other.end - other.start
            return f"{is_longer}/{other.kind}/{other.is_generic}"
    return "none"
