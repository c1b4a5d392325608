"""Sends mail through the operator's SMTP relay."""

import re
import smtplib
import socket
import ssl
from contextlib import closing, suppress
from email.message import EmailMessage
from typing import cast

from gatepost.config import Config
from gatepost.services import PermanentServiceError, TemporaryServiceError

TIMEOUT_SECONDS = 10
AUTHENTICATION_REQUIRED = 530
ENHANCED_STATUS_CODE = re.compile(rb"\d\.\d+\.\d+")
# RFC 3463: mail system, routing and policy. They concern the relay, not the recipient.
RELAY_FAULT_CLASSES = ("5.3.", "5.4.", "5.7.")


class SmtpMailSender:
    def __init__(self, config: Config) -> None:
        self._config = config
        self._tls_context = ssl.create_default_context()
        # smtplib would otherwise resolve this name for every message.
        self._local_hostname = socket.getfqdn()

    def send_message(self, message: EmailMessage) -> None:
        try:
            self._transmit_message(message)
        except smtplib.SMTPRecipientsRefused as error:
            raise _create_refusal_error(*min(error.recipients.values())) from None
        except smtplib.SMTPDataError as error:
            raise _create_refusal_error(error.smtp_code, cast(bytes, error.smtp_error)) from None
        except OSError as error:
            raise TemporaryServiceError(f"SMTP delivery failed: {error!r}") from error

    def _transmit_message(self, message: EmailMessage) -> None:
        config = self._config
        with closing(self._open_connection()) as connection:
            if config.smtp_security == "starttls":
                connection.starttls(context=self._tls_context)
            if config.smtp_username:
                connection.login(config.smtp_username, config.smtp_password.get_secret_value())
            connection.send_message(message)
            # The relay has accepted the message. A failure raised now would cause a repeat.
            with suppress(OSError):
                connection.quit()

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._config.smtp_host, self._config.smtp_port
        if self._config.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                host, port, self._local_hostname, timeout=TIMEOUT_SECONDS, context=self._tls_context
            )
        return smtplib.SMTP(host, port, self._local_hostname, timeout=TIMEOUT_SECONDS)


def _create_refusal_error(reply_code: int, reply_text: bytes) -> Exception:
    """The error quotes only codes, because `reply_text` can hold the recipient's address."""
    match = ENHANCED_STATUS_CODE.match(reply_text)
    status = match[0].decode() if match else "none"
    is_relay_fault = reply_code == AUTHENTICATION_REQUIRED or status.startswith(RELAY_FAULT_CLASSES)
    is_permanent = reply_code >= 500 and not is_relay_fault
    error_type = PermanentServiceError if is_permanent else TemporaryServiceError
    return error_type(f"SMTP relay refused the message: reply_code={reply_code} status={status}")
