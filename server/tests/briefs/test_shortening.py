from hypothesis import given
from hypothesis import strategies as st

from gatepost.briefs.composer import MAX_NOTIFICATION_LENGTH, compose_brief
from gatepost.briefs.wording import format_count
from tests.briefs.agendas import (
    IVY,
    LEO,
    MAYA,
    TOM,
    create_agenda,
    create_agenda_item,
    create_change,
    create_listed_task,
)
from tests.briefs.scheduling import FRIDAY, TUESDAY, WEDNESDAY
from tests.factories import NOW

CHILDREN = (MAYA, LEO, IVY, TOM)
ITEMS = st.builds(
    create_agenda_item,
    title=st.text("Aé🎒<&", min_size=1, max_size=80).map("T{}".format),
    children=st.lists(st.sampled_from(CHILDREN), max_size=4, unique_by=lambda child: child.id),
    date=st.sampled_from([TUESDAY, WEDNESDAY, FRIDAY]),
    time=st.sampled_from([None, "08:45"]),
    status=st.sampled_from(["scheduled", "scheduled", "cancelled"]),
    is_closure=st.booleans(),
    is_date_uncertain=st.booleans(),
    created_at=st.sampled_from([NOW, NOW.replace(year=2026)]),
)


@st.composite
def generate_agenda(draw):
    items = draw(st.lists(ITEMS, max_size=15))
    return create_agenda(
        items,
        children=CHILDREN,
        changes=[
            create_change(item, "date", "2027-06-12", str(item.date))
            for item in items
            if draw(st.booleans())
        ],
        tasks=[
            create_listed_task(item, task_type, f"Do {task_type}")
            for item in items
            for task_type in ("form", "bring")
            if draw(st.booleans())
        ],
        unresolved_source_count=draw(st.integers(0, 3)),
    )


@given(generate_agenda())
def test_notification_fits_its_limit(agenda):
    assert len(compose_brief(agenda, "evening").notification_text) <= MAX_NOTIFICATION_LENGTH


@given(generate_agenda())
def test_notification_names_or_counts_every_change(agenda):
    text = compose_brief(agenda, "morning").notification_text

    assert all(item.title in text for item in agenda.changed_items) or " change" in text


@given(generate_agenda())
def test_notification_names_or_counts_every_uncertainty(agenda):
    text = compose_brief(agenda, "morning").notification_text
    items, source_count = agenda.uncertain_items, agenda.unresolved_source_count

    assert all(item.title in text for item in items) or format_count(len(items), "item") in text
    assert not source_count or format_count(source_count, "message") in text.lower()


@given(generate_agenda())
def test_sections_link_every_item_of_the_brief(agenda):
    brief = compose_brief(agenda, "morning")

    routes = {line["route"] for section in brief.sections for line in section["lines"]}
    assert routes >= {f"/items/{item_id}" for item_id in brief.item_ids}


def test_busy_day_is_shortened_before_a_change_or_an_uncertainty():
    clubs = [
        create_agenda_item(f"Club {index:02}", [CHILDREN[index % 4]], time="15:30")
        for index in range(13)
    ]
    sports_day = create_agenda_item("Sports day", CHILDREN, date=FRIDAY)
    gala = create_agenda_item("Gala", is_child_uncertain=True)
    changes = [create_change(sports_day, "date", "2027-03-04", "2027-03-05")]
    agenda = create_agenda([*clubs, sports_day, gala], children=CHILDREN, changes=changes)

    assert compose_brief(agenda, "morning").notification_text == (
        "Moved: Sports day from 4 Mar to 5 Mar. Today: Club 00, Club 04, Club 08 and 10 more. "
        "Check which child: Gala today."
    )
