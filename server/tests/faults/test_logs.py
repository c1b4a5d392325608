"""Logs hold no message text, token or code, also when errors quote them."""

import re

import pytest
from sqlalchemy import text

from tests.faults.clients import create_http_client, describe_event, send_mail, wait_for_sources
from tests.faults.due_briefs import schedule_due_brief
from tests.faults.supervision import wait_until
from tests.sources.samples import create_mail, paste_text

PRIVATE_WORD = "Xylophone"
PRIVATE_TEXT = describe_event(f"{PRIVATE_WORD} concert")

pytestmark = pytest.mark.usefixtures("running_processes")


def read_logs(deployment):
    return "".join(path.read_text() for path in deployment.log_directory.glob("*.log"))


@pytest.fixture
def reject_writes(session):
    """Return a function that makes writes to a table fail with an error that quotes the row."""
    table_names = []

    def add_constraint(table_name):
        table_names.append(table_name)
        session.execute(text(f"ALTER TABLE {table_name} ADD CONSTRAINT no CHECK (false) NOT VALID"))
        session.commit()

    yield add_constraint
    for table_name in table_names:
        session.execute(text(f"ALTER TABLE {table_name} DROP CONSTRAINT no"))
    session.commit()


def test_sign_up_logs_no_credential(deployment, relay):
    account = {"email": "sam@example.org", "password": "correct horse", "nonce": "n" * 32}
    with create_http_client(deployment) as client:
        client.post("/auth/signup", json=account | {"displayName": "Sam"})
        [code] = re.findall(r"\d{6}", relay.list_messages(account["email"])[0]["Subject"])
        verification = {"nonce": account["nonce"], "code": code}
        token = client.post("/auth/link/verify", json=verification).json()["token"]
    with create_http_client(deployment, token) as client:
        client.post("/family", json={"name": "Okafor", "timeZone": "UTC"})
        invite_code = client.post("/family/invites", json={}).json()["code"]

    logs = read_logs(deployment)
    assert [value for value in (*account.values(), code, token, invite_code) if value in logs] == []


def test_api_error_logs_no_message_text(deployment, client, reject_writes):
    reject_writes("sources")

    assert paste_text(client, PRIVATE_TEXT).status_code == 500
    assert PRIVATE_WORD not in read_logs(deployment)


def test_listener_error_logs_no_message_text(deployment, family, reject_writes):
    reject_writes("sources")

    assert send_mail(deployment, family, create_mail(Subject=PRIVATE_TEXT)).startswith("451")
    assert PRIVATE_WORD not in read_logs(deployment)


def test_worker_error_logs_no_message_text(deployment, client, reject_writes):
    reject_writes("items")
    paste_text(client, PRIVATE_TEXT)

    assert wait_for_sources(deployment, client)[0]["status"] == "failed"
    assert PRIVATE_WORD not in read_logs(deployment)


def test_api_error_logs_no_unsubscribe_key(
    deployment, session, family, client, relay, reject_writes
):
    recipient = client.get("/me").json()["user"]["email"]
    schedule_due_brief(session, family)
    wait_until(deployment, lambda: relay.list_messages(recipient))
    unsubscribe_url = relay.list_messages(recipient)[0]["List-Unsubscribe"].strip(" <>")
    reject_writes("members")

    assert client.post(unsubscribe_url).status_code == 500
    assert unsubscribe_url.split("/")[-1] not in read_logs(deployment)
