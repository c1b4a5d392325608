from dataclasses import replace

import pytest

from dev.sources import ingest_document
from gatepost.documents.model import Document, DocumentProblem
from gatepost.items.removal import remove_source_items
from tests.extractions import DISCO, RESIDENTIAL, TRIP, create_update
from tests.fake_extractor import FakeExtractor

pytestmark = pytest.mark.usefixtures("maya")

YEAR_6 = {"year_groups": ["Year 6"]}


def list_reason_codes(source):
    return [reason["code"] for reason in source.review_reasons]


def test_item_is_created_for_the_matching_child(pipeline, maya):
    source = pipeline.ingest_items(TRIP)

    assert source.status == "done"
    assert pipeline.get_item().child_ids == [maya.id]
    assert pipeline.result.created_items == pipeline.list_items()


@pytest.mark.parametrize("status", ["done", "processing"])
def test_ingesting_a_source_again_duplicates_nothing(pipeline, session, family, status):
    source = pipeline.ingest_items(TRIP)
    source.status = status
    extractor = FakeExtractor({"items": [TRIP | {"source_excerpt": TRIP["title"]}]})

    ingest_document(session, family, source, Document.from_text(""), extractor, source.received_at)
    session.commit()

    assert (len(pipeline.list_items()), len(pipeline.list_tasks()), source.status) == (1, 3, "done")


@pytest.mark.parametrize(("kind", "expected"), [("paste", "needs_review"), ("email", "done")])
def test_source_for_other_year_groups(pipeline, kind, expected):
    source = pipeline.ingest_items(TRIP | {"audience": YEAR_6}, kind=kind)

    assert (source.status, pipeline.get_item().visibility) == (expected, "other_year_group")
    assert pipeline.list_tasks() == []


@pytest.mark.parametrize(("audience", "expected"), [({}, "needs_review"), (YEAR_6, "done")])
def test_unresolved_text_needs_review_if_it_may_concern_a_child(pipeline, audience, expected):
    text = {"code": "unassigned_date", "source_excerpt": "Keep 9 May free", "audience": audience}

    assert pipeline.ingest_items(unresolved=[text]).status == expected


def test_document_problem_is_a_review_reason(pipeline):
    problem = DocumentProblem("poor_ocr", "The photo is blurred.")
    document = replace(Document.from_text(""), problems=(problem,))

    assert list_reason_codes(pipeline.ingest_items(TRIP, document=document)) == ["poor_ocr"]


def test_change_with_no_readable_detail_needs_review(pipeline):
    pipeline.ingest_items(TRIP)

    assert list_reason_codes(pipeline.ingest_items(create_update("Trip"))) == ["unread_change"]


@pytest.mark.parametrize(
    ("excerpt", "expected"),
    [("Sadly the museum can't have us", ["unread_change"]), ("Sadly the hamster has died", [])],
)
def test_possible_change_needs_review_only_if_it_names_an_item(pipeline, excerpt, expected):
    pipeline.ingest_items(TRIP)

    source = pipeline.ingest_items(
        unresolved=[{"code": "possible_change", "source_excerpt": excerpt}]
    )

    assert list_reason_codes(source) == expected


def test_listing_a_cancelled_item_again_needs_review(pipeline):
    pipeline.ingest_items(DISCO | {"status": "cancelled"})

    assert list_reason_codes(pipeline.ingest_items(DISCO)) == ["status_conflict"]
    assert pipeline.get_item().status == "cancelled"


def test_time_without_a_date_asks_for_the_date(pipeline):
    source = pipeline.ingest_items(create_update("Party", start_time="11:00"))

    assert (source.status, pipeline.get_item().is_date_uncertain) == ("needs_review", True)


def test_cancellation_of_an_unknown_event_is_news(pipeline):
    source = pipeline.ingest_items(create_update("Disco", status="cancelled"))

    assert source.news == ["Disco is cancelled"]


def test_news_is_listed_once(pipeline):
    pipeline.ingest_items(news=["Head lice"])

    assert pipeline.ingest_items(news=["HEAD LICE", "New menu"]).news == ["New menu"]


def test_removal_keeps_items_that_another_source_mentions(pipeline, session):
    source = pipeline.ingest_items(TRIP, DISCO)
    pipeline.ingest_items(DISCO | {"source_excerpt": "Remember the disco"})

    remove_source_items(session, source)
    session.delete(source)
    session.commit()

    assert pipeline.get_item().source_excerpt == "Remember the disco"
    assert pipeline.list_tasks() == []


def test_repeated_cancellation_of_a_reinstated_item_needs_review(pipeline):
    cancellation = create_update("Disco", status="cancelled")
    for item in (DISCO, cancellation, create_update("Disco")):
        pipeline.ingest_items(item)

    assert list_reason_codes(pipeline.ingest_items(cancellation)) == ["status_conflict"]


def test_passing_mention_of_another_price_needs_review(pipeline):
    pipeline.ingest_items(TRIP)

    source = pipeline.ingest_items({"title": "Museum trip", "cost_minor": 250})

    assert list_reason_codes(source) == ["uncertain_item"]


def test_items_beyond_the_limit_need_review(pipeline):
    source = pipeline.ingest_items(*[DISCO] * 500, TRIP)

    assert (pipeline.get_item().title, list_reason_codes(source)) == ("Disco", ["limit_exceeded"])


def test_change_to_a_later_day_within_a_range_needs_review(pipeline):
    pipeline.ingest_items(RESIDENTIAL)

    source = pipeline.ingest_items(create_update("Residential", date="2027-06-15"))

    assert list_reason_codes(source) == ["unread_change"]
