import pytest

from gatepost.families.children import MAX_CHILD_COUNT
from tests.factories import create_child, create_family, create_item

YEAR_4_AUDIENCE = {"year_groups": ["Year 4"]}


def add_child(client, **fields):
    return client.post("/children", json={"name": "Maya", "yearGroup": "Year 4"} | fields)


def test_added_child_is_listed(client):
    child_id = add_child(client, school="Oakfield", colour="teal", classNames=["Otters"]).json["id"]

    assert client.get("/children").json == [
        {
            "id": child_id,
            "name": "Maya",
            "yearGroup": "Year 4",
            "school": "Oakfield",
            "colour": "teal",
            "classNames": ["Otters"],
            "suggestedYearGroup": None,
        }
    ]


def test_siblings_are_listed_in_the_order_of_creation(client):
    for name in ("Zoe", "Adam", "Maya"):
        add_child(client, name=name)

    assert [child["name"] for child in client.get("/children").json] == ["Zoe", "Adam", "Maya"]


def test_siblings_get_distinct_colours(client):
    colours = [add_child(client, name=name).json["colour"] for name in ("Zoe", "Adam", "Maya")]

    assert colours == ["purple", "blue", "teal"]


def test_blank_school_is_stored_as_null(client):
    assert add_child(client, school="  ").json["school"] is None


def test_blank_and_repeated_class_names_are_dropped(client):
    assert add_child(client, classNames=["Otters", "", " Otters "]).json["classNames"] == ["Otters"]


@pytest.mark.parametrize(
    ("label", "expected"),
    [("yr4", "Year 4"), ("reception", "Reception"), ("Year 4B", "Year 4B"), ("Owls", "Owls")],
)
def test_year_group_is_normalized_without_losing_detail(client, label, expected):
    assert add_child(client, yearGroup=label).json["yearGroup"] == expected


@pytest.mark.parametrize(("length", "expected_status"), [(0, 422), (40, 201), (41, 422)])
def test_name_length_is_limited(client, length, expected_status):
    assert add_child(client, name="a" * length).status_code == expected_status


def test_child_count_is_limited(client, session, family):
    for _ in range(MAX_CHILD_COUNT):
        create_child(session, family)

    assert add_child(client).json["message"] == "A family can have at most 20 children."


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_another_familys_child_is_not_found(client, session, method):
    child = create_child(session, create_family(session))

    assert client.open(f"/children/{child.id}", method=method, json={}).status_code == 404


def test_adding_a_child_rematches_upcoming_items(client, session, family):
    item = create_item(session, family, audience=YEAR_4_AUDIENCE, match_confidence=0)

    child_id = add_child(client).json["id"]

    session.refresh(item)
    assert list(map(str, item.child_ids)) == [child_id]


def test_correcting_a_year_group_rematches_upcoming_items(client, session, family):
    child = create_child(session, family, year_group="Year 3")
    item = create_item(session, family, audience=YEAR_4_AUDIENCE, visibility="other_year_group")

    client.patch(f"/children/{child.id}", json={"yearGroup": "Year 4"})

    session.refresh(item)
    assert (item.child_ids, item.visibility) == ([child.id], "visible")


def test_deleted_child_is_removed_from_shared_items(client, session, family):
    maya, leo = create_child(session, family), create_child(session, family, name="Leo")
    item = create_item(session, family, child_ids=[maya.id, leo.id])

    client.delete(f"/children/{maya.id}")

    session.refresh(item)
    assert item.child_ids == [leo.id]


@pytest.mark.parametrize(
    ("year_group", "school_year", "expected"),
    [
        ("Year 4", 2026, "Year 4"),
        ("Year 4", 2025, "Year 5"),
        ("Reception", 2024, "Year 2"),
        ("Year 13", 2025, "Year 13"),
        ("Owls", 2025, "Owls"),
    ],
)
def test_repeated_move_up_advances_once_per_school_year(
    client, session, family, year_group, school_year, expected
):
    create_child(session, family, year_group=year_group, school_year=school_year)

    client.post("/children/move-up")
    [child] = client.post("/children/move-up").json

    assert (child["yearGroup"], child["suggestedYearGroup"]) == (expected, None)


def test_editing_a_colour_keeps_the_offer_to_move_up(client, session, family):
    child = create_child(session, family, school_year=2025)

    response = client.patch(f"/children/{child.id}", json={"colour": "red", "yearGroup": "Year 4"})

    assert response.json["suggestedYearGroup"] == "Year 5"


def test_move_up_changes_no_item(client, session, family):
    child = create_child(session, family, school_year=2025)
    item = create_item(session, family, audience=YEAR_4_AUDIENCE, child_ids=[child.id])

    client.post("/children/move-up")

    session.refresh(item)
    assert (item.child_ids, item.visibility) == ([child.id], "visible")


def test_invisible_characters_are_removed_from_a_pasted_name(client):
    response = add_child(client, name="\u200eMaya\u200b")

    assert response.json["name"] == "Maya"


def test_second_child_with_the_same_name_is_refused(client, session, family):
    create_child(session, family, name="Maya")

    response = add_child(client, name="maya")

    assert "already have a child" in response.json["fields"]["name"]


@pytest.mark.parametrize(("name", "expected_status"), [("Maya", 422), ("LEO", 200)])
def test_child_cannot_take_a_siblings_name(client, session, family, name, expected_status):
    create_child(session, family, name="Maya")
    child = create_child(session, family, name="Leo")

    assert client.patch(f"/children/{child.id}", json={"name": name}).status_code == expected_status
