"""The test mail, which travels through the outbound relay and back in through the listener."""

import logging
from datetime import datetime
from email.parser import BytesHeaderParser
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from gatepost.families.lifecycle import get_forward_address
from gatepost.families.models import Family
from gatepost.families.revision import begin_family_write
from gatepost.forwarding.models import ForwardingTestStatus
from gatepost.forwarding.status import (
    find_forwarding_state,
    get_or_create_forwarding_state,
    get_test_status,
)
from gatepost.mail.builder import MailContent, build_mail
from gatepost.runtime import Runtime
from gatepost.services import PermanentServiceError

# Some relays replace the Message-ID, so the test has a header of its own.
TEST_ID_HEADER = "X-Gatepost-Test-Id"
MAX_HEADER_BYTES = 64 * 1024
TEST_MAIL_CONTENT = MailContent(
    subject="Gatepost forwarding test",
    heading="Forwarding test",
    paragraphs=["This email checks that your forwarding address works."],
)

logger = logging.getLogger(__name__)


def start_test(session: Session, family: Family, now: datetime) -> bool:
    """Return False, and start none, while an earlier test is still waiting."""
    state = get_or_create_forwarding_state(session, family)
    if get_test_status(state, now) == "waiting":
        return False
    state.test_id = uuid4()
    state.test_status = "waiting"
    state.test_started_at = now
    return True


def finish_test(
    session: Session, family: Family, test_id: str, status: ForwardingTestStatus
) -> None:
    """Record `status`, unless `test_id` belongs to an earlier test."""
    state = find_forwarding_state(session, family)
    if state and str(state.test_id) == test_id:
        state.test_status = status


def find_test_id(mail_content: bytes) -> str | None:
    test_id = BytesHeaderParser().parsebytes(mail_content[:MAX_HEADER_BYTES])[TEST_ID_HEADER]
    return None if test_id is None else str(test_id).strip()


def send_test_mail(runtime: Runtime, family_id: UUID) -> None:
    with runtime.session_factory() as session:
        family = session.get(Family, family_id)
        state = find_forwarding_state(session, family) if family else None
    if family is None or state is None or state.test_status != "waiting":
        return
    test_id = str(state.test_id)
    address = get_forward_address(family, runtime.config)
    message = build_mail(runtime.config, address, TEST_MAIL_CONTENT, runtime.get_current_time())
    message[TEST_ID_HEADER] = test_id
    try:
        runtime.services.mail_sender.send_message(message)
    except PermanentServiceError as error:
        logger.warning("test mail refused: family_id=%s: %s", family_id, error)
        with runtime.begin_transaction() as session:
            if family := begin_family_write(session, family_id):
                finish_test(session, family, test_id, "failed")
