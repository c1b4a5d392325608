"""Converts a source's files to a Document in this process. Workers use `isolation` instead."""

from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from zoneinfo import ZoneInfo

import cv2

from gatepost.documents import limits
from gatepost.documents.file_content import FileContent, PageBudget
from gatepost.documents.file_types import validate_files
from gatepost.documents.layout.paragraphs import join_split_paragraphs
from gatepost.documents.mail.reader import read_mail
from gatepost.documents.model import (
    Document,
    DocumentPart,
    DocumentProblem,
    InputFile,
    Preview,
    ReadResult,
    SourceKind,
    TextBlock,
    UnreadableDocumentError,
)
from gatepost.documents.pdf.reader import read_pdf
from gatepost.documents.photo import read_image
from gatepost.documents.planners import transpose_planners

_NO_TEXT_PROBLEM = DocumentProblem(
    "poor_ocr", "We couldn't find any readable text. Try a sharper, closer photo in good light."
)
_LENGTH_PROBLEM = DocumentProblem(
    "limit_exceeded", f"Only the first {limits.MAX_SOURCE_CHARACTERS:,} characters were read."
)

# Pages are already read in parallel, and OpenCV's own thread pool does not survive a fork.
cv2.setNumThreads(0)


def read_document(kind: SourceKind, files: Sequence[InputFile], time_zone: str) -> ReadResult:
    """Raises UnreadableDocumentError if `files` yield nothing. Not thread-safe."""
    validate_files(kind, files)
    if kind == "email":
        result = read_mail(files[0].content, ZoneInfo(time_zone))
    elif kind == "pdf":
        result = _read_uploaded_pdf(files[0])
    else:
        result = _read_photos(files)
    return replace(result, document=_finalise_document(result.document))


def _read_uploaded_pdf(file: InputFile) -> ReadResult:
    content = read_pdf(file.content, PageBudget(), should_refuse_excess=True)
    part = DocumentPart(tuple(content.blocks), file.file_name)
    document = Document((part,), problems=tuple(content.problems))
    return ReadResult(document, previews=tuple(content.create_previews(0, file.file_name)))


def _read_photos(files: Sequence[InputFile]) -> ReadResult:
    """Reads the photos as the pages of one part. Fails only if none of them is readable."""
    budget = PageBudget()
    with ThreadPoolExecutor(limits.OCR_THREAD_COUNT) as executor:
        contents = list(executor.map(lambda file: _read_photo(file, budget), files))
    blocks: list[TextBlock] = []
    problems: list[DocumentProblem] = []
    previews: list[Preview] = []
    for index, (file, content) in enumerate(zip(files, contents, strict=True)):
        blocks += content.blocks
        labelled_problems = content.label_problems(f"Photo {index + 1}")
        problems += labelled_problems if len(files) > 1 else content.problems
        previews += content.create_previews(index, file.file_name)
    if not blocks:
        raise UnreadableDocumentError(contents[0].problems[0].message)
    part = DocumentPart(tuple(join_split_paragraphs(blocks)))
    return ReadResult(Document((part,), problems=tuple(problems)), previews=tuple(previews))


def _read_photo(file: InputFile, budget: PageBudget) -> FileContent:
    try:
        content = read_image(file.content, budget)
    except UnreadableDocumentError as error:
        return FileContent(problems=[DocumentProblem("unread_attachment", str(error))])
    return content if content.blocks else replace(content, problems=[_NO_TEXT_PROBLEM])


def _finalise_document(document: Document) -> Document:
    """Transposes planners, applies the character limit and removes duplicate problems."""
    parts = []
    remaining_length = limits.MAX_SOURCE_CHARACTERS
    problems = dict.fromkeys(document.problems)
    for part in document.parts:
        blocks = []
        for block in transpose_planners(part.blocks):
            if len(block.text) > remaining_length:
                problems[_LENGTH_PROBLEM] = None
            if remaining_length > 0:
                blocks.append(replace(block, text=block.text[:remaining_length]))
            remaining_length -= len(block.text) + len("\n\n")
        if blocks:
            parts.append(replace(part, blocks=tuple(blocks)))
    return replace(document, parts=tuple(parts), problems=tuple(problems))
