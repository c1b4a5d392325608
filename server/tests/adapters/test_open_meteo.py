import datetime as dt
import socket

import pytest
from pydantic import HttpUrl

from gatepost.adapters import json_client
from gatepost.adapters.open_meteo import OpenMeteoWeatherProvider
from gatepost.services import (
    Forecast,
    PermanentServiceError,
    TemporaryServiceError,
    WeatherLocation,
)

EXPECTED_QUERY = {
    "latitude": "51.5",
    "longitude": "-0.1",
    "daily": "precipitation_probability_max,temperature_2m_max,temperature_2m_min",
    "timezone": "Europe/London",
    "start_date": "2027-03-01",
    "end_date": "2027-03-01",
}


def create_reply(rain, maximum, minimum, date="2027-03-01"):
    return {
        "daily": {
            "time": [date],
            "precipitation_probability_max": [rain],
            "temperature_2m_max": [maximum],
            "temperature_2m_min": [minimum],
        }
    }


def fetch_forecast(base_url):
    provider = OpenMeteoWeatherProvider(HttpUrl(base_url))
    return provider.get_forecast(dt.date(2027, 3, 1), WeatherLocation(51.5, -0.1, "Europe/London"))


def serve_reply(httpserver, reply, status=200):
    handler = httpserver.expect_request("/weather/v1/forecast", query_string=EXPECTED_QUERY)
    handler.respond_with_json(reply, status)
    return httpserver.url_for("/weather")


@pytest.mark.parametrize("values", [(70, 11.4, -1.2), (None, 11.4, 3.0), (None, None, None)])
def test_forecast_keeps_values_and_nulls(httpserver, values):
    assert fetch_forecast(serve_reply(httpserver, create_reply(*values))) == Forecast(*values)


@pytest.mark.parametrize(
    ("reply", "status", "expected_type"),
    [
        ({"error": True, "reason": "Invalid timezone"}, 400, PermanentServiceError),
        ({"error": True, "reason": "Limit exceeded"}, 429, TemporaryServiceError),
        ({}, 503, TemporaryServiceError),
        ({"daily": {"time": []}}, 200, TemporaryServiceError),
        (create_reply(70, 11, 3, date="2027-02-28"), 200, TemporaryServiceError),
    ],
)
def test_unusable_reply_raises(httpserver, reply, status, expected_type):
    with pytest.raises(expected_type):
        fetch_forecast(serve_reply(httpserver, reply, status))


def test_silent_server_times_out(monkeypatch):
    monkeypatch.setattr(json_client, "TIMEOUT_SECONDS", 0.05)

    with (
        socket.create_server(("127.0.0.1", 0)) as server,
        pytest.raises(TemporaryServiceError, match="Timeout"),
    ):
        fetch_forecast(f"http://127.0.0.1:{server.getsockname()[1]}")
