"""How far back a member's next brief reports, given the briefs that they have received."""

import datetime as dt
from dataclasses import dataclass

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from gatepost.briefs.models import Brief
from gatepost.families.models import Member
from gatepost.items.net_changes import CHANGED_CHIP_DURATION

# How far back a brief reports changes to a member who has received none for longer.
MAX_REPORTING_PERIOD = dt.timedelta(days=30)
# The number of received briefs that mention an unresolved source.
UNRESOLVED_MENTION_COUNT = 2

RECEIVED_BRIEF_TIMES_QUERY = (
    select(Brief.created_at)
    .where(
        Brief.user_id == bindparam("user_id"),
        Brief.due_at > bindparam("earliest_time"),
        Brief.is_received,
        Brief.slot != "urgent_alert",
    )
    .order_by(Brief.due_at.desc())
    .limit(UNRESOLVED_MENTION_COUNT)
)


@dataclass(frozen=True)
class ReportingPeriod:
    changes_since: dt.datetime
    # An unresolved source from before this instant has been mentioned often enough.
    sources_since: dt.datetime


def find_reporting_period(session: Session, member: Member, now: dt.datetime) -> ReportingPeriod:
    earliest_time = now - MAX_REPORTING_PERIOD
    parameters = {"user_id": member.user_id, "earliest_time": earliest_time}
    received_times = session.scalars(RECEIVED_BRIEF_TIMES_QUERY, parameters).all()
    # A new member is told of the changes that Today showed when they joined.
    default_start = max(member.joined_at - CHANGED_CHIP_DURATION, earliest_time)
    times = [*received_times, *[default_start] * UNRESOLVED_MENTION_COUNT]
    return ReportingPeriod(times[0], times[UNRESOLVED_MENTION_COUNT - 1])
