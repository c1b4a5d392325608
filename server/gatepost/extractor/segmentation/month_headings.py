"""Completes the day numbers listed under a heading such as "October"."""

import re

from msgspec.structs import replace

from gatepost.extractor.segmentation.model import Line
from gatepost.extractor.spans.calendar_names import MONTH, WEEKDAY

_MONTH_HEADING = re.compile(rf"\W{{0,4}}({MONTH})(?: 20\d\d)?\W{{0,4}}", re.IGNORECASE)
_DAY = rf"(?:(?:{WEEKDAY}|[mwf]|t[uh])\.?,?[ \t])?\d\d?(?:st|nd|rd|th)?\b"
_DAY_LINE = re.compile(_DAY, re.IGNORECASE)
_LEADING_DAYS = re.compile(
    rf"""
    \W{{0,4}} (?:w/?[cb][ ])?
    (?> {_DAY} (?: (?:[ ]?[-&][ ]?|[ ](?:to|and)[ ]) {_DAY} (?![:.]\d|[ ]?[ap]m|[ ]grade) )? )
    (?! [/.:]\d | [ ]?[ap]m\b | (?:[ ]of)?[ ]{MONTH}\b(?![ ]day)
      | (?<=[a-z])[ ](?:grade|class)\b | [.)] )
    """,
    re.VERBOSE | re.IGNORECASE,
)


def add_heading_months(lines: list[Line]) -> list[Line]:
    completed_lines: list[Line] = []
    month: str | None = None
    for line in lines:
        follows_month = month and completed_lines[-1].text == month[:3]
        month = None if follows_month and line.text.isdigit() else month
        days = _LEADING_DAYS.match(line.text) if month else None
        if heading := _MONTH_HEADING.fullmatch(line.text):
            is_part_of_date = completed_lines and _DAY_LINE.fullmatch(completed_lines[-1].text)
            month = None if is_part_of_date else heading[1]
        text = f"{days[0]} {month}{line.text[days.end() :]}" if days else line.text
        completed_lines.append(replace(line, text=text) if days else line)
    return completed_lines
