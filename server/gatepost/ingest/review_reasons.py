"""Explains, in the parent's words, why a source needs review."""

from collections.abc import Collection

from gatepost.documents.model import Document
from gatepost.extractor.schema import Extraction, ItemStatus, UnresolvedCode
from gatepost.ingest.mentions import Mention, SourceContext
from gatepost.items.changes import TRACKED_FIELDS
from gatepost.items.models import Item
from gatepost.items.review_status import OTHER_YEAR_GROUPS_CODE
from gatepost.sources.models import ReviewReason

UNRESOLVED_MESSAGES: dict[UnresolvedCode, str] = {
    "unassigned_date": "There’s a date here, but we couldn’t tell what it’s for.",
    "unassigned_request": "This asks you to do something, but we couldn’t tell what it’s for.",
    "unassigned_amount": "There’s a price here, but we couldn’t tell if you need to pay it.",
    "uncertain_item": "We may have misread this. Check it against what we found.",
    "link_only": "This is only a link, and we never open links. Open it and paste what it says.",
}
DETAIL_FIELDS = {*TRACKED_FIELDS, "date_shift_days", "requests"} - {"title", "status"}
OTHER_YEAR_GROUPS_MESSAGE = "This seems to be for other year groups, so nothing was added."


def list_review_reasons(
    context: SourceContext, document: Document, extraction: Extraction, items: Collection[Item]
) -> list[ReviewReason]:
    """`items` are those that the source mentions."""
    reasons = [_create_reason(problem.code, problem.message) for problem in document.problems]
    reasons += [
        _create_reason(text.code, UNRESOLVED_MESSAGES[text.code], text.source_excerpt)
        for text in extraction.unresolved
        if not context.match_audience(text.audience).is_other_year_group
    ]
    # Forwarding rules pass on mail for every year group, but a parent adds a source for a reason.
    is_for_others = items and all(item.visibility == "other_year_group" for item in items)
    if is_for_others and context.source.kind != "email":
        reasons.append(_create_reason(OTHER_YEAR_GROUPS_CODE, OTHER_YEAR_GROUPS_MESSAGE))
    return list({tuple(reason.values()): reason for reason in reasons}.values())


def list_update_reasons(item: Item, mention: Mention, old_status: ItemStatus) -> list[ReviewReason]:
    """Return the doubts that remain after `mention` was merged into `item`."""
    extracted = mention.extracted
    if item.status != "scheduled" and extracted.date and not mention.is_update:
        message = f"An earlier message said that “{item.title}” is {item.status}. Is it back on?"
        return [_create_reason("status_conflict", message, extracted.source_excerpt)]
    has_details = extracted.model_dump(include=DETAIL_FIELDS, exclude_defaults=True)
    if mention.is_update and old_status == item.status == "scheduled" and not has_details:
        message = f"Something about “{item.title}” has changed, but we couldn’t tell what."
        return [_create_reason("unread_change", message, extracted.source_excerpt)]
    return []


def _create_reason(code: str, message: str, source_excerpt: str | None = None) -> ReviewReason:
    return {"code": code, "message": message, "source_excerpt": source_excerpt}
