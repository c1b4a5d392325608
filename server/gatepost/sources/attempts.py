"""Bounds the attempts to process a source, including those that end with the worker's death."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import Session, undefer

from gatepost.families.models import Family
from gatepost.families.revision import begin_family_write
from gatepost.runtime import Runtime
from gatepost.sources.models import Source

MAX_ATTEMPT_COUNT = 3

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class SourceTransaction:
    session: Session
    family: Family
    source: Source


@contextmanager
def begin_source_write(runtime: Runtime, source_id: UUID) -> Iterator[SourceTransaction | None]:
    """Lock the source's family. Yield None if the source is deleted or no longer processing."""
    with runtime.begin_transaction() as session:
        family_id = session.scalar(select(Source.family_id).where(Source.id == source_id))
        family = begin_family_write(session, family_id) if family_id else None
        # Loaded under the lock, so that a concurrent run of the same job sees the other's result.
        source = session.get(Source, source_id, options=[undefer(Source.document)])
        if family and source and source.status == "processing":
            yield SourceTransaction(session, family, source)
        else:
            yield None


def run_attempt(
    runtime: Runtime, source_id: UUID, run_stage: Callable[[], None], exhausted_message: str
) -> None:
    """Call `run_stage` or, after MAX_ATTEMPT_COUNT calls, fail with `exhausted_message`."""
    if not _adjust_attempt_count(runtime, source_id, 1):
        fail_source(runtime, source_id, exhausted_message)
        return
    try:
        run_stage()
    except DBAPIError as error:
        # The source did not cause a dropped connection, so that attempt does not count.
        if error.connection_invalidated:
            _adjust_attempt_count(runtime, source_id, -1)
        raise


def fail_source(runtime: Runtime, source_id: UUID, message: str) -> None:
    with begin_source_write(runtime, source_id) as transaction:
        if transaction:
            transaction.source.status = "failed"
            transaction.source.error = message
            transaction.source.processed_at = runtime.get_current_time()
            logger.info("source failed: source_id=%s", source_id)


def _adjust_attempt_count(runtime: Runtime, source_id: UUID, increment: int) -> bool:
    """Commit the new count. Return False if it is out of bounds or the source is not processing."""
    new_count = Source.attempt_count + increment
    with runtime.begin_transaction() as session:
        updated_id = session.scalar(
            update(Source)
            .where(
                Source.id == source_id,
                Source.status == "processing",
                new_count.between(0, MAX_ATTEMPT_COUNT),
            )
            .values(attempt_count=new_count)
            .returning(Source.id)
        )
    return updated_id is not None
