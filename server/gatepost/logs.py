"""Logging to standard error."""

import logging


def configure_logging() -> None:
    """Log Gatepost's own events, and only the warnings of libraries."""
    logging.basicConfig(
        level=logging.WARNING, format="%(asctime)s %(levelname)s %(name)s: %(message)s"
    )
    logging.getLogger("gatepost").setLevel(logging.INFO)
