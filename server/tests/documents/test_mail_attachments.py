import pytest
from PIL import Image

from gatepost.documents import limits
from tests.documents.builders import (
    NOTICE,
    attach_file,
    create_mail,
    create_pdf,
    create_picture,
    draw_lines,
    encode_image,
    flatten_text,
    list_problem_codes,
    list_texts,
    read_files,
    read_mail,
)


def create_mail_with_embedded_image(image):
    mail = create_mail('<p>Hello</p><img src="cid:picture">', subtype="html")
    mail.add_related(encode_image(image), "image", "png", cid="<picture>")
    return bytes(mail)


def create_invitation(*properties):
    lines = ["BEGIN:VCALENDAR", "BEGIN:VEVENT", *properties, "END:VEVENT", "END:VCALENDAR"]
    return attach_file(create_mail(), "invite.ics", "\r\n".join(lines).encode())


def read_attached_pdf(file_name):
    return read_files("email", bytes(attach_file(create_mail(), file_name, create_pdf(draw_lines))))


def test_pdf_is_identified_by_content():
    result = read_attached_pdf("letter.bin")

    assert flatten_text(result.document) == NOTICE
    assert [file.content_type for file in result.attachments] == ["application/pdf"]


def test_file_name_has_no_directory():
    attachments = read_attached_pdf("../letter.pdf").attachments

    assert [file.file_name for file in attachments] == ["letter.pdf"]


def test_attached_pdf_is_previewed():
    previews = read_attached_pdf("letter.pdf").previews

    assert [(preview.file_index, preview.page_number) for preview in previews] == [(0, 1)]


def test_embedded_poster_is_read():
    document = read_mail(create_mail_with_embedded_image(create_picture()))

    assert flatten_text(document) == f"Hello {NOTICE}"


@pytest.mark.parametrize(
    "logo", [Image.new("RGB", (96, 96)), create_picture(["Learning together"])]
)
def test_logo_is_ignored(logo):
    result = read_files("email", create_mail_with_embedded_image(logo))

    assert list_texts(result.document) == ["Hello"]
    assert (result.attachments, result.document.problems) == ((), ())


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        pytest.param(b"PK\x03\x04 spreadsheet", "can't read this file", id="unsupported"),
        pytest.param(b"\xd0\xcf\x11\xe0\xa1\xb1", "older format", id="legacy_office"),
        pytest.param(b"", "empty", id="empty"),
        pytest.param(b"%PDF-1.7 truncated", "damaged", id="corrupt_pdf"),
        pytest.param(b"\xff\xd8\xff truncated", "damaged", id="corrupt_image"),
        pytest.param(create_pdf(draw_lines, encrypt="secret"), "password", id="encrypted"),
        pytest.param(encode_image(create_picture([])), "readable text", id="blank_image"),
        pytest.param(bytes(limits.MAX_FILE_BYTES + 1), "10 MB", id="oversized"),
    ],
)
def test_unread_attachment_is_named_and_the_body_is_still_read(content, cause):
    document = read_mail(attach_file(create_mail(NOTICE), "Term dates", content))

    [problem] = document.problems
    assert problem.code == "unread_attachment"
    assert problem.message.startswith("Term dates: ")
    assert cause in problem.message
    assert list_texts(document) == [NOTICE]


def test_digital_signature_is_not_an_unread_attachment():
    mail = create_mail(NOTICE)
    mail.add_attachment(b"signature", "application", "pkcs7-signature", filename="smime.p7s")

    assert read_mail(mail).problems == ()


def test_invitation_time_is_in_the_family_time_zone():
    mail = create_invitation("SUMMARY:Fair", "DTSTART:20270612T130000Z", "DTEND:20270612T150000Z")

    assert list_texts(read_mail(mail)) == ["Fair", "When: Saturday 12 June 2027, 2:00pm to 4:00pm"]


@pytest.mark.parametrize(
    "date_format", [";VALUE=DATE:{}", ";TZID=Europe/London:{}T000000"], ids=["date", "midnight"]
)
def test_all_day_invitation_excludes_its_end_date(date_format):
    start, end = date_format.format("20270612"), date_format.format("20270613")
    mail = create_invitation(f"DTSTART{start}", f"DTEND{end}")

    assert list_texts(read_mail(mail))[1] == "When: Saturday 12 June 2027"


@pytest.mark.parametrize("status", ["CANCELLED", "Cancelled"])
def test_cancelled_invitation_says_so(status):
    mail = create_invitation("SUMMARY:Fair", "DTSTART:20270612T130000Z", f"STATUS:{status}")

    assert flatten_text(read_mail(mail)).endswith("Fair is cancelled.")


def test_calendar_without_an_event_is_reported():
    calendar = b"BEGIN:VCALENDAR\nBEGIN:VTODO\nSUMMARY:Pay\nEND:VTODO\nEND:VCALENDAR\n"
    document = read_mail(attach_file(create_mail(), "reminder.ics", calendar))

    assert "no events" in document.problems[0].message


@pytest.mark.parametrize(
    "content", [b"", bytes(create_mail(NOTICE)).decode().encode("utf-16")], ids=["empty", "utf_16"]
)
def test_attached_message_without_headers_is_reported(content):
    document = read_mail(attach_file(create_mail(), "letter.eml", content))

    assert "damaged" in document.problems[0].message


@pytest.mark.parametrize(
    "properties",
    [
        ["DTSTART:soon"],
        [],
        ["DTSTART:20270612T130000Z", "RRULE:FREQ=WEEKLY"],
        ["DTSTART:20270612T130000Z", "RDATE:20270619T130000Z"],
    ],
)
def test_invitation_that_is_not_fully_read_is_reported(properties):
    assert list_problem_codes(read_mail(create_invitation(*properties))) == ["unread_attachment"]


def test_attachment_past_the_count_limit_is_named():
    mail = create_mail()
    for index in range(limits.MAX_ATTACHMENT_COUNT + 1):
        attach_file(mail, f"note-{index}.txt", f"Note {index}".encode())
    document = read_mail(mail)

    assert len(document.parts) == limits.MAX_ATTACHMENT_COUNT
    assert list_problem_codes(document) == ["limit_exceeded"]
    assert "note-20.txt" in document.problems[0].message


def test_attachments_share_the_page_limit(monkeypatch):
    monkeypatch.setattr(limits, "MAX_PAGE_COUNT", 2)
    mail = attach_file(create_mail(), "one.pdf", create_pdf(draw_lines))
    attach_file(mail, "two.pdf", create_pdf(draw_lines, draw_lines))
    result = read_files("email", bytes(mail))

    assert [preview.file_name for preview in result.previews] == ["one.pdf", "two.pdf"]
    assert list_problem_codes(result.document) == ["limit_exceeded"]


def test_picture_past_the_ocr_limit_is_reported(monkeypatch):
    monkeypatch.setattr(limits, "MAX_OCR_PAGE_COUNT", 0)
    mail = attach_file(create_mail(), "poster.png", encode_image(create_picture()))

    assert list_problem_codes(read_mail(mail)) == ["limit_exceeded"]
