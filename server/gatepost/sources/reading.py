"""The first stage of processing: a source's files become text and previews."""

from functools import partial
from uuid import UUID

from sqlalchemy import select

from gatepost.documents.isolation import read_document_isolated
from gatepost.documents.limits import READ_TIMEOUT_SECONDS
from gatepost.documents.model import SourceKind, UnreadableDocumentError
from gatepost.families.models import Family
from gatepost.runtime import Runtime
from gatepost.sources.attempts import begin_source_write, fail_source, run_attempt
from gatepost.sources.models import Source
from gatepost.sources.storage import load_original_files, store_read_result

READ_FAILED_MESSAGE = (
    f"This is damaged, or takes longer than the {READ_TIMEOUT_SECONDS // 60}-minute limit to "
    "read – try pasting the text."
)


def attempt_read(runtime: Runtime, source_id: UUID, timeout_seconds: float) -> None:
    """Read the source's files, unless it has its text. No transaction is open during reading."""
    with runtime.session_factory() as session:
        row = session.execute(
            select(Source.kind, Family.time_zone)
            .join(Family)
            .where(Source.id == source_id, Source.status == "processing", Source.document.is_(None))
        ).first()
        if row is None or row.kind == "paste":
            return
    read_files = partial(_read_files, runtime, source_id, row.kind, row.time_zone, timeout_seconds)
    run_attempt(runtime, source_id, read_files, READ_FAILED_MESSAGE)


def _read_files(
    runtime: Runtime, source_id: UUID, kind: SourceKind, time_zone: str, timeout_seconds: float
) -> None:
    with runtime.session_factory() as session:
        files = load_original_files(session, source_id)

    try:
        result = read_document_isolated(kind, files, time_zone, timeout_seconds)
    except UnreadableDocumentError as error:
        fail_source(runtime, source_id, str(error))
        return

    with begin_source_write(runtime, source_id) as transaction:
        if transaction and transaction.source.document is None:
            store_read_result(transaction.session, transaction.source, result)
            transaction.source.attempt_count = 0
