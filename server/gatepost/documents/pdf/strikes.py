"""Finds struck-out words. A PDF draws the stroke as a path, apart from the text."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import groupby

from gatepost.documents.layout.geometry import Box, Line, Word, merge_boxes
from gatepost.documents.layout.lines import group_lines
from gatepost.documents.text import format_struck_text

_MIN_STROKE_ASPECT_RATIO = 2
# In pixels. Skipping smaller paths keeps a page of vector art fast.
_MIN_STROKE_WIDTH = 8
# In multiples of the font size.
_MAX_STROKE_HEIGHT = 0.3
_MAX_CENTRE_OFFSET = 0.2
_MAX_OVERHANG = 2
# Narrower than the padding between two table cells.
_MAX_WORD_GAP = 0.5


def mark_struck_words(words: Sequence[Word], path_boxes: Sequence[Box]) -> list[Word]:
    """Returns `words` with each run of struck words on a line as one word, "(was 5 June)"."""
    strokes = filter(_is_horizontal_stroke, path_boxes)
    struck_words = {word for stroke in strokes for word in _list_struck_words(words, stroke)}
    marked_words: list[Word] = []
    for is_struck, group in groupby(words, key=lambda word: word in struck_words):
        run = list(group)
        if is_struck:
            run = [_create_struck_word(line) for line in group_lines(run, _MAX_WORD_GAP)]
        marked_words += run
    return marked_words


def _is_horizontal_stroke(box: Box) -> bool:
    return box.width >= max(_MIN_STROKE_WIDTH, _MIN_STROKE_ASPECT_RATIO * box.height)


def _list_struck_words(words: Sequence[Word], stroke: Box) -> list[Word]:
    """A path that is much longer than the words on it is a dividing line with a label."""
    crossed_words = [word for word in words if _is_crossed(word, stroke)]
    if not crossed_words:
        return []
    overhang = stroke.width - merge_boxes(word.box for word in crossed_words).width
    return crossed_words if overhang <= _MAX_OVERHANG * crossed_words[0].font_size else []


def _is_crossed(word: Word, stroke: Box) -> bool:
    return (
        abs(stroke.centre_y - word.box.centre_y) < _MAX_CENTRE_OFFSET * word.font_size
        and stroke.height < _MAX_STROKE_HEIGHT * word.font_size
        and stroke.measure_horizontal_overlap(word.box) > word.box.width / 3
    )


def _create_struck_word(line: Line) -> Word:
    return replace(line.words[0], text=format_struck_text(line.text), box=line.box)
