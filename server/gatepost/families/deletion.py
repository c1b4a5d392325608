"""Deleting a family with everything that it holds."""

from uuid import UUID

from sqlalchemy import delete, select, text
from sqlalchemy.orm import Session

from gatepost.families.models import Family
from gatepost.weather.models import CachedForecast, WeatherArea

# A running job's row belongs to its worker, which finds nothing left to do and deletes it.
DELETE_QUEUED_JOBS = text(
    "DELETE FROM procrastinate_jobs WHERE status <> 'doing' AND args ->> 'family_id' = :family_id"
)


def delete_family(session: Session, family_id: UUID) -> None:
    """Every table of the family, its files included, cascades from the one row deleted here."""
    session.execute(DELETE_QUEUED_JOBS, {"family_id": str(family_id)})
    _delete_unshared_forecasts(session, family_id)
    session.execute(delete(Family).where(Family.id == family_id))


def _delete_unshared_forecasts(session: Session, family_id: UUID) -> None:
    """A forecast that no other family uses would still show where this one lives."""
    area = session.get(WeatherArea, family_id)
    if area is None:
        return
    coordinates = {"latitude": area.latitude, "longitude": area.longitude}
    other_areas = (
        select(WeatherArea).filter_by(**coordinates).where(WeatherArea.family_id != family_id)
    )
    session.execute(delete(CachedForecast).filter_by(**coordinates).where(~other_areas.exists()))
