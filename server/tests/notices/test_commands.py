from uuid import uuid4

import pytest
from click.testing import CliRunner

from gatepost import cli
from tests.factories import create_family


@pytest.fixture
def run_command(runtime, monkeypatch):
    monkeypatch.setattr(cli, "create_production_runtime", lambda: runtime)
    return lambda *arguments: CliRunner().invoke(cli.main, ["notice", *arguments])


def list_titles(client):
    return [notice["title"] for notice in client.get("/today").json["notices"]]


def test_published_notice_lasts_for_its_days(run_command, client, clock):
    run_command("publish", "Maintenance", "Back at 22:00.", "--days", "2")
    assert list_titles(client) == ["Maintenance"]

    clock.advance_time(days=2)

    assert list_titles(client) == []


def test_notice_for_one_family(session, run_command, client, create_client):
    other_family = create_family(session)

    run_command("publish", "Hello", "About your question.", "--family", str(other_family.id))

    assert list_titles(client) == []
    assert list_titles(create_client(other_family.owner_id)) == ["Hello"]


def test_end_removes_the_notice(run_command, client):
    notice_id = run_command("publish", "Maintenance", "Back at 22:00.").output.strip()

    assert run_command("end", notice_id).exit_code == 0
    assert list_titles(client) == []


def test_list_prints_active_notices(run_command):
    notice_id = run_command("publish", "Maintenance", "Back at 22:00.").output.strip()

    assert (
        run_command("list").output
        == f"{notice_id}\t2027-03-08T09:00+00:00\teveryone\tMaintenance\n"
    )


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (("publish", "Title", "x" * 201), "must have 1 to 200 characters, not 201"),
        (("publish", " ", "Body"), "must have 1 to 60 characters, not 0"),
        (("publish", "Title", "Body", "--family", str(uuid4())), "No family has id="),
        (("end", str(uuid4())), "No active notice has id="),
    ],
)
def test_invalid_arguments_name_the_cause(run_command, arguments, expected_message):
    result = run_command(*arguments)

    assert result.exit_code != 0
    assert expected_message in result.output
