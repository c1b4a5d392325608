import pytest

from tests.extractions import BALANCE, DEPOSIT, RESIDENTIAL, TRIP, YEAR_4, create_update

pytestmark = pytest.mark.usefixtures("maya")


def list_due_dates(pipeline):
    return [(task.title, str(task.due_date)) for task in pipeline.list_tasks()]


def list_open_titles(pipeline):
    return [task.title for task in pipeline.list_tasks(done=False)]


def test_forms_and_payments_are_per_child(pipeline, leo):
    pipeline.ingest_items(TRIP | {"audience": {}})

    child_counts = [(task.type, len(task.child_ids)) for task in pipeline.list_tasks()]
    assert child_counts == [("form", 1), ("form", 1), ("payment", 1), ("payment", 1), ("bring", 2)]


def test_action_with_no_request_still_gets_a_task(pipeline):
    pipeline.ingest_items({"title": "Photo orders", "deadline": "2027-03-09"})

    assert list_due_dates(pipeline) == [("Photo orders", "2027-03-09")]


def test_move_and_extension_move_the_tasks(pipeline):
    pipeline.ingest_items(TRIP)
    pipeline.ingest_items(create_update("Trip", date="2027-03-19", deadline="2027-03-15"))

    assert [task.due_date.day for task in pipeline.list_tasks()] == [15, 15, 19]
    assert {task.expiry_date.day for task in pipeline.list_tasks()} == {19}


def test_deadline_does_not_fall_after_an_event_brought_forward(pipeline):
    pipeline.ingest_items(TRIP)
    pipeline.ingest_items(create_update("Trip", date="2027-03-05"))

    assert [task.due_date.day for task in pipeline.list_tasks()] == [5, 5, 5]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"cost_minor": 1150}, ["Pay £11.50"]),
        ({"cost_minor": 500}, []),
        ({"date": "2027-03-19"}, ["Bring packed lunch"]),
        ({"requests": [{"type": "form", "title": "Sign permission slip"}]}, []),
        ({"requests": [{"type": "form", "title": "Return medical form"}]}, ["Return medical form"]),
        ({"requests": [{"type": "bring", "title": "Send in lunch"}]}, []),
        ({"requests": [{"type": "bring", "title": "Bring coat"}]}, ["Bring coat"]),
    ],
)
def test_only_a_new_obligation_is_open_after_an_update(pipeline, fields, expected):
    pipeline.ingest_items(TRIP)
    pipeline.tick_tasks()
    pipeline.ingest_items(create_update("Trip", **fields))

    assert list_open_titles(pipeline) == expected


def test_event_that_becomes_free_loses_its_payment(pipeline):
    pipeline.ingest_items(TRIP)
    pipeline.ingest_items(create_update("Trip", cost_minor=0))

    assert pipeline.list_tasks(type="payment") == []


def test_split_item_keeps_its_ticks(pipeline, leo):
    pipeline.ingest_items(TRIP | {"audience": {}})
    pipeline.tick_tasks()
    pipeline.ingest_items(create_update("Trip", start_time="08:00", audience=YEAR_4))

    assert (len(pipeline.list_tasks()), list_open_titles(pipeline)) == (6, [])


def test_balance_reminder_changes_neither_cost_nor_deposit(pipeline):
    reminder = {"title": "Residential", "cost_minor": 15000, "deadline": "2027-05-04"}
    pipeline.ingest_items(RESIDENTIAL)
    pipeline.ingest_items(reminder | {"requests": [BALANCE]})

    assert pipeline.list_history() == []
    assert list_due_dates(pipeline) == [
        ("Pay £50 deposit", "2027-03-08"),
        ("Pay £150 balance", "2027-05-04"),
    ]


def test_higher_total_reopens_only_the_balance(pipeline):
    pipeline.ingest_items(RESIDENTIAL)
    pipeline.tick_tasks()
    pipeline.ingest_items(create_update("Residential", cost_minor=22000))

    assert list_open_titles(pipeline) == ["Pay £170 balance"]


def test_higher_balance_raises_the_total(pipeline):
    balance = BALANCE | {"title": "Pay £170 balance", "amount_minor": 17000}
    pipeline.ingest_items(RESIDENTIAL)
    pipeline.ingest_items(create_update("Residential", cost_minor=17000, requests=[balance]))

    assert pipeline.list_history() == [("cost_minor", "20000", "22000")]


def test_moved_balance_date_is_reported_and_leaves_the_deposit(pipeline):
    balance = BALANCE | {"due_date": "2027-04-20"}
    pipeline.ingest_items(RESIDENTIAL)
    pipeline.ingest_items(create_update("Residential", deadline="2027-04-20", requests=[balance]))

    assert pipeline.list_history() == [("deadline", "2027-05-04", "2027-04-20")]
    assert [due_date for _, due_date in list_due_dates(pipeline)] == ["2027-03-08", "2027-04-20"]


def test_two_moved_due_dates_are_both_reported(pipeline, client):
    requests = [DEPOSIT | {"due_date": "2027-03-10"}, BALANCE | {"due_date": "2027-04-20"}]
    pipeline.ingest_items(RESIDENTIAL)
    pipeline.ingest_items(create_update("Residential", deadline="2027-03-10", requests=requests))

    changes = client.get(f"/items/{pipeline.get_item().id}").json["changes"]

    assert [(change["oldValue"], change["newValue"]) for change in changes] == [
        ("2027-03-08", "2027-03-10"),
        ("2027-05-04", "2027-04-20"),
    ]


def test_added_request_is_history(pipeline):
    pipeline.ingest_items(TRIP)
    pipeline.ingest_items(TRIP | {"requests": [{"type": "bring", "title": "Bring wellies"}]})

    assert pipeline.list_history() == [("requests", None, "Bring wellies")]


def test_thing_to_bring_on_another_day_keeps_the_task_of_the_event(pipeline):
    costume = {"type": "bring", "title": "Bring costume"}
    play = {"title": "Play", "date": "2027-03-12"}
    pipeline.ingest_items(play | {"requests": [costume]})
    pipeline.ingest_items(play | {"requests": [costume | {"due_date": "2027-03-10"}]})

    assert list_due_dates(pipeline) == [
        ("Bring costume", "2027-03-10"),
        ("Bring costume", "2027-03-12"),
    ]
