"""The result type and the page budget that the readers of all file formats share."""

from dataclasses import dataclass, field

from gatepost.documents import limits
from gatepost.documents.model import DocumentProblem, Preview, TextBlock


class PageLimitError(Exception):
    """The source's page budget is exhausted. The message is shown to the parent."""


@dataclass
class PageBudget:
    """Counts pages across all files of one source."""

    page_count: int = 0
    ocr_page_count: int = 0

    def consume_page(self) -> None:
        if self.page_count >= limits.MAX_PAGE_COUNT:
            raise PageLimitError(f"Only the first {limits.MAX_PAGE_COUNT} pages were read.")
        self.page_count += 1

    def consume_ocr_page(self) -> None:
        if self.ocr_page_count >= limits.MAX_OCR_PAGE_COUNT:
            raise PageLimitError(
                f"Only the first {limits.MAX_OCR_PAGE_COUNT} scanned pages and pictures were read."
            )
        self.ocr_page_count += 1


@dataclass(frozen=True)
class JpegImage:
    width: int
    height: int
    content: bytes


@dataclass
class FileContent:
    blocks: list[TextBlock] = field(default_factory=list)
    problems: list[DocumentProblem] = field(default_factory=list)
    page_images: list[JpegImage] = field(default_factory=list)

    def extend(self, other: "FileContent") -> None:
        self.blocks += other.blocks
        self.problems += other.problems
        self.page_images += other.page_images

    def create_previews(self, file_index: int, file_name: str) -> list[Preview]:
        return [
            Preview(file_index, file_name, page_number, image.width, image.height, image.content)
            for page_number, image in enumerate(self.page_images, start=1)
        ]

    def label_problems(self, label: str) -> list[DocumentProblem]:
        """Returns the problems with `label`, which identifies the file, before each message."""
        return [
            DocumentProblem(problem.code, f"{label}: {problem.message}")
            for problem in self.problems
        ]
