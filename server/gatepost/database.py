"""The declarative base, shared column types and engine construction."""

import datetime as dt
from typing import Annotated, Any, ClassVar, Literal
from uuid import UUID, uuid4

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, mapped_column

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
FamilyId = Annotated[UUID, mapped_column(sa.ForeignKey("families.id", ondelete="CASCADE"))]
UserId = Annotated[UUID, mapped_column(sa.ForeignKey("users.id", ondelete="CASCADE"))]


class Base(DeclarativeBase):
    metadata = sa.MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: sa.Text,
        Literal: sa.Text,
        dt.datetime: sa.DateTime(timezone=True),
        dict[str, Any]: JSONB,
        list[str]: ARRAY(sa.Text),
        list[UUID]: ARRAY(sa.Uuid),
        list[dt.date]: ARRAY(sa.Date),
    }


def create_database_engine(database_url: str, *, autocommit: bool = False) -> sa.Engine:
    """Return a pooled engine for a libpq-style `database_url`."""
    return sa.create_engine(
        sa.make_url(database_url).set(drivername="postgresql+psycopg"),
        isolation_level="AUTOCOMMIT" if autocommit else "READ COMMITTED",
        # A ping would double the cost of the single statement that autocommit callers run.
        pool_pre_ping=not autocommit,
        skip_autocommit_rollback=True,
        # Bound parameters hold message text, which must stay out of logged exceptions.
        hide_parameters=True,
    )
