"""Merges what a mention states into an item. Changes only the item; runs no query."""

import datetime as dt

from gatepost.extractor.schema import PLACEHOLDER_TITLE, ExtractedItem
from gatepost.ingest.child_matching import ChildMatch, assign_match
from gatepost.ingest.mentions import Mention
from gatepost.ingest.request_merging import (
    merge_requests,
    pair_requests,
    states_item_deadline,
    states_total_cost,
)
from gatepost.ingest.stated_values import accept_value, is_older_mention, record_value
from gatepost.items.models import Item
from gatepost.items.occurrences import WEEKDAYS
from gatepost.items.requests import load_requests, set_cost, set_deadline
from gatepost.items.storage import set_date
from gatepost.items.titles import extract_keywords, has_subset_relation

# A longer move with no change wording may be a second occurrence, so it asks "Check date".
MAX_UNANNOUNCED_MOVE = dt.timedelta(days=60)
# "The village hall" is not "the hall".
VENUE_KEYWORDS = frozenset({"village", "church", "town"})


def initialize_item(item: Item, mention: Mention) -> None:
    """Fill a newly built `item` from its first mention."""
    extracted = mention.extracted
    item.source_excerpt = extracted.source_excerpt
    item.audience = extracted.audience.model_dump()
    item.message_sent_at = mention.sent_at
    item.is_closure = extracted.is_closure
    item.is_date_uncertain = extracted.is_date_uncertain
    assign_match(item, mention.match)
    record_value(item, "title", extracted.title)
    for title in extracted.alternative_titles:
        record_value(item, "alternative_title", title)
    if extracted.previous_date:
        record_value(item, "date", extracted.previous_date)
    merge_mention(item, mention)
    # A time or a move says that there is an event, whose day the parent has to supply.
    implies_event = extracted.start_time or extracted.date_shift_days or extracted.previous_date
    if implies_event and item.status == "scheduled" and not (item.date or item.deadline):
        item.is_date_uncertain = True


def merge_mention(item: Item, mention: Mention) -> None:
    """An absent field erases nothing, and an older message only fills empty fields."""
    is_older = is_older_mention(item, mention)
    old_date = item.date
    # The amounts and locations in a cancellation are refunds and reasons, not new values.
    only_fills = is_older or mention.extracted.status != "scheduled"
    _merge_dates(item, mention, only_fills)
    _merge_times(item, mention, only_fills)
    _merge_obligations(item, mention, only_fills)
    _merge_details(item, mention, only_fills)
    _merge_children(item, mention)
    if not is_older:
        if mention.is_update or item.date != old_date:
            item.status = mention.extracted.status
        item.message_sent_at = mention.sent_at
        item.is_sent_at_estimated = not (mention.is_update or mention.extracted.message_sent_at)


def _merge_dates(item: Item, mention: Mention, only_fills: bool) -> None:
    extracted = mention.extracted
    date = _get_stated_first_date(item, mention)
    if accept_value(item, "date", date, mention, only_fills) and date:
        is_distant_move = item.date is not None and abs(date - item.date) > MAX_UNANNOUNCED_MOVE
        item.is_date_uncertain = extracted.is_date_uncertain or (
            is_distant_move and not mention.is_update
        )
        # Notes describe the date that they came with.
        item.notes = list(extracted.notes)
        set_date(item, date)
    elif date and date == item.date and not extracted.is_date_uncertain and not only_fills:
        item.is_date_uncertain = False

    weekdays = [weekday for weekday in WEEKDAYS if weekday in extracted.weekdays]
    if item.date and accept_value(item, "weekdays", weekdays, mention, only_fills):
        item.weekdays = list(weekdays)
    is_valid_end = item.date and extracted.end_date and extracted.end_date > item.date
    if is_valid_end and accept_value(item, "end_date", extracted.end_date, mention, only_fills):
        item.end_date = extracted.end_date
    if not only_fills:
        item.excluded_dates = sorted({*item.excluded_dates, *extracted.excluded_dates})


