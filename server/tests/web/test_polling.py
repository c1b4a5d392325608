from datetime import UTC, datetime, timedelta

import pytest

from gatepost.families.revision import begin_family_write
from gatepost.notices.models import Notice
from gatepost.web.polling import skip_unchanged_poll
from tests.factories import NOW, create_family, save_record
from tests.statements import count_statements


@pytest.fixture(autouse=True)
def register_polled_route(app):
    app.add_url_rule("/polled", "polled", skip_unchanged_poll(lambda: {}))


def fetch_conditional_headers(client):
    return {"If-None-Match": client.get("/polled").headers["ETag"]}


def test_unchanged_poll_returns_304(client):
    headers = fetch_conditional_headers(client)

    assert client.get("/polled", headers=headers).status_code == 304


def test_etag_that_a_proxy_made_weak_returns_304(client):
    etag = client.get("/polled").headers["ETag"]

    assert client.get("/polled", headers={"If-None-Match": f"W/{etag}"}).status_code == 304


def test_unchanged_poll_runs_one_query(client):
    headers = fetch_conditional_headers(client)

    assert count_statements(lambda: client.get("/polled", headers=headers)) == 1


def test_write_invalidates_the_etag(client, session, family):
    headers = fetch_conditional_headers(client)

    begin_family_write(session, family.id)
    session.commit()

    assert client.get("/polled", headers=headers).status_code == 200


def test_local_midnight_invalidates_the_etag(create_client, session, clock):
    client = create_client(create_family(session, time_zone="Australia/Sydney").owner_id)
    clock.current_time = datetime(2027, 3, 1, 12, 59, tzinfo=UTC)
    headers = fetch_conditional_headers(client)

    clock.advance_time(minutes=1)

    assert client.get("/polled", headers=headers).status_code == 200


def test_start_of_a_notice_invalidates_the_etag(client, session, clock):
    active_from = NOW + timedelta(hours=1)
    active_to = NOW + timedelta(hours=2)
    save_record(session, Notice(title="T", body="B", active_from=active_from, active_to=active_to))
    headers = fetch_conditional_headers(client)

    clock.advance_time(hours=1)

    assert client.get("/polled", headers=headers).status_code == 200
