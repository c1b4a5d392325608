"""Joins hard-wrapped lines and removes list markers."""

import re
from itertools import pairwise

from msgspec.structs import replace

from gatepost.extractor.segmentation.model import Line
from gatepost.extractor.spans.calendar_names import MONTH, WEEKDAY
from gatepost.extractor.vocabulary.phrases import load_words

_MIN_WRAP_WIDTH = 36
_MAX_WRAP_WIDTH = 125
# In a proportional font, a full line can have this fraction of the longest line's characters.
_FULL_LINE_RATIO = 0.85
_MAX_REMAINDER_WORD_COUNT = 2
_DISPLAY_FONT_SIZE = 2.2

_BULLET = re.compile(
    r"(?:[•·▪◦●○■□►▶➢➤✓✔»]|[-*+](?= |$)|o(?= )|-(?=[^\W\d])|\d\d?[.)](?= [^\W\d]))\s*"
)
_DATE = rf"(?:{WEEKDAY}\b|{MONTH}\.? \d|\d\d?(?:st|nd|rd|th)?(?: ?- ?\d\d?\w*)? {MONTH}\b|\d\d?/\d)"
_DATE_PATTERN = re.compile(rf"\b{_DATE}")
_BARE_DATE = re.compile(
    rf"(?:{WEEKDAY},? )?(?:\d\d?(?:st|nd|rd|th)? {MONTH}|{MONTH}(?: \d\d?){{1,5}})"
)
_DATE_LIST_PART = re.compile(rf"\b(?:{WEEKDAY}|{MONTH}|and)\b|\d+\w*|\W")
_ROW_START = re.compile(rf"[^\w(\"'£$€&-]|[a-z' ]{{2,20}}: |{_DATE}[^.]{{0,24}}(?: -|:) ")
_SENTENCE_END = re.compile(r"(?<![ .][ap]\.m)(?<!\bmr)(?<!\bmrs)(?<!\bst)[.!?:][\"')*]*$")
_SENTENCE_BOUNDARY = re.compile(r"[a-z)\d][.!?](?: |$)")
# A line break, written as "\n", inside a date, a time or a year group.
_SPLIT_SPAN = re.compile(
    rf"""
      \b{WEEKDAY},?\n(?:\d\d?(?:st|nd|rd|th|[ ]{MONTH})|{MONTH}\.?[ ]\d)
    | (?<!year)[ ]\d\d?(?:st|nd|rd|th)?\n{MONTH}\b(?![ ]\d\d?\b|$)
    | \b(?:on|by|day,?)[ ]{MONTH}\n\d
    | ^(?:{WEEKDAY},?[ ])?\d\d?(?:st|nd|rd|th)?\n{MONTH}\b
    | ^{MONTH}\n\d\d?$
    | \d\n(?:[ap]\.?m|quid|pounds)\b
    | \b(?:years?|grades?)\n\d\d?\b(?![ ]{MONTH}|[./])
    """,
    re.VERBOSE,
)
_FIELD_LABEL = re.compile(
    r"(?:date|time|when|where|venue|location|cost|price|who|event|rsvp):"
    r"|[^\d\t|.]{0,40}\b(?:deadline|(?:due|closing) date|due|closes?|by):?|starts|ends",
    re.IGNORECASE,
)
_WORD = re.compile(r"[a-z]+")
_OPEN_ENDINGS = load_words("open_line_endings", "layout")
_CONTINUATIONS = load_words("line_continuations", "layout")
_GREETINGS = load_words("greeting_words", "layout")
_SENTENCE_MARKERS = load_words("sentence_markers")


def unwrap_lines(lines: list[Line]) -> list[Line]:
    """Return one line per paragraph, list row or heading. Letter case is not used as evidence."""
    # A link cannot be wrapped, so a line without spaces does not show the width.
    width = max((len(line.text) for line in lines if " " in line.text), default=0)
    is_hard_wrapped = any(
        _fills_width(line.text, next_line.text, width)
        and line.text.lower().rpartition(" ")[2] in _OPEN_ENDINGS
        for line, next_line in pairwise(lines)
    )
    groups: list[list[Line]] = []
    previous_text = ""
    for line in lines:
        if not line.text.strip():
            previous_text = ""
            continue
        text = line.text.lower()
        bullet = _BULLET.match(text)
        is_overflow = is_hard_wrapped and _fills_width(previous_text, text, width)
        if is_overflow and _continues_full_line(groups[-1], previous_text, text):
            groups[-1].append(line)
        elif bullet and not (previous_text and text[0] == "-" and _is_date_only(previous_text)):
            groups.append([replace(line, text=line.text[bullet.end() :], is_bullet=True)])
        elif (groups and _continues_label(groups[-1][-1], line)) or (
            previous_text and _is_continuation(groups[-1], previous_text, text, width)
        ):
            groups[-1].append(line)
        elif _BARE_DATE.fullmatch(text) and _BARE_DATE.fullmatch(previous_text):
            groups[-1].append(replace(line, text=f"and {line.text}"))
        else:
            groups.append([line])
        previous_text = text
    for group in groups:
        group[0].text = " ".join([line.text for line in group]).strip()
    return [group[0] for group in groups]


