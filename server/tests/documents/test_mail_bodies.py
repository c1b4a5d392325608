import pytest

from gatepost.documents.model import UnreadableDocumentError
from tests.documents.builders import NOTICE, create_mail, list_texts, read_mail


@pytest.mark.parametrize("charset", ["utf-8", "utf-16", "windows-1252", "iso-8859-15"])
def test_declared_charset_is_decoded(charset):
    header = f"Content-Type: text/plain; charset={charset}\n\n".encode()

    assert list_texts(read_mail(header + "Fête: £3 or €4".encode(charset))) == ["Fête: £3 or €4"]


@pytest.mark.parametrize("charset", [b"ISO-8859-1", b"latin1", b"us-ascii"])
def test_legacy_label_decodes_a_windows_dash(charset):
    content = b"Content-Type: text/plain; charset=%s\n\n3\x964pm" % charset

    assert list_texts(read_mail(content)) == ["3–4pm"]


@pytest.mark.parametrize(
    ("charset", "body"),
    [(b"utf-8", b"Pay \xa38"), (b"us-ascii", "3–4pm".encode()), (b"x-unknown", b"Fair")],
)
def test_wrong_or_unknown_charset_is_reported(charset, body):
    content = b"Content-Type: text/plain; charset=%s\n\n%s" % (charset, body)

    assert "character set" in read_mail(content).problems[0].message


def test_undecodable_price_in_the_subject_is_reported():
    assert "character set" in read_mail(b"Subject: Disco \xa38\n\nTonight").problems[0].message


@pytest.mark.parametrize("subject", ["Fête".encode(), b"=?iso-8859-1?Q?F=EAte?="])
def test_subject_is_decoded(subject):
    assert read_mail(b"Subject: " + subject + b"\n\n").subject == "Fête"


@pytest.mark.parametrize(("plain", "html"), [(NOTICE, "Open the app"), ("Needs HTML", NOTICE)])
def test_stub_alternative_is_ignored(plain, html):
    mail = create_mail(plain)
    mail.add_alternative(html, subtype="html")

    assert list_texts(read_mail(mail)) == [NOTICE]


@pytest.mark.parametrize("parameters", ["a*0=x; a*=y", "name*=idna''%ff", "name*=%00''a"])
def test_malformed_header_parameter_is_ignored(parameters):
    content = f"Content-Type: text/plain; {parameters}\n\n{NOTICE}".encode()

    assert list_texts(read_mail(content)) == [NOTICE]


def test_undecodable_base64_body_is_reported():
    content = b"Content-Transfer-Encoding: base64\n\nRmFpciBvbiAzIE1he"

    assert "damaged" in read_mail(content).problems[0].message


def test_flowed_lines_are_joined():
    mail = create_mail("The fair is on 3 \nMay.\nThanks", params={"format": "flowed"})

    assert list_texts(read_mail(mail)) == ["The fair is on 3 May.\nThanks"]


def test_hard_wrapped_lines_are_joined():
    body = "We are pleased to tell you that the summer fair will be on Saturday 12\nJune."

    assert list_texts(read_mail(create_mail(body))) == [body.replace("\n", " ")]


def test_long_diary_lines_are_not_joined():
    body = (
        "Monday 3 May - Year 4 visit to the Natural History Museum in London\nTuesday 4 May - Disco"
    )

    assert list_texts(read_mail(create_mail(body))) == [body]


def test_footer_is_removed_but_a_postscript_after_it_is_kept():
    body = "Hello\n\nThis email is confidential. Click to unsubscribe.\n\nPS: bring a hat"

    assert list_texts(read_mail(create_mail(body))) == ["Hello", "PS: bring a hat"]


@pytest.mark.parametrize(
    "body",
    [
        "Unsubscribe from school milk by 3 May.",
        "Please return the Data Protection Act consent form.",
        "Bring a packed lunch | Unsubscribe",
    ],
)
def test_footer_wording_with_a_date_or_a_request_is_kept(body):
    assert list_texts(read_mail(create_mail(body))) == [body]


def test_request_word_in_a_link_does_not_keep_a_footer():
    body = "Hello\n\nUnsubscribe <https://pay.example/forms>"

    assert list_texts(read_mail(create_mail(body))) == ["Hello"]


def test_blank_mail_is_unreadable():
    with pytest.raises(UnreadableDocumentError, match="blank"):
        read_mail(create_mail(" \n", subject=""))
