import datetime as dt

import pytest

from gatepost.briefs.composer import compose_brief
from gatepost.briefs.composition.changes import WORDS_BY_FIELD
from gatepost.items.changes import TRACKED_FIELDS
from tests.briefs.agendas import create_agenda, create_agenda_item, create_change
from tests.briefs.scheduling import FRIDAY

JUNE_19 = dt.date(2027, 6, 19)


def compose_with_changes(item, *changes):
    agenda = create_agenda([item], changes=[create_change(item, *change) for change in changes])
    return compose_brief(agenda, "morning")


@pytest.mark.parametrize(
    ("change", "expected"),
    [
        (("date", "2027-06-12", "2027-06-19"), "Moved: Sports day from 12 Jun to 19 Jun."),
        (("date", None, "2027-06-19"), "Changed: Sports day is now on 19 Jun."),
        (
            ("start_time", "09:00", "13:30"),
            "Changed: Sports day on Sat 19 Jun now starts at 1:30pm instead of 9am.",
        ),
        (
            ("cost_minor", "800", "1150"),
            "Changed: Sports day on Sat 19 Jun now costs £11.50 instead of £8.",
        ),
        (("location", None, "Mill Park"), "Changed: Sports day on Sat 19 Jun is now at Mill Park."),
        (("status", "cancelled", "scheduled"), "Back on: Sports day on Sat 19 Jun."),
        (("excluded_dates", None, "2027-03-05"), "Cancelled: Sports day on Friday."),
        (("excluded_dates", "2027-03-05", None), "Back on: Sports day on Friday."),
    ],
)
def test_change_wording(change, expected):
    item = create_agenda_item("Sports day", date=JUNE_19, currency="GBP")

    assert compose_with_changes(item, change).text == expected


def test_every_tracked_field_has_wording():
    assert set(TRACKED_FIELDS) == {"status", *WORDS_BY_FIELD}


def test_other_changes_follow_a_move_without_repeating_the_title():
    item = create_agenda_item("Sports day", date=JUNE_19)
    changes = [("start_time", "09:00", "10:00"), ("date", "2027-06-12", "2027-06-19")]

    assert compose_with_changes(item, *changes).text == (
        "Moved: Sports day from 12 Jun to 19 Jun, and it now starts at 10am instead of 9am."
    )


def test_postponed_item_is_stated_with_no_new_date():
    item = create_agenda_item("Disco", date=FRIDAY, status="postponed")

    brief = compose_with_changes(item, ("status", "scheduled", "postponed"))

    assert brief.headline == "Disco postponed"
    assert brief.text == "Postponed: Disco on Friday, with no new date yet."


def test_old_cancellation_is_repeated_on_its_day():
    item = create_agenda_item("Disco", status="cancelled")

    assert compose_with_changes(item).text == "Cancelled: Disco today."


def test_due_dates_that_move_together_are_not_chained():
    item = create_agenda_item("Residential", date=JUNE_19)
    changes = [("deadline", "2027-03-08", "2027-03-15"), ("deadline", "2027-03-15", "2027-03-22")]

    assert compose_with_changes(item, *changes).text == (
        "Changed: Residential now has a deadline of 15 Mar instead of 8 Mar"
        " and now has a deadline of 22 Mar instead of 15 Mar."
    )


def test_due_date_that_moves_twice_is_one_change():
    item = create_agenda_item("Residential", date=JUNE_19)
    first_change = create_change(item, "deadline", "2027-03-08", "2027-03-15")
    second_change = create_change(item, "deadline", "2027-03-15", "2027-03-22")
    second_change.changed_at += dt.timedelta(minutes=1)

    brief = compose_brief(create_agenda([item], changes=[first_change, second_change]), "morning")

    assert brief.text == "Changed: Residential now has a deadline of 22 Mar instead of 8 Mar."
