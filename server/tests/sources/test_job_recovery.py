import time
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock
from uuid import UUID

import pytest
from sqlalchemy import delete, text

from gatepost.documents.isolation import ReaderProcessError
from gatepost.documents.model import Document, Preview, ReadResult
from gatepost.families.models import Family
from gatepost.items.models import Item
from gatepost.sources.ingestion import attempt_ingest
from gatepost.sources.isolated_extractor import IsolatedExtractor
from gatepost.sources.jobs import defer_ingest, defer_read
from gatepost.sources.models import Source
from gatepost.sources.reading import READ_FAILED_MESSAGE
from tests.factories import create_source
from tests.sources.samples import (
    SENDER,
    TRIP_EXTRACTION,
    TRIP_TEXT,
    count_rows,
    create_mail,
    create_pdf,
    get_only_source,
    list_sources,
    paste_text,
    upload_files,
)

READ_RESULT = ReadResult(Document.from_text(TRIP_TEXT), previews=(Preview(0, "a", 1, 1, 1, b"x"),))


class HangingExtractor:
    extract_items = staticmethod(time.sleep)


@pytest.fixture
def reader(monkeypatch):
    reader = Mock(return_value=READ_RESULT)
    monkeypatch.setattr("gatepost.sources.reading.read_document_isolated", reader)
    return reader


@pytest.fixture
def drop_connection(session):
    """Return a function after which a connection is dropped when it writes `new_status`."""

    def add_constraint(table_name, new_status, drop_count):
        session.execute(
            text(f"""
                CREATE SEQUENCE write_count;
                ALTER TABLE {table_name} ADD CHECK (CASE
                    WHEN status <> '{new_status}' THEN true
                    WHEN nextval('write_count') > {drop_count} THEN true
                    ELSE pg_terminate_backend(pg_backend_pid())
                END)
            """)
        )
        session.commit()

    yield add_constraint
    session.execute(text("DROP SEQUENCE write_count CASCADE"))
    session.commit()


def test_reader_that_always_crashes_fails_the_source_after_three_attempts(
    client, reader, run_pending_jobs
):
    reader.side_effect = ReaderProcessError
    upload_files(client, "pdf", create_pdf())
    run_pending_jobs()

    assert reader.call_count == 3
    assert get_only_source(client)["error"] == READ_FAILED_MESSAGE


def test_reader_that_crashes_twice_still_finishes(client, reader, run_pending_jobs):
    reader.side_effect = [ReaderProcessError, ReaderProcessError, READ_RESULT]
    upload_files(client, "pdf", create_pdf())
    run_pending_jobs()

    assert get_only_source(client)["status"] == "done"


def test_plain_mail_that_reads_slowly_is_read_again_with_the_full_timeout(
    client, smtp_client, address, reader, run_pending_jobs
):
    reader.side_effect = [ReaderProcessError, READ_RESULT]
    smtp_client.sendmail(SENDER, address, create_mail())
    run_pending_jobs()

    assert [call.args[-1] for call in reader.call_args_list] == [5, 120]
    assert get_only_source(client)["status"] == "done"


def test_extractor_exception_fails_only_its_own_source(client, extractor, run_pending_jobs):
    extractor.extract_items = Mock(side_effect=[KeyError, TRIP_EXTRACTION, KeyError, KeyError])
    source_ids = [paste_text(client).json["id"] for _ in range(2)]
    run_pending_jobs()

    statuses = [client.get(f"/sources/{source_id}").json["status"] for source_id in source_ids]
    assert statuses == ["failed", "done"]


def test_log_of_a_failed_attempt_holds_no_message_text(client, extractor, run_pending_jobs, caplog):
    extractor.extract_items = Mock(side_effect=ValueError(TRIP_TEXT))
    paste_text(client)
    run_pending_jobs()

    assert "ValueError" in caplog.text
    assert "museum" not in caplog.text


def test_isolated_extractor_stops_a_hanging_extraction():
    extractor = IsolatedExtractor(HangingExtractor(), timeout_seconds=0.1)

    with pytest.raises(ReaderProcessError, match="timeout"):
        extractor.extract_items(3600)


def test_source_whose_attempts_all_killed_the_worker_is_not_run_again(
    session, family, extractor, run_pending_jobs
):
    source = create_source(session, family, status="processing", attempt_count=3)
    defer_ingest(session, str(family.id), str(source.id))
    session.commit()
    run_pending_jobs()

    assert source.status == "failed"
    assert extractor.requests == []


@pytest.mark.usefixtures("reader")
def test_repeated_jobs_duplicate_no_item_or_preview(client, session, family, run_pending_jobs):
    source_id = upload_files(client, "pdf", create_pdf()).json["id"]
    defer_read(session, str(family.id), source_id)
    session.commit()
    run_pending_jobs()

    assert len(get_only_source(client)["previews"]) == 1
    assert count_rows(session, Item) == 1


def test_concurrent_runs_create_one_item(client, session, runtime):
    source_id = UUID(paste_text(client).json["id"])

    with ThreadPoolExecutor() as executor:
        list(executor.map(attempt_ingest, [runtime] * 2, [source_id] * 2))

    assert count_rows(session, Item) == 1


def test_dropped_connections_consume_no_attempt(client, session, drop_connection, run_pending_jobs):
    drop_connection("sources", new_status="done", drop_count=3)
    paste_text(client)
    run_pending_jobs()

    assert get_only_source(client)["status"] == "done"
    assert count_rows(session, Item) == 1


def test_connection_dropped_while_ending_a_job_blocks_no_later_source(
    client, drop_connection, run_pending_jobs
):
    drop_connection("procrastinate_jobs", new_status="succeeded", drop_count=1)
    for _ in range(2):
        paste_text(client)
        run_pending_jobs()

    assert [source["status"] for source in list_sources(client)] == ["done", "done"]


def test_no_connection_is_held_during_extraction(client, runtime, extractor, run_pending_jobs):
    connection_counts = []

    def record_connection_count(_request):
        connection_counts.append(runtime.engine.pool.checkedout())
        return TRIP_EXTRACTION

    extractor.extract_items = record_connection_count
    paste_text(client)
    run_pending_jobs()

    assert connection_counts == [0]


def test_no_connection_is_held_during_reading(client, runtime, reader, run_pending_jobs):
    connection_counts = []

    def record_connection_count(*_arguments):
        connection_counts.append(runtime.engine.pool.checkedout())
        return READ_RESULT

    reader.side_effect = record_connection_count
    upload_files(client, "pdf", create_pdf())
    run_pending_jobs()

    assert connection_counts == [0]


@pytest.mark.parametrize("deleted_model", [Source, Family])
def test_deletion_during_reading_ends_the_jobs(
    client, session, runtime, reader, run_pending_jobs, deleted_model
):
    def delete_record(*_arguments):
        with runtime.begin_transaction() as other_session:
            other_session.execute(delete(deleted_model))
        return READ_RESULT

    reader.side_effect = delete_record
    upload_files(client, "pdf", create_pdf())
    run_pending_jobs()

    assert count_rows(session, Item) == 0
    assert set(session.scalars(text("SELECT status FROM procrastinate_jobs"))) == {"succeeded"}
