import pytest

from tests.factories import create_member, create_user


@pytest.fixture
def member(session, family):
    return create_member(session, family)


@pytest.fixture
def member_client(create_client, member):
    return create_client(member.user_id)


@pytest.fixture
def new_user_client(create_client, session):
    """An HTTP client whose user has no family."""
    return create_client(create_user(session, display_name="Robin").id)
