"""Matches links, addresses and phone numbers, whose digits are not dates or times."""

import re

from gatepost.extractor.spans.model import Cursor, LinkSpan, SpanMatch

_MAIL_ADDRESS = re.compile(r"[\w.+-]{1,64}@[\w-]{1,63}(?:\.[\w-]{1,63}){1,5}")
_LINK = re.compile(
    r"""
    (?: (?P<scheme>https?://) [\w-]
      | www\.[\w-]
      | (?:[a-z0-9-]{1,63}\.){1,4}
        (?: (?:com|org|net|edu|gov|uk|au|nz|ca|ie|io|example)\b | (?:ly|gle|me|co|app|us)(?=/) )
    )
    (?: [^\s<>"]{0,2000} [^\s<>".,;:!?)\]'*] )?
    """,
    re.VERBOSE,
)
_PHONE_NUMBER = re.compile(
    r"""
    (?: \+\d{1,3} (?:[ -]?\d){8,11}                    # +44 7700 900227
      | 0\d{1,4} [ -]? \d{3,4} [ -]? \d{3,4}           # 01632 960118
      | (?: \(\d{3}\)[ ]? | \d{3}[-.] ) \d{3}[-.]\d{4} # (555) 010-0199
    ) (?!\d)
    """,
    re.VERBOSE,
)
_MIN_PHONE_NUMBER_LENGTH = 10
_POSTCODE = re.compile(r"(?!ks|yr)[a-z]{1,2}\d[a-z\d]? \d(?!am|pm|st|nd|rd|th)[a-z]{2}\b")


def match_address(cursor: Cursor) -> SpanMatch | None:
    if match := _MAIL_ADDRESS.match(cursor.text, cursor.offset):
        return SpanMatch("<email>", match.end())
    if match := _LINK.match(cursor.text, cursor.offset):
        return SpanMatch("<link>", match.end(), LinkSpan(has_scheme=bool(match["scheme"])))
    return None


def match_postcode(cursor: Cursor) -> SpanMatch | None:
    match = _POSTCODE.match(cursor.text, cursor.offset)
    return SpanMatch("<postcode>", match.end()) if match else None


def match_phone_number(cursor: Cursor) -> SpanMatch | None:
    match = _PHONE_NUMBER.match(cursor.text, cursor.offset)
    if match and len(match[0]) >= _MIN_PHONE_NUMBER_LENGTH:
        return SpanMatch("<phone>", match.end())
    return None
