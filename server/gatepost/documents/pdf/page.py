"""Copies what is needed from one PDF page out of PDFium, so other threads can process it."""

import ctypes
import math
from collections.abc import Sequence
from contextlib import closing
from dataclasses import dataclass, replace

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_raw
from PIL import Image

from gatepost.documents.file_content import PageLimitError
from gatepost.documents.layout.geometry import Box, Word
from gatepost.documents.pdf.strikes import mark_struck_words
from gatepost.documents.pdf.text_layer import convert_box, extract_words, measure_text_rotation
from gatepost.documents.text import format_link_suffix, normalise_line

# An A4 page is rendered at about 140 dpi, or 200 dpi if it has no text layer.
_TEXT_PAGE_PIXELS = 1_900_000
_SCANNED_PAGE_PIXELS = 3_900_000
_MAX_SIDE_LENGTH = 8000
_MAX_PAGE_CHARACTERS = 30_000
_MIN_PICTURE_AREA_SHARE = 0.05
_MIN_SCAN_AREA_SHARE = 0.7
_MIN_TEXT_WORD_COUNT = 15
_MAX_URL_BYTES = 2048

_Link = tuple[tuple[float, float, float, float], str]


@dataclass(frozen=True)
class RenderedPage:
    image: Image.Image
    words: list[Word]
    # The areas that need OCR: pictures without text on top, or the whole of a scanned page.
    picture_boxes: list[Box]
    is_scanned: bool
    has_struck_text: bool = False


def render_page(document: pdfium.PdfDocument, page_index: int) -> RenderedPage:
    with closing(document[page_index]) as page:
        links = _list_links(document, page)
        # Flattening moves form fields and typed annotations into the text layer of the next load.
        if pdfium_raw.FPDFPage_GetAnnotCount(page) > len(links):
            pdfium_raw.FPDFPage_Flatten(page, pdfium_raw.FLAT_NORMALDISPLAY)
    with closing(document[page_index]) as page:
        # PDFium skips a content stream that it cannot decode, and reports no error.
        if not pdfium_raw.FPDFPage_CountObjects(page):
            raise pdfium.PdfiumError(f"page at page_index={page_index} has no objects")
        text_page = page.get_textpage()
        if text_page.count_chars() > _MAX_PAGE_CHARACTERS:
            raise PageLimitError(
                f"Reading stopped at page {page_index + 1}, which has more than "
                f"{_MAX_PAGE_CHARACTERS:,} characters."
            )
        if (rotation := measure_text_rotation(text_page)) not in (None, page.get_rotation()):
            page.set_rotation(rotation)
            text_page = page.get_textpage()
        scale = _get_scale(
            page, _TEXT_PAGE_PIXELS if text_page.count_chars() else _SCANNED_PAGE_PIXELS
        )
        bitmap = page.render(scale=scale, rev_byteorder=True)
        converter = bitmap.get_posconv(page)
        words = extract_words(text_page, converter, scale)
        for bounds, url in links:
            _append_link(words, convert_box(bounds, converter), url)
        image_boxes = _list_object_boxes(page, pdfium_raw.FPDF_PAGEOBJ_IMAGE, converter)
        path_boxes = _list_object_boxes(page, pdfium_raw.FPDF_PAGEOBJ_PATH, converter)
        marked_words = mark_struck_words(words, path_boxes)
        rendered_page = _classify_page(bitmap.to_pil().convert("RGB"), marked_words, image_boxes)
        return replace(rendered_page, has_struck_text=marked_words != words)


def _get_scale(page: pdfium.PdfPage, pixel_count: int) -> float:
    width, height = (max(float(length), 1) for length in page.get_size())
    return min(math.sqrt(pixel_count / (width * height)), _MAX_SIDE_LENGTH / max(width, height))


def _classify_page(
    image: Image.Image, words: list[Word], image_boxes: Sequence[Box]
) -> RenderedPage:
    page_box = Box(0, 0, image.width, image.height)
    words = [word for word in words if page_box.contains_centre(word.box)]
    visible_boxes = [page_box.intersect(box) for box in image_boxes]
    is_covered = sum(box.area for box in visible_boxes) >= _MIN_SCAN_AREA_SHARE * page_box.area
    if not words and image.getcolors(maxcolors=1):
        return RenderedPage(image, [], [], is_scanned=False)
    if not words or (is_covered and len(words) < _MIN_TEXT_WORD_COUNT):
        return RenderedPage(image, words, [page_box], is_scanned=True)
    picture_boxes: list[Box] = []
    for box in sorted(visible_boxes, key=lambda box: -box.area):
        if (
            box.area >= _MIN_PICTURE_AREA_SHARE * page_box.area
            and sum(box.contains_centre(word.box) for word in words) < _MIN_TEXT_WORD_COUNT
            and not any(larger_box.contains_centre(box) for larger_box in picture_boxes)
        ):
            picture_boxes.append(box)
    return RenderedPage(image, words, picture_boxes, is_scanned=False)


def _list_object_boxes(
    page: pdfium.PdfPage, object_type: int, converter: pdfium.PdfPosConv
) -> list[Box]:
    boxes = []
    for page_object in page.get_objects(filter=[object_type]):
        bounds, container = page_object.get_bounds(), page_object.container
        # The bounds of an object inside a form are relative to that form.
        while container is not None:
            bounds, container = container.get_matrix().on_rect(*bounds), container.container
        boxes.append(convert_box(bounds, converter))
    return boxes


def _list_links(document: pdfium.PdfDocument, page: pdfium.PdfPage) -> list[_Link]:
    links: list[_Link] = []
    position, link, rectangle = ctypes.c_int(), pdfium_raw.FPDF_LINK(), pdfium_raw.FS_RECTF()
    while pdfium_raw.FPDFLink_Enumerate(page, position, link):
        url = ctypes.create_string_buffer(_MAX_URL_BYTES)
        if action := pdfium_raw.FPDFLink_GetAction(link):
            pdfium_raw.FPDFAction_GetURIPath(document, action, url, len(url))
        pdfium_raw.FPDFLink_GetAnnotRect(link, rectangle)
        bounds = (rectangle.left, rectangle.bottom, rectangle.right, rectangle.top)
        links.append((bounds, normalise_line(url.value.decode(errors="replace"))))
    return links


def _append_link(words: list[Word], box: Box, url: str) -> None:
    indexes = [index for index, word in enumerate(words) if box.contains_centre(word.box)]
    if indexes:
        suffix = format_link_suffix("".join(words[index].text for index in indexes), url)
        words[indexes[-1]] = replace(words[indexes[-1]], text=words[indexes[-1]].text + suffix)
