"""How the production processes start and stop."""

import pytest

from dev.deployment import PROCESS_NAMES, Deployment
from tests.faults.clients import upload_files, wait_for_sources
from tests.faults.due_briefs import schedule_due_brief
from tests.faults.supervision import wait_until
from tests.sources.samples import create_pdf

EXIT_TIMEOUT_SECONDS = 60


def run_until_exit(deployment, name):
    """Return the exit code and the lines of the log."""
    with deployment.run_processes([]):
        deployment.start_process(name)
        exit_code = deployment.processes[name].wait(EXIT_TIMEOUT_SECONDS)
    return exit_code, (deployment.log_directory / f"{name}.log").read_text().splitlines()


@pytest.mark.parametrize(
    ("name", "settings", "expected_text"),
    [
        ("api", {"SMTP_HOST": ""}, "SMTP_HOST"),
        ("listener", {"FORWARD_DOMAIN": "mail@gatepost.example"}, "FORWARD_DOMAIN"),
        ("listener", {"LISTENER_TLS_CERTIFICATE": __file__}, "LISTENER_TLS_CERTIFICATE"),
        ("ocr", {"PATH": "/nonexistent"}, "Tesseract"),
    ],
)
def test_process_exits_with_one_line_that_names_the_cause(
    database_url, relay, tmp_path, name, settings, expected_text
):
    deployment = Deployment(database_url, relay.port, tmp_path, settings)

    exit_code, [line] = run_until_exit(deployment, name)

    assert exit_code == 1
    assert expected_text in line


def test_listener_exits_with_one_line_when_its_port_is_in_use(database_url, relay, tmp_path):
    deployment = Deployment(database_url, relay.port, tmp_path, {"LISTENER_PORT": str(relay.port)})

    exit_code, [line] = run_until_exit(deployment, "listener")

    assert exit_code == 1
    assert "LISTENER_PORT" in line


def test_sigterm_stops_every_process_cleanly(deployment, session, family, client, relay):
    schedule_due_brief(session, family)
    with deployment.run_processes():
        # A worker has installed its signal handlers once it has run a job.
        upload_files(client, "pdf", create_pdf())
        wait_for_sources(deployment, client)
        wait_until(deployment, lambda: relay.messages)

        for process in deployment.processes.values():
            process.terminate()
        exit_codes = {
            name: process.wait(EXIT_TIMEOUT_SECONDS)
            for name, process in deployment.processes.items()
        }

    assert exit_codes == dict.fromkeys(PROCESS_NAMES, 0)
