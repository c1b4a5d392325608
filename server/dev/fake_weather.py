"""A weather provider with one forecast for every date and location."""

import datetime as dt

from gatepost.services import Forecast, WeatherLocation

# Rainy, so that any outdoor item shows a suggestion.
DEFAULT_FORECAST = Forecast(rain_percent=80, max_celsius=12, min_celsius=6)


class FakeWeatherProvider:
    """Returns `forecast`, or raises `error` when it is set."""

    def __init__(self) -> None:
        self.forecast = DEFAULT_FORECAST
        self.error: Exception | None = None
        self.request_count = 0

    def get_forecast(self, date: dt.date, location: WeatherLocation) -> Forecast:
        self.request_count += 1
        if self.error:
            raise self.error
        return self.forecast
