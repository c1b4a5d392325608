import pytest
from sqlalchemy import select, text

from gatepost.accounts.models import User
from gatepost.job_queue import defer_job
from gatepost.sources import ingestion
from gatepost.sources.jobs import ingest_source
from gatepost.weather.areas import set_weather_area
from gatepost.weather.models import CachedForecast
from tests.families.table_filler import fill_all_tables, read_all_tables

# Every other table must lose the family's rows.
ACCOUNT_TABLES = {"users", "auth_sessions", "subscriptions", "sign_in_codes", "rate_limit_counters"}
CONFIRMATION = {"confirmation": "DELETE"}
PASTE = {"text": "Year 4 trip to the museum on 19 March, £8."}


def list_changed_tables(session, previous_rows):
    return {name for name, rows in read_all_tables(session).items() if rows != previous_rows[name]}


def list_job_statuses(session):
    return session.scalars(text("SELECT status FROM procrastinate_jobs")).all()


def test_every_table_loses_the_familys_rows_and_no_others(create_client, session):
    fill_all_tables(session, index=1)
    other_family_rows = read_all_tables(session)
    owner = fill_all_tables(session, index=2)["users"]
    assert list_changed_tables(session, other_family_rows) == set(other_family_rows)

    create_client(owner.id).delete("/family", json=CONFIRMATION)

    assert list_changed_tables(session, other_family_rows) == ACCOUNT_TABLES


def test_deleting_the_last_account_leaves_only_rate_limit_counters(create_client, session):
    empty_tables = read_all_tables(session)
    rows = fill_all_tables(session, index=1)
    session.get(User, rows["users"].id).email = rows["sign_in_codes"].email

    create_client(rows["users"].id).delete("/me", json=CONFIRMATION)

    assert list_changed_tables(session, empty_tables) == {"rate_limit_counters"}


def test_only_the_familys_queued_jobs_are_deleted(create_client, session):
    own_rows, other_rows = fill_all_tables(session, index=1), fill_all_tables(session, index=2)
    for rows in (own_rows, other_rows):
        defer_job(session, ingest_source, family_id=str(rows["families"].id))

    create_client(own_rows["users"].id).delete("/family", json=CONFIRMATION)

    assert session.scalars(text("SELECT args FROM procrastinate_jobs")).all() == [
        {"family_id": str(other_rows["families"].id)}
    ]


def test_running_job_writes_nothing_after_deletion(client, session, run_pending_jobs, monkeypatch):
    begin_source_write = ingestion.begin_source_write

    def delete_family_first(*arguments):
        client.delete("/family", json=CONFIRMATION)
        return begin_source_write(*arguments)

    monkeypatch.setattr(ingestion, "begin_source_write", delete_family_first)
    client.post("/sources", json=PASTE)

    run_pending_jobs()

    assert {name for name, rows in read_all_tables(session).items() if rows} == {"users"}
    assert list_job_statuses(session) == ["succeeded"]


def test_forecast_that_another_family_uses_is_kept(create_client, session, family):
    rows = fill_all_tables(session, index=1)
    area = rows["weather_areas"]
    set_weather_area(session, family.id, area.latitude, area.longitude)

    create_client(rows["users"].id).delete("/family", json=CONFIRMATION)

    assert len(session.scalars(select(CachedForecast)).all()) == 1


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [({}, 422), ({"confirmation": "yes"}, 422), ({"confirmation": " delete "}, 204)],
)
def test_server_checks_the_typed_confirmation(client, body, expected_status):
    assert client.delete("/family", json=body).status_code == expected_status


def test_owner_is_signed_out(client):
    client.delete("/family", json=CONFIRMATION)

    assert client.get("/me").status_code == 401


def test_member_loses_the_family(client, member_client):
    client.delete("/family", json=CONFIRMATION)

    assert member_client.get("/children").json["message"] == "Not in this family"
