from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from gatepost.accounts.codes import MAX_ATTEMPT_COUNT
from gatepost.accounts.models import SignInCode
from gatepost.accounts.tokens import hash_token
from tests.accounts.sign_in import (
    NONCE,
    OTHER_NONCE,
    get_mail_text,
    get_mailed_code,
    log_in,
    request_code,
    verify_code,
)


@pytest.fixture
def code(anonymous_client, mail_sender, user):
    request_code(anonymous_client)
    return get_mailed_code(mail_sender)


@pytest.mark.parametrize(
    "format_code",
    [
        lambda code: f" {code[:3]}\xa0{code[3:]}\n",
        lambda code: "-".join(code),
        lambda code: f"{code} is your Gatepost code",
        lambda code: f"gatepost://sign-in?code={code}",
        lambda code: code.translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩")),
    ],
)
def test_code_signs_in_as_typed_or_pasted(anonymous_client, code, user, format_code):
    response = verify_code(anonymous_client, format_code(code))

    assert response.json["account"]["user"]["id"] == str(user.id)


def test_mail_links_to_the_app(code, mail_sender):
    assert f"gatepost://sign-in?code={code}" in get_mail_text(mail_sender)


def test_database_holds_neither_the_code_nor_the_nonce(code, session):
    stored_values = set(session.execute(select(SignInCode.__table__)).one())

    assert stored_values.isdisjoint({code, hash_token(code), NONCE})


def test_code_works_once_among_concurrent_requests(app, code):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda _: verify_code(app.test_client(), code), range(3))

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


def test_code_fails_on_another_device(anonymous_client, code):
    assert verify_code(anonymous_client, code, OTHER_NONCE).status_code == 422


@pytest.mark.parametrize(("minutes", "expected_status"), [(14.9, 200), (15, 422)])
def test_code_lasts_fifteen_minutes(anonymous_client, clock, code, minutes, expected_status):
    clock.advance_time(minutes=minutes)

    assert verify_code(anonymous_client, code).status_code == expected_status


@pytest.mark.parametrize(
    ("failure_count", "expected_status"), [(MAX_ATTEMPT_COUNT - 1, 200), (MAX_ATTEMPT_COUNT, 422)]
)
def test_attempts_are_limited(anonymous_client, code, failure_count, expected_status):
    for _ in range(failure_count):
        verify_code(anonymous_client, "wrong")

    assert verify_code(anonymous_client, code).status_code == expected_status


def test_responses_are_identical_for_an_unknown_address(anonymous_client, code):
    response = request_code(anonymous_client, email="nobody@example.org", nonce=OTHER_NONCE)

    assert response.status_code == 204
    assert (
        verify_code(anonymous_client, "wrong", OTHER_NONCE).json
        == verify_code(anonymous_client, "wrong").json
    )


def test_unknown_address_gets_an_explanation_instead_of_a_code(anonymous_client, mail_sender):
    request_code(anonymous_client)

    assert "has no account" in get_mail_text(mail_sender)
    assert "gatepost://" not in get_mail_text(mail_sender)


def test_password_reset_applies_only_after_verification(anonymous_client, mail_sender, user):
    request_code(anonymous_client, newPassword="a new password")
    assert log_in(anonymous_client, password="a new password").status_code == 422

    verify_code(anonymous_client, get_mailed_code(mail_sender))

    assert log_in(anonymous_client, password="a new password").status_code == 200


def test_password_reset_signs_out_other_devices(anonymous_client, create_client, mail_sender, user):
    other_client = create_client(user.id)
    request_code(anonymous_client, newPassword="a new password")

    verify_code(anonymous_client, get_mailed_code(mail_sender))

    assert other_client.get("/me").status_code == 401
