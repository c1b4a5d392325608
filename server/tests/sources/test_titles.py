import pytest

from gatepost.sources.titles import choose_title


@pytest.mark.parametrize(
    ("kind", "subject", "item_titles", "text", "expected"),
    [
        ("email", "Newsletter", ["Disco"], "Hello", "Newsletter"),
        ("email", None, ["Disco"], "Hello", "Disco"),
        ("pdf", "scan01.pdf", ["Disco", "Fair", "Trip"], "", "Disco and 2 more"),
        ("pdf", "Menu.pdf", [], "Monday", "Menu.pdf"),
        ("paste", None, [], "Dear Parents and Carers,\n\nNits are\nback", "Nits are back"),
        ("paste", None, [], "Hi all! Lost coat", "Lost coat"),
        ("paste", None, [], "History week, soon", "History week, soon"),
        ("paste", None, [], "a" * 200, "a" * 119 + "…"),
        ("photo", None, [], None, "Photo"),
    ],
)
def test_choose_title(kind, subject, item_titles, text, expected):
    assert choose_title(kind, subject, item_titles, text) == expected
