"""Matches amounts of money: "£8", "$12.50", "50p", "2 quid", "a fiver"."""

import re
from decimal import Decimal

from gatepost.extractor.schema import MAX_AMOUNT_MINOR
from gatepost.extractor.spans.model import Cursor, MoneySpan, SpanMatch
from gatepost.extractor.year_groups import CARDINAL_WORDS, NUMBERS_BY_WORD

_AMOUNTS_BY_WORD = {word: NUMBERS_BY_WORD[word] for word in CARDINAL_WORDS.split()} | {
    "fifteen": 15,
    "twenty": 20,
    "thirty": 30,
    "forty": 40,
    "fifty": 50,
}
_AMOUNTS_BY_SLANG = {"fiver": 5, "tenner": 10, "loonie": 1, "toonie": 2}
_CURRENCIES_BY_UNIT = {
    **dict.fromkeys(("£", "gbp", "pound", "quid", "p", "pence"), "GBP"),
    **dict.fromkeys(("€", "eur", "euro"), "EUR"),
    **{code.lower(): code for code in ("USD", "CAD", "AUD", "NZD")},
}
_DOLLAR_UNITS = ("$", "dollar", "buck")
_MINOR_UNITS = ("p", "pence", "c", "cent")
_PRICE_WORDS = ("cost", "costs", "price", "pay", "fee")

FIRST_WORD = "|".join([r"[£$€]|\d.*|a|(?:gbp|eur|usd|cad|aud|nzd)\d*", *_AMOUNTS_BY_WORD])
FIRST_WORD += "|" + "|".join(_AMOUNTS_BY_SLANG)

_NUMBER = r"(?:\d{1,3}(?:,\d{3}){1,2}|\d\d?[ ]\d{3}(?=\.\d\d)|\d{1,7})(?:\.\d\d?|,\d\d)?(?!\d)"
_PATTERNS = tuple(
    re.compile(source, re.VERBOSE)
    for source in (
        rf"(?P<unit>[£$€]|gbp|eur|usd|cad|aud|nzd) [ ]? (?P<number>{_NUMBER}) (?:p\b)?",
        rf"""(?P<number>{_NUMBER}|a|{"|".join(_AMOUNTS_BY_WORD)}) [ ]?
             (?P<unit>pound|quid|euro|dollar|buck|gbp|eur|usd|pence|cent|[£€$](?![ ]?\d)) s?
             (?![a-z])""",
        r"(?P<number>[1-9][059]) (?P<unit>[pc]) \b (?!\.m)",
        rf"(?:a[ ])? (?P<number>{'|'.join(_AMOUNTS_BY_SLANG)}) (?P<unit>) \b",
        r"(?P<number>\d{1,3}\.\d\d) (?P<unit>) (?=[ ](?:each|per[ ](?:child|pupil|student))\b[^ ])",
    )
)
_THOUSANDS_SEPARATOR = re.compile(r"[, ](?=\d{3})")
_BARE_PRICE = re.compile(r"(?P<number>\d{1,4}\.\d\d)(?P<unit>)\b(?! ?[ap]m)")


def match_money(cursor: Cursor) -> SpanMatch | None:
    patterns = (*_PATTERNS, _BARE_PRICE) if cursor.previous_word in _PRICE_WORDS else _PATTERNS
    for pattern in patterns:
        if match := pattern.match(cursor.text, cursor.offset):
            unit = match["unit"]
            amount_minor = int(
                _parse_number(match["number"]) * (1 if unit in _MINOR_UNITS else 100)
            )
            if amount_minor > MAX_AMOUNT_MINOR:
                return None
            return SpanMatch(
                "<money>", match.end(), MoneySpan(amount_minor, _get_currency(unit, cursor))
            )
    return None


def _parse_number(text: str) -> Decimal:
    if text.isalpha():
        return Decimal(_AMOUNTS_BY_WORD.get(text) or _AMOUNTS_BY_SLANG.get(text, 1))
    return Decimal(_THOUSANDS_SEPARATOR.sub("", text).replace(",", "."))


def _get_currency(unit: str, cursor: Cursor) -> str:
    if unit in _DOLLAR_UNITS:
        return cursor.locale.dollar_currency
    return _CURRENCIES_BY_UNIT.get(unit, cursor.locale.default_currency)
