"""Applies a parent's edits to an item."""

import datetime as dt
from collections.abc import Collection, Mapping, Sequence
from typing import Any
from uuid import UUID, uuid4

from pydantic import HttpUrl, ValidationError
from sqlalchemy.orm import Session

from gatepost.extractor.locales import get_locale
from gatepost.families.children import list_children
from gatepost.families.models import Child, Family
from gatepost.ingest.child_matching import STATED_CONFIDENCE, assign_match, create_match
from gatepost.items.changes import list_changes, take_snapshot
from gatepost.items.models import Item
from gatepost.items.occurrences import WEEKDAYS
from gatepost.items.requests import (
    ItemRequest,
    load_requests,
    set_cost,
    set_deadline,
    store_requests,
)
from gatepost.items.review_status import update_linked_sources
from gatepost.items.storage import save_item, set_date
from gatepost.web.errors import InvalidInputError

MAX_DURATION = dt.timedelta(days=366)
DIRECTLY_ASSIGNED_FIELDS = frozenset(
    {
        "title",
        "status",
        "visibility",
        "end_date",
        "start_time",
        "end_time",
        "is_outdoor",
        "is_closure",
    }
)


def edit_item(
    session: Session,
    family: Family,
    item: Item,
    values: Mapping[str, Any],
    user_id: UUID,
    now: dt.datetime,
) -> None:
    """`values` has the keys of `ItemUpdateSchema`. Raises `InvalidInputError`."""
    previous = take_snapshot(item)
    assign_values(session, family, item, values)
    changes = list_changes(item, previous, now, user_id=user_id)
    _mark_edited(item, [change.field for change in changes])
    save_item(session, family, item, now)
    session.add_all(changes)
    update_linked_sources(session, [item.id])


def assign_values(session: Session, family: Family, item: Item, values: Mapping[str, Any]) -> None:
    # `set_date` shifts the end date and the deadline, so values for those must follow it.
    if "date" in values:
        item.notes = item.notes if values["date"] == item.date else []
        item.is_date_uncertain = False
        set_date(item, values["date"])
    for field in DIRECTLY_ASSIGNED_FIELDS.intersection(values):
        setattr(item, field, values[field])
    item.weekdays = [day for day in WEEKDAYS if day in values.get("weekdays", item.weekdays)]
    item.excluded_dates = sorted(set(values.get("excluded_dates", item.excluded_dates)))
    item.location = values.get("location", item.location) or None
    if "action_url" in values:
        item.action_url = _parse_url(values["action_url"])
    if "deadline" in values:
        set_deadline(item, values["deadline"])
    if values.get("cost_minor", item.cost_minor) != item.cost_minor:
        item.currency = item.currency or get_locale(family.time_zone).default_currency
        set_cost(item, values["cost_minor"])
    if "requests" in values:
        _replace_requests(item, values["requests"])
    if "child_ids" in values:
        children = get_children(session, family.id, values["child_ids"])
        assign_match(item, create_match(children, STATED_CONFIDENCE))
        _mark_edited(item, ["child_ids"])
    if errors := _find_schedule_errors(item, values):
        raise InvalidInputError(errors)


def get_children(session: Session, family_id: UUID, child_ids: Collection[UUID]) -> list[Child]:
    """Raise `InvalidInputError` unless every id is that of one of the family's children."""
    children = [child for child in list_children(session, family_id) if child.id in child_ids]
    if len(children) != len(set(child_ids)):
        raise InvalidInputError({"childIds": "Choose from the children in your family."})
    return children


def _mark_edited(item: Item, fields: list[str]) -> None:
    item.edited_fields = sorted({*item.edited_fields, *fields})


def _parse_url(text: str | None) -> str | None:
    if not text:
        return None
    has_scheme = ":" in text.partition(".")[0]
    try:
        return str(HttpUrl(text if has_scheme else f"https://{text}"))
    except ValidationError as error:
        message = "Enter a web address such as school.example.org/pay."
        raise InvalidInputError({"actionUrl": message}) from error


def _replace_requests(item: Item, inputs: Sequence[Mapping[str, Any]]) -> None:
    """Replace the form and bring requests. A reworded request keeps its id, and so its ticks."""
    requests = load_requests(item)
    unlisted = {
        request.id: request
        for request in requests
        if request.type != "payment" and not request.is_removed
    }
    for values in inputs:
        request = unlisted.pop(values["id"], None) if "id" in values else None
        if request is None:
            requests.append(ItemRequest(type=values["type"], title=values["title"]))
        elif (request.type, request.title) != (values["type"], values["title"]):
            requests.append(request.model_copy(update={"id": uuid4(), "is_removed": True}))
            request.type, request.title = values["type"], values["title"]
    for request in unlisted.values():
        request.is_removed = True
    store_requests(item, requests)


def _find_schedule_errors(item: Item, values: Mapping[str, Any]) -> dict[str, str]:
    """Check only what `values` touches, so that an odd extraction blocks no other edit."""
    errors = {}
    if values.keys() & {"date", "end_date", "weekdays"}:
        if item.date is None and (item.end_date or item.weekdays):
            errors["date"] = "Choose the first day."
        elif item.date and item.end_date and item.end_date < item.date:
            errors["endDate"] = "The last day can’t be before the first."
        elif item.date and item.end_date and item.end_date - item.date > MAX_DURATION:
            errors["endDate"] = "Choose a last day within a year of the first."
    is_range = item.end_date not in (None, item.date) and not item.weekdays
    ends_early = item.start_time and item.end_time and item.end_time < item.start_time
    if values.keys() & {"start_time", "end_time"} and ends_early and not is_range:
        errors["endTime"] = "The end can’t be before the start."
    return errors
