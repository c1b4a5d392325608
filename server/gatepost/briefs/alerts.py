"""Decides which new or changed items cannot wait for a member's next brief."""

import datetime as dt
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from gatepost.briefs.affected_periods import AffectedPeriod, find_unexpired_periods
from gatepost.briefs.models import BriefSchedule, PendingAlert
from gatepost.briefs.quiet_hours import postpone_past_quiet_hours
from gatepost.families.models import Family, Member
from gatepost.items.models import Item
from gatepost.local_time import convert_to_instant
from gatepost.sources.models import Source


def queue_urgent_alerts(
    session: Session, family: Family, source: Source, items: Sequence[Item], now: dt.datetime
) -> None:
    """Queue alerts for `items`, which `source` created or changed at `now`."""
    queue_alerts_for_others(session, family, source.added_by, items, now)


def queue_alerts_for_others(
    session: Session, family: Family, user_id: UUID | None, items: Sequence[Item], now: dt.datetime
) -> None:
    """Queue an alert for each member but `user_id` whose briefs would report an item too late.

    `items` were created or changed at `now`. The scheduler sends the alert.
    """
    send_time = postpone_past_quiet_hours(now, family.time_zone)
    periods_by_item_id = find_unexpired_periods(session, family, items, now, send_time)
    if not periods_by_item_id:
        return
    members = select(Member).where(Member.family_id == family.id, Member.brief_channel != "off")
    for member in session.scalars(members).all():
        if member.user_id == user_id:
            continue
        schedules = session.scalars(select(BriefSchedule).filter_by(user_id=member.user_id)).all()
        for item_id, periods in periods_by_item_id.items():
            if all(_has_brief_before(period, schedules, family) for period in periods):
                continue
            alert = insert(PendingAlert).values(
                user_id=member.user_id,
                item_id=item_id,
                family_id=family.id,
                created_at=now,
                due_at=send_time,
            )
            session.execute(alert.on_conflict_do_nothing())


def _has_brief_before(
    period: AffectedPeriod, schedules: Sequence[BriefSchedule], family: Family
) -> bool:
    start = convert_to_instant(period.date, period.start_time, family.time_zone)
    return any(
        schedule.for_date <= period.date and schedule.due_at < start for schedule in schedules
    )
