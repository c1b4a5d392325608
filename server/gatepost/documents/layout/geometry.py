"""Positioned text. Coordinates are pixels from the top left corner of the page image."""

import statistics
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import NamedTuple

from gatepost.documents.model import TextBlock


class Box(NamedTuple):
    left: float
    top: float
    right: float
    bottom: float

    @property
    def width(self) -> float:
        return self.right - self.left

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def area(self) -> float:
        return self.width * self.height

    @property
    def centre_y(self) -> float:
        return (self.top + self.bottom) / 2

    def contains_centre(self, other: "Box") -> bool:
        return (
            self.left <= (other.left + other.right) / 2 <= self.right
            and self.top <= other.centre_y <= self.bottom
        )

    def intersect(self, other: "Box") -> "Box":
        left, top = max(self.left, other.left), max(self.top, other.top)
        right, bottom = min(self.right, other.right), min(self.bottom, other.bottom)
        return Box(left, top, max(left, right), max(top, bottom))

    def measure_horizontal_overlap(self, other: "Box") -> float:
        return min(self.right, other.right) - max(self.left, other.left)

    def measure_vertical_overlap(self, other: "Box") -> float:
        return min(self.bottom, other.bottom) - max(self.top, other.top)


@dataclass(frozen=True)
class Word:
    text: str
    box: Box
    font_size: float
    is_bold: bool = False
    # From 0 to 1. None when the word did not come from OCR.
    confidence: float | None = None


@dataclass(frozen=True)
class Line:
    """Words that share a baseline, from left to right."""

    words: tuple[Word, ...]

    @cached_property
    def box(self) -> Box:
        return merge_boxes(word.box for word in self.words)

    @cached_property
    def text(self) -> str:
        return " ".join(word.text for word in self.words)

    @cached_property
    def font_size(self) -> float:
        return get_median_font_size(self.words)

    @property
    def is_bold(self) -> bool:
        return all(word.is_bold for word in self.words)


@dataclass(frozen=True)
class Region:
    """A table, frame or picture whose content is already in reading order."""

    box: Box
    blocks: tuple[TextBlock, ...]


Element = Line | Region


def create_text_box(left: float, right: float, baseline: float, font_size: float) -> Box:
    """Returns a box that does not overlap the next line's, even when lines are set solid."""
    return Box(left, baseline - 0.72 * font_size, right, baseline + 0.08 * font_size)


def merge_boxes(boxes: Iterable[Box]) -> Box:
    lefts, tops, rights, bottoms = zip(*boxes, strict=True)
    return Box(min(lefts), min(tops), max(rights), max(bottoms))


def list_words(elements: Iterable[Element]) -> list[Word]:
    return [word for element in elements if isinstance(element, Line) for word in element.words]


def get_median_font_size(words: Sequence[Word]) -> float:
    return statistics.median(word.font_size for word in words) if words else 1.0


def get_mean_confidence(words: Iterable[Word]) -> float | None:
    confidences = [word.confidence for word in words if word.confidence is not None]
    return round(statistics.fmean(confidences), 3) if confidences else None
