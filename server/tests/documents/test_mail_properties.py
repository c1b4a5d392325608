import html

from hypothesis import given, settings
from hypothesis import strategies as st

from gatepost.documents.mail.summary import summarise_mail
from gatepost.documents.model import UnreadableDocumentError
from tests.documents.builders import NOTICE, create_mail, flatten_text, read_files, read_mail

HEADER_FRAGMENTS = [
    b"\nFrom: ",
    b"\nSubject: ",
    b"\nDate: ",
    b"\nMessage-ID: ",
    b"\nContent-Type: text/html",
    b"\nContent-Type: text/plain; format=flowed",
    b"\nContent-Type: text/calendar",
    b"\nContent-Type: multipart/alternative; boundary=b",
    b"\nContent-Type: message/rfc822",
    b"\nContent-Type: multipart/mixed; boundary*=",
    b"\nContent-Transfer-Encoding: base64",
    b"\nContent-Disposition: attachment; filename*=",
    b"; filename*0=",
    b"; charset=",
    b"; charset*=",
    b"utf-16",
    b"idna",
    b"hex",
    b"''%00%ff",
    b"=?utf-8?b?AA==?=",
    b"=?utf-7?q?+2AA-?=",
    b"=?x?q?=ff?=",
    b"1 Jan 9999 23:59 -2359",
    b"\n\n--b",
    b"\x00",
    b"\xff",
    b'"',
    b"<a@b.example>",
]
BODY_FRAGMENTS = [
    "\n",
    "\n\n",
    "\n> ",
    "\t",
    "\n# ",
    "\nBegin forwarded message:\n",
    "\n-----Original Message-----\n",
    "\nFrom: a@b.example\n",
    "\nSent: 31/02/2027 25:61\n",
    "\nSubject: Re: Trip\n",
    "\nTo: Sam\n",
    "\nOn 3 Mar 2027 at 15:14, Jo wrote:\n",
    "\n-- \n",
    "\nSent from my iPhone\n",
    "\nUnsubscribe ",
]
HTML_FRAGMENTS = [
    "<table>",
    "</table>",
    "<tr>",
    "<td>",
    "<td rowspan=3>",
    "</td>",
    "<th>",
    "<blockquote>",
    "</blockquote>",
    "<h1>",
    "<p>",
    "<br>",
    "<ol>",
    "<li value=x>",
    "<pre>",
    "</body>",
    "<form>",
    "<!-- note -->",
    "&#0;",
    "&#11;",
    "&#xd800;",
    "<o:p>",
    "<span style='margin:x'>",
    "word ",
]


def join_fragments(fragments):
    return st.lists(st.sampled_from(fragments), max_size=12).map("".join)


def list_result_strings(content):
    summary = summarise_mail(content)
    strings = [summary.message_id, summary.subject, summary.sender_name, summary.sender_address]
    try:
        result = read_files("email", content)
    except UnreadableDocumentError as error:
        return [*strings, str(error)]
    strings += [attachment.file_name for attachment in result.attachments]
    return [*strings, result.document.subject, result.document.join_text()]


@settings(max_examples=300)
@given(
    st.lists(st.sampled_from(HEADER_FRAGMENTS), max_size=12),
    st.binary(max_size=40) | join_fragments(BODY_FRAGMENTS + HTML_FRAGMENTS).map(str.encode),
)
def test_malformed_mail_yields_only_storable_text(headers, body):
    content = b"".join(headers) + b"\n\n" + body

    assert b"\x00" not in "".join(filter(None, list_result_strings(content))).encode()


@given(join_fragments(BODY_FRAGMENTS), join_fragments(BODY_FRAGMENTS))
def test_dated_text_survives_any_quoting_and_footers(prefix, suffix):
    document = read_mail(create_mail(prefix + NOTICE + suffix))

    assert NOTICE in f"{document.subject} {flatten_text(document)}"


@given(join_fragments(HTML_FRAGMENTS), join_fragments(HTML_FRAGMENTS))
def test_dated_text_survives_any_html_structure(prefix, suffix):
    assert NOTICE in flatten_text(read_mail(create_mail(prefix + NOTICE + suffix, subtype="html")))


@given(
    st.text("abé£€<&=.", min_size=1, max_size=200),
    st.sampled_from(["utf-8", "windows-1252", "iso-8859-15"]),
    st.sampled_from(["8bit", "base64", "quoted-printable"]),
    st.sampled_from(["plain", "html"]),
    st.sampled_from([b"\n", b"\r\n"]),
)
def test_encoding_does_not_change_the_text(text, charset, transfer_encoding, subtype, line_ending):
    body = html.escape(text) if subtype == "html" else text
    mail = create_mail(body, charset=charset, cte=transfer_encoding, subtype=subtype)

    assert read_mail(bytes(mail).replace(b"\n", line_ending)).join_text() == text
