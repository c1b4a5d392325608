"""Canonical year group labels for the UK, Ireland, North America, Australia and New Zealand."""

import re
from functools import lru_cache
from itertools import pairwise

CARDINAL_WORDS = "one two three four five six seven eight nine ten eleven twelve thirteen"
ORDINAL_WORDS = "first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth"
NUMBERS_BY_WORD = {
    word: number
    for words in (CARDINAL_WORDS, ORDINAL_WORDS)
    for number, word in enumerate(words.split(), start=1)
}

_ORDINALS = ("1st", "2nd", "3rd", "4th", "5th", "6th")

# Each sequence lists the labels of one school system, youngest first.
YEAR_SEQUENCE = ("Nursery", "Reception", *(f"Year {number}" for number in range(1, 14)))
GRADE_SEQUENCE = ("Pre-K", "Kindergarten", *(f"Grade {number}" for number in range(1, 13)))
SCOTTISH_SEQUENCE = (
    *(f"P{number}" for number in range(1, 8)),
    *(f"S{number}" for number in range(1, 7)),
)
IRISH_SEQUENCE = (
    "Junior Infants",
    "Senior Infants",
    *(f"{ordinal} Class" for ordinal in _ORDINALS),
    *("Transition Year" if ordinal == "4th" else f"{ordinal} Year" for ordinal in _ORDINALS),
)
SEQUENCES = (YEAR_SEQUENCE, GRADE_SEQUENCE, SCOTTISH_SEQUENCE, IRISH_SEQUENCE)
ALL_YEAR_GROUPS = ("Prep", "TK", *(label for sequence in SEQUENCES for label in sequence))

_NEXT_LABELS = {
    "Prep": "Year 1",
    "TK": "Kindergarten",
    **{label: next_label for sequence in SEQUENCES for label, next_label in pairwise(sequence)},
}

_NAMED_LABEL_PATTERNS = {
    "Nursery": r"nursery|pre ?school|fs ?1|year n",
    "Reception": r"reception|rec|(?:year|yr|y) ?[r0]|fs ?2",
    "Pre-K": r"pre ?k|pk|pre ?kindergarten|jk|junior kindergarten",
    "TK": r"tk|transitional kindergarten",
    "Kindergarten": r"kindergarten|kindergarte?ners?|kinder|kindy|k|kg|sk|senior kindergarten",
    "Prep": r"preps?|foundation|pre ?primary",
    "Junior Infants": r"(?:junior|jnr|jr) infants?",
    "Senior Infants": r"(?:senior|snr|sr) infants?",
    "Transition Year": r"transition year|ty",
    "Grade 9": r"freshm[ae]n",
    "Grade 10": r"sophomores?",
    "Year 12": r"lower sixth",
    "Year 13": r"upper sixth",
}
_WORD = re.compile(r"[a-z0-9]+")
_NAMED_LABELS = tuple(_NAMED_LABEL_PATTERNS)
_NAMED_LABEL = re.compile(
    "(?:{})(?: class)?".format("|".join(f"({text})" for text in _NAMED_LABEL_PATTERNS.values()))
)

# Each pattern captures a number, which is a one-based index into the labels beside it.
_NUMBERED_LABELS = (
    (re.compile(r"(?:year|yr|y) ?(\d\d?) ?[a-z]{0,2}"), YEAR_SEQUENCE[2:]),
    (re.compile(r"(?:grade|gr|g) ?(\d\d?)"), GRADE_SEQUENCE[2:]),
    (re.compile(r"(\d\d?)(?:st|nd|rd|th)? ?(?:grade|gr)"), GRADE_SEQUENCE[2:]),
    (re.compile(r"(?:primary|p) ?(\d)[a-z]?"), SCOTTISH_SEQUENCE[:7]),
    (re.compile(r"(?:secondary|s) ?(\d)"), SCOTTISH_SEQUENCE[7:]),
    (re.compile(r"(\d)(?:st|nd|rd|th)? ?class"), IRISH_SEQUENCE[2:8]),
    (re.compile(r"rang (\d)"), IRISH_SEQUENCE[2:8]),
    (re.compile(r"(\d)(?:st|nd|rd|th)? ?(?:year|yr)"), IRISH_SEQUENCE[8:]),
)


@lru_cache(maxsize=1024)
def normalize_year_group(label: str) -> str | None:
    """Return the canonical form of `label` ("Y4" gives "Year 4"), or None for a custom label."""
    words = _WORD.findall(label.lower())
    named_match = _NAMED_LABEL.fullmatch(" ".join(words))
    if named_match and named_match.lastindex:
        return _NAMED_LABELS[named_match.lastindex - 1]
    text = " ".join(str(NUMBERS_BY_WORD.get(word, word)) for word in words)
    for pattern, labels in _NUMBERED_LABELS:
        match = pattern.fullmatch(text)
        if match and 1 <= int(match[1]) <= len(labels):
            return labels[int(match[1]) - 1]
    return None


def get_next_year_group(label: str) -> str | None:
    """Return the canonical label that follows `label`, or None for a final or custom label."""
    return _NEXT_LABELS.get(normalize_year_group(label) or "")
