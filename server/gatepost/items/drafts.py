"""Suggests the fields of a missed item from the excerpt of a review reason."""

import datetime as dt
import textwrap
from dataclasses import dataclass
from itertools import groupby

from gatepost.briefs.wording import capitalize_first
from gatepost.extractor.locales import get_locale
from gatepost.extractor.schema import MAX_TITLE_LENGTH
from gatepost.extractor.segmentation.normalization import normalize_text
from gatepost.extractor.spans.date_resolution import resolve_span
from gatepost.extractor.spans.model import DateSpan, MoneySpan, TimeSpan
from gatepost.extractor.spans.scanner import scan_tokens
from gatepost.extractor.tokens import Token
from gatepost.text import collapse_whitespace

DEADLINE_WORDS = frozenset({"by", "before", "until", "due"})
FILLER_WORDS = frozenset({"and", "at", "be", "for", "from", "is", "on", "please", "the", "will"})
# A title neither starts nor ends with one of these.
STOP_WORDS = DEADLINE_WORDS | FILLER_WORDS


@dataclass
class ItemDraft:
    title: str
    date: dt.date | None = None
    deadline: dt.date | None = None
    start_time: dt.time | None = None
    end_time: dt.time | None = None
    cost_minor: int | None = None


def create_draft(excerpt: str, received_at: dt.datetime, time_zone: str) -> ItemDraft:
    """`received_at` is naive, in `time_zone`. The first span of each type is used."""
    text = collapse_whitespace(normalize_text(excerpt))
    tokens = scan_tokens(text, get_locale(time_zone))
    draft = ItemDraft(_suggest_title(text, tokens))
    for index, token in reversed(list(enumerate(tokens))):
        span = token.span
        if isinstance(span, MoneySpan):
            draft.cost_minor = span.amount_minor
        elif isinstance(span, TimeSpan):
            draft.start_time, draft.end_time = span.start, span.end
        elif isinstance(span, DateSpan) and (dates := resolve_span(span, received_at)):
            if index > 0 and tokens[index - 1].word in DEADLINE_WORDS:
                draft.deadline = dates[0]
            else:
                draft.date = dates[0]
    return draft


def _suggest_title(text: str, tokens: list[Token]) -> str:
    """Return the longest run of words between spans and punctuation."""
    phrases = [""]
    for is_word, run in groupby(tokens, key=lambda token: token.word[-1].isalnum()):
        words = [token for token in run if token.word not in STOP_WORDS]
        if is_word and words:
            phrases.append(text[words[0].start_offset : words[-1].end_offset])
    title = max(phrases, key=len)
    return textwrap.shorten(capitalize_first(title), MAX_TITLE_LENGTH, placeholder="")
