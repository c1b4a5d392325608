"""Composes a suggestion from a forecast."""

from gatepost.briefs.wording import join_words
from gatepost.services import Forecast

RAIN_THRESHOLD_PERCENT = 60
HEAT_THRESHOLD_CELSIUS = 30
FROST_THRESHOLD_CELSIUS = 0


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
