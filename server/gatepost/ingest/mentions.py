"""A mention is what one message says about one item, with its children decided."""

import datetime as dt
import hashlib
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.extractor.schema import Audience, ExtractedItem
from gatepost.families.children import list_children
from gatepost.families.models import Child, Family
from gatepost.families.school_year import get_school_year
from gatepost.ingest.child_matching import ChildMatch, list_groups, match_children
from gatepost.items.models import SenderMapping
from gatepost.items.titles import extract_keywords
from gatepost.local_time import convert_to_instant, convert_to_local
from gatepost.sources.models import Source


@dataclass(frozen=True)
class Mention:
    extracted: ExtractedItem
    match: ChildMatch
    received_at: dt.datetime
    time_zone: str

    @cached_property
    def received_date(self) -> dt.date:
        return convert_to_local(self.received_at, self.time_zone).date()

    @cached_property
    def sent_at(self) -> dt.datetime:
        """The message's own date or, failing that, the time of receipt."""
        local_time = self.extracted.message_sent_at
        if local_time is None:
            return self.received_at
        instant = convert_to_instant(local_time.date(), local_time.time(), self.time_zone)
        return min(instant, self.received_at)

    @cached_property
    def digest(self) -> str:
        """Equal for the same words, however and whenever they were sent in."""
        content = self.extracted.model_dump_json(exclude={"message_sent_at", "notes"})
        return hashlib.blake2b(content.encode(), digest_size=12).hexdigest()

    @cached_property
    def title_keywords(self) -> frozenset[str]:
        return extract_keywords(self.extracted.title)

    @cached_property
    def excerpt_keywords(self) -> frozenset[str]:
        return extract_keywords(self.extracted.source_excerpt)

    @property
    def is_update(self) -> bool:
        """The message says that something has changed."""
        extracted = self.extracted
        return bool(
            extracted.has_change_wording
            or extracted.previous_date
            or extracted.date_shift_days
            or extracted.status != "scheduled"
        )

    @property
    def names_audience(self) -> bool:
        audience = self.extracted.audience
        return bool(audience.child_names or list_groups(audience) or audience.is_whole_school)


@dataclass(frozen=True)
class SourceContext:
    """What the mentions of one source have in common."""

    family: Family
    source: Source
    children: Sequence[Child]
    sender_child_ids: Sequence[UUID]
    now: dt.datetime

    @property
    def received_date(self) -> dt.date:
        return convert_to_local(self.source.received_at, self.family.time_zone).date()

    def match_audience(self, audience: Audience, date: dt.date | None = None) -> ChildMatch:
        school_year = get_school_year(date or self.received_date, self.family.time_zone)
        return match_children(audience, self.children, school_year, self.sender_child_ids)

    def create_mention(self, extracted: ExtractedItem) -> Mention:
        match = self.match_audience(extracted.audience, extracted.date or extracted.deadline)
        return Mention(extracted, match, self.source.received_at, self.family.time_zone)


def load_source_context(
    session: Session, family: Family, source: Source, now: dt.datetime
) -> SourceContext:
    mapping = find_sender_mapping(session, source)
    children = list_children(session, family.id)
    return SourceContext(family, source, children, mapping.child_ids if mapping else [], now)


def find_sender_mapping(session: Session, source: Source) -> SenderMapping | None:
    if not source.from_address:
        return None
    return session.scalar(
        select(SenderMapping).where(
            SenderMapping.family_id == source.family_id,
            SenderMapping.sender_address == source.from_address.lower(),
        )
    )
