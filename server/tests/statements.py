"""Counts SQL statements at the driver, where SQLAlchemy's and compiled queries both arrive."""

from unittest.mock import patch

from psycopg import Cursor


def count_statements(send_request):
    with patch.object(Cursor, "execute", autospec=True, side_effect=Cursor.execute) as execute:
        send_request()
    return execute.call_count
