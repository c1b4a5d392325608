"""Reads daily forecasts from an Open-Meteo server."""

import datetime as dt

from pydantic import BaseModel, FiniteFloat, HttpUrl

from gatepost.adapters.json_client import JsonClient
from gatepost.services import Forecast, TemporaryServiceError, WeatherLocation

DAILY_VARIABLES = "precipitation_probability_max,temperature_2m_max,temperature_2m_min"


class DailyValues(BaseModel):
    """Parallel arrays, with one element for the one date requested."""

    time: tuple[dt.date]
    precipitation_probability_max: tuple[FiniteFloat | None]
    temperature_2m_max: tuple[FiniteFloat | None]
    temperature_2m_min: tuple[FiniteFloat | None]


class ForecastReply(BaseModel):
    daily: DailyValues


class OpenMeteoWeatherProvider:
    def __init__(self, base_url: HttpUrl) -> None:
        self._client = JsonClient("Open-Meteo", base_url)

    def get_forecast(self, date: dt.date, location: WeatherLocation) -> Forecast:
        query: dict[str, str | float] = {
            "latitude": location.latitude,
            "longitude": location.longitude,
            "daily": DAILY_VARIABLES,
            "timezone": location.time_zone,
            "start_date": date.isoformat(),
            "end_date": date.isoformat(),
        }
        daily = self._client.send_request("GET", "v1/forecast", ForecastReply, query=query).daily
        if daily.time[0] != date:
            raise TemporaryServiceError(f"Open-Meteo returned {daily.time[0]} for date={date}")
        return Forecast(
            rain_percent=daily.precipitation_probability_max[0],
            max_celsius=daily.temperature_2m_max[0],
            min_celsius=daily.temperature_2m_min[0],
        )
