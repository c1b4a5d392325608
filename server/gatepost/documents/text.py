"""Text normalisation, and the patterns that mark text as too important to discard."""

import re
import unicodedata

MONTH_NAMES = (
    "January",
    "February",
    "March",
    "April",
    "May",
    "June",
    "July",
    "August",
    "September",
    "October",
    "November",
    "December",
)
MONTH_PATTERN = (
    r"(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?"
    r"|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\b"
)
WEEKDAY_PATTERN = r"(?:mon|tues?|wed(?:s|nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:days?)?\b"
DATE_PATTERN = (
    rf"\b(?:{WEEKDAY_PATTERN}|\d\d?(?:st|nd|rd|th)? ?(?:of )?{MONTH_PATTERN}"
    rf"|{MONTH_PATTERN}\.? \d\d?(?!\d)|\d\d?/\d\d?\b)"
)
LIST_MARKER_PATTERN = r"(?:[•●○◦▪■·*+»☐□✓✔➢►–-]|\d\d?[.)])"

_DATE_TIME_OR_AMOUNT = re.compile(
    rf"{DATE_PATTERN}|\b(?:today|tomorrow|tonight|next week)\b|[£$€] ?\d"
    r"|\b\d\d?(?:[:.]\d\d(?!\d)| ?[ap]\.?m\b|(?:st|nd|rd|th)\b)",
    re.IGNORECASE,
)
_LIST_ITEM_OR_LABEL = re.compile(rf"{LIST_MARKER_PATTERN} |# |\*?[A-Z][\w /]{{0,25}}:\*? ")
_DATE = re.compile(DATE_PATTERN, re.IGNORECASE)
_TRAILING_CONNECTIVE = re.compile(
    r" (?:on|by|at|from|to|until|till|before|between|is|and|or|of|for|the|this|next|Mrs?|Ms|Miss)$"
)
_SPLIT_DATE = re.compile(
    rf"\b{WEEKDAY_PATTERN},?\n(?:\d\d?(?:st|nd|rd|th|/| {MONTH_PATTERN})|{MONTH_PATTERN} \d)"
    rf"|(?:\d(?:st|nd|rd|th)|{WEEKDAY_PATTERN} \d\d?)\n{MONTH_PATTERN}(?! \d\d?(?![\d.:]))",
    re.IGNORECASE,
)
# An entry in a list often ends with its date, time or price, and without punctuation.
_TRAILING_VALUE = re.compile(rf"(?:\d\w* {MONTH_PATTERN}|\d ?[ap]m|[£$€][\d.]*\d)$", re.IGNORECASE)
_CELL_CONTENT = re.compile(r"\S(?:[^\t\n]*\S)?")
_URL = re.compile(r"<?https?://\S+")
_LINE_BREAK = re.compile("\r\n?|[\v\f\x85\u2028\u2029]")
_SPACE = re.compile("[\xa0\u2000-\u200a\u202f\u205f\u3000]")
# Control characters, surrogates, and the zero-width characters that pad marketing mail.
_INVISIBLE = re.compile(
    "[\x00-\x08\x0e-\x1f\x7f-\x9f\xad\u034f\u200b\u200c\u200e\u200f\u202a-\u202e"
    "\u2060-\u2069\ud800-\udfff\ufeff\ufffe\uffff]"
)
_LIGATURE = re.compile("[\ufb00-\ufb06]")


def normalise_text(text: str) -> str:
    """Returns `text` with LF line breaks, plain spaces and no invisible characters."""
    text = _INVISIBLE.sub("", _SPACE.sub(" ", _LINE_BREAK.sub("\n", text)))
    return _LIGATURE.sub(lambda match: unicodedata.normalize("NFKC", match[0]), text)


def normalise_line(text: str) -> str:
    """Returns normalised `text` with each run of whitespace replaced by one space."""
    return " ".join(normalise_text(text).split())


def remove_urls(text: str) -> str:
    return _URL.sub("", text)


def format_link_suffix(label: str, url: str) -> str:
    """Returns the text to put after a link's `label`: empty unless `url` is a hidden web URL."""
    url = "".join(url.split())
    if not url.lower().startswith(("http://", "https://")) or url.rstrip("/") in label:
        return ""
    return f" <{url}>"


def format_struck_text(text: str) -> str:
    """Returns `text` with each line and cell in the form "(was 5 June)"."""
    return _CELL_CONTENT.sub(r"(was \g<0>)", text)


def has_date_time_or_amount(text: str) -> bool:
    return _DATE_TIME_OR_AMOUNT.search(remove_urls(text)) is not None


def get_month_number(month_name: str) -> int:
    """Returns 1 to 12 for a `month_name` that matches MONTH_PATTERN."""
    abbreviations = [name[:3].casefold() for name in MONTH_NAMES]
    return abbreviations.index(month_name[:3].casefold()) + 1


def has_date(text: str) -> bool:
    return _DATE.search(text) is not None


def has_description(text: str) -> bool:
    """Tests whether `text` has a word of four or more letters outside its dates."""
    return re.search(r"[^\W\d]{4}", _DATE.sub("", text)) is not None


def starts_with_date(text: str) -> bool:
    return _DATE.match(text) is not None


def is_mid_sentence(line: str, next_line: str) -> bool:
    """Tests whether the wording alone shows that `next_line` continues `line`."""
    if _LIST_ITEM_OR_LABEL.match(next_line):
        return False
    return (
        next_line[:1].islower()
        or _TRAILING_CONNECTIVE.search(line[-20:]) is not None
        or _SPLIT_DATE.search(f"{line[-20:]}\n{next_line[:20]}") is not None
    )


def can_continue_line(line: str, next_line: str) -> bool:
    """Tests whether `next_line` can be the wrapped remainder of a `line` that fills its column."""
    if is_mid_sentence(line, next_line):
        return True
    starts_entry = _LIST_ITEM_OR_LABEL.match(next_line) or (
        starts_with_date(next_line) and not line.endswith(",")
    )
    return not (starts_entry or _TRAILING_VALUE.search(line[-20:]))
