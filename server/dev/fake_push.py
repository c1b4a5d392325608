"""A push sender that records notifications in memory."""

from dataclasses import dataclass

from gatepost.services import Notification, PushPlatform


@dataclass(frozen=True)
class SentNotification:
    token: str
    platform: PushPlatform
    notification: Notification


class FakePushSender:
    def __init__(self) -> None:
        self.sent_notifications: list[SentNotification] = []
        self.errors_by_token: dict[str, Exception] = {}

    def send_notification(
        self, token: str, platform: PushPlatform, notification: Notification
    ) -> None:
        if token in self.errors_by_token:
            raise self.errors_by_token[token]
        self.sent_notifications.append(SentNotification(token, platform, notification))
