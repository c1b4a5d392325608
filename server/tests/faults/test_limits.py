"""Input past each limit gets a message that names the limit, within caps on time and memory."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from PIL import Image
from reportlab.lib.utils import ImageReader

from benchmarks.speed.resource_usage import track_peak_memory
from dev.smtp_client import ACCEPTED_REPLY
from gatepost.adapters.system_clock import SystemClock
from gatepost.documents.limits import BYTES_PER_MEGABYTE
from tests.documents import builders
from tests.factories import create_child, create_member
from tests.faults.clients import describe_event, send_mail, upload_files, wait_for_sources
from tests.sources.limits import reach_daily_limit
from tests.sources.samples import create_mail, create_pdf, create_photo, paste_text

# For one process with its subprocesses.
MAX_MEMORY_MEGABYTES = 1024


def create_large_pdf(megabyte_count):
    return create_pdf() + bytes(megabyte_count * BYTES_PER_MEGABYTE)


def create_long_pdf(page_count):
    return builders.create_pdf(*[builders.draw_lines] * page_count)


def create_scanned_pdf(page_count):
    picture = ImageReader(builders.create_picture(["School lunch menu"]))
    return builders.create_pdf(
        *[lambda canvas: canvas.drawImage(picture, 0, 0, 270, 165)] * page_count,
        pagesize=(270, 165),
    )


def create_large_picture():
    return builders.encode_image(Image.new("1", (30_000, 30_000)))


def create_nested_mail(body):
    parts = ["Content-Type: multipart/mixed; boundary=outer\n", f"\n{body}"]
    parts.append("Content-Type: message/rfc822\n\n" * 2000)
    return "\n--outer\n".join(parts).encode()


def create_mail_with_files(body, *contents):
    return create_mail(body, {f"file {index}": file for index, file in enumerate(contents)})


@pytest.fixture(scope="module", autouse=True)
def running_processes(deployment):
    deployment.environment["WEB_CONCURRENCY"] = "2"
    with deployment.run_processes():
        yield


@pytest.fixture(autouse=True)
def check_resource_caps(deployment):
    """The time caps are the clients' timeouts, and the workers' own, which log a failed attempt."""
    with track_peak_memory(deployment, *deployment.processes) as peak_memory:
        yield
    assert peak_memory.megabytes < MAX_MEMORY_MEGABYTES
    assert "attempt failed" not in (deployment.log_directory / "ocr.log").read_text()


@pytest.mark.parametrize("character_count", [20_001, 500_000])
def test_long_paste_is_refused(client, character_count):
    response = paste_text(client, "a" * character_count)

    assert "20,000 characters" in response.json()["message"]


@pytest.mark.parametrize(
    ("kind", "create_files", "expected_text"),
    [
        ("photo", lambda: [create_photo()] * 6, "5 photos"),
        ("pdf", lambda: [create_large_pdf(10)], "10 MB"),
        ("pdf", lambda: [create_large_pdf(60)], "10 MB"),
    ],
)
def test_large_upload_is_refused(client, kind, create_files, expected_text):
    response = upload_files(client, kind, *create_files())

    assert expected_text in response.json()["message"]


@pytest.mark.parametrize(
    ("kind", "create_file", "expected_text"),
    [
        ("pdf", lambda: create_long_pdf(2000), "limit is 50"),
        ("pdf", lambda: create_scanned_pdf(16), "limit is 15"),
        ("photo", create_large_picture, "64 megapixel"),
    ],
)
def test_large_document_fails(deployment, client, kind, create_file, expected_text):
    upload_files(client, kind, create_file())

    [source] = wait_for_sources(deployment, client)

    assert expected_text in source["error"]


def test_mail_over_50_megabytes_is_refused(deployment, family):
    reply = send_mail(deployment, family, create_mail_with_files("", create_large_pdf(40)))

    assert reply.startswith("552")


@pytest.mark.parametrize(
    ("create_content", "expected_text"),
    [
        (lambda body: create_mail_with_files(body, create_large_pdf(35)), "10 MB"),
        (
            lambda body: create_mail_with_files(
                body, *[create_pdf(f"Menu {n}") for n in range(21)]
            ),
            "20 attachments",
        ),
        (lambda body: create_mail_with_files(body, create_long_pdf(51)), "50 pages"),
        (lambda body: create_mail_with_files(body, create_scanned_pdf(16)), "15 scanned pages"),
        (lambda body: create_mail_with_files(body, create_large_picture()), "64 megapixel"),
        (lambda body: create_mail(body + "\n\nA long newsletter paragraph." * 8000), "200,000"),
        (create_nested_mail, "10 levels"),
    ],
)
def test_rest_of_a_mail_is_read_past_a_limit(
    deployment, family, client, create_content, expected_text
):
    assert send_mail(deployment, family, create_content(describe_event("Disco"))) == ACCEPTED_REPLY

    [source] = wait_for_sources(deployment, client)

    review = client.get(f"/sources/{source['id']}/items").json()
    assert source["status"] == "needs_review"
    assert expected_text in str([reason["message"] for reason in review["reviewReasons"]])
    assert any("Disco" in item["sourceExcerpt"] for item in review["items"])


def test_source_past_the_daily_limit_is_refused(deployment, session, family, client):
    reach_daily_limit(session, family, SystemClock().get_current_time())

    assert "200 messages a day" in paste_text(client).json()["message"]
    assert "200 messages a day" in send_mail(deployment, family, create_mail())


def test_child_past_the_limit_is_refused(session, family, client):
    for _ in range(19):
        create_child(session, family)

    response = client.post("/children", json={"name": "Leo", "yearGroup": "Year 1"})

    assert "20 children" in response.json()["message"]


def test_member_past_the_limit_is_refused(session, family, client):
    for _ in range(5):
        create_member(session, family)

    assert "6 members" in client.post("/family/invites", json={}).json()["message"]


@pytest.mark.parametrize(
    ("path", "body", "max_attempt_count"),
    [
        ("/auth/login", {"email": "sam@example.org", "password": "wrong"}, 10),
        ("/auth/link/request", {"email": "sam@example.org", "nonce": "n" * 32}, 5),
        ("/family/invites", {}, 10),
        ("/family/join", {"code": "AAAA-AAAA"}, 10),
    ],
)
def test_rate_limit_holds_across_processes(client, path, body, max_attempt_count):
    with ThreadPoolExecutor(6) as executor:
        responses = list(executor.map(lambda _: client.post(path, json=body), range(20)))

    assert sum(response.status_code != 429 for response in responses) == max_attempt_count
