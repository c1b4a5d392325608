"""A worker on which a marker word in a source causes a crash or a hang. Timeouts are shortened."""

import os
import signal
import sys
import time
from dataclasses import dataclass, replace
from functools import partial

from gatepost import worker
from gatepost.documents.isolation import run_isolated
from gatepost.documents.reader import read_document
from gatepost.extractor.grammar import GrammarExtractor
from gatepost.production import create_production_runtime
from gatepost.sources import isolated_extractor, reading

HANG_TIMEOUT_SECONDS = 5
STALLED_WORKER_TIMEOUT_SECONDS = 10


def trigger_fault(text, worker_pid):
    actions_by_marker = {
        "CRASH_SUBPROCESS": partial(signal.raise_signal, signal.SIGKILL),
        "HANG_SUBPROCESS": partial(time.sleep, 3600),
        "EXHAUST_MEMORY": partial(bytearray, 2**48),
        "KILL_WORKER": partial(os.kill, worker_pid, signal.SIGKILL),
    }
    if action := actions_by_marker.get(text):
        print(f"fault triggered: marker={text}", flush=True)
        action()


@dataclass(frozen=True)
class FaultyExtractor:
    worker_pid: int

    def extract_items(self, request):
        trigger_fault(request.document.join_text(), self.worker_pid)
        return GrammarExtractor().extract_items(request)


def read_faulty_document(worker_pid, kind, files, time_zone):
    trigger_fault(files[0].file_name, worker_pid)
    return read_document(kind, files, time_zone)


def read_faulty_document_isolated(kind, files, time_zone, timeout_seconds):
    if files[0].file_name == "HANG_SUBPROCESS":
        timeout_seconds = HANG_TIMEOUT_SECONDS
    read = partial(read_faulty_document, os.getpid(), kind, files, time_zone)
    return run_isolated(read, timeout_seconds)


def main():
    reading.read_document_isolated = read_faulty_document_isolated
    isolated_extractor.EXTRACTION_TIMEOUT_SECONDS = HANG_TIMEOUT_SECONDS
    worker.STALLED_WORKER_TIMEOUT_SECONDS = STALLED_WORKER_TIMEOUT_SECONDS
    runtime = create_production_runtime()
    runtime.services = replace(runtime.services, extractor=FaultyExtractor(os.getpid()))
    worker.run_worker(runtime, queue_name=sys.argv[1])


if __name__ == "__main__":
    main()