def _fills_width(text: str, next_text: str, width: int) -> bool:
    """Return whether the first word of `next_text` would not have fitted after `text`."""
    length = len(text) + 1 + len(next_text.partition(" ")[0])
    return bool(text and next_text) and _MIN_WRAP_WIDTH <= width < min(length, _MAX_WRAP_WIDTH)


def _continues_full_line(group: list[Line], previous_text: str, text: str) -> bool:
    """In hard-wrapped text, a full line continues unless a sentence ends or a row starts."""
    if _BULLET.match(text):
        return (text[0] == "-" or text[0].isdigit()) and not (
            group[0].is_bullet or _SENTENCE_END.search(previous_text)
        )
    are_dated_rows = _DATE_PATTERN.match(group[0].text.lower()) and _DATE_PATTERN.match(text)
    is_row = are_dated_rows or "\t" in text or _ROW_START.match(text)
    is_prose = not _SENTENCE_MARKERS.isdisjoint(_WORD.findall(f"{previous_text} {text}"))
    is_remainder = is_prose or len(text.split()) <= _MAX_REMAINDER_WORD_COUNT
    return is_remainder and not (is_row or _SENTENCE_END.search(previous_text))


def _continues_label(previous_line: Line, line: Line) -> bool:
    """Return True for the value below "Cost:", and for the second line of a flyer's title."""
    if _FIELD_LABEL.fullmatch(previous_line.text):
        has_value = previous_line.text.endswith(":") or _DATE_PATTERN.search(line.text[:20].lower())
        return bool(has_value) and not line.text.endswith(":")
    return _is_display_line(previous_line) and _is_display_line(line)


def _is_display_line(line: Line) -> bool:
    return line.relative_font_size >= _DISPLAY_FONT_SIZE and len(line.text.split()) <= 2


def _is_date_only(text: str) -> bool:
    """Return whether `text` lists several dates and nothing else, so that its name must follow."""
    return len(text) >= _MIN_WRAP_WIDTH and not _DATE_LIST_PART.sub("", text)


def _is_continuation(group: list[Line], previous_text: str, text: str, width: int) -> bool:
    if not group[-1].text or _SPLIT_SPAN.search(f"{previous_text[-20:]}\n{text[:20]}"):
        return True
    if "\t" in previous_text or "\t" in text or previous_text.count("|") > 1:
        return False
    previous_words, first_word = previous_text.split(), text.split()[0]
    if previous_words[0].strip(",") in _GREETINGS and len(previous_words) < 8 and len(group) == 1:
        return False
    if _ROW_START.match(text) and previous_words[-1] not in ("the", "a", "and", "of", "to"):
        return False
    is_full = (
        _MIN_WRAP_WIDTH <= width <= _MAX_WRAP_WIDTH
        and len(previous_text) + 1 + len(first_word) > width * _FULL_LINE_RATIO
    )
    continues_as_prose = len(text) > width * 0.7 or bool(_SENTENCE_BOUNDARY.search(text))
    if _SENTENCE_END.search(previous_text[-12:]):
        return is_full and continues_as_prose and len(previous_text) + len(first_word) >= width
    if previous_words[-1] in _OPEN_ENDINGS or first_word in _CONTINUATIONS:
        return True
    if previous_text.endswith(",") or previous_text.count("(") > previous_text.count(")"):
        return len(previous_words) > 3
    return is_full and _is_wrapped_text(group, previous_text, text, continues_as_prose)


def _is_wrapped_text(
    group: list[Line], previous_text: str, text: str, continues_as_prose: bool
) -> bool:
    """Distinguish a wrapped line from the longest row of a list."""
    first_text = group[0].text.lower()
    if _DATE_PATTERN.match(first_text) and _DATE_PATTERN.match(text):
        return False
    is_prose = len(group) > 1 or not _SENTENCE_MARKERS.isdisjoint(_WORD.findall(previous_text))
    if is_prose:
        return continues_as_prose or not _DATE_PATTERN.search(text)
    has_verb = not _SENTENCE_MARKERS.isdisjoint(_WORD.findall(text))
    is_dated_row = _DATE_PATTERN.match(first_text) or group[0].is_heading
    return not is_dated_row and (
        (has_verb and continues_as_prose)
        or bool(_SENTENCE_BOUNDARY.search(f"{previous_text} {text}"))
    )
