import pytest
from argon2 import PasswordHasher, profiles

from gatepost.accounts import passwords
from tests.accounts.sign_in import create_user_with_password


@pytest.fixture(autouse=True)
def _use_fast_password_hashing(monkeypatch):
    monkeypatch.setattr(passwords, "_hasher", PasswordHasher.from_parameters(profiles.CHEAPEST))


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def user(session):
    return create_user_with_password(session)
