import re

import pytest

from tests.documents.builders import (
    attach_file,
    create_mail,
    create_pdf,
    draw_lines,
    list_texts,
    read_files,
    read_mail,
)

BODY = "Reminder: the museum trip is on Friday 12 March, and the coach and the tickets cost £8.50."
# Each is a pattern and its replacement in a mail that has LF line ends.
LINE_END_CHANGES = {
    "cr": (rb"\n", b"\r"),
    "space_after_text": (rb"(?<=.)\n", b" \r\n"),
    "whitespace_on_every_line": (rb"\n", b" \t \r\n"),
}


@pytest.fixture(params=LINE_END_CHANGES)
def change_line_ends(request):
    pattern, replacement = LINE_END_CHANGES[request.param]
    return lambda mail: re.sub(pattern, replacement, bytes(mail))


@pytest.mark.parametrize("subtype", ["plain", "html"])
@pytest.mark.parametrize("transfer_encoding", ["8bit", "base64", "quoted-printable"])
def test_line_ends_do_not_change_the_body(change_line_ends, transfer_encoding, subtype):
    mail = create_mail(BODY, cte=transfer_encoding, subtype=subtype)

    assert list_texts(read_mail(change_line_ends(mail))) == [BODY]


def test_line_ends_do_not_change_an_attached_message(change_line_ends):
    mail = create_mail(subject="Fwd: Trip")
    mail.add_attachment(create_mail(BODY, "Trip", "office@oak.example", cte="quoted-printable"))

    assert read_mail(change_line_ends(mail)) == read_mail(mail)


def test_line_ends_do_not_change_an_attached_file(change_line_ends):
    pdf = create_pdf(draw_lines)
    content = change_line_ends(attach_file(create_mail(), "letter.pdf", pdf))

    assert read_files("email", content).attachments[0].content == pdf


def test_line_ends_do_not_join_the_fixed_lines_of_flowed_text(change_line_ends):
    body = "3 May Fair\n4 May Disco"
    mail = create_mail(body, params={"format": "flowed"})

    assert list_texts(read_mail(change_line_ends(mail))) == [body]


def test_space_after_one_soft_line_break_is_ignored():
    content = b"Content-Transfer-Encoding: quoted-printable\n\nFair on 1= \n2 May\n"

    assert list_texts(read_mail(content)) == ["Fair on 12 May"]
