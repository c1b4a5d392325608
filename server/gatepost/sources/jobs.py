"""The jobs that process sources. Each is safe to run again, also concurrently with itself."""

import logging
from collections.abc import Callable
from functools import partial
from uuid import UUID

from procrastinate import JobContext, RetryStrategy
from sqlalchemy.orm import Session

from gatepost.documents.isolation import ReaderProcessError
from gatepost.documents.limits import READ_TIMEOUT_SECONDS
from gatepost.job_queue import defer_job, get_job_runtime, job_queue
from gatepost.runtime import Runtime
from gatepost.sources.ingestion import attempt_ingest
from gatepost.sources.reading import attempt_read

# A mail that exceeds this on the `ingest` queue moves to `ocr`, which releases the family's lock.
FAST_READ_TIMEOUT_SECONDS = 5
# Outlasts a database outage. `Source.attempt_count` bounds the retries of every other error.
UNLIMITED_RETRY = RetryStrategy(wait=2)

logger = logging.getLogger(__name__)
attempt_fast_read = partial(attempt_read, timeout_seconds=FAST_READ_TIMEOUT_SECONDS)
attempt_slow_read = partial(attempt_read, timeout_seconds=READ_TIMEOUT_SECONDS)


def defer_read(session: Session, family_id: str, source_id: str) -> None:
    defer_job(session, read_source, family_id=family_id, source_id=source_id)


def defer_ingest(session: Session, family_id: str, source_id: str) -> None:
    defer_job(
        session, ingest_source, lock=f"ingest:{family_id}", family_id=family_id, source_id=source_id
    )


@job_queue.task(name="read_source", queue="ocr", pass_context=True, retry=UNLIMITED_RETRY)
def read_source(context: JobContext, family_id: str, source_id: str) -> None:
    """Read a photo, a PDF or a mail with attachments. A new attempt joins the end of the queue."""
    runtime = get_job_runtime(context)
    is_read = _run_stage(runtime, source_id, attempt_slow_read)
    defer_next_job = defer_ingest if is_read else defer_read
    with runtime.begin_transaction() as session:
        defer_next_job(session, family_id, source_id)


@job_queue.task(name="ingest_source", queue="ingest", pass_context=True, retry=UNLIMITED_RETRY)
def ingest_source(context: JobContext, family_id: str, source_id: str) -> None:
    """Ingest a source. A plain mail is also read here, so a family's mails keep their order."""
    runtime = get_job_runtime(context)
    is_read = _run_stage(runtime, source_id, attempt_fast_read)
    if is_read and _run_stage(runtime, source_id, attempt_ingest):
        return
    defer_next_job = defer_ingest if is_read else defer_read
    with runtime.begin_transaction() as session:
        defer_next_job(session, family_id, source_id)


def _run_stage(
    runtime: Runtime, source_id: str, attempt_stage: Callable[[Runtime, UUID], None]
) -> bool:
    """Return False when `attempt_stage` raises, so that the stage needs another attempt."""
    try:
        attempt_stage(runtime, UUID(source_id))
    except ReaderProcessError as error:
        logger.error("attempt failed: source_id=%s: %s", source_id, error)
        return False
    except Exception:
        logger.exception("attempt failed: source_id=%s", source_id)
        return False
    return True
