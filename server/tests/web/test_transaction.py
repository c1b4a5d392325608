import pytest
from flask import request

from gatepost.families.models import Family
from gatepost.web.context import get_membership
from gatepost.web.transaction import get_session


@pytest.fixture(autouse=True)
def register_rename_route(app):
    @app.post("/rename")
    def rename_family():
        get_session().get_one(Family, get_membership().family_id).name = "Renamed"
        return "", request.json["status"]


def test_successful_write_is_committed(client, session, family):
    client.post("/rename", json={"status": 204})

    session.refresh(family)
    assert family.name == "Renamed"


def test_successful_write_increments_the_revision(client, session, family):
    client.post("/rename", json={"status": 204})

    session.refresh(family)
    assert family.revision == 1


def test_error_response_rolls_back_the_write(client, session, family):
    client.post("/rename", json={"status": 409})

    session.refresh(family)
    assert (family.name, family.revision) == ("Okafor", 0)
