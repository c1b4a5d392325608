"""Rewrites a chat screenshot as "[20:11] Name: text", so send times are not read as events."""

import math
import re
from bisect import bisect
from collections.abc import Sequence
from itertools import accumulate, pairwise

from gatepost.documents.layout.geometry import (
    Line,
    Word,
    get_mean_confidence,
    get_median_font_size,
    list_words,
)
from gatepost.documents.layout.lines import group_lines
from gatepost.documents.layout.paragraphs import build_paragraphs
from gatepost.documents.model import TextBlock
from gatepost.documents.text import can_continue_line, has_date_time_or_amount, is_mid_sentence

_MIN_SCREEN_ASPECT_RATIO = 1.7
# In multiples of the image width.
_STATUS_BAR_HEIGHT = 0.12
# In multiples of the body font size.
_MAX_TIMESTAMP_CHARACTER_WIDTH = 0.44
_MAX_LINE_GAP = 1.1
# The small colon is often misread, and read receipts become up to two arbitrary characters.
_TIMESTAMP = re.compile(r"(?:^| )(\d\d?[:.-]?\d\d(?: ?[ap]m)?)(?: ?[^\d\s.]{1,2})?$", re.IGNORECASE)
_CLOCK_TIME = re.compile(r"(?:[01]?\d|2[0-3]):[0-5]\d")
_SENDER_NAME = re.compile(
    r"[~-]? ?((?:[A-Z][\w'’.-]* ?){1,3}(?:\(.*\))?)(?: ?\+[\d ]+)?|(\+[\d ]+)"
)


def remove_status_bar(words: Sequence[Word], width: int, height: int) -> list[Word]:
    """Removes the clock and battery level at the top of a phone screenshot."""
    bar_words = [word for word in words if word.box.bottom < _STATUS_BAR_HEIGHT * width]
    remainder, clock_count = re.subn(
        r"\b\d\d?:\d\d\b", "", " ".join(word.text for word in bar_words)
    )
    is_status_bar = (
        clock_count == 1 and len(remainder) < 25 and not has_date_time_or_amount(remainder)
    )
    if height < _MIN_SCREEN_ASPECT_RATIO * width or not is_status_bar:
        return list(words)
    return [word for word in words if word not in bar_words]


def read_chat(words: Sequence[Word]) -> list[TextBlock] | None:
    """Returns one block per message, or None if most trailing times are not small timestamps."""
    lines = group_lines(words, max_gap=math.inf)
    font_size = get_median_font_size(words)
    split_lines = [_split_timestamp(line, font_size) for line in lines]
    timestamps = [timestamp for _, timestamp in split_lines if timestamp]
    trailing_time_count = sum(bool(_TIMESTAMP.search(line.text)) for line in lines)
    if len(timestamps) < trailing_time_count / 2 or not any(map(_CLOCK_TIME.match, timestamps)):
        return None
    blocks: list[TextBlock] = []
    pending_lines: list[Line] = []
    for text_words, timestamp in split_lines:
        if text_words:
            pending_lines.append(Line(text_words))
        if timestamp and pending_lines:
            blocks += _create_message_blocks(pending_lines, timestamp, font_size)
            pending_lines = []
    return blocks + build_paragraphs(list_words(pending_lines), font_size)


def remove_timestamps(lines: Sequence[Line]) -> list[Line]:
    font_size = get_median_font_size(list_words(lines))
    return [Line(words) for line in lines if (words := _split_timestamp(line, font_size)[0])]


def _split_timestamp(line: Line, font_size: float) -> tuple[tuple[Word, ...], str | None]:
    """A timestamp is set in smaller type than a time within the message."""
    match = _TIMESTAMP.search(line.text)
    if match and not is_mid_sentence(line.text[: match.start()], match[1]):
        end_offsets = accumulate(len(word.text) + 1 for word in line.words)
        index = bisect(list(end_offsets), match.start(1))
        word = line.words[index]
        if word.box.width / len(word.text) < _MAX_TIMESTAMP_CHARACTER_WIDTH * font_size:
            return line.words[:index], match[1]
    return line.words, None


def _create_message_blocks(lines: list[Line], timestamp: str, font_size: float) -> list[TextBlock]:
    """Returns the last bubble in `lines`, after any title or day label above it."""
    start_index = len(lines) - 1
    while start_index > 0:
        gap = lines[start_index].box.top - lines[start_index - 1].box.bottom
        is_aligned = abs(lines[start_index].box.left - lines[start_index - 1].box.left) < font_size
        if gap > (2 if is_aligned else 1) * _MAX_LINE_GAP * font_size:
            break
        start_index -= 1
    first_line, *other_lines = message_lines = lines[start_index:]
    prefix = f"[{timestamp}] " if _CLOCK_TIME.match(timestamp) else ""
    sender = _SENDER_NAME.fullmatch(first_line.text)
    if sender and other_lines and not has_date_time_or_amount(first_line.text):
        prefix += f"{(sender[1] or sender[2]).strip()}: "
        message_lines = other_lines
    words = list_words(message_lines)
    text = message_lines[0].text
    for line, next_line in pairwise(message_lines):
        text += (" " if can_continue_line(line.text, next_line.text) else "\n") + next_line.text
    return [
        *build_paragraphs(list_words(lines[:start_index]), font_size),
        TextBlock(prefix + text.strip("• "), ocr_confidence=get_mean_confidence(words)),
    ]
