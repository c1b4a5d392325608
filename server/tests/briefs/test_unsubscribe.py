from uuid import uuid4

import pytest

from tests.briefs.scheduling import TUESDAY, TUESDAY_MORNING, enable_push
from tests.factories import create_item

ONE_CLICK_FORM = {"List-Unsubscribe": "One-Click"}


@pytest.fixture
def receive_unsubscribe_url(session, family, run_scheduler, mail_sender):
    def send_brief():
        create_item(session, family, date=TUESDAY)
        run_scheduler(TUESDAY_MORNING)
        return mail_sender.messages[0]["List-Unsubscribe"].strip("<>")

    return send_brief


def get_channel(client):
    return client.get("/brief-settings").json["channel"]


def test_get_only_asks(app, client, receive_unsubscribe_url):
    response = app.test_client().get(receive_unsubscribe_url())

    assert '<form method="post"' in response.text
    assert get_channel(client) == "email"


@pytest.mark.parametrize(
    "content_type", ["application/x-www-form-urlencoded", "multipart/form-data"]
)
def test_post_without_credentials_stops_emails(app, client, receive_unsubscribe_url, content_type):
    url = receive_unsubscribe_url()

    response = app.test_client().post(url, data=ONE_CLICK_FORM, content_type=content_type)

    assert response.status_code == 200
    assert get_channel(client) == "off"


def test_repeated_post_keeps_working_notifications(app, client, receive_unsubscribe_url):
    enable_push(client, channel="both")
    url = receive_unsubscribe_url()

    for _ in range(2):
        app.test_client().post(url, data=ONE_CLICK_FORM)

    assert get_channel(client) == "notify"


def test_fallback_emails_can_be_stopped(app, client, receive_unsubscribe_url):
    client.patch("/brief-settings", json={"channel": "notify"})

    app.test_client().post(receive_unsubscribe_url(), data=ONE_CLICK_FORM)

    assert get_channel(client) == "off"


def test_wrong_key_changes_nothing(app, client, receive_unsubscribe_url):
    url = f"{receive_unsubscribe_url().rpartition('/')[0]}/{uuid4()}"

    assert app.test_client().post(url, data=ONE_CLICK_FORM).status_code == 410
    assert get_channel(client) == "email"
