"""Describes how a statement relates to a draft, and one draft to another."""

import datetime as dt

from gatepost.extractor.features import find_bucket, list_true_features
from gatepost.extractor.grouping.model import Draft
from gatepost.extractor.grouping.outline import Outline, is_same_line, is_same_section
from gatepost.extractor.roles.model import AudienceMention, Statement

_DAY_BUCKETS = (-60, -15, -2, -1, 0, 1, 7, 30)
_MAX_STATEMENT_COUNT = 9


def describe_relation(statement: Statement, draft: Draft, outline: Outline) -> list[str]:
    anchor, layout = draft.anchor, outline.layout
    members = draft.statements[-_MAX_STATEMENT_COUNT:]
    nearest = min(members, key=lambda member: abs(member.position - statement.position))
    position = get_position(statement, nearest)
    topic = _compare_topics(statement, draft, outline)
    features = [
        f"anchor_position={get_position(statement, anchor)}/{layout}",
        f"position={position}/{layout}/{anchor.clause.is_row}",
        f"position={position}/{statement.clause.kind}",
        f"topic={topic}/{layout}",
        f"topic={topic}/{position}",
        f"audience={compare_audiences(statement.audience, draft.audience)}/{layout}",
        f"draft={draft.name and draft.name.kind}/{draft.date is None}/{position}",
    ]
    for mention in statement.dates[:2]:
        features.append(f"interval={mention.role}/{compare_dates(mention.dates[0], draft)}")
    deadline = statement.get_date("deadline")
    for member in members:
        if deadline and (other_deadline := member.get_date("deadline")):
            features.append(f"deadlines_equal={deadline.dates == other_deadline.dates}/{layout}")
        if statement.amounts and member.amounts:
            features.append(f"both_priced/{layout}")
        if statement.times and member.times:
            features.append(f"times_equal={statement.times[0].span == member.times[0].span}")
    return list(dict.fromkeys(features))


def compare_drafts(first: Draft, second: Draft) -> list[str]:
    names = _compare_names(first, second)
    are_rows = first.anchor.clause.is_row and second.anchor.clause.is_row
    return [
        f"names={names}/{are_rows}",
        f"names={names}/{compare_audiences(first.audience, second.audience)}",
        f"names={names}/{get_position(first.anchor, second.anchor)}",
        f"name_kinds={first.name and first.name.kind}/{second.name and second.name.kind}",
        f"own_names={first.has_own_name}/{second.has_own_name}/{names}",
        *list_true_features(
            {
                "same_sentence": first.anchor.clause.sentence is second.anchor.clause.sentence,
                "same_message": first.anchor.clause.message is second.anchor.clause.message,
            }
        ),
    ]


def get_position(statement: Statement, other: Statement) -> str:
    """Return where `statement` stands relative to `other`."""
    if statement is other:
        return "same_clause"
    side = "before" if statement.position < other.position else "after"
    if is_same_line(statement, other):
        return f"paragraph_{side}"
    is_adjacent = abs(statement.clause.line_index - other.clause.line_index) == 1
    scope = "section" if is_same_section(statement, other) else "document"
    return f"{'adjacent_' * is_adjacent}{scope}_{side}"


def compare_audiences(first: AudienceMention, second: AudienceMention) -> str:
    if not (first.labels and second.labels):
        return f"{bool(first.labels)}-{bool(second.labels)}"
    if first.labels == second.labels:
        return "equal"
    return "disjoint" if first.excludes_audience(second) else "overlapping"


def compare_dates(date: dt.date, draft: Draft) -> str:
    if draft.date is None:
        return "undated"
    if date != draft.date.dates[0] and draft.covers_date(date):
        return "within"
    return find_bucket((date - draft.date.dates[0]).days, _DAY_BUCKETS)


def _compare_names(first: Draft, second: Draft) -> str:
    if first.name is None or second.name is None:
        return "missing"
    if first.name.title.lower() == second.name.title.lower():
        return "equal"
    if first.name.matches_name(second.name):
        return "sibling" if first.name.head == second.name.head else "related"
    return "same_head" if first.name.head == second.name.head else "different"


def _compare_topics(statement: Statement, draft: Draft, outline: Outline) -> str:
    """Return whether the nearest text that names a topic names that of `draft`."""
    sources = [("clause", statement)]
    sources += [("paragraph", other) for other in outline.get_earlier_in_line(statement)[:4]]
    if heading := outline.get_heading(statement):
        sources.append(("heading", heading))
    result = ""
    for scope, source in sources:
        if source is draft.anchor or draft.is_named_by(source):
            return f"{result}{scope}_matches"
        name = source.specific_name
        result = result or (f"{scope}_has_{name.kind}," if name else "")
    return result
