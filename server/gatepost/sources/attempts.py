"""Bounds the attempts to process a source, including those that end with the worker's death."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select, update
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


def begin_attempt(runtime: Runtime, source_id: UUID, exhausted_message: str) -> bool:
    """Commit the attempt before its work starts, and return whether the work should run.

    After MAX_ATTEMPT_COUNT attempts, the source fails with `exhausted_message`.
    """
    with runtime.begin_transaction() as session:
        attempt_count = session.scalar(
            update(Source)
            .where(
                Source.id == source_id,
                Source.status == "processing",
                Source.attempt_count < MAX_ATTEMPT_COUNT,
            )
            .values(attempt_count=Source.attempt_count + 1)
            .returning(Source.attempt_count)
        )
    if attempt_count is None:
        fail_source(runtime, source_id, exhausted_message)
    return attempt_count is not None


def fail_source(runtime: Runtime, source_id: UUID, message: str) -> None:
    with begin_source_write(runtime, source_id) as transaction:
        if transaction:
            transaction.source.status = "failed"
            transaction.source.error = message
            logger.info("source failed: source_id=%s", source_id)
