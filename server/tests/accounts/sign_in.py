"""Requests that the sign-in tests share."""

from gatepost.accounts.passwords import hash_password
from tests.factories import create_user

EMAIL = "sam@example.org"
PASSWORD = "correct horse"
NONCE = "a" * 32
OTHER_NONCE = "b" * 32


def create_user_with_password(session):
    return create_user(session, email=EMAIL, password_hash=hash_password(PASSWORD))


def sign_up(client, **fields):
    defaults = {"email": EMAIL, "password": PASSWORD, "displayName": "Sam", "nonce": NONCE}
    return client.post("/auth/signup", json=defaults | fields)


def request_code(client, **fields):
    return client.post("/auth/link/request", json={"email": EMAIL, "nonce": NONCE} | fields)


def verify_code(client, code, nonce=NONCE):
    return client.post("/auth/link/verify", json={"nonce": nonce, "code": code})


def log_in(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def get_mailed_code(mail_sender):
    return mail_sender.messages[-1]["Subject"].split()[0]


def get_mail_text(mail_sender):
    return mail_sender.messages[-1].get_body(("plain",)).get_content()
