"""Runs migrations on the database at DATABASE_URL, or at the `database_url` attribute."""

import os

from alembic import context

from gatepost.database import create_database_engine
from gatepost.models import is_gatepost_object, load_metadata

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=load_metadata(),
        include_name=is_gatepost_object,
        transaction_per_migration=True,
    )
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
