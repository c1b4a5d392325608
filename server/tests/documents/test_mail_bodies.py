import pytest

from gatepost.documents.model import UnreadableDocumentError
from tests.documents.builders import NOTICE, create_mail, list_texts, read_mail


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


def test_latin_1_label_decodes_a_windows_dash():
    content = b"Content-Type: text/plain; charset=ISO-8859-1\n\n3\x964pm"

    assert list_texts(read_mail(content)) == ["3–4pm"]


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
