"""Chooses the audience of a draft from those that its statement and their context name."""

from gatepost.extractor.features import describe_context, list_true_features
from gatepost.extractor.grouping.model import Draft
from gatepost.extractor.grouping.outline import Outline, is_same_section
from gatepost.extractor.grouping.relations import get_position
from gatepost.extractor.roles.model import NO_AUDIENCE, AudienceMention, Statement
from gatepost.extractor.scoring import Option, Scorer

_MAX_SOURCE_COUNT = 8
# An item for other groups is hidden, so in a letter that reading takes more proof.
_OTHER_GROUP_DISCOUNT = 0.2


def resolve_audience(draft: Draft, outline: Outline, scorer: Scorer) -> AudienceMention:
    statement, name = draft.anchor, draft.name
    sources = [
        source
        for source in dict.fromkeys(
            [statement, *outline.openings, *outline.get_neighbours(statement)]
        )
        if source.audience_parts and _can_address(source, draft, outline)
    ][:_MAX_SOURCE_COUNT]
    if not sources:
        return NO_AUDIENCE
    options = [
        Option(audience, features + _describe_source(source, audience, draft, sources, outline))
        for source in sources
        for audience, features in _list_readings(source)
    ]
    features = [
        f"layout={outline.layout}/{min(len({source.audience for source in sources}), 4)}",
        f"kind={name and name.kind}",
        f"head={name and name.head}",
    ]
    options.append(Option(NO_AUDIENCE, features, "none"))
    is_only_topic = outline.event_count <= 1 and not outline.is_newsletter
    probabilities: dict[frozenset[str], float] = {}
    choices = scorer.rank_options("audience", draft, options)
    for audience, probability in choices:
        if audience.labels and audience.labels.isdisjoint(outline.family_labels) and is_only_topic:
            probability *= _OTHER_GROUP_DISCOUNT
        probabilities[audience.labels] = probabilities.get(audience.labels, 0) + probability
    statement.confidence *= max(probabilities.values()) / sum(probabilities.values())
    return max(dict(choices), key=lambda audience: probabilities[audience.labels])


def _can_address(source: Statement, draft: Draft, outline: Outline) -> bool:
    statement = draft.anchor
    if source is statement or not outline.is_newsletter:
        return True
    if source.clause.is_row and source.clause.line_index != statement.clause.line_index:
        return False
    return (source in outline.openings and bool(source.audience.labels)) or is_same_section(
        source, statement
    )


def _list_readings(source: Statement) -> list[tuple[AudienceMention, list[str]]]:
    """Return each audience that `source` names and, if it names several, all of them together."""
    text, parts = source.clause.text, source.audience_parts
    readings = [
        (part.audience, [f"cue={part.cue}", *describe_context(text, part.start, part.end)])
        for part in parts[:4]
    ]
    if all(part.audience.labels != source.audience.labels for part in parts):
        cues = sorted({part.cue for part in parts})
        gap = " ".join(text.words[parts[0].end : parts[-1].start][:2])
        features = [f"union={cues}", f"union_gap={gap}", *readings[0][1][1:]]
        readings.append((source.audience, features))
    return readings


def _describe_source(
    source: Statement,
    audience: AudienceMention,
    draft: Draft,
    sources: list[Statement],
    outline: Outline,
) -> list[str]:
    statement = draft.anchor
    position = get_position(source, statement)
    kind = "child" if audience.child_names else "group" if audience.labels else "school"
    date = source.get_date("event")
    includes_family = not audience.labels.isdisjoint(outline.family_labels)
    has_disjoint_source = any(other.audience.excludes_audience(audience) for other in sources)
    conditions = {
        f"is_heading/{bool(source.names)}/{draft.has_own_name}": source
        is outline.get_heading(statement),
        "is_introduction": source is outline.get_list_introduction(statement),
        f"is_opening/{outline.layout}": source in outline.openings,
        f"anchor_is_row/{position}": statement.clause.is_row,
        "names_draft": draft.is_named_by(source),
        "other_event": source is not statement and date and not draft.covers_date(date.dates[0]),
        "anchor_has_audience": source is not statement and statement.audience,
        "is_repeated": sum(other.audience.labels == audience.labels for other in sources) > 1,
        "calendar_draft": draft.name and draft.name.kind == "calendar" and source is not statement,
    }
    return [
        f"position={position}/{outline.layout}",
        f"position={position}/{kind}",
        f"includes_family={includes_family}/{min(outline.event_count, 3)}/{source is statement}",
        f"includes_family={includes_family}/{outline.layout}/{has_disjoint_source}",
        f"position={position}/{min(outline.event_count, 3)}/{source in outline.openings}",
        f"rank={min(sources.index(source), 3)}/{min(len(sources), 4)}/{outline.is_newsletter}",
        f"clause={source.clause.kind}/{kind}/{outline.layout}",
        *list_true_features(conditions),
        *source.features,
    ]
