"""Attaches each remaining statement to the drafts that it is about, or starts an undated draft."""

import datetime as dt
from bisect import bisect_left
from itertools import islice

from gatepost.extractor.features import find_bucket
from gatepost.extractor.grouping.anchors import create_draft
from gatepost.extractor.grouping.model import MAX_SEARCH_COUNT, Draft
from gatepost.extractor.grouping.outline import Outline, is_same_line, is_same_section
from gatepost.extractor.grouping.relations import compare_drafts, describe_relation, get_position
from gatepost.extractor.roles.model import Statement
from gatepost.extractor.scoring import Option, Scorer
from gatepost.extractor.vocabulary.phrases import load_phrases

# An existing draft, the statement itself as the anchor of a new draft, or None for no draft.
Target = Draft | Statement | None

_MAX_CANDIDATE_COUNT = 6
_MIN_SHARING_PROBABILITY = 0.42
# A yearless deadline further than this after its event is overdue instead.
_HALF_YEAR = dt.timedelta(days=183)
_TOPIC_SHIFTS = load_phrases("layout", "topic_shifts")
_COLLECTIVE_CUES = load_phrases("layout", "collective_cues")


def attach_statements(event_drafts: list[Draft], outline: Outline, scorer: Scorer) -> list[Draft]:
    """Return `event_drafts` and the drafts of undated actions and updates, in document order."""
    drafts = list(event_drafts)
    targets = {statement: [draft] for draft in drafts for statement in draft.statements}
    pending = [s for s in outline.statements if s not in targets and s.has_details]
    # A deadline or a change is the likeliest anchor of an undated draft, so it goes first.
    for statement in sorted(pending, key=lambda s: (not s.get_date("deadline"), not s.change)):
        index = bisect_left(drafts, statement.position, key=lambda draft: draft.anchor.position)
        candidates = _list_candidates(statement, drafts, index, outline)
        target = _choose_target(statement, candidates, outline, scorer)
        if isinstance(target, Statement):
            new_draft = create_draft(statement, None, outline, scorer)
            target = next((draft for draft in candidates if draft.has_same_name(new_draft)), None)
            if target is None:
                drafts.insert(index, new_draft)
                targets[statement] = [new_draft]
        if target:
            other_targets = _find_other_targets(statement, target, candidates, outline, scorer)
            targets[statement] = [target, *other_targets]
            for draft in targets[statement]:
                draft.statements.append(statement)
    for statement in outline.statements if drafts else []:
        if not statement.has_details and statement.clause.kind not in ("footer", "signature"):
            for draft in _get_neighbour_targets(statement, targets, outline):
                draft.statements.append(statement)
    for draft in drafts:
        draft.statements.sort(key=lambda statement: statement.position)
    return drafts


def _list_candidates(
    statement: Statement, drafts: list[Draft], index: int, outline: Outline
) -> list[Draft]:
    """Return the drafts on each side of `index`, then those further away that may be meant."""
    earlier = drafts[max(0, index - MAX_SEARCH_COUNT) : index][::-1]
    later = drafts[index : index + MAX_SEARCH_COUNT]
    context = [statement, *outline.get_earlier_in_line(statement)[:2]]
    context += filter(None, [outline.get_heading(statement)])
    distant = earlier[1:] + later[1:]
    named = [draft for draft in distant if any(map(draft.is_named_by, context))]
    nearby = [
        draft
        for draft in distant
        if not outline.is_newsletter or is_same_section(statement, draft.anchor)
    ]
    candidates = dict.fromkeys(earlier[:1] + later[:1] + named + nearby)
    attachable = (draft for draft in candidates if _can_attach(statement, draft, context, outline))
    return list(islice(attachable, _MAX_CANDIDATE_COUNT))


