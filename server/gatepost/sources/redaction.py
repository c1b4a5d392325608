"""Describes exceptions for the log without quoting the message that was being processed."""

import traceback


def format_redacted_exception(error: BaseException) -> str:
    """Return the type and stack of `error`. Its text is omitted, because it can quote a source."""
    return f"{type(error).__name__}\n{''.join(traceback.format_tb(error.__traceback__))}"
