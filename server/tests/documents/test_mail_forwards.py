from datetime import datetime

import pytest

from tests.documents.builders import NOTICE, create_mail, list_texts, read_files, read_mail

OFFICE = "Oak Office <office@oak.example>"
FORWARD_HEADERS = {
    "gmail": f"---------- Forwarded message ---------\nFrom: {OFFICE}\n"
    "Date: Wed, Mar 3, 2027 at 3:14\u202fPM\nSubject: Trip\nTo: <sam@home.example>\n\n",
    "gmail_wrapped": "---------- Forwarded message ---------\nFrom: Oak Office <\n"
    "office@oak.example>\nDate: Wed, 3 March 2027 at 15:14\nSubject: Trip\nTo: Sam <\n"
    "sam@home.example>\n\n",
    "outlook": f"{'_' * 32}\nFrom: {OFFICE}\nSent: Wednesday, March 3, 2027 15:14\n"
    "To: Sam\nSubject: Trip\n\n",
    "outlook_mailto": "*From:* Oak Office [mailto:Office@Oak.example]\n"
    "*Sent:* 03 March 2027 15:14\n*To:* Sam\n*Subject:* Trip\n\n",
    "outlook_2019": '\ufeffOn 03/03/2027 15:14, "Oak Office" <office@oak.example> wrote:\n\n    ',
    "apple": f"> Begin forwarded message:\n> \n> From: {OFFICE}\n> Subject: Trip\n"
    "> Date: 3 March 2027 at 15:14:00 GMT\n> To: sam@home.example\n> \n> ",
    "yahoo": f"  ----- Forwarded Message ----- From: {OFFICE}To: Sam <sam@home.example>"
    "Sent: Wednesday, March 3, 2027, 04:14:00 PM GMT+1Subject: Trip\n ",
    "yahoo_android": f"----- Forwarded message ----- From: {OFFICE} To: <sam@home.example> Cc:  "
    "Sent: Wed, 3 Mar 2027 at 15:14 Subject: Trip  ",
    "thunderbird": "-------- Forwarded Message --------\nSubject: \tTrip\n"
    f"Date: \tWed, 3 Mar 2027 16:14:00 +0100\nFrom: \t{OFFICE}\nTo: \tsam@home.example\n\n",
}
ATTRIBUTION = f"On Wed, 3 Mar 2027 at 15:14, {OFFICE}\nwrote:"


def list_roles(document):
    return [(part.role, part.blocks[0].text) for part in document.parts]


@pytest.mark.parametrize("client", FORWARD_HEADERS)
def test_manual_forward_is_read_as_the_original_message(client):
    document = read_mail(create_mail(FORWARD_HEADERS[client] + NOTICE, "Fwd: Trip"))

    assert (document.sender_name, document.sender_address) == ("Oak Office", "office@oak.example")
    assert (document.subject, document.sent_at) == ("Trip", datetime(2027, 3, 3, 15, 14))
    assert list_texts(document) == [NOTICE]


def test_header_table_in_an_html_forward_is_recognised():
    html = (
        "<div>-------- Forwarded Message --------<table><tr><th>Subject: </th><td>Trip</td></tr>"
        "<tr><th>Date: </th><td>Wed, 3 Mar 2027 15:14:00 +0000</td></tr>"
        f"<tr><th>From: </th><td>office@oak.example</td></tr></table><br>{NOTICE}</div>"
    )
    document = read_mail(create_mail(html, "Fwd: Trip", subtype="html"))

    assert (document.sender_address, list_texts(document)) == ("office@oak.example", [NOTICE])


def test_note_above_a_forward_keeps_its_own_date():
    body = f"Pay tomorrow!\n\nSent from my iPhone\n\n{FORWARD_HEADERS['gmail']}{NOTICE}"
    document = read_mail(create_mail(body, "Fwd: Trip"))

    assert list_roles(document) == [("note", "Pay tomorrow!"), ("content", NOTICE)]
    assert [part.sent_at.day for part in document.parts] == [5, 3]


