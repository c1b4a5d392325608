"""Sets a family's weather area."""

from uuid import UUID

from sqlalchemy.orm import Session

from gatepost.job_queue import defer_job
from gatepost.weather.jobs import refresh_family_forecast
from gatepost.weather.models import WeatherArea

# 0.1 degree is about 11 km: enough for a forecast, too coarse to identify a home.
COORDINATE_DECIMALS = 1


def set_weather_area(session: Session, family_id: UUID, latitude: float, longitude: float) -> None:
    """Store the rounded coordinates and queue their first forecast."""
    session.merge(
        WeatherArea(
            family_id=family_id,
            latitude=round(latitude, COORDINATE_DECIMALS),
            longitude=round(longitude, COORDINATE_DECIMALS),
        )
    )
    defer_job(
        session, refresh_family_forecast, lock="refresh_family_forecast", family_id=str(family_id)
    )
