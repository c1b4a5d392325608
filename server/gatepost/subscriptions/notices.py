"""In-app notices about the subscription."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from gatepost.families.models import Family
from gatepost.local_time import convert_to_local
from gatepost.notices.publishing import NoticeAction, end_family_notice, publish_family_notice
from gatepost.subscriptions.status import EXPIRED_MESSAGE

TRIAL_ENDING_KEY = "trial_ending"
EXPIRED_KEY = "subscription_expired"
MAIL_REFUSED_KEY = "mail_refused"
SUBSCRIPTION_ACTION = NoticeAction(label="See subscription", route="/account")


def publish_trial_ending_notice(
    session: Session, family: Family, trial_ends_at: datetime, now: datetime
) -> None:
    end_time = convert_to_local(trial_ends_at, family.time_zone)
    publish_family_notice(
        session,
        family.id,
        key=TRIAL_ENDING_KEY,
        title=f"Your free trial ends on {end_time.day} {end_time:%b}",
        body="Subscribe before then so that Gatepost keeps reading new messages.",
        now=now,
        duration=trial_ends_at - now,
        action=SUBSCRIPTION_ACTION,
    )


def publish_expired_notice(session: Session, family_id: UUID, now: datetime) -> None:
    publish_family_notice(
        session,
        family_id,
        key=EXPIRED_KEY,
        title="Gatepost has stopped reading new messages",
        body=EXPIRED_MESSAGE,
        now=now,
        action=SUBSCRIPTION_ACTION,
    )


def publish_mail_refused_notice(session: Session, family_id: UUID, now: datetime) -> None:
    publish_family_notice(
        session,
        family_id,
        key=MAIL_REFUSED_KEY,
        title="A forwarded email wasn’t read",
        body="The subscription has ended, so your briefs may be missing things. "
        "Subscribe, then forward the email again.",
        now=now,
        action=SUBSCRIPTION_ACTION,
    )


def end_subscription_notices(session: Session, family_id: UUID, now: datetime) -> None:
    for key in (TRIAL_ENDING_KEY, EXPIRED_KEY, MAIL_REFUSED_KEY):
        end_family_notice(session, family_id, key, now)
