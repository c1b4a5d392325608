import pytest

from tests.documents.builders import (
    NOTICE,
    create_mail,
    create_table,
    list_problem_codes,
    read_html,
    read_mail,
)

STRUCK_STYLE = 'style="text-decoration:line-through"'


@pytest.mark.parametrize(
    ("html", "expected"),
    [
        ("<span>&pound;</span><span>3</span> by 2<sup>nd</sup>&nbsp;May", ["£3 by 2nd May"]),
        ('<a href="https://pay.example/1">Pay</a> now', ["Pay <https://pay.example/1> now"]),
        ('<a href="https://pay.example/">https://pay.example</a>', ["https://pay.example"]),
        ('<a href="javascript:pay()">Pay</a>', ["Pay"]),
        ('<style>p{}</style><p style="display: none">Preview</p><p>Trip</p>', ["Trip"]),
        ('<img alt="Logo"><img alt="Fair on 5 June">', ["Fair on 5 June"]),
        ("<html><body><p>One</p></body></html><p>Two</p>", ["One", "Two"]),
        ("<ul><li>Hat</li><li>Coat</li></ul>", ["* Hat\n* Coat"]),
        ("<pre>Hat\nCoat</pre>", ["Hat\nCoat"]),
        ("<p>Fa&#1;ir</p>", ["Fair"]),
    ],
)
def test_html_is_read_as_displayed(html, expected):
    assert read_html(html) == expected


@pytest.mark.parametrize(
    ("html", "expected"),
    [
        ("Fair <s>5 June</s> 12 June", ["Fair (was 5 June) 12 June"]),
        ("<del>5 June </del>12 June", ["(was 5 June) 12 June"]),
        ("<s>5</s><sup><s>th</s></sup><s> June</s>", ["(was 5th June)"]),
        ("<s>3 May<br>4 May</s>", ["(was 3 May)\n(was 4 May)"]),
        (f"<span {STRUCK_STYLE}>£5</span> £4", ["(was £5) £4"]),
        (f"<b {STRUCK_STYLE.upper()}>£5</b> £4", ["(was £5) £4"]),
        (f"<s><span {STRUCK_STYLE}>£5</span></s>", ["(was £5)"]),
        (f"<p {STRUCK_STYLE}>Fair <b>5</b> June</p>Disco", ["(was Fair 5 June)", "Disco"]),
        (f"<table><tr {STRUCK_STYLE}> <td>3 May<td>Fair</table>", ["(was 3 May)\t(was Fair)"]),
    ],
)
def test_struck_text_is_not_read_as_current(html, expected):
    assert read_html(html) == expected


def test_html_heading_is_a_heading_block():
    document = read_mail(create_mail("<h2>Disco</h2><p>Tonight</p>", subtype="html"))

    assert [block.kind for block in document.parts[0].blocks] == ["heading", "text"]


def test_data_table_inside_a_layout_table_is_read_by_row():
    diary = create_table(["<p>3 May</p>", "", "Fair"], ["4 May", "9am", "Trip<br>to town"])

    assert read_html(create_table(["Menu", diary])) == [
        "Menu",
        "3 May\t\tFair",
        "4 May\t9am\tTrip to town",
    ]


def test_spacer_cells_do_not_flatten_a_message_into_a_row():
    html = create_table(["&nbsp;", "<p>Fair on 3 May</p><p>Trip on 4 May</p>", ""])

    assert read_html(html) == ["Fair on 3 May", "Trip on 4 May"]


def test_merged_cell_is_repeated_in_each_of_its_rows():
    html = "<table><tr><td rowspan=2>3 May<td>Fair<tr><td>Disco<tr><td>4 May<td>Trip</table>"

    assert read_html(html) == ["3 May\tFair", "3 May\tDisco", "4 May\tTrip"]


def test_cell_after_a_column_span_stays_in_its_column():
    html = "<table><tr><td>3 May<td>Fair<td>£1<tr><td colspan=2>Total<td>£3</table>"

    assert read_html(html) == ["3 May\tFair\t£1", "Total\t\t£3"]


def test_events_side_by_side_are_not_one_row():
    html = create_table(["Disco<br>7 May<br>£2", "Fair<br>8 May<br>£1"])

    assert read_html(html) == ["Disco\n7 May\n£2", "Fair\n8 May\n£1"]


@pytest.mark.parametrize(
    ("text", "size", "expected"),
    [
        ("", "", ["unread_attachment"]),
        ("See below", "width=600", ["unread_attachment"]),
        (NOTICE, "width=600 height=850", ["unread_attachment"]),
        (NOTICE, "width=600", []),
        ("Thank you", "width=600 height=120", []),
        ("Thank you", "width=1 height=1", []),
    ],
)
def test_remote_image_is_reported_if_it_can_be_a_poster(text, size, expected):
    mail = create_mail(f'{text}<img src="https://oak.example/1.png" {size}>', subtype="html")

    assert list_problem_codes(read_mail(mail)) == expected
