from datetime import timedelta
from uuid import uuid4

import pytest

from gatepost.documents.limits import MAX_FILE_BYTES
from gatepost.sources.models import Source
from tests.factories import NOW, create_family
from tests.sources.limits import expire_subscription, reach_daily_limit
from tests.sources.samples import (
    TRIP_TEXT,
    count_rows,
    create_pdf,
    create_photo,
    list_pending_queues,
    paste_text,
    upload_files,
)

PHOTO = create_photo()
PDF = create_pdf()


def test_paste_creates_a_processing_source(client, family):
    response = paste_text(client)

    assert response.status_code == 201
    expected = {
        "kind": "paste",
        "status": "processing",
        "rawText": TRIP_TEXT,
        "addedBy": str(family.owner_id),
        "addedByName": "Sam",
    }
    assert expected.items() <= response.json.items()


def test_paste_and_files_go_to_separate_queues(client, session):
    upload_files(client, "photo", PHOTO)
    upload_files(client, "pdf", PDF)
    paste_text(client)

    assert list_pending_queues(session) == ["ocr", "ocr", "ingest"]


def test_pasted_markup_and_emoji_stay_text_and_nul_is_removed(client):
    response = paste_text(client, "<b>Disco</b>\0 🎉\n'; --")

    assert response.json["rawText"] == "<b>Disco</b> 🎉\n'; --"


def test_paste_of_exactly_the_limit_is_accepted(client):
    assert paste_text(client, "🎉" * 20_000).status_code == 201


@pytest.mark.parametrize(("length", "expected_status"), [(20_001, 422), (2_000_000, 413)])
def test_longer_paste_is_refused_with_the_limit(client, length, expected_status):
    response = paste_text(client, "a" * length)

    assert response.status_code == expected_status
    assert response.json["message"] == "Use at most 20,000 characters."


def test_blank_paste_is_refused(client):
    assert paste_text(client, " \n\0").json["fields"] == {"text": "Fill this in."}


@pytest.mark.parametrize(
    ("kind", "contents", "expected_message"),
    [
        pytest.param("photo", [PHOTO] * 6, "between 1 and 5 photos", id="six photos"),
        pytest.param("photo", [], "between 1 and 5 photos", id="no photo"),
        pytest.param("pdf", [PDF, PDF], "one file at a time", id="two PDFs"),
        pytest.param("pdf", [PDF.ljust(MAX_FILE_BYTES + 1)], "10 MB", id="oversized"),
        pytest.param("pdf", [b""], "empty", id="empty"),
        pytest.param("pdf", [b"<html>Sign in</html>"], "isn't a PDF", id="mislabelled"),
    ],
)
def test_invalid_upload_is_refused_with_its_cause(
    client, session, kind, contents, expected_message
):
    response = upload_files(client, kind, *contents)

    assert response.status_code == 422
    assert expected_message in response.json["message"]
    assert count_rows(session, Source) == 0


def test_oversized_request_is_refused_from_its_content_length(client):
    response = client.post(
        "/sources",
        content_type="multipart/form-data; boundary=x",
        environ_overrides={"CONTENT_LENGTH": str(10**9)},
    )

    assert response.status_code == 413
    assert "10 MB each" in response.json["message"]


def test_file_of_exactly_the_limit_is_accepted(client):
    response = upload_files(client, "pdf", PDF.ljust(MAX_FILE_BYTES))

    assert response.json["originals"][0]["byteCount"] == MAX_FILE_BYTES


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [("Trip%20letter%20%C2%A38.pdf", "Trip letter £8.pdf"), ("../a%0D%0Ab%00.pdf", "a b.pdf")],
)
def test_file_name_is_stored_as_one_readable_line(client, file_name, expected):
    assert upload_files(client, "pdf", PDF, file_name=file_name).json["title"] == expected


def test_repeated_upload_returns_the_first_source(client, session):
    key = str(uuid4())

    first = upload_files(client, "pdf", PDF, idempotencyKey=key)
    second = upload_files(client, "pdf", PDF, idempotencyKey=key)

    assert second.json["id"] == first.json["id"]
    assert list_pending_queues(session) == ["ocr"]


def test_same_key_with_edited_text_creates_another_source(client):
    key = str(uuid4())
    paste_text(client, idempotencyKey=key)

    assert paste_text(client, "Disco", idempotencyKey=key).json["rawText"] == "Disco"


def test_key_never_returns_the_source_of_another_family(client, create_client, session):
    key = str(uuid4())
    other_client = create_client(create_family(session).owner_id)

    first = paste_text(client, idempotencyKey=key)

    assert paste_text(other_client, idempotencyKey=key).json["id"] != first.json["id"]


def test_source_over_the_daily_limit_is_refused(client, session, family):
    reach_daily_limit(session, family)

    response = paste_text(client)

    assert response.status_code == 429
    assert "200 messages a day" in response.json["message"]


def test_daily_limit_resets_at_local_midnight(create_client, session):
    # NOW is 01:00 in Los Angeles.
    family = create_family(session, time_zone="America/Los_Angeles")
    reach_daily_limit(session, family, received_at=NOW - timedelta(hours=2))

    assert paste_text(create_client(family.owner_id)).status_code == 201


def test_expired_subscription_blocks_new_sources(client, session, family):
    expire_subscription(session, family)

    assert paste_text(client).status_code == 402
    assert count_rows(session, Source) == 0
