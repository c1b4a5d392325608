"""Remembers which children a sender's mail is about."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from gatepost.accounts.models import User
from gatepost.families.models import Member
from gatepost.ingest.mentions import SourceContext, find_sender_mapping
from gatepost.ingest.rematching import rematch_upcoming_items
from gatepost.items.editing import get_children
from gatepost.items.models import Item, SenderMapping
from gatepost.sources.models import Source
from gatepost.web.errors import InvalidInputError


@dataclass(frozen=True)
class SenderOffer:
    sender_address: str
    child_ids: list[UUID]


def find_sender_offer(
    session: Session, context: SourceContext, items: Sequence[Item]
) -> SenderOffer | None:
    """Offer a mapping once a parent has chosen children for `items`, the items of a mail."""
    chosen_ids = {
        child_id
        for item in items
        if "child_ids" in item.edited_fields
        for child_id in item.child_ids
    }
    if len(context.children) < 2 or not chosen_ids or chosen_ids == set(context.sender_child_ids):
        return None
    address = _find_sender_address(session, context.source)
    child_ids = [child.id for child in context.children if child.id in chosen_ids]
    return SenderOffer(address, child_ids) if address else None


def save_sender_mapping(
    session: Session, context: SourceContext, child_ids: Collection[UUID]
) -> SenderMapping:
    """Create or replace the mapping for the source's sender, and apply it to upcoming items."""
    family = context.family
    address = _find_sender_address(session, context.source)
    if address is None:
        raise InvalidInputError({"sourceId": "This message has no sender to remember."})
    mapping = find_sender_mapping(session, context.source) or SenderMapping(
        family_id=family.id, sender_address=address
    )
    mapping.child_ids = [child.id for child in get_children(session, family.id, child_ids)]
    session.add(mapping)
    rematch_upcoming_items(session, family, context.now)
    return mapping


def _find_sender_address(session: Session, source: Source) -> str | None:
    """A parent's own address says nothing about the child, since they forward for all of them."""
    address = (source.from_address or "").lower()
    member_addresses = session.scalars(
        select(func.lower(User.email)).join(Member).where(Member.family_id == source.family_id)
    ).all()
    return address if address and address not in member_addresses else None
