"""One member's brief times and channel."""

import datetime as dt
from collections.abc import Mapping
from dataclasses import dataclass

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from gatepost.briefs.models import Brief, PushToken
from gatepost.briefs.schedule import get_brief_time, reschedule_briefs
from gatepost.families.models import BriefChannel, Member
from gatepost.services import Services
from gatepost.weather.models import WeatherArea


@dataclass(frozen=True)
class BriefSettings:
    channel: BriefChannel
    morning_time: dt.time
    evening_time: dt.time
    family_morning_time: dt.time
    family_evening_time: dt.time
    is_push_available: bool
    has_push_device: bool
    is_weather_available: bool
    weather_area: WeatherArea | None


def load_settings(session: Session, member: Member, services: Services) -> BriefSettings:
    family = member.family
    return BriefSettings(
        channel=member.brief_channel,
        morning_time=get_brief_time(family, member, "morning"),
        evening_time=get_brief_time(family, member, "evening"),
        family_morning_time=family.morning_time,
        family_evening_time=family.evening_time,
        is_push_available=services.push_sender is not None,
        has_push_device=_has_push_device(session, member),
        is_weather_available=services.weather_provider is not None,
        weather_area=session.get(WeatherArea, family.id),
    )


def update_settings(
    session: Session, member: Member, values: Mapping[str, object], now: dt.datetime
) -> None:
    """`values` maps columns of `Member` to their new values."""
    for column_name, value in values.items():
        setattr(member, column_name, value)
    reschedule_briefs(session, member.family, now)


def switch_to_email_without_device(session: Session, member: Member) -> None:
    if member.brief_channel in ("notify", "both") and not _has_push_device(session, member):
        member.brief_channel = "email"


def stop_brief_emails(member: Member, brief: Brief) -> None:
    """Keep notifications only if they delivered `brief`, since failed ones fall back to email."""
    keeps_push = member.brief_channel in ("notify", "both") and brief.push_status == "sent"
    member.brief_channel = "notify" if keeps_push else "off"


def _has_push_device(session: Session, member: Member) -> bool:
    return bool(session.scalar(select(exists().where(PushToken.user_id == member.user_id))))
