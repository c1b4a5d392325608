"""Converts one line to tokens, trying the span matchers in priority order at each word."""

import re
from collections.abc import Callable
from functools import lru_cache

from gatepost.extractor.locales import Locale
from gatepost.extractor.spans import contacts, dates, groups, money, times
from gatepost.extractor.spans.compounds import join_compounds
from gatepost.extractor.spans.model import Cursor, SpanMatch
from gatepost.extractor.tokens import Token, TokenSequence
from gatepost.extractor.vocabulary.phrases import load_table

Matcher = Callable[[Cursor], SpanMatch | None]

# Each matcher is paired with the words at which its spans can start. Money, phone numbers and
# year groups come first, so that "£3.50" is no time and "Year 4 March" no date.
_MATCHERS: tuple[tuple[re.Pattern[str], Matcher], ...] = (
    (re.compile(money.FIRST_WORD), money.match_money),
    (re.compile(r"[+(]|\d+"), contacts.match_phone_number),
    (re.compile(r"[a-x][a-z]?\d\w?"), contacts.match_postcode),
    (re.compile(groups.FIRST_WORD), groups.match_year_groups),
    (re.compile(dates.FIRST_WORD), dates.match_recurrence),
    (re.compile(dates.FIRST_WORD), dates.match_dates),
    (re.compile(times.FIRST_WORD), times.match_times),
)
_TOKEN = re.compile(
    r"""
      (?P<word> [a-z]{1,2}&[a-z]\b | \d{1,9}\.\d{1,9}
              | [^\W_]{1,60}(?:'t\b)? | (?<=\w)'(?:s|ll|re|ve|d|m)\b )
    | (?P<emoji> [\u2190-\u2bff\U0001f000-\U0001faff]+ )
    | [-.,;:!?()/|•·\t£$€&+@="]
    """,
    re.VERBOSE,
)
_ADDRESS_CONTINUATION = re.compile(r"[.@_+-]\w|://")
_SPELLINGS: dict[str, list[str]] = {
    variant: standard.split()
    for standard, variants in load_table("spellings").items()
    for variant in variants.split(" ")
}


def scan_line(line: str, locale: Locale) -> TokenSequence:
    return join_compounds(TokenSequence(line, scan_tokens(line, locale)))


def scan_tokens(line: str, locale: Locale) -> list[Token]:
    """Return the tokens of a normalised `line`, in lowercase and standard spelling."""
    text = line.lower()
    tokens: list[Token] = []
    offset = 0
    while match := _TOKEN.search(text, offset):
        start, offset = match.span()
        previous_word = tokens[-1].word if tokens else ""
        if span_match := _match_span(match, previous_word, locale):
            offset = span_match.end_offset
            tokens.append(Token(span_match.placeholder, start, offset, span_match.span))
        elif match["emoji"]:
            tokens.append(Token("<emoji>", start, offset))
        elif match[0] == "s" and previous_word == "<date>":
            tokens.append(Token("'s", start, offset))
        elif match[0] in _SPELLINGS:
            tokens += [Token(word, start, offset) for word in _SPELLINGS[match[0]]]
        elif not (match[0] == "-" and _is_inside_word(text, start, previous_word)):
            tokens.append(Token(match[0], start, offset))
    return tokens


def _is_inside_word(text: str, offset: int, previous_word: str) -> bool:
    neighbours = text[offset - 1 : offset] + text[offset + 1 : offset + 2]
    return len(neighbours) == 2 and neighbours.isalnum() and previous_word.isalnum()


def _match_span(word_match: re.Match[str], previous_word: str, locale: Locale) -> SpanMatch | None:
    matchers = _select_matchers(word_match[0])
    if word_match["word"] and _ADDRESS_CONTINUATION.match(word_match.string, word_match.end()):
        matchers = (contacts.match_address, *matchers)
    if matchers:
        cursor = Cursor(word_match.string, word_match.start(), previous_word, locale)
        for matcher in matchers:
            if span_match := matcher(cursor):
                return span_match
    return None


@lru_cache(maxsize=8192)
def _select_matchers(word: str) -> tuple[Matcher, ...]:
    return tuple(matcher for first_word, matcher in _MATCHERS if first_word.fullmatch(word))
