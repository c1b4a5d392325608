import unicodedata

from gatepost.accounts.passwords import hash_password, verify_password
from tests.accounts.sign_in import log_in


def test_login_ignores_the_case_of_the_address(anonymous_client, user):
    response = log_in(anonymous_client, email="SAM@example.org ")

    assert response.json["account"]["user"]["id"] == str(user.id)


def test_wrong_password_and_unknown_address_give_the_same_422(anonymous_client, user):
    wrong_password = log_in(anonymous_client, password="wrong")
    unknown_address = log_in(anonymous_client, email="nobody@example.org")

    assert (wrong_password.status_code, unknown_address.status_code) == (422, 422)
    assert wrong_password.json == unknown_address.json


def test_password_matches_in_either_unicode_form():
    password_hash = hash_password(unicodedata.normalize("NFC", "café au lait"))

    assert verify_password(unicodedata.normalize("NFD", "café au lait"), password_hash)


def test_password_is_not_truncated_at_nul():
    assert not verify_password("password\0one", hash_password("password\0two\ud800"))


def test_logout_ends_only_the_calling_session(create_client, user):
    phone_client, tablet_client = create_client(user.id), create_client(user.id)

    phone_client.post("/auth/logout")

    assert phone_client.get("/me").status_code == 401
    assert tablet_client.get("/me").status_code == 200
