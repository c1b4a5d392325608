"""Sources that crash or hang the worker."""

import sys

import pytest

from gatepost.sources.attempts import MAX_ATTEMPT_COUNT
from tests.faults.clients import describe_event, upload_files, wait_for_sources
from tests.sources.samples import create_pdf, paste_text


@pytest.fixture(scope="module", autouse=True)
def running_processes(deployment):
    for queue_name in ("ocr", "ingest"):
        deployment.commands[queue_name] = [
            sys.executable,
            "-m",
            "tests.faults.faulty_worker",
            queue_name,
        ]
    with deployment.run_processes(["api", "ocr", "ingest"]):
        yield


@pytest.mark.parametrize(
    ("queue_name", "marker"),
    [
        ("ocr", "CRASH_SUBPROCESS"),
        ("ocr", "EXHAUST_MEMORY"),
        ("ocr", "HANG_SUBPROCESS"),
        ("ingest", "CRASH_SUBPROCESS"),
        ("ingest", "HANG_SUBPROCESS"),
        ("ingest", "KILL_WORKER"),
    ],
)
def test_faulty_source_fails_after_bounded_attempts_and_blocks_no_other(
    deployment, client, queue_name, marker
):
    if queue_name == "ocr":
        upload_files(client, "pdf", create_pdf(), file_name=marker)
    else:
        paste_text(client, marker)
    upload_files(client, "pdf", create_pdf(describe_event()))

    sources = wait_for_sources(deployment, client)

    log = (deployment.log_directory / f"{queue_name}.log").read_text()
    assert [source["status"] for source in sources] == ["done", "failed"]
    assert log.count(f"marker={marker}") == MAX_ATTEMPT_COUNT
