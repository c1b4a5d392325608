"""The state of a family's forwarding address, as Forwarding help shows it."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from sqlalchemy.orm import Session

from gatepost.config import Config
from gatepost.families.lifecycle import get_forward_address
from gatepost.families.models import Family
from gatepost.forwarding.models import ForwardingState, ForwardingTestStatus
from gatepost.local_time import convert_to_local

# Gmail reports no confirmation, so its link is shown for a fixed time.
CONFIRMATION_LIFETIME = timedelta(days=7)
TEST_TIMEOUT = timedelta(minutes=2)
TEST_RESULT_LIFETIME = timedelta(hours=1)


@dataclass(frozen=True)
class ForwardingStatus:
    address: str
    last_received_date: date | None = None
    last_received_time: time | None = None
    confirmation_url: str | None = None
    test_status: ForwardingTestStatus = "none"


def find_forwarding_state(session: Session, family: Family) -> ForwardingState | None:
    return session.get(ForwardingState, (family.id, family.forward_local_part))


def get_or_create_forwarding_state(session: Session, family: Family) -> ForwardingState:
    """The caller must hold the family's lock."""
    state = find_forwarding_state(session, family)
    if state is None:
        state = ForwardingState(family_id=family.id, local_part=family.forward_local_part)
        session.add(state)
    return state


def get_test_status(state: ForwardingState, now: datetime) -> ForwardingTestStatus:
    if state.test_started_at is None or now - state.test_started_at > TEST_RESULT_LIFETIME:
        return "none"
    if state.test_status == "waiting" and now - state.test_started_at > TEST_TIMEOUT:
        return "failed"
    return state.test_status


def get_forwarding_status(
    session: Session, family: Family, config: Config, now: datetime
) -> ForwardingStatus:
    address = get_forward_address(family, config)
    state = find_forwarding_state(session, family)
    if state is None:
        return ForwardingStatus(address)
    received_at = state.last_received_at
    local_received_at = convert_to_local(received_at, family.time_zone) if received_at else None
    is_confirmation_current = (
        state.confirmation_received_at is not None
        and now - state.confirmation_received_at < CONFIRMATION_LIFETIME
    )
    return ForwardingStatus(
        address=address,
        last_received_date=local_received_at.date() if local_received_at else None,
        last_received_time=local_received_at.time() if local_received_at else None,
        confirmation_url=state.confirmation_url if is_confirmation_current else None,
        test_status=get_test_status(state, now),
    )
