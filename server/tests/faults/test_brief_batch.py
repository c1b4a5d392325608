"""A batch of briefs meets a refusing relay, a killed worker and dropped connections."""

from collections import Counter
from functools import partial

from sqlalchemy import func, select

from gatepost.briefs.models import Brief
from gatepost.worker import CONCURRENCY_BY_QUEUE
from tests.factories import create_child, create_family
from tests.faults.due_briefs import schedule_due_brief
from tests.faults.supervision import drop_database_connections, restart_process, wait_until
from tests.sources.samples import count_rows

FAMILY_COUNT = 300
SENDER_COUNT = CONCURRENCY_BY_QUEUE["briefs"]
REPLIES_BETWEEN_FAULTS = 40
RELAY_REFUSALS = [
    "421 4.3.2 Shutting down",
    "451 4.3.0 Try again later",
    "550 5.4.5 Sending quota exceeded",
    "554 5.7.1 Relay access denied",
]


def count_briefs(session, email_status):
    return session.scalar(select(func.count()).where(Brief.email_status == email_status))


def interrupt_sends(deployment, session, relay, inject_fault):
    """Call `inject_fault` once every sender awaits a reply. Return the messages in flight."""
    reply_count = relay.max_reply_count

    def are_answered_sends_committed():
        recipients = {message["To"] for message in relay.messages[:reply_count]}
        return count_briefs(session, "sent") == len(recipients)

    wait_until(deployment, lambda: len(relay.messages) == reply_count + SENDER_COUNT)
    wait_until(deployment, are_answered_sends_committed)
    inject_fault()
    messages_in_flight = relay.messages[reply_count:]
    relay.max_reply_count = len(relay.messages) + REPLIES_BETWEEN_FAULTS
    return messages_in_flight


def test_no_brief_is_lost_and_only_interrupted_sends_repeat(deployment, session, relay):
    for _ in range(FAMILY_COUNT):
        family = create_family(session)
        schedule_due_brief(session, family, [create_child(session, family).id])
    kill_worker = partial(restart_process, deployment, "briefs")
    drop_connections = partial(drop_database_connections, session)
    relay.pending_refusals = RELAY_REFUSALS * FAMILY_COUNT
    relay.max_reply_count = 0

    with deployment.run_processes(["briefs"]):
        # These two faults interrupt the building of briefs, and the rest their sending.
        wait_until(deployment, lambda: count_rows(session, Brief) > 0)
        drop_connections()
        kill_worker()
        relay.pending_refusals = RELAY_REFUSALS * 25
        interrupted_messages = [
            message
            for inject_fault in [kill_worker, drop_connections] * 2
            for message in interrupt_sends(deployment, session, relay, inject_fault)
        ]
        relay.max_reply_count = float("inf")
        wait_until(deployment, lambda: count_rows(session, Brief) >= FAMILY_COUNT)
        wait_until(deployment, lambda: count_briefs(session, "pending") == 0)

    send_counts = Counter(message["Message-ID"] for message in relay.messages)
    repeat_counts = send_counts - Counter(send_counts.keys())
    assert len({message["To"] for message in relay.messages}) == FAMILY_COUNT
    assert len(send_counts) == count_rows(session, Brief) == FAMILY_COUNT
    assert repeat_counts <= Counter(message["Message-ID"] for message in interrupted_messages)
