from gatepost.briefs.composer import compose_brief
from tests.briefs.agendas import LEO, MAYA, create_agenda, create_agenda_item, create_listed_task
from tests.briefs.scheduling import FRIDAY, WEDNESDAY


def compose_morning_headline(items, **records):
    return compose_brief(create_agenda(items, children=(MAYA, LEO), **records), "morning").headline


def test_closure_comes_before_changes_and_events():
    items = [
        create_agenda_item("Choir"),
        create_agenda_item("Football club", status="cancelled"),
        create_agenda_item("INSET day", [LEO], is_closure=True),
    ]

    assert compose_morning_headline(items) == (
        "No school for Leo today (INSET day) · Football club cancelled · Today: Choir"
    )


def test_uncertain_item_of_the_day_is_named():
    items = [create_agenda_item("Choir"), create_agenda_item("Gala", is_child_uncertain=True)]

    assert compose_morning_headline(items) == "Today: Choir · Check for today: Gala"


def test_unresolved_source_is_counted():
    headline = compose_morning_headline([create_agenda_item("Choir")], unresolved_source_count=2)

    assert headline == "Today: Choir · Two messages to check"


def test_day_with_no_event_states_its_first_task():
    trip = create_agenda_item("Farm trip", date=FRIDAY)
    tasks = [create_listed_task(trip, "payment", "Pay £8", due_date=WEDNESDAY)]

    assert compose_morning_headline([trip], tasks=tasks) == "Due tomorrow: pay £8 for the farm trip"
