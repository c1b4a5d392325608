import pytest

from tests.factories import create_family


def test_members_are_listed_owner_first(member_client):
    members = member_client.get("/family/members").json

    assert [(member["displayName"], member["role"]) for member in members] == [
        ("Sam", "owner"),
        ("Alex", "member"),
    ]


def test_removed_member_loses_access(client, member, member_client):
    client.delete(f"/family/members/{member.user_id}")

    assert member_client.get("/children").json["code"] == "not_in_family"


def test_removed_member_keeps_the_account(client, member, member_client):
    client.delete(f"/family/members/{member.user_id}")

    assert member_client.get("/me").json["family"] is None


def test_member_can_leave(member_client):
    member_client.post("/family/leave")

    assert member_client.get("/me").json["family"] is None


def test_owner_cannot_leave(client):
    assert client.post("/family/leave").status_code == 409


def test_owner_cannot_be_removed(client, family):
    assert client.delete(f"/family/members/{family.owner_id}").status_code == 409


def test_another_familys_member_is_not_found(create_client, session, member):
    other_owner_client = create_client(create_family(session).owner_id)

    assert other_owner_client.delete(f"/family/members/{member.user_id}").status_code == 404


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("DELETE", "/family"),
        ("DELETE", "/family/members/{owner_id}"),
        ("POST", "/family/forward-address"),
        ("POST", "/subscription/purchase"),
        ("POST", "/subscription/refresh"),
    ],
)
def test_owner_only_route_refuses_a_member(member_client, family, method, path):
    url = path.format(owner_id=family.owner_id)

    response = member_client.open(url, method=method, json={"confirmation": "DELETE"})

    assert (response.status_code, response.json["code"]) == (403, "owner_only")
