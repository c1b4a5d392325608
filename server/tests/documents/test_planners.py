from tests.documents.builders import create_table, read_html


def test_week_planner_has_one_row_per_day():
    html = create_table(["Mon 3 May", "Tue 4 May", "Wed 5 May"], ["Hats", "Socks", "Books"])

    assert read_html(html) == ["Mon 3 May\tHats", "Tue 4 May\tSocks", "Wed 5 May\tBooks"]


def test_month_grid_takes_its_month_from_the_title():
    weeks = [["31 Closed", "1", "2"], ["7", "8<br>Fair", "9"], ["14", "15", "16"]]
    html = "<h1>June 2027</h1>" + create_table(["Mon", "Tue", "Wed"], *weeks)

    assert read_html(html) == ["June 2027", "Mon 31 May\tClosed", "Tue 8 June\tFair"]
