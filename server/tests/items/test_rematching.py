from datetime import timedelta

import pytest

from gatepost.ingest.rematching import detach_child, rematch_upcoming_items
from tests.extractions import DISCO, TRIP
from tests.factories import NOW, create_child


@pytest.fixture
def add_child(session, family):
    def add_and_rematch(**columns):
        child = create_child(session, family, created_at=NOW + timedelta(minutes=1), **columns)
        rematch_upcoming_items(session, family, NOW)
        session.commit()
        return child

    return add_and_rematch


@pytest.fixture
def delete_child(session, family):
    def detach_and_delete(child):
        detach_child(session, family, child, NOW)
        session.delete(child)
        session.commit()

    return detach_and_delete


def test_first_child_settles_the_review(pipeline, add_child):
    source = pipeline.ingest_items(TRIP)
    assert source.status == "needs_review"

    child = add_child()

    assert (pipeline.get_item().child_ids, pipeline.get_status(source)) == ([child.id], "done")


def test_tick_survives_the_first_match(pipeline, add_child):
    pipeline.ingest_items(TRIP)
    pipeline.tick_tasks()

    child = add_child()

    assert [(task.child_ids, task.done) for task in pipeline.list_tasks()] == [
        ([child.id], True)
    ] * 3


def test_new_child_gains_the_items_of_their_year_group(pipeline, leo, add_child):
    source = pipeline.ingest_items(TRIP)

    add_child()

    assert (pipeline.get_item().visibility, pipeline.get_status(source)) == ("visible", "done")


def test_item_that_may_name_the_new_child_is_uncertain(pipeline, leo, add_child):
    pipeline.ingest_items(DISCO | {"source_excerpt": "Maya is invited to a disco"})

    child = add_child(school=leo.school)

    item = pipeline.get_item()
    assert (item.child_ids, item.is_child_uncertain) == ([child.id], True)


def test_parent_assignment_is_not_rematched(pipeline, client, leo, add_child):
    pipeline.ingest_items(TRIP)
    client.patch(f"/items/{pipeline.get_item().id}", json={"childIds": [leo.id]})

    add_child()

    assert pipeline.get_item().child_ids == [leo.id]


def test_deleted_child_leaves_shared_items_to_the_sibling(pipeline, maya, leo, delete_child):
    pipeline.ingest_items(TRIP, DISCO)

    delete_child(maya)

    states = [(item.visibility, item.child_ids) for item in pipeline.list_items()]
    assert states == [("other_year_group", []), ("visible", [leo.id])]
    assert pipeline.list_tasks() == []


def test_deleting_one_of_two_candidates_settles_the_review(pipeline, maya, iris, delete_child):
    source = pipeline.ingest_items(TRIP | {"audience": {}})

    delete_child(iris)

    assert (pipeline.get_item().child_ids, pipeline.get_status(source)) == ([maya.id], "done")


def test_tick_survives_a_new_uncertainty_for_one_child_only(pipeline, client, maya, add_child):
    pipeline.ingest_items(TRIP | {"audience": {}})
    pipeline.tick_tasks()
    iris = add_child(name="Iris", school="Northgate High")

    client.patch(f"/items/{pipeline.get_item().id}", json={"childIds": [maya.id, iris.id]})

    payments = pipeline.list_tasks(type="payment")
    assert {task.child_ids[0]: task.done for task in payments} == {maya.id: True, iris.id: False}


def test_deleting_a_child_settles_the_review_of_their_items(pipeline, maya, leo, delete_child):
    source = pipeline.ingest_items(TRIP | {"is_date_uncertain": True})

    delete_child(maya)

    assert pipeline.get_status(source) == "done"


def test_children_from_two_messages_survive_a_rematch(pipeline, maya, leo, iris, add_child):
    pipeline.ingest_items(DISCO | {"audience": {"year_groups": ["Year 4", "Year 1"]}})
    pipeline.ingest_items(DISCO | {"audience": {"year_groups": ["Year 4", "Year 8"]}})

    add_child(name="Tom", year_group="Year 2")

    assert set(pipeline.get_item().child_ids) == {maya.id, leo.id, iris.id}
