"""A suggestion as Today and briefs show it."""

import datetime as dt
from dataclasses import dataclass

# The data's licence, CC BY 4.0, requires a link beside it.
ATTRIBUTION_LABEL = "Weather data by Open-Meteo.com"
ATTRIBUTION_URL = "https://open-meteo.com/"


@dataclass(frozen=True)
class WeatherNote:
    date: dt.date
    summary: str
