"""Makes a family's morning brief due on the real clock."""

from datetime import UTC, datetime, timedelta

from gatepost.briefs.schedule import reschedule_briefs
from gatepost.local_time import convert_to_local
from tests.factories import create_item


def schedule_due_brief(session, family, child_ids=(), title="Museum trip"):
    """Move `family` to the time zone where 07:00 has just passed, and give it an item today."""
    now = datetime.now(UTC)
    # The sign in an Etc/GMT name is the opposite of its UTC offset.
    hours_behind_utc = (now.hour - family.morning_time.hour + 12) % 24 - 12
    family.time_zone = f"Etc/GMT{hours_behind_utc:+}"
    reschedule_briefs(session, family, now - timedelta(hours=1))
    today = convert_to_local(now, family.time_zone).date()
    create_item(session, family, title=title, date=today, child_ids=list(child_ids), created_at=now)
