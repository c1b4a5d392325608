"""Stores a received mail for each of its recipients."""

import logging
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.orm import Session

from gatepost.documents.mail.confirmation import find_gmail_confirmation_link
from gatepost.documents.mail.summary import summarise_mail
from gatepost.documents.model import InputFile
from gatepost.families.models import Family
from gatepost.families.revision import begin_family_write
from gatepost.forwarding.probe import find_test_id, finish_test
from gatepost.forwarding.status import get_or_create_forwarding_state
from gatepost.ingest.smtp_recipients import find_recipient_family, publish_daily_limit_notice
from gatepost.ingest.smtp_replies import SmtpReply
from gatepost.runtime import Runtime
from gatepost.sources.intake import DailyLimitError, submit_source
from gatepost.sources.submission import Submission, compute_idempotency_key

MAIL_FILE_NAME = "Original email.eml"

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class InboundMail:
    """A mail with a `test_id` or a `confirmation_url` concerns forwarding, and makes no source."""

    submission: Submission
    test_id: str | None
    confirmation_url: str | None


def deliver_mail(runtime: Runtime, addresses: Sequence[str], content: bytes) -> SmtpReply:
    """Commit `content` for each of `addresses`, and return the one reply that DATA allows.

    Each family has its own transaction. When one fails, the sender repeats the whole envelope,
    and the idempotency key makes that a no-op for the others.
    """
    mail = _parse_mail(content)
    replies = {_deliver_to_address(runtime, address, mail) for address in addresses}
    if SmtpReply.DAILY_LIMIT in replies:
        return SmtpReply.DAILY_LIMIT
    return SmtpReply.ACCEPTED if SmtpReply.ACCEPTED in replies else SmtpReply.UNKNOWN_ADDRESS


def _parse_mail(content: bytes) -> InboundMail:
    summary = summarise_mail(content)
    # A sender that writes the empty id "<>" writes it in every mail.
    identity = (summary.message_id or "").strip("<> ").encode() or content
    submission = Submission(
        "email",
        files=(InputFile(MAIL_FILE_NAME, content),),
        idempotency_key=compute_idempotency_key(identity),
        mail_summary=summary,
    )
    return InboundMail(submission, find_test_id(content), find_gmail_confirmation_link(content))


def _deliver_to_address(runtime: Runtime, address: str, mail: InboundMail) -> SmtpReply:
    now = runtime.get_current_time()
    with runtime.begin_transaction() as session:
        family = find_recipient_family(session, address)
        # Since RCPT, the family may have been deleted or have reached its limit.
        if family is None or begin_family_write(session, family.id) is None:
            return SmtpReply.UNKNOWN_ADDRESS
        try:
            _store_mail(session, family, mail, now)
        except DailyLimitError:
            publish_daily_limit_notice(session, family.id, now)
            return SmtpReply.DAILY_LIMIT
    logger.info("mail accepted: family_id=%s", family.id)
    return SmtpReply.ACCEPTED


def _store_mail(session: Session, family: Family, mail: InboundMail, now: datetime) -> None:
    state = get_or_create_forwarding_state(session, family)
    if mail.test_id is not None:
        finish_test(session, family, mail.test_id, "received")
    elif mail.confirmation_url is not None:
        state.confirmation_url = mail.confirmation_url
        state.confirmation_received_at = now
    else:
        submit_source(session, family, mail.submission, now)
        state.last_received_at = now
