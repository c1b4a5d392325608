import pytest

from dev.fake_push import FakePushSender
from gatepost.briefs.schedule import reschedule_briefs
from gatepost.sources.ingestion import attempt_ingest
from tests.briefs.scheduling import process_all_due_work
from tests.factories import NOW, create_child, create_family
from tests.fake_extractor import FakeExtractor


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


@pytest.fixture
def extractor():
    return FakeExtractor({"items": []})


@pytest.fixture
def ingest_source(runtime, session, clock, extractor):
    """Return a function that runs the ingest stage at `instant`, with a fixed extraction."""

    def ingest_source_at(instant, source, *items, **extraction):
        clock.current_time = instant
        items = [{"source_excerpt": item["title"]} | item for item in items]
        extractor.outputs = [{"items": items, **extraction}]
        attempt_ingest(runtime, source.id)
        session.expire_all()

    return ingest_source_at
