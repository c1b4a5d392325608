import pytest

from gatepost.briefs.composition.title_phrases import embed_title


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Swimming", "swimming"),
        ("Parents' evening", "parents' evening"),
        ("Woodland walk", "the woodland walk"),
        ("Trip to Chester Zoo", "the trip to Chester Zoo"),
        ("Legoland trip", "the Legoland trip"),
        ("Science Museum trip", "the Science Museum trip"),
        ("PTA cake sale", "the PTA cake sale"),
        ("Summer’s birthday party", "Summer’s birthday party"),
        ("The Big Quiz", "The Big Quiz"),
        ("World Book Day", "World Book Day"),
        ("PE", "PE"),
    ],
)
def test_title_inside_a_sentence(title, expected):
    assert embed_title(title) == expected
