"""Logging to standard error."""

import logging
import traceback
from types import TracebackType

import psycopg

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s: %(message)s"


class RedactingFormatter(logging.Formatter):
    """Omits the text of logged exceptions, which can quote a message, a token or a code."""

    def formatException(  # noqa: N802
        self, exc_info: tuple[object, BaseException | None, TracebackType | None]
    ) -> str:
        _, error, _ = exc_info
        descriptions = []
        while error is not None:
            descriptions.append(_describe_exception(error))
            error = error.__cause__
        return "Caused by ".join(descriptions).rstrip()


def configure_logging() -> None:
    """Log Gatepost's own events, and only the warnings of libraries."""
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.getLogger("gatepost").setLevel(logging.INFO)


def _describe_exception(error: BaseException) -> str:
    # An error with no SQLSTATE comes from the connection, so it quotes no row.
    is_connection_error = isinstance(error, psycopg.OperationalError) and error.sqlstate is None
    summary = f"{type(error).__name__}: {error}" if is_connection_error else type(error).__name__
    return f"{summary}\n{''.join(traceback.format_tb(error.__traceback__))}"
