import datetime as dt

import pytest

from gatepost.briefs.alerts import queue_urgent_alerts
from gatepost.briefs.schedule import reschedule_briefs
from gatepost.items.models import ItemChange
from gatepost.services import TemporaryServiceError
from tests.briefs.scheduling import (
    FRIDAY,
    MONDAY,
    THURSDAY,
    TUESDAY,
    WEDNESDAY,
    create_instant,
    list_briefs,
)
from tests.factories import NOW, create_item, create_member, create_source, create_task


@pytest.fixture
def receive_item(session, family, child, run_scheduler):
    """Return a function that ingests one item at a time on Tuesday, then runs the scheduler."""

    def receive_item_at(time, added_by=None, change=None, **columns):
        now = create_instant(TUESDAY, time)
        run_scheduler(now)
        source = create_source(session, family, added_by=added_by, received_at=now)
        defaults = {"date": TUESDAY, "child_ids": [child.id], "created_at": NOW if change else now}
        item = create_item(session, family, **defaults | columns)
        if item.deadline:
            create_task(session, item)
        if change:
            values = dict(zip(("field", "old_value", "new_value"), change, strict=True))
            session.add(ItemChange(family_id=family.id, item_id=item.id, changed_at=now, **values))
        queue_urgent_alerts(session, family, source, [item], now)
        session.commit()
        run_scheduler(now)
        return item

    return receive_item_at


def list_alert_texts(session):
    return [brief.text for brief in list_briefs(session, slot="urgent_alert")]


def test_closure_after_the_morning_brief_gives_one_alert(
    session, receive_item, run_scheduler, mail_sender
):
    receive_item("07:40", title="School closed", is_closure=True)
    run_scheduler(create_instant(TUESDAY, "08:00"))

    assert list_alert_texts(session) == ["No school for Maya today."]
    assert [message["Subject"] for message in mail_sender.messages] == ["No school for Maya today"]


@pytest.mark.parametrize(
    ("time", "columns", "expected"),
    [
        ("10:00", {"start_time": dt.time(15)}, "Today, Maya has the museum trip at 3pm."),
        (
            "20:00",
            {"date": WEDNESDAY, "start_time": dt.time(6, 30)},
            "New: Museum trip tomorrow at 6:30am.",
        ),
        (
            "08:00",
            {"date": FRIDAY, "change": ("date", "2027-03-02", "2027-03-05")},
            "Moved: Museum trip from 2 Mar to 5 Mar.",
        ),
        (
            "08:00",
            {"status": "cancelled", "change": ("status", "scheduled", "cancelled")},
            "Cancelled: Museum trip today.",
        ),
        (
            "12:00",
            {
                "weekdays": ["tue"],
                "end_date": FRIDAY,
                "excluded_dates": [TUESDAY],
                "change": ("excluded_dates", None, "2027-03-02"),
            },
            "Cancelled: Museum trip today.",
        ),
        (
            "07:40",
            {
                "title": "Snow closure",
                "date": MONDAY,
                "end_date": MONDAY,
                "change": ("end_date", "2027-03-05", "2027-03-01"),
            },
            "Changed: Snow closure now ends on 1 Mar instead of 5 Mar.",
        ),
        (
            "07:40",
            {
                "date": THURSDAY,
                "end_date": FRIDAY,
                "change": ("date", "2027-03-01", "2027-03-04"),
            },
            "Moved: Museum trip from 1 Mar to 4 Mar.",
        ),
        (
            "07:40",
            {"weekdays": ["fri"], "end_date": FRIDAY, "change": ("weekdays", "tue", "fri")},
            "Changed: Museum trip is now on Fridays instead of Tuesdays.",
        ),
        (
            "12:00",
            {"date": FRIDAY, "deadline": TUESDAY},
            "Due today: return consent form for the museum trip. New: Museum trip on Friday.",
        ),
    ],
)
def test_item_that_cannot_wait_gives_an_alert(session, receive_item, time, columns, expected):
    receive_item(time, **columns)

    assert list_alert_texts(session) == [expected]


@pytest.mark.parametrize(
    ("time", "columns"),
    [
        ("06:30", {}),
        ("12:00", {"date": WEDNESDAY, "start_time": dt.time(6, 30)}),
        ("20:00", {"date": WEDNESDAY}),
        ("20:00", {}),
        ("12:00", {"start_time": dt.time(9), "end_time": dt.time(10)}),
    ],
)
def test_item_that_a_brief_covers_or_that_is_over_gives_no_alert(
    session, receive_item, time, columns
):
    receive_item(time, **columns)

    assert list_alert_texts(session) == []


def test_member_who_added_the_source_gets_no_alert(session, family, receive_item):
    co_parent = create_member(session, family)
    reschedule_briefs(session, family, NOW)
    session.commit()

    receive_item("07:40", added_by=family.owner_id)

    [alert] = list_briefs(session, slot="urgent_alert")
    assert alert.user_id == co_parent.user_id


@pytest.mark.parametrize(("time", "expected_count"), [("05:59", 0), ("06:00", 1)])
def test_alert_waits_for_the_end_of_quiet_hours(
    receive_item, run_scheduler, mail_sender, time, expected_count
):
    receive_item("21:30", date=WEDNESDAY, start_time=dt.time(6, 45))

    run_scheduler(create_instant(WEDNESDAY, time))

    assert len(mail_sender.messages) == expected_count


def test_alert_is_not_retried_in_quiet_hours(receive_item, run_scheduler, mail_sender):
    mail_sender.error = TemporaryServiceError()
    receive_item("21:29", date=WEDNESDAY, start_time=dt.time(6, 45))

    mail_sender.error = None
    run_scheduler(create_instant(TUESDAY, "21:31"))

    assert mail_sender.messages == []


def test_item_deleted_overnight_gives_no_alert(session, receive_item, run_scheduler):
    item = receive_item("22:00", date=WEDNESDAY, start_time=dt.time(6, 45))
    item.visibility = "deleted"
    session.commit()

    run_scheduler(create_instant(WEDNESDAY, "06:00"))

    assert list_alert_texts(session) == []


def test_alert_of_an_uncertain_item_counts_no_sources(
    session, family, child, ingest_source, run_scheduler
):
    now = create_instant(TUESDAY, "07:40")
    run_scheduler(now)
    source = create_source(session, family, status="processing", received_at=now)

    ingest_source(now, source, {"title": "Gala", "date": str(TUESDAY), "is_date_uncertain": True})
    run_scheduler(now)

    assert list_alert_texts(session) == ["Check the date: Gala today."]
