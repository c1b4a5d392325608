from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageChops, ImageDraw, ImageFilter

from gatepost.documents.model import UnreadableDocumentError
from tests.documents.builders import (
    NOTICE,
    NOTICE_LINES,
    create_pdf,
    create_picture,
    draw_lines,
    draw_text,
    encode_image,
    flatten_text,
    list_problem_codes,
    list_texts,
    read_files,
)


def read_picture(image):
    return read_files("photo", encode_image(image)).document


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "WEBP", "TIFF"])
def test_image_format_is_read(image_format):
    document = read_files("photo", encode_image(create_picture(), image_format)).document

    assert (flatten_text(document), document.problems) == (NOTICE, ())


@pytest.fixture(scope="module", params=[8, -25, 90, 180, 270])
def rotated_photo_result(request):
    angle = request.param
    image = create_picture().rotate(angle, Image.Resampling.BICUBIC, expand=True, fillcolor="white")
    return read_files("photo", encode_image(image))


def test_rotated_photo_is_read(rotated_photo_result):
    assert flatten_text(rotated_photo_result.document) == NOTICE


def test_rotated_photo_is_previewed_upright(rotated_photo_result):
    [preview] = rotated_photo_result.previews

    assert preview.width > preview.height


@pytest.fixture(scope="module")
def exif_rotated_preview():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = encode_image(create_picture().rotate(90, expand=True), "JPEG", exif=exif)
    return Image.open(BytesIO(read_files("photo", content).previews[0].content))


def test_preview_applies_the_exif_orientation(exif_rotated_preview):
    assert exif_rotated_preview.size == create_picture().size


def test_preview_has_no_exif_data(exif_rotated_preview):
    assert dict(exif_rotated_preview.getexif()) == {}


def test_sheet_in_perspective_is_read():
    corners = (-160, -70, -30, 520, 800, 560, 900, -30)
    image = create_picture().transform(
        (1000, 700), Image.Transform.QUAD, corners, Image.Resampling.BICUBIC, fillcolor="sienna"
    )

    assert flatten_text(read_picture(image)) == NOTICE


def test_text_under_a_shadow_is_read():
    shadow = create_picture([])
    ImageDraw.Draw(shadow).ellipse((300, -100, 1000, 600), "dimgray")
    image = ImageChops.multiply(create_picture(), shadow.filter(ImageFilter.GaussianBlur(20)))

    assert flatten_text(read_picture(image)) == NOTICE


def test_light_heading_on_a_coloured_band_keeps_its_size():
    image = create_picture()
    ImageDraw.Draw(image).rectangle((0, 30, 760, 150), "darkgreen")
    draw_text(image, (60, 50), "Museum Trip", size=70, colour="white")
    heading = read_picture(image).parts[0].blocks[0]

    assert (heading.text, heading.kind) == ("Museum Trip", "heading")
    assert heading.relative_font_size == pytest.approx(2.5, abs=0.3)


@pytest.mark.parametrize(("paper_colour", "badge_colour"), [("white", "navy"), ("navy", "yellow")])
def test_price_in_the_paper_colour_on_a_badge_is_read(paper_colour, badge_colour):
    image = Image.new("RGB", (1000, 1400), paper_colour)
    draw_text(image, (200, 200), "\n".join(NOTICE_LINES), colour=badge_colour)
    ImageDraw.Draw(image).circle((500, 600), 100, badge_colour)
    draw_text(image, (425, 530), "£2", size=120, colour=paper_colour)

    assert "£2" in flatten_text(read_picture(image))


def test_transparent_background_is_treated_as_white():
    image = Image.new("RGBA", (760, 460))
    draw_text(image, (60, 200), "\n".join(NOTICE_LINES))

    assert flatten_text(read_picture(image)) == NOTICE


def test_ruled_table_is_read_by_row():
    rows = [["3 May", "Book fair"], ["4 May", "Science museum"], ["7 June", "Sports day"]]
    image = create_picture([])
    for row_index, row in enumerate(rows):
        for column_index, text in enumerate(row):
            left, top = 60 + 300 * column_index, 100 + 60 * row_index
            ImageDraw.Draw(image).rectangle((left, top, left + 300, top + 60), outline="black")
            draw_text(image, (left + 12, top + 15), text)

    assert list_texts(read_picture(image)) == ["\t".join(row) for row in rows]


def test_chat_screenshot_separates_send_times_from_event_times():
    image = Image.new("RGB", (600, 1200), "black")
    draw_text(image, (30, 15), "21:36", size=22, colour="white")
    for top, text, send_time in [
        (200, "Nisha\nThe party is on Friday", "20:05"),
        (380, "Tom\nPick up is at 15:30", "20:08"),
    ]:
        ImageDraw.Draw(image).rounded_rectangle((20, top, 500, top + 130), 16, "darkslategray")
        draw_text(image, (40, top + 15), text, colour="white")
        draw_text(image, (425, top + 98), send_time, size=19, colour="silver")

    assert list_texts(read_picture(image)) == [
        "[20:05] Nisha: The party is on Friday",
        "[20:08] Tom: Pick up is at 15:30",
    ]


def test_illegible_text_beside_legible_text_is_reported():
    image = create_picture().filter(ImageFilter.GaussianBlur(4.5))
    draw_text(image, (60, 60), "Important news for all parents")

    assert list_problem_codes(read_picture(image)) == ["poor_ocr"]


@pytest.fixture(scope="module")
def three_photo_result():
    """The second photo is blank."""
    pages = [NOTICE_LINES[:2], [], NOTICE_LINES[2:]]
    return read_files("photo", *(encode_image(create_picture(lines)) for lines in pages))


def test_photos_are_read_in_order(three_photo_result):
    assert flatten_text(three_photo_result.document) == NOTICE


def test_blank_photo_is_named(three_photo_result):
    assert [problem.message[:8] for problem in three_photo_result.document.problems] == ["Photo 2:"]


def test_each_photo_has_a_preview(three_photo_result):
    assert [preview.file_index for preview in three_photo_result.previews] == [0, 1, 2]


@pytest.mark.parametrize(
    ("contents", "cause"),
    [
        ([encode_image(create_picture(), "JPEG")[:2000]], "damaged"),
        ([encode_image(create_picture([]))], "readable text"),
        ([encode_image(Image.new("RGB", (1, 1)))], "readable text"),
        ([encode_image(Image.new("RGB", (40_000, 1)))], "readable text"),
        ([encode_image(Image.new("1", (9000, 9000)))], "64 megapixel"),
        ([create_pdf(draw_lines)], "a PDF, not a photo"),
        ([b"plain text"], "isn't a photo"),
        ([b"\xff\xd8\xff"] * 6, "between 1 and 5"),
    ],
)
def test_unreadable_photo_names_the_cause(contents, cause):
    with pytest.raises(UnreadableDocumentError, match=cause):
        read_files("photo", *contents)
