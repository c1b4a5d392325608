"""Cleaning of text that comes from outside."""


def sanitize_text(text: str) -> str:
    """Remove what PostgreSQL cannot store: NUL characters and unpaired surrogates."""
    return text.replace("\0", "").encode(errors="ignore").decode()


def collapse_whitespace(text: str) -> str:
    """Return `text` on one line, trimmed, with single spaces."""
    return " ".join(text.split())
