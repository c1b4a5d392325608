"""Words a forecast as a suggestion, and finds the one that a member sees."""

import datetime as dt
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Connection, bindparam, exists, select
from sqlalchemy.orm import Session

from gatepost.briefs.wording import join_words
from gatepost.families.models import Family, Member
from gatepost.services import Forecast
from gatepost.weather.models import (
    FORECAST_MATCHES_FAMILY,
    CachedForecast,
    WeatherArea,
    WeatherDismissal,
)

RAIN_THRESHOLD_PERCENT = 60
HEAT_THRESHOLD_CELSIUS = 30
FROST_THRESHOLD_CELSIUS = 0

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


def find_weather_note(
    connection: Session | Connection, user_id: UUID, date: dt.date
) -> WeatherNote | None:
    """Read the cache only. Call this only for a `date` that has an outdoor item."""
    suggestion = connection.scalar(SUGGESTION_QUERY, {"user_id": user_id, "date": date})
    return WeatherNote(date, suggestion) if suggestion else None


def compose_suggestion(forecast: Forecast) -> str | None:
    """Return None when `forecast` meets no threshold."""
    belongings: list[str] = []
    conditions: list[str] = []
    if forecast.rain_percent is not None and forecast.rain_percent >= RAIN_THRESHOLD_PERCENT:
        belongings += ["a raincoat"]
        conditions += [f"rain ({round(forecast.rain_percent)}% chance)"]
    if forecast.max_celsius is not None and forecast.max_celsius >= HEAT_THRESHOLD_CELSIUS:
        belongings += ["sun cream", "extra water"]
        conditions += [f"reach {round(forecast.max_celsius)}°C"]
    if forecast.min_celsius is not None and forecast.min_celsius <= FROST_THRESHOLD_CELSIUS:
        belongings += ["gloves", "a warm hat"]
        conditions += [f"drop to {round(forecast.min_celsius)}°C"]
    if not conditions:
        return None
    return f"You may want to pack {join_words(belongings)}: it could {join_words(conditions)}."
