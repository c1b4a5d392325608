"""Explains, in the parent's words, why a source needs review."""

from collections.abc import Collection

from gatepost.documents.model import Document
from gatepost.extractor.schema import Extraction, UnresolvedCode
from gatepost.ingest.mentions import Mention, SourceContext
from gatepost.ingest.similarity import find_named_item
from gatepost.items.changes import TRACKED_FIELDS, Snapshot, take_snapshot
from gatepost.items.models import Item
from gatepost.items.occurrences import occurs_on
from gatepost.items.review_status import OTHER_YEAR_GROUPS_CODE
from gatepost.money import format_money
from gatepost.sources.models import ReviewReason

UNRESOLVED_MESSAGES: dict[UnresolvedCode, str] = {
    "unassigned_date": "There’s a date here, but we couldn’t tell what it’s for.",
    "unassigned_request": "This asks you to do something, but we couldn’t tell what it’s for.",
    "unassigned_amount": "There’s a price here, but we couldn’t tell if you need to pay it.",
    "uncertain_item": "We may have misread this. Check it against what we found.",
    "link_only": "This is only a link, and we never open links. Open it and paste what it says.",
}
DETAIL_FIELDS = {*TRACKED_FIELDS, "date_shift_days", "requests"} - {"title", "status"}
# Bounds the time for which one source holds the family's lock.
MAX_ITEM_COUNT = 500
ITEM_LIMIT_MESSAGE = f"We kept the first {MAX_ITEM_COUNT} items. Add the rest as another message."
OTHER_YEAR_GROUPS_MESSAGE = "This seems to be for other year groups, so nothing was added."


def list_review_reasons(
    context: SourceContext, document: Document, extraction: Extraction, items: Collection[Item]
) -> list[ReviewReason]:
    """`items` are those that the source mentions."""
    reasons = [_create_reason(problem.code, problem.message) for problem in document.problems]
    reasons += [
        _create_reason(text.code, UNRESOLVED_MESSAGES[text.code], text.source_excerpt)
        for text in extraction.unresolved
        if text.code != "possible_change"
        and not context.match_audience(text.audience).is_other_year_group
    ]
    if len(extraction.items) > MAX_ITEM_COUNT:
        reasons.append(_create_reason("limit_exceeded", ITEM_LIMIT_MESSAGE))
    # Forwarding rules pass on mail for every year group, but a parent adds a source for a reason.
    is_for_others = items and all(item.visibility == "other_year_group" for item in items)
    if is_for_others and context.source.kind != "email":
        reasons.append(_create_reason(OTHER_YEAR_GROUPS_CODE, OTHER_YEAR_GROUPS_MESSAGE))
    return list({tuple(reason.values()): reason for reason in reasons}.values())


def list_possible_change_reasons(
    extraction: Extraction, unmentioned_items: Collection[Item]
) -> list[ReviewReason]:
    """Report "sadly we can't hold the regatta" when no mention reached the item "Regatta"."""
    reasons = []
    for text in extraction.unresolved:
        if text.code != "possible_change":
            continue
        if item := find_named_item(text.source_excerpt, unmentioned_items):
            message = f"This may change “{item.title}”, but we couldn’t tell how."
            reasons.append(_create_reason("unread_change", message, text.source_excerpt))
    return reasons


def list_update_reasons(item: Item, mention: Mention, previous: Snapshot) -> list[ReviewReason]:
    """Return the review reasons that remain after `mention` changed `item` from `previous`."""
    extracted = mention.extracted
    if item.status != "scheduled" and extracted.date and not mention.is_update:
        message = f"An earlier message said that “{item.title}” is {item.status}. Is it back on?"
        return [_create_reason("status_conflict", message, extracted.source_excerpt)]
    if _is_unread_change(item, mention, previous):
        message = f"Something about “{item.title}” has changed, but we couldn’t tell what."
        return [_create_reason("unread_change", message, extracted.source_excerpt)]
    # Another price with no date or change wording may be for an extra, such as a lunch on a trip.
    old_cost = previous["cost_minor", None]
    is_incidental = item.date and not (extracted.date or mention.is_update)
    if is_incidental and old_cost and int(old_cost) != item.cost_minor:
        old_price = format_money(int(old_cost), item.currency)
        message = f"“{item.title}” was {old_price}. We took this as its new cost. Is it an extra?"
        return [_create_reason("uncertain_item", message, extracted.source_excerpt)]
    return []


def list_repeat_reasons(item: Item, mention: Mention) -> list[ReviewReason]:
    """The same words may be a late copy of a cancellation that was reversed, or a second one."""
    extracted = mention.extracted
    if extracted.status == "scheduled" or item.status != "scheduled":
        return []
    if item.visibility != "visible" or (extracted.date and not occurs_on(item, extracted.date)):
        return []
    message = f"“{item.title}” was back on. Is this an old message, or is it off again?"
    return [_create_reason("status_conflict", message, extracted.source_excerpt)]


def _is_unread_change(item: Item, mention: Mention, previous: Snapshot) -> bool:
    """Return whether `mention` announces a change, but states no value that could be applied."""
    extracted = mention.extracted
    if not (mention.is_update and previous["status", None] == item.status == "scheduled"):
        return False
    if not extracted.model_dump(include=DETAIL_FIELDS, exclude_defaults=True):
        return True
    if extracted.date is None or extracted.weekdays or extracted.requests:
        return False
    # Merging ignores a date within a range or series, unless it can tell which day has moved.
    is_date_ignored = str(extracted.date) not in item.stated_values.get("date", [])
    return is_date_ignored and take_snapshot(item) == previous


def _create_reason(code: str, message: str, source_excerpt: str | None = None) -> ReviewReason:
    return {"code": code, "message": message, "source_excerpt": source_excerpt}
