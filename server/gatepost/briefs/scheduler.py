"""Finds due work and does it. Any number of workers may run this at once."""

import datetime as dt
import logging
from collections.abc import Callable
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, all_, bindparam, func, select
from sqlalchemy.orm import Session

from gatepost.briefs.building import build_due_alerts, build_due_briefs
from gatepost.briefs.delivery import deliver_next_brief
from gatepost.briefs.models import Brief, BriefSchedule, PendingAlert
from gatepost.families.models import Family
from gatepost.runtime import Runtime

Builder = Callable[[Session, Family, dt.datetime], None]

logger = logging.getLogger(__name__)


def _create_claim_query(model: type[BriefSchedule | PendingAlert]) -> Select[Family]:
    """Return a query that locks the family of the longest-due row of `model`."""
    return (
        select(Family)
        .join(model, model.family_id == Family.id)
        .where(
            model.due_at <= bindparam("now"),
            Family.id != all_(bindparam("excluded_ids", type_=ARRAY(Uuid))),
        )
        .order_by(model.due_at)
        .limit(1)
        .with_for_update(of=Family, key_share=True, skip_locked=True)
    )


ALERT_CLAIM_QUERY = _create_claim_query(PendingAlert)
SCHEDULE_CLAIM_QUERY = _create_claim_query(BriefSchedule)


def count_due_work(session: Session, now: dt.datetime) -> int:
    """Return the number of due schedules, alerts and deliveries."""
    due_columns = (BriefSchedule.due_at, PendingAlert.due_at, Brief.next_attempt_at)
    return sum(
        session.execute(select(func.count()).where(column <= now)).scalar_one()
        for column in due_columns
    )


def process_due_work(runtime: Runtime, max_family_count: int) -> None:
    """Store the due alerts and briefs of up to `max_family_count` families, then send all due."""
    _build_for_families(runtime, ALERT_CLAIM_QUERY, build_due_alerts, max_family_count)
    _build_for_families(runtime, SCHEDULE_CLAIM_QUERY, build_due_briefs, max_family_count)
    while deliver_next_brief(runtime):
        pass


def _build_for_families(
    runtime: Runtime, claim_query: Select[Family], build: Builder, max_family_count: int
) -> None:
    # A family that raises stays due for the next job, and must not block the others.
    failed_ids: list[UUID] = []
    built_count = 0
    while built_count < max_family_count:
        with runtime.session_factory() as session:
            parameters = {"now": runtime.get_current_time(), "excluded_ids": failed_ids}
            family = session.scalar(claim_query, parameters)
            if family is None:
                return
            family_id = family.id
            try:
                # The clock is read under the lock, so every earlier change has been committed.
                build(session, family, runtime.get_current_time())
                session.commit()
            except Exception:
                logger.exception("brief build raised: family_id=%s", family_id)
                failed_ids.append(family_id)
            else:
                built_count += 1
