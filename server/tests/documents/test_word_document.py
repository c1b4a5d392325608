import zipfile
from io import BytesIO

import docx
import pytest
from docx.opc.constants import CONTENT_TYPE, RELATIONSHIP_TYPE
from docx.opc.packuri import PackURI
from docx.opc.part import Part
from docx.oxml import parse_xml
from docx.oxml.ns import nsdecls

from tests.documents.builders import (
    NOTICE,
    attach_file,
    create_mail,
    create_picture,
    encode_image,
    flatten_text,
    list_texts,
    read_mail,
)


def read_word_file(word_file):
    output = BytesIO()
    word_file.save(output)
    return read_mail(attach_file(create_mail(), "letter.docx", output.getvalue()))


def test_header_paragraphs_and_tables_are_read_in_order():
    word_file = docx.Document()
    word_file.sections[0].header.add_paragraph("Oak School")
    word_file.add_heading("Diary")
    table = word_file.add_table(rows=2, cols=2)
    table.cell(0, 0).merge(table.cell(1, 0)).text = "3 May"
    table.cell(0, 1).text, table.cell(1, 1).text = "Fair", "Disco"
    word_file.add_paragraph("Hat", "List Bullet")

    assert list_texts(read_word_file(word_file)) == [
        "Oak School",
        "Diary",
        "3 May\tFair",
        "3 May\tDisco",
        "• Hat",
    ]


@pytest.mark.parametrize(
    ("style", "expected"),
    [
        ("strike", "(was 5 June) 12 June"),
        ("double_strike", "(was 5 June) 12 June"),
        ("hidden", "12 June"),
    ],
)
def test_withdrawn_text_is_not_read_as_current(style, expected):
    word_file = docx.Document()
    paragraph = word_file.add_paragraph()
    for text in ("5", " June"):
        setattr(paragraph.add_run(text).font, style, True)
    paragraph.add_run(" 12 June")

    assert list_texts(read_word_file(word_file)) == [expected]


def test_cell_after_a_column_span_stays_in_its_column():
    word_file = docx.Document()
    table = word_file.add_table(rows=1, cols=3)
    table.cell(0, 0).merge(table.cell(0, 1)).text = "Total"
    table.cell(0, 2).text = "£3"

    assert list_texts(read_word_file(word_file)) == ["Total\t\t£3"]


def test_text_box_is_read():
    word_file = docx.Document()
    text_box = f"<w:txbxContent><w:p><w:r><w:t>{NOTICE}</w:t></w:r></w:p></w:txbxContent>"
    run = word_file.add_paragraph().add_run("News")
    run.element.append(parse_xml(f"<w:pict {nsdecls('w')}>{text_box}</w:pict>"))

    assert list_texts(read_word_file(word_file)) == ["News", NOTICE]


def test_footnote_is_read():
    word_file = docx.Document()
    word_file.add_paragraph("News")
    footnote = f"<w:footnote><w:p><w:r><w:t>{NOTICE}</w:t></w:r></w:p></w:footnote>"
    xml = f"<w:footnotes {nsdecls('w')}>{footnote}</w:footnotes>"
    part = Part(PackURI("/word/footnotes.xml"), CONTENT_TYPE.WML_FOOTNOTES, xml.encode())
    word_file.part.relate_to(part, RELATIONSHIP_TYPE.FOOTNOTES)

    assert list_texts(read_word_file(word_file)) == ["News", NOTICE]


def test_pasted_poster_is_read():
    word_file = docx.Document()
    word_file.add_picture(BytesIO(encode_image(create_picture())))

    assert flatten_text(read_word_file(word_file)) == NOTICE


def test_blank_file_is_reported():
    assert "blank" in read_word_file(docx.Document()).problems[0].message


@pytest.mark.parametrize(("xml_size", "cause"), [(20_000_000, "too large"), (10, "damaged")])
def test_invalid_archive_is_reported(xml_size, cause):
    output = BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("word/document.xml", bytes(xml_size))
    document = read_mail(attach_file(create_mail(), "letter.docx", output.getvalue()))

    assert cause in document.problems[0].message
