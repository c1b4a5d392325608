"""Builds small mails, PDFs and pictures, and reads them."""

from email.message import EmailMessage
from io import BytesIO

from PIL import Image, ImageDraw, ImageFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas

from gatepost.documents.model import InputFile
from gatepost.documents.reader import read_document

NOTICE_LINES = (
    "The museum trip is on Friday 12 March.",
    "Please pay £8.50 before Monday 8 March.",
    "The coach leaves school at 9.15am.",
)
NOTICE = " ".join(NOTICE_LINES)
_FONT_PATH = TTFont("Vera", "Vera.ttf").face.filename


def read_files(kind, *contents, time_zone="Europe/London"):
    return read_document(kind, [InputFile("upload", content) for content in contents], time_zone)


def read_mail(mail):
    return read_files("email", bytes(mail)).document


def read_html(html):
    return list_texts(read_mail(create_mail(html, subtype="html")))


def list_texts(document):
    return [block.text for part in document.parts for block in part.blocks]


def flatten_text(document):
    return " ".join(document.join_text().split())


def list_problem_codes(document):
    return [problem.code for problem in document.problems]


def create_mail(body="", subject="Museum trip", sender="Sam Lee <sam@home.example>", **options):
    mail = EmailMessage()
    mail["From"] = sender
    mail["Subject"] = subject
    mail["Date"] = "Fri, 05 Mar 2027 20:00:00 +0000"
    mail["Message-ID"] = "<outer@home.example>"
    mail.set_content(body, **options)
    return mail


def attach_file(mail, file_name, content):
    mail.add_attachment(content, "application", "octet-stream", filename=file_name)
    return mail


def create_table(*rows):
    return "<table>" + "".join("<tr><td>" + "<td>".join(row) for row in rows) + "</table>"


def create_pdf(*page_painters, **options):
    """Each of `page_painters` draws one A4 page on a ReportLab canvas."""
    output = BytesIO()
    canvas = Canvas(output, **options)
    for paint_page in page_painters:
        paint_page(canvas)
        canvas.showPage()
    canvas.save()
    return output.getvalue()


def draw_lines(canvas, lines=NOTICE_LINES, left=60, top=760):
    for index, line in enumerate(lines):
        canvas.drawString(left, top - 15 * index, line)


def draw_text(image, position, text, size=28, colour="black"):
    font = ImageFont.truetype(_FONT_PATH, size)
    ImageDraw.Draw(image).text(position, text, colour, font, spacing=size // 3)


def create_picture(lines=NOTICE_LINES, background="white", colour="black"):
    image = Image.new("RGB", (760, 460), background)
    draw_text(image, (60, 200), "\n".join(lines), colour=colour)
    return image


def encode_image(image, image_format="PNG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()
