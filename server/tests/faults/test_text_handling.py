"""NUL, emoji, markup and line breaks stay text in the database, mail headers and HTML."""

import lxml.html
import pytest

from tests.faults.clients import send_mail, wait_for_sources
from tests.faults.due_briefs import schedule_due_brief
from tests.faults.supervision import wait_until
from tests.sources.samples import create_mail, create_pdf, paste_text

TYPED_TEXT = "Zo\0ë 🎒<q>'\"&%s{{1}}\r\nBcc: x@a.example"
STORED_NAME = "Zoë 🎒<q>'\"&%s{{1}} Bcc: x@a.example"

pytestmark = pytest.mark.usefixtures("running_processes")


def assert_name_is_text(message):
    html = lxml.html.fromstring(message.get_body("html").get_content())
    assert STORED_NAME in message["Subject"]
    assert "Bcc" not in message
    assert STORED_NAME in message.get_body("plain").get_content()
    assert STORED_NAME in html.text_content()


@pytest.mark.parametrize(
    ("method", "path", "body", "read_path"),
    [
        ("PATCH", "/me", {"displayName": TYPED_TEXT}, "/family/members"),
        ("PATCH", "/family", {"name": TYPED_TEXT}, "/me"),
        ("POST", "/children", {"name": TYPED_TEXT, "yearGroup": "Year 1"}, "/children"),
    ],
)
def test_name_is_stored_on_one_line(client, method, path, body, read_path):
    client.request(method, path, json=body)

    assert repr(STORED_NAME) in repr(client.get(read_path).json())


def test_paste_is_stored_without_nul(deployment, client):
    source = paste_text(client, TYPED_TEXT).json()

    assert source["rawText"] == TYPED_TEXT.replace("\0", "")
    assert wait_for_sources(deployment, client)[0]["error"] is None


def test_mail_is_stored_without_nul(deployment, family, client):
    line = TYPED_TEXT.replace("\r\n", " ")
    send_mail(deployment, family, create_mail(line, {line: create_pdf()}, Subject=line))

    [summary] = wait_for_sources(deployment, client)

    source = client.get(f"/sources/{summary['id']}").json()
    [attachment] = source["attachments"]
    assert source["subject"] == attachment["fileName"] == STORED_NAME
    assert STORED_NAME in source["rawText"]
    assert client.get(f"/sources/{source['id']}/files/{attachment['id']}").content == create_pdf()


def test_name_stays_text_in_an_invite_mail(client, relay):
    client.patch("/me", json={"displayName": TYPED_TEXT})

    client.post("/family/invites", json={"email": "alex@example.org"})

    assert_name_is_text(*relay.list_messages("alex@example.org"))


def test_name_stays_text_in_a_brief_mail(deployment, session, family, client, relay):
    recipient = client.get("/me").json()["user"]["email"]
    child = client.post("/children", json={"name": TYPED_TEXT, "yearGroup": "Year 1"}).json()

    schedule_due_brief(session, family, [child["id"]], title=STORED_NAME)
    wait_until(deployment, lambda: relay.list_messages(recipient))

    assert_name_is_text(*relay.list_messages(recipient))
