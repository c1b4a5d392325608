from io import BytesIO

import pytest
from PIL import Image, ImageFilter
from reportlab.lib.utils import ImageReader
from reportlab.platypus import Paragraph, Table

from gatepost.documents import limits
from gatepost.documents.model import UnreadableDocumentError
from tests.documents.builders import (
    NOTICE,
    create_pdf,
    create_picture,
    draw_lines,
    encode_image,
    flatten_text,
    list_problem_codes,
    list_texts,
    read_files,
)

GRID_STYLE = ("GRID", (0, 0), (-1, -1), 0.5, "black")


def read_page(paint_page):
    return read_files("pdf", create_pdf(paint_page)).document


def read_flowable(flowable):
    def paint_page(canvas):
        flowable.wrapOn(canvas, 400, 400)
        flowable.drawOn(canvas, 60, 500)

    return list_texts(read_page(paint_page))


def read_side_by_side(left_lines, right_lines):
    """Stores the text line by line across both columns."""

    def paint_page(canvas):
        for index, (left, right) in enumerate(zip(left_lines, right_lines, strict=True)):
            canvas.drawString(60, 700 - 15 * index, left)
            canvas.drawString(300, 700 - 15 * index, right)

    return list_texts(read_page(paint_page))


def draw_picture(canvas):
    canvas.drawImage(ImageReader(create_picture()), 60, 300, 380, 230)


def test_heading_has_its_relative_font_size():
    def paint_page(canvas):
        draw_lines(canvas)
        canvas.setFontSize(24)
        canvas.drawString(60, 790, "Museum trip")

    heading = read_page(paint_page).parts[0].blocks[0]

    assert (heading.text, heading.kind, heading.relative_font_size) == ("Museum trip", "heading", 2)


def test_superscript_stays_with_its_number():
    assert read_flowable(Paragraph("On 22<super>nd</super> June")) == ["On 22nd June"]


def test_hyphenated_month_is_joined():
    lines = ["The new term starts on 6 Sep-", "tember with a non-", "uniform day."]

    assert list_texts(read_page(lambda canvas: draw_lines(canvas, lines))) == [
        "The new term starts on 6 September with a non-uniform day."
    ]


def test_link_target_follows_its_label():
    paragraph = Paragraph('Please <a href="https://pay.example/1">pay here</a> today')

    assert read_flowable(paragraph) == ["Please pay here <https://pay.example/1> today"]


@pytest.mark.parametrize(
    ("markup", "expected"),
    [
        ("Fair on <strike>5 June</strike> 12 June", "Fair on (was 5 June) 12 June"),
        ("<strike>5<super>th</super> June</strike> 12 June", "(was 5th June) 12 June"),
        ("<strike>£5</strike> £4 or <strike>£3</strike> £2", "(was £5) £4 or (was £3) £2"),
        ("Fair on <u>5 June</u>", "Fair on 5 June"),
    ],
)
def test_struck_text_is_not_read_as_current(markup, expected):
    assert read_flowable(Paragraph(markup)) == [expected]


def test_struck_cells_stay_in_their_columns():
    struck_row = [Paragraph(f"<strike>{text}</strike>") for text in ("3 May", "Fair")]
    table = Table(
        [struck_row, ["4 May", "Disco"]],
        colWidths=[35, 60],
        style=[GRID_STYLE, ("RIGHTPADDING", (0, 0), (-1, -1), 0)],
    )

    assert read_flowable(table) == ["(was 3 May)\t(was Fair)", "4 May\tDisco"]


def test_page_with_struck_text_is_reported():
    def paint_page(canvas):
        canvas.drawString(60, 700, "5 June 12 June")
        canvas.rect(60, 703, 36, 0.6, stroke=0, fill=1)

    assert read_page(paint_page).problems[0].message.startswith("Page 1 has crossed-out text")


def test_label_on_a_dividing_line_is_not_struck_text():
    def paint_page(canvas):
        canvas.line(60, 703, 500, 703)
        canvas.drawString(200, 700, "Return by 5 June")

    assert list_texts(read_page(paint_page)) == ["Return by 5 June"]


def test_filled_form_field_is_read():
    def paint_page(canvas):
        canvas.drawString(60, 700, "Trip date:")
        canvas.acroForm.textfield(value="12 March", x=115, y=695, height=18)

    assert flatten_text(read_page(paint_page)) == "Trip date: 12 March"


@pytest.mark.parametrize("angle", [90, 180, 270])
def test_rotated_text_is_read(angle):
    def paint_page(canvas):
        canvas.translate(300, 400)
        canvas.rotate(angle)
        draw_lines(canvas, left=0, top=0)

    assert flatten_text(read_page(paint_page)) == NOTICE


def test_ruled_table_keeps_wrapped_and_empty_cells_in_their_row():
    rows = [["3 May", "Visit to the\nScience Museum", "£8"], ["4 May", "", "£2"]]

    assert read_flowable(Table(rows, style=[GRID_STYLE])) == [
        "3 May\tVisit to the Science Museum\t£8",
        "4 May\t\t£2",
    ]


