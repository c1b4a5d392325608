"""What one clause states. Every `index` is a token index in the clause's text."""

import calendar
import datetime as dt
from functools import cached_property
from typing import Literal

from msgspec import Struct

from gatepost.extractor.features import list_true_features
from gatepost.extractor.naming.model import Name, get_stem
from gatepost.extractor.naming.structure import find_guessed_names
from gatepost.extractor.schema import ItemStatus, RequestType
from gatepost.extractor.segmentation.model import Clause
from gatepost.extractor.spans.model import DateSpan, MoneySpan, PartialDate, TimeSpan

# notice: the day on which something opens or is sent, which needs nothing from the parent.
DateRole = Literal["event", "deadline", "end", "excluded", "previous", "fallback", "past", "notice"]
TimeRole = Literal["start", "end", "unspecified", "previous", "other"]
AmountRole = Literal["total", "cost", "unspecified", "deposit", "balance", "rate", "other"]


class DateMention(Struct):
    index: int
    dates: list[dt.date]
    # The role that the vocabulary tables suggest.
    cued_role: DateRole
    # Equals `cued_role` until `assign_date_roles` runs.
    role: DateRole
    span: DateSpan
    # "The week of 7 June".
    is_week: bool = False
    # The target of a move: "postponed to Friday".
    is_new: bool = False
    is_uncertain: bool = False
    # The date heads the line of this statement in a diary.
    is_inherited: bool = False
    # The probability of `role`.
    probability: float = 1.0

    @property
    def form(self) -> str:
        """How the date is written."""
        first = self.span.parts[0]
        if self.is_inherited:
            return "inherited"
        if len(self.dates) > 1:
            return ("range" if self.is_range else "list") + "_of_days" * (not self.has_day_number)
        if first.day:
            return "full" if first.month else "day_number"
        if first.weekday is None:
            return "today" if first.day_offset == 0 else "relative_day"
        return "weekday" if self.is_bare_weekday else "relative_weekday"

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


def _rank_precision(mention: DateMention) -> tuple[bool, bool, float]:
    return mention.has_day_number, mention.is_new, mention.probability


class TimeMention(Struct, frozen=True):
    index: int
    span: TimeSpan
    role: TimeRole


class AmountMention(Struct, frozen=True):
    index: int
    span: MoneySpan
    role: AmountRole


class RequestMention(Struct, frozen=True):
    """A possible request. Assembly decides whether it becomes a task."""

    index: int
    type: RequestType
    # The whole title of a form task, or the verb of a bring task.
    title: str = ""
    # Names the vocabulary entry or construction that matched.
    cue: str = ""
    # The token range of the thing to bring.
    object_phrase: tuple[int, int] = (0, 0)
    # The request concerns only some parents: "if you can help".
    is_conditional: bool = False


class AudienceMention(Struct, frozen=True, dict=True):
    year_groups: tuple[str, ...] = ()
    child_names: tuple[str, ...] = ()
    group_labels: tuple[str, ...] = ()
    unknown_group_labels: tuple[str, ...] = ()
    is_whole_school: bool = False

    @cached_property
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


NO_AUDIENCE = AudienceMention()


class AudiencePart(Struct, frozen=True):
    """One of the groups or children that a clause names."""

    audience: AudienceMention
    start: int
    end: int
    cue: Literal["addressed", "mentioned", "excluded"]


class Change(Struct, frozen=True):
    status: ItemStatus = "scheduled"
    is_move: bool = False
    is_reinstatement: bool = False
    shift_days: int | None = None

    def __bool__(self) -> bool:
        return self.status != "scheduled" or self.is_move or self.is_reinstatement


NO_CHANGE = Change()


class Statement(Struct, eq=False, dict=True):
    clause: Clause
    # Position among the document's statements.
    position: int
    # The best name comes first.
    names: list[Name] = []
    dates: list[DateMention] = []
    times: list[TimeMention] = []
    amounts: list[AmountMention] = []
    requests: list[RequestMention] = []
    weekdays: tuple[int, ...] = ()
    audience: AudienceMention = NO_AUDIENCE
    audience_parts: list[AudiencePart] = []
    school_names: tuple[str, ...] = ()
    change: Change = NO_CHANGE
    is_question: bool = False
    is_past_tense: bool = False
    # Replaces a value stated earlier in the same chat: "sorry, it's £5".
    is_correction: bool = False
    # The product of the probabilities of the decisions that were made about this statement.
    confidence: float = 1.0

    def get_date(self, role: DateRole) -> DateMention | None:
        """Return the most precise mention that has `role`."""
        best = None
        for mention in self.dates:
            if mention.role == role and (
                best is None or _rank_precision(mention) > _rank_precision(best)
            ):
                best = mention
        return best

    @cached_property
    def event_name(self) -> Name | None:
        return next((name for name in self.names if name.kind != "action"), None)

    @property
    def has_own_name(self) -> bool:
        """True when the clause names a specific event, and needs no context for it."""
        name = self.event_name
        if name is None or name.is_generic or name.is_background:
            return False
        is_cell = name.kind == "inferred" and (self.clause.kind != "prose" or name.start <= 2)
        return is_cell or name.kind in ("event", "calendar")

    @property
    def has_action(self) -> bool:
        has_price = any(amount.role != "other" for amount in self.amounts)
        return bool(self.request_types or has_price or self.get_date("deadline"))

    @property
    def has_details(self) -> bool:
        """True when the clause may supply a field or a task of an item."""
        if self.requests or self.amounts or self.times or self.weekdays or self.change:
            return True
        return any(mention.role not in ("past", "notice") for mention in self.dates)

    @cached_property
    def request_types(self) -> frozenset[RequestType]:
        """The types of the requests that have a cue and no condition."""
        firm_requests = (r for r in self.requests if r.cue != "noun" and not r.is_conditional)
        return frozenset(request.type for request in firm_requests)

    @cached_property
    def specific_name(self) -> Name | None:
        return next((n for n in self.names if not (n.is_generic or n.is_background)), None)

    @cached_property
    def guessed_names(self) -> list[Name]:
        return find_guessed_names(self.clause.text, self.names, self.clause.kind != "prose")

    @cached_property
    def stems(self) -> frozenset[str]:
        return frozenset(map(get_stem, self.clause.text.word_set))

    @cached_property
    def topic_stems(self) -> frozenset[str]:
        """The stems of the words and of the names, which may imply other words."""
        return self.stems.union(*[name.stems for name in self.names])

    @cached_property
    def features(self) -> list[str]:
        """What every decision knows about the clause, apart from its words."""
        clause, name = self.clause, self.specific_name
        conditions = {
            "is_chat": clause.message.is_chat,
            "is_line_start": clause.is_line_start,
            "is_listed": clause.list_introduction,
            "is_question": self.is_question,
            "is_past_tense": self.is_past_tense,
            "is_correction": self.is_correction,
            "is_move": self.change.is_move,
            f"status={self.change.status}": self.change.status != "scheduled",
        }
        return [
            f"clause={clause.kind}",
            f"name_kind={name and name.kind}",
            f"first_word={clause.text.words[0]}",
            *["request=" + request_type for request_type in self.request_types],
            *{f"amount={amount.role}" for amount in self.amounts},
            *{f"date_cue={mention.cued_role}" for mention in self.dates},
            *list_true_features(conditions),
        ]
