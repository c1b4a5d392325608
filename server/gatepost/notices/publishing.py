"""Starts and ends the notices of one family. The caller holds the family's lock."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.notices.models import Notice

DEFAULT_DURATION = timedelta(days=14)


@dataclass(frozen=True)
class NoticeAction:
    label: str
    route: str


def publish_family_notice(
    session: Session,
    family_id: UUID,
    *,
    key: str,
    title: str,
    body: str,
    now: datetime,
    duration: timedelta = DEFAULT_DURATION,
    action: NoticeAction | None = None,
) -> None:
    """Publish a notice, unless the family has an active one with the same `key`."""
    if _find_active_notice(session, family_id, key, now):
        return
    session.add(
        Notice(
            family_id=family_id,
            key=key,
            title=title,
            body=body,
            action_label=action.label if action else None,
            action_route=action.route if action else None,
            active_from=now,
            active_to=now + duration,
        )
    )


def end_family_notice(session: Session, family_id: UUID, key: str, now: datetime) -> None:
    if notice := _find_active_notice(session, family_id, key, now):
        notice.active_to = now


def _find_active_notice(
    session: Session, family_id: UUID, key: str, now: datetime
) -> Notice | None:
    return session.scalar(
        select(Notice).where(
            Notice.family_id == family_id, Notice.key == key, Notice.active_to > now
        )
    )
