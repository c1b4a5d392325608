"""Helpers for tests that run the scheduler."""

import datetime as dt

from sqlalchemy import select

from gatepost.briefs.models import Brief
from gatepost.briefs.scheduler import process_due_work
from gatepost.local_time import convert_to_instant

MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY = (dt.date(2027, 3, day) for day in range(1, 6))


def create_instant(date, time_text, time_zone="Europe/London"):
    return convert_to_instant(date, dt.time.fromisoformat(time_text), time_zone)


TUESDAY_MORNING = create_instant(TUESDAY, "07:00")


def process_all_due_work(runtime):
    process_due_work(runtime, max_family_count=1000)


def list_briefs(session, **columns):
    return session.scalars(select(Brief).filter_by(**columns).order_by(Brief.due_at)).all()


def get_mail_text(message):
    return message.get_body(("plain",)).get_content()


def enable_push(client, token="phone-token", channel="notify"):
    client.put("/push-token", json={"token": token, "platform": "ios"})
    client.patch("/brief-settings", json={"channel": channel})
