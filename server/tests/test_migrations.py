import alembic.command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.database import create_alembic_config, create_temporary_database
from gatepost.database import create_database_engine
from gatepost.models import is_gatepost_object, load_metadata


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
