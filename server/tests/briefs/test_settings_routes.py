import pytest
from sqlalchemy import select

from gatepost.briefs.models import PushToken
from tests.briefs.scheduling import enable_push
from tests.factories import create_family, create_member


def list_token_owners(session):
    return dict(session.execute(select(PushToken.token, PushToken.user_id)).all())


def test_default_settings(client):
    assert client.get("/brief-settings").json == {
        "channel": "email",
        "morningTime": "07:00",
        "eveningTime": "19:00",
        "familyMorningTime": "07:00",
        "familyEveningTime": "19:00",
        "isPushAvailable": True,
        "hasPushDevice": False,
        "isWeatherAvailable": False,
        "weatherArea": None,
    }


def test_null_time_selects_the_family_time(client):
    client.patch("/brief-settings", json={"eveningTime": "20:30"})

    assert (
        client.patch("/brief-settings", json={"eveningTime": None}).json["eveningTime"] == "19:00"
    )


@pytest.mark.parametrize(
    "body",
    [
        {"morningTime": "19:00"},
        {"eveningTime": "7:00"},
        {"morningTime": "soon"},
        {"channel": "sms"},
    ],
)
def test_invalid_setting_names_its_field(client, body):
    response = client.patch("/brief-settings", json=body)

    assert response.status_code == 422
    assert response.json["fields"].keys() == body.keys()


def test_new_token_replaces_that_of_the_same_session(session, family, client):
    enable_push(client, "old-token")
    enable_push(client, "new-token")

    assert list_token_owners(session) == {"new-token": family.owner_id}


def test_token_moves_to_the_next_account_on_the_device(session, client, create_client):
    other_user_id = create_family(session).owner_id
    enable_push(client)

    enable_push(create_client(other_user_id))

    assert list_token_owners(session) == {"phone-token": other_user_id}


@pytest.mark.parametrize("token", ["", "a\0b", "a" * 1025])
def test_malformed_token_is_refused(client, token):
    assert client.put("/push-token", json={"token": token, "platform": "ios"}).status_code == 422


def test_denial_on_the_only_device_switches_to_email(client):
    enable_push(client)

    assert client.delete("/push-token").json["channel"] == "email"


def test_denial_on_a_second_device_keeps_the_channel(family, client, create_client):
    enable_push(client)

    assert create_client(family.owner_id).delete("/push-token").json["channel"] == "notify"


def test_sign_out_deletes_only_the_token_of_that_device(session, family, client, create_client):
    enable_push(client)
    enable_push(create_client(family.owner_id), "tablet-token")

    client.post("/auth/logout")

    assert list_token_owners(session) == {"tablet-token": family.owner_id}


def test_removal_deletes_the_token_of_the_member(session, family, client, create_client):
    member = create_member(session, family)
    enable_push(client)
    enable_push(create_client(member.user_id), "member-token")

    client.delete(f"/family/members/{member.user_id}")

    assert list_token_owners(session) == {"phone-token": family.owner_id}


def test_family_deletion_deletes_tokens(session, client):
    enable_push(client)

    client.delete("/family", json={"confirmation": "DELETE"})

    assert list_token_owners(session) == {}
