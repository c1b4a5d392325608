"""Delivers mail to an SMTP listener on the loopback interface."""

import re
import smtplib
from collections.abc import Sequence

ENVELOPE_SENDER = "sender@gatepost.example"
ACCEPTED_REPLY = "250 OK"
TIMEOUT_SECONDS = 60


def send_to_listener(port: int, recipients: Sequence[str], content: bytes) -> str:
    """Return ACCEPTED_REPLY, or the reply with which the listener refused `content`."""
    # smtplib sends bytes unchanged, and saved .eml files often have LF line endings.
    content = re.sub(rb"\r?\n", b"\r\n", content)
    with smtplib.SMTP("127.0.0.1", port, "localhost", TIMEOUT_SECONDS) as connection:
        try:
            connection.sendmail(ENVELOPE_SENDER, recipients, content)
        except smtplib.SMTPRecipientsRefused as error:
            return _format_reply(*next(iter(error.recipients.values())))
        except smtplib.SMTPResponseException as error:
            return _format_reply(error.smtp_code, error.smtp_error)
    return ACCEPTED_REPLY


def _format_reply(code: int, text: bytes | str) -> str:
    return f"{code} {text.decode() if isinstance(text, bytes) else text}"
