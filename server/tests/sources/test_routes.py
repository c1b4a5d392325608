from datetime import timedelta

from gatepost.items.models import Item
from gatepost.sources.models import SourceFile
from tests.factories import NOW, create_family, create_source
from tests.sources.samples import count_rows, create_pdf, list_sources, paste_text, upload_files


def test_list_pages_through_sources_newest_first(client, session, family):
    for index in range(3):
        create_source(session, family, raw_text=str(index), received_at=NOW + timedelta(index))

    first_page = client.get("/sources?limit=2").json
    last_page = client.get(f"/sources?limit=2&cursor={first_page['nextCursor']}").json

    assert [source["title"] for source in first_page["results"]] == ["2", "1"]
    assert [source["title"] for source in last_page["results"]] == ["0"]
    assert last_page["nextCursor"] is None


def test_unresolved_list_omits_done_sources(client, session, family):
    for status in ("processing", "done", "needs_review", "failed"):
        create_source(session, family, status=status)

    sources = client.get("/sources?unresolved=true").json["results"]

    assert {source["status"] for source in sources} == {"processing", "needs_review", "failed"}


def test_list_omits_other_families(client, session):
    create_source(session, create_family(session))

    assert list_sources(client) == []


def test_received_time_is_in_the_family_time_zone(create_client, session):
    family = create_family(session, time_zone="Pacific/Honolulu")
    create_source(session, family)

    [source] = list_sources(create_client(family.owner_id))

    assert (source["receivedDate"], source["receivedTime"]) == ("2027-02-28", "23:00")


def test_processed_paste_is_titled_after_its_item(client, run_pending_jobs):
    paste_text(client)
    run_pending_jobs()

    [source] = list_sources(client)

    assert (source["title"], source["itemCount"]) == ("Museum trip", 1)


def test_delete_removes_the_files_and_items(client, session, run_pending_jobs):
    source = upload_files(client, "pdf", create_pdf()).json
    run_pending_jobs()

    response = client.delete(f"/sources/{source['id']}")

    assert response.status_code == 204
    assert list_sources(client) == []
    assert (count_rows(session, SourceFile), count_rows(session, Item)) == (0, 0)


def test_file_is_served_as_an_inert_download(client):
    source = upload_files(client, "pdf", create_pdf(), file_name="Fête 🎉.pdf").json

    response = client.get(f"/sources/{source['id']}/files/{source['originals'][0]['id']}")

    assert response.data == create_pdf()
    assert response.content_type == "application/pdf"
    assert response.headers["Content-Disposition"].startswith("attachment;")
    assert response.headers["Content-Security-Policy"] == "default-src 'none'; sandbox"
    assert response.headers["Cache-Control"] == "no-store"


def test_retry_processes_a_failed_source_again(client, session, family, run_pending_jobs):
    source = create_source(session, family, status="failed", error="Failed", attempt_count=3)

    response = client.post(f"/sources/{source.id}/retry")
    run_pending_jobs()

    assert response.json["status"] == "processing"
    assert (source.status, source.error) == ("done", None)


def test_retry_leaves_a_finished_source_unchanged(client, session, family):
    source = create_source(session, family)

    assert client.post(f"/sources/{source.id}/retry").json["status"] == "done"
