"""Reads an image file: an uploaded photo, or a picture in a mail or a Word document."""

from collections.abc import Sequence
from itertools import count

from gatepost.documents.file_content import FileContent, PageBudget, PageLimitError
from gatepost.documents.images import decode_page, encode_preview, open_image
from gatepost.documents.model import DocumentProblem, TextBlock, UnreadableDocumentError
from gatepost.documents.ocr.page import recognise_page
from gatepost.documents.text import has_date_time_or_amount

_POOR_OCR_MESSAGE = "Some of the text was hard to read. Check the details against the original."
_MIN_WIDTH_OR_HEIGHT = 300
_MIN_SHORT_SIDE = 50
_MIN_POSTER_PIXELS = 200_000
_MIN_POSTER_WORD_COUNT = 15


def read_image(content: bytes, budget: PageBudget) -> FileContent:
    """Returns no blocks for an image without text."""
    image = open_image(content)
    result = FileContent()
    for page_index in count():
        page = decode_page(image, page_index)
        if page is None:
            break
        try:
            budget.consume_ocr_page()
            budget.consume_page()
        except PageLimitError as error:
            result.problems.append(DocumentProblem("limit_exceeded", str(error)))
            break
        ocr_page = recognise_page(page)
        result.blocks += ocr_page.blocks
        result.page_images.append(encode_preview(page.rotate(ocr_page.rotation, expand=True)))
        if ocr_page.is_poor:
            result.problems.append(DocumentProblem("poor_ocr", _POOR_OCR_MESSAGE))
    return result


def is_icon(content: bytes) -> bool:
    """Tests whether the image is too small to hold a message. False if it cannot be opened."""
    try:
        size = open_image(content).size
    except UnreadableDocumentError:
        return False
    return max(size) < _MIN_WIDTH_OR_HEIGHT or min(size) < _MIN_SHORT_SIDE


def read_embedded_image(content: bytes, budget: PageBudget) -> FileContent | None:
    """Reads a picture shown within other text. Returns None for a logo or an illustration."""
    if is_icon(content):
        return None
    result = read_image(content, budget)
    width, height = open_image(content).size
    is_unread_poster = bool(result.problems) and width * height >= _MIN_POSTER_PIXELS
    return result if is_unread_poster or has_message_text(result.blocks) else None


def has_message_text(blocks: Sequence[TextBlock]) -> bool:
    """Distinguishes the text of a poster from the name and motto in a logo."""
    text = " ".join(block.text for block in blocks)
    return len(text.split()) >= _MIN_POSTER_WORD_COUNT or has_date_time_or_amount(text)
