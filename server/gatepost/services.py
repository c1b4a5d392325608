"""The interfaces that an entry point hands to the API, the workers and the SMTP listener."""

import datetime as dt
from dataclasses import dataclass
from email.message import EmailMessage
from typing import Literal, Protocol
from uuid import UUID

from gatepost.extractor.interface import Extractor

PushPlatform = Literal["ios", "android"]
SubscriptionState = Literal["none", "trial", "active", "expired"]


class TemporaryServiceError(Exception):
    """The call failed, and a later attempt may succeed."""


class PermanentServiceError(Exception):
    """The call was refused, and no later attempt can succeed."""


class UnregisteredPushTokenError(PermanentServiceError):
    """The platform no longer knows the device token."""


@dataclass(frozen=True)
class Notification:
    title: str
    body: str
    # The app route that a tap opens.
    url: str


@dataclass(frozen=True)
class WeatherLocation:
    latitude: float
    longitude: float
    time_zone: str


@dataclass(frozen=True)
class Forecast:
    rain_percent: float | None
    max_celsius: float | None
    min_celsius: float | None


@dataclass(frozen=True)
class BillingStatus:
    state: SubscriptionState
    trial_ends_at: dt.datetime | None = None
    renews_at: dt.datetime | None = None


class Clock(Protocol):
    def get_current_time(self) -> dt.datetime:
        """Return the current instant, in UTC."""


class MailSender(Protocol):
    def send_message(self, message: EmailMessage) -> None: ...


class PushSender(Protocol):
    def send_notification(
        self, token: str, platform: PushPlatform, notification: Notification
    ) -> None: ...


class WeatherProvider(Protocol):
    def get_forecast(self, date: dt.date, location: WeatherLocation) -> Forecast: ...


class Billing(Protocol):
    def get_status(self, user_id: UUID) -> BillingStatus: ...

    def purchase_subscription(self, user_id: UUID) -> BillingStatus: ...


@dataclass(frozen=True)
class Services:
    """An optional service is None when the operator has not configured it."""

    clock: Clock
    extractor: Extractor
    mail_sender: MailSender
    push_sender: PushSender | None = None
    weather_provider: WeatherProvider | None = None
    billing: Billing | None = None
