"""A dump, taken and restored as docs/operations.md says, gives a working service."""

import subprocess

import alembic.command

from dev.database import create_alembic_config, create_temporary_database
from tests.faults.clients import describe_event, send_mail, upload_files, wait_for_sources
from tests.faults.due_briefs import schedule_due_brief
from tests.faults.supervision import wait_until
from tests.sources.samples import create_mail, create_pdf, paste_text


def test_restored_database_serves_stored_queued_and_new_work(
    deployment, database_url, session, family, client, relay, tmp_path
):
    dump_path = tmp_path / "gatepost.dump"
    pdf = create_pdf(describe_event("Farm visit"))
    with deployment.run_processes(["api", "ocr", "ingest"]):
        source = upload_files(client, "pdf", pdf).json()
        wait_for_sources(deployment, client)
        deployment.kill_process("ingest")
        paste_text(client, describe_event("School disco"))
    schedule_due_brief(session, family)
    subprocess.run(["pg_dump", "--format=custom", f"--file={dump_path}", database_url], check=True)

    with create_temporary_database(migrate=False) as restored_url:
        options = ["--no-owner", "--single-transaction", f"--dbname={restored_url}"]
        subprocess.run(["pg_restore", *options, dump_path], check=True)
        alembic.command.check(create_alembic_config(restored_url))
        deployment.environment["DATABASE_URL"] = restored_url
        with deployment.run_processes():
            send_mail(deployment, family, create_mail(describe_event("Film night")))
            sources = wait_for_sources(deployment, client)
            download = client.get(f"/sources/{source['id']}/files/{source['originals'][0]['id']}")
            wait_until(deployment, lambda: relay.messages)

    assert [(source["status"], source["itemCount"]) for source in sources] == [("done", 1)] * 3
    assert download.content == pdf
    assert "Museum trip" in relay.messages[0]["Subject"]
