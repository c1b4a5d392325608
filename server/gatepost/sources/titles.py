"""Chooses the line by which a parent recognises a source."""

import re
from collections.abc import Sequence

from gatepost.sources.models import SourceKind
from gatepost.text import collapse_whitespace

MAX_TITLE_LENGTH = 120
DEFAULT_TITLE_BY_KIND = {"email": "Email", "paste": "Pasted text", "photo": "Photo", "pdf": "PDF"}
# A greeting of up to five words that ends with punctuation or with its line.
GREETING = re.compile(
    r"\A\s*(?:dear|hi|hello|good (?:morning|afternoon|evening))(?: [\w&/'’]+){0,5}[,!.:\r\n]",
    re.IGNORECASE,
)


def choose_title(
    kind: SourceKind, subject: str | None, item_titles: Sequence[str], text_prefix: str | None
) -> str:
    """`subject` is a mail's subject or a PDF's file name, which is often meaningless."""
    if item_titles and not (kind == "email" and subject):
        other_count = len(item_titles) - 1
        first_title = _truncate_title(item_titles[0])
        return f"{first_title} and {other_count} more" if other_count else first_title
    opening_text = collapse_whitespace(GREETING.sub("", text_prefix or ""))
    return _truncate_title(subject or opening_text or DEFAULT_TITLE_BY_KIND[kind])


def _truncate_title(title: str) -> str:
    return title if len(title) <= MAX_TITLE_LENGTH else f"{title[: MAX_TITLE_LENGTH - 1].rstrip()}…"
