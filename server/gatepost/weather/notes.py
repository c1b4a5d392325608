"""Finds the cached suggestion that one member sees."""

import datetime as dt
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Connection, bindparam, exists, select

from gatepost.families.models import Family, Member
from gatepost.weather.models import (
    FORECAST_MATCHES_FAMILY,
    CachedForecast,
    WeatherArea,
    WeatherDismissal,
)

# The data's licence, CC BY 4.0, requires a link beside it.
ATTRIBUTION_LABEL = "Weather data by Open-Meteo.com"
ATTRIBUTION_URL = "https://open-meteo.com/"


@dataclass(frozen=True)
class WeatherNote:
    date: dt.date
    summary: str


SUGGESTION_QUERY = (
    select(CachedForecast.suggestion)
    .select_from(Member)
    .join(Family, Family.id == Member.family_id)
    .join(WeatherArea, WeatherArea.family_id == Family.id)
    .join(CachedForecast, FORECAST_MATCHES_FAMILY)
    .where(
        Member.user_id == bindparam("user_id"),
        CachedForecast.date == bindparam("date"),
        ~exists().where(
            WeatherDismissal.user_id == Member.user_id, WeatherDismissal.date == CachedForecast.date
        ),
    )
)


def find_weather_note(connection: Connection, user_id: UUID, date: dt.date) -> WeatherNote | None:
    """Read the cache only. Call this only for a `date` that has an outdoor item."""
    suggestion = connection.scalar(SUGGESTION_QUERY, {"user_id": user_id, "date": date})
    return WeatherNote(date, suggestion) if suggestion else None
