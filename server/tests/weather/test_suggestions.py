import pytest

from gatepost.services import Forecast
from gatepost.weather.suggestions import compose_suggestion


@pytest.mark.parametrize(
    ("forecast", "expected"),
    [
        (Forecast(59.9, 29.9, 0.1), None),
        (Forecast(None, None, None), None),
        (Forecast(60, 15, 5), "You may want to pack a raincoat: it could rain (60% chance)."),
        (
            Forecast(None, 30, 18),
            "You may want to pack sun cream and extra water: it could reach 30°C.",
        ),
        (Forecast(0, 5, 0), "You may want to pack gloves and a warm hat: it could drop to 0°C."),
        (
            Forecast(90, 4, -0.3),
            "You may want to pack a raincoat, gloves and a warm hat: "
            "it could rain (90% chance) and drop to 0°C.",
        ),
    ],
)
def test_suggestion_follows_thresholds(forecast, expected):
    assert compose_suggestion(forecast) == expected
