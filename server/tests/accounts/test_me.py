import pytest
from sqlalchemy import select

from gatepost.accounts.models import User
from gatepost.families.models import Family
from tests.accounts.sign_in import PASSWORD, log_in
from tests.factories import NOW, create_child, create_member

CONFIRMATION = {"confirmation": "DELETE"}


@pytest.fixture
def user_client(create_client, user):
    return create_client(user.id)


def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": "a new password"}
    return client.put("/me/password", json=body)


def test_account_includes_the_role_and_family(client, family):
    account = client.get("/me").json

    assert account["role"] == "owner"
    assert account["family"] == {
        "id": str(family.id),
        "name": "Okafor",
        "timeZone": "Europe/London",
        "morningTime": "07:00",
        "eveningTime": "19:00",
        "forwardAddress": f"{family.forward_local_part}@in.gatepost.example",
        "ownerId": str(family.owner_id),
    }


def test_display_name_is_saved_on_one_line(client):
    client.patch("/me", json={"displayName": " Sam\n O\0 🙂"})

    assert client.get("/me").json["user"]["displayName"] == "Sam O 🙂"


def test_changed_password_replaces_the_old_one(user_client):
    change_password(user_client)

    assert log_in(user_client).status_code == 422
    assert log_in(user_client, password="a new password").status_code == 200


def test_password_change_requires_the_current_password(user_client):
    response = change_password(user_client, "wrong")

    assert (response.status_code, list(response.json["fields"])) == (422, ["currentPassword"])


def test_password_change_signs_out_only_other_devices(create_client, user, user_client):
    other_client = create_client(user.id)

    change_password(user_client)

    assert user_client.get("/me").status_code == 200
    assert other_client.get("/me").status_code == 401


def test_account_deletion_requires_the_confirmation(client):
    assert client.delete("/me", json={"confirmation": "yes"}).status_code == 422
    assert client.get("/me").status_code == 200


def test_deleting_the_only_member_deletes_the_family(client, session):
    client.delete("/me", json=CONFIRMATION)

    assert session.scalars(select(User)).all() == []
    assert session.scalars(select(Family)).all() == []


def test_ownership_passes_to_the_longest_standing_member(client, create_client, session, family):
    create_member(session, family, joined_at=NOW.replace(day=3))
    successor = create_member(session, family, joined_at=NOW.replace(day=2))

    client.delete("/me", json=CONFIRMATION)

    account = create_client(successor.user_id).get("/me").json
    assert (account["role"], account["family"]["ownerId"]) == ("owner", str(successor.user_id))


def test_deleting_a_member_keeps_the_familys_records(client, create_client, session, family):
    create_child(session, family)
    member = create_member(session, family)

    create_client(member.user_id).delete("/me", json=CONFIRMATION)

    assert len(client.get("/family/members").json) == 1
    assert len(client.get("/children").json) == 1
