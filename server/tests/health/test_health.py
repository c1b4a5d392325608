from datetime import timedelta

import pytest
from sqlalchemy import text

from gatepost.briefs.schedule import reschedule_briefs
from gatepost.briefs.scheduler import process_due_work
from gatepost.services import TemporaryServiceError
from tests.factories import NOW, TODAY, create_child, create_item

TEN_MINUTES_AFTER_EVENING_BRIEF = NOW.replace(hour=19, minute=10)


@pytest.fixture
def delayed_ingest_job(client, session):
    client.post("/sources", json={"text": "Sports day is on 12 June."})
    session.execute(text("UPDATE procrastinate_events SET at = at - interval '10 minutes'"))
    session.commit()


@pytest.fixture
def overdue_brief(session, family, clock):
    child = create_child(session, family)
    create_item(session, family, date=TODAY + timedelta(days=1), child_ids=[child.id])
    reschedule_briefs(session, family, NOW)
    session.commit()
    clock.current_time = TEN_MINUTES_AFTER_EVENING_BRIEF


def test_idle_service_is_healthy(app):
    response = app.test_client().get("/health")

    assert response.status_code == 200
    assert response.json == {
        "status": "ok",
        "queueLagSeconds": {"ocr": 0, "ingest": 0, "briefs": 0},
        "briefLagSeconds": 0,
    }


@pytest.mark.usefixtures("delayed_ingest_job")
def test_delayed_job_fails_the_check(client):
    response = client.get("/health")

    assert response.status_code == 503
    assert response.json["queueLagSeconds"]["ingest"] >= 600


@pytest.mark.usefixtures("delayed_ingest_job")
def test_delayed_job_leaves_the_api_ready(client):
    assert client.get("/health/ready").status_code == 204


@pytest.mark.usefixtures("overdue_brief")
def test_unbuilt_brief_counts_as_lag(client):
    assert client.get("/health").json["briefLagSeconds"] == 600


@pytest.mark.usefixtures("overdue_brief")
@pytest.mark.parametrize(("error", "expected_lag"), [(TemporaryServiceError(), 600), (None, 0)])
def test_built_brief_counts_as_lag_until_sent(client, runtime, mail_sender, error, expected_lag):
    mail_sender.error = error
    process_due_work(runtime, 1)

    assert client.get("/health").json["briefLagSeconds"] == expected_lag
