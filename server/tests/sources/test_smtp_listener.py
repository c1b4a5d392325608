import logging
import smtplib
import ssl
from unittest.mock import Mock

import pytest
import trustme
from sqlalchemy import event, select

from dev.config import FORWARD_DOMAIN
from gatepost.documents.limits import MAX_MAIL_BYTES
from gatepost.ingest.smtp_listener import open_listener
from gatepost.notices.models import Notice
from gatepost.sources.models import Source, SourceFile
from tests.factories import create_family
from tests.sources.limits import expire_subscription, reach_daily_limit
from tests.sources.samples import (
    SENDER,
    count_rows,
    create_mail,
    create_pdf,
    get_only_source,
    list_pending_queues,
)


@pytest.fixture
def tls_client(runtime, config, tmp_path):
    """An SMTP connection to a real listener, after STARTTLS and EHLO."""
    authority = trustme.CA()
    config.listener_tls_certificate = tmp_path / "listener.pem"
    certificate = authority.issue_cert("127.0.0.1")
    certificate.private_key_and_cert_chain_pem.write_to_path(config.listener_tls_certificate)
    client_context = ssl.create_default_context()
    authority.configure_trust(client_context)
    with open_listener(runtime), smtplib.SMTP("127.0.0.1", config.listener_port) as connection:
        connection.starttls(context=client_context)
        connection.ehlo("localhost")
        yield connection


def get_recipient_reply_code(smtp_client, recipient):
    smtp_client.rset()
    smtp_client.mail(SENDER)
    return smtp_client.docmd("RCPT", f"TO:<{recipient}>")[0]


def test_mail_is_a_source_as_soon_as_it_is_accepted(smtp_client, address, client):
    smtp_client.sendmail(SENDER, address, create_mail())

    expected = {
        "kind": "email",
        "status": "processing",
        "addedBy": "inbound",
        "title": "Trip letter",
        "fromName": "Oak School",
        "fromAddress": SENDER,
    }
    assert expected.items() <= get_only_source(client).items()


def test_only_mail_with_attachments_goes_to_the_ocr_queue(smtp_client, address, session):
    smtp_client.sendmail(SENDER, address, create_mail())
    smtp_client.sendmail(SENDER, address, create_mail(attachments={"a.pdf": create_pdf()}))

    assert list_pending_queues(session) == ["ingest", "ocr"]


def test_address_is_accepted_in_any_letter_case(smtp_client, address):
    assert get_recipient_reply_code(smtp_client, address.upper()) == 250


def test_unknown_address_is_refused_and_logged(smtp_client, caplog):
    caplog.set_level(logging.INFO, "gatepost")

    assert get_recipient_reply_code(smtp_client, f"nobody@{FORWARD_DOMAIN}") == 550
    assert "unknown recipient" in caplog.text


@pytest.mark.parametrize("template", ["{local_part}", "{local_part}x@{domain}"])
def test_mistyped_address_is_not_logged_in_full(smtp_client, family, caplog, template):
    caplog.set_level(logging.INFO, "gatepost")
    recipient = template.format(local_part=family.forward_local_part, domain=FORWARD_DOMAIN)

    get_recipient_reply_code(smtp_client, recipient)

    assert family.forward_local_part not in caplog.text


@pytest.mark.parametrize(
    "template",
    [
        "{local_part}",
        "{local_part}@other.example",
        "{local_part}@{domain}.other.example",
        "{local_part}%other.example@{domain}",
        "{local_part}\0@{domain}",
    ],
)
def test_every_other_form_of_address_is_refused(smtp_client, family, template):
    recipient = template.format(local_part=family.forward_local_part, domain=FORWARD_DOMAIN)

    assert get_recipient_reply_code(smtp_client, recipient) in {550, 553}


