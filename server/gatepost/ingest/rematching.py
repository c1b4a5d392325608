"""Matches existing items again after a family's children have changed."""

import datetime as dt
import re
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from gatepost.extractor.schema import Audience
from gatepost.families.children import list_children
from gatepost.families.models import Child, Family
from gatepost.families.school_year import get_school_year
from gatepost.ingest.child_matching import (
    UNCERTAIN_CONFIDENCE,
    ChildMatch,
    assign_match,
    create_match,
    match_children,
)
from gatepost.ingest.item_matching import FINGERPRINT_WINDOW
from gatepost.items.models import MIN_MATCH_CONFIDENCE, Item, ItemSource, SenderMapping
from gatepost.items.review_status import update_linked_sources
from gatepost.items.storage import save_item, select_items_from, update_fingerprint
from gatepost.local_time import convert_to_local
from gatepost.sources.models import Source
from gatepost.tasks.models import Task


def rematch_upcoming_items(session: Session, family: Family, now: dt.datetime) -> None:
    """Call after a child is added or corrected. Items that a parent assigned are left alone."""
    items = _load_upcoming_items(session, family, now)
    _rematch_items(session, family, items, list_children(session, family.id), now)


def detach_child(session: Session, family: Family, child: Child, now: dt.datetime) -> None:
    """Call before `child` is deleted. Items that were for that child alone leave Today."""
    hidden_rows = session.execute(
        update(Item)
        .where(
            Item.family_id == family.id,
            Item.child_ids == [child.id],
            Item.visibility == "visible",
            Item.match_confidence >= MIN_MATCH_CONFIDENCE,
        )
        .values(
            visibility="other_year_group",
            edited_fields=func.array_remove(Item.edited_fields, "child_ids"),
        )
        .returning(Item.id, Item.is_date_uncertain)
    )
    update_linked_sources(session, [row.id for row in hidden_rows if row.is_date_uncertain])
    for owned_model in (Task, SenderMapping):
        session.execute(delete(owned_model).filter_by(family_id=family.id, child_ids=[child.id]))
    for model in (Item, Task, SenderMapping):
        session.execute(
            update(model)
            .where(model.family_id == family.id, model.child_ids.contains([child.id]))
            .values(child_ids=func.array_remove(model.child_ids, child.id))
        )
    siblings = [other for other in list_children(session, family.id) if other.id != child.id]
    items = _load_upcoming_items(session, family, now)
    for item in items:
        # The fingerprint covers `child_ids`.
        update_fingerprint(item)
    uncertain_items = [item for item in items if item.is_child_uncertain]
    _rematch_items(session, family, uncertain_items, siblings, now)


def _load_upcoming_items(session: Session, family: Family, now: dt.datetime) -> Sequence[Item]:
    today = convert_to_local(now, family.time_zone).date()
    return session.scalars(select_items_from(family, today, now - FINGERPRINT_WINDOW)).all()


def _rematch_items(
    session: Session,
    family: Family,
    items: Sequence[Item],
    children: Sequence[Child],
    now: dt.datetime,
) -> None:
    items = [item for item in items if "child_ids" not in item.edited_fields]
    sender_child_ids = _load_sender_child_ids(session, items)
    rematched_ids = []
    for item in items:
        match = _rematch_item(item, children, family.time_zone, sender_child_ids.get(item.id, []))
        if match and match != ChildMatch(item.child_ids, item.match_confidence, item.school):
            assign_match(item, match)
            save_item(session, family, item, now)
            rematched_ids.append(item.id)
    update_linked_sources(session, rematched_ids)


def _rematch_item(
    item: Item, children: Sequence[Child], time_zone: str, sender_child_ids: list[UUID]
) -> ChildMatch | None:
    """Return None when the item must keep its children."""
    audience = Audience.model_validate(item.audience)
    school_year = get_school_year(item.date or item.deadline or item.created_at.date(), time_zone)
    has_moved_up = any(
        child.school_year > school_year for child in children if child.id in item.child_ids
    )
    # A match by name still holds after the spelling of the name is corrected.
    if has_moved_up or (audience.child_names and item.child_ids):
        return None
    match = match_children(audience, children, school_year, sender_child_ids)
    # The extractor could not look for the name of a child who was added afterwards.
    named_children = [
        child
        for child in children
        if child.created_at > item.created_at
        and re.search(rf"\b{re.escape(child.name)}\b", item.source_excerpt or "")
    ]
    if named_children and {child.id for child in named_children} < set(match.child_ids):
        return create_match(named_children, UNCERTAIN_CONFIDENCE)
    return match


def _load_sender_child_ids(session: Session, items: Sequence[Item]) -> dict[UUID, list[UUID]]:
    is_sender = (SenderMapping.family_id == Source.family_id) & (
        SenderMapping.sender_address == func.lower(Source.from_address)
    )
    query = (
        select(ItemSource.item_id, SenderMapping.child_ids)
        .join(Source, Source.id == ItemSource.source_id)
        .join(SenderMapping, is_sender)
        .where(ItemSource.item_id.in_([item.id for item in items]))
    )
    return {row.item_id: row.child_ids for row in session.execute(query)}
