import datetime as dt

import pytest

from tests.extractor.extraction import extract_item, extract_text, parse_date


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Year 4 trip to museum Fri 12 Mar, £8", "Museum trip"),
        ("We are holding a Spooky Disco on 12 March.", "Spooky Disco"),
        ("Zorbing Bonanza will take place on 12 March.", "Zorbing Bonanza"),
        ("School will be closed on 12 March for staff training.", "School closed – staff training"),
    ],
)
def test_title_names_the_event(text, expected):
    assert extract_item(text).title == expected


def test_departure_and_return_are_the_start_and_end():
    item = extract_item("Zoo trip on 19 March. We leave at 9am and will be back by 3.15pm.")

    assert (item.start_time, item.end_time) == (dt.time(9), dt.time(15, 15))


def test_spending_money_is_not_the_cost():
    text = "Zoo trip on 19 March. Children may bring £3 spending money. The cost is £12."

    assert extract_item(text).cost_minor == 1200


def test_deposit_and_balance_are_separate_payments():
    item = extract_item(
        "The residential is from 7 to 9 June and costs £180. A deposit of £40 is due by 12 March. "
        "The balance of £140 is due by 7 May."
    )

    assert [(request.amount_minor, request.due_date) for request in item.requests] == [
        (4000, parse_date("03-12")),
        (14000, parse_date("05-07")),
    ]


def test_bring_task_lists_every_thing():
    item = extract_item("Farm trip on 19 March. Please bring wellies, a coat and a packed lunch.")

    assert [request.title for request in item.requests] == ["Bring wellies, coat and packed lunch"]


def test_refused_thing_is_no_task():
    assert extract_item("Farm trip on 19 March. A packed lunch is not required.").requests == []


def test_weekly_series_has_its_weekday_end_and_break():
    item = extract_item(
        "Chess club runs every Tuesday from 20 April to 25 May. There is no session on 4 May."
    )

    assert (item.weekdays, item.end_date, item.excluded_dates) == (
        ["tue"],
        parse_date("05-25"),
        [parse_date("05-04")],
    )


def test_move_keeps_the_previous_date():
    item = extract_item("Sports day has moved from 11 June to 18 June.")

    assert (item.previous_date, item.date) == (parse_date("06-11"), parse_date("06-18"))


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("The disco has been pushed back a week.", 7),
        ("The disco will be the night before instead.", -1),
    ],
)
def test_move_without_a_date_is_a_shift(text, expected):
    assert extract_item(text).date_shift_days == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Friday's disco is cancelled.", "cancelled"),
        ("The disco has been postponed. New date to follow.", "postponed"),
        ("The disco has been postponed until 19 March.", "scheduled"),
    ],
)
def test_status_follows_the_wording(text, expected):
    assert extract_item(text).status == expected


def test_weekday_mismatch_is_a_note():
    item = extract_item("Year 4 trip to museum Fri 14 Mar")

    assert item.notes == ["The message says Friday, but 14 March is a Sunday."]


def test_payment_link_is_kept():
    item = extract_item("Disco on 12 March, £3. Pay at pay.example.org/disco")

    assert item.action_url == "https://pay.example.org/disco"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("The disco is on 12 March in the main hall.", "Main hall"),
        ("Spring Concert\nDate: 12 March\nVenue: St Anne's Church", "St Anne's Church"),
        ("The quiz on 12 March will be held in the Humanities block.", "Humanities block"),
        ("A tree is down in the garden, so the fair on 12 March is now in the hall.", "Hall"),
        ("The disco has moved to 12 March. Venue is the same.", None),
        ("The disco is on 12 March. Pay at the office.", None),
    ],
)
def test_location_is_where_the_event_takes_place(text, expected):
    assert extract_item(text).location == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Sports day is on 11 June.", True),
        ("Year 1 will visit Home Farm on 19 March.", True),
        ("The concert is on 11 June on the school field.", True),
        ("Football is on 12 March in the gym.", False),
        ("Year 4 trip to the Science Museum on 19 March.", False),
    ],
)
def test_outdoor_event_is_recognised(text, expected):
    assert extract_item(text).is_outdoor is expected


def test_weekday_in_the_reason_for_a_move_is_not_the_previous_date():
    item = extract_item(
        "The disco has moved to Tuesday 23 March as the DJ is away on the Thursday."
    )

    assert (item.date, item.previous_date) == (parse_date("03-23"), None)


def test_event_is_not_its_own_thing_to_bring():
    assert extract_item("School photos\nSchool photos for all are on 12 March.").requests == []


def test_calendar_in_order_continues_into_the_next_year():
    text = "Term starts - 6 January 2028\nHalf term - 14 February\nEaster holidays - 10 April"

    assert extract_text(text).items[-1].date.isoformat() == "2028-04-10"
