import datetime as dt

import pytest
from sqlalchemy import select

from gatepost.briefs.models import PushToken
from gatepost.services import (
    Notification,
    PermanentServiceError,
    TemporaryServiceError,
    UnregisteredPushTokenError,
)
from tests.briefs.scheduling import (
    TUESDAY,
    TUESDAY_MORNING,
    create_instant,
    enable_push,
    get_mail_text,
    list_briefs,
)
from tests.factories import create_item, create_task

HALF_PAST_SEVEN = create_instant(TUESDAY, "07:30")


@pytest.fixture(autouse=True)
def item(session, family, child):
    return create_item(session, family, date=TUESDAY, child_ids=[child.id])


def get_morning_brief(session):
    return list_briefs(session, slot="morning")[0]


@pytest.mark.parametrize(
    ("channel", "expected_counts"),
    [("notify", (1, 0)), ("email", (0, 1)), ("both", (1, 1)), ("off", (0, 0))],
)
def test_channel_selects_push_and_email(
    client, run_scheduler, push_sender, mail_sender, channel, expected_counts
):
    enable_push(client, channel=channel)

    run_scheduler(TUESDAY_MORNING)
    run_scheduler(HALF_PAST_SEVEN)

    assert (len(push_sender.sent_notifications), len(mail_sender.messages)) == expected_counts


def test_notification_links_to_its_brief(session, client, run_scheduler, push_sender):
    enable_push(client)

    run_scheduler(TUESDAY_MORNING)

    assert push_sender.sent_notifications[0].notification == Notification(
        "Today: Museum trip",
        "Maya has the museum trip.",
        f"/briefs/{get_morning_brief(session).id}",
    )


@pytest.mark.parametrize("channel", ["notify", "both"])
@pytest.mark.parametrize(
    "error_type", [TemporaryServiceError, UnregisteredPushTokenError, KeyError]
)
def test_push_failure_gives_one_email(
    client, run_scheduler, push_sender, mail_sender, channel, error_type
):
    enable_push(client, channel=channel)
    push_sender.errors_by_token["phone-token"] = error_type()

    run_scheduler(TUESDAY_MORNING)
    run_scheduler(HALF_PAST_SEVEN)

    assert len(mail_sender.messages) == 1


@pytest.mark.parametrize("push_sender", [None])
def test_server_without_push_sends_email(client, run_scheduler, mail_sender):
    enable_push(client)

    run_scheduler(TUESDAY_MORNING)

    assert len(mail_sender.messages) == 1


def test_unregistered_token_is_removed_while_another_device_is_notified(
    session, family, client, create_client, run_scheduler, push_sender, mail_sender
):
    enable_push(client, "old-token")
    enable_push(create_client(family.owner_id), "new-token")
    push_sender.errors_by_token["old-token"] = UnregisteredPushTokenError()

    run_scheduler(TUESDAY_MORNING)

    assert session.scalars(select(PushToken.token)).all() == ["new-token"]
    assert mail_sender.messages == []


@pytest.mark.parametrize("error_type", [TemporaryServiceError, KeyError])
def test_retry_delay_doubles_up_to_a_limit(session, run_scheduler, mail_sender, error_type):
    mail_sender.error = error_type()
    attempt_time = TUESDAY_MORNING
    delays = []

    for _ in range(8):
        run_scheduler(attempt_time)
        delays.append(get_morning_brief(session).next_attempt_at - attempt_time)
        attempt_time += delays[-1]

    assert [delay.seconds for delay in delays] == [5, 10, 20, 40, 80, 160, 320, 320]


def test_mail_retry_does_not_repeat_the_notification(
    client, run_scheduler, push_sender, mail_sender
):
    enable_push(client, channel="both")
    mail_sender.error = TemporaryServiceError()
    run_scheduler(TUESDAY_MORNING)

    mail_sender.error = None
    run_scheduler(HALF_PAST_SEVEN)

    assert (len(push_sender.sent_notifications), len(mail_sender.messages)) == (1, 1)


@pytest.mark.parametrize(
    ("error_type", "delay"),
    [
        (PermanentServiceError, dt.timedelta(hours=1)),
        (TemporaryServiceError, dt.timedelta(hours=4)),
    ],
)
def test_refused_or_outdated_mail_is_not_retried(
    session, run_scheduler, mail_sender, error_type, delay
):
    mail_sender.error = error_type()
    run_scheduler(TUESDAY_MORNING)

    mail_sender.error = None
    run_scheduler(TUESDAY_MORNING + delay)

    assert mail_sender.messages == []
    assert not get_morning_brief(session).is_received


def test_turning_briefs_off_stops_a_pending_retry(client, run_scheduler, mail_sender):
    mail_sender.error = TemporaryServiceError()
    run_scheduler(TUESDAY_MORNING)
    client.patch("/brief-settings", json={"channel": "off"})

    mail_sender.error = None
    run_scheduler(HALF_PAST_SEVEN)

    assert mail_sender.messages == []


def test_send_interrupted_in_flight_keeps_its_message_id(run_scheduler, mail_sender, monkeypatch):
    def send_and_exit(message):
        mail_sender.messages.append(message)
        raise SystemExit

    with monkeypatch.context() as patch:
        patch.setattr(mail_sender, "send_message", send_and_exit)
        with pytest.raises(SystemExit):
            run_scheduler(TUESDAY_MORNING)
    run_scheduler(HALF_PAST_SEVEN)

    first_message, second_message = mail_sender.messages
    assert first_message["Message-ID"] == second_message["Message-ID"]


@pytest.mark.parametrize(
    ("action_url", "is_linked"),
    [("https://pay.example.org/trip", True), ("javascript:pay()", False)],
)
def test_mail_links_only_to_web_pages(
    session, item, run_scheduler, mail_sender, action_url, is_linked
):
    item.action_url = action_url
    create_task(session, item)

    run_scheduler(TUESDAY_MORNING)

    assert (action_url in get_mail_text(mail_sender.messages[0])) is is_linked
