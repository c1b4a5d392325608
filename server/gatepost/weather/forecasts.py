"""Keeps the forecast cache fresh. No transaction is open while the provider is called."""

import datetime as dt
import logging
from dataclasses import asdict
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from gatepost.families.models import Family
from gatepost.families.revision import begin_family_write
from gatepost.local_time import convert_to_local
from gatepost.runtime import Runtime
from gatepost.services import (
    PermanentServiceError,
    TemporaryServiceError,
    WeatherLocation,
    WeatherProvider,
)
from gatepost.weather.models import (
    FORECAST_MATCHES_FAMILY,
    CachedForecast,
    WeatherArea,
    WeatherDismissal,
)
from gatepost.weather.suggestions import compose_suggestion

MAX_FORECAST_AGE = dt.timedelta(hours=1)
RETENTION_PERIOD = dt.timedelta(days=2)

logger = logging.getLogger(__name__)


def refresh_forecasts(runtime: Runtime, family_id: UUID | None = None) -> None:
    """Fetch today and tomorrow for each stale area, or only for the area of `family_id`."""
    provider = runtime.services.weather_provider
    if provider is None:
        return
    for location in _list_stale_locations(runtime, family_id):
        try:
            _refresh_location(runtime, provider, location)
        except PermanentServiceError as error:
            logger.warning("forecast refused: %s", error)
        except TemporaryServiceError as error:
            logger.warning("forecast refresh stopped until its next run: %s", error)
            return


def delete_expired_weather(session: Session, now: dt.datetime) -> None:
    cutoff = now - RETENTION_PERIOD
    session.execute(delete(CachedForecast).where(CachedForecast.fetched_at < cutoff))
    session.execute(delete(WeatherDismissal).where(WeatherDismissal.date < cutoff.date()))


def _list_stale_locations(runtime: Runtime, family_id: UUID | None) -> list[WeatherLocation]:
    is_fresh = CachedForecast.fetched_at > runtime.get_current_time() - MAX_FORECAST_AGE
    query = (
        select(WeatherArea.latitude, WeatherArea.longitude, Family.time_zone)
        .join_from(WeatherArea, Family)
        .where(~exists().where(FORECAST_MATCHES_FAMILY, is_fresh))
        .distinct()
    )
    if family_id:
        query = query.where(Family.id == family_id)
    with runtime.begin_transaction() as session:
        return [WeatherLocation(*row) for row in session.execute(query)]


def _refresh_location(
    runtime: Runtime, provider: WeatherProvider, location: WeatherLocation
) -> None:
    now = runtime.get_current_time()
    today = convert_to_local(now, location.time_zone).date()
    suggestion_by_date = {
        date: compose_suggestion(provider.get_forecast(date, location))
        for date in (today, today + dt.timedelta(days=1))
    }
    with runtime.begin_transaction() as session:
        previous_suggestion = session.scalar(
            select(CachedForecast.suggestion).filter_by(**asdict(location), date=today)
        )
        # Tomorrow's suggestion reaches polls at midnight, when their ETag changes anyway.
        if suggestion_by_date[today] != previous_suggestion:
            _increment_family_revisions(session, location)
        for date, suggestion in suggestion_by_date.items():
            values = {"suggestion": suggestion, "fetched_at": now}
            session.execute(
                insert(CachedForecast)
                .values(**asdict(location), date=date, **values)
                .on_conflict_do_update(constraint="pk_cached_forecasts", set_=values)
            )


def _increment_family_revisions(session: Session, location: WeatherLocation) -> None:
    family_ids = session.scalars(
        select(Family.id)
        .join(WeatherArea)
        .where(
            WeatherArea.latitude == location.latitude,
            WeatherArea.longitude == location.longitude,
            Family.time_zone == location.time_zone,
        )
        # A fixed lock order prevents a deadlock between two refreshes of one area.
        .order_by(Family.id)
    )
    for family_id in family_ids.all():
        begin_family_write(session, family_id)
