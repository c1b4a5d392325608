"""Converts one line to tokens, trying the span matchers in priority order at each word."""

import re
from collections.abc import Callable
from functools import lru_cache

from gatepost.extractor.locales import Locale
from gatepost.extractor.spans import contacts, dates, groups, money, times
from gatepost.extractor.spans.compounds import create_text
from gatepost.extractor.spans.model import Cursor, SpanMatch
from gatepost.extractor.tokens import Token, TokenSequence
from gatepost.extractor.vocabulary.phrases import load_table

Matcher = Callable[[Cursor], SpanMatch | None]

# Each matcher is paired with the words at which its spans can start. Money, phone numbers and
# year groups come first, so that "£3.50" is no time and "Year 4 March" no date.
_MATCHERS: tuple[tuple[re.Pattern[str], Matcher], ...] = (
    (re.compile(money.FIRST_WORD), money.match_money),
    (re.compile(r"[+(]|0\d+|\d{3,}"), contacts.match_phone_number),
    (re.compile(r"[a-x][a-z]?\d\w?"), contacts.match_postcode),
    (re.compile(groups.FIRST_WORD), groups.match_year_groups),
    (re.compile(dates.RECURRENCE_FIRST_WORD), dates.match_recurrence),
    (re.compile(dates.FIRST_WORD), dates.match_dates),
    (re.compile(times.FIRST_WORD), times.match_times),
)
_EMOJI = re.compile(r"[\u2190-\u2bff\U0001f000-\U0001faff]+")
_TOKEN = re.compile(
    rf"""
      (?> [a-z]{{1,2}}&[a-z]\b | \d{{1,9}}\.\d{{1,9}}
        | [^\W_]{{1,60}}(?:'t\b)? | (?<=\w)'(?:s|ll|re|ve|d|m)\b )
      (?P<address> (?=[.@_+-]\w|://) )?
    | {_EMOJI.pattern}
    | [-.,;:!?()/|•·\t£$€&+@="]
    """,
    re.VERBOSE,
)
_SPELLINGS: dict[str, list[str]] = {
    variant: standard.split()
    for standard, variants in load_table("spellings").items()
    for variant in variants.split(" ")
}


def scan_line(line: str, locale: Locale) -> TokenSequence:
    return create_text(line, scan_tokens(line, locale))


def scan_tokens(line: str, locale: Locale) -> list[Token]:
    """Return the tokens of a normalised `line`, in lowercase and standard spelling."""
    text = line.lower()
    tokens: list[Token] = []
    offset = 0
    while match := _TOKEN.search(text, offset):
        word, (start, offset) = match[0], match.span()
        if _is_plain_word(word) and not match.lastindex:
            tokens.append(Token(word, start, offset))
            continue
        matchers = _select_matchers(word)
        if match.lastgroup == "address":
            matchers = (contacts.match_address, *matchers)
        cursor = Cursor(text, start, tokens[-1].word if tokens else "", locale)
        tokens += _read_tokens(word, matchers, cursor)
        offset = max(offset, tokens[-1].end_offset) if tokens else offset
        if cursor.previous_word == "the" and tokens[-1].word == "<date>" and word[0].isdigit():
            # "On the 3rd of May" reads the same as "on 3 May".
            tokens[-1].start_offset = tokens.pop(-2).start_offset
    return tokens


def _read_tokens(word: str, matchers: tuple[Matcher, ...], cursor: Cursor) -> list[Token]:
    text, start, previous_word = cursor.text, cursor.offset, cursor.previous_word
    for matcher in matchers:
        if span_match := matcher(cursor):
            return [Token(span_match.placeholder, start, span_match.end_offset, span_match.span)]
    if word == "-" and _is_inside_word(text, start, previous_word):
        return []
    if word == "s" and previous_word == "<date>":
        return [Token("'s", start, start + 1)]
    spellings = ["<emoji>"] if _EMOJI.match(word) else _SPELLINGS.get(word, [word])
    return [Token(spelling, start, start + len(word)) for spelling in spellings]


def _is_inside_word(text: str, offset: int, previous_word: str) -> bool:
    neighbours = text[offset - 1 : offset] + text[offset + 1 : offset + 2]
    return len(neighbours) == 2 and neighbours.isalnum() and previous_word.isalnum()


@lru_cache(maxsize=8192)
def _is_plain_word(word: str) -> bool:
    is_rewritten = word in _SPELLINGS or word in ("s", "-") or _EMOJI.match(word)
    return not is_rewritten and not _select_matchers(word)


@lru_cache(maxsize=8192)
def _select_matchers(word: str) -> tuple[Matcher, ...]:
    return tuple(matcher for first_word, matcher in _MATCHERS if first_word.fullmatch(word))
