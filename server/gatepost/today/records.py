"""The rows from which an agenda is built, as plain dataclasses."""

import datetime as dt
from dataclasses import dataclass, field
from typing import Annotated
from uuid import UUID

from gatepost.extractor.schema import ItemStatus
from gatepost.families.models import ChildColour
from gatepost.items.net_changes import NetChange
from gatepost.tasks.listing import ListedTask
from gatepost.today.serialization import NOT_SERIALIZED, MinuteTime

MIN_INSTANT = dt.datetime.min.replace(tzinfo=dt.UTC)


@dataclass(kw_only=True, slots=True)
class AgendaChild:
    id: UUID
    name: str
    year_group: str = ""
    colour: ChildColour = "purple"
    school: str | None = None


@dataclass(kw_only=True, slots=True)
class AgendaItem:
    id: UUID
    title: str
    status: ItemStatus = "scheduled"
    date: dt.date | None = None
    end_date: dt.date | None = None
    start_time: MinuteTime | None = None
    end_time: MinuteTime | None = None
    deadline: dt.date | None = None
    weekdays: list[str] = field(default_factory=list)
    location: str | None = None
    cost_minor: int | None = None
    currency: str | None = None
    is_outdoor: bool = False
    is_closure: bool = False
    is_child_uncertain: bool = False
    is_date_uncertain: bool = False
    child_ids: list[UUID] = field(default_factory=list)
    school: str | None = None
    changes: list[NetChange] = field(default_factory=list)
    excluded_dates: Annotated[list[dt.date], NOT_SERIALIZED] = field(default_factory=list)
    last_date: Annotated[dt.date | None, NOT_SERIALIZED] = None
    created_at: Annotated[dt.datetime, NOT_SERIALIZED] = MIN_INSTANT
    # For an uncertain item: those of its sources that need review only for uncertain items.
    review_source_ids: Annotated[list[UUID] | None, NOT_SERIALIZED] = None

    @property
    def is_uncertain(self) -> bool:
        return self.is_child_uncertain or self.is_date_uncertain


@dataclass(kw_only=True, slots=True)
class FieldChange:
    item_id: UUID
    field: str
    old_value: str | None
    new_value: str | None
    changed_at: dt.datetime


@dataclass(kw_only=True, slots=True)
class NewsHeadline:
    source_id: UUID
    text: str
    received_at: dt.datetime
    processed_at: Annotated[dt.datetime, NOT_SERIALIZED] = MIN_INSTANT


@dataclass(kw_only=True, slots=True)
class FamilyRecords:
    children: list[AgendaChild]
    items: list[AgendaItem]
    changes: list[FieldChange]
    tasks: list[ListedTask]
    news: list[NewsHeadline]
    unresolved_source_count: int
    has_sources: bool
    weather_suggestion: str | None = None
    weather_dismissed_by: list[UUID] = field(default_factory=list)
