"""What one clause states. Every `index` is a token index in the clause's text."""

import calendar
import datetime as dt
from dataclasses import dataclass, field
from typing import Literal

from gatepost.extractor.naming.model import Name
from gatepost.extractor.schema import ItemStatus, RequestType
from gatepost.extractor.segmentation.model import Clause
from gatepost.extractor.spans.model import DateSpan, MoneySpan, PartialDate, TimeSpan

# notice: the day on which something opens or is sent, which needs nothing from the parent.
DateRole = Literal["event", "deadline", "end", "excluded", "previous", "fallback", "past", "notice"]
TimeRole = Literal["start", "end", "unspecified"]
AmountRole = Literal["total", "cost", "unspecified", "deposit", "balance", "rate"]


@dataclass
class DateMention:
    index: int
    dates: list[dt.date]
    role: DateRole
    span: DateSpan
    # "The week of 7 June".
    is_week: bool = False
    # The target of a move: "postponed to Friday".
    is_new: bool = False
    is_uncertain: bool = False

    @property
    def is_range(self) -> bool:
        return self.span.is_range

    @property
    def has_day_number(self) -> bool:
        """False for "Friday" and "tomorrow", which chatter also uses."""
        return self.span.parts[-1].day is not None

    @property
    def is_bare_weekday(self) -> bool:
        return self.span.parts[0] == PartialDate(weekday=self.span.parts[0].weekday)

    def describe_weekday_mismatches(self) -> list[str]:
        return [
            f"The message says {calendar.day_name[part.weekday]}, "
            f"but {date.day} {date:%B} is a {date:%A}."
            for part, date in zip(self.span.parts, self.dates, strict=False)
            if part.day == date.day and part.weekday is not None and part.weekday != date.weekday()
        ]


def _rank_precision(mention: DateMention) -> tuple[bool, bool]:
    return mention.has_day_number, mention.span.parts[0].day_offset != 0


@dataclass(frozen=True)
class TimeMention:
    index: int
    span: TimeSpan
    role: TimeRole


@dataclass(frozen=True)
class AmountMention:
    index: int
    span: MoneySpan
    role: AmountRole


@dataclass(frozen=True)
class RequestMention:
    index: int
    type: RequestType
    # The whole title of a form task, or the verb of a bring task.
    title: str = ""
    objects: tuple[str, ...] = ()


@dataclass(frozen=True)
class AudienceMention:
    year_groups: tuple[str, ...] = ()
    child_names: tuple[str, ...] = ()
    group_labels: tuple[str, ...] = ()
    unknown_group_labels: tuple[str, ...] = ()
    is_whole_school: bool = False

    @property
    def labels(self) -> frozenset[str]:
        return frozenset(
            self.year_groups + self.child_names + self.group_labels + self.unknown_group_labels
        )

    def __bool__(self) -> bool:
        return self.is_whole_school or bool(self.labels)

    def excludes_audience(self, other: "AudienceMention") -> bool:
        """Return whether both name groups, or both name children, and have none in common."""
        if bool(self.child_names) != bool(other.child_names):
            return False
        return bool(self.labels and other.labels) and self.labels.isdisjoint(other.labels)


@dataclass(frozen=True)
class Change:
    status: ItemStatus = "scheduled"
    is_move: bool = False
    is_reinstatement: bool = False
    shift_days: int | None = None

    def __bool__(self) -> bool:
        return self.status != "scheduled" or self.is_move or self.is_reinstatement


@dataclass(eq=False)
class Statement:
    clause: Clause
    # Position among the document's statements.
    position: int
    # The best name comes first.
    names: list[Name] = field(default_factory=list)
    dates: list[DateMention] = field(default_factory=list)
    times: list[TimeMention] = field(default_factory=list)
    amounts: list[AmountMention] = field(default_factory=list)
    requests: list[RequestMention] = field(default_factory=list)
    weekdays: tuple[int, ...] = ()
    audience: AudienceMention = field(default_factory=AudienceMention)
    school_names: tuple[str, ...] = ()
    change: Change = field(default_factory=Change)
    is_question: bool = False
    is_past_tense: bool = False
    # Replaces a value stated earlier in the same chat: "sorry, it's £5".
    is_correction: bool = False

    def get_date(self, role: DateRole) -> DateMention | None:
        """Return the most precise mention that has `role`."""
        mentions = [mention for mention in self.dates if mention.role == role]
        return max(mentions, key=_rank_precision) if mentions else None

    @property
    def event_name(self) -> Name | None:
        return next((name for name in self.names if name.kind != "action"), None)

    @property
    def has_own_name(self) -> bool:
        """True when the clause names a specific event, and needs no context for it."""
        name = self.event_name
        if name is None or name.is_generic or "background" in name.features:
            return False
        is_cell = name.kind == "inferred" and (self.clause.kind != "prose" or name.start <= 2)
        return is_cell or name.kind in ("event", "calendar")

    @property
    def has_action(self) -> bool:
        return bool(self.requests or self.amounts or self.get_date("deadline"))
