"""Matches year groups: "Y4", "Years 3-6", "3rd and 4th grade", "K-2", "KS2", "4B"."""

import re

from msgspec import Struct

from gatepost.extractor.locales import Locale
from gatepost.extractor.spans.calendar_names import MONTH
from gatepost.extractor.spans.model import Cursor, GroupSpan, SpanMatch
from gatepost.extractor.vocabulary.phrases import load_table, load_words
from gatepost.extractor.year_groups import (
    CARDINAL_WORDS,
    ORDINAL_WORDS,
    SCOTTISH_SEQUENCE,
    SEQUENCES,
    normalize_year_group,
)

_MAX_ELEMENT_COUNT = 14
_CARDINAL = CARDINAL_WORDS.replace(" ", "|")
_ORDINAL = ORDINAL_WORDS.replace(" ", "|")

FIRST_WORD = (
    rf"\d.*|(?:years?|yrs?|y|grades?|gr|primary|p|s|[lu]?ks|fs)(?:\d.*)?|{_ORDINAL}|rec|r|k|f|tk|jk"
    r"|ty|reception|nursery|pre|prek|preschool|preps?|kind.*|foundation|juniors?|seniors?|infants?"
    r"|transition|key|eyfs|early|lower|upper|stage|freshm[ae]n|sophomores?|leaving"
)

_ELEMENT = re.compile(
    rf"""
    (?: (?P<prefix>year|yr|y|grade|gr|primary|p|s) (?:(?<=\w\w)s)?
        (?:(?<=\w\w)(?:\.|(?:[ ]group)?:)?[ -]?|(?<=y)[ ]|(?<=p)\.)?
        (?P<number>\d\d?|(?<=[ -])(?:{_CARDINAL})) (?![:.]\d\d)
        (?:(?<=\d)(?!st|nd|rd|th|am|pm)[a-z]{{1,2}})?
      | (?P<name>reception|nursery|pre-?[ ]?(?:school|k|primary)|kindergarte?ners|kindergarten
          |kinder|kindy|preps?|foundation(?![ ]stage)|(?:junior|senior)[ ]infants|transition[ ]year
          |junior(?=[ ](?:and|&)[ ]senior[ ]infants)|freshm[ae]n|sophomores?|(?:year|yr)[ ]r
          |(?:lower|upper)[ ]sixth|fs[12]|rec|yr|tk|jk|ty|[rkf])
      | (?P<ordinal>\d\d?(?:st|nd|rd|th)|{_ORDINAL})
        (?:[ -](?P<suffix>grade|class|year)(?:rs?|s|es)?)?
      | (?P<bare_number>\d\d?|{_CARDINAL}) s?
        (?! [:.]\d | /\d\d | (?:-[\d.:]{{1,5}})?[ ]?[ap]m\b | [ ]{MONTH}\b(?<!may) )
    ) \b
    """,
    re.VERBOSE,
)
_CONNECTOR = re.compile(
    r"(?P<range> ?- ?| (?:up to|through to|to|through|thru) )|,? (?:and|or) | ?[,/&+•·] ?"
)
_DAY_OF_MAY = re.compile(r" may\b(?! (?:be|come|wear|bring|not|also|need|have|wish|attend)\b)")
_OPEN_RANGE = re.compile(r" (?:and (?:above|up|over|older)|upwards)\b|\+(?! ?\w)")
_CLASS_CODE = re.compile(r"(\d\d?)(?:[/-](\d))?([a-z]{1,3})\b(?<!h(?= \d))")
_CLASS_LIST = re.compile(r"\bclass(?:es)?:? (?:\d[a-z]{1,3}(?:,| and| &) )*$")
_NAMED_CLASS = re.compile(r"([1-7]) ([a-z]+?)s?\b")
_CLASS_NAMES = load_words("class_names", "audiences")
_CLASS_SUFFIX = re.compile(r"'s| (?:are|is|will|have|has|class|assembly|parents|children|and \d)")
_CLASS_NOUN = re.compile(r" (?:class|child|pupil|student|parent|famil|team|and year|to year)")
_UNIT_SUFFIXES = load_words("unit_suffixes", "audiences")
_NON_CLASS_CODES = load_words("non_class_codes", "audiences")
_LIST_ONLY_NAMES = ("r", "k", "f", "rec", "junior")
_BUILDING_NAMES = ("reception", "nursery", "preschool", "pre-school")
_BUILDING_PREFIXES = (
    "at",
    "to",
    "from",
    "the",
    "main",
    "school",
    "via",
    "into",
    "contact",
    "a",
    "whole",
    "animal",
    "day",
)
_COUNTRIES_BY_NAME = {"prep": "AU", "preps": "AU", "foundation": "AU", "ty": "IE"}
_FULL_NAMES = {"r": "reception", "f": "foundation", "junior": "junior infants"}
_PHASES = [
    (re.compile(rf"(?:{phase['pattern']})\b"), phase) for phase in load_table("audiences")["phases"]
]
_ANY_PHASE = re.compile("|".join(pattern.pattern for pattern, _ in _PHASES))


class _Element(Struct, frozen=True):
    match: re.Match[str]
    ends_range: bool


