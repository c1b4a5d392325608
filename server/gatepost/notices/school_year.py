"""The notice that offers to move the children up when a school year starts."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from gatepost.families.models import Child, Family
from gatepost.families.revision import begin_family_write
from gatepost.families.school_year import get_current_school_year
from gatepost.notices.models import Notice
from gatepost.notices.publishing import NoticeAction, end_family_notice, publish_family_notice
from gatepost.runtime import Runtime

# A school year starts in the holidays, so the notice lasts well into the first term.
NOTICE_DURATION = timedelta(days=90)


def publish_school_year_notices(runtime: Runtime) -> None:
    """Notify, once per school year, each family with a year group from an earlier one."""
    now = runtime.get_current_time()
    with runtime.begin_transaction() as session:
        family_ids = [
            family_id
            for time_zone in session.scalars(select(Family.time_zone).distinct()).all()
            for family_id in _list_unnotified_family_ids(session, time_zone, now)
        ]
    for family_id in family_ids:
        with runtime.begin_transaction() as session:
            if family := begin_family_write(session, family_id):
                _publish_notice(session, family, now)


def end_school_year_notice(session: Session, family: Family, now: datetime) -> None:
    end_family_notice(session, family.id, _get_notice_key(family.time_zone, now), now)


def _publish_notice(session: Session, family: Family, now: datetime) -> None:
    publish_family_notice(
        session,
        family.id,
        key=_get_notice_key(family.time_zone, now),
        title="A new school year",
        body="Move your children up a year, so that new messages are matched to the right child.",
        now=now,
        duration=NOTICE_DURATION,
        action=NoticeAction("Update year groups", "/children"),
    )


def _list_unnotified_family_ids(session: Session, time_zone: str, now: datetime) -> list[UUID]:
    has_outdated_child = exists().where(
        Child.family_id == Family.id, Child.school_year < get_current_school_year(time_zone, now)
    )
    was_notified = exists().where(
        Notice.family_id == Family.id, Notice.key == _get_notice_key(time_zone, now)
    )
    query = select(Family.id).where(
        Family.time_zone == time_zone, has_outdated_child, ~was_notified
    )
    return list(session.scalars(query))


def _get_notice_key(time_zone: str, now: datetime) -> str:
    return f"school_year_{get_current_school_year(time_zone, now)}"
