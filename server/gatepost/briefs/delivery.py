"""Sends stored briefs.

Each attempt on one channel is one transaction that holds the brief's row lock. A crash releases
the lock and leaves the channel pending, so only a send interrupted in flight can repeat.
"""

import datetime as dt
import logging

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, defer

from gatepost.accounts.models import User
from gatepost.briefs.brief_mail import build_brief_mail
from gatepost.briefs.models import Brief
from gatepost.briefs.push import push_brief
from gatepost.briefs.quiet_hours import postpone_past_quiet_hours
from gatepost.families.models import BriefChannel, Family, Member
from gatepost.runtime import Runtime
from gatepost.services import PermanentServiceError, TemporaryServiceError

MAX_DELIVERY_DELAY = dt.timedelta(hours=3)
FIRST_RETRY_DELAY = dt.timedelta(seconds=5)
# The delay doubles this many times, to about five minutes.
MAX_DELAY_DOUBLING_COUNT = 6

CLAIM_QUERY = (
    select(Brief, User.email, Member.brief_channel, Family.time_zone)
    .join(Member, Member.user_id == Brief.user_id)
    .join(User, User.id == Brief.user_id)
    .join(Family, Family.id == Brief.family_id)
    .where(
        Brief.id
        == select(Brief.id)
        .where(Brief.next_attempt_at <= bindparam("now"))
        .order_by(Brief.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
        .correlate(None)
        .scalar_subquery()
    )
    .options(defer(Brief.item_ids), defer(Brief.task_ids))
)

logger = logging.getLogger(__name__)


def queue_delivery(brief: Brief, channel: BriefChannel, now: dt.datetime) -> None:
    if channel == "off" or _exceeds_max_delay(brief, now):
        return
    brief.push_status = "pending" if channel in ("notify", "both") else "skipped"
    brief.email_status = "pending" if channel in ("email", "both") else "skipped"
    brief.next_attempt_at = now


def deliver_next_brief(runtime: Runtime) -> bool:
    """Make one attempt on one channel of one due brief. Return False when none is due."""
    now = runtime.get_current_time()
    with runtime.begin_transaction() as session:
        row = session.execute(CLAIM_QUERY, {"now": now}).first()
        if row is None:
            return False
        brief, recipient, channel, time_zone = row
        is_alert = brief.slot == "urgent_alert"
        send_time = postpone_past_quiet_hours(now, time_zone) if is_alert else now
        if channel == "off" or _exceeds_max_delay(brief, send_time):
            _cancel_delivery(brief)
        elif send_time > now:
            brief.next_attempt_at = send_time
        elif brief.push_status == "pending":
            _attempt_push(runtime, session, brief)
        else:
            _attempt_email(runtime, brief, recipient, now)

        statuses = (brief.push_status, brief.email_status)
        if "sent" in statuses:
            brief.is_received = True
        if "pending" not in statuses:
            brief.next_attempt_at = None
    return True


def _exceeds_max_delay(brief: Brief, send_time: dt.datetime) -> bool:
    return send_time - brief.due_at > MAX_DELIVERY_DELAY


def _cancel_delivery(brief: Brief) -> None:
    logger.warning("brief delivery cancelled: brief_id=%s", brief.id)
    if brief.push_status == "pending":
        brief.push_status = "failed"
    if brief.email_status == "pending":
        brief.email_status = "failed"


def _attempt_push(runtime: Runtime, session: Session, brief: Brief) -> None:
    push_sender = runtime.services.push_sender
    if push_sender and push_brief(session, push_sender, brief):
        brief.push_status = "sent"
    else:
        brief.push_status = "failed"
        brief.email_status = "pending"


def _attempt_email(runtime: Runtime, brief: Brief, recipient: str, now: dt.datetime) -> None:
    brief.email_attempt_count += 1
    try:
        runtime.services.mail_sender.send_message(
            build_brief_mail(runtime.config, brief, recipient)
        )
    except PermanentServiceError as error:
        logger.warning("brief email refused: brief_id=%s: %s", brief.id, error)
        brief.email_status = "failed"
    except TemporaryServiceError as error:
        logger.warning("brief email deferred: brief_id=%s: %s", brief.id, error)
        _schedule_retry(brief, now)
    except Exception:
        # Left due, this brief would be claimed first by every job and block all others.
        logger.exception("brief email raised: brief_id=%s", brief.id)
        _schedule_retry(brief, now)
    else:
        brief.email_status = "sent"


def _schedule_retry(brief: Brief, now: dt.datetime) -> None:
    doubling_count = min(brief.email_attempt_count - 1, MAX_DELAY_DOUBLING_COUNT)
    brief.next_attempt_at = now + FIRST_RETRY_DELAY * 2**doubling_count
