import datetime as dt

import pytest

from gatepost.items.models import ItemChange, ItemSource
from tests.briefs.scheduling import (
    MONDAY,
    TUESDAY,
    TUESDAY_MORNING,
    WEDNESDAY,
    create_instant,
    get_mail_text,
    list_briefs,
)
from tests.factories import NOW, create_item, create_source, save_record

MONDAY_EVENING = create_instant(MONDAY, "19:00")
MOVE_STATEMENT = "Moved: Sports day from 12 Jun to 19 Jun"


@pytest.fixture
def moved_item(session, family):
    item = create_item(session, family, title="Sports day", date=dt.date(2027, 6, 19))
    change = ItemChange(
        family_id=family.id,
        item_id=item.id,
        field="date",
        old_value="2027-06-12",
        new_value="2027-06-19",
        changed_at=NOW,
    )
    save_record(session, change)
    return item


def test_empty_morning_is_stored_but_not_sent(session, family, run_scheduler, mail_sender):
    run_scheduler(TUESDAY_MORNING)

    assert [brief.text for brief in list_briefs(session)] == ["Nothing needs you today."]
    assert mail_sender.messages == []


def test_empty_evening_is_not_stored(session, family, run_scheduler):
    run_scheduler(MONDAY_EVENING)

    assert list_briefs(session) == []


def test_change_is_sent_in_the_next_brief_only(moved_item, run_scheduler, mail_sender):
    run_scheduler(MONDAY_EVENING)
    run_scheduler(TUESDAY_MORNING)

    [message] = mail_sender.messages
    assert MOVE_STATEMENT in get_mail_text(message)


def test_change_in_an_unsent_brief_is_repeated(moved_item, run_scheduler, mail_sender):
    run_scheduler(create_instant(MONDAY, "23:00"))
    run_scheduler(TUESDAY_MORNING)

    [message] = mail_sender.messages
    assert MOVE_STATEMENT in get_mail_text(message)


def test_change_in_an_opened_brief_is_not_repeated(session, moved_item, client, run_scheduler):
    client.patch("/brief-settings", json={"channel": "off"})
    run_scheduler(MONDAY_EVENING)
    client.put(f"/briefs/{list_briefs(session)[0].id}/receipt")

    run_scheduler(TUESDAY_MORNING)

    assert [MOVE_STATEMENT in brief.text for brief in list_briefs(session)] == [True, False]


@pytest.mark.parametrize("status", ["processing", "needs_review", "failed"])
def test_unresolved_source_causes_two_briefs(session, family, run_scheduler, mail_sender, status):
    create_source(session, family, status=status)

    for instant in (MONDAY_EVENING, TUESDAY_MORNING, create_instant(TUESDAY, "19:00")):
        run_scheduler(instant)

    assert [message["Subject"] for message in mail_sender.messages] == ["One message to check"] * 2


def test_old_unresolved_source_still_qualifies_an_empty_day(session, family, run_scheduler):
    create_source(session, family, status="failed")

    for instant in (MONDAY_EVENING, TUESDAY_MORNING, create_instant(WEDNESDAY, "07:00")):
        run_scheduler(instant)

    [brief] = list_briefs(session, for_date=WEDNESDAY)
    assert "One message" in brief.text


@pytest.mark.parametrize(
    ("review_reasons", "is_counted"),
    [
        ([], False),
        ([{"code": "poor_ocr", "message": "Hard to read", "source_excerpt": None}], True),
    ],
)
def test_source_of_an_uncertain_item_is_counted_only_for_another_reason(
    session, family, run_scheduler, review_reasons, is_counted
):
    source = create_source(session, family, status="needs_review", review_reasons=review_reasons)
    item = create_item(session, family, date=WEDNESDAY, match_confidence=0.3)
    save_record(session, ItemSource(item_id=item.id, source_id=source.id))

    run_scheduler(MONDAY_EVENING)

    [brief] = list_briefs(session)
    assert "Check which child: Museum trip" in brief.text
    assert ("One message" in brief.text) is is_counted
