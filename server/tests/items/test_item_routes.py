from datetime import timedelta

import pytest
from sqlalchemy import update

from gatepost.items.models import ItemChange
from tests.extractions import SWIMMING, TRIP, create_update
from tests.factories import NOW, create_child, create_family, create_item

REMINDER = TRIP | {"source_excerpt": "A reminder about the museum trip"}
MOVE = create_update("Museum trip", date="2027-03-19")


@pytest.fixture
def item_url(pipeline, maya):
    pipeline.ingest_items(TRIP)
    return f"/items/{pipeline.get_item().id}"


def list_task_titles(response):
    return [task["title"] for task in response.json["tasks"]]


def test_instants_follow_summer_time(client, item_url):
    item = client.patch(item_url, json={"date": "2027-06-11", "endTime": "15:00"}).json

    assert (item["startTime"], item["startAt"]) == ("09:00", "2027-06-11T08:00:00+00:00")
    assert (item["endAt"], item["allDay"]) == ("2027-06-11T14:00:00+00:00", False)
    assert item["deadlineAt"] == "2027-03-08T23:59:00+00:00"


@pytest.mark.parametrize(("age_in_days", "expected_count"), [(3, 1), (4, 0)])
def test_chip_lasts_three_days(client, session, pipeline, item_url, age_in_days, expected_count):
    pipeline.ingest_items(MOVE)
    session.execute(update(ItemChange).values(changed_at=NOW - timedelta(days=age_in_days)))
    session.commit()

    assert len(client.get(item_url).json["changes"]) == expected_count


@pytest.mark.parametrize("age_in_days", [3, 4])
def test_history_names_the_source_whatever_its_age(client, pipeline, clock, item_url, age_in_days):
    source = pipeline.ingest_items(MOVE)

    clock.advance_time(days=age_in_days)

    assert [entry["sourceId"] for entry in client.get(item_url).json["history"]] == [str(source.id)]


def test_change_that_was_undone_has_no_chip(client, pipeline, item_url):
    pipeline.ingest_items(MOVE)
    pipeline.ingest_items(MOVE | {"date": TRIP["date"]})

    assert client.get(item_url).json["changes"] == []


def test_edit_is_history_but_not_a_chip(client, item_url):
    item = client.patch(item_url, json={"startTime": "08:30"}).json

    [entry] = item["history"]
    assert (entry["field"], entry["changedByName"], item["changes"]) == ("startTime", "Sam", [])


@pytest.mark.parametrize(
    "edit",
    [
        {"title": "Dinosaurs", "date": "2027-03-15"},
        {"costMinor": None},
        {"costMinor": 400},
        {"deadline": "2027-03-05"},
        {"startTime": None},
        {"status": "cancelled"},
        {"visibility": "dismissed"},
        {"requests": []},
    ],
)
def test_edit_survives_a_reminder(client, pipeline, item_url, edit):
    expected = client.patch(item_url, json=edit).json

    pipeline.ingest_items(REMINDER)

    item = client.get(f"/items/{pipeline.get_item().id}").json
    assert [item[key] for key in (*edit, "tasks")] == [expected[key] for key in (*edit, "tasks")]


def test_reassigned_child_survives_a_reminder(client, pipeline, item_url, iris):
    client.patch(item_url, json={"childIds": [iris.id]})

    pipeline.ingest_items(REMINDER)

    assert pipeline.get_item().child_ids == [iris.id]


def test_newer_change_replaces_an_edit(client, pipeline, item_url):
    client.patch(item_url, json={"title": "Dinosaurs", "date": "2027-03-15"})

    pipeline.ingest_items(MOVE)

    item = client.get(item_url).json
    assert (item["title"], item["date"]) == ("Dinosaurs", "2027-03-19")


@pytest.mark.parametrize(
    ("message", "expected_status"), [(TRIP, 404), (REMINDER, 404), (MOVE, 200)]
)
def test_deleted_item_returns_only_with_a_new_date(
    client, pipeline, item_url, message, expected_status
):
    client.delete(item_url)

    pipeline.ingest_items(message)

    assert client.get(f"/items/{pipeline.get_item().id}").status_code == expected_status


def test_deleted_item_is_restored_with_its_tasks(client, item_url):
    client.delete(item_url)

    assert len(client.post(f"{item_url}/restore").json["tasks"]) == 3


def test_cancelling_closes_the_tasks_until_it_is_undone(client, item_url):
    assert client.patch(item_url, json={"status": "cancelled"}).json["tasks"] == []
    assert len(client.patch(item_url, json={"status": "scheduled"}).json["tasks"]) == 3


def test_reworded_request_keeps_its_tick(client, pipeline, item_url):
    pipeline.tick_tasks()
    form = client.get(item_url).json["requests"][0] | {"title": "Sign the blue slip"}

    response = client.patch(item_url, json={"requests": [form]})

    assert list_task_titles(response) == ["Pay £8", "Sign the blue slip"]
    assert all(task["done"] for task in response.json["tasks"])


def test_series_lists_only_its_next_bring_task(client, pipeline, maya):
    pipeline.ingest_items(SWIMMING)

    tasks = client.get(f"/items/{pipeline.get_item().id}").json["tasks"]

    assert [task["dueDate"] for task in tasks] == ["2027-03-03"]


@pytest.mark.parametrize("path", ["/today", "/tasks", "/items/{item_id}"])
def test_thing_to_bring_before_a_session_is_listed(client, pipeline, maya, path):
    request = {"type": "bring", "title": "Bring armbands", "due_date": "2027-03-02"}
    pipeline.ingest_items(SWIMMING | {"requests": [*SWIMMING["requests"], request]})

    response = client.get(path.format(item_id=pipeline.get_item().id))

    assert list_task_titles(response) == ["Bring armbands", "Bring towel"]


def test_typed_text_is_cleaned(client, item_url):
    edit = {"title": " Zoo\0\n trip 🦁 ", "location": " ", "actionUrl": "Pay.example.org/zoo"}

    item = client.patch(item_url, json=edit).json

    assert [item[key] for key in edit] == ["Zoo trip 🦁", None, "https://pay.example.org/zoo"]


@pytest.mark.parametrize(
    ("edit", "field"),
    [
        ({"title": " "}, "title"),
        ({"endDate": "2027-03-11"}, "endDate"),
        ({"endDate": "2099-03-11"}, "endDate"),
        ({"endTime": "08:00"}, "endTime"),
        ({"date": None, "weekdays": ["mon"]}, "date"),
        ({"costMinor": -1}, "costMinor"),
        ({"childIds": []}, "childIds"),
        ({"actionUrl": "javascript:alert(1)"}, "actionUrl"),
    ],
)
def test_invalid_edit_names_its_field_and_saves_nothing(client, item_url, edit, field):
    expected = client.get(item_url).json

    response = client.patch(item_url, json={"location": "Hall"} | edit)

    assert (response.status_code, list(response.json["fields"])) == (422, [field])
    assert client.get(item_url).json == expected


def test_child_of_another_family_is_rejected(client, session, item_url):
    other_child = create_child(session, create_family(session))

    assert client.patch(item_url, json={"childIds": [other_child.id]}).status_code == 422


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_item_of_another_family_is_not_found(client, session, method):
    other_item = create_item(session, create_family(session))

    assert client.open(f"/items/{other_item.id}", method=method, json={}).status_code == 404
