"""Sends notifications through a Gorush gateway, which must run with `core.sync: true`."""

from pydantic import BaseModel, HttpUrl

from gatepost.adapters.json_client import JsonClient
from gatepost.services import (
    Notification,
    PermanentServiceError,
    PushPlatform,
    UnregisteredPushTokenError,
)

PLATFORM_CODES: dict[PushPlatform, int] = {"ios": 1, "android": 2}
# APNs' BadDeviceToken is absent: it also results from a wrong `ios.production` setting.
UNREGISTERED_ERRORS = ("unregistered", "notregistered", "requested entity was not found")


class LogEntry(BaseModel):
    type: str
    error: str = ""


class PushReply(BaseModel):
    counts: int
    logs: list[LogEntry] | None = None


class GorushPushSender:
    def __init__(self, base_url: HttpUrl, ios_bundle_id: str | None) -> None:
        self._client = JsonClient("Gorush", base_url)
        self._ios_bundle_id = ios_bundle_id

    def send_notification(
        self, token: str, platform: PushPlatform, notification: Notification
    ) -> None:
        # Gorush masks tokens in its reply, so each request carries only one.
        payload = {
            "tokens": [token],
            "platform": PLATFORM_CODES[platform],
            "title": notification.title,
            "message": notification.body,
            "priority": "high",
            # expo-notifications reads the data of a tap from the key `body`.
            "data": {"body": {"url": notification.url}},
        }
        # On Android, `topic` would broadcast the brief to an FCM topic.
        if platform == "ios":
            if not self._ios_bundle_id:
                raise PermanentServiceError("IOS_BUNDLE_ID is required for platform=ios")
            payload |= {"topic": self._ios_bundle_id, "sound": "default"}
        body = {"notifications": [payload]}
        reply = self._client.send_request("POST", "api/push", PushReply, body=body)

        for entry in reply.logs or []:
            if entry.type == "failed-push":
                raise _create_push_error(entry.error.replace(token, "[token]"))
        if reply.counts == 0:
            raise PermanentServiceError(f"Gorush has disabled platform={platform}")


def _create_push_error(reason: str) -> PermanentServiceError:
    is_unregistered = any(error in reason.casefold() for error in UNREGISTERED_ERRORS)
    error_type = UnregisteredPushTokenError if is_unregistered else PermanentServiceError
    return error_type(f"Gorush could not deliver: {reason}")
