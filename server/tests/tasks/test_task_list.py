from datetime import timedelta

import pytest

from gatepost.today.schemas import DaySchema
from tests.factories import NOW, TODAY, create_child, create_item, create_task

DAY = timedelta(days=1)


def fetch_task_values(client, key):
    return [task[key] for task in client.get("/tasks").json["tasks"]]


def create_weekly_bring_tasks(session, family, **item_columns):
    """Create a series on the three Mondays from `TODAY`."""
    series = create_item(
        session, family, weekdays=["mon"], end_date=TODAY + 14 * DAY, **item_columns
    )
    for date in (TODAY, TODAY + 7 * DAY, TODAY + 14 * DAY):
        create_task(session, series, type="bring", due_date=date, expiry_date=date)


def test_response_conforms_to_its_schema(client, session, family):
    child = create_child(session, family)
    item = create_item(session, family, child_ids=[child.id], currency="GBP")
    create_task(session, item, done=True, done_by=family.owner_id, done_at=NOW)

    assert DaySchema().validate(client.get("/tasks").json) == {}


def test_payment_has_the_amount_currency_and_link(client, session, family):
    item = create_item(session, family, currency="GBP", action_url="https://pay.example.org/trip")
    create_task(session, item, type="payment", amount_minor=800)

    [task] = client.get("/tasks").json["tasks"]

    assert (task["amountMinor"], task["currency"], task["actionUrl"]) == (
        800,
        "GBP",
        "https://pay.example.org/trip",
    )


def test_tasks_are_sorted_by_due_date_with_undated_last(client, session, family):
    item = create_item(session, family, date=TODAY + 300 * DAY)
    for due_date in (None, TODAY + 200 * DAY, TODAY - DAY):
        create_task(session, item, due_date=due_date)

    assert fetch_task_values(client, "dueDate") == ["2027-02-28", "2027-09-17", None]


def test_task_ends_when_its_event_has_passed(client, session, family, clock):
    create_task(session, create_item(session, family))
    assert len(fetch_task_values(client, "id")) == 1

    clock.advance_time(days=1)

    assert fetch_task_values(client, "id") == []


def test_open_task_with_no_event_stays_listed(client, session, family, clock):
    create_task(session, create_item(session, family, date=None, deadline=TODAY))

    clock.advance_time(days=400)

    assert fetch_task_values(client, "dueDate") == ["2027-03-01"]


@pytest.mark.parametrize(("day_count", "expected"), [(7, [True]), (8, [])])
def test_ticked_task_with_no_event_stays_for_a_week(
    client, session, family, clock, day_count, expected
):
    create_task(session, create_item(session, family, date=None), done=True, done_at=NOW)

    clock.advance_time(days=day_count)

    assert fetch_task_values(client, "done") == expected


@pytest.mark.parametrize(
    "item_columns", [{"status": "cancelled"}, {"status": "postponed"}, {"visibility": "dismissed"}]
)
def test_task_of_an_inactive_item_is_not_listed(client, session, family, item_columns):
    create_task(session, create_item(session, family, **item_columns))

    assert fetch_task_values(client, "id") == []


def test_series_lists_only_its_next_bring_task(client, session, family, clock):
    create_weekly_bring_tasks(session, family)

    clock.advance_time(days=1)

    assert fetch_task_values(client, "dueDate") == ["2027-03-08"]


def test_series_skips_bring_tasks_on_excluded_and_closed_days(client, session, family):
    child_ids = [create_child(session, family).id]
    create_weekly_bring_tasks(session, family, child_ids=child_ids, excluded_dates=[TODAY])
    create_item(session, family, date=TODAY + 7 * DAY, is_closure=True, child_ids=child_ids)

    assert fetch_task_values(client, "dueDate") == ["2027-03-15"]


def test_unchanged_poll_returns_304(client):
    etag = client.get("/tasks").headers["ETag"]

    assert client.get("/tasks", headers={"If-None-Match": etag}).status_code == 304
