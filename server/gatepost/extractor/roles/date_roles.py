"""Decides the role of each date from its cue, its clause and the other dates of the document."""

import datetime as dt
from collections import defaultdict

from gatepost.extractor.features import describe_context, find_bucket, list_true_features
from gatepost.extractor.roles.layouts import Layout
from gatepost.extractor.roles.model import DateMention, DateRole, Statement
from gatepost.extractor.roles.tenses import get_tense
from gatepost.extractor.scoring import Choice, Option, Scorer

# These roles put a date in no field of an item, and are scored as one.
IGNORED_ROLES: tuple[DateRole, ...] = ("notice", "past", "fallback", "excluded")

_DAY_BUCKETS = (-1, 0, 1, 7, 21, 90, 150, 220)
_MAX_PEER_COUNT = 6
_NOTICE_DISCOUNT = 0.6


class _DocumentDates:
    """What the other dates of a document say about one of them."""

    def __init__(self, statements: list[Statement], layout: Layout) -> None:
        self._layout = layout
        self.is_single_clause = len(statements) == 1
        self.has_series = any(statement.weekdays for statement in statements)
        self.has_change = any(statement.change for statement in statements)
        self.mentions_by_date: dict[dt.date, list[DateMention]] = defaultdict(list)
        for statement in statements:
            for mention in statement.dates:
                self.mentions_by_date[mention.dates[0]].append(mention)
        self._event_dates = sorted(
            date
            for date, mentions in self.mentions_by_date.items()
            if any(mention.cued_role == "event" and mention.has_day_number for mention in mentions)
        )

    def list_peers(self, mention: DateMention) -> list[DateMention]:
        """Return the other mentions of the same day."""
        mentions = self.mentions_by_date[mention.dates[0]][:_MAX_PEER_COUNT]
        return [other for other in mentions if other is not mention]

    def describe_mention(self, mention: DateMention) -> list[str]:
        cue, form, layout = mention.cued_role, mention.form, self._layout
        return [
            *{f"peer={peer.cued_role}/{peer.has_day_number}" for peer in self.list_peers(mention)},
            f"order={_get_order(mention, self._event_dates)}/{cue}/{form}",
            f"date_count={find_bucket(len(self.mentions_by_date), (1, 2, 4))}/{cue}",
            f"event_count={min(len(self._event_dates), 3)}/{layout}/{cue}",
            f"layout={layout}/{form}",
            f"document_change={self.has_change}/{cue}",
        ]


def assign_date_roles(statements: list[Statement], layout: Layout, scorer: Scorer) -> None:
    document = _DocumentDates(statements, layout)
    for statement in statements:
        for mention in statement.dates:
            if role := _find_certain_role(mention, statement, document):
                mention.role = role
                continue
            features = [
                *_describe_mention(mention, statement),
                *_describe_neighbours(statement, statements),
                *document.describe_mention(mention),
            ]
            options = [Option(role, features, role) for role in _list_roles(mention, document)]
            ignored_role = mention.cued_role if mention.cued_role in IGNORED_ROLES else "notice"
            options.append(Option(ignored_role))
            choices = scorer.rank_options("date_role", (statement, mention), options)
            mention.role, mention.probability = max(choices, key=_weigh_choice)
            if not any(peer.has_day_number for peer in document.list_peers(mention)):
                # Doubt about ignoring a calendar date counts twice: no item would show the error.
                is_ignored = mention.role in IGNORED_ROLES and mention.has_day_number
                statement.confidence *= mention.probability ** (2 if is_ignored else 1)


def _find_certain_role(
    mention: DateMention, statement: Statement, document: _DocumentDates
) -> DateRole | None:
    if mention.is_inherited or statement.clause.kind == "dateline":
        return mention.cued_role
    if mention.cued_role == "excluded" and document.has_series:
        return "excluded"
    if mention.is_week and statement.clause.kind != "prose" and not statement.names:
        return "notice"  # It only heads the days of that week.
    if _dates_event_with_request(mention, statement):
        return "event"
    is_today = mention.dates == [statement.clause.message.reference.date()]
    if is_today and mention.form == "full" and document.is_single_clause and statement.has_own_name:
        return mention.cued_role  # In a longer text, it may be the letter's own date.
    if statement.change.shift_days and not mention.is_new and len(document.mentions_by_date) == 1:
        return None if mention.has_day_number else "previous"
    return None


