import datetime as dt

import pytest

from tests.extractor.extraction import segment_text


def list_texts(text):
    return [clause.text.get_text() for clause in segment_text(text)]


def test_abbreviation_does_not_end_a_sentence():
    assert list_texts("See Mrs. Gale at 9 a.m. on Friday. Bring a coat.") == [
        "See Mrs. Gale at 9 a.m. on Friday",
        "Bring a coat",
    ]


@pytest.mark.parametrize("period", ["this term", "this week"])
def test_period_after_an_abbreviation_continues_the_sentence(period):
    assert len(list_texts(f"We use the field for P.E. {period}.")) == 1


def test_aside_that_states_more_than_an_old_value_is_kept():
    clauses = segment_text("Summer fair 12 June (was 5 June, pay by 1 June)")

    assert sum(clause.text.words.count("<date>") for clause in clauses) == 3


def test_sentence_with_two_events_has_two_clauses():
    assert list_texts("The disco is on 12 March and the fair is on 20 March.") == [
        "The disco is on 12 March",
        "the fair is on 20 March",
    ]


def test_diary_without_line_breaks_has_one_clause_per_date():
    assert list_texts("9 March Book fair 12 March Disco 20 March Spring fair") == [
        "9 March Book fair",
        "12 March Disco",
        "20 March Spring fair",
    ]


def test_month_heading_completes_the_days_below_it():
    assert list_texts("APRIL\nTue 20 Class photos")[-1] == "Tue 20 APRIL Class photos"


def test_table_with_one_cell_per_line_is_rebuilt_with_its_year_column():
    text = "Date\nYear\nEvent\n17 June\n4\nRiver study\n22 June\nAll\nConcert"

    assert list_texts(text) == ["17 June\tYear 4\tRiver study", "22 June\tAll\tConcert"]


def test_clauses_of_a_letter_are_classified():
    text = "Dear Parents,\nSpring Disco\nThe disco is on 12 March.\nKind regards\nMrs Gale"

    kinds = [clause.kind for clause in segment_text(text)]

    assert kinds == ["salutation", "heading", "prose", "signature", "signature"]


@pytest.mark.parametrize(
    "text",
    [
        "[25/02/2027, 19:02] Jo: Disco is tomorrow",
        "25th February 2027\nDear Parents,\nThe disco is tomorrow.",
        "From: office@example.org\nSent: 25 February 2027 09:00\nSubject: Disco\nIt is tomorrow.",
    ],
)
def test_own_date_of_a_message_is_its_reference(text):
    assert segment_text(text)[-1].message.reference.date() == dt.date(2027, 2, 25)


def test_dated_sentence_that_ends_like_a_footer_is_prose():
    (clause,) = segment_text("The disco is on 12 March, as agreed under our privacy policy.")

    assert clause.kind == "prose"
