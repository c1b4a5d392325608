import pytest
from pydantic import HttpUrl

from gatepost.adapters.gorush import GorushPushSender
from gatepost.services import Notification, PermanentServiceError, UnregisteredPushTokenError

NOTIFICATION = Notification("Today: Choir", "Maya has Choir.", "/briefs/1")
COMMON_PAYLOAD = {
    "tokens": ["device-token"],
    "title": "Today: Choir",
    "message": "Maya has Choir.",
    "priority": "high",
    "data": {"body": {"url": "/briefs/1"}},
}


def send_notification(httpserver, platform="ios", bundle_id="app.gatepost", **reply_fields):
    reply = {"success": "ok", "counts": 1, "logs": []} | reply_fields
    httpserver.expect_request("/api/push", "POST").respond_with_json(reply)
    sender = GorushPushSender(HttpUrl(httpserver.url_for("/")), bundle_id)
    sender.send_notification("device-token", platform, NOTIFICATION)


@pytest.mark.parametrize(
    ("platform", "expected_fields"),
    [
        ("ios", {"platform": 1, "topic": "app.gatepost", "sound": "default"}),
        ("android", {"platform": 2}),
    ],
)
def test_request_has_a_topic_only_on_ios(httpserver, platform, expected_fields):
    send_notification(httpserver, platform)

    [(request, _)] = httpserver.log
    assert request.json == {"notifications": [COMMON_PAYLOAD | expected_fields]}


@pytest.mark.parametrize(
    ("reason", "expected_type"),
    [
        ("Unregistered", UnregisteredPushTokenError),
        ("NotRegistered", UnregisteredPushTokenError),
        ("Requested entity was not found.", UnregisteredPushTokenError),
        ("BadDeviceToken", PermanentServiceError),
        ("Post /3/device/device-token: timeout", PermanentServiceError),
    ],
)
def test_failure_inside_a_200_reply_raises(httpserver, reason, expected_type):
    logs = [{"type": "failed-push", "token": "****e-to****", "error": reason}]

    with pytest.raises(PermanentServiceError) as raised:
        send_notification(httpserver, logs=logs)

    assert raised.type is expected_type
    assert "device-token" not in str(raised.value)


def test_disabled_platform_raises(httpserver):
    with pytest.raises(PermanentServiceError, match="disabled platform=ios"):
        send_notification(httpserver, counts=0, logs=None)


def test_ios_requires_a_bundle_id(httpserver):
    with pytest.raises(PermanentServiceError, match="IOS_BUNDLE_ID"):
        send_notification(httpserver, bundle_id=None)
