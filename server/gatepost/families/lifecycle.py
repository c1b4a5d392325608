"""Creating a family and changing its settings."""

import datetime as dt
import secrets
from collections.abc import Mapping

from sqlalchemy.orm import Session

from gatepost.accounts.models import User
from gatepost.briefs.schedule import reschedule_briefs
from gatepost.config import Config
from gatepost.families.members import add_member
from gatepost.families.models import DEFAULT_EVENING_TIME, DEFAULT_MORNING_TIME, Family

# Without the characters that are mistaken for one another: 0, 1, i, l and o.
LOCAL_PART_ALPHABET = "23456789abcdefghjkmnpqrstuvwxyz"
LOCAL_PART_LENGTH = 10


def generate_forward_local_part() -> str:
    return "".join(secrets.choice(LOCAL_PART_ALPHABET) for _ in range(LOCAL_PART_LENGTH))


def get_forward_address(family: Family, config: Config) -> str:
    return f"{family.forward_local_part}@{config.forward_domain}"


def create_family(
    session: Session,
    owner: User,
    *,
    name: str,
    time_zone: str,
    now: dt.datetime,
    morning_time: dt.time = DEFAULT_MORNING_TIME,
    evening_time: dt.time = DEFAULT_EVENING_TIME,
) -> Family:
    family = Family(
        name=name,
        time_zone=time_zone,
        morning_time=morning_time,
        evening_time=evening_time,
        forward_local_part=generate_forward_local_part(),
        owner_id=owner.id,
        created_at=now,
    )
    session.add(family)
    session.flush()
    add_member(session, family, owner, now)
    return family


def update_family(
    session: Session, family: Family, changes: Mapping[str, object], now: dt.datetime
) -> None:
    previous_schedule = (family.time_zone, family.morning_time, family.evening_time)
    for column_name, value in changes.items():
        setattr(family, column_name, value)
    if (family.time_zone, family.morning_time, family.evening_time) != previous_schedule:
        reschedule_briefs(session, family, now)