def _dates_event_with_request(mention: DateMention, statement: Statement) -> bool:
    """Return True for "swimming starts on Monday, so please remember a towel"."""
    name = statement.event_name
    if name is None or mention.cued_role != "event" or statement.is_question:
        return False
    linking_words = " ".join(statement.clause.text.words[name.end : mention.index])
    is_scheduled = linking_words in ("is", "is on", "starts", "starts on", "begins", "begins on")
    return is_scheduled and name.kind == "event" and "bring" in statement.request_types


def _list_roles(mention: DateMention, document: _DocumentDates) -> list[DateRole]:
    roles: list[DateRole] = ["event", "deadline"]
    if mention.cued_role == "end" or len(document.mentions_by_date) > 1:
        roles.append("end")
    return [*roles, "previous"] if document.has_change else roles


def _weigh_choice(choice: Choice[DateRole]) -> float:
    """Missing an event is worse than listing one too many, so ignoring a date takes more proof."""
    role, probability = choice
    return probability * (_NOTICE_DISCOUNT if role in IGNORED_ROLES else 1)


def _get_order(mention: DateMention, event_dates: list[dt.date]) -> str:
    """Return the position of `mention` among the dates that are cued as events."""
    if not event_dates:
        return "none"
    date = mention.dates[0]
    return "follows" * (date > event_dates[0]) + "precedes" * (date < event_dates[-1])


def _describe_mention(mention: DateMention, statement: Statement) -> list[str]:
    clause, cue = statement.clause, mention.cued_role
    day_count = find_bucket(
        (mention.dates[-1] - clause.message.reference.date()).days, _DAY_BUCKETS
    )
    tense = get_tense(clause.text, mention.index)
    earlier_mentions = [other for other in statement.dates if other.index < mention.index]
    return [
        f"cue={cue}",
        f"cue={cue}/{mention.form}",
        f"cue={cue}/{clause.kind}",
        f"details={cue}/{bool(statement.times)}/{statement.has_own_name}",
        f"row={clause.is_row}/{cue}/{statement.event_name is not None}",
        f"tense={tense}/{day_count}",
        f"tense={tense}/{mention.form}",
        f"tense={tense}/{cue}/{statement.event_name and statement.event_name.kind}",
        f"weekday_mismatch={bool(mention.describe_weekday_mismatches())}",
        f"days={day_count}",
        f"head={statement.event_name and statement.event_name.head}",
        f"days={day_count}/{mention.form}",
        *[f"follows_cue={other.cued_role}/{cue}" for other in earlier_mentions[-1:]],
        *list_true_features({"is_week": mention.is_week, "is_new": mention.is_new}),
        *statement.features,
        *describe_context(clause.text, mention.index, mention.index + 1),
    ]


def _describe_neighbours(statement: Statement, statements: list[Statement]) -> list[str]:
    """A fragment depends on the line above it, and a chat message on the replies to it."""
    clause, position = statement.clause, statement.position
    features = []
    previous = clause.list_introduction or (position and statements[position - 1].clause)
    if previous and clause.kind != "prose":
        features += ["above=" + word for word in previous.text.words[-8:]]
        features.append(f"above_ends={previous.text.words[-1]}")
    if clause.message.is_chat:
        replies = statements[position + 1 : position + 5]
        has_date = any(reply.dates for reply in replies)
        has_correction = any(reply.is_correction for reply in replies)
        features.append(f"reply={statement.is_question}/{has_date}/{has_correction}")
        features += [f"reply_opens={reply.clause.text.words[0]}" for reply in replies[:1]]
    return features
