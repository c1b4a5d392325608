"""Fills every table in the metadata, so that a new table is covered without a new test."""

import datetime as dt
from uuid import UUID, uuid4

from gatepost.models import load_metadata
from tests.factories import NOW, TODAY

VALUES_BY_COLUMN = {
    "families.time_zone": "Europe/London",
    "members.role": "owner",
    "source_files.file_name": "../letter one.pdf",
}


def fill_all_tables(session, index, tables=None):
    """Insert one linked row per table, and return the rows by table name.

    Each text value is "table.column/index", so a leaked value names its origin. `tables`
    default to those of the models.
    """
    rows = {}
    for table in tables or load_metadata().sorted_tables:
        values = {
            column.name: _create_value(column, index, rows)
            for column in table.columns
            if column.computed is None and column.identity is None
        }
        rows[table.name] = session.execute(table.insert().values(values).returning(table)).one()
    session.commit()
    return rows


def read_all_tables(session, tables=None):
    tables = tables or load_metadata().sorted_tables
    return {table.name: session.execute(table.select()).all() for table in tables}


def _create_value(column, index, rows):
    for foreign_key in column.foreign_keys:
        return getattr(rows[foreign_key.column.table.name], foreign_key.column.name)
    values_by_type = {
        bool: False,
        bytes: f"{column}/{index}".encode(),
        dt.date: TODAY,
        dt.datetime: NOW,
        dt.time: dt.time(7),
        float: index,
        int: index,
        str: f"{column}/{index}",
        UUID: uuid4(),
    }
    # Array and JSON columns both accept an empty list.
    return VALUES_BY_COLUMN.get(str(column), values_by_type.get(column.type.python_type, []))
