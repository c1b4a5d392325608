import datetime as dt
from concurrent.futures import ThreadPoolExecutor

import pytest

from gatepost.briefs import building
from gatepost.briefs.schedule import reschedule_briefs
from tests.briefs.scheduling import (
    FRIDAY,
    MONDAY,
    THURSDAY,
    TUESDAY,
    TUESDAY_MORNING,
    WEDNESDAY,
    create_instant,
    list_briefs,
    process_all_due_work,
)
from tests.factories import NOW, create_family, create_item, create_member


def create_scheduled_family(session, now=NOW, **columns):
    family = create_family(session, **columns)
    reschedule_briefs(session, family, now)
    create_item(session, family, date=TUESDAY)
    return family


def list_morning_dates(session):
    return [brief.for_date for brief in list_briefs(session, slot="morning")]


@pytest.mark.parametrize(("time", "expected_dates"), [("06:59:59", []), ("07:00", [TUESDAY])])
def test_morning_brief_is_due_at_the_family_time(
    session, family, run_scheduler, time, expected_dates
):
    run_scheduler(create_instant(TUESDAY, time))

    assert list_morning_dates(session) == expected_dates


def test_own_time_applies_to_one_member(session, family, create_client, run_scheduler):
    member = create_member(session, family)
    create_client(member.user_id).patch("/brief-settings", json={"morningTime": "06:15"})

    run_scheduler(create_instant(TUESDAY, "06:15"))

    assert [brief.user_id for brief in list_briefs(session)] == [member.user_id]


def test_later_time_does_not_repeat_a_built_brief(session, client, run_scheduler):
    run_scheduler(TUESDAY_MORNING)
    client.patch("/brief-settings", json={"morningTime": "08:00"})

    run_scheduler(create_instant(WEDNESDAY, "08:00"))

    assert list_morning_dates(session) == [TUESDAY, WEDNESDAY]


def test_time_that_has_passed_does_not_skip_a_brief(session, client, run_scheduler):
    run_scheduler(create_instant(TUESDAY, "06:30"))
    client.patch("/brief-settings", json={"morningTime": "06:00"})

    run_scheduler(create_instant(TUESDAY, "06:31"))

    assert list_morning_dates(session) == [TUESDAY]


def test_new_member_who_chooses_a_later_time_gets_a_brief_that_day(session, client, run_scheduler):
    client.patch("/brief-settings", json={"morningTime": "09:05"})

    run_scheduler(create_instant(MONDAY, "09:05"))

    assert list_morning_dates(session) == [MONDAY]


@pytest.mark.parametrize(
    "time_zone", ["Pacific/Honolulu", "America/New_York", "Pacific/Kiritimati"]
)
def test_zone_change_neither_skips_nor_repeats_a_date(session, family, run_scheduler, time_zone):
    change_time = create_instant(TUESDAY, "11:00")
    run_scheduler(change_time)
    family.time_zone = time_zone
    reschedule_briefs(session, family, change_time)
    session.commit()

    run_scheduler(create_instant(THURSDAY, "07:00", time_zone))

    assert list_morning_dates(session) == [TUESDAY, WEDNESDAY, THURSDAY]


@pytest.mark.parametrize(
    "expected_due_time",
    [
        dt.datetime(2027, 3, 28, 1, 30, tzinfo=dt.UTC),
        dt.datetime(2027, 10, 31, 0, 30, tzinfo=dt.UTC),
    ],
    ids=["skipped", "repeated"],
)
def test_time_inside_a_dst_change_gives_one_brief(session, run_scheduler, expected_due_time):
    start_time = expected_due_time - dt.timedelta(hours=2)
    create_scheduled_family(session, start_time, morning_time=dt.time(1, 30))

    for hour_count in range(6):
        run_scheduler(start_time + dt.timedelta(hours=hour_count))

    assert [brief.created_at for brief in list_briefs(session)] == [expected_due_time]


@pytest.mark.parametrize(("time", "expected_mail_count"), [("10:00", 1), ("10:01", 0)])
def test_brief_is_sent_up_to_three_hours_late(
    session, run_scheduler, mail_sender, time, expected_mail_count
):
    create_scheduled_family(session)

    run_scheduler(create_instant(TUESDAY, time))

    assert len(mail_sender.messages) == expected_mail_count


def test_days_of_downtime_leave_no_gap_in_history(session, family, run_scheduler):
    run_scheduler(create_instant(FRIDAY, "12:00"))

    assert list_morning_dates(session) == [TUESDAY, WEDNESDAY, THURSDAY, FRIDAY]


def test_concurrent_workers_send_each_brief_once(session, runtime, clock, mail_sender):
    for _ in range(30):
        create_scheduled_family(session, create_instant(TUESDAY, "06:00"))
    clock.current_time = TUESDAY_MORNING

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(process_all_due_work, [runtime] * 4))

    recipients = [message["To"] for message in mail_sender.messages]
    assert len(recipients) == len(set(recipients)) == 30


def test_crash_after_claiming_loses_no_brief(session, family, run_scheduler, monkeypatch):
    def exit_process(*_arguments):
        raise SystemExit

    with monkeypatch.context() as patch:
        patch.setattr(building, "advance_schedule", exit_process)
        with pytest.raises(SystemExit):
            run_scheduler(TUESDAY_MORNING)
    run_scheduler(TUESDAY_MORNING)

    assert list_morning_dates(session) == [TUESDAY]


def test_family_that_raises_blocks_no_other(session, family, run_scheduler, mail_sender):
    family.time_zone = "Removed/Zone"
    create_scheduled_family(session, create_instant(TUESDAY, "06:00"))

    run_scheduler(TUESDAY_MORNING)

    assert len(mail_sender.messages) == 1
