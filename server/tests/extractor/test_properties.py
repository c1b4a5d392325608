"""Seeded property tests: differences that a reader does not notice change no result."""

import datetime as dt
import sys
import textwrap
from dataclasses import replace

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from benchmarks.corpus.score import read_records
from benchmarks.extraction_cases import DEVELOPMENT_PATH, create_requests
from gatepost.documents.model import Document
from gatepost.extractor.grammar import GrammarExtractor
from gatepost.extractor.interface import run_extractor
from tests.extractor.extraction import RECEIVED_AT, create_request, extract_item, extract_text

SEEDED = settings(derandomize=True, deadline=None, max_examples=150)
PASTED_REQUESTS = [
    request
    for case in read_records(DEVELOPMENT_PATH)
    if all(source["kind"] == "paste" for source in case["sources"])
    for request in create_requests(case)
][::2]
TRANSFORMATIONS = {
    "uppercase": str.upper,
    "lowercase": str.lower,
    "crlf": lambda text: text.replace("\n", "\r\n"),
    "non_breaking_spaces": lambda text: text.replace(" ", "\u00a0"),
    "curly_quotes": lambda text: text.replace("'", "’").replace('"', "”"),
    "trailing_spaces": lambda text: text.replace("\n", "  \n"),
}
DATE_FORMATS = [
    "{date.day} {date:%B}",
    "{date:%A} {ordinal} {date:%B}",
    "{date:%a} {date.day} {date:%b} {date.year}",
    "{date:%A}, {date:%B} {ordinal}",
    "the {ordinal} of {date:%B}",
    "{date:%d/%m/%Y}",
    "{date:%d.%m.%y}",
    "{date:%Y-%m-%d}",
]
LETTER = """Dear Year 4 Parents,

As part of our topic we will visit the Science Museum on {date}. \
The coach leaves at 9.15am and we will be back by 3pm.

The cost is £8.50 per child. Please pay online and return the consent form by {deadline}.

Children will need a packed lunch, a water bottle and a waterproof coat.

Mrs Gale"""
FRAGMENT_TEXT = (
    "Year 4|disco|trip to|on|by|from|until|every|Friday|31|29 February|0/0|9999|1st|March|2027|£"
    "|8.50|9am|-|:|,|.|(|)|'|\"|*|\n|\t|cancelled|moved to|bring|a coat|form|no|Maya|Dear|https://"
    "|@|🎉|[01/03/2027, 09:00] Jo:|Date|week beginning|deposit|balance|Oakfield Primary"
)
FRAGMENTS = FRAGMENT_TEXT.split("|")


def summarize_result(request):
    extraction = run_extractor(GrammarExtractor(), request)
    items = [
        item.model_dump_json(exclude={"source_excerpt", "alternative_titles"}).casefold()
        for item in extraction.items
    ]
    return items, [entry.code for entry in extraction.unresolved]


def format_date(date, date_format):
    suffix = "th" if 10 < date.day < 14 else {1: "st", 2: "nd", 3: "rd"}.get(date.day % 10, "th")
    return date_format.format(date=date, ordinal=f"{date.day}{suffix}")


def count_function_calls(text):
    call_count = 0

    def count_call(*_arguments):
        nonlocal call_count
        call_count += 1

    extract_text(text[:2000])
    sys.setprofile(count_call)
    try:
        extract_text(text)
    finally:
        sys.setprofile(None)
    return call_count


@pytest.mark.parametrize("transform_text", TRANSFORMATIONS.values(), ids=TRANSFORMATIONS)
def test_transformation_changes_no_corpus_result(transform_text):
    for request in PASTED_REQUESTS:
        document = Document.from_text(transform_text(request.document.join_text()))

        assert summarize_result(replace(request, document=document)) == summarize_result(request)


@SEEDED
@given(width=st.integers(40, 100))
def test_hard_wraps_change_no_result(width):
    text = LETTER.format(date="Friday 19 March", deadline="Friday 12 March")
    wrapped_text = "\n".join(textwrap.fill(line, width) for line in text.splitlines())

    assert summarize_result(create_request(wrapped_text)) == summarize_result(create_request(text))


@SEEDED
@given(day_count=st.integers(8, 140), date_format=st.sampled_from(DATE_FORMATS))
def test_every_date_spelling_gives_the_same_dates(day_count, date_format):
    date = RECEIVED_AT.date() + dt.timedelta(days=day_count)
    deadline = date - dt.timedelta(days=7)

    item = extract_item(
        LETTER.format(
            date=format_date(date, date_format), deadline=format_date(deadline, date_format)
        )
    )

    assert (item.date, item.deadline) == (date, deadline)


@SEEDED
@given(text=st.text(max_size=300) | st.lists(st.sampled_from(FRAGMENTS), max_size=60).map(" ".join))
def test_any_text_gives_items_that_end_after_they_start(text):
    for item in extract_text(text).items:
        assert item.end_date is None or item.end_date >= item.date


@pytest.mark.parametrize(
    "unit",
    [
        "The disco is on 12 March at 6pm. Please pay £3 by 5 March.\n",
        "12 March disco ",
        "bring a coat, ",
        "Year 4 £8 9am ",
        "1",
    ],
)
def test_work_grows_linearly_with_length(unit):
    repeat_count = 3000 // len(unit)

    ratio = count_function_calls(unit * 2 * repeat_count) / count_function_calls(
        unit * repeat_count
    )

    assert ratio < 2.5