def match_year_groups(cursor: Cursor) -> SpanMatch | None:
    return _match_list(cursor) or _match_phase(cursor) or _match_class_code(cursor)


def _create_match(labels: list[str], end_offset: int) -> SpanMatch:
    return SpanMatch("<group>", end_offset, GroupSpan(tuple(dict.fromkeys(labels))))


def _match_list(cursor: Cursor) -> SpanMatch | None:
    elements = _scan_elements(cursor)
    labels: list[str] = []
    end_offset = cursor.offset
    for index, element in enumerate(elements):
        label = _get_label(elements, index, cursor.locale)
        if label is None:
            break
        labels += _expand_range(labels[-1], label) if element.ends_range else [label]
        end_offset = element.match.end()
    if not labels or (len(labels) == 1 and _is_other_noun(elements[0].match, cursor)):
        return None
    if open_range := _OPEN_RANGE.match(cursor.text, end_offset):
        labels += _expand_range(labels[-1], _get_sequence(labels[-1])[-1])
        end_offset = open_range.end()
    return _create_match(labels, end_offset)


def _scan_elements(cursor: Cursor) -> list[_Element]:
    elements: list[_Element] = []
    offset, ends_range = cursor.offset, False
    while len(elements) < _MAX_ELEMENT_COUNT and (match := _ELEMENT.match(cursor.text, offset)):
        if match["bare_number"] and not elements:
            break
        if match["bare_number"] and _DAY_OF_MAY.match(cursor.text, match.end()):
            break
        elements.append(_Element(match, ends_range))
        connector = _CONNECTOR.match(cursor.text, match.end())
        if connector is None:
            break
        offset, ends_range = connector.end(), bool(connector["range"])
    return elements


def _get_label(elements: list[_Element], index: int, locale: Locale) -> str | None:
    """A bare number takes an earlier element's prefix, and an ordinal a later element's suffix."""
    match = elements[index].match
    if match["name"]:
        return normalize_year_group(_FULL_NAMES.get(match["name"], match["name"]))
    if match["ordinal"]:
        suffix = next(filter(None, (later.match["suffix"] for later in elements[index:])), None)
        is_year_group = suffix == "grade" or (suffix and locale.country_code == "IE")
        return normalize_year_group(f"{match['ordinal']} {suffix}") if is_year_group else None
    prefixes = (earlier.match["prefix"] for earlier in elements[index::-1])
    prefix = next(filter(None, prefixes), _get_default_prefix(locale))
    return normalize_year_group(f"{prefix} {match['number'] or match['bare_number']}")


def _get_default_prefix(locale: Locale) -> str:
    return "grade" if locale.is_north_american else "year"


def _is_other_noun(match: re.Match[str], cursor: Cursor) -> bool:
    """Return whether a single name has another meaning, as in "sign in at reception"."""
    name = match["name"]
    if name in _BUILDING_NAMES and cursor.previous_word in _BUILDING_PREFIXES:
        return not _CLASS_NOUN.match(cursor.text, match.end())
    country_code = cursor.locale.country_code
    if name == "kinder":
        return country_code in ("GB", "IE")
    return name in _LIST_ONLY_NAMES or _COUNTRIES_BY_NAME.get(name, country_code) != country_code


def _get_sequence(label: str) -> tuple[str, ...]:
    return next((sequence for sequence in SEQUENCES if label in sequence), (label,))


def _expand_range(first_label: str, last_label: str) -> list[str]:
    sequence = _get_sequence(last_label)
    # "K-6" in Australia starts outside the sequence of its last label, just before Year 1.
    start = (
        sequence.index(first_label)
        if first_label in sequence
        else 2 * (sequence is not SCOTTISH_SEQUENCE)
    )
    return [first_label, *sequence[start : sequence.index(last_label)], last_label]


def _match_phase(cursor: Cursor) -> SpanMatch | None:
    if not _ANY_PHASE.match(cursor.text, cursor.offset):
        return None
    for pattern, phase in _PHASES:
        if cursor.locale.country_code in phase["countries"] and (
            match := pattern.match(cursor.text, cursor.offset)
        ):
            return _create_match(_expand_range(*phase["range"]), match.end())
    return None


def _match_class_code(cursor: Cursor) -> SpanMatch | None:
    named_class = _NAMED_CLASS.match(cursor.text, cursor.offset)
    if (
        named_class
        and named_class[2] in _CLASS_NAMES
        and cursor.previous_word in ("", "class", "<cell>")
    ):
        return _create_match([f"Year {named_class[1]}"], named_class.end())
    match = _CLASS_CODE.match(cursor.text, cursor.offset)
    if match is None or cursor.previous_word in ("room", "flat", "unit", "pitch"):
        return None
    is_measurement = match[3] in _UNIT_SUFFIXES or (
        match[0] in _NON_CLASS_CODES and not _CLASS_SUFFIX.match(cursor.text, match.end())
    )
    if is_measurement and not _CLASS_LIST.search(
        cursor.text, max(0, cursor.offset - 30), cursor.offset
    ):
        return None
    prefix = _get_default_prefix(cursor.locale)
    labels = [normalize_year_group(f"{prefix} {number}") for number in match.group(1, 2) if number]
    return _create_match(list(filter(None, labels)), match.end()) if all(labels) else None
