import pytest

from tests.factories import create_family, create_item, create_member, create_task


@pytest.fixture
def task_url(session, family):
    return f"/tasks/{create_task(session, create_item(session, family)).id}"


@pytest.fixture
def co_parent_client(create_client, session, family):
    return create_client(create_member(session, family).user_id)


def test_tick_reaches_the_next_poll_of_the_co_parent(client, co_parent_client, task_url):
    etag = co_parent_client.get("/tasks").headers["ETag"]

    client.patch(task_url, json={"done": True})

    [task] = co_parent_client.get("/tasks", headers={"If-None-Match": etag}).json["tasks"]
    assert (task["done"], task["doneByName"]) == (True, "Sam")


def test_untick_clears_who_ticked(client, co_parent_client, task_url):
    client.patch(task_url, json={"done": True})

    task = co_parent_client.patch(task_url, json={"done": False}).json

    assert (task["done"], task["doneBy"], task["doneAt"]) == (False, None, None)


def test_last_tick_wins(client, co_parent_client, task_url):
    client.patch(task_url, json={"done": True})

    assert co_parent_client.patch(task_url, json={"done": True}).json["doneByName"] == "Alex"


def test_repeated_tick_changes_nothing(client, task_url, clock):
    first_response = client.patch(task_url, json={"done": True})

    clock.advance_time(minutes=5)

    assert client.patch(task_url, json={"done": True}).json == first_response.json


def test_dismissed_task_is_not_listed(client, task_url):
    client.patch(task_url, json={"dismissed": True})

    assert client.get("/tasks").json["tasks"] == []


def test_dismissed_task_can_be_restored(client, task_url):
    expected = client.get("/tasks").json
    client.patch(task_url, json={"dismissed": True})

    client.patch(task_url, json={"dismissed": False})

    assert client.get("/tasks").json == expected


def test_task_of_another_family_is_not_found(create_client, session, task_url):
    other_client = create_client(create_family(session).owner_id)

    assert other_client.patch(task_url, json={"done": True}).status_code == 404


def test_task_of_a_deleted_item_is_not_found(client, session, family):
    task = create_task(session, create_item(session, family, visibility="deleted"))

    assert client.patch(f"/tasks/{task.id}", json={"done": True}).status_code == 404


@pytest.mark.parametrize("body", [{"done": None}, {"done": "maybe"}, {"title": "Pay"}])
def test_invalid_update_is_rejected(client, task_url, body):
    assert client.patch(task_url, json=body).status_code == 422
