"""The extractor interface, and the validation that applies to every implementation."""

import logging
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from pydantic import ValidationError

from gatepost.documents.model import Document
from gatepost.extractor.schema import Extraction

MAX_ATTEMPT_COUNT = 2

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class ExtractionRequest:
    document: Document
    # Naive, in `time_zone`.
    received_at: datetime
    # IANA name. Selects the order of numeric dates and the currency of "$".
    time_zone: str
    child_names: tuple[str, ...] = ()
    # The children's year groups and class names, as the parent typed them.
    group_labels: tuple[str, ...] = ()
    school_names: tuple[str, ...] = ()


class Extractor(Protocol):
    def extract_items(self, request: ExtractionRequest) -> Mapping[str, object]:
        """Return unvalidated data in the shape of `Extraction`."""


class InvalidExtractionError(Exception):
    """The extractor's output failed schema validation on every attempt."""


def run_extractor(extractor: Extractor, request: ExtractionRequest) -> Extraction:
    """Return the validated output of `extractor`, retrying once when validation fails."""
    for attempt_number in range(1, MAX_ATTEMPT_COUNT + 1):
        try:
            return Extraction.model_validate(extractor.extract_items(request))
        except ValidationError as error:
            # The error's text quotes the message, so only the field paths are logged.
            field_paths = [detail["loc"] for detail in error.errors()]
            logger.warning("invalid extraction: attempt=%d fields=%s", attempt_number, field_paths)
    raise InvalidExtractionError(f"output failed validation: attempt_count={MAX_ATTEMPT_COUNT}")
