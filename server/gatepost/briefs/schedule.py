"""When each member's next briefs are due.

A schedule holds the first date that has no brief yet, and advances one date at a time. A change
of time or zone therefore moves a brief, but never skips or repeats one.
"""

import datetime as dt
from typing import get_args

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.briefs.models import Brief, BriefSchedule, ScheduledSlot
from gatepost.families.models import Family, Member
from gatepost.local_time import convert_to_instant, convert_to_local

ONE_DAY = dt.timedelta(days=1)


def reschedule_briefs(session: Session, family: Family, now: dt.datetime) -> None:
    """Update the schedules after a member joins, or a brief time or the time zone changes."""
    for member in session.scalars(select(Member).filter_by(family_id=family.id)).all():
        for slot in get_args(ScheduledSlot):
            for_date = _find_next_date(session, family, member, slot, now)
            session.merge(
                BriefSchedule(
                    user_id=member.user_id,
                    slot=slot,
                    family_id=family.id,
                    for_date=for_date,
                    due_at=compute_due_time(family, member, slot, for_date),
                )
            )


def advance_schedule(schedule: BriefSchedule, family: Family, member: Member) -> None:
    schedule.for_date += ONE_DAY
    schedule.due_at = compute_due_time(family, member, schedule.slot, schedule.for_date)


def get_brief_time(family: Family, member: Member, slot: ScheduledSlot) -> dt.time:
    if slot == "morning":
        return member.morning_time or family.morning_time
    return member.evening_time or family.evening_time


def get_send_date(slot: ScheduledSlot, for_date: dt.date) -> dt.date:
    return for_date if slot == "morning" else for_date - ONE_DAY


def compute_due_time(
    family: Family, member: Member, slot: ScheduledSlot, for_date: dt.date
) -> dt.datetime:
    time = get_brief_time(family, member, slot)
    return convert_to_instant(get_send_date(slot, for_date), time, family.time_zone)


def _find_next_date(
    session: Session, family: Family, member: Member, slot: ScheduledSlot, now: dt.datetime
) -> dt.date:
    for_date = convert_to_local(now, family.time_zone).date()
    while compute_due_time(family, member, slot, for_date) < now:
        for_date += ONE_DAY
    # A pending brief stays pending when its new due time is before `now`.
    if schedule := session.get(BriefSchedule, (member.user_id, slot)):
        for_date = min(for_date, schedule.for_date)
    last_built_date = session.scalar(
        select(Brief.for_date)
        .filter_by(user_id=member.user_id, slot=slot)
        .order_by(Brief.for_date.desc())
        .limit(1)
    )
    return max(for_date, last_built_date + ONE_DAY) if last_built_date else for_date
