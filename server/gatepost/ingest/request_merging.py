"""Merges the requests of a mention into those of its item. Runs no query."""

import datetime as dt
from collections.abc import Sequence

from gatepost.extractor.schema import ExtractedItem, ExtractedRequest
from gatepost.items.models import Item
from gatepost.items.occurrences import is_session_date
from gatepost.items.requests import (
    ItemRequest,
    find_instalment_label,
    load_requests,
    store_requests,
)
from gatepost.items.titles import extract_keywords

# A reminder may swap any of these for another and still mean the same request.
ACTION_WORDS = extract_keywords(
    "book booking bring complete confirm fill give hand know let named note online order pack "
    "place register reply respond return rsvp send sign signed slot submit them up us wear"
)

RequestPair = tuple[ExtractedRequest, ItemRequest | None]


def pair_requests(item: Item, extracted: ExtractedItem) -> list[RequestPair]:
    """Pair each extracted request with the existing request that it restates, if any."""
    unpaired = load_requests(item)
    pairs: list[RequestPair] = []
    for request in extracted.requests:
        candidates = _filter_comparable(unpaired, request, item, extracted)
        if request.type == "payment":
            existing = _find_payment(request, candidates)
        else:
            keywords = _get_object_keywords(request.title, item, extracted)
            existing = _find_by_keywords(keywords, candidates)
        if existing and request.type != "bring":
            unpaired.remove(existing)
        pairs.append((request, existing))
    return pairs


def merge_requests(
    item: Item, extracted: ExtractedItem, pairs: Sequence[RequestPair], *, only_fills: bool
) -> None:
    """Add the unpaired requests. Unless `only_fills`, update the paired ones."""
    requests = {request.id: request for request in load_requests(item)}
    for request, paired in pairs:
        if paired is None:
            if _is_new_request(request, item, extracted):
                added = _create_request(request, item, extracted)
                requests[added.id] = added
        elif paired.id in requests and not only_fills:
            _update_request(requests[paired.id], request, item, extracted)
    store_requests(item, list(requests.values()))


def states_total_cost(item: Item, extracted: ExtractedItem) -> bool:
    """A reminder of one instalment gives its amount, which is not the cost of the item."""
    requests: list[ItemRequest | ExtractedRequest] = [*load_requests(item), *extracted.requests]
    amounts = [request.amount_minor for request in requests if find_instalment_label(request.title)]
    return item.cost_minor is None or extracted.cost_minor not in amounts


def states_item_deadline(item: Item, pairs: Sequence[RequestPair]) -> bool:
    """The deadline of a balance or of an added form does not move that of the other requests."""
    paired = [existing for request, existing in pairs if request.type != "bring"]
    return (
        item.deadline is None
        or not paired
        or any(existing and existing.due_date in (None, item.deadline) for existing in paired)
    )


def _filter_comparable(
    requests: list[ItemRequest], request: ExtractedRequest, item: Item, extracted: ExtractedItem
) -> list[ItemRequest]:
    """Return those of `requests` that `request` may restate, whatever their titles."""
    same_type = [existing for existing in requests if existing.type == request.type]
    due_date = _get_bring_due_date(request, item, extracted) if request.type == "bring" else None
    if due_date is None:
        return same_type
    return [existing for existing in same_type if _can_cover_date(existing, item, due_date)]


def _can_cover_date(bring_request: ItemRequest, item: Item, date: dt.date) -> bool:
    """A request's own `due_date` can move to `date`, except from one session to another."""
    if bring_request.due_date is None:
        return date == item.date or is_session_date(item, date)
    return date == bring_request.due_date or not is_session_date(item, bring_request.due_date)


def _get_bring_due_date(
    request: ExtractedRequest, item: Item, extracted: ExtractedItem
) -> dt.date | None:
    """Return None when the bring `request` follows the days of `item`."""
    if request.due_date not in (None, extracted.date):
        return request.due_date
    is_one_session = item.weekdays and not extracted.weekdays
    return extracted.date if is_one_session else None


def _find_payment(request: ExtractedRequest, payments: list[ItemRequest]) -> ItemRequest | None:
    label = find_instalment_label(request.title)
    candidates = [
        payment
        for payment in payments
        if label is None or find_instalment_label(payment.title) in (label, None)
    ]
    return max(
        reversed(candidates),
        default=None,
        key=lambda payment: (
            payment.amount_minor == request.amount_minor,
            payment.due_date == request.due_date,
        ),
    )


def _find_by_keywords(keywords: frozenset[str], requests: list[ItemRequest]) -> ItemRequest | None:
    matches = (request for request in requests if keywords <= extract_keywords(request.title))
    return next(matches, None)


def _get_object_keywords(title: str, item: Item, extracted: ExtractedItem) -> frozenset[str]:
    event_keywords = extract_keywords(f"{item.title} {extracted.title}")
    return extract_keywords(title) - ACTION_WORDS - event_keywords


def _is_new_request(request: ExtractedRequest, item: Item, extracted: ExtractedItem) -> bool:
    if request.type == "payment":
        return "cost_minor" not in item.edited_fields
    candidates = _filter_comparable(load_requests(item), request, item, extracted)
    titles = [existing.title for existing in candidates]
    if request.type == "form" or not titles:
        return True
    keywords = _get_object_keywords(request.title, item, extracted)
    return not keywords <= extract_keywords(" ".join(titles))


def _create_request(request: ExtractedRequest, item: Item, extracted: ExtractedItem) -> ItemRequest:
    created = ItemRequest(**request.model_dump())
    if request.type == "bring":
        created.due_date = _get_bring_due_date(request, item, extracted)
    else:
        created.due_date = request.due_date or extracted.deadline
    return created


def _update_request(
    existing: ItemRequest, request: ExtractedRequest, item: Item, extracted: ExtractedItem
) -> None:
    if existing.due_date not in (None, item.deadline):
        existing.due_date = request.due_date or existing.due_date
    is_instalment = request.amount_minor and find_instalment_label(request.title)
    if is_instalment and "cost_minor" not in item.edited_fields:
        is_repriced = existing.amount_minor and find_instalment_label(existing.title)
        if is_repriced and item.cost_minor and item.cost_minor != extracted.cost_minor:
            item.cost_minor += (request.amount_minor or 0) - (existing.amount_minor or 0)
        existing.title, existing.amount_minor = request.title, request.amount_minor
