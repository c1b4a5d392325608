"""Adding and editing children, and moving them up in a new school year."""

from collections.abc import Iterable, Mapping
from datetime import datetime, timedelta
from http import HTTPStatus
from typing import get_args
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.extractor.year_groups import get_next_year_group, normalize_year_group
from gatepost.families.models import Child, ChildColour, Family
from gatepost.families.school_year import get_current_school_year
from gatepost.web.errors import ApiError, InvalidInputError

MAX_CHILD_COUNT = 20
COLOURS: tuple[ChildColour, ...] = get_args(ChildColour)


def list_children(session: Session, family_id: UUID) -> list[Child]:
    query = select(Child).where(Child.family_id == family_id).order_by(Child.created_at, Child.id)
    return list(session.scalars(query))


def create_child(
    session: Session,
    family: Family,
    *,
    name: str,
    year_group: str,
    now: datetime,
    colour: ChildColour | None = None,
    school: str | None = None,
    class_names: Iterable[str] = (),
) -> Child:
    """`colour=None` selects the colour that the siblings use least."""
    siblings = list_children(session, family.id)
    if len(siblings) >= MAX_CHILD_COUNT:
        message = f"A family can have at most {MAX_CHILD_COUNT} children."
        raise ApiError(HTTPStatus.CONFLICT, "child_limit", message)
    _require_unique_name(name, siblings)
    used_colours = [sibling.colour for sibling in siblings]
    child = Child(
        family_id=family.id,
        name=name,
        year_group=year_group,
        school_year=get_current_school_year(family.time_zone, now),
        school=school,
        class_names=list(class_names),
        colour=colour or min(COLOURS, key=used_colours.count),
        # Children are listed by `created_at`, so siblings added in one instant must still differ.
        created_at=max([now, *(other.created_at + timedelta.resolution for other in siblings)]),
    )
    _normalize_child(child)
    session.add(child)
    session.flush()
    return child


def update_child(
    session: Session, family: Family, child: Child, changes: Mapping[str, object], now: datetime
) -> bool:
    """Apply `changes`, and return whether they affect which items match the child."""
    if "name" in changes:
        siblings = [other for other in list_children(session, family.id) if other is not child]
        _require_unique_name(str(changes["name"]), siblings)
    previous_year_group = child.year_group
    previous_criteria = _get_match_criteria(child)
    for column_name, value in changes.items():
        setattr(child, column_name, value)
    _normalize_child(child)
    if child.year_group != previous_year_group:
        child.school_year = get_current_school_year(family.time_zone, now)
    return _get_match_criteria(child) != previous_criteria


def suggest_year_group(child: Child, school_year: int) -> str | None:
    """Return the child's year group for `school_year`, or None if it is already set.

    A final or custom label has no successor, and is suggested unchanged.
    """
    if child.school_year >= school_year:
        return None
    year_group = child.year_group
    for _ in range(school_year - child.school_year):
        year_group = get_next_year_group(year_group) or year_group
    return year_group


def move_children_up(children: Iterable[Child], school_year: int) -> None:
    """Idempotent, so a child moves only once when both parents accept the offer."""
    for child in children:
        if year_group := suggest_year_group(child, school_year):
            child.year_group = year_group
            child.school_year = school_year


def _require_unique_name(name: str, siblings: Iterable[Child]) -> None:
    """A request repeated after a timeout would otherwise add the child, and each task, twice."""
    if any(sibling.name.casefold() == name.casefold() for sibling in siblings):
        message = f"You already have a child called {name}. Add an initial to tell them apart."
        raise InvalidInputError({"name": message})


def _get_match_criteria(child: Child) -> tuple[object, ...]:
    return child.name, child.year_group, child.school, child.class_names


def _normalize_child(child: Child) -> None:
    child.year_group = _normalize_label(child.year_group)
    child.school = child.school or None
    child.class_names = list({name.casefold(): name for name in child.class_names if name}.values())


def _normalize_label(label: str) -> str:
    """Turn "yr4" into "Year 4". A label that says more ("Year 4B", "Lower Sixth") is kept."""
    canonical_label = normalize_year_group(label) or label
    is_equivalent = label[-1].isdigit() or label.casefold() == canonical_label.casefold()
    return canonical_label if is_equivalent else label
