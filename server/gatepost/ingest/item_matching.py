"""Decides which existing item, if any, a mention is about. Pure functions."""

import datetime as dt
import re
from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from uuid import UUID

from gatepost.ingest.mentions import Mention
from gatepost.ingest.similarity import (
    Similarity,
    compare_titles,
    has_compatible_audience,
    is_known_date,
    is_shortened_title,
)
from gatepost.items.models import Item
from gatepost.items.requests import load_requests
from gatepost.items.titles import EVENT_KIND_KEYWORDS, compute_fingerprint, extract_keywords

FINGERPRINT_WINDOW = dt.timedelta(days=60)
CHANGE_WINDOW = dt.timedelta(days=30)
MAX_CANDIDATE_COUNT = 6
FIXTURE_TITLE = re.compile(r"\b(?:match|game|fixture|vs?|versus|detention)\b", re.IGNORECASE)


@dataclass(frozen=True)
class ItemMatch:
    """With neither field set, the mention is a new item."""

    item: Item | None = None
    # The items between which a parent must choose.
    candidates: list[Item] = field(default_factory=list)


def match_item(
    mention: Mention, items: Sequence[Item], same_source_ids: Collection[UUID] = ()
) -> ItemMatch:
    """`same_source_ids` are the items that other mentions of the same source are about."""
    items = [item for item in items if has_compatible_audience(mention, item)]
    if duplicate := find_duplicate(mention, items, same_source_ids):
        return ItemMatch(duplicate)
    if mention.is_update:
        return _match_update(mention, items, same_source_ids)
    items = [item for item in items if item.id not in same_source_ids]
    movable_items = [item for item in items if _may_have_moved(mention, item)]
    matches = [item for item in movable_items if _has_same_fingerprint(mention, item)]
    if len(matches) > 1:
        return ItemMatch(candidates=matches[:MAX_CANDIDATE_COUNT])
    open_items = (item for item in items if _is_open(mention, item))
    matches = matches or [item for item in open_items if _is_supplement(mention, item)]
    if len(matches) == 1:
        return ItemMatch(matches[0])
    candidates = [
        item
        for item in movable_items
        if item.visibility == "visible" and is_shortened_title(mention, item)
    ]
    return ItemMatch(candidates=candidates[:MAX_CANDIDATE_COUNT])


def find_duplicate(
    mention: Mention, items: Sequence[Item], same_source_ids: Collection[UUID] = ()
) -> Item | None:
    """Return the item that `mention` repeats word for word, or lists again on the same day."""
    duplicates = [
        item
        for item in items
        if (
            _is_repeat(mention, item)
            or _is_same_occurrence(mention, item, item.id in same_source_ids)
        )
        and has_compatible_audience(mention, item)
    ]
    return max(
        duplicates,
        default=None,
        key=lambda item: (
            mention.digest in item.mention_digests,
            compare_titles(mention, item),
            item.start_time == mention.extracted.start_time,
            bool(item.weekdays) == bool(mention.extracted.weekdays),
            item.date == mention.extracted.date,
            item.visibility == "visible",
        ),
    )


def _is_repeat(mention: Mention, item: Item) -> bool:
    # The same undated words ("The disco is cancelled") may concern a later event.
    is_dated = mention.extracted.date or mention.extracted.deadline
    return mention.digest in item.mention_digests and bool(is_dated or _is_open(mention, item))


def _is_open(mention: Mention, item: Item) -> bool:
    """The item is upcoming, undated, or waiting for a new date."""
    is_upcoming = item.last_date is None or item.last_date >= mention.received_date
    return is_upcoming or item.status == "postponed"


def _is_same_occurrence(mention: Mention, item: Item, is_same_source: bool) -> bool:
    extracted = mention.extracted
    has_same_deadline = extracted.deadline is not None and extracted.deadline == item.deadline
    is_same_day = is_known_date(item, extracted.date) if extracted.date else has_same_deadline
    if mention.is_update or not is_same_day:
        return False
    similarity = compare_titles(mention, item)
    has_times = extracted.start_time is not None and item.start_time is not None
    has_same_time = has_times and extracted.start_time == item.start_time
    if has_times and not has_same_time:
        return similarity >= Similarity.SIMILAR and not (is_same_source or extracted.is_additional)
    if is_same_source:
        return similarity >= (Similarity.SIMILAR if has_same_time else Similarity.EQUAL)
    has_same_cost = bool(extracted.cost_minor) and extracted.cost_minor == item.cost_minor
    # A child goes on at most one trip a day.
    are_trips = extracted.date and "trip" in mention.title_keywords & extract_keywords(item.title)
    has_same_dates = extracted.date and has_same_deadline
    is_corroborated = has_same_time or has_same_cost or has_same_dates or are_trips
    return similarity >= (Similarity.RELATED if is_corroborated else Similarity.SIMILAR)


