import pytest

from gatepost.documents.mail.confirmation import find_gmail_confirmation_link
from gatepost.documents.mail.summary import MailSummary, summarise_mail
from tests.documents.builders import attach_file, create_mail

GMAIL_SENDER = "Gmail Team <forwarding-noreply@google.com>"
CONFIRMATION_URL = "https://mail-settings.google.com/mail/vf-%5BANGjdJ_8%5D-x1Yz"


def test_summary_has_the_outer_message_id_and_the_original_sender():
    body = "Begin forwarded message:\n\nFrom: Oak <office@oak.example>\nSubject: Trip\n\nHello"

    assert summarise_mail(bytes(create_mail(body, "Look"))) == MailSummary(
        "<outer@home.example>", "Trip", "Oak", "office@oak.example", has_slow_attachments=False
    )


@pytest.mark.parametrize("content", [b"%PDF-1.7", b"\xff\xd8\xff"])
def test_pdf_or_photo_is_a_slow_attachment(content):
    assert summarise_mail(bytes(attach_file(create_mail(), "file", content))).has_slow_attachments


def test_embedded_logo_is_not_a_slow_attachment():
    mail = create_mail('<img src="cid:logo">', subtype="html")
    mail.add_related(b"\xff\xd8\xff", "image", "jpeg", cid="<logo>")

    assert not summarise_mail(bytes(mail)).has_slow_attachments


def test_confirmation_link_is_preferred_to_the_cancellation_link():
    body = f"{CONFIRMATION_URL.replace('vf-', 'uf-')}\n\n{CONFIRMATION_URL}\n"
    mail = create_mail(body, sender=GMAIL_SENDER)

    assert find_gmail_confirmation_link(bytes(mail)) == CONFIRMATION_URL


def test_confirmation_link_from_another_sender_is_ignored():
    assert find_gmail_confirmation_link(bytes(create_mail(CONFIRMATION_URL))) is None


@pytest.mark.parametrize(
    "url",
    [
        "http://mail.google.com/mail/vf-a",
        "https://mail.google.com.other.example/mail/vf-a",
        "https://mail.google.com@other.example/mail/vf-a",
        "https://mail.google.com:8443/mail/vf-a",
        "https://mail.google.com/mail/vf-a/../../url",
        "https://mail.google.com/mail/vf-a\\..\\url",
        "https://mail.google.com/mail/vf-a%2F..%2Furl",
        "https://other.example/?https://mail.google.com/mail/vf-a",
    ],
)
def test_link_to_another_location_is_rejected(url):
    assert find_gmail_confirmation_link(bytes(create_mail(url, sender=GMAIL_SENDER))) is None
