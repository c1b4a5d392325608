"""Runs the extractor, or its first stages, for a family with children in Years 4 and 1."""

import datetime as dt

from gatepost.documents.model import Document
from gatepost.extractor.grammar import GrammarExtractor
from gatepost.extractor.interface import ExtractionRequest, run_extractor
from gatepost.extractor.locales import get_locale
from gatepost.extractor.roles.audiences import AudienceMatcher
from gatepost.extractor.roles.schools import SchoolMatcher
from gatepost.extractor.roles.statements import create_statements
from gatepost.extractor.segmentation.normalization import normalize_text
from gatepost.extractor.segmentation.segmenter import segment_document
from gatepost.extractor.spans.scanner import scan_line

# A Monday.
RECEIVED_AT = dt.datetime(2027, 3, 1, 16, 0)
LONDON = "Europe/London"


def create_request(text, time_zone=LONDON):
    return ExtractionRequest(
        Document.from_text(text),
        RECEIVED_AT,
        time_zone,
        child_names=("Maya", "Leo"),
        group_labels=("Year 4", "Year 1"),
        school_names=("Oakfield Primary",),
    )


def find_spans(text, span_type, time_zone=LONDON):
    tokens = scan_line(normalize_text(text), get_locale(time_zone))
    return [span for _, span in tokens.iterate_spans(span_type)]


def segment_text(text):
    return segment_document(create_request(text), get_locale(LONDON))


def read_statement(text):
    request, locale = create_request(text), get_locale(LONDON)
    (statement,) = create_statements(
        segment_text(text), AudienceMatcher(request, locale), SchoolMatcher(request, locale)
    )
    return statement


def extract_text(text, time_zone=LONDON):
    return run_extractor(GrammarExtractor(), create_request(text, time_zone))


def extract_item(text):
    (item,) = extract_text(text).items
    return item


def parse_date(month_and_day):
    return dt.date.fromisoformat(f"2027-{month_and_day}")
