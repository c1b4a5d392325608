"""Decides the role of each date from its cue, its clause and the other dates of the document."""

import datetime as dt
from collections import defaultdict

from gatepost.extractor.features import describe_context, find_bucket, list_true_features
from gatepost.extractor.roles.layouts import Layout
from gatepost.extractor.roles.model import DateMention, DateRole, Statement
from gatepost.extractor.roles.tenses import get_tense
from gatepost.extractor.scoring import Choice, Option, Scorer

SCORED_ROLES: tuple[DateRole, ...] = ("event", "deadline", "end", "previous", "notice")

_DAY_BUCKETS = (-1, 0, 1, 7, 21, 90, 150, 220)
_MAX_PEER_COUNT = 6
_NOTICE_DISCOUNT = 0.6


def assign_date_roles(statements: list[Statement], layout: Layout, scorer: Scorer) -> None:
    cues_by_date: dict[dt.date, list[DateMention]] = defaultdict(list)
    for statement in statements:
        for mention in statement.dates:
            cues_by_date[mention.dates[0]].append(mention)
    event_dates = sorted(
        date
        for date, mentions in cues_by_date.items()
        if any(mention.cued_role == "event" and mention.has_day_number for mention in mentions)
    )
    event_count = f"{layout}/{min(len(event_dates), 3)}"
    has_change = any(statement.change for statement in statements)
    for statement in statements:
        for mention in statement.dates:
            if mention.is_week and statement.clause.kind != "prose" and not statement.names:
                mention.role = "notice"  # It only heads the days of that week.
                continue
            if mention.is_inherited or statement.clause.kind == "dateline":
                continue
            peers = [
                m for m in cues_by_date[mention.dates[0]][:_MAX_PEER_COUNT] if m is not mention
            ]
            features = [
                *_describe_mention(mention, statement),
                *_describe_neighbours(statement, statements),
                *{f"peer={peer.cued_role}/{peer.has_day_number}" for peer in peers},
                f"order={_get_order(mention, event_dates)}/{mention.cued_role}/{mention.form}",
                f"date_count={find_bucket(len(cues_by_date), (1, 2, 4))}/{mention.cued_role}",
                f"layout={layout}/{mention.form}",
                f"event_count={event_count}/{mention.cued_role}/{bool(statement.times)}",
                f"layout={layout}/{mention.cued_role}/{statement.has_own_name}",
                f"document_change={has_change}/{mention.cued_role}",
            ]
            options = [Option(role, features, role) for role in SCORED_ROLES]
            choices = scorer.rank_options("date_role", (statement, mention), options)
            role, probability = max(choices, key=_weigh_choice)
            is_cued_precisely = role == "notice" and mention.cued_role not in SCORED_ROLES
            mention.role = mention.cued_role if is_cued_precisely else role
            if statement.change.shift_days and not mention.is_new and len(cues_by_date) == 1:
                mention.role = "previous"
            mention.probability = probability
            if not any(peer.has_day_number for peer in peers):
                statement.confidence *= probability


def _weigh_choice(choice: Choice[DateRole]) -> float:
    """Missing an event is worse than listing one too many, so ignoring a date takes more proof."""
    return choice.probability * (_NOTICE_DISCOUNT if choice.value == "notice" else 1)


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
