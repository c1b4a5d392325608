from datetime import UTC, datetime, time, timedelta

import pytest
from sqlalchemy import func, select

from gatepost.items.models import ItemChange
from gatepost.notices.publishing import publish_family_notice
from gatepost.today.schemas import TodaySchema
from tests.factories import (
    NOW,
    TODAY,
    create_child,
    create_family,
    create_item,
    create_source,
    create_task,
    save_record,
)
from tests.statements import count_statements

DAY = timedelta(days=1)


def create_changed_item(session, family, **columns):
    item = create_item(session, family, start_time=time(14, 30), **columns)
    values = {"field": "start_time", "old_value": "09:00", "new_value": "14:30"}
    save_record(session, ItemChange(family_id=family.id, item_id=item.id, changed_at=NOW, **values))
    return item


def test_new_family_has_the_empty_brief(client):
    today = client.get("/today").json

    assert (today["summary"], today["hasSources"]) == ("Nothing needs you today.", False)


def test_empty_brief_is_qualified_by_an_unresolved_source(client, session, family):
    create_source(session, family, status="failed")

    today = client.get("/today").json

    assert today["unresolvedSourceCount"] == 1
    assert today["summary"] != "Nothing needs you today."


def test_full_response_conforms_to_its_schema(client, session, family):
    child = create_child(session, family)
    create_task(session, create_changed_item(session, family, child_ids=[child.id]))
    create_changed_item(session, family, date=TODAY + DAY)
    create_item(session, family, date=None, match_confidence=0.3)
    create_source(session, family, news=["New library"])
    publish_family_notice(session, family.id, key="test", title="Title", body="Body", now=NOW)
    session.commit()

    today = client.get("/today").json

    assert TodaySchema().validate(today) == {}
    assert [key for key, value in today.items() if value == []] == []


def test_text_is_returned_unchanged(client, session, family):
    title = 'Zoë\'s "<b>party</b>" \\ 🎉 %s :name'
    create_item(session, family, title=title)

    assert client.get("/today").json["items"][0]["title"] == title


@pytest.mark.parametrize(("day_count", "expected"), [(3, [("startTime", "09:00")]), (4, [])])
def test_change_is_shown_for_three_days(client, session, family, clock, day_count, expected):
    create_changed_item(session, family, date=TODAY + day_count * DAY)

    clock.advance_time(days=day_count)

    [item] = client.get("/today").json["items"]
    assert [(change["field"], change["oldValue"]) for change in item["changes"]] == expected


@pytest.mark.parametrize(
    ("day_count", "expected_key"), [(0, "items"), (1, "toCheck"), (30, "toCheck")]
)
def test_changed_uncertain_item_is_in_one_section(client, session, family, day_count, expected_key):
    create_changed_item(session, family, date=TODAY + day_count * DAY, match_confidence=0.3)

    today = client.get("/today").json

    section_keys = ("items", "toCheck", "changed", "comingUp")
    assert [key for key in section_keys if today[key]] == [expected_key]


def test_tasks_are_overdue_due_within_two_days_or_undated(client, session, family):
    item = create_item(session, family, date=TODAY + 30 * DAY)
    for due_date in (TODAY - DAY, TODAY + 2 * DAY, TODAY + 3 * DAY, None):
        create_task(session, item, due_date=due_date)

    due_dates = [task["dueDate"] for task in client.get("/today").json["tasks"]]

    assert due_dates == ["2027-02-28", "2027-03-03", None]


@pytest.mark.parametrize(("day_count", "expected_count"), [(1, 1), (2, 0)])
def test_ticked_task_stays_through_the_next_day(
    client, session, family, clock, day_count, expected_count
):
    item = create_item(session, family, date=TODAY + 30 * DAY)
    create_task(session, item, due_date=TODAY, done=True, done_at=NOW)

    clock.advance_time(days=day_count)

    assert len(client.get("/today").json["tasks"]) == expected_count


@pytest.mark.parametrize(
    ("time_zone", "expected"),
    [
        ("Europe/London", ("2027-03-28", "2027-03-28T23:00:00Z")),
        ("America/New_York", ("2027-03-27", "2027-03-28T04:00:00Z")),
        ("Australia/Sydney", ("2027-03-28", "2027-03-28T13:00:00Z")),
    ],
)
def test_day_ends_at_the_next_local_midnight(create_client, session, clock, time_zone, expected):
    # Half an hour before London changes to summer time.
    clock.current_time = datetime(2027, 3, 28, 0, 30, tzinfo=UTC)
    client = create_client(create_family(session, time_zone=time_zone).owner_id)

    today = client.get("/today").json

    assert (today["date"], today["dayEndsAt"]) == expected


def test_response_is_constant_while_its_etag_is(client, session, family, clock):
    create_task(session, create_changed_item(session, family), done=True, done_at=NOW - DAY)
    morning_response = client.get("/today")

    clock.advance_time(hours=14)

    evening_response = client.get("/today")
    assert evening_response.headers["ETag"] == morning_response.headers["ETag"]
    assert evening_response.json == morning_response.json


def test_response_takes_one_statement_after_authentication(client, session, family):
    create_task(session, create_changed_item(session, family, is_date_uncertain=True))
    # The first connection of an engine runs statements of its own.
    client.get("/today")

    assert count_statements(lambda: client.get("/today")) == 2


def test_dropped_connection_is_replaced_within_the_request(client, session, runtime):
    with runtime.autocommit_engine.connect() as connection:
        backend_pid = connection.scalar(select(func.pg_backend_pid()))
    session.execute(select(func.pg_terminate_backend(backend_pid, 5000)))

    assert client.get("/today").status_code == 200
