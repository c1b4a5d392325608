"""Reads a PDF's text layer, and its scanned pages and pictures by OCR."""

from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import closing

import numpy as np
import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_raw

from gatepost.documents import limits
from gatepost.documents.file_content import FileContent, PageBudget, PageLimitError
from gatepost.documents.images import encode_preview
from gatepost.documents.layout.geometry import Region
from gatepost.documents.layout.page import arrange_page
from gatepost.documents.layout.paragraphs import join_split_paragraphs
from gatepost.documents.model import DocumentProblem, UnreadableDocumentError
from gatepost.documents.ocr.page import recognise_page
from gatepost.documents.pdf.page import RenderedPage, render_page
from gatepost.documents.photo import has_message_text

_DAMAGED_MESSAGE = "This PDF is damaged and can't be opened. Try downloading it again."
_ENCRYPTED_MESSAGE = (
    "This PDF is password-protected. Open it, then add a screenshot or paste the text."
)
_BLANK_MESSAGE = "This PDF is blank, or has no readable text."
_MAX_PENDING_PAGE_COUNT = 2 * limits.OCR_THREAD_COUNT


def read_pdf(content: bytes, budget: PageBudget, should_refuse_excess: bool = False) -> FileContent:
    """Reads pages until `budget` is spent. `should_refuse_excess` refuses a long PDF instead."""
    with closing(_open_document(content)) as document:
        if should_refuse_excess:
            _validate_page_counts(document)
        result = _read_pages(document, budget)
    if not result.blocks:
        messages = [problem.message for problem in result.problems if problem.code != "poor_ocr"]
        raise UnreadableDocumentError(messages[0] if messages else _BLANK_MESSAGE)
    return result


def _open_document(content: bytes) -> pdfium.PdfDocument:
    try:
        return pdfium.PdfDocument(content)
    except pdfium.PdfiumError as error:
        is_encrypted = error.err_code in (
            pdfium_raw.FPDF_ERR_PASSWORD,
            pdfium_raw.FPDF_ERR_SECURITY,
        )
        raise UnreadableDocumentError(
            _ENCRYPTED_MESSAGE if is_encrypted else _DAMAGED_MESSAGE
        ) from error


def _validate_page_counts(document: pdfium.PdfDocument) -> None:
    if len(document) > limits.MAX_PAGE_COUNT:
        raise UnreadableDocumentError(
            f"This PDF has {len(document)} pages. The limit is {limits.MAX_PAGE_COUNT}."
        )
    if len(document) <= limits.MAX_OCR_PAGE_COUNT:
        return
    scanned_count = sum(_is_image_only(document, index) for index in range(len(document)))
    if scanned_count > limits.MAX_OCR_PAGE_COUNT:
        raise UnreadableDocumentError(
            f"This PDF has {scanned_count} scanned pages. The limit is {limits.MAX_OCR_PAGE_COUNT}."
        )


def _is_image_only(document: pdfium.PdfDocument, page_index: int) -> bool:
    try:
        with closing(document[page_index]) as page:
            return {item.type for item in page.get_objects()} == {pdfium_raw.FPDF_PAGEOBJ_IMAGE}
    except pdfium.PdfiumError:
        # _read_pages reports the damaged page.
        return False


def _read_pages(document: pdfium.PdfDocument, budget: PageBudget) -> FileContent:
    """Calls PDFium on this thread only, and does layout and OCR on a thread pool."""
    result = FileContent()
    futures: list[Future[FileContent]] = []
    with ThreadPoolExecutor(limits.OCR_THREAD_COUNT) as executor:
        for page_index in range(len(document)):
            try:
                budget.consume_page()
                page = render_page(document, page_index)
            except PageLimitError as error:
                result.problems.append(DocumentProblem("limit_exceeded", str(error)))
                break
            except pdfium.PdfiumError:
                message = f"Page {page_index + 1} is blank or damaged, so it wasn't read."
                result.problems.append(DocumentProblem("unread_attachment", message))
                continue
            result.problems += _reserve_ocr(page, budget)
            futures.append(executor.submit(_read_page, page, page_index + 1))
            # Waiting bounds the count of page images in memory.
            if len(futures) > _MAX_PENDING_PAGE_COUNT:
                futures[-_MAX_PENDING_PAGE_COUNT].result()
    for future in futures:
        result.extend(future.result())
    result.blocks = join_split_paragraphs(result.blocks)
    return result


def _reserve_ocr(page: RenderedPage, budget: PageBudget) -> list[DocumentProblem]:
    """Past the OCR limit, removes the pictures from `page` and returns the problem."""
    try:
        if page.picture_boxes:
            budget.consume_ocr_page()
    except PageLimitError as error:
        page.picture_boxes.clear()
        return [DocumentProblem("limit_exceeded", str(error))]
    return []


def _read_page(page: RenderedPage, page_number: int) -> FileContent:
    result = FileContent()
    if page.has_struck_text:
        message = (
            f"Page {page_number} has crossed-out text. Check the details against the original."
        )
        result.problems.append(DocumentProblem("poor_ocr", message))
    words, regions, preview = page.words, [], page.image
    for box in page.picture_boxes:
        ocr_page = recognise_page(page.image.crop(box))
        if ocr_page.is_poor or (page.is_scanned and not ocr_page.blocks and not words):
            message = (
                f"Page {page_number} was hard to read. Check the details against the original."
            )
            result.problems.append(DocumentProblem("poor_ocr", message))
        if page.is_scanned:
            preview = page.image.rotate(ocr_page.rotation, expand=True)
        elif not has_message_text(ocr_page.blocks):
            continue
        # OCR also sees the text layer. Prefer that exact text unless the picture adds to it.
        outer_words = [word for word in words if not box.contains_centre(word.box)]
        ocr_word_count = sum(len(block.text.split()) for block in ocr_page.blocks)
        if ocr_word_count > len(words) - len(outer_words):
            words = outer_words
            regions.append(Region(box, tuple(ocr_page.blocks)))
    result.blocks = arrange_page(words, np.asarray(page.image.convert("L")), regions)
    result.page_images.append(encode_preview(preview))
    return result
