"""The second stage of processing: a source's text becomes items and tasks, in one transaction."""

from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import undefer

from gatepost.briefs.alerts import queue_urgent_alerts
from gatepost.extractor.interface import ExtractionRequest, InvalidExtractionError, run_extractor
from gatepost.families.models import Family
from gatepost.ingest.pipeline import apply_extraction, create_extraction_request
from gatepost.runtime import Runtime
from gatepost.sources.attempts import begin_source_write, fail_source, run_attempt
from gatepost.sources.models import Source
from gatepost.sources.storage import load_document

UNREADABLE_MESSAGE = "Couldn't read this – try pasting the text."


def attempt_ingest(runtime: Runtime, source_id: UUID) -> None:
    run_attempt(runtime, source_id, partial(_ingest_text, runtime, source_id), UNREADABLE_MESSAGE)


def _ingest_text(runtime: Runtime, source_id: UUID) -> None:
    """Extract before locking the family, so that a slow extraction blocks none of its writes."""
    request = _load_request(runtime, source_id)
    if request is None:
        return
    try:
        extraction = run_extractor(runtime.services.extractor, request)
    except InvalidExtractionError:
        fail_source(runtime, source_id, UNREADABLE_MESSAGE)
        return

    with begin_source_write(runtime, source_id) as transaction:
        if transaction is None:
            return
        session, family, source = transaction.session, transaction.family, transaction.source
        # Read under the family's lock, so that no brief is built between this time and the commit.
        now = runtime.get_current_time()
        result = apply_extraction(session, family, source, request.document, extraction, now)
        items = [*result.created_items, *result.changed_items]
        queue_urgent_alerts(session, family, source, items, now)
        source.document = None


def _load_request(runtime: Runtime, source_id: UUID) -> ExtractionRequest | None:
    """Return None if the source is deleted or no longer processing."""
    with runtime.session_factory() as session:
        row = session.execute(
            select(Source, Family)
            .join(Family)
            .where(Source.id == source_id, Source.status == "processing")
            .options(undefer(Source.document))
        ).first()
        if row is None:
            return None
        source, family = row
        return create_extraction_request(session, family, source, load_document(source))
