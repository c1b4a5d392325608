import datetime as dt

import pytest

from gatepost.extractor.spans.date_resolution import resolve_span
from gatepost.extractor.spans.model import DateSpan, GroupSpan, MoneySpan, RecurrenceSpan, TimeSpan
from tests.extractor.extraction import LONDON, RECEIVED_AT, find_spans, parse_date


def find_dates(text, time_zone=LONDON):
    spans = find_spans(text, DateSpan, time_zone)
    return [date for span in spans for date in resolve_span(span, RECEIVED_AT)]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("tomorrow", "03-02"),
        ("on Friday", "03-05"),
        ("next Tuesday", "03-09"),
        ("a week on Friday", "03-12"),
        ("on the 19th", "03-19"),
        ("pay by the 26th and sign the form", "03-26"),
        ("on the sixteenth of April", "04-16"),
        ("on the twenty-first of May", "05-21"),
        ("by the end of this week", "03-05"),
        ("by the end of April", "04-30"),
        ("the Friday before (19th)", "03-19"),
        ("Monday, Week 4, 17 May", "05-17"),
        ("15th OctoberHalf-term holiday", "10-15"),
    ],
)
def test_single_date_is_resolved(text, expected):
    assert find_dates(text) == [parse_date(expected)]


@pytest.mark.parametrize(
    "text", ["15-19 March", "Mon 15th to Fri 19th March", "March 15–19", "Book Week 15-19 March"]
)
def test_range_has_both_ends(text):
    assert find_dates(text) == [parse_date("03-15"), parse_date("03-19")]


@pytest.mark.parametrize(
    ("time_zone", "expected"),
    [(LONDON, "05-04"), ("Australia/Sydney", "05-04"), ("America/Chicago", "04-05")],
)
def test_time_zone_selects_the_order_of_a_numeric_date(time_zone, expected):
    assert find_dates("on 4/5", time_zone) == [parse_date(expected)]


@pytest.mark.parametrize(
    "text",
    [
        "bring a sun hat",
        "they came 2nd place",
        "Year 4 may wear trainers",
        "call 01632 960118",
        "reference SAC/27/01",
        "open 24/7",
        "31 February",
        "by Friday of Week 5",
        "rosettes for 1st, 2nd and 3rd",
    ],
)
def test_text_is_not_a_date(text):
    assert find_dates(text) == []


@pytest.mark.parametrize(
    ("text", "expected_start", "expected_end"),
    [
        ("9.30am", dt.time(9, 30), None),
        ("at 5", dt.time(17), None),
        ("home for 6", dt.time(18), None),
        ("14:15", dt.time(14, 15), None),
        ("at noon", dt.time(12), None),
        ("6-7:30pm", dt.time(18), dt.time(19, 30)),
        ("11am to 1", dt.time(11), dt.time(13)),
        ("half 3 till half 4", dt.time(15, 30), dt.time(16, 30)),
    ],
)
def test_time_is_matched(text, expected_start, expected_end):
    (span,) = find_spans(text, TimeSpan)

    assert (span.start, span.end) == (expected_start, expected_end)


@pytest.mark.parametrize("text", ["£3.50", "ages 5-11", "Years 3-6", "at 20 minutes each"])
def test_text_is_not_a_time(text):
    assert find_spans(text, TimeSpan) == []


@pytest.mark.parametrize(
    ("text", "time_zone", "expected"),
    [
        ("£8", LONDON, MoneySpan(800, "GBP")),
        ("£1,240.50", LONDON, MoneySpan(124050, "GBP")),
        ("£5 200.00", LONDON, MoneySpan(520000, "GBP")),
        ("50p", LONDON, MoneySpan(50, "GBP")),
        ("a fiver", LONDON, MoneySpan(500, "GBP")),
        ("€12", "Europe/Dublin", MoneySpan(1200, "EUR")),
        ("$28", "Australia/Sydney", MoneySpan(2800, "AUD")),
    ],
)
def test_amount_is_matched(text, time_zone, expected):
    assert find_spans(text, MoneySpan, time_zone) == [expected]


@pytest.mark.parametrize(
    ("text", "time_zone", "expected"),
    [
        ("Y4", LONDON, ("Year 4",)),
        ("Year group: 4", LONDON, ("Year 4",)),
        ("4B", LONDON, ("Year 4",)),
        ("Years 3-5", LONDON, ("Year 3", "Year 4", "Year 5")),
        ("KS1", LONDON, ("Year 1", "Year 2")),
        ("Nursery to P2", LONDON, ("Nursery", "P1", "P2")),
        ("grades K-1", "America/Chicago", ("Kindergarten", "Grade 1")),
        ("3rd and 4th class", "Europe/Dublin", ("3rd Class", "4th Class")),
    ],
)
def test_year_groups_are_expanded(text, time_zone, expected):
    assert find_spans(text, GroupSpan, time_zone) == [GroupSpan(expected)]


@pytest.mark.parametrize(
    "text",
    ["sign in at reception", "it is kinder to say so", "a 5k run", "page 1of 1", "8U semifinal"],
)
def test_text_is_not_a_year_group(text):
    assert find_spans(text, GroupSpan) == []


@pytest.mark.parametrize(
    ("text", "expected"),
    [("every Tuesday", (1,)), ("on Tuesdays and Thursdays", (1, 3)), ("weekly on a Friday", (4,))],
)
def test_recurrence_lists_its_weekdays(text, expected):
    assert find_spans(text, RecurrenceSpan) == [RecurrenceSpan(expected)]
