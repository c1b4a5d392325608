"""Reads a .docx file: headers, paragraphs, tables, text boxes, notes, footers and pictures."""

import re
import zipfile
import zlib
from collections.abc import Iterator
from io import BytesIO
from itertools import groupby

import docx
from docx.opc.constants import RELATIONSHIP_TYPE
from docx.opc.exceptions import OpcError
from docx.opc.part import Part
from docx.oxml import parse_xml
from docx.oxml.ns import qn
from lxml.etree import LxmlError, _Element

from gatepost.documents import limits
from gatepost.documents.blocks import create_heading, create_table_row, is_layout_row, split_blocks
from gatepost.documents.file_content import FileContent, PageBudget
from gatepost.documents.file_types import detect_content_type, is_image_type
from gatepost.documents.model import DocumentProblem, TextBlock, UnreadableDocumentError
from gatepost.documents.photo import read_embedded_image
from gatepost.documents.text import format_link_suffix, format_struck_text, normalise_text

_MAX_UNPACKED_BYTES = 60 * limits.BYTES_PER_MEGABYTE
_MAX_XML_BYTES = 10 * limits.BYTES_PER_MEGABYTE
_MAX_COLUMN_COUNT = 63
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
        text_roots = [(parse_xml(part.blob), part) for part in _list_text_parts(main_part)]
    except _FORMAT_ERRORS as error:
        raise UnreadableDocumentError(
            "This Word document is damaged and can't be opened."
        ) from error
    result = FileContent()
    for root, part in text_roots:
        result.blocks += _read_blocks(root, part)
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


def _list_text_parts(main_part: Part) -> list[Part]:
    return [
        *_list_related_parts(main_part, RELATIONSHIP_TYPE.HEADER),
        main_part,
        *_list_related_parts(main_part, RELATIONSHIP_TYPE.FOOTNOTES),
        *_list_related_parts(main_part, RELATIONSHIP_TYPE.ENDNOTES),
        *_list_related_parts(main_part, RELATIONSHIP_TYPE.FOOTER),
    ]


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
    elements = _find_outermost(container, qn("w:r"), qn("w:hyperlink"))
    for is_struck, group in groupby(elements, key=_is_struck):
        text = "".join(_read_run(element, part) for element in group)
        fragments.append(format_struck_text(text) if is_struck else text)
    return "".join(fragments)


def _read_run(run: _Element, part: Part) -> str:
    if run.tag == qn("w:hyperlink"):
        label = _read_text(run, part)
        relationship = part.rels.get(run.get(qn("r:id"), ""))
        return label + format_link_suffix(label, relationship.target_ref if relationship else "")
    if _has_style(run, "w:vanish"):
        return ""
    elements = _find_outermost(run, qn("w:t"), *_TAG_TEXTS)
    return "".join(_TAG_TEXTS.get(element.tag, element.text or "") for element in elements)


def _is_struck(run: _Element) -> bool:
    return _has_style(run, "w:strike") or _has_style(run, "w:dstrike")


def _has_style(run: _Element, property_name: str) -> bool:
    toggle = run.find(f"{qn('w:rPr')}/{qn(property_name)}")
    return toggle is not None and toggle.get(qn("w:val")) not in ("0", "false", "off")


def _read_table(table: _Element, part: Part) -> Iterator[TextBlock]:
    previous_texts: list[str] = []
    for row in _find_outermost(table, qn("w:tr")):
        cells = list(_find_outermost(row, qn("w:tc")))
        cell_blocks = [list(_read_blocks(cell, part)) for cell in cells]
        texts = [" ".join(block.text for block in blocks) for blocks in cell_blocks]
        if is_layout_row(texts) or any("\t" in text for text in texts):
            yield from (block for blocks in cell_blocks for block in blocks)
            continue
        texts = _expand_merged_cells(cells, texts, previous_texts)
        if any(texts):
            yield create_table_row(texts)
        previous_texts = texts


def _expand_merged_cells(
    cells: list[_Element], texts: list[str], previous_row: list[str]
) -> list[str]:
    """A merged cell appears in each of its rows, but only in the first of its columns."""
    row: list[str] = []
    for cell, text in zip(cells, texts, strict=True):
        is_merged_down = cell.find(f"{qn('w:tcPr')}/{qn('w:vMerge')}") is not None
        is_continuation = is_merged_down and not text and len(row) < len(previous_row)
        row.append(previous_row[len(row)] if is_continuation else text)
        row += [""] * (_get_column_span(cell) - 1)
    return row


def _get_column_span(cell: _Element) -> int:
    span = cell.find(f"{qn('w:tcPr')}/{qn('w:gridSpan')}")
    return 1 if span is None else min(int(span.get(qn("w:val"), "1")), _MAX_COLUMN_COUNT)
