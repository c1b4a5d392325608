"""A draft: the statements that describe one event or action."""

import datetime as dt
from dataclasses import dataclass, field

from gatepost.extractor.naming.model import Name
from gatepost.extractor.roles.model import AudienceMention, DateMention, Statement

# Searches among drafts and statements stop after this many, which keeps grouping linear.
MAX_SEARCH_COUNT = 40


@dataclass(eq=False)
class Draft:
    # The statement that introduced the event or action.
    anchor: Statement
    name: Name | None
    audience: AudienceMention
    # None for an action, and for an update that states no date.
    date: DateMention | None = None
    previous_date: dt.date | None = None
    statements: list[Statement] = field(default_factory=list)

    @property
    def is_action(self) -> bool:
        """True for something to do, as opposed to an event or an update to one."""
        anchor = self.anchor
        is_event = (anchor.change or anchor.weekdays) and not anchor.get_date("deadline")
        return self.date is None and not is_event

    def covers_date(self, date: dt.date) -> bool:
        if self.date is None:
            return False
        dates = self.date.dates
        return dates[0] <= date <= dates[-1] if self.date.is_range else date in dates

    def matches_name(self, name: Name | None) -> bool:
        return name is not None and self.name is not None and self.name.matches_name(name)

    def is_parallel(self, other: "Draft") -> bool:
        """Return whether both are the same kind of event for different groups, as in two trips."""
        has_same_head = self.name and other.name and self.name.head == other.name.head
        return bool(has_same_head) and self.audience.excludes_audience(other.audience)

    def is_sibling(self, other: "Draft") -> bool:
        """Return whether both are sittings of one event, as in a disco for each key stage."""
        return other is self or (
            self.name is not None
            and other.name is not None
            and self.name.head == other.name.head
            and self.name.matches_name(other.name)
        )