def test_date_typed_in_the_forward_subject_is_kept():
    document = read_mail(create_mail(FORWARD_HEADERS["gmail"] + NOTICE, "Fwd: Trip now 19 March"))

    assert list_roles(document)[0] == ("note", "Trip now 19 March")


def test_forward_of_a_forward_uses_the_innermost_sender():
    body = (
        "Begin forwarded message:\n\nFrom: jo@home.example\nSubject: Fwd: Trip\n\n"
        f"For the diary\n\n{FORWARD_HEADERS['outlook']}{NOTICE}"
    )

    assert read_mail(create_mail(body, "Fwd: Fwd: Trip")).sender_address == "office@oak.example"


def test_reply_marks_the_earlier_message_as_quoted():
    document = read_mail(create_mail(f"Now 19 March.\n\n{ATTRIBUTION}\n> {NOTICE}", "Re: Trip"))

    assert list_roles(document) == [("content", "Now 19 March."), ("quoted", NOTICE)]


def test_reply_below_the_quote_belongs_to_the_replier():
    document = read_mail(create_mail(f"{ATTRIBUTION}\n> {NOTICE}\n\nNow 19 March.", "Re: Trip"))

    assert list_roles(document) == [("content", "Now 19 March."), ("quoted", NOTICE)]


def test_quote_that_is_the_only_text_is_the_content():
    document = read_mail(create_mail(f"{ATTRIBUTION}\n> {NOTICE}", "Re: Trip"))

    assert list_roles(document) == [("content", NOTICE)]


def test_sender_who_forwards_their_own_mail_is_updating_it():
    body = f"Now 19 March.\n\n{FORWARD_HEADERS['outlook']}{NOTICE}"
    document = read_mail(create_mail(body, "FW: Trip", sender=OFFICE))

    assert list_roles(document) == [("content", "Now 19 March."), ("quoted", NOTICE)]


@pytest.mark.parametrize("prefix", ["", FORWARD_HEADERS["outlook"].rstrip() + "\n"])
def test_event_details_are_not_mistaken_for_headers(prefix):
    details = "Date: 12 March 2027\nFrom: 9am\nTo: 3pm\nSubject: History"

    assert list_texts(read_mail(create_mail(prefix + details, "Trip"))) == [details]


@pytest.mark.parametrize("printed_date", ["02/03/2027", "3/2/2027", "2027-03-02"])
def test_numeric_header_date_is_the_latest_one_before_the_forward(printed_date):
    body = f"From: {OFFICE}\nSent: {printed_date} 09:00\nSubject: Trip\n\n{NOTICE}"

    assert read_mail(create_mail(body)).sent_at == datetime(2027, 3, 2, 9)


def test_auto_forward_date_is_converted_to_the_family_time_zone():
    result = read_files("email", bytes(create_mail(NOTICE)), time_zone="Australia/Sydney")

    assert result.document.sent_at == datetime(2027, 3, 6, 7)


def test_attached_message_is_read_as_the_original():
    mail = create_mail(subject="")
    mail.add_attachment(create_mail(NOTICE, "Trip", OFFICE))
    document = read_mail(mail)

    assert (document.subject, document.sender_name) == ("Trip", "Oak Office")
    assert list_texts(document) == [NOTICE]


def test_second_attached_message_keeps_its_subject():
    mail = create_mail(subject="")
    mail.add_attachment(create_mail(NOTICE, "Trip", OFFICE))
    mail.add_attachment(create_mail("It is on 2 April.", "Disco", OFFICE))

    assert list_texts(read_mail(mail)) == [NOTICE, "Disco", "It is on 2 April."]


def test_long_text_on_the_header_line_is_not_truncated():
    body = FORWARD_HEADERS["yahoo_android"].rstrip() + " More news." * 200 + f" {NOTICE}"

    assert read_mail(create_mail(body, "Fwd: Trip")).join_text().endswith(NOTICE)
