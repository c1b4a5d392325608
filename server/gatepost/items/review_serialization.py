"""Gathers what `SourceReviewSchema` describes."""

import datetime as dt

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.ingest.mentions import SourceContext
from gatepost.items.drafts import create_draft
from gatepost.items.models import Item, PendingChange
from gatepost.items.review import get_reason_id, list_candidate_items
from gatepost.items.review_status import select_source_items
from gatepost.items.senders import find_sender_offer
from gatepost.items.serialization import describe_items
from gatepost.local_time import convert_to_local


def describe_review(session: Session, context: SourceContext, today: dt.date) -> dict[str, object]:
    family, source = context.family, context.source
    order = (Item.date, Item.start_time, Item.deadline, Item.title, Item.id)
    items = session.scalars(select_source_items(source).order_by(*order)).all()
    pending_changes = session.scalars(select(PendingChange).filter_by(source_id=source.id)).all()
    received_at = convert_to_local(source.received_at, family.time_zone)
    return {
        "items": describe_items(session, family, items, today),
        "review_reasons": [
            {
                **reason,
                "id": get_reason_id(source, reason),
                "draft": create_draft(
                    reason["source_excerpt"] or "", received_at, family.time_zone
                ),
            }
            for reason in source.review_reasons
        ],
        "pending_changes": [
            {
                "id": change.id,
                "source_excerpt": change.extracted_item["source_excerpt"],
                "candidates": list_candidate_items(session, change),
            }
            for change in pending_changes
        ],
        "news": source.news,
        "sender_offer": find_sender_offer(session, context, items),
    }
