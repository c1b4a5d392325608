import datetime as dt
from uuid import uuid4

import pytest

from gatepost.briefs.composer import compose_brief, compose_today_paragraph
from gatepost.today.records import NewsHeadline
from tests.briefs.agendas import (
    IVY,
    LEO,
    MAYA,
    TOM,
    create_agenda,
    create_agenda_item,
    create_listed_task,
)
from tests.briefs.scheduling import FRIDAY, MONDAY, THURSDAY, TUESDAY, WEDNESDAY
from tests.factories import NOW

JUNE_12 = dt.date(2027, 6, 12)


def compose_morning_text(agenda):
    return compose_brief(agenda, "morning").text


def test_one_child_is_named_once():
    trip = create_agenda_item("Museum trip", time="09:00")
    tasks = [
        create_listed_task(trip, "bring", "Bring packed lunch"),
        create_listed_task(trip, "payment", "Pay £8"),
    ]

    assert compose_morning_text(create_agenda([trip], tasks=tasks)) == (
        "Maya has the museum trip at 9am: bring packed lunch. "
        "Due today: pay £8 for the museum trip."
    )


def test_day_is_grouped_by_child_with_shared_items_last():
    children = (MAYA, LEO, IVY, TOM)
    items = [
        create_agenda_item("Book fair", children),
        create_agenda_item("Choir", [IVY, TOM], time="15:30"),
        create_agenda_item("Swimming", [LEO]),
        create_agenda_item("Chess", [MAYA], time="12:00"),
    ]

    assert compose_morning_text(create_agenda(items, children=children)) == (
        "Maya has chess at 12pm. Leo has swimming. Everyone has the book fair. "
        "Ivy and Tom have choir at 3:30pm."
    )


def test_evening_brief_covers_tomorrow_and_only_its_tasks():
    swimming = create_agenda_item("Swimming", [LEO])
    disco = create_agenda_item("Disco", date=WEDNESDAY)
    tasks = [
        create_listed_task(swimming, "bring", "Bring towel"),
        create_listed_task(disco, "payment", "Pay £2"),
    ]
    agenda = create_agenda([swimming, disco], children=(MAYA, LEO), tasks=tasks)

    assert compose_brief(agenda, "evening").text == "Tomorrow, Leo has swimming: bring towel."


def test_morning_brief_covers_open_tasks_due_within_two_days():
    trip = create_agenda_item("Trip", date=JUNE_12)
    tasks = [
        create_listed_task(trip, "form", "RSVP", due_date=MONDAY),
        create_listed_task(trip, "form", "Sign form", due_date=TUESDAY, done=True),
        create_listed_task(trip, "payment", "Pay deposit", due_date=THURSDAY),
        create_listed_task(trip, "payment", "Pay balance", due_date=FRIDAY),
    ]

    assert compose_morning_text(create_agenda([trip], tasks=tasks)) == (
        "Overdue: RSVP for the trip. Due Thursday: pay deposit for the trip."
    )


def test_payment_for_two_children_is_stated_once():
    disco = create_agenda_item("Disco", (MAYA, LEO), date=WEDNESDAY)
    tasks = [
        create_listed_task(disco, "payment", "Pay £2", amount_minor=200, child_ids=[child.id])
        for child in (MAYA, LEO)
    ]
    agenda = create_agenda([disco], children=(MAYA, LEO, IVY), tasks=tasks)

    assert compose_morning_text(agenda) == "Due tomorrow: pay £2 each for the disco (Maya and Leo)."


def test_thing_to_bring_on_a_later_day_names_its_day_and_item():
    swimming = create_agenda_item("Swimming", [LEO], date=THURSDAY)
    tasks = [create_listed_task(swimming, "bring", "Bring towel")]
    agenda = create_agenda([swimming], children=(MAYA, LEO), tasks=tasks)

    assert compose_morning_text(agenda) == "On Thursday, bring towel for swimming (Leo)."


@pytest.mark.parametrize(
    ("title", "fields", "expected"),
    [
        ("INSET day", {}, "No school for Maya today (INSET day)."),
        ("School closed – snow", {}, "No school for Maya today (snow)."),
        ("School closed", {}, "No school for Maya today."),
        ("Half term", {"end_date": FRIDAY}, "No school for Maya from today to Friday (Half term)."),
        ("No school", {"weekdays": ["tue"], "end_date": JUNE_12}, "No school for Maya today."),
        ("School closed", {"end_time": dt.time(10)}, "School closed today until 10am."),
    ],
)
def test_closure_wording(title, fields, expected):
    closure = create_agenda_item(title, is_closure=True, **fields)

    assert compose_morning_text(create_agenda([closure])) == expected


