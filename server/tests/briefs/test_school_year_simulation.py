"""A year on the injected clock, which covers both DST changes of each hemisphere."""

import datetime as dt
from zoneinfo import ZoneInfo

from gatepost.briefs.schedule import reschedule_briefs
from tests.briefs.scheduling import list_briefs
from tests.factories import create_family, create_item, create_user

TIME_ZONES = ("Europe/London", "America/New_York", "Australia/Sydney")
DATES = [dt.date(2027, 8, 1) + dt.timedelta(days=index) for index in range(366)]
LOCAL_TIMES = [dt.datetime.combine(date, dt.time(hour)) for date in DATES for hour in (7, 19)]
EXPECTED_BRIEFS = [
    brief
    for date in DATES
    for brief in (("morning", date), ("evening", date + dt.timedelta(days=1)))
]


def convert_to_utc(local_time, time_zone):
    return local_time.replace(tzinfo=ZoneInfo(time_zone)).astimezone(dt.UTC)


def create_owner_with_daily_item(session, time_zone):
    owner = create_user(session)
    family = create_family(session, owner, time_zone=time_zone)
    reschedule_briefs(session, family, convert_to_utc(LOCAL_TIMES[0], time_zone))
    create_item(session, family, date=DATES[0], end_date=DATES[-1] + dt.timedelta(days=1))
    return owner


def test_school_year_has_no_missing_or_repeated_brief(session, run_scheduler, mail_sender):
    owners = {zone: create_owner_with_daily_item(session, zone) for zone in TIME_ZONES}
    instants = sorted(convert_to_utc(time, zone) for time in LOCAL_TIMES for zone in TIME_ZONES)

    for instant in instants:
        run_scheduler(instant)

    for zone, owner in owners.items():
        expected_times = [convert_to_utc(time, zone) for time in LOCAL_TIMES]
        briefs = list_briefs(session, user_id=owner.id)
        mail_times = [
            mail["Date"].datetime for mail in mail_sender.messages if mail["To"] == owner.email
        ]
        # By New York's last evening, Sydney has reached the morning after the simulated year.
        year_briefs = [brief for brief in briefs if brief.due_at <= expected_times[-1]]
        assert [(brief.slot, brief.for_date) for brief in year_briefs] == EXPECTED_BRIEFS
        assert [time for time in mail_times if time <= expected_times[-1]] == expected_times
