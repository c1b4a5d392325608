"""An SMTP server that prints and keeps outgoing mail instead of delivering it."""

import email.policy
from collections import deque
from dataclasses import dataclass
from email.message import EmailMessage
from email.parser import BytesParser

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

MAX_MAIL_COUNT = 200


@dataclass(frozen=True)
class CaughtMail:
    recipients: list[str]
    subject: str
    text: str
    html: str


class MailCatcher:
    def __init__(self, port: int) -> None:
        # Newest first.
        self.mails: deque[CaughtMail] = deque(maxlen=MAX_MAIL_COUNT)
        self.controller = Controller(self, hostname="127.0.0.1", port=port, ready_timeout=60)

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:
        parser = BytesParser(EmailMessage, policy=email.policy.default)
        message = parser.parsebytes(envelope.original_content or b"")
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
