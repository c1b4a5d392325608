import json

import pytest

from dev.seed import TEST_LOGINS_PATH, seed_database
from dev.seed_messages import SAMPLE_MESSAGES

OWNER_LOGIN, CO_PARENT_LOGIN = json.loads(TEST_LOGINS_PATH.read_bytes())


def sign_in(app, login=OWNER_LOGIN):
    client = app.test_client()
    credentials = {"email": login["email"], "password": login["password"]}
    token = client.post("/auth/login", json=credentials).json["token"]
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return client


def assert_full_day(today):
    assert len(today["items"]) == 3
    assert any(item["changes"] for item in today["items"])
    assert any(item["isOutdoor"] for item in today["items"])
    assert {task["type"] for task in today["tasks"]} == {"form", "payment", "bring"}
    assert len(today["toCheck"]) == today["unresolvedSourceCount"] == 1


@pytest.mark.parametrize("day_count", range(7))
def test_today_is_full_on_every_weekday(app, runtime, clock, day_count):
    clock.advance_time(days=day_count)

    seed_database(runtime)

    assert_full_day(sign_in(app).get("/today").json)


def test_both_logins_share_the_family(app, runtime):
    seed_database(runtime)

    assert sign_in(app, CO_PARENT_LOGIN).get("/tasks").json == sign_in(app).get("/tasks").json


def test_second_run_on_the_same_day_keeps_ticks(app, runtime):
    seed_database(runtime)
    client = sign_in(app)
    client.patch(f"/tasks/{client.get('/tasks').json['tasks'][0]['id']}", json={"done": True})
    expected = client.get("/tasks").json

    seed_database(runtime)

    assert client.get("/tasks").json == expected


def test_run_on_a_later_day_fills_that_day(app, runtime, clock):
    seed_database(runtime)
    clock.advance_time(days=10)

    seed_database(runtime)

    assert_full_day(sign_in(app).get("/today").json)


def test_run_on_a_later_day_replaces_only_sample_sources(app, runtime, clock):
    seed_database(runtime)
    client = sign_in(app)
    client.post("/sources", json={"text": "Sports day is on 12 June."})
    clock.advance_time(days=1)

    seed_database(runtime)

    assert len(client.get("/sources").json["results"]) == len(SAMPLE_MESSAGES) + 1


def test_deleted_family_is_created_again(app, runtime):
    seed_database(runtime)
    assert sign_in(app).delete("/family", json={"confirmation": "DELETE"}).status_code == 204

    seed_database(runtime)

    assert_full_day(sign_in(app).get("/today").json)
