"""Reads a .docx file: headers, paragraphs, tables, text boxes, footers and pictures."""

import re
import zipfile
import zlib
from collections.abc import Iterator
from io import BytesIO

import docx
from docx.opc.constants import RELATIONSHIP_TYPE
from docx.opc.exceptions import OpcError
from docx.opc.part import Part, XmlPart
from docx.oxml.ns import qn
from lxml.etree import LxmlError, _Element

from gatepost.documents import limits
from gatepost.documents.blocks import create_heading, create_table_row, is_layout_row, split_blocks
from gatepost.documents.file_content import FileContent, PageBudget
from gatepost.documents.file_types import detect_content_type, is_image_type
from gatepost.documents.model import DocumentProblem, TextBlock, UnreadableDocumentError
from gatepost.documents.photo import read_embedded_image
from gatepost.documents.text import format_link_suffix, normalise_text

_MAX_UNPACKED_BYTES = 60 * limits.BYTES_PER_MEGABYTE
_MAX_XML_BYTES = 10 * limits.BYTES_PER_MEGABYTE
_FORMAT_ERRORS = (
    zipfile.BadZipFile,
    zlib.error,
    OpcError,
    LxmlError,
    LookupError,
    ValueError,
    EOFError,
    RuntimeError,
    OSError,
)
# Word stores each text box twice: once as a drawing, and once in this element for older versions.
_FALLBACK_TAG = "{http://schemas.openxmlformats.org/markup-compatibility/2006}Fallback"
_IGNORED_TAGS = (_FALLBACK_TAG, qn("w:pPr"), qn("w:del"), qn("w:moveFrom"))
_TAG_TEXTS = {qn("w:tab"): "\t", qn("w:br"): "\n", qn("w:cr"): "\n", qn("w:noBreakHyphen"): "-"}


def read_word_document(content: bytes, budget: PageBudget) -> FileContent:
    try:
        _validate_archive(content)
        main_part = docx.Document(BytesIO(content)).part
    except _FORMAT_ERRORS as error:
        raise UnreadableDocumentError(
            "This Word document is damaged and can't be opened."
        ) from error
    headers = _list_related_parts(main_part, RELATIONSHIP_TYPE.HEADER)
    footers = _list_related_parts(main_part, RELATIONSHIP_TYPE.FOOTER)
    result = FileContent()
    for part in (*headers, main_part, *footers):
        if isinstance(part, XmlPart):
            result.blocks += _read_blocks(part.element, part)
    for part in _list_related_parts(main_part, RELATIONSHIP_TYPE.IMAGE):
        result.extend(_read_picture(part.blob, budget))
    if not result.blocks and not result.problems:
        raise UnreadableDocumentError("This Word document is blank.")
    return result


def _validate_archive(content: bytes) -> None:
    with zipfile.ZipFile(BytesIO(content)) as archive:
        entries = archive.infolist()
        xml_size = sum(entry.file_size for entry in entries if entry.filename.endswith(".xml"))
        unpacked_size = sum(entry.file_size for entry in entries)
        if xml_size > _MAX_XML_BYTES or unpacked_size > _MAX_UNPACKED_BYTES:
            raise UnreadableDocumentError("This Word document is too large once unpacked.")
        # testzip streams each entry, so it detects an understated size in bounded memory.
        if archive.testzip() is not None:
            raise zipfile.BadZipFile("entry failed its CRC check")


def _list_related_parts(part: Part, relationship_type: str) -> list[Part]:
    return [
        relationship.target_part
        for relationship in part.rels.values()
        if relationship.reltype == relationship_type and not relationship.is_external
    ]


def _read_picture(content: bytes, budget: PageBudget) -> FileContent:
    # Other formats, such as WMF and SVG, are clip art.
    if not is_image_type(detect_content_type(content)):
        return FileContent()
    try:
        return read_embedded_image(content, budget) or FileContent()
    except UnreadableDocumentError as error:
        return FileContent(problems=[DocumentProblem("unread_attachment", str(error))])


def _find_outermost(element: _Element, *tags: str) -> Iterator[_Element]:
    """Yields descendants with one of `tags`, looking through wrappers such as content controls."""
    for child in element:
        if child.tag in tags:
            yield child
        elif child.tag not in (*_IGNORED_TAGS, qn("w:txbxContent")):
            yield from _find_outermost(child, *tags)


def _read_blocks(container: _Element, part: Part) -> Iterator[TextBlock]:
    for element in _find_outermost(container, qn("w:p"), qn("w:tbl")):
        if element.tag == qn("w:tbl"):
            yield from _read_table(element, part)
            continue
        yield from _read_paragraph(element, part)
        for text_box in _find_outermost(element, qn("w:txbxContent")):
            yield from _read_blocks(text_box, part)


def _read_paragraph(paragraph: _Element, part: Part) -> list[TextBlock]:
    text = normalise_text(_read_text(paragraph, part)).strip()
    style = paragraph.find(f"{qn('w:pPr')}/{qn('w:pStyle')}")
    style_id = "" if style is None else style.get(qn("w:val"), "")
    if text and style_id.startswith(("Heading", "Title")):
        return [create_heading(text)]
    is_numbered = paragraph.find(f"{qn('w:pPr')}/{qn('w:numPr')}") is not None
    marker = "• " if text and (is_numbered or style_id.startswith("ListBullet")) else ""
    return split_blocks(marker + re.sub(r"\t+", "\t", text))


def _read_text(container: _Element, part: Part) -> str:
    fragments = []
    for element in _find_outermost(container, qn("w:t"), qn("w:hyperlink"), *_TAG_TEXTS):
        if element.tag == qn("w:hyperlink"):
            label = _read_text(element, part)
            relationship = part.rels.get(element.get(qn("r:id"), ""))
            url = relationship.target_ref if relationship else ""
            fragments.append(label + format_link_suffix(label, url))
        else:
            fragments.append(_TAG_TEXTS.get(element.tag, element.text or ""))
    return "".join(fragments)


def _read_table(table: _Element, part: Part) -> Iterator[TextBlock]:
    previous_texts: list[str] = []
    for row in _find_outermost(table, qn("w:tr")):
        cells = list(_find_outermost(row, qn("w:tc")))
        cell_blocks = [list(_read_blocks(cell, part)) for cell in cells]
        texts = [" ".join(block.text for block in blocks) for blocks in cell_blocks]
        if is_layout_row(texts) or any("\t" in text for text in texts):
            yield from (block for blocks in cell_blocks for block in blocks)
            continue
        for index, cell in enumerate(cells[: len(previous_texts)]):
            if cell.find(f"{qn('w:tcPr')}/{qn('w:vMerge')}") is not None:
                texts[index] = texts[index] or previous_texts[index]
        if any(texts):
            yield create_table_row(texts)
        previous_texts = texts
