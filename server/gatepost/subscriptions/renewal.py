"""Keeps stored subscriptions synchronised with Billing and the clock."""

import logging
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from gatepost.families.models import Family
from gatepost.families.revision import begin_family_write
from gatepost.runtime import Runtime
from gatepost.services import Billing, BillingStatus, PermanentServiceError, TemporaryServiceError
from gatepost.subscriptions.models import Subscription
from gatepost.subscriptions.notices import (
    end_subscription_notices,
    publish_expired_notice,
    publish_trial_ending_notice,
)
from gatepost.subscriptions.status import get_effective_state, start_trial

logger = logging.getLogger(__name__)

TRIAL_WARNING_PERIOD = timedelta(days=3)
# A store keeps retrying a failed renewal, so an expired subscription can become active again.
RENEWAL_RETRY_PERIOD = timedelta(days=60)


def store_billing_status(
    session: Session, family: Family, status: BillingStatus, now: datetime
) -> Subscription:
    """Store `status` and update the notices. State "none" leaves the stored state to the clock."""
    start_trial(session, family, now)
    subscription = session.get_one(Subscription, family.owner_id)
    if status.state != "none":
        subscription.state = status.state
        subscription.trial_ends_at = status.trial_ends_at or subscription.trial_ends_at
        subscription.renews_at = status.renews_at
    subscription.state = get_effective_state(subscription, now)

    trial_ends_at = subscription.trial_ends_at if subscription.state == "trial" else None
    if subscription.state == "expired":
        publish_expired_notice(session, family.id, now)
    elif trial_ends_at and trial_ends_at <= now + TRIAL_WARNING_PERIOD:
        publish_trial_ending_notice(session, family, trial_ends_at, now)
    else:
        end_subscription_notices(session, family.id, now)
    return subscription


def review_due_subscriptions(runtime: Runtime) -> None:
    """Refresh each subscription that is near or past its end, one transaction per family."""
    billing = runtime.services.billing
    if billing is None:
        return
    now = runtime.get_current_time()
    with runtime.begin_transaction() as session:
        due_families = _list_due_families(session, now)
    for due_family in due_families:
        status = _fetch_status(billing, due_family.owner_id)
        with runtime.begin_transaction() as session:
            family = begin_family_write(session, due_family.id)
            if family and family.owner_id == due_family.owner_id:
                store_billing_status(session, family, status, now)


def _list_due_families(session: Session, now: datetime) -> list[Family]:
    is_due = or_(
        # The family was created before Billing was configured.
        Subscription.user_id.is_(None),
        (Subscription.state == "trial")
        & (Subscription.trial_ends_at <= now + TRIAL_WARNING_PERIOD),
        (Subscription.state == "active") & (Subscription.renews_at <= now),
        (Subscription.state == "expired") & (Subscription.renews_at > now - RENEWAL_RETRY_PERIOD),
    )
    query = select(Family).outerjoin(Subscription, Subscription.user_id == Family.owner_id)
    return list(session.scalars(query.where(is_due)))


def _fetch_status(billing: Billing, user_id: UUID) -> BillingStatus:
    try:
        return billing.get_status(user_id)
    except (PermanentServiceError, TemporaryServiceError) as error:
        logger.warning("Billing.get_status failed: user_id=%s error=%s", user_id, error)
        return BillingStatus("none")
