import pytest

from gatepost.accounts.codes import MAX_ATTEMPT_COUNT
from gatepost.accounts.rate_limits import CODE_MAIL_LIMIT, WRONG_CODE_LIMIT, WRONG_PASSWORD_LIMIT
from tests.accounts.sign_in import get_mailed_code, log_in, request_code, sign_up, verify_code


def exhaust_password_attempts(client):
    for _ in range(WRONG_PASSWORD_LIMIT.max_per_account):
        assert log_in(client, password="wrong").status_code == 422


def test_wrong_passwords_block_the_account_from_every_address(anonymous_client, user):
    exhaust_password_attempts(anonymous_client)
    anonymous_client.environ_base["REMOTE_ADDR"] = "192.0.2.7"

    response = log_in(anonymous_client)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")
    assert response.json["message"] == "Too many tries. Try again in 15 minutes."


def test_block_ends_with_its_window(anonymous_client, clock, user):
    exhaust_password_attempts(anonymous_client)
    clock.advance_time(minutes=15)

    assert log_in(anonymous_client).status_code == 200


def test_emailed_code_works_while_the_password_is_blocked(anonymous_client, mail_sender, user):
    exhaust_password_attempts(anonymous_client)
    request_code(anonymous_client)

    assert verify_code(anonymous_client, get_mailed_code(mail_sender)).status_code == 200


def test_successful_logins_are_not_limited(anonymous_client, user):
    for _ in range(WRONG_PASSWORD_LIMIT.max_per_account + 1):
        assert log_in(anonymous_client).status_code == 200


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 200),
        ("2001:db8::1", "2001:db8::2", 429),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
)
def test_client_address_is_limited_across_accounts(
    anonymous_client, user, first_address, second_address, expected_status
):
    anonymous_client.environ_base["REMOTE_ADDR"] = first_address
    for index in range(WRONG_PASSWORD_LIMIT.max_per_client):
        log_in(anonymous_client, email=f"parent{index}@example.org")
    anonymous_client.environ_base["REMOTE_ADDR"] = second_address

    assert log_in(anonymous_client).status_code == expected_status


def test_sign_up_and_code_requests_share_one_mail_limit(anonymous_client, mail_sender):
    for _ in range(CODE_MAIL_LIMIT.max_per_account):
        request_code(anonymous_client)

    assert sign_up(anonymous_client).status_code == 429
    assert len(mail_sender.messages) == CODE_MAIL_LIMIT.max_per_account


def test_new_codes_do_not_reset_the_accounts_attempts(anonymous_client, mail_sender, user):
    for index in range(WRONG_CODE_LIMIT.max_per_account):
        if index % MAX_ATTEMPT_COUNT == 0:
            request_code(anonymous_client)
        verify_code(anonymous_client, "wrong")
    request_code(anonymous_client)

    assert verify_code(anonymous_client, get_mailed_code(mail_sender)).status_code == 429
