import pytest

from tests.sources.samples import (
    SENDER,
    TRIP_TEXT,
    create_mail,
    create_pdf,
    create_photo,
    get_only_source,
    paste_text,
    upload_files,
)


@pytest.mark.parametrize(("kind", "create_file"), [("photo", create_photo), ("pdf", create_pdf)])
def test_upload_reaches_done_with_its_text_and_a_preview(
    client, run_pending_jobs, kind, create_file
):
    upload_files(client, kind, create_file())
    run_pending_jobs()

    source = get_only_source(client)
    assert (source["status"], source["rawText"]) == ("done", TRIP_TEXT)
    assert [preview["contentType"] for preview in source["previews"]] == ["image/jpeg"]


def test_mail_attachment_is_read_and_listed(client, smtp_client, address, run_pending_jobs):
    mail = create_mail("See attached.", {"Trip.pdf": create_pdf()})
    smtp_client.sendmail(SENDER, address, mail)
    run_pending_jobs()

    source = get_only_source(client)
    assert TRIP_TEXT in source["rawText"]
    assert [file["fileName"] for file in source["attachments"]] == ["Trip.pdf"]


def test_html_attachment_is_not_served_as_html(client, smtp_client, address, run_pending_jobs):
    mail = create_mail(attachments={"page.html": b"<script>alert(1)</script>"})
    smtp_client.sendmail(SENDER, address, mail.replace(b"application/octet-stream", b"text/html"))
    run_pending_jobs()

    source = get_only_source(client)
    response = client.get(f"/sources/{source['id']}/files/{source['attachments'][0]['id']}")

    assert response.mimetype in {"application/octet-stream", "text/plain"}


def test_extractor_receives_the_mail_headers(smtp_client, address, extractor, run_pending_jobs):
    smtp_client.sendmail(SENDER, address, create_mail(Date="Fri, 26 Feb 2027 15:00:00 +0100"))
    run_pending_jobs()

    [request] = extractor.requests
    assert request.document.subject == "Trip letter"
    assert request.document.sent_at.isoformat() == "2027-02-26T14:00:00"


@pytest.mark.parametrize(
    ("kind", "content", "expected_cause"),
    [
        pytest.param("pdf", create_pdf(encrypt="secret"), "password", id="encrypted"),
        pytest.param("pdf", b"%PDF-1.7 truncated", "damaged", id="corrupt PDF"),
        pytest.param("photo", create_photo()[:30], "damaged", id="corrupt photo"),
        pytest.param("photo", create_photo(""), "text", id="blank photo"),
    ],
)
def test_unreadable_file_fails_with_its_cause(
    client, run_pending_jobs, kind, content, expected_cause
):
    upload_files(client, kind, content)
    run_pending_jobs()

    source = get_only_source(client)
    assert source["status"] == "failed"
    assert expected_cause in source["error"]


def test_invalid_extraction_fails_the_source(client, extractor, run_pending_jobs):
    extractor.outputs = [{"items": "invalid"}]
    paste_text(client)
    run_pending_jobs()

    assert get_only_source(client)["error"] == "Couldn't read this – try pasting the text."
