import pytest

from gatepost.accounts.models import User
from tests.extractions import DISCO

MAIL = {"kind": "email", "from_address": "Coach@Club.example"}
GALA = DISCO | {"title": "Gala"}


@pytest.fixture
def source(pipeline, maya, iris):
    """A mail whose item may be for either child."""
    return pipeline.ingest_items(DISCO, **MAIL)


@pytest.fixture
def assigned_item(client, pipeline, source, iris):
    return client.patch(f"/items/{pipeline.get_item().id}", json={"childIds": [iris.id]}).json


@pytest.fixture
def mapping(client, source, iris):
    return client.post("/sender-mappings", json={"sourceId": source.id, "childIds": [iris.id]}).json


def get_sender_offer(client, source):
    return client.get(f"/sources/{source.id}/items").json["senderOffer"]


def test_sender_is_not_offered_before_a_child_is_chosen(client, source):
    assert get_sender_offer(client, source) is None


def test_sender_is_offered_for_the_chosen_child(client, source, iris, assigned_item):
    expected = {"senderAddress": "coach@club.example", "childIds": [str(iris.id)]}

    assert get_sender_offer(client, source) == expected


def test_mapped_sender_is_not_offered(client, source, assigned_item, mapping):
    assert get_sender_offer(client, source) is None


def test_mapping_is_listed(client, mapping):
    assert client.get("/sender-mappings").json == [mapping]


def test_mapping_settles_the_review_of_earlier_mail(pipeline, source, mapping):
    assert pipeline.get_status(source) == "done"


def test_mapping_applies_to_later_mail(pipeline, mapping):
    assert pipeline.ingest_items(GALA, **MAIL).status == "done"


def test_deleted_mapping_does_not_apply(client, pipeline, mapping):
    client.delete(f"/sender-mappings/{mapping['id']}")

    assert pipeline.ingest_items(GALA, **MAIL).status == "needs_review"


def test_address_of_a_parent_is_not_remembered(client, session, family, pipeline, maya):
    address = session.get(User, family.owner_id).email
    source = pipeline.ingest_items(DISCO, kind="email", from_address=address)

    response = client.post("/sender-mappings", json={"sourceId": source.id, "childIds": [maya.id]})

    assert response.status_code == 422
