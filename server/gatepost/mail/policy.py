"""How the `email` package parses and folds the headers of outgoing mail."""

import functools
from email.headerregistry import BaseHeader, HeaderRegistry
from email.policy import EmailPolicy

_parse_header = functools.lru_cache(maxsize=128)(HeaderRegistry())


class CachingHeaderRegistry(HeaderRegistry):
    """Parsing is most of the cost of a mail, and most headers are the same in every mail."""

    def __call__(self, name: str, value: object) -> BaseHeader:
        return _parse_header(name, value)


MAIL_POLICY = EmailPolicy(
    header_factory=CachingHeaderRegistry(),
    # Folding would turn the raw List-Unsubscribe URL into encoded words, which clients ignore.
    refold_source="none",
    # The MIME limit for a line of encoded text.
    max_line_length=76,
)
