"""How far back a member's next brief reports, given the briefs that they have received."""

import datetime as dt
from dataclasses import dataclass

from sqlalchemy import DateTime, bindparam, func, select

from gatepost.briefs.models import Brief
from gatepost.families.models import Member
from gatepost.items.net_changes import CHANGED_CHIP_DURATION

# How far back a brief reports changes to a member who has received none for longer.
MAX_REPORTING_PERIOD = dt.timedelta(days=30)
# The number of received briefs that mention an unresolved source.
UNRESOLVED_MENTION_COUNT = 2

# A column for a query of `Member`: when their last received briefs were built, newest first.
RECEIVED_BRIEF_TIMES = func.array(
    select(Brief.created_at)
    .where(
        Brief.user_id == Member.user_id,
        Brief.due_at > bindparam("now", type_=DateTime(timezone=True)) - MAX_REPORTING_PERIOD,
        Brief.is_received,
        Brief.slot != "urgent_alert",
    )
    .order_by(Brief.due_at.desc())
    .limit(UNRESOLVED_MENTION_COUNT)
    .scalar_subquery()
)


@dataclass(frozen=True)
class ReportingPeriod:
    changes_since: dt.datetime
    # An unresolved source from before this instant has been mentioned often enough.
    sources_since: dt.datetime


def compute_reporting_period(
    member: Member, received_times: list[dt.datetime], now: dt.datetime
) -> ReportingPeriod:
    """`received_times` is the value of `RECEIVED_BRIEF_TIMES`."""
    # A new member is told of the changes that Today showed when they joined.
    default_start = max(member.joined_at - CHANGED_CHIP_DURATION, now - MAX_REPORTING_PERIOD)
    times = [*received_times, *[default_start] * UNRESOLVED_MENTION_COUNT]
    return ReportingPeriod(times[0], times[UNRESOLVED_MENTION_COUNT - 1])
