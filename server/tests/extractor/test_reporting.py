import pytest

from tests.extractor.extraction import extract_text

SHORT_NEWSLETTER = """Dear families,

School photos
School photos for the whole school are on 12 March.

INSET day
School is closed to all pupils on 19 March for an INSET day.

New library
Our new library is now open at lunchtimes."""


def list_codes(text):
    return [entry.code for entry in extract_text(text).unresolved]


def test_clear_message_reports_nothing():
    assert list_codes("Year 4 trip to museum Fri 12 Mar, £8, consent form by 10 Mar") == []


def test_message_that_is_only_a_link_is_reported():
    assert list_codes("This week's newsletter: https://example.org/news") == ["link_only"]


@pytest.mark.parametrize(
    "text",
    [
        "Please keep 9 May free.",
        "The cross-country race is on 13 March.\n\nPlease keep 9 May free.",
    ],
)
def test_future_date_without_a_role_is_reported(text):
    excerpts = [entry.source_excerpt for entry in extract_text(text).unresolved]

    assert excerpts == ["Please keep 9 May free."]


@pytest.mark.parametrize(
    "text",
    [
        "Please send in an empty shoebox.",
        "Please return the consent form.",
        "Please pay as soon as you can.",
    ],
)
def test_request_without_an_event_is_an_item_or_reported(text):
    extraction = extract_text(text)

    assert extraction.items or extraction.unresolved


def test_past_event_is_neither_an_item_nor_reported():
    extraction = extract_text("Thank you for coming to the fair on 13 February. We raised £800.")

    assert (extraction.items, extraction.unresolved) == ([], [])


def test_undated_notice_is_news():
    text = "We have had several cases of head lice in school."

    assert extract_text(text).news == [text]


def test_pleasantry_is_not_news():
    assert extract_text("Thank you all for a lovely first week back.").news == []


def test_cancellation_in_unknown_words_is_a_possible_change():
    assert list_codes("Sadly the wind has put paid to the regatta.") == ["possible_change"]


def test_old_date_with_no_new_one_is_a_possible_change():
    assert list_codes("Summer fair (was 5 June)") == ["possible_change"]


def test_event_date_that_joins_another_item_is_reported():
    text = "Spring Break is 22-26 March. Classes resume Mon 29 March."

    assert list_codes(text) == ["uncertain_item"]


def test_event_dated_today_is_not_reported():
    assert list_codes("Book fair Monday 1 March in the hall") == []


@pytest.mark.parametrize(
    "row",
    [
        "Mon 3 May\tSports day\tDisco",
        "Mon 3 May - Sports day, Disco",
        "Mon 3 May\tSports day; Disco",
        "Mon 3 May: Sports day 10am and Disco 6pm",
    ],
)
def test_row_with_two_events_is_reported(row):
    assert list_codes(f"{row}\nTue 4 May\tClass photos") == ["uncertain_item"]


def test_undated_section_of_a_short_newsletter_is_news():
    expected = ["New library: Our new library is now open at lunchtimes."]

    assert extract_text(SHORT_NEWSLETTER).news == expected


def test_news_heading_is_not_a_location():
    assert [item.location for item in extract_text(SHORT_NEWSLETTER).items] == [None, None]
