import pytest

from tests.extractor.extraction import extract_item, extract_text, parse_date

LETTER = """Dear Year 4 Parents,

On Friday 19 March we will visit the Science Museum.

The cost is £8. Please pay by Friday 12 March.

Children will need a packed lunch.

Mrs Gale

I give permission for my child to visit the Science Museum on 19 March.
"""

NEWSLETTER = """Oakfield Primary Newsletter

Book Fair
Thank you to everyone who came on 11 February. We raised £420.

Spring Disco
The disco is on Thursday 18 March at 6pm. Tickets are £3.

Year 1 Farm Trip
Year 1 will visit Home Farm on Tuesday 23 March. They will need wellies.

Class Photos
Order forms must be returned by Friday 12 March.
"""


def test_paragraphs_and_reply_slip_of_a_letter_make_one_item():
    item = extract_item(LETTER)

    assert [request.type for request in item.requests] == ["form", "payment", "bring"]


def test_salutation_supplies_the_audience():
    assert extract_item(LETTER).audience.year_groups == ["Year 4"]


def test_each_upcoming_section_of_a_newsletter_makes_an_item():
    dates = [item.date or item.deadline for item in extract_text(NEWSLETTER).items]

    assert dates == [parse_date("03-18"), parse_date("03-23"), parse_date("03-12")]


def test_cost_stays_in_its_section():
    assert [item.cost_minor for item in extract_text(NEWSLETTER).items] == [300, None, None]


def test_audience_stays_in_its_section():
    audiences = [item.audience.year_groups for item in extract_text(NEWSLETTER).items]

    assert audiences == [[], ["Year 1"], []]


def test_each_sitting_is_an_item():
    items = extract_text("The disco is on 18 March.\nKS1: 4.30-5.30pm\nKS2: 6-7pm").items

    assert [item.start_time.hour for item in items] == [16, 18]


def test_deadline_after_an_event_is_a_separate_item():
    text = "Options evening is on 11 March at 6pm. The choices form is due by 26 March."

    assert [item.deadline for item in extract_text(text).items] == [None, parse_date("03-26")]


def test_reply_in_a_chat_corrects_the_date():
    text = (
        "[01/03/2027, 09:00] Jo: Cake sale is on Thursday\n"
        "[01/03/2027, 09:05] Jo: Sorry, it's Friday"
    )

    assert extract_item(text).date == parse_date("03-05")


def test_week_heading_places_the_weekdays_below_it():
    text = "Week beginning 15 March\nTuesday: Spelling bee\nFriday: Cake sale"

    dates = [item.date for item in extract_text(text).items]

    assert dates == [parse_date("03-16"), parse_date("03-19")]


def test_repeated_page_header_counts_once_as_a_title():
    text = "Disco on Thursday 18 March at 6pm.\n\n"

    titles = [extract_item(text + "School lunch menu\n\n" * count).title for count in (1, 16)]

    assert titles == ["Disco", "Disco"]


@pytest.mark.parametrize(
    ("introduction", "expected"),
    [
        ("These events are cancelled:", "cancelled"),
        ("The following will not go ahead:", "cancelled"),
        ("These events are postponed:", "postponed"),
        ("The disco is cancelled, so our remaining dates are:", "scheduled"),
        ("The trip is cancelled but these are going ahead:", "scheduled"),
        ("As the event was cancelled, here are the new dates:", "scheduled"),
    ],
)
def test_listed_events_take_the_status_of_their_introduction(introduction, expected):
    text = f"{introduction}\n9 March - Spring Concert\n17 March - Quiz Night"

    assert [item.status for item in extract_text(text).items if item.date] == [expected, expected]


@pytest.mark.parametrize(
    "row",
    [
        "(was 5 June) 12 June\tSummer fair",
        "Summer fair\t(was 5 June) 12 June",
        "12 June (was 5 June) Summer fair",
        "12 June\tSummer fair\t(was Hall) Field",
        "The summer fair is on (was 5 June) 12 June.",
    ],
)
def test_row_with_an_old_value_gives_its_event(row):
    item, _ = extract_text(f"{row}\n14 June\tDisco").items

    assert (item.title, item.date) == ("Summer fair", parse_date("06-12"))


def test_old_value_counts_as_change_wording():
    assert extract_item("Summer fair: (was 5 June) 12 June").has_change_wording


def test_second_event_after_a_move_is_kept():
    text = (
        "Our visit will now take place on Tuesday 23rd March.\n\n"
        "One more thing: swimming starts on Thursday, so please remember a costume and towel."
    )

    dates = [item.date for item in extract_text(text).items]

    assert dates == [parse_date("03-23"), parse_date("03-04")]
