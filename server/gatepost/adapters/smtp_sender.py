"""Sends mail through the operator's SMTP relay."""

import queue
import re
import smtplib
import socket
import ssl
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from email.message import EmailMessage
from typing import cast

from gatepost.config import Config
from gatepost.services import PermanentServiceError, TemporaryServiceError

TIMEOUT_SECONDS = 10
# A firewall may drop a connection that is idle for longer, and a send would wait for its timeout.
IDLE_TIMEOUT_SECONDS = 5
ACTION_COMPLETED = 250
AUTHENTICATION_REQUIRED = 530
ENHANCED_STATUS_CODE = re.compile(rb"\d\.\d+\.\d+")
# RFC 3463: mail system, routing and policy. They concern the relay, not the recipient.
RELAY_FAULT_CLASSES = ("5.3.", "5.4.", "5.7.")


class SmtpMailSender:
    """Thread-safe. Reuses connections, which saves a TLS handshake and a login for each mail."""

    def __init__(self, config: Config) -> None:
        self._config = config
        self._tls_context = ssl.create_default_context()
        # smtplib would otherwise resolve this name for every message.
        self._local_hostname = socket.getfqdn()
        # Each connection with the `time.monotonic` value at the end of its last send.
        self._idle_connections: queue.SimpleQueue[tuple[smtplib.SMTP, float]] = queue.SimpleQueue()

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
        if connection := self._take_idle_connection():
            # A relay that limits the messages of one connection refuses MAIL, before any content.
            with suppress(smtplib.SMTPSenderRefused):
                self._send_and_release(connection, message)
                return
        self._send_and_release(self._open_session(), message)

    def _send_and_release(self, connection: smtplib.SMTP, message: EmailMessage) -> None:
        with _close_on_error(connection):
            connection.send_message(message)
        self._idle_connections.put((connection, time.monotonic()))

    def _take_idle_connection(self) -> smtplib.SMTP | None:
        """Return a recently used connection that still answers, and close any that does not."""
        while True:
            try:
                connection, release_time = self._idle_connections.get_nowait()
            except queue.Empty:
                return None
            if time.monotonic() - release_time < IDLE_TIMEOUT_SECONDS and _is_alive(connection):
                return connection
            connection.close()

    def _open_session(self) -> smtplib.SMTP:
        """Return a new connection, encrypted and authenticated as configured."""
        config = self._config
        connection = self._open_connection()
        with _close_on_error(connection):
            if config.smtp_security == "starttls":
                connection.starttls(context=self._tls_context)
            if config.smtp_username:
                connection.login(config.smtp_username, config.smtp_password.get_secret_value())
        return connection

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._config.smtp_host, self._config.smtp_port
        if self._config.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                host, port, self._local_hostname, timeout=TIMEOUT_SECONDS, context=self._tls_context
            )
        return smtplib.SMTP(host, port, self._local_hostname, timeout=TIMEOUT_SECONDS)


@contextmanager
def _close_on_error(connection: smtplib.SMTP) -> Iterator[None]:
    try:
        yield
    except Exception:
        connection.close()
        raise


def _is_alive(connection: smtplib.SMTP) -> bool:
    """Ask before sending: a disconnect during a send does not show whether the mail arrived."""
    try:
        return connection.noop()[0] == ACTION_COMPLETED
    except OSError:
        return False


def _create_refusal_error(reply_code: int, reply_text: bytes) -> Exception:
    """The error quotes only codes, because `reply_text` can hold the recipient's address."""
    match = ENHANCED_STATUS_CODE.match(reply_text)
    status = match[0].decode() if match else "none"
    is_relay_fault = reply_code == AUTHENTICATION_REQUIRED or status.startswith(RELAY_FAULT_CLASSES)
    is_permanent = reply_code >= 500 and not is_relay_fault
    error_type = PermanentServiceError if is_permanent else TemporaryServiceError
    return error_type(f"SMTP relay refused the message: reply_code={reply_code} status={status}")
