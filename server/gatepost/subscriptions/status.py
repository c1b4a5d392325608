"""The state of the subscription that covers a family."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from gatepost.families.models import Family
from gatepost.services import Billing, SubscriptionState
from gatepost.subscriptions.models import Subscription

TRIAL_DURATION = timedelta(days=14)
# How long a paid subscription stays active past `renews_at` while Billing has not answered.
RENEWAL_GRACE_PERIOD = timedelta(days=3)

EXPIRED_MESSAGE = (
    "Subscribe to add new messages. Today, your tasks and your briefs carry on as they are."
)


def start_trial(session: Session, family: Family, now: datetime) -> None:
    """Do nothing if the family's owner has ever had a trial or a subscription."""
    session.execute(
        insert(Subscription)
        .values(user_id=family.owner_id, state="trial", trial_ends_at=now + TRIAL_DURATION)
        .on_conflict_do_nothing()
    )


def find_subscription(session: Session, family_id: UUID) -> Subscription | None:
    return session.scalar(
        select(Subscription)
        .join(Family, Family.owner_id == Subscription.user_id)
        .where(Family.id == family_id)
    )


def get_effective_state(subscription: Subscription, now: datetime) -> SubscriptionState:
    """Return the stored state, or "expired" once `now` has passed its end."""
    ends_at = None
    if subscription.state == "trial":
        ends_at = subscription.trial_ends_at
    elif subscription.state == "active" and subscription.renews_at:
        ends_at = subscription.renews_at + RENEWAL_GRACE_PERIOD
    return "expired" if ends_at and ends_at <= now else subscription.state


def is_subscription_expired(
    session: Session, family_id: UUID, billing: Billing | None, now: datetime
) -> bool:
    """Always False when `billing` is None, since nobody could subscribe."""
    subscription = find_subscription(session, family_id) if billing else None
    return subscription is not None and get_effective_state(subscription, now) == "expired"
