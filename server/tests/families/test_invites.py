import pytest
from sqlalchemy import select

from gatepost.accounts.rate_limits import INVITE_LIMIT, WRONG_INVITE_LIMIT
from gatepost.families.invites import hash_invite_code
from gatepost.families.members import MAX_MEMBER_COUNT
from gatepost.notices.models import Notice
from gatepost.services import TemporaryServiceError
from tests.accounts.sign_in import get_mail_text
from tests.factories import create_family, create_member


def create_invite(client, **fields):
    return client.post("/family/invites", json=fields).json


def join_family(client, code):
    return client.post("/family/join", json={"code": code})


def reach_member_limit(session, family):
    for _ in range(MAX_MEMBER_COUNT - 1):
        create_member(session, family)


@pytest.fixture
def invite(client):
    return create_invite(client)


def test_code_joins_as_a_member_in_any_case_and_spacing(new_user_client, invite, family):
    account = join_family(new_user_client, invite["code"].lower().replace("-", "  ")).json

    assert (account["role"], account["family"]["id"]) == ("member", str(family.id))


@pytest.mark.parametrize(
    "template", ["gatepost://join?code={}", "Join our family with the code {}. It works once."]
)
def test_code_is_found_in_a_pasted_message(new_user_client, invite, template):
    response = join_family(new_user_client, template.format(invite["code"]))

    assert response.status_code == 200


def test_confusable_letters_are_read_as_digits():
    assert hash_invite_code("oil2-abcd") == hash_invite_code("0112-ABCD")


def test_joining_publishes_a_notice(new_user_client, invite, session):
    join_family(new_user_client, invite["code"])

    assert session.scalars(select(Notice.title)).all() == ["Robin joined the family"]


def test_code_works_once(new_user_client, invite):
    join_family(new_user_client, invite["code"])
    new_user_client.post("/family/leave")

    assert join_family(new_user_client, invite["code"]).status_code == 422


@pytest.mark.parametrize(("days", "expected_status"), [(6.99, 200), (7, 422)])
def test_code_lasts_seven_days(new_user_client, invite, clock, days, expected_status):
    clock.advance_time(days=days)

    assert join_family(new_user_client, invite["code"]).status_code == expected_status


def test_listed_invite_has_its_expiry_but_no_code(client, invite):
    [listed_invite] = client.get("/family/invites").json

    assert listed_invite["expiryDate"] == "2027-03-08"
    assert "code" not in listed_invite


def test_invite_is_mailed(client, mail_sender):
    invite = create_invite(client, email="Robin@example.org")

    assert mail_sender.messages[0]["To"] == "robin@example.org"
    assert f"gatepost://join?code={invite['code']}" in get_mail_text(mail_sender)


def test_failed_mail_leaves_no_invite(client, mail_sender):
    mail_sender.error = TemporaryServiceError()

    assert create_invite(client, email="robin@example.org")["code"] == "mail_unavailable"
    assert client.get("/family/invites").json == []


def test_revoked_code_fails(client, new_user_client, invite):
    client.delete(f"/family/invites/{invite['id']}")

    assert join_family(new_user_client, invite["code"]).status_code == 422


def test_member_can_revoke_only_their_own_invite(member_client, invite):
    own_invite = create_invite(member_client)

    assert member_client.delete(f"/family/invites/{invite['id']}").status_code == 403
    assert member_client.delete(f"/family/invites/{own_invite['id']}").status_code == 204


def test_removing_a_member_revokes_their_invites(client, member, member_client):
    invite = create_invite(member_client)

    client.delete(f"/family/members/{member.user_id}")

    assert join_family(member_client, invite["code"]).status_code == 422


def test_user_with_a_family_cannot_consume_a_code(create_client, session, new_user_client, invite):
    other_owner_client = create_client(create_family(session).owner_id)

    assert join_family(other_owner_client, invite["code"]).json["code"] == "already_in_family"
    assert join_family(new_user_client, invite["code"]).status_code == 200


def test_full_family_cannot_invite(client, session, family):
    reach_member_limit(session, family)

    assert create_invite(client)["code"] == "member_limit"


def test_full_family_cannot_be_joined(new_user_client, session, family, invite):
    reach_member_limit(session, family)

    assert join_family(new_user_client, invite["code"]).json["code"] == "member_limit"


def test_wrong_codes_are_rate_limited(new_user_client, invite):
    for _ in range(WRONG_INVITE_LIMIT.max_per_account):
        join_family(new_user_client, "wrong")

    assert join_family(new_user_client, invite["code"]).status_code == 429


def test_invites_are_rate_limited(client):
    for _ in range(INVITE_LIMIT.max_per_account):
        create_invite(client)

    assert create_invite(client)["code"] == "rate_limited"
