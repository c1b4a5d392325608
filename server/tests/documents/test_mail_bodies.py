import pytest

from gatepost.documents.model import UnreadableDocumentError
from tests.documents.builders import NOTICE, create_mail, list_problem_codes, list_texts, read_mail


def read_html(html):
    return list_texts(read_mail(create_mail(html, subtype="html")))


def create_table(*rows):
    return "<table>" + "".join("<tr><td>" + "<td>".join(row) for row in rows) + "</table>"


@pytest.mark.parametrize(
    ("html", "expected"),
    [
        ("<span>&pound;</span><span>3</span> by 2<sup>nd</sup>&nbsp;May", ["£3 by 2nd May"]),
        ('<a href="https://pay.example/1">Pay</a> now', ["Pay <https://pay.example/1> now"]),
        ('<a href="https://pay.example/">https://pay.example</a>', ["https://pay.example"]),
        ('<a href="javascript:pay()">Pay</a>', ["Pay"]),
        ('<style>p{}</style><p style="display: none">Preview</p><p>Trip</p>', ["Trip"]),
        ('<img alt="Logo"><img alt="Fair on 5 June">', ["Fair on 5 June"]),
        ("Fair <s>5 June</s> 12 June", ["Fair (was 5 June) 12 June"]),
        ('<span style="text-decoration:line-through">£5</span> £4', ["(was £5) £4"]),
        ("<html><body><p>One</p></body></html><p>Two</p>", ["One", "Two"]),
        ("<ul><li>Hat</li><li>Coat</li></ul>", ["* Hat\n* Coat"]),
        ("<pre>Hat\nCoat</pre>", ["Hat\nCoat"]),
        ("<p>Fa&#1;ir</p>", ["Fair"]),
    ],
)
def test_html_is_read_as_displayed(html, expected):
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


def test_week_planner_has_one_row_per_day():
    html = create_table(["Mon 3 May", "Tue 4 May", "Wed 5 May"], ["Hats", "Socks", "Books"])

    assert read_html(html) == ["Mon 3 May\tHats", "Tue 4 May\tSocks", "Wed 5 May\tBooks"]


def test_month_grid_takes_its_month_from_the_title():
    weeks = [["31 Closed", "1", "2"], ["7", "8<br>Fair", "9"], ["14", "15", "16"]]
    html = "<h1>June 2027</h1>" + create_table(["Mon", "Tue", "Wed"], *weeks)

    assert read_html(html) == ["June 2027", "Mon 31 May\tClosed", "Tue 8 June\tFair"]


@pytest.mark.parametrize("charset", ["utf-8", "utf-16", "windows-1252", "iso-8859-15"])
def test_declared_charset_is_decoded(charset):
    header = f"Content-Type: text/plain; charset={charset}\n\n".encode()

    assert list_texts(read_mail(header + "Fête: £3 or €4".encode(charset))) == ["Fête: £3 or €4"]


@pytest.mark.parametrize("charset", [b"ISO-8859-1", b"latin1", b"us-ascii"])
def test_legacy_label_decodes_a_windows_dash(charset):
    content = b"Content-Type: text/plain; charset=%s\n\n3\x964pm" % charset

    assert list_texts(read_mail(content)) == ["3–4pm"]


@pytest.mark.parametrize(
    ("charset", "body"),
    [(b"utf-8", b"Pay \xa38"), (b"us-ascii", "3–4pm".encode()), (b"x-unknown", b"Fair")],
)
def test_wrong_or_unknown_charset_is_reported(charset, body):
    content = b"Content-Type: text/plain; charset=%s\n\n%s" % (charset, body)

    assert "character set" in read_mail(content).problems[0].message


def test_undecodable_price_in_the_subject_is_reported():
    assert "character set" in read_mail(b"Subject: Disco \xa38\n\nTonight").problems[0].message


@pytest.mark.parametrize("subject", ["Fête".encode(), b"=?iso-8859-1?Q?F=EAte?="])
def test_subject_is_decoded(subject):
    assert read_mail(b"Subject: " + subject + b"\n\n").subject == "Fête"


@pytest.mark.parametrize(("plain", "html"), [(NOTICE, "Open the app"), ("Needs HTML", NOTICE)])
def test_stub_alternative_is_ignored(plain, html):
    mail = create_mail(plain)
    mail.add_alternative(html, subtype="html")

    assert list_texts(read_mail(mail)) == [NOTICE]


@pytest.mark.parametrize("parameters", ["a*0=x; a*=y", "name*=idna''%ff", "name*=%00''a"])
def test_malformed_header_parameter_is_ignored(parameters):
    content = f"Content-Type: text/plain; {parameters}\n\n{NOTICE}".encode()

    assert list_texts(read_mail(content)) == [NOTICE]


def test_flowed_lines_are_joined():
    mail = create_mail("The fair is on 3 \nMay.\nThanks", params={"format": "flowed"})

    assert list_texts(read_mail(mail)) == ["The fair is on 3 May.\nThanks"]


def test_hard_wrapped_lines_are_joined():
    body = "We are pleased to tell you that the summer fair will be on Saturday 12\nJune."

    assert list_texts(read_mail(create_mail(body))) == [body.replace("\n", " ")]


def test_long_diary_lines_are_not_joined():
    body = (
        "Monday 3 May - Year 4 visit to the Natural History Museum in London\nTuesday 4 May - Disco"
    )

    assert list_texts(read_mail(create_mail(body))) == [body]


def test_footer_is_removed_but_a_postscript_after_it_is_kept():
    body = "Hello\n\nThis email is confidential. Click to unsubscribe.\n\nPS: bring a hat"

    assert list_texts(read_mail(create_mail(body))) == ["Hello", "PS: bring a hat"]


def test_footer_wording_with_a_date_is_kept():
    body = "Unsubscribe from school milk by 3 May."

    assert list_texts(read_mail(create_mail(body))) == [body]


def test_blank_mail_is_unreadable():
    with pytest.raises(UnreadableDocumentError, match="blank"):
        read_mail(create_mail(" \n", subject=""))
