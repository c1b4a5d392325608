import re
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import func, select

from gatepost.briefs.models import BriefSchedule
from gatepost.families.models import Family
from tests.factories import NOW, create_user

SETTINGS = {"name": "Okafor", "timeZone": "Europe/London"}


def test_creator_owns_the_family(new_user_client):
    assert new_user_client.post("/family", json=SETTINGS).json["role"] == "owner"


def test_new_family_has_the_default_brief_times(new_user_client):
    family = new_user_client.post("/family", json=SETTINGS).json["family"]

    assert (family["morningTime"], family["eveningTime"]) == ("07:00", "19:00")


def test_new_family_has_a_random_address(new_user_client):
    family = new_user_client.post("/family", json=SETTINGS).json["family"]

    assert re.fullmatch(r"[a-z0-9]{10}@in\.gatepost\.example", family["forwardAddress"])


def test_concurrent_requests_create_one_family(create_client, session):
    user = create_user(session)
    clients = [create_client(user.id) for _ in range(3)]

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda client: client.post("/family", json=SETTINGS), clients)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]
    assert len(session.scalars(select(Family)).all()) == 1


def test_time_zone_is_stored_in_its_iana_spelling(client):
    account = client.patch("/family", json={"timeZone": " america/new york"}).json

    assert account["family"]["timeZone"] == "America/New_York"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("timeZone", "London"),
        ("timeZone", "localtime"),
        ("timeZone", "Europe"),
        ("morningTime", "12:00"),
        ("eveningTime", "07:00"),
        ("eveningTime", "25:00"),
    ],
)
def test_invalid_setting_is_named(client, field, value):
    response = client.patch("/family", json={field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_member_can_rename_the_family(client, member_client):
    member_client.patch("/family", json={"name": "Okafor-Reid"})

    family = client.get("/me").json["family"]
    assert (family["name"], family["timeZone"]) == ("Okafor-Reid", "Europe/London")


@pytest.mark.parametrize(
    ("changes", "expected_hour"),
    [({}, 19), ({"eveningTime": "20:00"}, 20), ({"timeZone": "Europe/Paris"}, 18)],
)
def test_next_brief_follows_the_settings(new_user_client, session, changes, expected_hour):
    new_user_client.post("/family", json=SETTINGS)

    new_user_client.patch("/family", json=changes)

    assert session.scalar(select(func.min(BriefSchedule.due_at))) == NOW.replace(hour=expected_hour)


def test_owner_replaces_the_forwarding_address(client):
    previous_address = client.get("/me").json["family"]["forwardAddress"]

    client.post("/family/forward-address")

    assert client.get("/me").json["family"]["forwardAddress"] != previous_address


def test_time_zone_list_has_canonical_names_but_no_aliases(new_user_client):
    time_zones = new_user_client.get("/time-zones").json["timeZones"]

    assert {"Europe/Dublin", "Pacific/Auckland", "UTC"} <= set(time_zones)
    assert {"Asia/Calcutta", "EST5EDT"}.isdisjoint(time_zones)
