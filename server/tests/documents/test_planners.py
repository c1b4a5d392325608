import pytest

from tests.documents.builders import create_table, read_html


def test_week_planner_has_one_row_per_day():
    html = create_table(["Mon 3 May", "Tue 4 May", "Wed 5 May"], ["Hats", "Socks", "Books"])

    assert read_html(html) == ["Mon 3 May\tHats", "Tue 4 May\tSocks", "Wed 5 May\tBooks"]


def test_month_grid_takes_its_month_from_the_title():
    weeks = [["31 Closed", "1", "2"], ["7", "8<br>Fair", "9"], ["14", "15", "16"]]
    html = "<h1>June 2027</h1>" + create_table(["Mon", "Tue", "Wed"], *weeks)

    assert read_html(html) == ["June 2027", "Mon 31 May\tClosed", "Tue 8 June\tFair"]


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        (["Hats", "", ""], ["Mon 3 May\tHats"]),
        (["", "Hats", ""], ["Tue 4 May\tHats"]),
        (["", "", "Hats"], ["Wed 5 May\tHats"]),
    ],
)
def test_only_entry_of_a_row_keeps_its_day(row, expected):
    assert read_html(create_table(["Mon 3 May", "Tue 4 May", "Wed 5 May"], row)) == expected


def test_day_whose_heading_names_an_event_is_kept_without_entries():
    html = create_table(["Mon 3 May (INSET)", "Tue 4 May", "Wed 5 May"], ["", "Hats", ""])

    assert read_html(html) == ["Mon 3 May (INSET)\t", "Tue 4 May\tHats"]


def test_events_below_a_row_of_day_numbers_take_those_days():
    rows = [
        ["31", "1", "2"],
        ["", "Sports day", ""],
        ["7", "8", "9"],
        ["", "", ""],
        ["14", "15", "16"],
        ["Disco", "", "3 Oak assembly"],
    ]
    html = "<h1>June 2027</h1>" + create_table(["Mon", "Tue", "Wed"], *rows)

    assert read_html(html)[1:] == [
        "Tue 1 June\tSports day",
        "Mon 14 June\tDisco",
        "Wed 16 June\t3 Oak assembly",
    ]


def test_second_row_of_events_takes_the_same_days():
    rows = [["7", "8", "9"], ["Disco", "", ""], ["Fair", "", "Trip"], ["14", "15", "16"]]
    html = "<h1>June</h1>" + create_table(["Mon", "Tue", "Wed"], *rows, ["21", "22", "23"])

    assert read_html(html)[1:] == ["Mon 7 June\tDisco; Fair", "Wed 9 June\tTrip"]


def test_cell_that_names_its_month_does_not_take_the_month_of_the_title():
    rows = [["12 April Fair", "13 April"], ["19 April", "20 April"], ["26 April", "27 April"]]
    html = "<h1>Until May</h1>" + create_table(["Mon", "Tue", "Wed"], *[[*row, ""] for row in rows])

    assert "12 April Fair" in read_html(html)[1]
