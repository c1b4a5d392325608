"""The SMTP server that receives forwarded mail. It stores mail, and never relays any."""

import asyncio
import logging
import signal
import socket
import ssl
from collections.abc import Callable, Iterator
from contextlib import contextmanager

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from gatepost.config import Config
from gatepost.documents.limits import MAX_MAIL_BYTES
from gatepost.ingest.smtp_delivery import deliver_mail
from gatepost.ingest.smtp_recipients import check_recipient
from gatepost.ingest.smtp_replies import SmtpReply
from gatepost.runtime import Runtime

# The minimum that RFC 5321 section 4.5.3.1.8 requires.
MAX_RECIPIENT_COUNT = 100
STARTUP_TIMEOUT_SECONDS = 60
STOP_SIGNALS = {signal.SIGINT, signal.SIGTERM}

logger = logging.getLogger(__name__)


class ListenerStartError(Exception):
    """The message names the settings with which the listener cannot start."""


class InboundMailHandler:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime

    async def handle_EHLO(
        self,
        _server: SMTP,
        session: Session,
        _envelope: Envelope,
        hostname: str,
        replies: list[str],
    ) -> list[str]:
        """A sender that sees AUTH may add `AUTH=<>` to MAIL, which aiosmtpd answers with 555."""
        session.host_name = hostname
        return [reply for reply in replies if not reply.startswith("250-AUTH")]

    async def handle_RCPT(
        self, _server: SMTP, _session: Session, envelope: Envelope, address: str, _options: object
    ) -> str:
        if len(envelope.rcpt_tos) >= MAX_RECIPIENT_COUNT:
            return SmtpReply.TOO_MANY_RECIPIENTS
        address = address.lower()
        reply = await self._run_in_thread(lambda: check_recipient(self._runtime, address))
        if reply == SmtpReply.ACCEPTED:
            envelope.rcpt_tos.append(address)
        return reply

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:
        return await self._run_in_thread(
            lambda: deliver_mail(self._runtime, envelope.rcpt_tos, envelope.original_content or b"")
        )

    async def handle_exception(self, error: Exception) -> str:
        """Replace aiosmtpd's reply, a permanent 500 that quotes the exception."""
        logger.error("SMTP command failed", exc_info=error)
        return SmtpReply.INTERNAL_ERROR

    async def _run_in_thread(self, compute_reply: Callable[[], SmtpReply]) -> str:
        try:
            return await asyncio.to_thread(compute_reply)
        except Exception as error:
            # An exception that leaves handle_DATA would skip the reset of the envelope.
            return await self.handle_exception(error)


class LongLineSmtp(SMTP):
    # Real senders exceed the 1,000 bytes that RFC 5321 allows a line.
    line_length_limit = MAX_MAIL_BYTES


class InboundMailController(Controller):
    def factory(self) -> SMTP:
        return LongLineSmtp(self.handler, **self.SMTP_kwargs)


@contextmanager
def open_listener(runtime: Runtime) -> Iterator[None]:
    """Accept mail on a background thread until the block ends."""
    config = runtime.config
    _require_free_port(config)
    controller = InboundMailController(
        InboundMailHandler(runtime),
        hostname=config.listener_host,
        port=config.listener_port,
        ready_timeout=STARTUP_TIMEOUT_SECONDS,
        server_hostname=config.forward_domain,
        ident="Gatepost",
        data_size_limit=MAX_MAIL_BYTES,
        tls_context=_create_tls_context(config),
        auth_exclude_mechanism=["LOGIN", "PLAIN"],
    )
    controller.start()
    try:
        yield
    finally:
        controller.stop()


def run_listener(runtime: Runtime) -> None:
    """Accept mail until SIGINT or SIGTERM."""
    signal.pthread_sigmask(signal.SIG_BLOCK, STOP_SIGNALS)
    with open_listener(runtime):
        signal.sigwait(STOP_SIGNALS)


def _require_free_port(config: Config) -> None:
    """aiosmtpd reports a failed bind only after STARTUP_TIMEOUT_SECONDS."""
    host, port = config.listener_host, config.listener_port
    try:
        address_family, *_, address = socket.getaddrinfo(host, port, type=socket.SOCK_STREAM)[0]
        with socket.socket(address_family) as server_socket:
            server_socket.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
            server_socket.bind(address)
    except OSError as error:
        message = f"Cannot bind LISTENER_HOST={host} LISTENER_PORT={port}: {error}"
        raise ListenerStartError(message) from error


def _create_tls_context(config: Config) -> ssl.SSLContext | None:
    if config.listener_tls_certificate is None:
        return None
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    try:
        context.load_cert_chain(config.listener_tls_certificate, config.listener_tls_key)
    except OSError as error:
        message = f"Cannot load LISTENER_TLS_CERTIFICATE and LISTENER_TLS_KEY: {error}"
        raise ListenerStartError(message) from error
    return context