def _may_have_moved(mention: Mention, item: Item) -> bool:
    """The mention has another date, with nothing to mark a second occurrence."""
    extracted = mention.extracted
    if extracted.date is None or item.date is None:
        return False
    if item.weekdays:
        is_held = not _is_open(mention, item)
    else:
        is_held = item.date <= mention.received_date and item.status != "cancelled"
    is_second_occurrence = (
        is_held
        or extracted.is_additional
        or extracted.is_closure
        or FIXTURE_TITLE.search(extracted.title)
        or bool(item.weekdays) != bool(extracted.weekdays)
        or (item.weekdays and item.end_date and extracted.date > item.end_date)
        or item.visibility in ("dismissed", "deleted")
    )
    interval = min(abs(extracted.date - item.date), abs(mention.sent_at - item.message_sent_at))
    return not is_second_occurrence and interval <= FINGERPRINT_WINDOW


def _has_same_fingerprint(mention: Mention, item: Item) -> bool:
    """A distinctive title that names nobody ("Museum trip") implies the item's children."""
    is_distinctive = mention.title_keywords - EVENT_KIND_KEYWORDS
    owner = item if is_distinctive and not mention.names_audience else mention.match
    return item.fingerprint == compute_fingerprint(
        mention.extracted.title, owner.school, owner.child_ids
    )


def _is_supplement(mention: Mention, item: Item) -> bool:
    """An undated reminder of an item, or the date of one that had none."""
    extracted = mention.extracted
    if extracted.is_additional or (extracted.date and item.date and item.status != "postponed"):
        return False
    deadline = extracted.deadline or item.deadline
    event_date = extracted.end_date or extracted.date or item.last_event_date
    if deadline and event_date and deadline > event_date:
        return False
    is_undated_action = event_date is None and extracted.requests
    minimum = Similarity.EQUAL if is_undated_action else Similarity.SIMILAR
    return compare_titles(mention, item) >= minimum


def _match_update(
    mention: Mention, items: Sequence[Item], same_source_ids: Collection[UUID]
) -> ItemMatch:
    recent_items = [item for item in items if _can_change(mention, item)]
    ranks = {item: rank for item in recent_items if (rank := _rank_update(mention, item))}
    best_rank = max(ranks.values(), default=None)
    best_items = [item for item, rank in ranks.items() if rank == best_rank]
    if len(best_items) == 1:
        return ItemMatch(best_items[0])
    possible_items = best_items or [
        item
        for item in recent_items
        if item.id not in same_source_ids and _is_possible_target(mention, item)
    ]
    candidates = [item for item in possible_items if item.visibility == "visible"]
    return ItemMatch(candidates=candidates[:MAX_CANDIDATE_COUNT])


def _can_change(mention: Mention, item: Item) -> bool:
    extracted = mention.extracted
    is_new_day = extracted.date and not is_known_date(item, extracted.date)
    if is_new_day and not extracted.previous_date:
        has_begun = item.date is not None and item.date <= mention.received_date
        if extracted.is_additional or (item.is_closure and has_begun):
            return False
    earliest_date = mention.received_date - CHANGE_WINDOW
    return _is_open(mention, item) or (item.last_date or earliest_date) >= earliest_date


def _rank_update(mention: Mention, item: Item) -> tuple[int, ...] | None:
    """Return a sort key, higher for a likelier target, or None when evidence is too weak."""
    extracted = mention.extracted
    similarity = compare_titles(mention, item)
    # The date in a cancellation says which occurrence is meant, like a previous date.
    is_scheduled = extracted.status == "scheduled"
    target_date = extracted.previous_date or (None if is_scheduled else extracted.date)
    is_on_target = is_known_date(item, target_date)
    is_on_deadline = target_date is not None and target_date == item.deadline
    if target_date and item.date and not (is_on_target or is_on_deadline):
        return None
    is_on_date = is_on_target or is_on_deadline or is_known_date(item, extracted.date)
    is_supported = (
        similarity >= Similarity.SIMILAR
        or (is_on_date and (similarity == Similarity.RELATED or not mention.title_keywords))
        or (is_on_target and is_scheduled and _is_identified_by_date(mention, item))
    )
    if not is_supported:
        return None
    is_visible = item.visibility == "visible"
    is_similar = similarity >= Similarity.SIMILAR
    is_single = is_on_date and not item.weekdays and not extracted.weekdays
    return (is_similar, is_on_date, _is_open(mention, item), is_visible, similarity, is_single)


def _is_identified_by_date(mention: Mention, item: Item) -> bool:
    """A previous date alone identifies a one-off event, unless another kind of event is named."""
    other_kinds = (mention.title_keywords & EVENT_KIND_KEYWORDS) - extract_keywords(item.title)
    return not (item.weekdays or item.is_closure or other_kinds)


def _is_possible_target(mention: Mention, item: Item) -> bool:
    """Too little agrees to change `item`, but too much to ignore."""
    extracted = mention.extracted
    request_titles = {request.title for request in extracted.requests}
    is_extension = extracted.deadline and item.deadline and not (extracted.date or item.date)
    if is_extension and any(request.title in request_titles for request in load_requests(item)):
        return True
    if not _is_open(mention, item):
        return False
    is_unnamed = not mention.title_keywords and extracted.date is None
    is_on_previous_date = item.date is not None and item.date == extracted.previous_date
    return is_unnamed or is_on_previous_date or compare_titles(mention, item) >= Similarity.RELATED
