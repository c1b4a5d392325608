"""What the responses of Today and Tasks share: the family's date, children and tasks."""

import datetime as dt
from dataclasses import dataclass

from pydantic import with_config

from gatepost.local_time import convert_to_instant
from gatepost.tasks.listing import ListedTask
from gatepost.today.records import AgendaChild
from gatepost.today.serialization import RESPONSE_CONFIG


@with_config(RESPONSE_CONFIG)
@dataclass(kw_only=True)
class DayResponse:
    date: dt.date
    day_ends_at: dt.datetime
    children: list[AgendaChild]
    tasks: list[ListedTask]


def get_day_end(date: dt.date, time_zone: str) -> dt.datetime:
    return convert_to_instant(date + dt.timedelta(days=1), None, time_zone)
