from datetime import date, timedelta

import pytest

from gatepost.items.occurrences import list_occurrence_dates
from tests.extractions import SWIMMING, YEAR_4, create_update
from tests.factories import NOW

pytestmark = pytest.mark.usefixtures("maya")

SESSION_CANCELLATION = create_update("Swimming", date="2027-03-10", status="cancelled")


def list_task_days(pipeline):
    return [task.due_date.day for task in pipeline.list_tasks()]


def test_series_has_one_bring_task_per_occurrence(pipeline):
    pipeline.ingest_items(SWIMMING)

    assert list_task_days(pipeline) == [3, 10, 17, 24]


def test_series_with_no_end_lasts_the_school_year(pipeline):
    pipeline.ingest_items(SWIMMING | {"end_date": None})

    assert pipeline.get_item().last_date == date(2027, 7, 31)


def test_cancelled_session_leaves_the_series(pipeline):
    pipeline.ingest_items(SWIMMING)
    pipeline.ingest_items(SESSION_CANCELLATION)

    assert pipeline.list_history() == [("excluded_dates", None, "2027-03-10")]
    assert list_task_days(pipeline) == [3, 17, 24]


def test_cancelled_session_is_reinstated(pipeline):
    for item in (SWIMMING, SESSION_CANCELLATION, create_update("Swimming", date="2027-03-10")):
        pipeline.ingest_items(item)

    assert list_task_days(pipeline) == [3, 10, 17, 24]


@pytest.mark.parametrize("previous_date", ["2027-03-10", None])
def test_moved_session_takes_its_task(pipeline, previous_date):
    pipeline.ingest_items(SWIMMING)
    pipeline.ingest_items(create_update("Swimming", date="2027-03-11", previous_date=previous_date))

    assert pipeline.list_history() == [("date", "2027-03-10", "2027-03-11")]
    assert list_task_days(pipeline) == [3, 11, 17, 24]


def test_time_of_one_session_leaves_the_others(pipeline):
    pipeline.ingest_items(SWIMMING)
    pipeline.ingest_items(create_update("Swimming", date="2027-03-10", start_time="14:00"))

    assert [item.start_time.hour for item in pipeline.list_items()] == [13, 14]


def test_delayed_start_keeps_the_last_day(pipeline):
    pipeline.ingest_items(SWIMMING)
    pipeline.ingest_items(create_update("Swimming", date="2027-03-10"))

    assert list_task_days(pipeline) == [10, 17, 24]


def test_reminder_of_a_running_series_changes_nothing(pipeline):
    pipeline.ingest_items(SWIMMING)
    pipeline.ingest_items(SWIMMING | {"date": "2027-03-17"}, received_at=NOW + timedelta(days=14))

    assert (pipeline.list_history(), list_task_days(pipeline)) == ([], [3, 10, 17, 24])


def test_request_for_one_session_makes_one_task(pipeline):
    request = {"type": "bring", "title": "Bring pyjamas"}
    pipeline.ingest_items(SWIMMING)
    pipeline.ingest_items({"title": "Swimming", "date": "2027-03-17", "requests": [request]})

    assert list_task_days(pipeline) == [3, 10, 17, 17, 24]


def test_series_skips_a_closure(pipeline):
    pipeline.ingest_items(SWIMMING, {"title": "INSET", "date": "2027-03-17", "is_closure": True})
    series, closure = pipeline.list_items()

    dates = list_occurrence_dates(series, date.min, date.max, [closure])

    assert [occurrence.day for occurrence in dates] == [3, 10, 24]


def list_session_days(pipeline, child):
    return sorted(
        occurrence.day
        for item in pipeline.list_items()
        if child.id in item.child_ids
        for occurrence in list_occurrence_dates(item, date.min, date.max)
    )


@pytest.mark.parametrize(
    ("update", "expected_days"),
    [
        (SESSION_CANCELLATION, [3, 17, 24]),
        (create_update("Swimming", date="2027-03-11", previous_date="2027-03-10"), [3, 11, 17, 24]),
    ],
    ids=["cancelled", "moved"],
)
def test_session_change_for_one_year_group_leaves_the_other_child(
    pipeline, maya, leo, update, expected_days
):
    pipeline.ingest_items(SWIMMING)
    pipeline.ingest_items(update | {"audience": YEAR_4})

    assert list_session_days(pipeline, maya) == expected_days
    assert list_session_days(pipeline, leo) == [3, 10, 17, 24]


def test_new_date_for_a_cancelled_session_moves_no_other(pipeline, maya):
    pipeline.ingest_items(SWIMMING)
    pipeline.ingest_items(SESSION_CANCELLATION)
    pipeline.ingest_items(create_update("Swimming", date="2027-03-19", previous_date="2027-03-10"))

    assert list_session_days(pipeline, maya) == [3, 17, 19, 24]


def test_session_moved_to_the_day_of_another_leaves_the_rest(pipeline, maya):
    pipeline.ingest_items(SWIMMING)
    pipeline.ingest_items(create_update("Swimming", date="2027-03-17", previous_date="2027-03-10"))

    assert set(list_session_days(pipeline, maya)) == {3, 17, 24}


def test_first_session_moved_to_the_day_of_another_delays_the_start(pipeline, maya):
    pipeline.ingest_items(SWIMMING)
    pipeline.ingest_items(create_update("Swimming", date="2027-03-17", previous_date="2027-03-03"))

    assert list_session_days(pipeline, maya) == [17, 24]


def test_new_date_that_replaces_no_known_session_needs_review(pipeline):
    pipeline.ingest_items(SWIMMING)

    source = pipeline.ingest_items(
        create_update("Swimming", date="2027-03-05"), received_at=NOW + timedelta(days=3)
    )

    assert source.status == "needs_review"


def test_retimed_session_keeps_its_tick(pipeline):
    pipeline.ingest_items(SWIMMING)
    pipeline.tick_tasks()
    pipeline.ingest_items(create_update("Swimming", date="2027-03-10", start_time="14:00"))

    assert pipeline.list_tasks(done=False) == []
