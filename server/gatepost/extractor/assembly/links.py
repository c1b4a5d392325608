"""Chooses the link at which the parent pays, books or replies."""

from gatepost.extractor.grouping.model import Draft
from gatepost.extractor.spans.model import LinkSpan
from gatepost.extractor.vocabulary.phrases import load_words

_MAX_REQUEST_DISTANCE = 2
_ACTION_WORDS = load_words("link_action_words", "requests")


def find_action_url(draft: Draft) -> str | None:
    """Return the first link in or just after a request, or whose text suggests an action."""
    request_position: int | None = None
    for statement in draft.statements:
        text = statement.clause.text
        if statement.has_action or not _ACTION_WORDS.isdisjoint(text.word_set):
            request_position = statement.position
        for index, span in text.iterate_spans(LinkSpan):
            link = text.get_text(index, index + 1)
            follows_request = (
                request_position is not None
                and statement.position - request_position <= _MAX_REQUEST_DISTANCE
            )
            if follows_request or any(word in link.lower() for word in _ACTION_WORDS):
                scheme, _, address = (
                    link.partition("://") if span.has_scheme else ("https", "", link)
                )
                return f"{scheme.lower()}://{address}"
    return None
