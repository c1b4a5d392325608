import email.policy
from email import message_from_bytes

import pytest
from hypothesis import example, given
from hypothesis import strategies as st

from dev.config import create_dev_config
from gatepost.mail.builder import MailContent, MailLine, MailLink, MailSection, build_mail
from tests.factories import NOW

CONFIG = create_dev_config("postgresql:///unused")
MARKUP = '<b onclick="x">Tom & Zoë 🎒</b>'


def serialize_mail(**fields):
    content = MailContent(**{"subject": "Subject", "heading": "Heading"} | fields)
    return build_mail(CONFIG, "sam@example.org", content, NOW).as_bytes()


def parse_mail(**fields):
    return message_from_bytes(serialize_mail(**fields), policy=email.policy.default)


@pytest.mark.parametrize(
    "fields",
    [
        {"heading": MARKUP},
        {"paragraphs": [MARKUP]},
        {"footer": MARKUP},
        {"link": MailLink("Open", MARKUP)},
        {"sections": [MailSection(MARKUP, [MailLine(MARKUP, MARKUP)])]},
        {"sections": [MailSection(MARKUP, [MailLine(MARKUP, MARKUP)], "info")]},
    ],
)
def test_markup_stays_text(fields):
    message = parse_mail(**fields)

    assert MARKUP in message.get_body(("plain",)).get_content()
    assert "<b onclick" not in message.get_body(("html",)).get_content()


@given(st.text(min_size=1))
@example("Trip\r\nBcc: other@example.org")
@example("=?utf-8?q?Trip=0D=0ABcc:_other@example.org?=")
def test_subject_adds_no_header(subject):
    assert parse_mail(subject=subject).keys() == parse_mail().keys()


def test_long_subject_survives_in_encoded_words_of_legal_length():
    subject = "Zoë’s café trip moved · Today: " + "£8 for the théâtre 🎭 " * 6 + "and more"

    encoded_words = [word for word in serialize_mail(subject=subject).split() if word[:2] == b"=?"]

    assert parse_mail(subject=subject)["Subject"] == subject
    assert max(map(len, encoded_words)) <= 75


def test_mail_is_seven_bit():
    assert serialize_mail(subject=MARKUP, paragraphs=[MARKUP]).isascii()


def test_long_unsubscribe_url_is_not_encoded():
    url = f"https://api.gatepost.example/unsubscribe/{'a' * 80}"

    serialized = serialize_mail(unsubscribe_url=url).decode()

    assert f"List-Unsubscribe: <{url}>" in serialized
    assert "List-Unsubscribe-Post: List-Unsubscribe=One-Click" in serialized


def test_mail_is_marked_as_automatic():
    assert parse_mail()["Auto-Submitted"] == "auto-generated"


def test_code_has_its_own_line():
    assert "123456" in parse_mail(code="123456").get_body(("plain",)).get_content().splitlines()
