from uuid import uuid4

import pytest

from gatepost.extractor.schema import Audience
from gatepost.families.models import Child
from gatepost.ingest.child_matching import match_children


def build_child(name, year_group, school="Oakfield Primary", class_names=()):
    return Child(
        id=uuid4(),
        name=name,
        year_group=year_group,
        school=school,
        school_year=2026,
        class_names=list(class_names),
    )


MAYA = build_child("Maya", "Year 4", class_names=["4C"])
LEO = build_child("Leo", "y1", "oakfield primary school", ["Otters"])
IRIS = build_child("Iris", "Year 8", "Northgate High")
ZAC = build_child("Zac", "Year 4", "Hilltop Primary")
POPPY = build_child("Poppy", "Little Owls", None)


def describe_match(children, school_year=2026, sender_children=(), **audience):
    sender_child_ids = [child.id for child in sender_children]
    match = match_children(Audience(**audience), children, school_year, sender_child_ids)
    names = [child.name for child in children if child.id in match.child_ids]
    return {"check": names} if match.is_uncertain else names


@pytest.mark.parametrize(
    ("audience", "expected"),
    [
        ({"year_groups": ["Year 4"]}, ["Maya"]),
        ({"year_groups": ["Year 1", "Year 2", "Year 3", "Year 4"]}, ["Maya", "Leo"]),
        ({"year_groups": ["Year 6"]}, []),
        ({"year_groups": ["Year 4"], "school_names": ["Northgate High"]}, []),
        ({"year_groups": ["Year 4"], "unknown_group_labels": ["4B"]}, []),
        ({"year_groups": ["Year 8"], "unknown_group_labels": ["8B"]}, ["Iris"]),
        ({"year_groups": ["Year 4"], "child_names": ["Leo"]}, ["Leo"]),
        ({"group_labels": ["Otters"]}, ["Leo"]),
        ({"unknown_group_labels": ["Otter Class"]}, ["Leo"]),
        ({"group_labels": ["Little Owls"]}, ["Poppy"]),
        ({"school_names": ["Oakfield Primary"], "is_whole_school": True}, ["Maya", "Leo"]),
        ({"school_names": ["Northgate High School"]}, ["Iris"]),
    ],
)
def test_audience_selects_children(audience, expected):
    assert describe_match([MAYA, LEO, IRIS, POPPY], **audience) == expected


@pytest.mark.parametrize(
    ("children", "expected"),
    [
        ([POPPY], ["Poppy"]),
        ([MAYA, LEO], ["Maya", "Leo"]),
        ([MAYA, IRIS], {"check": ["Maya", "Iris"]}),
        ([], {"check": []}),
    ],
)
def test_empty_audience_needs_one_school(children, expected):
    assert describe_match(children) == expected


def test_same_year_group_at_two_schools_is_uncertain():
    assert describe_match([MAYA, ZAC], year_groups=["Year 4"]) == {"check": ["Maya", "Zac"]}


def test_unknown_class_offers_children_without_class_names():
    match = describe_match([LEO, IRIS, ZAC], unknown_group_labels=["Badgers"])
    assert match == {"check": ["Iris", "Zac"]}


@pytest.mark.parametrize(
    ("audience", "expected"),
    [
        ({}, ["Maya"]),
        ({"is_whole_school": True}, ["Maya", "Leo"]),
        ({"year_groups": ["Year 1"]}, ["Leo"]),
    ],
)
def test_sender_mapping_decides_only_what_is_open(audience, expected):
    assert describe_match([MAYA, LEO, IRIS], sender_children=[MAYA], **audience) == expected


@pytest.mark.parametrize(
    ("year_group", "expected"),
    [("Year 4", {"check": ["Maya"]}), ("Year 5", {"check": ["Maya"]}), ("Year 9", [])],
)
def test_year_group_in_a_later_school_year(year_group, expected):
    assert describe_match([MAYA, LEO], school_year=2027, year_groups=[year_group]) == expected
