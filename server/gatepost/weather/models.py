"""Weather areas, cached forecasts and closed suggestions."""

import datetime as dt
from uuid import UUID

from sqlalchemy import ForeignKey, Index, and_
from sqlalchemy.orm import Mapped, mapped_column

from gatepost.database import Base, FamilyId
from gatepost.families.models import Family


class WeatherArea(Base):
    """Where a family lives, to 0.1 degree."""

    __tablename__ = "weather_areas"
    __table_args__ = (Index("ix_weather_areas_coordinates", "latitude", "longitude"),)

    family_id: Mapped[FamilyId] = mapped_column(primary_key=True)
    latitude: Mapped[float]
    longitude: Mapped[float]


class CachedForecast(Base):
    """Shared by all families with the same area and time zone."""

    __tablename__ = "cached_forecasts"

    latitude: Mapped[float] = mapped_column(primary_key=True)
    longitude: Mapped[float] = mapped_column(primary_key=True)
    time_zone: Mapped[str] = mapped_column(primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    # None when the forecast meets no threshold.
    suggestion: Mapped[str | None]
    fetched_at: Mapped[dt.datetime]


class WeatherDismissal(Base):
    __tablename__ = "weather_dismissals"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.user_id", ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[dt.date] = mapped_column(primary_key=True)


FORECAST_MATCHES_FAMILY = and_(
    CachedForecast.latitude == WeatherArea.latitude,
    CachedForecast.longitude == WeatherArea.longitude,
    CachedForecast.time_zone == Family.time_zone,
)
