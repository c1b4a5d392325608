"""The second stage of processing: a source's text becomes items and tasks, in one transaction."""

from uuid import UUID

from gatepost.briefs.alerts import queue_urgent_alerts
from gatepost.ingest.pipeline import UNREADABLE_MESSAGE, ingest_document
from gatepost.runtime import Runtime
from gatepost.sources.attempts import begin_attempt, begin_source_write
from gatepost.sources.storage import load_document


def attempt_ingest(runtime: Runtime, source_id: UUID) -> None:
    if not begin_attempt(runtime, source_id, UNREADABLE_MESSAGE):
        return
    with begin_source_write(runtime, source_id) as transaction:
        if transaction is None:
            return
        session, family, source = transaction.session, transaction.family, transaction.source
        # Read under the family's lock, so that no brief is built between this time and the commit.
        now = runtime.get_current_time()
        result = ingest_document(
            session, family, source, load_document(source), runtime.services.extractor, now
        )
        items = [*result.created_items, *result.changed_items]
        queue_urgent_alerts(session, family, source, items, now)
        if source.status != "failed":
            source.document = None
