"""The sample family, whose messages go through the real pipeline."""

import datetime as dt
import json
from email.message import EmailMessage
from functools import partial
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.seed_messages import INFANT_SCHOOL, JUNIOR_SCHOOL, SAMPLE_MESSAGES, SampleMessage
from dev.sources import add_processed_source
from gatepost.accounts.models import User
from gatepost.accounts.passwords import hash_password
from gatepost.accounts.users import create_user, find_user_by_email
from gatepost.documents.model import InputFile
from gatepost.extractor.interface import Extractor
from gatepost.families.children import create_child
from gatepost.families.lifecycle import create_family
from gatepost.families.members import add_member
from gatepost.families.models import Family, Member
from gatepost.families.revision import begin_family_write
from gatepost.items.removal import remove_source_items
from gatepost.local_time import convert_to_local
from gatepost.runtime import Runtime
from gatepost.sources.models import Source
from gatepost.sources.submission import Submission
from gatepost.subscriptions.status import start_trial
from gatepost.weather.areas import set_weather_area

TEST_LOGINS_PATH = Path(__file__).parents[2] / "dev" / "testLogins.json"
SAMPLE_FORWARD_LOCAL_PART = "okafor2345"
# A sample source's idempotency key is this prefix, the date of seeding and an index.
SAMPLE_KEY_PREFIX = "sample:"


def seed_database(runtime: Runtime) -> None:
    """Create what is missing, and replace sample messages that were seeded on an earlier day."""
    now = runtime.get_current_time()
    with runtime.begin_transaction() as session:
        owner, co_parent = (
            find_user_by_email(session, login["email"]) or _create_login(session, login, now)
            for login in json.loads(TEST_LOGINS_PATH.read_bytes())
        )
        owner_member = session.get(Member, owner.id)
        family = owner_member.family if owner_member else _create_family(session, owner, now)
        begin_family_write(session, family.id)
        if session.get(Member, co_parent.id) is None:
            add_member(session, family, co_parent, now)
        _refresh_messages(session, family, runtime.services.extractor, now)


def _create_login(session: Session, login: dict[str, str], now: dt.datetime) -> User:
    return create_user(
        session,
        email=login["email"],
        password_hash=hash_password(login["password"]),
        display_name=login["displayName"],
        now=now,
    )


def _create_family(session: Session, owner: User, now: dt.datetime) -> Family:
    family = create_family(session, owner, name="The Okafors", time_zone="Europe/London", now=now)
    # The co-parent inherits the earlier sample family if the owner's account is deleted.
    if not session.scalar(select(Family).filter_by(forward_local_part=SAMPLE_FORWARD_LOCAL_PART)):
        family.forward_local_part = SAMPLE_FORWARD_LOCAL_PART
    start_trial(session, family, now)
    set_weather_area(session, family.id, latitude=51.5, longitude=-0.1)
    add_child = partial(create_child, session, family, now=now)
    add_child(name="Leo", year_group="Year 1", colour="teal", school=INFANT_SCHOOL.name)
    add_child(name="Maya", year_group="Year 4", colour="purple", school=JUNIOR_SCHOOL.name)
    return family


def _refresh_messages(
    session: Session, family: Family, extractor: Extractor, now: dt.datetime
) -> None:
    today = convert_to_local(now, family.time_zone).date()
    keys = [f"{SAMPLE_KEY_PREFIX}{today}:{index}" for index in range(len(SAMPLE_MESSAGES))]
    sample_sources = session.scalars(
        select(Source).where(
            Source.family_id == family.id, Source.idempotency_key.startswith(SAMPLE_KEY_PREFIX)
        )
    ).all()
    if any(source.idempotency_key in keys for source in sample_sources):
        return
    for source in sample_sources:
        remove_source_items(session, source)
        session.delete(source)

    for key, message in zip(keys, SAMPLE_MESSAGES, strict=True):
        received_at = now - dt.timedelta(hours=message.age_hours)
        text = message.format_text(today)
        if message.subject:
            mail = _build_mail(message, text, received_at)
            submission = Submission("email", files=(mail,), idempotency_key=key)
        else:
            submission = Submission("paste", text, added_by=family.owner_id, idempotency_key=key)
        add_processed_source(session, family, submission, extractor, received_at)


def _build_mail(message: SampleMessage, text: str, sent_at: dt.datetime) -> InputFile:
    mail = EmailMessage()
    mail["From"] = f"{message.sender.name} <{message.sender.address}>"
    mail["Subject"] = message.subject
    mail["Date"] = sent_at
    mail.set_content(text)
    return InputFile("message.eml", mail.as_bytes())
