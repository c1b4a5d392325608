"""Fixtures shared by all server tests. Database tests run on PostgreSQL."""

import pytest
from hypothesis import HealthCheck, settings
from procrastinate.periodic import PeriodicRegistry
from sqlalchemy import text

from dev.clocks import FixedClock
from dev.config import create_dev_config
from dev.database import create_temporary_database
from gatepost.accounts.tokens import issue_session_token
from gatepost.app import create_app
from gatepost.extractor.grammar import GrammarExtractor
from gatepost.logs import RedactingFormatter
from gatepost.models import load_metadata
from gatepost.services import Services
from gatepost.web.context import RUNTIME_EXTENSION
from gatepost.worker import connect_job_queue
from tests.factories import NOW, create_family
from tests.fake_mail_sender import FakeMailSender

settings.register_profile(
    "seeded",
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.too_slow],
)
settings.load_profile("seeded")


@pytest.fixture
def caplog(caplog):
    """Formats exceptions as the production processes do."""
    caplog.handler.setFormatter(RedactingFormatter())
    return caplog


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def config(database_url):
    return create_dev_config(database_url)


@pytest.fixture
def clock():
    return FixedClock(NOW)


@pytest.fixture
def extractor():
    return GrammarExtractor()


@pytest.fixture
def mail_sender():
    return FakeMailSender()


@pytest.fixture
def push_sender():
    return None


@pytest.fixture
def weather_provider():
    return None


@pytest.fixture
def billing():
    return None


@pytest.fixture
def services(clock, extractor, mail_sender, push_sender, weather_provider, billing):
    """A test module replaces one service by overriding the fixture of the same name."""
    return Services(clock, extractor, mail_sender, push_sender, weather_provider, billing)


@pytest.fixture
def app(config, services):
    app = create_app(config, services)
    app.testing = True
    yield app
    runtime = app.extensions[RUNTIME_EXTENSION]
    with runtime.engine.begin() as connection:
        for table in reversed(load_metadata().sorted_tables):
            connection.execute(table.delete())
        connection.execute(text("DELETE FROM procrastinate_jobs"))
    runtime.close()


@pytest.fixture
def runtime(app):
    return app.extensions[RUNTIME_EXTENSION]


@pytest.fixture
def session(runtime):
    """Call `session.expire_all()` to see what a request or job has changed in loaded records."""
    with runtime.session_factory() as session:
        yield session


@pytest.fixture
def family(session):
    return create_family(session)


@pytest.fixture
def create_client(app, session, clock):
    """Return a function that makes an HTTP client signed in as `user_id`."""

    def create_signed_in_client(user_id):
        token = issue_session_token(session, user_id, clock.get_current_time())
        session.commit()
        client = app.test_client()
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
        return client

    return create_signed_in_client


@pytest.fixture
def client(create_client, family):
    """An HTTP client signed in as the owner of `family`."""
    return create_client(family.owner_id)


@pytest.fixture
def run_pending_jobs(runtime, session, monkeypatch):
    """Return a function that runs a real worker, without periodic jobs, until it is idle."""

    def run_worker_until_idle():
        with connect_job_queue(runtime) as job_queue, monkeypatch.context() as patch:
            patch.setattr(job_queue, "periodic_registry", PeriodicRegistry())
            job_queue.run_worker(
                wait=False,
                listen_notify=False,
                install_signal_handlers=False,
                additional_context={"runtime": runtime},
            )
        session.expire_all()

    return run_worker_until_idle
