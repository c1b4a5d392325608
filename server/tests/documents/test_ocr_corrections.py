import pytest

from gatepost.documents.layout.geometry import Box, Word
from gatepost.documents.ocr.corrections import correct_words


def correct_text(text):
    words = [Word(token, Box(0, 0, 1, 1), 1, confidence=0.6) for token in text.split()]
    return " ".join(word.text for word in correct_words(words))


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ('Tuesday 29" September', "Tuesday 29th September"),
        ("by 21* October", "by 21st October"),
        ("215' May", "21st May"),
        ("Mon5 Apr at 810am", "Mon 5 Apr at 8:10am"),
        ("pay by 5™", "pay by 5th"),
        ("2gth April", "29th April"),
        ("2ist May", "21st May"),
        ("June 3°,", "June 3rd,"),
        ("liam - Spm", "11am - 5pm"),
        ("ilam to Ipm", "11am to 1pm"),
        ("July13", "July 13"),
        ("1O.3Oam", "10.30am"),
        ("£l2,5O", "£12.50"),
    ],
)
def test_misread_value_is_corrected(text, expected):
    assert correct_text(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "Sam and Liam",
        "£2,400",
        "Friday 3pm",
        "In October 15% were late",
        "Monday 4B swim",
        "3-4 May",
        "Friday 20p each",
        "Monday 3/4",
    ],
)
def test_correct_text_is_unchanged(text):
    assert correct_text(text) == text
