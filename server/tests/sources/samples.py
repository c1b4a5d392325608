"""Messages in each format, and the requests that submit them."""

import email.policy
from email.message import EmailMessage
from io import BytesIO
from uuid import uuid4

from PIL import Image, ImageDraw, ImageFont
from reportlab.pdfgen.canvas import Canvas
from sqlalchemy import func, select, text

SENDER = "office@school.example"
TRIP_TEXT = "Year 4 trip to the museum on Friday 12 March"
TRIP_EXTRACTION = {
    "items": [{"title": "Museum trip", "date": "2027-03-12", "source_excerpt": TRIP_TEXT}]
}


def create_pdf(content=TRIP_TEXT, **options):
    buffer = BytesIO()
    canvas = Canvas(buffer, invariant=True, **options)
    canvas.drawString(72, 720, content)
    canvas.showPage()
    canvas.save()
    return buffer.getvalue()


def create_photo(content=TRIP_TEXT):
    image = Image.new("RGB", (1800, 500), "white")
    ImageDraw.Draw(image).text((80, 200), content, "black", ImageFont.load_default(44))
    buffer = BytesIO()
    image.save(buffer, "JPEG")
    return buffer.getvalue()


def create_mail(body=TRIP_TEXT, attachments=None, **headers):
    """`attachments` maps file names to bytes. A header whose value is None is omitted."""
    defaults = {
        "From": f"Oak School <{SENDER}>",
        "Subject": "Trip letter",
        "Message_ID": f"<{uuid4()}@school.example>",
    }
    message = EmailMessage(email.policy.SMTP)
    for name, value in (defaults | headers).items():
        if value is not None:
            message[name.replace("_", "-")] = value
    message.set_content(body)
    for file_name, content in (attachments or {}).items():
        message.add_attachment(content, "application", "octet-stream", filename=file_name)
    return message.as_bytes()


def paste_text(client, content=TRIP_TEXT, **fields):
    return client.post("/sources", json={"text": content, **fields})


def upload_files(client, kind, *contents, file_name="letter", **fields):
    files = [(BytesIO(content), file_name) for content in contents]
    form = {"kind": kind, "files": files, **fields}
    return client.post("/sources", data=form, content_type="multipart/form-data")


def list_sources(client):
    return client.get("/sources").json["results"]


def get_only_source(client):
    [summary] = list_sources(client)
    return client.get(f"/sources/{summary['id']}").json


def count_rows(session, model):
    return session.scalar(select(func.count()).select_from(model))


def list_pending_queues(session):
    query = text("SELECT queue_name FROM procrastinate_jobs WHERE status = 'todo' ORDER BY id")
    return session.scalars(query).all()
