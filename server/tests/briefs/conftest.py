import pytest

from dev.fake_push import FakePushSender
from gatepost.briefs.schedule import reschedule_briefs
from tests.briefs.scheduling import process_all_due_work
from tests.factories import NOW, create_child, create_family


@pytest.fixture
def push_sender():
    return FakePushSender()


@pytest.fixture
def family(session):
    """A London family whose first brief is due at 19:00 on Monday 1 March."""
    family = create_family(session)
    reschedule_briefs(session, family, NOW)
    session.commit()
    return family


@pytest.fixture
def child(session, family):
    return create_child(session, family)


@pytest.fixture
def run_scheduler(runtime, session, clock):
    """Return a function that sets the clock to `instant` and does all due work."""

    def run_scheduler_at(instant):
        clock.current_time = instant
        process_all_due_work(runtime)
        session.expire_all()

    return run_scheduler_at
