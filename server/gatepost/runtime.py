"""The settings, services and connection pools of one process."""

from contextlib import AbstractContextManager
from datetime import datetime

from sqlalchemy.orm import Session, sessionmaker

from gatepost.config import Config
from gatepost.database import create_database_engine
from gatepost.services import Services


class Runtime:
    def __init__(self, config: Config, services: Services) -> None:
        self.config = config
        self.services = services
        self.engine = create_database_engine(config.database_url)
        self.autocommit_engine = create_database_engine(config.database_url, autocommit=True)
        self.session_factory = sessionmaker(self.engine, expire_on_commit=False)

    def get_current_time(self) -> datetime:
        return self.services.clock.get_current_time()

    def begin_transaction(self) -> AbstractContextManager[Session]:
        """Open a session that commits when the block ends, or rolls back when it raises."""
        return self.session_factory.begin()

    def close(self) -> None:
        self.engine.dispose()
        self.autocommit_engine.dispose()
