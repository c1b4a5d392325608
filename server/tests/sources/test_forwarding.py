import pytest

from dev.mail_catcher import MailCatcher
from gatepost.adapters.smtp_sender import SmtpMailSender
from gatepost.services import PermanentServiceError
from tests.sources.samples import SENDER, create_mail, list_sources

CONFIRMATION_URL = "https://mail-settings.google.com/mail/vf-token"
CONFIRMATION_MAIL = create_mail(CONFIRMATION_URL, From="forwarding-noreply@google.com")


def get_forwarding(client):
    return client.get("/forwarding").json


@pytest.fixture
def send_test(client, run_pending_jobs):
    def request_and_send_test():
        client.post("/forwarding/test")
        run_pending_jobs()

    return request_and_send_test


@pytest.fixture
def mail_catcher(config, smtp_client):
    catcher = MailCatcher(config)
    catcher.controller.start()
    yield catcher
    catcher.controller.stop()


def test_new_address_has_received_nothing(client, address):
    assert get_forwarding(client) == {
        "address": address,
        "lastReceivedDate": None,
        "lastReceivedTime": None,
        "confirmationUrl": None,
        "testStatus": "none",
    }


def test_last_received_time_outlives_the_source(client, smtp_client, address):
    smtp_client.sendmail(SENDER, address, create_mail())
    client.delete(f"/sources/{list_sources(client)[0]['id']}")

    status = get_forwarding(client)

    assert (status["lastReceivedDate"], status["lastReceivedTime"]) == ("2027-03-01", "09:00")


def test_gmail_confirmation_shows_its_link_and_makes_no_source(client, smtp_client, address):
    smtp_client.sendmail(SENDER, address, CONFIRMATION_MAIL)

    assert get_forwarding(client)["confirmationUrl"] == CONFIRMATION_URL
    assert list_sources(client) == []


def test_confirmation_link_expires(client, smtp_client, address, clock):
    smtp_client.sendmail(SENDER, address, CONFIRMATION_MAIL)
    clock.advance_time(days=7)

    assert get_forwarding(client)["confirmationUrl"] is None


def test_replaced_address_drops_the_confirmation(client, smtp_client, address, session, family):
    smtp_client.sendmail(SENDER, address, CONFIRMATION_MAIL)
    family.forward_local_part = "replaced"
    session.commit()

    assert get_forwarding(client)["confirmationUrl"] is None


@pytest.mark.usefixtures("mail_catcher")
def test_test_mail_arrives_through_the_relay_and_makes_no_source(
    client, config, mail_sender, send_test
):
    send_test()
    assert get_forwarding(client)["testStatus"] == "waiting"

    SmtpMailSender(config).send_message(mail_sender.messages[0])

    assert get_forwarding(client)["testStatus"] == "received"
    assert list_sources(client) == []


def test_second_request_sends_nothing_while_a_test_is_waiting(mail_sender, send_test):
    send_test()
    send_test()

    assert len(mail_sender.messages) == 1


def test_test_that_never_arrives_fails(client, clock, send_test):
    send_test()
    clock.advance_time(minutes=3)

    assert get_forwarding(client)["testStatus"] == "failed"


def test_test_that_the_relay_refuses_fails(client, mail_sender, send_test):
    mail_sender.error = PermanentServiceError()
    send_test()

    assert get_forwarding(client)["testStatus"] == "failed"


def test_late_mail_of_an_earlier_test_is_ignored(
    client, clock, mail_sender, smtp_client, send_test
):
    send_test()
    clock.advance_time(minutes=3)
    send_test()

    smtp_client.send_message(mail_sender.messages[0])

    assert get_forwarding(client)["testStatus"] == "waiting"
    assert list_sources(client) == []
