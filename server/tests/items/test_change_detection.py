from datetime import timedelta

import pytest

from tests.extractions import DISCO, RESIDENTIAL, TRIP, YEAR_4, create_update
from tests.factories import NOW

pytestmark = pytest.mark.usefixtures("maya", "leo")

TRIP_MOVE = create_update("Trip", date="2027-03-19")


def list_dates(pipeline):
    return [str(item.date) for item in pipeline.list_items()]


@pytest.mark.parametrize(
    "update",
    [
        pytest.param(
            TRIP | {"title": "Visit to the MUSEUM", "date": "2027-03-19"}, id="fingerprint"
        ),
        pytest.param({"title": "Museum trip", "date": "2027-03-19"}, id="no audience"),
        pytest.param(TRIP_MOVE, id="similar title"),
        pytest.param(
            TRIP_MOVE | {"title": "Event", "previous_date": "2027-03-12"}, id="previous date"
        ),
        pytest.param(create_update("Trip", date_shift_days=7), id="shift"),
    ],
)
def test_move_updates_the_item(pipeline, maya, update):
    pipeline.ingest_items(TRIP)
    source = pipeline.ingest_items(update)

    assert (source.status, pipeline.get_item().child_ids) == ("done", [maya.id])
    assert pipeline.list_history() == [("date", "2027-03-12", "2027-03-19")]
    assert pipeline.result.changed_items == pipeline.list_items()


@pytest.mark.parametrize(
    "reminder",
    [
        TRIP,
        {"title": "Trip", "date": "2027-03-12"},
        {"title": "Museum trip payment", "deadline": "2027-03-08"},
    ],
)
def test_reminder_changes_nothing(pipeline, reminder):
    pipeline.ingest_items(TRIP)
    pipeline.ingest_items(reminder)

    assert (pipeline.get_item().cost_minor, pipeline.list_history()) == (800, [])


@pytest.mark.parametrize(
    ("first", "second"),
    [
        (DISCO, {"date": "2027-03-25", "is_additional": True}),
        (DISCO | {"title": "INSET day", "is_closure": True}, {"date": "2027-03-25"}),
        (DISCO | {"title": "Football match"}, {"date": "2027-03-25"}),
        (DISCO | {"audience": YEAR_4}, {"audience": {"year_groups": ["Year 1"]}}),
        (DISCO | {"audience": {"year_groups": ["Year 6"]}}, {"audience": {}}),
        (DISCO | {"title": "Christmas lunch"}, {"title": "Christmas jumper day"}),
        (DISCO | {"title": "Aria's party", "start_time": "10:00"}, {"title": "Fred's party"}),
    ],
)
def test_second_event_is_a_second_item(pipeline, first, second):
    pipeline.ingest_items(first)
    pipeline.ingest_items(first | second)

    assert (len(pipeline.list_items()), pipeline.list_history()) == (2, [])


def test_event_after_one_already_held_is_a_second_item(pipeline):
    pipeline.ingest_items(DISCO)
    pipeline.ingest_items(DISCO | {"date": "2027-04-22"}, received_at=NOW + timedelta(days=20))

    assert list_dates(pipeline) == ["2027-03-18", "2027-04-22"]


def test_event_listed_beside_a_known_one_is_a_second_item(pipeline):
    pipeline.ingest_items(DISCO)
    pipeline.ingest_items(DISCO | {"date": "2027-03-11"}, DISCO)

    assert (list_dates(pipeline), pipeline.list_history()) == (["2027-03-11", "2027-03-18"], [])


def test_distant_move_without_change_wording_asks_for_the_date(pipeline):
    pipeline.ingest_items(DISCO)
    pipeline.ingest_items(DISCO | {"date": "2027-07-15"})

    assert pipeline.get_item().is_date_uncertain


def test_correction_within_one_source_is_not_history(pipeline):
    pipeline.ingest_items(TRIP, TRIP_MOVE)

    assert (list_dates(pipeline), pipeline.list_history()) == (["2027-03-19"], [])


def test_older_message_only_fills_empty_fields(pipeline):
    pipeline.ingest_items(TRIP_MOVE | {"title": "Museum trip", "audience": YEAR_4})
    pipeline.ingest_items(TRIP | {"message_sent_at": "2027-02-22T09:00"})

    assert (list_dates(pipeline), pipeline.get_item().cost_minor) == (["2027-03-19"], 800)


