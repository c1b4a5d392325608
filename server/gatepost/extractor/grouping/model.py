"""A draft: the statements that describe one event or action."""

import datetime as dt

from msgspec import Struct

from gatepost.extractor.naming.model import Name
from gatepost.extractor.roles.model import NO_AUDIENCE, AudienceMention, DateMention, Statement
from gatepost.extractor.scoring import Choice

# Searches among drafts and statements stop after this many, which keeps grouping linear.
MAX_SEARCH_COUNT = 40


class Draft(Struct, eq=False):
    # The statement that introduced the event or action.
    anchor: Statement
    # None for an action, and for an update that states no date.
    date: DateMention | None
    name: Name | None = None
    ranked_names: list[Choice[Name]] = []
    audience: AudienceMention = NO_AUDIENCE
    previous_date: dt.date | None = None
    statements: list[Statement] = []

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

    def has_same_name(self, other: "Draft") -> bool:
        if (
            self.name is None
            or other.name is None
            or self.audience.excludes_audience(other.audience)
        ):
            return False
        return self.name.stems <= other.name.stems or other.name.stems <= self.name.stems

    @property
    def has_own_name(self) -> bool:
        """True when the anchor names the draft, rather than a heading or another sentence."""
        return self.is_named_by(self.anchor)

    def is_named_by(self, statement: Statement) -> bool:
        name = self.name
        if name is None or name.stems.isdisjoint(statement.topic_stems):
            return False
        return (
            not name.modifiers.isdisjoint(statement.stems)
            or any(map(name.matches_name, statement.names))
            or (not name.modifiers and name.head in statement.stems)
        )

    def describe_draft(self) -> list[str]:
        """Return the features that predict whether the draft has a field at all."""
        statements = self.statements[:MAX_SEARCH_COUNT]
        request_types = sorted(
            {name for statement in statements for name in statement.request_types}
        )
        has_deadline = any(statement.get_date("deadline") for statement in statements)
        return [
            f"kind={self.name and self.name.kind}/{self.is_action}",
            f"head={self.name and self.name.head}",
            f"date={self.date and self.date.form}",
            f"status={self.anchor.change.status}",
            f"statement_count={min(len(statements) // 3, 4)}",
            f"requests={request_types}/{has_deadline}",
        ]
