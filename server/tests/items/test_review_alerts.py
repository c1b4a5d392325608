"""A parent's answer in review can reveal an item that the co-parent's next brief would miss."""

import pytest
from sqlalchemy import select

from gatepost.briefs.models import PendingAlert
from gatepost.briefs.schedule import reschedule_briefs
from gatepost.items.models import PendingChange
from tests.extractions import create_update
from tests.factories import NOW, TODAY, create_member

pytestmark = pytest.mark.usefixtures("maya")


@pytest.fixture
def co_parent(session, family):
    member = create_member(session, family)
    reschedule_briefs(session, family, NOW)
    session.commit()
    return member


def list_alerted_user_ids(session):
    return session.scalars(select(PendingAlert.user_id)).all()


def test_resolved_change_alerts_only_the_other_parent(client, session, pipeline, co_parent):
    pipeline.ingest_items(
        {"title": "Zoo trip", "date": str(TODAY)}, {"title": "Farm trip", "date": "2027-04-20"}
    )
    pipeline.ingest_items(create_update("Trip", status="cancelled"), added_by=co_parent.user_id)
    change_id = session.scalar(select(PendingChange.id))
    zoo_trip, _ = pipeline.list_items()

    client.post(f"/pending-changes/{change_id}/resolution", json={"itemIds": [zoo_trip.id]})

    assert list_alerted_user_ids(session) == [co_parent.user_id]


def test_missed_item_alerts_only_the_other_parent(client, session, pipeline, co_parent):
    source = pipeline.ingest_items()

    client.post(f"/sources/{source.id}/items", json={"title": "Gala", "date": str(TODAY)})

    assert list_alerted_user_ids(session) == [co_parent.user_id]
