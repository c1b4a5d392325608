"""A source is received before a brief is built, and processed after it."""

import pytest

from gatepost.sources.attempts import fail_source
from tests.briefs.scheduling import (
    FRIDAY,
    MONDAY,
    THURSDAY,
    TUESDAY,
    TUESDAY_MORNING,
    create_instant,
    list_briefs,
)
from tests.extractions import DISCO, create_update
from tests.factories import NOW, create_source

pytestmark = pytest.mark.usefixtures("child")

AFTER_EVENING_BRIEF = create_instant(MONDAY, "19:01")
THURSDAY_NOON = create_instant(THURSDAY, "12:00")


@pytest.fixture
def source(session, family, run_scheduler):
    """Still processing after Monday's evening brief."""
    source = create_source(session, family, status="processing")
    run_scheduler(create_instant(MONDAY, "19:00"))
    return source


@pytest.fixture
def build_morning_text(session, run_scheduler):
    def build_text(date):
        run_scheduler(create_instant(date, "07:00"))
        [brief] = list_briefs(session, slot="morning", for_date=date)
        return brief.text

    return build_text


@pytest.fixture
def old_source(source, run_scheduler):
    """Still processing on Thursday, after two briefs have counted it."""
    run_scheduler(TUESDAY_MORNING)
    run_scheduler(THURSDAY_NOON)
    return source


def test_news_is_in_the_next_brief(source, ingest_source, build_morning_text):
    ingest_source(AFTER_EVENING_BRIEF, source, news=["Head lice"])

    assert "Also from school: Head lice." in build_morning_text(TUESDAY)


def test_new_item_is_in_the_next_brief(source, ingest_source, build_morning_text):
    ingest_source(AFTER_EVENING_BRIEF, source, DISCO)

    assert "New: Disco" in build_morning_text(TUESDAY)


def test_change_is_in_the_next_brief(session, family, source, ingest_source, build_morning_text):
    ingest_source(NOW, create_source(session, family, status="processing"), DISCO)

    ingest_source(AFTER_EVENING_BRIEF, source, create_update("Disco", date="2027-03-25"))

    assert "Moved: Disco from 18 Mar to 25 Mar" in build_morning_text(TUESDAY)


def test_news_is_on_today(client, old_source, ingest_source):
    ingest_source(THURSDAY_NOON, old_source, news=["Head lice"])

    assert [headline["text"] for headline in client.get("/today").json["news"]] == ["Head lice"]


def test_need_for_review_causes_a_brief(old_source, ingest_source, run_scheduler, mail_sender):
    unresolved = [{"code": "unassigned_date", "source_excerpt": "12 June"}]
    ingest_source(THURSDAY_NOON, old_source, unresolved=unresolved)
    mail_sender.messages.clear()

    run_scheduler(create_instant(FRIDAY, "07:00"))

    assert [message["Subject"] for message in mail_sender.messages] == ["One message to check"]


def test_failure_causes_a_brief(runtime, old_source, run_scheduler, mail_sender):
    fail_source(runtime, old_source.id, "Unreadable")
    mail_sender.messages.clear()

    run_scheduler(create_instant(FRIDAY, "07:00"))

    assert [message["Subject"] for message in mail_sender.messages] == ["One message to check"]
