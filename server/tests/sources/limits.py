"""Puts a family in a state in which it can add no source."""

from datetime import timedelta

from gatepost.sources.intake import MAX_DAILY_SOURCE_COUNT
from gatepost.sources.models import Source
from gatepost.subscriptions.status import start_trial
from tests.factories import NOW


def reach_daily_limit(session, family, received_at=NOW):
    session.add_all(
        Source(family_id=family.id, kind="paste", status="done", received_at=received_at)
        for _ in range(MAX_DAILY_SOURCE_COUNT)
    )
    session.commit()


def expire_subscription(session, family):
    start_trial(session, family, NOW - timedelta(days=365))
    session.commit()
