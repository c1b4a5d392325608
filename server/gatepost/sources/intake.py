"""Accepts a submission: the source and its job are written in the caller's transaction."""

from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from gatepost.families.models import Family
from gatepost.local_time import convert_to_instant, convert_to_local
from gatepost.sources.jobs import defer_ingest, defer_read
from gatepost.sources.models import Source
from gatepost.sources.storage import store_submission
from gatepost.sources.submission import Submission

MAX_DAILY_SOURCE_COUNT = 200


class DailyLimitError(Exception):
    """The family has MAX_DAILY_SOURCE_COUNT sources that were received on its current date."""


def is_daily_limit_reached(session: Session, family: Family, now: datetime) -> bool:
    today = convert_to_local(now, family.time_zone).date()
    day_start = convert_to_instant(today, None, family.time_zone)
    source_count = session.execute(
        select(func.count()).where(Source.family_id == family.id, Source.received_at >= day_start)
    ).scalar_one()
    return source_count >= MAX_DAILY_SOURCE_COUNT


def submit_source(
    session: Session, family: Family, submission: Submission, now: datetime
) -> Source:
    """Return a new queued source, or the existing one with the same `idempotency_key`."""
    if submission.idempotency_key is not None:
        existing_source = session.scalar(
            select(Source).filter_by(
                family_id=family.id, idempotency_key=submission.idempotency_key
            )
        )
        if existing_source is not None:
            return existing_source
    if is_daily_limit_reached(session, family, now):
        raise DailyLimitError(f"family_id={family.id}")

    source = store_submission(session, family.id, submission, now)
    defer_first_job = defer_read if submission.is_slow_to_read else defer_ingest
    defer_first_job(session, str(family.id), str(source.id))
    return source


def requeue_failed_source(session: Session, source: Source) -> None:
    """Give a failed source a new set of attempts. Any other source is left unchanged."""
    if source.status != "failed":
        return
    source.status = "processing"
    source.error = None
    source.attempt_count = 0
    defer_first_job = defer_ingest if source.kind == "paste" else defer_read
    defer_first_job(session, str(source.family_id), str(source.id))
