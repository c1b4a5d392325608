import alembic.command
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import MetaData, inspect, select, update
from sqlalchemy.orm import Session

from dev.database import create_alembic_config, create_temporary_database, migrate_database
from gatepost.database import create_database_engine
from gatepost.models import is_gatepost_object, load_metadata
from gatepost.sources.models import Source
from tests.factories import NOW
from tests.families.table_filler import fill_all_tables, read_all_tables


@pytest.fixture
def first_release_url():
    with create_temporary_database(migrate=False) as database_url:
        alembic.command.upgrade(create_alembic_config(database_url), "0001")
        yield database_url


@pytest.fixture
def first_release_session(first_release_url):
    engine = create_database_engine(first_release_url, autocommit=True)
    with Session(engine) as session:
        yield session
    engine.dispose()


@pytest.fixture
def first_release_tables(first_release_session):
    """The tables of revision 0001, with one row in each."""
    metadata = MetaData()
    metadata.reflect(first_release_session.bind, only=lambda name, _: name != "alembic_version")
    fill_all_tables(first_release_session, 1, metadata.sorted_tables)
    return metadata.sorted_tables


def test_upgrade_keeps_every_value(first_release_url, first_release_session, first_release_tables):
    expected_rows = read_all_tables(first_release_session, first_release_tables)

    migrate_database(first_release_url)

    assert read_all_tables(first_release_session, first_release_tables) == expected_rows


@pytest.mark.usefixtures("first_release_tables")
@pytest.mark.parametrize(
    ("status", "expected"),
    [("done", NOW), ("needs_review", NOW), ("failed", NOW), ("processing", None)],
)
def test_upgrade_fills_processed_at(first_release_url, first_release_session, status, expected):
    first_release_session.execute(update(Source).values(status=status, received_at=NOW))

    migrate_database(first_release_url)

    assert first_release_session.scalars(select(Source.processed_at)).all() == [expected]


def test_migrations_match_the_models(runtime):
    with runtime.engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"include_name": is_gatepost_object})

        assert compare_metadata(context, load_metadata()) == []


def test_downgrade_to_base_drops_every_model_table():
    with create_temporary_database() as database_url:
        alembic.command.downgrade(create_alembic_config(database_url), "gatepost@base")
        engine = create_database_engine(database_url)
        table_names = inspect(engine).get_table_names()
        engine.dispose()

    assert set(table_names).isdisjoint(load_metadata().tables)
