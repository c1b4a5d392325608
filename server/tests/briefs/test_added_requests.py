"""A later message asks for something more about an item that a brief has already reported."""

import pytest

from tests.briefs.scheduling import MONDAY, TUESDAY, TUESDAY_MORNING, create_instant, list_briefs
from tests.extractions import DISCO
from tests.factories import NOW, create_source

pytestmark = pytest.mark.usefixtures("child")

FOREST_SCHOOL = {"title": "Forest school", "date": str(TUESDAY)}
WEEKLY_FOREST_SCHOOL = FOREST_SCHOOL | {"date": "2027-02-23", "weekdays": ["tue"]}
WELLIES = {"type": "bring", "title": "Bring wellies"}
FORM = {"type": "form", "title": "Return consent form"}


@pytest.fixture
def receive_follow_up(session, family, ingest_source, run_scheduler):
    """Return a function that ingests `item` on Monday, and `mention` at 07:40 on Tuesday."""

    def receive_mention(instant, mention):
        source = create_source(session, family, status="processing", received_at=instant)
        ingest_source(instant, source, mention)
        run_scheduler(instant)

    def receive_both(item, mention):
        receive_mention(NOW, item)
        run_scheduler(create_instant(MONDAY, "19:00"))
        run_scheduler(TUESDAY_MORNING)
        receive_mention(create_instant(TUESDAY, "07:40"), mention)

    return receive_both


def list_alert_texts(session):
    return [brief.text for brief in list_briefs(session, slot="urgent_alert")]


@pytest.mark.parametrize(
    "item",
    [
        pytest.param(FOREST_SCHOOL, id="single day"),
        pytest.param(WEEKLY_FOREST_SCHOOL, id="series"),
        pytest.param(
            WEEKLY_FOREST_SCHOOL | {"requests": [WELLIES | {"due_date": "2027-03-09"}]},
            id="series with the same request for another session",
        ),
    ],
)
def test_request_for_todays_item_gives_an_alert(session, receive_follow_up, item):
    receive_follow_up(item, FOREST_SCHOOL | {"requests": [WELLIES]})

    assert list_alert_texts(session) == [
        "New task for forest school: bring wellies. Today, Maya has forest school: bring wellies."
    ]


@pytest.mark.parametrize("added_request", [WELLIES, FORM])
def test_request_due_today_for_a_later_item_gives_an_alert(
    session, receive_follow_up, added_request
):
    receive_follow_up(DISCO, DISCO | {"requests": [added_request | {"due_date": str(TUESDAY)}]})

    [text] = list_alert_texts(session)
    assert text.startswith(f"New task for the disco: {added_request['title'].lower()}.")


@pytest.mark.parametrize("first_due_date", [None, "2027-03-16"])
def test_known_thing_to_bring_that_is_now_due_today_gives_an_alert(
    session, receive_follow_up, first_due_date
):
    receive_follow_up(
        DISCO | {"requests": [WELLIES | {"due_date": first_due_date}]},
        DISCO | {"requests": [WELLIES | {"due_date": str(TUESDAY)}]},
    )

    [text] = list_alert_texts(session)
    assert text.endswith("Today, bring wellies for the disco.")


def test_new_item_with_a_thing_to_bring_today_gives_an_alert(session, receive_follow_up):
    receive_follow_up(FOREST_SCHOOL, DISCO | {"requests": [WELLIES | {"due_date": str(TUESDAY)}]})

    [text] = list_alert_texts(session)
    assert text.startswith("Today, bring wellies for the disco.")


@pytest.mark.parametrize("item", [FOREST_SCHOOL, WEEKLY_FOREST_SCHOOL])
def test_reminder_of_a_known_request_gives_no_alert(session, receive_follow_up, item):
    reminder = {"type": "bring", "title": "Wear wellies", "due_date": str(TUESDAY)}

    receive_follow_up(item | {"requests": [WELLIES]}, FOREST_SCHOOL | {"requests": [reminder]})

    assert list_alert_texts(session) == []


def test_requests_for_a_later_item_are_in_the_next_brief(
    session, receive_follow_up, run_scheduler, mail_sender
):
    receive_follow_up(DISCO, DISCO | {"requests": [FORM, WELLIES]})
    mail_sender.messages.clear()

    run_scheduler(create_instant(TUESDAY, "19:00"))

    assert list_briefs(session)[-1].text == (
        "New tasks for the disco: return consent form and bring wellies."
    )
    assert len(mail_sender.messages) == 1
