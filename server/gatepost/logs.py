"""Logging to standard error."""

import logging
import traceback

import psycopg

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s: %(message)s"


class RedactingFormatter(logging.Formatter):
    """Omits the text of logged exceptions, which can quote a message, a token or a code."""

    def format(self, record: logging.LogRecord) -> str:
        if record.exc_info and record.exc_info[1]:
            record.exc_text = _describe_exception(record.exc_info[1])
        return super().format(record)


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
    description = "".join([f"{summary}\n", *traceback.format_tb(error.__traceback__)])
    if error.__cause__:
        return f"{description}Caused by {_describe_exception(error.__cause__)}"
    return description.rstrip()
