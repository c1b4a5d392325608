import email.policy
import ssl
from contextlib import ExitStack

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from dev.config import create_dev_config
from dev.ports import find_free_ports
from gatepost.adapters.smtp_sender import SmtpMailSender
from gatepost.mail.builder import MailContent, build_mail
from gatepost.services import PermanentServiceError, TemporaryServiceError
from tests.factories import NOW

DISCONNECT = "disconnect"


class ScriptedRelay:
    """Accepts each SMTP command, unless `replies` holds another reply or `DISCONNECT` for it."""

    def __init__(self):
        self.replies = {}
        self.recipients = []
        self.messages = []
        # For each message, the server side of its connection.
        self.connections = []
        self.max_messages_per_connection = float("inf")

    def get_reply(self, server, command, default="250 OK"):
        if self.replies.get(command) == DISCONNECT:
            server.transport.abort()
        return self.replies.get(command, default)

    async def handle_NOOP(self, server, _session, _envelope, _argument):
        return self.get_reply(server, "NOOP")

    async def handle_MAIL(self, server, _session, envelope, address, _options):
        if self.connections.count(server) >= self.max_messages_per_connection:
            return "421 4.4.2 Too many messages on this connection"
        envelope.mail_from = address
        return "250 OK"

    async def handle_RCPT(self, server, _session, envelope, address, _options):
        envelope.rcpt_tos.append(address)
        return self.get_reply(server, "RCPT")

    async def handle_DATA(self, server, _session, envelope):
        self.recipients += envelope.rcpt_tos
        self.connections.append(server)
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return self.get_reply(server, "DATA")


def check_credentials(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials.password == b"correct", handled=False)


@pytest.fixture
def relay():
    return ScriptedRelay()


@pytest.fixture
def trusted_authority(monkeypatch):
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield authority


@pytest.fixture
def create_sender(relay):
    """Return a function that starts `relay` on a loopback port and returns a sender for it."""

    def create_relay_sender(security="none", certificate=None, password=None):
        [port] = find_free_ports(1)
        options = {"authenticator": check_credentials, "ready_timeout": 60}
        if certificate:
            context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
            certificate.configure_cert(context)
            options["ssl_context" if security == "tls" else "tls_context"] = context
        controller = Controller(relay, hostname="127.0.0.1", port=port, **options)
        controller.start()
        exit_stack.callback(controller.stop)

        config = create_dev_config("postgresql:///unused", catcher_port=port)
        config.smtp_security = security
        if password:
            config.smtp_username, config.smtp_password = "gatepost", SecretStr(password)
        return SmtpMailSender(config)

    with ExitStack() as exit_stack:
        yield create_relay_sender


@pytest.fixture
def send_mail(create_sender):
    """Return a function that sends one mail with a new sender."""

    def send_through_relay(security="none", certificate=None, password=None, heading="Heading"):
        create_sender(security, certificate, password).send_message(create_message(heading))

    return send_through_relay


@pytest.fixture
def connected_sender(create_sender):
    """A sender that has sent one mail."""
    sender = create_sender()
    sender.send_message(create_message())
    return sender


def create_message(heading="Heading"):
    config = create_dev_config("postgresql:///unused")
    return build_mail(config, "sam@example.org", MailContent("Subject", heading), NOW)


@pytest.mark.parametrize("command", ["RCPT", "DATA"])
@pytest.mark.parametrize(
    ("reply", "expected_type"),
    [
        ("451 Try later", TemporaryServiceError),
        ("550 Refused", PermanentServiceError),
        ("550 5.1.1 No such user", PermanentServiceError),
        ("530 Authentication required", TemporaryServiceError),
        ("550 5.4.5 Sending quota exceeded", TemporaryServiceError),
        ("554 5.7.1 Relay access denied", TemporaryServiceError),
        (DISCONNECT, TemporaryServiceError),
    ],
)
def test_failure_is_classified(relay, send_mail, command, reply, expected_type):
    relay.replies[command] = reply

    with pytest.raises(expected_type):
        send_mail()


def test_next_mail_reuses_the_connection(relay, connected_sender):
    connected_sender.send_message(create_message())

    first_connection, second_connection = relay.connections
    assert second_connection is first_connection


@pytest.mark.parametrize("reply", ["421 Idle for too long", DISCONNECT])
def test_connection_that_the_relay_has_ended_is_replaced(relay, connected_sender, reply):
    relay.replies["NOOP"] = reply

    connected_sender.send_message(create_message())

    assert len(set(relay.connections)) == len(relay.messages) == 2


def test_connection_at_the_relays_message_limit_is_replaced(relay, connected_sender):
    relay.max_messages_per_connection = 1

    connected_sender.send_message(create_message())

    assert len(set(relay.connections)) == len(relay.messages) == 2


def test_connection_past_the_idle_timeout_is_replaced(relay, connected_sender, monkeypatch):
    monkeypatch.setattr("gatepost.adapters.smtp_sender.IDLE_TIMEOUT_SECONDS", 0)

    connected_sender.send_message(create_message())

    assert len(set(relay.connections)) == len(relay.messages) == 2


def test_mail_with_no_reply_on_a_reused_connection_is_not_repeated(relay, connected_sender):
    relay.replies["DATA"] = DISCONNECT

    with pytest.raises(TemporaryServiceError):
        connected_sender.send_message(create_message())

    assert len(relay.messages) == 2


def test_refusal_does_not_affect_the_next_mail(relay, connected_sender):
    relay.replies["RCPT"] = "550 5.1.1 No such user"
    with pytest.raises(PermanentServiceError):
        connected_sender.send_message(create_message())
    relay.replies.clear()

    connected_sender.send_message(create_message())

    assert relay.recipients == ["sam@example.org"] * 2


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_trusted_certificate_is_accepted(relay, send_mail, trusted_authority, security):
    send_mail(security, trusted_authority.issue_cert("127.0.0.1"))

    assert relay.recipients == ["sam@example.org"]


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_untrusted_certificate_is_refused(send_mail, security):
    with pytest.raises(TemporaryServiceError, match="CERTIFICATE_VERIFY_FAILED"):
        send_mail(security, trustme.CA().issue_cert("127.0.0.1"))


def test_certificate_for_another_host_is_refused(send_mail, trusted_authority):
    with pytest.raises(TemporaryServiceError, match="mismatch"):
        send_mail("starttls", trusted_authority.issue_cert("other.example"))


def test_relay_without_starttls_receives_nothing(relay, send_mail):
    with pytest.raises(TemporaryServiceError):
        send_mail("starttls")

    assert relay.recipients == []


def test_credentials_are_sent(relay, send_mail, trusted_authority):
    send_mail("starttls", trusted_authority.issue_cert("127.0.0.1"), password="correct")

    assert relay.recipients == ["sam@example.org"]


def test_wrong_password_is_temporary(send_mail, trusted_authority):
    with pytest.raises(TemporaryServiceError, match="535"):
        send_mail("starttls", trusted_authority.issue_cert("127.0.0.1"), password="wrong")


@pytest.mark.parametrize(
    "heading",
    [
        pytest.param("From Seed to Plate", id="start of a line"),
        pytest.param("a" * 74 + " From Seed to Plate", id="after a soft line break"),
    ],
)
def test_word_from_arrives_unchanged(relay, send_mail, heading):
    send_mail(heading=heading)

    [message] = relay.messages
    assert message.get_body(("plain",)).get_content().strip() == heading