@pytest.mark.parametrize("repeat", [TRIP, TRIP | {"source_excerpt": "A photo of it"}, TRIP_MOVE])
def test_repeated_message_reverts_no_move(pipeline, repeat):
    for item in (TRIP, TRIP_MOVE, TRIP_MOVE | {"date": "2027-03-26"}, repeat):
        pipeline.ingest_items(item)

    assert list_dates(pipeline) == ["2027-03-26"]


def test_move_back_to_the_first_date(pipeline):
    for item in (TRIP, TRIP_MOVE, TRIP_MOVE | {"date": "2027-03-12"}):
        pipeline.ingest_items(item)

    assert list_dates(pipeline) == ["2027-03-12"]


def test_dated_move_applies_to_an_undated_letter_pasted_after_it_was_sent(pipeline):
    pipeline.ingest_items(TRIP)
    pipeline.ingest_items(TRIP_MOVE | {"message_sent_at": "2027-02-26T09:00"})

    assert list_dates(pipeline) == ["2027-03-19"]


def test_cancellation_is_reversible(pipeline):
    for item in (DISCO, create_update("Disco", status="cancelled"), create_update("Disco")):
        pipeline.ingest_items(item)

    assert pipeline.list_history() == [
        ("status", "scheduled", "cancelled"),
        ("status", "cancelled", "scheduled"),
    ]


def test_postponed_item_takes_a_new_date_after_its_old_one(pipeline):
    pipeline.ingest_items(DISCO)
    pipeline.ingest_items(create_update("Disco", status="postponed"))
    pipeline.ingest_items(DISCO | {"date": "2027-05-20"}, received_at=NOW + timedelta(days=55))

    assert (list_dates(pipeline), pipeline.get_item().status) == (["2027-05-20"], "scheduled")


@pytest.mark.parametrize("title", ["Trip", "Farm trip", "Event"])
def test_ambiguous_cancellation_changes_nothing_and_needs_review(pipeline, title):
    pipeline.ingest_items(TRIP, TRIP | {"title": "Zoo trip", "date": "2027-04-20"})
    source = pipeline.ingest_items(create_update(title, status="cancelled"))

    assert (source.status, pipeline.list_history()) == ("needs_review", [])


def test_move_for_one_year_group_leaves_the_other_child(pipeline, maya, leo):
    pipeline.ingest_items(DISCO)
    pipeline.ingest_items(create_update("Disco", date="2027-03-25", audience=YEAR_4))

    assert list_dates(pipeline) == ["2027-03-18", "2027-03-25"]
    assert [item.child_ids for item in pipeline.list_items()] == [[leo.id], [maya.id]]


def test_wider_audience_adds_a_child(pipeline, maya, leo):
    pipeline.ingest_items(DISCO | {"audience": YEAR_4})
    pipeline.ingest_items(DISCO | {"audience": {"is_whole_school": True}})

    assert pipeline.get_item().child_ids == [maya.id, leo.id]


def test_moved_range_keeps_its_length(pipeline):
    pipeline.ingest_items(RESIDENTIAL)
    pipeline.ingest_items(create_update("Residential", date="2027-06-21"))

    assert str(pipeline.get_item().end_date) == "2027-06-23"


def test_shortened_title_on_another_day_waits_for_a_parent(pipeline):
    pipeline.ingest_items({"title": "PTA Spring Auction", "date": "2027-03-13"})

    source = pipeline.ingest_items({"title": "Auction", "date": "2027-04-17"})

    assert (source.status, list_dates(pipeline)) == ("needs_review", ["2027-03-13"])


def test_cancelled_item_returns_with_a_new_date_after_its_day(pipeline):
    pipeline.ingest_items(DISCO)
    pipeline.ingest_items(create_update("Disco", status="cancelled"))

    pipeline.ingest_items(DISCO | {"date": "2027-03-25"}, received_at=NOW + timedelta(days=19))

    assert (pipeline.get_item().status, list_dates(pipeline)) == ("scheduled", ["2027-03-25"])


@pytest.mark.parametrize("first_year_group", ["Year 4", "Year 6"])
def test_item_that_gains_a_child_is_reported_as_new(pipeline, clock, first_year_group):
    pipeline.ingest_items(DISCO | {"audience": {"year_groups": [first_year_group]}})
    clock.advance_time(days=1)

    pipeline.ingest_items(DISCO | {"audience": {"year_groups": [first_year_group, "Year 1"]}})

    assert pipeline.result.changed_items == pipeline.list_items()
    assert pipeline.get_item().created_at == clock.get_current_time()