def test_each_family_in_an_envelope_gets_one_source(smtp_client, address, session, family):
    other_family = create_family(session, forward_local_part="other")
    recipients = [address, address.upper(), f"other@{FORWARD_DOMAIN}", f"none@{FORWARD_DOMAIN}"]

    refusals = smtp_client.sendmail(SENDER, recipients, create_mail())

    assert list(refusals) == [f"none@{FORWARD_DOMAIN}"]
    assert sorted(session.scalars(select(Source.family_id))) == sorted([family.id, other_family.id])


def test_same_message_id_twice_is_one_source(smtp_client, address, session):
    for relay in ("first", "second"):
        smtp_client.sendmail(SENDER, address, create_mail(Message_ID="<1@a>", Received=relay))

    assert count_rows(session, Source) == 1


def test_different_mails_with_an_empty_message_id_are_both_kept(smtp_client, address, session):
    for body in (b"Disco on 4 March", b"Fair on 5 March"):
        smtp_client.sendmail(SENDER, address, b"Message-ID: <>\r\n\r\n" + body)

    assert count_rows(session, Source) == 2


def test_mails_without_message_id_are_compared_by_content(smtp_client, address, session):
    for body in ("Disco", "Disco", "Fair"):
        smtp_client.sendmail(SENDER, address, create_mail(body, Message_ID=None))

    assert count_rows(session, Source) == 2


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"Subject: Long\r\n\r\n" + b"word " * 200_000 + b"\r\n", id="long line"),
        pytest.param(b"Subject: \x00\xff\r\nFrom: <<\r\n\r\n.\x00\xfe\r\n", id="malformed"),
    ],
)
def test_nonconforming_mail_is_stored_unchanged(smtp_client, address, session, content):
    smtp_client.sendmail(SENDER, address, content)

    assert session.scalar(select(SourceFile.content)) == content


def test_declared_size_over_the_limit_is_refused_before_data(smtp_client):
    assert smtp_client.mail(SENDER, [f"SIZE={MAX_MAIL_BYTES + 1}"])[0] == 552


def test_undeclared_size_over_the_limit_is_refused(smtp_client, address):
    get_recipient_reply_code(smtp_client, address)
    line = b"a" * (MAX_MAIL_BYTES // 100) + b"\r\n"

    assert smtp_client.data(line * 100)[0] == 552


def test_failed_commit_answers_451_and_the_retry_is_accepted(
    smtp_client, address, runtime, session
):
    get_recipient_reply_code(smtp_client, address)
    event.listen(runtime.engine, "commit", Mock(side_effect=OSError("detail")), once=True)

    reply = smtp_client.data(create_mail())

    assert reply == (451, b"4.3.0 Temporary failure, try again later")
    assert (count_rows(session, Source), list_pending_queues(session)) == (0, [])
    assert smtp_client.sendmail(SENDER, address, create_mail()) == {}


@pytest.mark.parametrize(
    ("block_family", "expected_code"), [(expire_subscription, 550), (reach_daily_limit, 452)]
)
def test_refused_family_gets_one_notice(
    smtp_client, address, session, family, block_family, expected_code
):
    block_family(session, family)

    reply_codes = {get_recipient_reply_code(smtp_client, address) for _ in range(2)}

    assert reply_codes == {expected_code}
    assert session.scalars(select(Notice.family_id)).all() == [family.id]


def test_daily_limit_reached_after_rcpt_defers_the_mail(smtp_client, address, session, family):
    get_recipient_reply_code(smtp_client, address)
    reach_daily_limit(session, family)

    assert smtp_client.data(create_mail())[0] == 452


def test_family_deleted_after_rcpt_is_an_unknown_address(smtp_client, address, session, family):
    get_recipient_reply_code(smtp_client, address)
    session.delete(family)
    session.commit()

    assert smtp_client.data(create_mail())[0] == 550


def test_mail_is_accepted_over_starttls(tls_client, address, session):
    tls_client.sendmail(SENDER, address, create_mail())

    assert count_rows(session, Source) == 1


def test_auth_is_not_offered_over_starttls(tls_client):
    assert not tls_client.has_extn("auth")