def _get_stated_first_date(item: Item, mention: Mention) -> dt.date | None:
    """Return None when the mention's date is only a day within the item's range or series."""
    extracted = mention.extracted
    if item.date is None:
        return extracted.date
    if extracted.date is None:
        shift_days = extracted.date_shift_days
        return item.date + dt.timedelta(days=shift_days) if shift_days else None
    if extracted.status != "scheduled":
        return None
    is_within = item.date < extracted.date <= (item.last_event_date or item.date)
    if not is_within:
        return extracted.date
    if item.weekdays:
        has_new_weekdays = extracted.weekdays and set(extracted.weekdays) != set(item.weekdays)
        is_delayed_start = mention.is_update and item.date >= mention.received_date
        return extracted.date if has_new_weekdays or is_delayed_start else None
    is_moved = extracted.previous_date or (extracted.end_date and item.date > mention.received_date)
    return extracted.date if is_moved else None


def _merge_times(item: Item, mention: Mention, only_fills: bool) -> None:
    extracted = mention.extracted
    if accept_value(item, "start_time", extracted.start_time, mention, only_fills):
        item.start_time = extracted.start_time
        if _ends_before_start(item, item.end_time) and not extracted.end_time:
            item.end_time = None
    is_obsolete = only_fills and _ends_before_start(item, extracted.end_time)
    if not is_obsolete and accept_value(item, "end_time", extracted.end_time, mention, only_fills):
        item.end_time = extracted.end_time


def _ends_before_start(item: Item, end_time: dt.time | None) -> bool:
    is_range = item.end_date and not item.weekdays
    return bool(item.start_time and end_time and end_time <= item.start_time and not is_range)


def _merge_obligations(item: Item, mention: Mention, only_fills: bool) -> None:
    """Merge the cost, the deadline and the requests, which depend on each other."""
    extracted = mention.extracted
    pairs = pair_requests(item, extracted)
    cost_minor = extracted.cost_minor if states_total_cost(item, extracted) else None
    deadline = extracted.deadline if states_item_deadline(item, pairs) else None
    if accept_value(item, "cost_minor", cost_minor, mention, only_fills):
        item.currency = extracted.currency or item.currency
        if _adds_first_payment(item, extracted):
            item.cost_minor = cost_minor
        else:
            set_cost(item, cost_minor)
    item.currency = item.currency or extracted.currency
    if accept_value(item, "deadline", deadline, mention, only_fills):
        set_deadline(item, deadline)
    merge_requests(item, extracted, pairs, only_fills=only_fills)


def _adds_first_payment(item: Item, extracted: ExtractedItem) -> bool:
    has_payment = any(request.type == "payment" for request in load_requests(item))
    return not has_payment and any(request.type == "payment" for request in extracted.requests)


def _merge_details(item: Item, mention: Mention, only_fills: bool) -> None:
    extracted = mention.extracted
    location = None if _is_same_location(item.location, extracted.location) else extracted.location
    if accept_value(item, "location", location, mention, only_fills):
        item.location = location
    if item.title == PLACEHOLDER_TITLE:
        item.title = extracted.title
        record_value(item, "title", extracted.title)
    if extracted.action_url and not (only_fills and item.action_url):
        item.action_url = extracted.action_url
    if not only_fills:
        item.notes = list(dict.fromkeys([*item.notes, *extracted.notes]))
    item.is_outdoor = item.is_outdoor or extracted.is_outdoor


def _is_same_location(first: str | None, second: str | None) -> bool:
    """Treat "the hall" and "Main Hall" as one location."""
    if not first or not second:
        return False
    first_keywords, second_keywords = extract_keywords(first), extract_keywords(second)
    is_other_venue = (first_keywords ^ second_keywords) & VENUE_KEYWORDS
    return has_subset_relation(first_keywords, second_keywords) and not is_other_venue


def _merge_children(item: Item, mention: Mention) -> None:
    """A mention can settle "Check child" or add a child. It never removes one."""
    match = mention.match
    if "child_ids" in item.edited_fields or match.is_uncertain:
        return
    added_ids = [child_id for child_id in match.child_ids if child_id not in item.child_ids]
    is_narrowed = mention.names_audience or set(match.child_ids) < set(item.child_ids)
    if item.is_child_uncertain and match.child_ids and is_narrowed:
        assign_match(item, match)
    elif added_ids and mention.names_audience:
        school = match.school if item.school in (None, match.school) else None
        assign_match(item, ChildMatch(item.child_ids + added_ids, match.confidence, school))
    else:
        return
    item.audience = mention.extracted.audience.model_dump()