def test_merged_cell_is_repeated_in_each_of_its_rows():
    rows = [["3 May", "Summer fair"], ["", "Disco"], ["4 May", "Trip"]]
    table = Table(rows, style=[GRID_STYLE, ("SPAN", (0, 0), (0, 1))])

    assert read_flowable(table) == ["3 May\tSummer fair", "3 May\tDisco", "4 May\tTrip"]


def test_table_without_rules_is_read_by_row():
    dates = ["Monday 3 May", "", "Tuesday 4 May"]
    events = ["Year 4 will spend the day at the", "museum", "Disco"]

    assert read_side_by_side(dates, events) == [
        "Monday 3 May\tYear 4 will spend the day at the museum",
        "Tuesday 4 May\tDisco",
    ]


@pytest.mark.parametrize("row_colours", [["white"], ["lightgrey", "white"]])
def test_vertically_centred_cells_stay_in_their_row(row_colours):
    rows = [
        ["Monday 3rd\nMay", "Book fair", "£1"],
        ["4 May", "Visit to the\nScience Museum\nYears 3 and 4", "£8"],
        ["Friday 7th\nMay", "Disco", "£2"],
        ["10 May", "Concert", "£3"],
    ]
    commands = [
        ("VALIGN", "MIDDLE"),
        ("LEADING", 15),
        ("TOPPADDING", 8),
        ("BOTTOMPADDING", 8),
        ("ROWBACKGROUNDS", row_colours),
    ]
    table = Table(rows, style=[(name, (0, 0), (-1, -1), value) for name, value in commands])

    assert read_flowable(table) == ["\t".join(row).replace("\n", " ") for row in rows]


def test_columns_are_read_one_after_another():
    left = [
        "The summer fair will be held on",
        "the field on 12 June and we hope",
        "that you can all come along.",
    ]
    right = [
        "Our choir is singing in the town",
        "hall on 3 July and tickets are on",
        "sale now from the office.",
    ]

    assert read_side_by_side(left, right) == [" ".join(left), " ".join(right)]


def test_two_diaries_side_by_side_are_not_one_table():
    left, right = ["3 May Book fair", "4 May Disco"], ["7 June Sports day", "8 June Concert"]

    assert read_side_by_side(left, right) == ["\n".join(left), "\n".join(right)]


def test_scanned_page_is_read_by_ocr():
    document = read_page(draw_picture)

    assert flatten_text(document) == NOTICE
    assert document.parts[0].blocks[0].ocr_confidence > 0.8


def test_poster_pasted_into_a_text_page_is_read_in_order():
    def paint_page(canvas):
        draw_lines(canvas, ["Before"])
        draw_lines(canvas, ["After"], top=100)
        draw_picture(canvas)

    assert flatten_text(read_page(paint_page)) == f"Before {NOTICE} After"


def test_page_with_an_undecodable_content_stream_is_named():
    content = create_pdf(draw_lines, draw_lines)
    offset = content.rindex(b"\nstream\n") + len(b"\nstream\n")
    document = read_files("pdf", content[:offset] + b"A" * 30 + content[offset + 30 :]).document

    assert document.problems[0].message.startswith("Page 2 is blank or damaged")


@pytest.mark.parametrize(
    ("lines", "blur_radius"), [([], 8), (["See the poster"], 4)], ids=["scan", "poster"]
)
def test_illegible_picture_is_reported(lines, blur_radius):
    def paint_page(canvas):
        draw_lines(canvas, lines)
        image = create_picture().filter(ImageFilter.GaussianBlur(blur_radius))
        canvas.drawImage(ImageReader(image), 0, 100, 595, 360)

    document = read_files("pdf", create_pdf(draw_lines, paint_page)).document

    assert list_problem_codes(document) == ["poor_ocr"]


def test_each_page_has_a_jpeg_preview():
    previews = read_files("pdf", create_pdf(draw_lines, draw_lines)).previews
    image = Image.open(BytesIO(previews[1].content))

    assert [preview.page_number for preview in previews] == [1, 2]
    assert (image.format, image.size) == ("JPEG", (previews[1].width, previews[1].height))


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        (create_pdf(draw_lines)[:300], "damaged"),
        (create_pdf(draw_lines, encrypt="secret"), "password-protected"),
        (create_pdf(lambda canvas: None), "blank"),
        (create_pdf(*[draw_lines] * 51), "51 pages. The limit is 50"),
        (create_pdf(*[draw_picture] * 16), "16 scanned pages. The limit is 15"),
        (encode_image(create_picture()), "a photo, not a PDF"),
        (b"<html>Sign in</html>", "isn't a PDF"),
        (b"%PDF-" + bytes(limits.MAX_FILE_BYTES), "10 MB"),
        (b"", "empty"),
    ],
    ids=lambda value: value if isinstance(value, str) else "pdf",
)
def test_unreadable_pdf_names_the_cause(content, cause):
    with pytest.raises(UnreadableDocumentError, match=cause):
        read_files("pdf", content)
