"""Runs an extractor in a subprocess, because a worker cannot stop a thread that hangs."""

from collections.abc import Mapping
from dataclasses import dataclass, replace
from functools import partial

from gatepost.documents.isolation import run_isolated, start_fork_server
from gatepost.extractor.interface import ExtractionRequest, Extractor
from gatepost.runtime import Runtime

EXTRACTION_TIMEOUT_SECONDS = 30


@dataclass(frozen=True)
class IsolatedExtractor:
    """`extractor` must be picklable. A crash or a timeout raises ReaderProcessError."""

    extractor: Extractor
    timeout_seconds: float

    def extract_items(self, request: ExtractionRequest) -> Mapping[str, object]:
        return run_isolated(partial(self.extractor.extract_items, request), self.timeout_seconds)


def enable_process_isolation(runtime: Runtime) -> None:
    """Isolate the extractor of `runtime`, and load the libraries ahead of the first job."""
    extractor = IsolatedExtractor(runtime.services.extractor, EXTRACTION_TIMEOUT_SECONDS)
    runtime.services = replace(runtime.services, extractor=extractor)
    start_fork_server()
