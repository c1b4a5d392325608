"""Runs `read_document` in a subprocess with a timeout and a memory limit.

PDFium is not thread-safe and native decoders can crash, so each call forks one process from a
fork server that has the libraries loaded. Importing this module loads none of them.
"""

import contextlib
import math
import multiprocessing
import multiprocessing.forkserver
import os
import resource
import signal
import sys
import traceback
from collections.abc import Callable, Sequence
from functools import partial
from multiprocessing.connection import Connection
from pathlib import Path
from typing import TypeVar

from gatepost.documents import limits
from gatepost.documents.model import InputFile, ReadResult, SourceKind, UnreadableDocumentError

_ORPHAN_GRACE_SECONDS = 5
_PRELOAD_MODULES = [
    "gatepost.documents.reader",
    # Workers also run the extractor through run_isolated.
    "gatepost.extractor.grammar",
    # multiprocessing runs the `gatepost` script, which imports this, again in every child.
    "gatepost.cli",
]

_ResultT = TypeVar("_ResultT")


class ReaderProcessError(Exception):
    """The subprocess crashed, ran out of memory or timed out. A retry may succeed."""


def read_document_isolated(
    kind: SourceKind,
    files: Sequence[InputFile],
    time_zone: str,
    timeout_seconds: float = limits.READ_TIMEOUT_SECONDS,
) -> ReadResult:
    """Thread-safe `read_document`. Raises UnreadableDocumentError or ReaderProcessError."""
    return run_isolated(partial(_import_and_read, kind, tuple(files), time_zone), timeout_seconds)


def start_fork_server() -> None:
    """Starts loading the libraries in the background. Does nothing if they are loaded."""
    multiprocessing.set_forkserver_preload(_PRELOAD_MODULES)
    multiprocessing.forkserver.ensure_running()


def run_isolated(function: Callable[[], _ResultT], timeout_seconds: float) -> _ResultT:
    """Calls the picklable `function` in a new process group, and kills that group afterwards."""
    start_fork_server()
    context = multiprocessing.get_context("forkserver")
    receiver, sender = context.Pipe(duplex=False)
    process = context.Process(
        target=_run_child, args=(function, sender, timeout_seconds), daemon=True
    )
    with receiver:
        with sender:
            process.start()
        try:
            if not receiver.poll(timeout_seconds):
                raise ReaderProcessError(f"reader exceeded timeout_seconds={timeout_seconds}")
            outcome: _ResultT | Exception = receiver.recv()
        except (EOFError, OSError) as error:
            process.join(timeout=1)
            raise ReaderProcessError(f"reader exited with code {process.exitcode}") from error
        finally:
            process.kill()
            _kill_process_group(process.pid)
            process.join()
    if isinstance(outcome, Exception):
        raise outcome
    return outcome


def _kill_process_group(group_id: int | None) -> None:
    # macOS raises PermissionError for a group that holds only zombies.
    with contextlib.suppress(ProcessLookupError, PermissionError):
        if group_id is not None:
            os.killpg(group_id, signal.SIGKILL)


def _import_and_read(kind: SourceKind, files: Sequence[InputFile], time_zone: str) -> ReadResult:
    from gatepost.documents.reader import read_document

    return read_document(kind, files, time_zone)


def _run_child(function: Callable[[], object], sender: Connection, timeout_seconds: float) -> None:
    os.setsid()
    # SIGALRM ends this process if the parent dies before it can enforce the timeout.
    signal.alarm(math.ceil(timeout_seconds) + _ORPHAN_GRACE_SECONDS)
    _limit_memory()
    try:
        sender.send(function())
    except UnreadableDocumentError as error:
        sender.send(error)
    except Exception as error:
        # The exception's own message is omitted because it can quote the source.
        stack = "".join(traceback.format_tb(error.__traceback__))
        sender.send(ReaderProcessError(f"reader raised {type(error).__name__}\n{stack}"))


def _limit_memory() -> None:
    """Allows READ_MEMORY_BYTES beyond the preloaded libraries. Only Linux enforces RLIMIT_AS."""
    if sys.platform == "linux":
        mapped_page_count = int(Path("/proc/self/statm").read_text().split()[0])
        limit = mapped_page_count * resource.getpagesize() + limits.READ_MEMORY_BYTES
        resource.setrlimit(resource.RLIMIT_AS, (limit, limit))
