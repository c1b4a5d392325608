"""The hours in which no urgent alert is sent."""

import datetime as dt

from gatepost.briefs.schedule import ONE_DAY
from gatepost.local_time import convert_to_instant, convert_to_local

QUIET_HOURS_START = dt.time(21, 30)
QUIET_HOURS_END = dt.time(6)


def postpone_past_quiet_hours(instant: dt.datetime, time_zone: str) -> dt.datetime:
    local_time = convert_to_local(instant, time_zone)
    if local_time.time() < QUIET_HOURS_END:
        return convert_to_instant(local_time.date(), QUIET_HOURS_END, time_zone)
    if local_time.time() >= QUIET_HOURS_START:
        return convert_to_instant(local_time.date() + ONE_DAY, QUIET_HOURS_END, time_zone)
    return instant
