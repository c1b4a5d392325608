"""Each module gets its own database, mail relay and production processes, on the real clock."""

from contextlib import ExitStack
from datetime import UTC, datetime

import pytest
from sqlalchemy.orm import Session

from dev.database import create_temporary_database
from dev.deployment import Deployment
from gatepost.accounts.tokens import issue_session_token
from gatepost.database import create_database_engine
from tests.factories import create_child
from tests.faults.clients import create_http_client
from tests.faults.mail_relay import run_mail_relay


@pytest.fixture(scope="module")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="module")
def relay():
    with run_mail_relay() as relay:
        yield relay


@pytest.fixture(scope="module")
def deployment(database_url, relay, tmp_path_factory):
    """Starts no process. Logs are in pytest's temporary directory."""
    return Deployment(database_url, relay.port, tmp_path_factory.mktemp("logs"))


@pytest.fixture(scope="module")
def running_processes(deployment):
    with deployment.run_processes():
        yield


@pytest.fixture
def session(database_url):
    engine = create_database_engine(database_url)
    with Session(engine, expire_on_commit=False) as session:
        yield session
    engine.dispose()


@pytest.fixture
def family(session, family):
    create_child(session, family)
    return family


@pytest.fixture
def create_client(deployment, session):
    with ExitStack() as open_clients:

        def create_signed_in_client(user_id):
            token = issue_session_token(session, user_id, datetime.now(UTC))
            session.commit()
            return open_clients.enter_context(create_http_client(deployment, token))

        yield create_signed_in_client
