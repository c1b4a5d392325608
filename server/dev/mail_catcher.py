"""An SMTP server that prints and keeps outgoing mail instead of delivering it.

Mail for the forward domain is the exception: it goes on to the development SMTP listener.
"""

import asyncio
import email.policy
from collections import deque
from dataclasses import dataclass
from email.message import EmailMessage
from email.parser import BytesParser

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.smtp_client import send_to_listener
from gatepost.config import Config

MAX_MAIL_COUNT = 200


@dataclass(frozen=True)
class CaughtMail:
    recipients: list[str]
    subject: str
    text: str
    html: str


class MailCatcher:
    def __init__(self, config: Config) -> None:
        self._config = config
        # Newest first.
        self.mails: deque[CaughtMail] = deque(maxlen=MAX_MAIL_COUNT)
        self.controller = Controller(
            self, hostname="127.0.0.1", port=config.smtp_port, ready_timeout=60
        )

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:
        content = envelope.original_content or b""
        domains = {address.rpartition("@")[2] for address in envelope.rcpt_tos}
        if domains == {self._config.forward_domain}:
            return await asyncio.to_thread(
                send_to_listener, self._config.listener_port, envelope.rcpt_tos, content
            )
        message = BytesParser(EmailMessage, policy=email.policy.default).parsebytes(content)
        mail = CaughtMail(
            recipients=envelope.rcpt_tos,
            subject=str(message["Subject"]),
            text=_get_body(message, "plain"),
            html=_get_body(message, "html"),
        )
        self.mails.appendleft(mail)
        print(f"\nMail to {', '.join(mail.recipients)}: {mail.subject}\n{mail.text}", flush=True)
        return "250 OK"


def _get_body(message: EmailMessage, subtype: str) -> str:
    part = message.get_body((subtype,))
    return "" if part is None else str(part.get_content())
