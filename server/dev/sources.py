"""Runs a source through the real pipeline in this process, without the job queue."""

from datetime import datetime

from sqlalchemy.orm import Session

from gatepost.documents.model import Document
from gatepost.extractor.interface import Extractor, run_extractor
from gatepost.families.models import Family
from gatepost.ingest.pipeline import IngestResult, apply_extraction, create_extraction_request
from gatepost.sources.models import Source
from gatepost.sources.storage import store_read_result, store_submission
from gatepost.sources.submission import Submission


def ingest_document(
    session: Session,
    family: Family,
    source: Source,
    document: Document,
    extractor: Extractor,
    now: datetime,
) -> IngestResult:
    request = create_extraction_request(session, family, source, document)
    extraction = run_extractor(extractor, request)
    return apply_extraction(session, family, source, document, extraction, now)


def add_processed_source(
    session: Session,
    family: Family,
    submission: Submission,
    extractor: Extractor,
    received_at: datetime,
) -> Source:
    """Store, read and ingest `submission` in the transaction of `session`."""
    source = store_submission(session, family.id, submission, received_at)
    if submission.kind == "paste":
        document = Document.from_text(submission.text or "")
    else:
        # Imported on demand, because it loads the OCR and PDF libraries.
        from gatepost.documents.reader import read_document

        result = read_document(submission.kind, submission.files, family.time_zone)
        store_read_result(session, source, result)
        document = result.document
    ingest_document(session, family, source, document, extractor, received_at)
    return source
