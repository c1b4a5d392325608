"""Decides whether the listener accepts mail for an envelope recipient."""

import logging
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.families.models import Family
from gatepost.families.revision import begin_family_write
from gatepost.ingest.smtp_replies import SmtpReply
from gatepost.notices.publishing import publish_family_notice
from gatepost.runtime import Runtime
from gatepost.sources.intake import MAX_DAILY_SOURCE_COUNT, is_daily_limit_reached
from gatepost.subscriptions.notices import publish_mail_refused_notice
from gatepost.subscriptions.status import is_subscription_expired

# A mistyped address is nearly a family's private one, so logs hold only its start.
LOGGED_LOCAL_PART_LENGTH = 4

logger = logging.getLogger(__name__)


def find_recipient_family(session: Session, address: str) -> Family | None:
    """`address` is in lower case, at the forward domain."""
    local_part = address.partition("@")[0]
    if not local_part.isprintable():
        return None
    return session.scalar(select(Family).where(Family.forward_local_part == local_part))


def check_recipient(runtime: Runtime, address: str) -> SmtpReply:
    """Return the reply to RCPT for the lower-case `address`. A refused family gets a notice."""
    local_part, _, domain = address.partition("@")
    if domain != runtime.config.forward_domain:
        logger.info("relay refused: domain=%r", domain)
        return SmtpReply.RELAY_DENIED

    now = runtime.get_current_time()
    with runtime.begin_transaction() as session:
        family = find_recipient_family(session, address)
        if family is None:
            logger.info("unknown recipient: prefix=%r", local_part[:LOGGED_LOCAL_PART_LENGTH])
            return SmtpReply.UNKNOWN_ADDRESS
        if is_subscription_expired(session, family.id, runtime.services.billing, now):
            reply, publish_refusal = SmtpReply.SUBSCRIPTION_EXPIRED, publish_mail_refused_notice
        elif is_daily_limit_reached(session, family, now):
            reply, publish_refusal = SmtpReply.DAILY_LIMIT, publish_daily_limit_notice
        else:
            return SmtpReply.ACCEPTED
        logger.info("recipient refused: family_id=%s reason=%s", family.id, reply.name)
        if begin_family_write(session, family.id):
            publish_refusal(session, family.id, now)
        return reply


def publish_daily_limit_notice(session: Session, family_id: UUID, now: datetime) -> None:
    publish_family_notice(
        session,
        family_id,
        key="daily_source_limit",
        title="Some emails haven't come through",
        body=(
            f"You reached the limit of {MAX_DAILY_SOURCE_COUNT} messages a day, so check your own "
            "inbox. Your mail provider should resend the rest tomorrow. Forward only school mail."
        ),
        now=now,
        duration=timedelta(days=1),
    )
