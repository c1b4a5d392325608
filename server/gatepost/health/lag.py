"""Measures how long the oldest due work has waited."""

from datetime import datetime, timedelta

from sqlalchemy import func, select, text
from sqlalchemy.orm import Session

from gatepost.briefs.models import Brief, BriefSchedule

OLDEST_JOB_AGE = text("""
    SELECT now() - coalesce(
        scheduled_at, (SELECT min(at) FROM procrastinate_events WHERE job_id = job.id)
    )
    FROM procrastinate_jobs AS job
    WHERE status = 'todo' AND queue_name = :queue_name AND coalesce(scheduled_at <= now(), true)
    ORDER BY id LIMIT 1
""")


def measure_queue_lag(session: Session, queue_name: str) -> timedelta:
    """Return the time for which the oldest runnable job of `queue_name` has waited."""
    return session.scalar(OLDEST_JOB_AGE, {"queue_name": queue_name}) or timedelta()


def measure_brief_lag(session: Session, now: datetime) -> timedelta:
    """Return the time since the oldest scheduled brief that is unbuilt or unsent was due."""
    oldest_unbuilt = select(func.min(BriefSchedule.due_at))
    oldest_unsent = select(func.min(Brief.due_at)).where(
        Brief.next_attempt_at.is_not(None),
        # An urgent alert can be waiting for the end of quiet hours.
        Brief.slot != "urgent_alert",
    )
    return now - min(
        now, session.scalar(oldest_unbuilt) or now, session.scalar(oldest_unsent) or now
    )
