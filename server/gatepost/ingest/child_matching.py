"""Decides which of a family's children an audience selects. Pure functions."""

import re
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from gatepost.extractor.schema import Audience
from gatepost.extractor.year_groups import get_next_year_group, normalize_year_group
from gatepost.families.models import Child
from gatepost.items.models import MIN_MATCH_CONFIDENCE, Item
from gatepost.items.titles import extract_keywords, has_subset_relation

STATED_CONFIDENCE = 1.0
INFERRED_CONFIDENCE = 0.8
UNCERTAIN_CONFIDENCE = 0.4

CLASS_CODE = re.compile(r"\d{1,2}[a-z]{1,3}")


@dataclass(frozen=True)
class ChildMatch:
    # The candidates when `is_uncertain`. Empty and certain means another year group.
    child_ids: list[UUID]
    confidence: float
    school: str | None

    @property
    def is_uncertain(self) -> bool:
        return self.confidence < MIN_MATCH_CONFIDENCE

    @property
    def is_other_year_group(self) -> bool:
        return not self.child_ids and not self.is_uncertain


def match_children(
    audience: Audience,
    children: Sequence[Child],
    school_year: int,
    sender_child_ids: Collection[UUID] = (),
) -> ChildMatch:
    """`school_year` is that of the item. `sender_child_ids` only decides what is left open."""
    if not children:
        return ChildMatch([], 0.0, None)
    if audience.child_names:
        names = {name.casefold() for name in audience.child_names}
        named_children = [child for child in children if child.name.casefold() in names]
        return create_match(named_children, STATED_CONFIDENCE)
    if list_groups(audience):
        return _match_groups(audience, children, school_year, sender_child_ids)
    return _match_school(audience, children, sender_child_ids)


def create_match(children: Sequence[Child], confidence: float) -> ChildMatch:
    school = children[0].school if children and _share_school(children) else None
    return ChildMatch([child.id for child in children], confidence, school)


def assign_match(item: Item, match: ChildMatch) -> None:
    item.child_ids = match.child_ids
    item.match_confidence = match.confidence
    item.school = match.school
    if item.visibility in ("visible", "other_year_group"):
        item.visibility = "other_year_group" if match.is_other_year_group else "visible"


def list_groups(audience: Audience) -> list[str]:
    return [*audience.year_groups, *audience.group_labels, *audience.unknown_group_labels]


def _is_same_school(first: str | None, second: str | None) -> bool:
    """Treat a shortened name ("Oakfield") as the full one ("Oakfield Primary School")."""
    if not first or not second:
        return not first and not second
    is_shortened = has_subset_relation(extract_keywords(first), extract_keywords(second))
    return is_shortened and re.findall(r"\d+", first) == re.findall(r"\d+", second)


def _match_school(
    audience: Audience, children: Sequence[Child], sender_child_ids: Collection[UUID]
) -> ChildMatch:
    pupils = _list_pupils(audience, children)
    candidates = pupils or children
    mapped_children = [child for child in candidates if child.id in sender_child_ids]
    if mapped_children and audience.is_whole_school:
        mapped_children = [
            child
            for child in candidates
            if child in mapped_children
            or (child.school and any(_share_school([child, other]) for other in mapped_children))
        ]
    if mapped_children:
        return create_match(mapped_children, STATED_CONFIDENCE)
    if pupils:
        return create_match(pupils, STATED_CONFIDENCE)
    confidence = INFERRED_CONFIDENCE if _share_school(children) else UNCERTAIN_CONFIDENCE
    return create_match(children, confidence)


def _match_groups(
    audience: Audience,
    children: Sequence[Child],
    school_year: int,
    sender_child_ids: Collection[UUID],
) -> ChildMatch:
    pupils = _list_pupils(audience, children)
    candidates = [child for child in children if not pupils or child in pupils or not child.school]
    members = _list_group_members(audience, candidates)

    future_members = [
        child for child in candidates if _get_year_group(child, school_year) in audience.year_groups
    ]
    is_later_year = any(child.school_year < school_year for child in members + future_members)
    if audience.year_groups and is_later_year:
        return create_match(future_members or members, UNCERTAIN_CONFIDENCE)

    if not members and not audience.year_groups:
        # An unknown class may be that of any child whose classes were never entered.
        members = [
            child
            for child in candidates
            if not child.class_names and normalize_year_group(child.year_group)
        ]
        is_decided, confidence = len(members) <= 1, INFERRED_CONFIDENCE
    else:
        year_groups = {_get_year_group(child, child.school_year) for child in members}
        is_decided = _share_school(members) or len(year_groups) == len(members)
        confidence = STATED_CONFIDENCE
    if is_decided:
        return create_match(members, confidence)
    mapped_children = [child for child in members if child.id in sender_child_ids]
    if mapped_children:
        return create_match(mapped_children, confidence)
    return create_match(members, UNCERTAIN_CONFIDENCE)


def _list_group_members(audience: Audience, children: Sequence[Child]) -> list[Child]:
    labels = _normalize_labels([*audience.group_labels, *audience.unknown_group_labels])
    return [
        child
        for child in children
        if labels & _normalize_labels([child.year_group, *child.class_names])
        or (
            normalize_year_group(child.year_group) in audience.year_groups
            and not _is_in_parallel_class(child, labels)
        )
    ]


def _is_in_parallel_class(child: Child, labels: set[str]) -> bool:
    """A message to 4B selects Year 4, except a child who is known to be in 4C."""
    return bool(_list_code_years(labels) & _list_code_years(_normalize_labels(child.class_names)))


def _list_code_years(labels: set[str]) -> set[str]:
    return {re.sub(r"\D", "", label) for label in labels if CLASS_CODE.fullmatch(label)}


def _normalize_labels(labels: Sequence[str]) -> set[str]:
    return {re.sub(r"\bclass\b|\W|(?<=[a-z]{3})s\b", "", label.casefold()) for label in labels}


def _get_year_group(child: Child, school_year: int) -> str | None:
    year_group = normalize_year_group(child.year_group)
    for _ in range(school_year - child.school_year):
        year_group = get_next_year_group(year_group or "")
    return year_group


def _list_pupils(audience: Audience, children: Sequence[Child]) -> list[Child]:
    names = audience.school_names
    return [
        child for child in children if any(_is_same_school(child.school, name) for name in names)
    ]


def _share_school(children: Sequence[Child]) -> bool:
    return all(_is_same_school(child.school, children[0].school) for child in children)
