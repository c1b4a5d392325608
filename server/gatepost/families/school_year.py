"""School years, each numbered by the calendar year in which it starts."""

import datetime as dt

from gatepost.local_time import convert_to_local

JANUARY_START_ZONE_PREFIXES = ("Australia/", "Pacific/Auckland", "Pacific/Chatham", "NZ")


def get_school_year_start(school_year: int, time_zone: str) -> dt.date:
    month = 1 if time_zone.startswith(JANUARY_START_ZONE_PREFIXES) else 8
    return dt.date(school_year, month, 1)


def get_school_year_end(school_year: int, time_zone: str) -> dt.date:
    return get_school_year_start(school_year + 1, time_zone) - dt.timedelta(days=1)


def get_school_year(date: dt.date, time_zone: str) -> int:
    return date.year if date >= get_school_year_start(date.year, time_zone) else date.year - 1


def get_current_school_year(time_zone: str, now: dt.datetime) -> int:
    return get_school_year(convert_to_local(now, time_zone).date(), time_zone)
