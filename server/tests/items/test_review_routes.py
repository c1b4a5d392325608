import pytest

from tests.extractions import DISCO, TRIP, create_update

UNRESOLVED = {"code": "unassigned_date", "source_excerpt": "The big dig is on 9 May at 2pm, £3."}
YEAR_6_TRIP = TRIP | {"audience": {"year_groups": ["Year 6"]}}


@pytest.fixture
def get_review(client, maya, iris):
    return lambda source: client.get(f"/sources/{source.id}/items").json


@pytest.fixture
def ambiguous_source(pipeline, maya):
    pipeline.ingest_items(TRIP, TRIP | {"title": "Zoo trip", "date": "2027-04-20"})
    return pipeline.ingest_items(
        create_update("Trip", date="2027-05-05", audience=TRIP["audience"])
    )


def test_confirming_the_child_completes_every_source(client, pipeline, maya, iris):
    sources = [pipeline.ingest_items(DISCO), pipeline.ingest_items(DISCO)]
    assert [pipeline.get_status(source) for source in sources] == ["needs_review"] * 2

    client.patch(f"/items/{pipeline.get_item().id}", json={"childIds": [iris.id]})

    assert [pipeline.get_status(source) for source in sources] == ["done"] * 2


def test_source_needs_review_until_the_last_uncertainty_is_settled(client, pipeline, maya, iris):
    source = pipeline.ingest_items(DISCO | {"is_date_uncertain": True})
    item_url = f"/items/{pipeline.get_item().id}"

    client.patch(item_url, json={"childIds": [iris.id]})
    assert pipeline.get_status(source) == "needs_review"
    client.patch(item_url, json={"date": DISCO["date"]})
    assert pipeline.get_status(source) == "done"


def test_dismissing_an_item_settles_its_review(client, pipeline, maya, iris):
    source = pipeline.ingest_items(DISCO)

    client.patch(f"/items/{pipeline.get_item().id}", json={"visibility": "dismissed"})

    assert pipeline.get_status(source) == "done"


def test_item_of_another_year_group_is_listed_with_its_group(pipeline, get_review):
    [item] = get_review(pipeline.ingest_items(YEAR_6_TRIP))["items"]

    assert item["groupLabels"] == ["Year 6"]


def test_assigning_an_item_of_another_year_group(client, pipeline, get_review, maya):
    source = pipeline.ingest_items(YEAR_6_TRIP)
    [item] = get_review(source)["items"]

    response = client.patch(f"/items/{item['id']}", json={"childIds": [maya.id]})

    assert (len(response.json["tasks"]), pipeline.get_status(source)) == (3, "done")


def test_reason_suggests_an_item(pipeline, get_review):
    [reason] = get_review(pipeline.ingest_items(unresolved=[UNRESOLVED]))["reviewReasons"]

    draft = [reason["draft"][key] for key in ("title", "date", "startTime", "costMinor")]
    assert draft == ["Big dig", "2027-05-09", "14:00", 300]


def test_missed_item_settles_its_reason(client, pipeline, get_review, maya):
    source = pipeline.ingest_items(unresolved=[UNRESOLVED])
    [reason] = get_review(source)["reviewReasons"]
    body = {"title": "Dig", "costMinor": 300, "childIds": [maya.id], "reviewReasonId": reason["id"]}

    item = client.post(f"/sources/{source.id}/items", json=body).json

    assert (item["sourceExcerpt"], item["tasks"][0]["title"]) == (reason["sourceExcerpt"], "Pay £3")
    assert pipeline.get_status(source) == "done"


def test_settling_a_reason_twice_leaves_the_other(client, pipeline, get_review):
    source = pipeline.ingest_items(unresolved=[UNRESOLVED, UNRESOLVED | {"code": "link_only"}])
    first, second = get_review(source)["reviewReasons"]

    for _ in range(2):
        client.delete(f"/sources/{source.id}/review-reasons/{first['id']}")

    assert get_review(source)["reviewReasons"] == [second]


@pytest.mark.parametrize(
    ("titles", "expected_dates"),
    [
        (["Zoo trip"], ["2027-03-12", "2027-05-05"]),
        ([], ["2027-03-12", "2027-04-20", "2027-05-05"]),
    ],
)
def test_resolving_an_ambiguous_change(
    client, pipeline, get_review, ambiguous_source, titles, expected_dates
):
    [change] = get_review(ambiguous_source)["pendingChanges"]
    item_ids = [item["id"] for item in change["candidates"] if item["title"] in titles]

    client.post(f"/pending-changes/{change['id']}/resolution", json={"itemIds": item_ids})

    assert [str(item.date) for item in pipeline.list_items()] == expected_dates
    assert pipeline.get_status(ambiguous_source) == "done"


def test_ignoring_an_ambiguous_change(client, pipeline, get_review, ambiguous_source):
    [change] = get_review(ambiguous_source)["pendingChanges"]

    client.delete(f"/pending-changes/{change['id']}")

    assert (pipeline.get_status(ambiguous_source), pipeline.list_history()) == ("done", [])
