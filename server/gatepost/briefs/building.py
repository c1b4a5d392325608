"""Stores the briefs and alerts that are due.

One transaction claims a family, stores its briefs and advances its schedules. A crash rolls all
of it back, and the family's row lock excludes other workers and every write to the family.
"""

import datetime as dt
from functools import cache, partial
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.orm import Session

from gatepost.briefs.composer import BriefContent, compose_alert, compose_brief
from gatepost.briefs.delivery import queue_delivery
from gatepost.briefs.models import Brief, BriefSchedule, BriefSlot, PendingAlert, ScheduledSlot
from gatepost.briefs.reporting_period import (
    RECEIVED_BRIEF_TIMES,
    ReportingPeriod,
    compute_reporting_period,
)
from gatepost.briefs.schedule import advance_schedule
from gatepost.families.models import Family, Member
from gatepost.local_time import convert_to_local
from gatepost.sources.models import Source
from gatepost.today.agenda import Agenda, load_agenda

DUE_SCHEDULES_QUERY = (
    select(BriefSchedule, Member, RECEIVED_BRIEF_TIMES)
    .join(Member, Member.user_id == BriefSchedule.user_id)
    .where(
        BriefSchedule.family_id == bindparam("family_id"), BriefSchedule.due_at <= bindparam("now")
    )
)
HAS_UNRESOLVED_SOURCE_QUERY = select(
    exists().where(
        Source.family_id == bindparam("family_id"),
        Source.status != "done",
        func.coalesce(Source.processed_at, Source.received_at) >= bindparam("since"),
    )
)


def build_due_briefs(session: Session, family: Family, now: dt.datetime) -> None:
    """Store one brief for each due schedule. After downtime, a schedule may still be due."""
    rows = session.execute(DUE_SCHEDULES_QUERY, {"family_id": family.id, "now": now}).all()
    # Members who have received the same briefs get the same content.
    compose_once = cache(partial(_compose_scheduled_brief, session, family.id))
    briefs = []
    for schedule, member, received_times in rows:
        period = compute_reporting_period(member, received_times, now)
        agenda, content = compose_once(schedule.slot, schedule.for_date, period)
        # An empty morning brief is stored, so that the app can show it.
        if content.is_empty and schedule.slot == "evening":
            continue
        brief = _create_brief(
            member, schedule.slot, schedule.for_date, content, schedule.due_at, now
        )
        if note := agenda.find_weather_note(member.user_id):
            brief.weather_summary = note.summary
        briefs.append(brief)
    # The writes follow every query, so that they take one flush.
    session.add_all(briefs)
    for schedule, member, _ in rows:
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
            session.add(_create_brief(member, "urgent_alert", today, content, due_at, now))
        for alert in alerts:
            session.delete(alert)


def _compose_scheduled_brief(
    session: Session,
    family_id: UUID,
    slot: ScheduledSlot,
    for_date: dt.date,
    period: ReportingPeriod,
) -> tuple[Agenda, BriefContent]:
    agenda = load_agenda(session.connection(), family_id, for_date, period.changes_since)
    are_sources_reported = agenda.unresolved_source_count > 0 and not session.scalar(
        HAS_UNRESOLVED_SOURCE_QUERY, {"family_id": family_id, "since": period.sources_since}
    )
    return agenda, compose_brief(agenda, slot, are_sources_reported=are_sources_reported)


def _create_brief(
    member: Member,
    slot: BriefSlot,
    for_date: dt.date,
    content: BriefContent,
    due_at: dt.datetime,
    now: dt.datetime,
) -> Brief:
    brief = Brief(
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
    if not content.is_empty:
        queue_delivery(brief, member.brief_channel, now)
    return brief
