"""An SMTP relay that records mail, and can refuse it or withhold its reply."""

import asyncio
import email
import email.policy
from contextlib import contextmanager

from aiosmtpd.controller import Controller

from dev.ports import POLL_INTERVAL_SECONDS, find_free_ports


class MailRelay:
    def __init__(self):
        [self.port] = find_free_ports(1)
        self.messages = []
        # Each reply answers one RCPT command.
        self.pending_refusals = []
        # Messages past this count are recorded, and their senders wait until it is raised.
        self.max_reply_count = float("inf")

    def list_messages(self, recipient):
        return [message for message in self.messages if message["To"] == recipient]

    async def handle_RCPT(self, _server, _session, envelope, address, _options):
        if self.pending_refusals:
            return self.pending_refusals.pop()
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        message_number = len(self.messages)
        while message_number > self.max_reply_count:
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
        return "250 OK"


@contextmanager
def run_mail_relay():
    relay = MailRelay()
    controller = Controller(relay, hostname="127.0.0.1", port=relay.port, ready_timeout=60)
    controller.start()
    try:
        yield relay
    finally:
        controller.stop()