def _can_attach(
    statement: Statement, draft: Draft, context: list[Statement], outline: Outline
) -> bool:
    members = draft.statements[-MAX_SEARCH_COUNT:]
    deadline = statement.get_date("deadline")
    if deadline and deadline.form == "full" and draft.date:
        is_after_event = dt.timedelta() < deadline.dates[0] - draft.date.dates[-1] < _HALF_YEAR
        if is_after_event and not any(member.weekdays for member in members):
            return False
    if deadline and deadline.index == 0 and statement.clause.is_row and draft.anchor.clause.is_row:
        return not outline.is_newsletter or draft.is_named_by(statement)
    return (
        not outline.is_newsletter
        or any(is_same_section(statement, member) for member in members)
        or any(map(draft.is_named_by, context))
    )


def _choose_target(
    statement: Statement, candidates: list[Draft], outline: Outline, scorer: Scorer
) -> Target:
    series = [draft for draft in candidates if draft.anchor.weekdays]
    if len(series) == 1 and statement.get_date("excluded"):
        return series[0]
    is_plain_detail = not (statement.dates or statement.change or statement.weekdays)
    if is_plain_detail and len(candidates) == 1 and not outline.is_newsletter:
        return candidates[0]  # Assembly rejects a price, time or request that does not belong.
    state = f"{find_bucket(len(candidates), (0, 1))}/{outline.layout}"
    deadline = statement.get_date("deadline")
    line = [statement, *outline.get_earlier_in_line(statement)[:2]]
    own_features = [
        f"candidate_count={state}",
        f"has_deadline={deadline and deadline.form}/{bool(candidates)}",
        f"topic_shift={any(_TOPIC_SHIFTS.search(other.clause.text) for other in line)}",
        *[f"{bool(candidates)}:{feature}" for feature in statement.features],
        *statement.features,
        *statement.clause.text.word_set,
    ]
    options: list[Option[Target]] = [
        Option(draft, [f"rank={rank}", *describe_relation(statement, draft, outline)])
        for rank, draft in enumerate(candidates)
    ]
    options += [Option(statement, own_features, "new"), Option(None, own_features, "none")]
    choices = scorer.rank_options("attachment", statement, options)
    target, probability = choices[0]
    if statement.get_date("deadline") or statement.change:
        statement.confidence *= probability
    elif target is not statement:
        statement.confidence *= 1 - dict(choices)[statement]
    return target


def _find_other_targets(
    statement: Statement, target: Draft, candidates: list[Draft], outline: Outline, scorer: Scorer
) -> list[Draft]:
    """Return the other drafts to which `statement` applies, as one price does to two discos."""
    other_targets = []
    for draft in candidates:
        is_apart = outline.is_newsletter and not is_same_section(draft.anchor, target.anchor)
        if draft is target or is_apart:
            continue
        position = get_position(statement, target.anchor)
        line_indexes = [draft.anchor.clause.line_index, target.anchor.clause.line_index]
        follows_both = statement.clause.line_index > max(line_indexes)
        are_adjacent = max(line_indexes) - min(line_indexes) <= 2
        comparison = compare_drafts(draft, target)
        features = [
            f"collective={bool(_COLLECTIVE_CUES.search(statement.clause.text))}",
            f"target={position}/{outline.layout}",
            f"target={position}/{comparison[0]}",
            f"named={target.is_named_by(statement)}/{draft.is_named_by(statement)}",
            f"follows_both={follows_both}/{are_adjacent}/{outline.layout}/{draft.has_own_name}",
            *comparison,
            *describe_relation(statement, draft, outline),
            *statement.features,
        ]
        probability = scorer.estimate_probability("sharing", (statement, target, draft), features)
        if probability >= _MIN_SHARING_PROBABILITY:
            other_targets.append(draft)
    return other_targets


def _get_neighbour_targets(
    statement: Statement, targets: dict[Statement, list[Draft]], outline: Outline
) -> list[Draft]:
    """A statement with no details belongs with the nearest attached one, its paragraph first."""
    neighbours = [other for other in outline.get_neighbours(statement) if other in targets]
    for is_near in (is_same_line, is_same_section):
        for other in neighbours:
            if is_near(statement, other):
                return targets[other]
    return targets[neighbours[0]] if neighbours and not outline.is_newsletter else []
