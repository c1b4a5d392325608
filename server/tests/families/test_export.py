import io
import json
import tracemalloc
from zipfile import ZipFile

import pytest
from sqlalchemy import insert

from gatepost.models import load_metadata
from gatepost.sources.models import Source
from tests.factories import NOW
from tests.families.table_filler import fill_all_tables

# Credentials and working state. Every other table must be in the archive.
UNEXPORTED_TABLES = {
    "auth_sessions",
    "brief_schedules",
    "cached_forecasts",
    "forwarding_states",
    "notice_dismissals",
    "pending_alerts",
    "pending_changes",
    "push_tokens",
    "rate_limit_counters",
    "sign_in_codes",
    "users",
    "weather_dismissals",
}


@pytest.fixture
def exported_files(create_client, session):
    """The archive's contents by path, for the first of two families."""
    owner = fill_all_tables(session, index=1)["users"]
    fill_all_tables(session, index=2)
    response = create_client(owner.id).get("/family/export", buffered=True)
    archive = ZipFile(io.BytesIO(response.data))
    return {path: archive.read(path).decode() for path in archive.namelist()}


def test_every_table_is_exported_with_only_the_familys_row(exported_files):
    record_counts = {
        path.removesuffix(".json"): len(json.loads(content))
        for path, content in exported_files.items()
        if path.endswith(".json")
    }

    assert record_counts == dict.fromkeys(set(load_metadata().tables) - UNEXPORTED_TABLES, 1)


def test_members_are_exported_with_their_names(exported_files):
    [member] = json.loads(exported_files["members.json"])

    assert member["displayName"] == "users.display_name/1"


def test_original_file_is_exported_under_a_safe_path(exported_files):
    [file] = json.loads(exported_files["source_files.json"])

    assert ".." not in file["path"]
    assert exported_files[file["path"]] == "source_files.content/1"


def test_no_credential_is_exported(exported_files):
    exported_text = "".join(exported_files.values()).lower()

    assert [word for word in ("hash", "token", "unsubscribe") if word in exported_text] == []


def test_export_holds_only_a_batch_of_rows_in_memory(client, session, family):
    row_count, text = 1000, "a" * 20_000
    columns = {"family_id": family.id, "kind": "paste", "raw_text": text, "received_at": NOW}
    session.execute(insert(Source), [columns] * row_count)
    session.commit()

    tracemalloc.start()
    response = client.get("/family/export")
    _, peak_byte_count = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert response.status_code == 200
    assert peak_byte_count < row_count * len(text) / 2
