"""Queries that run on every poll. SQLAlchemy's work per execution would double their cost."""

from typing import Any, cast

import psycopg
from sqlalchemy import Connection, Select, create_engine

DIALECT = create_engine("postgresql+psycopg://", paramstyle="numeric_dollar").dialect


class CompiledQuery:
    """Compiled once and executed by psycopg, so its errors are psycopg's own."""

    def __init__(self, query: Select[*tuple[Any, ...]]) -> None:
        compiled = query.compile(dialect=DIALECT)
        self._sql = str(compiled).encode()
        self._parameter_names = compiled.positiontup or []
        self._constants = {
            name: parameter.value
            for parameter, name in compiled.bind_names.items()
            if not parameter.required
        }

    def fetch_rows(self, connection: Connection, **parameters: object) -> list[tuple[Any, ...]]:
        values_by_name = self._constants | parameters
        values = [values_by_name[name] for name in self._parameter_names]
        driver_connection = cast(psycopg.Connection, connection.connection.driver_connection)
        with psycopg.RawCursor(driver_connection) as cursor:
            return cursor.execute(self._sql, values).fetchall()
