import pytest
from sqlalchemy import select

from gatepost.accounts.models import User
from gatepost.services import PermanentServiceError, TemporaryServiceError
from tests.accounts.sign_in import (
    EMAIL,
    OTHER_NONCE,
    get_mailed_code,
    log_in,
    request_code,
    sign_up,
    verify_code,
)


def test_no_account_exists_before_the_code_is_verified(anonymous_client, session):
    assert sign_up(anonymous_client).status_code == 204

    assert session.scalars(select(User)).all() == []


def test_verifying_the_code_creates_the_account_and_signs_in(anonymous_client, mail_sender):
    sign_up(anonymous_client)

    token = verify_code(anonymous_client, get_mailed_code(mail_sender)).json["token"]

    account = anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"}).json
    assert (account["user"]["email"], account["user"]["displayName"]) == (EMAIL, "Sam")
    assert (account["role"], account["family"]) == (None, None)


def test_password_is_stored_as_an_argon2_hash(anonymous_client, mail_sender, session):
    sign_up(anonymous_client)
    verify_code(anonymous_client, get_mailed_code(mail_sender))

    assert session.scalar(select(User.password_hash)).startswith("$argon2id$")


@pytest.mark.parametrize(
    "email",
    [
        " Sam@Example.ORG ",
        "Sam Okafor <sam@example.org>",
        "mailto:sam@example.org",
        "sam@example.org. ",
        "\u202asam@example.org\u202c",
        "sam＠example.org",
    ],
)
def test_address_is_normalized(anonymous_client, mail_sender, email):
    sign_up(anonymous_client, email=email)

    assert mail_sender.messages[0]["To"] == EMAIL


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "sam"),
        ("email", "sam@example.org\r\nBcc: alex@example.org"),
        ("email", "sam@example.org, alex@example.org"),
        ("email", "=?utf-8?q?alex?=@example.org"),
        ("password", "7 chars"),
        ("displayName", "  "),
        ("nonce", "short"),
    ],
)
def test_invalid_field_is_named(anonymous_client, mail_sender, field, value):
    response = sign_up(anonymous_client, **{field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])
    assert mail_sender.messages == []


def test_typographic_apostrophe_in_an_address_is_replaced(anonymous_client, mail_sender):
    sign_up(anonymous_client, email="o’brien@example.org")

    assert mail_sender.messages[0]["To"] == "o'brien@example.org"


def test_unverified_sign_up_leaves_an_existing_password_unchanged(anonymous_client, user):
    assert sign_up(anonymous_client, password="another password").status_code == 204

    assert log_in(anonymous_client, password="another password").status_code == 422
    assert log_in(anonymous_client).status_code == 200


def test_verified_sign_up_opens_the_existing_account(anonymous_client, mail_sender, user):
    sign_up(anonymous_client, password="another password")

    response = verify_code(anonymous_client, get_mailed_code(mail_sender))

    assert response.json["account"]["user"]["id"] == str(user.id)
    assert log_in(anonymous_client, password="another password").status_code == 200


def test_sign_in_does_not_apply_another_devices_sign_up(anonymous_client, mail_sender, user):
    sign_up(anonymous_client, password="another password", nonce=OTHER_NONCE)
    request_code(anonymous_client)

    verify_code(anonymous_client, get_mailed_code(mail_sender))

    assert log_in(anonymous_client, password="another password").status_code == 422


@pytest.mark.parametrize(
    ("error", "expected_code"),
    [(TemporaryServiceError(), "mail_unavailable"), (PermanentServiceError(), "invalid_input")],
)
def test_failed_mail_is_reported(anonymous_client, mail_sender, error, expected_code):
    mail_sender.error = error

    assert sign_up(anonymous_client).json["code"] == expected_code
