"""Deleting a family with everything that it holds."""

from uuid import UUID

from sqlalchemy import Text, cast, column, delete, func, literal, select, table, union_all
from sqlalchemy.orm import Session

from gatepost.families.models import Family
from gatepost.models import load_metadata
from gatepost.weather.models import CachedForecast, WeatherArea

JOBS = table("procrastinate_jobs", column("args"), column("status"))


def delete_family(session: Session, family_id: UUID) -> None:
    """Every table of the family, its files included, cascades from the one row deleted here."""
    _delete_jobs(session, family_id)
    _delete_unshared_forecasts(session, family_id)
    session.execute(delete(Family).where(Family.id == family_id))


def _delete_jobs(session: Session, family_id: UUID) -> None:
    """Delete each job that has the id of the family, or of one of its records, as an argument.

    A running job's row belongs to its worker, which finds nothing left to do and deletes it.
    """
    record_ids = union_all(
        select(literal(str(family_id), Text)),
        *(
            select(cast(family_table.c.id, Text)).where(family_table.c.family_id == family_id)
            for family_table in load_metadata().sorted_tables
            if "family_id" in family_table.c and "id" in family_table.c
            if family_table.c.id.type.python_type is UUID
        ),
    )
    arguments = func.jsonb_each_text(JOBS.c.args).table_valued("value")
    has_family_argument = select(arguments).where(arguments.c.value.in_(record_ids)).exists()
    session.execute(delete(JOBS).where(cast(JOBS.c.status, Text) != "doing", has_family_argument))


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
