"""Creates, migrates and drops databases on the PostgreSQL server at DATABASE_URL."""

import os
import secrets
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import alembic.command
import alembic.config
import psycopg
from psycopg import sql
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or "postgresql:///gatepost"


def create_alembic_config(database_url: str) -> alembic.config.Config:
    return alembic.config.Config(
        SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url}
    )


def create_database(database_url: str) -> None:
    """Create the database at `database_url`, unless it exists."""
    name = make_url(database_url).database or ""
    with _connect_to_server() as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


def migrate_database(database_url: str) -> None:
    alembic.command.upgrade(create_alembic_config(database_url), "heads")


@contextmanager
def create_temporary_database(*, migrate: bool = True) -> Iterator[str]:
    """Yield the URL of a new database, and drop it afterwards."""
    name = f"gatepost_temporary_{secrets.token_hex(6)}"
    database_url = _get_sibling_url(name)
    create_database(database_url)
    try:
        if migrate:
            migrate_database(database_url)
        yield database_url
    finally:
        with _connect_to_server() as connection:
            statement = sql.SQL("DROP DATABASE {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))


def _get_sibling_url(database_name: str) -> str:
    url = make_url(get_database_url()).set(database=database_name)
    return url.render_as_string(hide_password=False)


def _connect_to_server() -> psycopg.Connection:
    try:
        return psycopg.connect(_get_sibling_url("postgres"), autocommit=True)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is required at DATABASE_URL={make_url(get_database_url())}: {cause}")
