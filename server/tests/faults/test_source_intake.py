"""500 mails and uploads arrive while processes are killed and connections are dropped."""

import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from functools import partial
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import func, select, text

from dev.smtp_client import ACCEPTED_REPLY
from gatepost.items.models import Item, ItemChange, ItemSource
from gatepost.job_queue import QUEUE_NAMES
from gatepost.sources.models import Source, SourceFile
from gatepost.tasks.models import Task
from tests.factories import create_child, create_family
from tests.faults.clients import describe_event, send_mail, upload_files
from tests.faults.supervision import (
    TIMEOUT_SECONDS,
    drop_database_connections,
    restart_process,
    wait_until,
)
from tests.sources.samples import count_rows, create_mail, create_pdf, create_photo, paste_text

FAULT_TARGETS = ["ingest", "ocr", "listener", "api", "database"] * 2
FAMILIES_PER_FAULT = 5
CONNECTION_DROPS_PER_FAULT = 8
RETRY_DELAY_SECONDS = 0.3
# Each family submits one source per event.
FORMAT_BY_EVENT = {
    "Museum trip": "pdf",
    "School disco": "mail",
    "Swimming gala": "paste",
    "Science fair": "mail",
    "Choir concert": "attachment",
    "Football tournament": "mail",
    "Film night": "paste",
    "Pantomime": "photo",
    "Art workshop": "mail",
    "Farm visit": "pdf",
}
SOURCE_COUNT = len(FAULT_TARGETS) * FAMILIES_PER_FAULT * len(FORMAT_BY_EVENT)
RUNNING_QUEUE_NAMES = text("""
    SELECT queue_name FROM procrastinate_jobs
    WHERE status = 'doing' AND (args ->> 'family_id')::uuid = ANY(:family_ids)
""")


def create_submission(deployment, family, client, source_format, content):
    """Return a repeatable function that submits `content` and says if it was acknowledged."""
    key = {"idempotencyKey": str(uuid4())}
    if source_format == "paste":
        return lambda: paste_text(client, content, **key).is_success
    if source_format in ("pdf", "photo"):
        file = create_pdf(content) if source_format == "pdf" else create_photo(content)
        return lambda: upload_files(client, source_format, file, **key).is_success
    if source_format == "attachment":
        mail = create_mail("", {"letter.pdf": create_pdf(content)}, Subject=None)
    else:
        mail = create_mail(content, Subject=None)
    return lambda: send_mail(deployment, family, mail) == ACCEPTED_REPLY


def submit_until_acknowledged(submit):
    """Retry as a mail server or the app does, and return the number of failed attempts."""
    for failure_count in range(int(TIMEOUT_SECONDS / RETRY_DELAY_SECONDS)):
        with suppress(OSError, httpx.TransportError):
            if submit():
                return failure_count
        time.sleep(RETRY_DELAY_SECONDS)
    raise TimeoutError("submission was not acknowledged")


def is_ready_for_fault(session, target, family_ids, futures):
    """Return whether `target` is at work on these families, or has nothing left to do for them."""
    if target not in QUEUE_NAMES:
        return sum(future.done() for future in futures) >= len(futures) // 4
    if target in session.scalars(RUNNING_QUEUE_NAMES, {"family_ids": family_ids}).all():
        return True
    is_finished = Source.family_id.in_(family_ids) & (Source.status != "processing")
    return session.scalar(select(func.count()).where(is_finished)) == len(futures)


def inject_fault(deployment, session, target):
    if target != "database":
        restart_process(deployment, target)
        return
    for _ in range(CONNECTION_DROPS_PER_FAULT):
        drop_database_connections(session)
        time.sleep(RETRY_DELAY_SECONDS)


def submit_during_fault(deployment, session, create_client, target):
    """Submit the sources of new families, and return the number of failed attempts."""
    families = [create_family(session) for _ in range(FAMILIES_PER_FAULT)]
    submissions = []
    for family in families:
        create_child(session, family)
        client = create_client(family.owner_id)
        for days_ahead, (title, source_format) in enumerate(FORMAT_BY_EVENT.items(), start=10):
            content = describe_event(title, days_ahead)
            submissions.append(
                create_submission(deployment, family, client, source_format, content)
            )

    family_ids = [family.id for family in families]
    with ThreadPoolExecutor(4) as executor:
        futures = [executor.submit(submit_until_acknowledged, submit) for submit in submissions]
        wait_until(deployment, partial(is_ready_for_fault, session, target, family_ids, futures))
        inject_fault(deployment, session, target)
        return sum(future.result() for future in futures)


def count_by_value(session, column):
    return dict(session.execute(select(column, func.count()).group_by(column)).all())


@pytest.mark.usefixtures("running_processes")
def test_every_acknowledged_source_is_processed_once(deployment, session, create_client):
    failure_count = sum(
        submit_during_fault(deployment, session, create_client, target) for target in FAULT_TARGETS
    )
    wait_until(deployment, lambda: "processing" not in count_by_value(session, Source.status))

    assert failure_count > 0, "no fault interrupted a submission"
    assert count_by_value(session, Source.status) == {"done": SOURCE_COUNT}
    assert list(count_by_value(session, ItemSource.source_id).values()) == [1] * SOURCE_COUNT
    assert count_rows(session, Item) == count_rows(session, Task) == SOURCE_COUNT
    assert count_rows(session, ItemChange) == 0
    file_key = func.concat(SourceFile.source_id, SourceFile.role)
    assert set(count_by_value(session, file_key).values()) == {1}