def test_item_with_uncertain_child_is_a_question():
    gala = create_agenda_item("Gala", (MAYA, LEO), time="10:00", is_child_uncertain=True)

    assert compose_morning_text(create_agenda([gala], children=(MAYA, LEO))) == (
        "Check which child: Gala today at 10am."
    )


def test_thing_to_bring_follows_its_own_item():
    swimming = create_agenda_item("Swimming", time="11:00")
    assembly = create_agenda_item("Class assembly", time="14:30")
    tasks = [create_listed_task(swimming, "bring", "Bring towel")]

    assert compose_morning_text(create_agenda([swimming, assembly], tasks=tasks)) == (
        "Maya has swimming at 11am (bring towel) and the class assembly at 2:30pm."
    )


def test_past_event_no_longer_asks_which_child():
    sale = create_agenda_item("Cake sale", date=MONDAY, is_child_uncertain=True)

    assert compose_morning_text(create_agenda([sale])) == "Nothing needs you today."


def test_past_event_with_an_uncertain_date_is_still_a_question():
    sale = create_agenda_item("Cake sale", date=MONDAY, is_date_uncertain=True)

    assert "Check the date: Cake sale" in compose_morning_text(create_agenda([sale]))


def test_empty_day():
    assert compose_today_paragraph(create_agenda()) == "Nothing needs you today."


def test_empty_day_is_qualified_by_an_unresolved_source():
    assert compose_today_paragraph(create_agenda(unresolved_source_count=2)) == (
        "Nothing needs you today, as far as we can tell. "
        "Two messages in your Gatepost inbox may need a look."
    )


def test_new_items_and_news_end_the_brief():
    fair = create_agenda_item("Summer fair", date=JUNE_12, created_at=NOW)
    news = [NewsHeadline(source_id=uuid4(), text="Head lice in Year 4", received_at=NOW)]

    assert compose_morning_text(create_agenda([fair], news=news)) == (
        "Nothing needs you today. New: Summer fair on Sat 12 Jun. "
        "Also from school: Head lice in Year 4."
    )


@pytest.mark.parametrize(
    ("slot", "date", "expected_kinds"),
    [("evening", MONDAY, ["coming_up"]), ("morning", MONDAY, []), ("evening", TUESDAY, [])],
)
def test_only_sunday_evening_lists_the_week_ahead(slot, date, expected_kinds):
    agenda = create_agenda([create_agenda_item("Disco", date=FRIDAY)], date=date)

    assert [section["kind"] for section in compose_brief(agenda, slot).sections] == expected_kinds


@pytest.mark.parametrize(("date", "expected"), [(MONDAY, False), (TUESDAY, True)])
def test_holiday_is_announced_only_on_its_first_day(date, expected):
    holiday = create_agenda_item("Half term", date=MONDAY, end_date=FRIDAY, is_closure=True)

    assert compose_brief(create_agenda([holiday], date=date), "morning").is_empty is expected


@pytest.mark.parametrize(("event_date", "expected"), [(THURSDAY, False), (JUNE_12, True)])
def test_undated_task_causes_a_brief_only_near_its_event(event_date, expected):
    trip = create_agenda_item("Trip", date=event_date)
    tasks = [create_listed_task(trip, "payment", "Pay £8", due_date=None)]

    assert compose_brief(create_agenda([trip], tasks=tasks), "morning").is_empty is expected


@pytest.mark.parametrize(
    ("slot", "day", "expected"),
    [("morning", 3, False), ("evening", 4, True), ("morning", 6, True), ("morning", 9, True)],
    ids=["weekday morning", "evening", "weekend", "over a week late"],
)
def test_overdue_task_causes_only_a_week_of_weekday_morning_briefs(slot, day, expected):
    trip = create_agenda_item("Trip", date=JUNE_12)
    tasks = [create_listed_task(trip, "payment", "Pay £8", due_date=MONDAY)]
    agenda = create_agenda([trip], date=MONDAY.replace(day=day), tasks=tasks)

    assert compose_brief(agenda, slot).is_empty is expected
