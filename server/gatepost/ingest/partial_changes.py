"""Changes to one session of a series, or to some of an item's children. Runs no query."""

import datetime as dt

from gatepost.ingest.child_matching import STATED_CONFIDENCE, list_groups
from gatepost.ingest.mentions import Mention
from gatepost.items.models import Item
from gatepost.items.occurrences import (
    WEEKDAYS,
    is_session_date,
    list_dates,
    list_occurrence_dates,
    occurs_on,
)
from gatepost.items.requests import load_requests, store_requests
from gatepost.items.storage import copy_item

WEEK = dt.timedelta(days=7)


def find_excluded_dates(item: Item, mention: Mention) -> list[dt.date] | None:
    """Return the new `excluded_dates` if `mention` cancels or reinstates single days of `item`."""
    extracted = mention.extracted
    is_scheduled = extracted.status == "scheduled"
    date = extracted.date or (None if is_scheduled else extracted.previous_date)
    if date is None or extracted.weekdays or not mention.is_update:
        return None
    dates = list_dates(date, min(extracted.end_date or date, item.last_event_date or date))
    if is_scheduled:
        is_reinstated = date in item.excluded_dates and not extracted.previous_date
        return sorted(set(item.excluded_dates) - set(dates)) if is_reinstated else None
    # Naming the first day of a range ("Monday's residential") cancels all of it.
    if not item.weekdays and not (item.date != date and occurs_on(item, date)):
        return None
    return sorted({*item.excluded_dates, *(day for day in dates if occurs_on(item, day))})


def find_changed_session(item: Item, mention: Mention) -> dt.date | None:
    """Return the date of the one session of the series `item` that `mention` moves or alters."""
    extracted = mention.extracted
    if not item.weekdays or extracted.weekdays or extracted.date is None:
        return None
    if previous_date := extracted.previous_date:
        is_delayed_start = previous_date == item.date and occurs_on(item, extracted.date)
        if is_delayed_start:
            return None
        if is_session_date(item, previous_date):
            return previous_date
    if occurs_on(item, extracted.date):
        start_time = extracted.start_time
        has_other_time = start_time and item.start_time not in (None, start_time)
        has_details = start_time or extracted.end_time or extracted.location
        is_altered = has_other_time or (mention.is_update and has_details)
        return extracted.date if is_altered and not previous_date else None
    if WEEKDAYS[extracted.date.weekday()] in item.weekdays:
        return None
    monday = extracted.date - dt.timedelta(days=extracted.date.weekday())
    dates = list_occurrence_dates(item, max(monday, mention.received_date), monday + WEEK)
    return dates[0] if dates else None


def changes_single_days(item: Item, mention: Mention) -> bool:
    """Return whether `mention` cancels, reinstates, moves or alters only some days of `item`."""
    has_new_exclusions = find_excluded_dates(item, mention) not in (None, item.excluded_dates)
    return has_new_exclusions or find_changed_session(item, mention) is not None


def copy_session(series: Item, date: dt.date) -> Item:
    """Return a single-day item for the session of `series` on `date`, with what to bring."""
    item = copy_item(series)
    item.date, item.end_date, item.implied_end_date = date, None, None
    item.weekdays, item.excluded_dates, item.mention_digests = [], [], []
    item.cost_minor, item.deadline = None, None
    item.stated_values = {"title": [series.title], "date": [str(date)]}
    requests = [
        request
        for request in load_requests(series)
        if request.type == "bring" and request.due_date in (None, date)
    ]
    store_requests(item, requests)
    return item


def concerns_some_children(item: Item, mention: Mention) -> bool:
    """Return whether `mention` names the groups of only some of the children of `item`."""
    return (
        bool(list_groups(mention.extracted.audience))
        and mention.match.confidence == STATED_CONFIDENCE
        and not item.is_child_uncertain
        and set() < set(mention.match.child_ids) < set(item.child_ids)
    )


def copy_for_children(item: Item, mention: Mention) -> Item:
    copy = copy_item(item)
    copy.child_ids = mention.match.child_ids
    copy.audience = mention.extracted.audience.model_dump()
    return copy
