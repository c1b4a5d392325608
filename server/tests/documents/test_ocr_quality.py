import pytest

from gatepost.documents.layout.geometry import Box, Line, Word
from gatepost.documents.ocr.plausibility import has_implausible_value
from gatepost.documents.ocr.quality import is_poor_page
from gatepost.documents.ocr.voting import merge_readings
from tests.documents.builders import NOTICE


def create_words(text, confidence):
    return tuple(
        Word(token, Box(100 * index, 0, 100 * index + 80, 16), 20, confidence=confidence)
        for index, token in enumerate(text.split())
    )


def is_reported(words):
    """Tests `words` as one line of a page that is otherwise read well."""
    return is_poor_page([Line(create_words(NOTICE, 0.96)), Line(tuple(words))])


@pytest.mark.parametrize(
    "text",
    [
        "45th June",
        "Ast June",
        "at lam",
        "Bam",
        "$n",
        "£15.t5",
        "Friday Hh June",
        "£4 or €1",
        "Sunday, January\tFair",
        "Monday 1 2nd April",
        "Fri 12 Har",
        "03/01/202",
        "Start 230 PM",
        "1:30am",
        "£2450",
    ],
)
def test_implausible_value_is_reported(text):
    assert has_implausible_value(text)


@pytest.mark.parametrize(
    "text",
    [
        "Fri 12 May",
        "Sunday, May 2",
        "May and June",
        "Fridays in June",
        "Sam and Pam",
        "£5. Thanks",
        "£1.50p",
        "Friday may be wet",
        "Friday 12th Cake Sale",
        "03/01/27",
        "11:30am",
        "1:30pm",
        "£2,450",
        "£1250.50",
    ],
)
def test_plausible_value_is_not_reported(text):
    assert not has_implausible_value(text)


def test_doubtful_word_after_a_day_is_reported():
    assert is_reported(create_words("Friday 26th", 0.95) + create_words("Nqy", 0.3))


def test_month_that_is_discarded_as_noise_is_reported():
    assert is_reported(create_words("September", 0.35))


@pytest.mark.parametrize(("other_text", "expected"), [("Entry £13", True), ("Entry £18", False)])
def test_uncertain_number_is_reported_unless_another_reading_agrees(other_text, expected):
    words = merge_readings([create_words("Entry £18", 0.8), create_words(other_text, 0.6)])

    assert is_reported(words) == expected
