import pytest

from gatepost.documents import limits
from tests.documents.builders import create_mail, list_problem_codes, list_texts, read_mail

MIXED_PREFIX = (
    "Content-Type: multipart/mixed; boundary=outer\n\n--outer\n\nFair on 3 May\n--outer\n"
)
EXCESSIVE_PARTS = {
    "nested_multiparts": "".join(
        f"Content-Type: multipart/mixed; boundary=b{depth}\n\n--b{depth}\n" for depth in range(2000)
    ),
    "nested_messages": "Content-Type: message/rfc822\n\n" * 2000,
    "nested_html": "Content-Type: text/html\n\n" + "<div>" * 5000 + "Disco on 4 May",
    "tag_count": "Content-Type: text/html\n\n" + "<!-- -->" * 40_000 + "Disco on 4 May",
    "part_count": "\n\n--outer\n" * 5000,
    "line_count": "\n" * 1_100_000,
}


@pytest.mark.parametrize("name", EXCESSIVE_PARTS)
def test_rest_of_a_mail_is_read_past_a_structural_limit(name):
    document = read_mail((MIXED_PREFIX + EXCESSIVE_PARTS[name]).encode())

    assert list_texts(document) == ["Fair on 3 May"]
    assert list_problem_codes(document) == ["limit_exceeded"]


def test_text_is_cut_at_the_character_limit():
    document = read_mail(create_mail("A long newsletter paragraph.\n\n" * 8000))

    assert len(document.join_text()) == limits.MAX_SOURCE_CHARACTERS
    assert list_problem_codes(document) == ["limit_exceeded"]
