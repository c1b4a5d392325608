"""Stores the briefs and alerts that are due.

One transaction claims a family, stores its briefs and advances its schedules. A crash rolls all
of it back, and the family's row lock excludes other workers and every write to the family.
"""

import datetime as dt
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.orm import Session

from gatepost.briefs.composer import BriefContent, compose_alert, compose_brief
from gatepost.briefs.delivery import queue_delivery
from gatepost.briefs.models import Brief, BriefSchedule, BriefSlot, PendingAlert
from gatepost.briefs.schedule import advance_schedule
from gatepost.families.models import Family, Member
from gatepost.items.net_changes import CHANGED_CHIP_DURATION
from gatepost.local_time import convert_to_local
from gatepost.sources.models import Source
from gatepost.today.agenda import load_agenda
from gatepost.weather.notes import find_weather_note

# How far back a brief reports changes to a member who has received none for longer.
MAX_REPORTING_PERIOD = dt.timedelta(days=30)
# The number of received briefs that mention an unresolved source.
UNRESOLVED_MENTION_COUNT = 2

DUE_SCHEDULES_QUERY = (
    select(BriefSchedule, Member)
    .join(Member, Member.user_id == BriefSchedule.user_id)
    .where(
        BriefSchedule.family_id == bindparam("family_id"), BriefSchedule.due_at <= bindparam("now")
    )
)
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


def build_due_briefs(session: Session, family: Family, now: dt.datetime) -> None:
    """Store one brief for each due schedule. After downtime, a schedule may still be due."""
    rows = session.execute(DUE_SCHEDULES_QUERY, {"family_id": family.id, "now": now}).all()
    for schedule, member in rows:
        if brief := _build_scheduled_brief(session, member, schedule, now):
            session.add(brief)
        advance_schedule(schedule, family, member)


def build_due_alerts(session: Session, family: Family, now: dt.datetime) -> None:
    """Store one alert per member, for all of their due items."""
    today = convert_to_local(now, family.time_zone).date()
    for member in session.scalars(select(Member).filter_by(family_id=family.id)).all():
        due_alerts = select(PendingAlert).where(
            PendingAlert.user_id == member.user_id, PendingAlert.due_at <= now
        )
        alerts = session.scalars(due_alerts).all()
        if not alerts:
            continue
        since = min(alert.created_at for alert in alerts)
        agenda = load_agenda(session.connection(), family.id, today, since)
        content = compose_alert(agenda, {alert.item_id for alert in alerts})
        if not content.is_empty:
            due_at = max(alert.due_at for alert in alerts)
            brief = _create_brief(member, "urgent_alert", today, content, due_at, now)
            queue_delivery(brief, member.brief_channel, now)
            session.add(brief)
        for alert in alerts:
            session.delete(alert)


def _build_scheduled_brief(
    session: Session, member: Member, schedule: BriefSchedule, now: dt.datetime
) -> Brief | None:
    """Return None for an empty evening brief. An empty morning brief is stored, not sent."""
    received_times = _list_received_times(session, member, now)
    agenda = load_agenda(
        session.connection(), member.family_id, schedule.for_date, received_times[0]
    )
    are_sources_reported = agenda.unresolved_source_count > 0 and not _has_unresolved_source_since(
        session, member.family_id, received_times[-1]
    )
    content = compose_brief(agenda, schedule.slot, are_sources_reported=are_sources_reported)
    if content.is_empty and schedule.slot == "evening":
        return None
    brief = _create_brief(member, schedule.slot, schedule.for_date, content, schedule.due_at, now)
    if agenda.has_outdoor_item and (
        note := find_weather_note(session.connection(), member.user_id, agenda.date)
    ):
        brief.weather_summary = note.summary
    if not content.is_empty:
        queue_delivery(brief, member.brief_channel, now)
    return brief


def _list_received_times(session: Session, member: Member, now: dt.datetime) -> list[dt.datetime]:
    """Return when the last `UNRESOLVED_MENTION_COUNT` received briefs were built, newest first.

    The start of the reporting period stands in for a brief that does not exist.
    """
    earliest_time = now - MAX_REPORTING_PERIOD
    parameters = {"user_id": member.user_id, "earliest_time": earliest_time}
    times = list(session.scalars(RECEIVED_BRIEF_TIMES_QUERY, parameters))
    # A new member is told of the changes that Today showed when they joined.
    period_start = max(member.joined_at - CHANGED_CHIP_DURATION, earliest_time)
    return times + [period_start] * (UNRESOLVED_MENTION_COUNT - len(times))


def _has_unresolved_source_since(session: Session, family_id: UUID, since: dt.datetime) -> bool:
    condition = exists().where(
        Source.family_id == family_id, Source.status != "done", Source.received_at >= since
    )
    return bool(session.scalar(select(condition)))


def _create_brief(
    member: Member,
    slot: BriefSlot,
    for_date: dt.date,
    content: BriefContent,
    due_at: dt.datetime,
    now: dt.datetime,
) -> Brief:
    return Brief(
        family_id=member.family_id,
        user_id=member.user_id,
        slot=slot,
        for_date=for_date,
        due_at=due_at,
        created_at=now,
        headline=content.headline,
        text=content.text,
        notification_text=content.notification_text,
        sections=content.sections,
        item_ids=content.item_ids,
        task_ids=content.task_ids,
    )
