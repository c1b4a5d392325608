"""Reduces titles to comparable keywords."""

import re
import unicodedata
from collections.abc import Iterable
from uuid import UUID

STOP_WORDS_TEXT = """
    a an and are as at be by for from her his in is it its of on or our s the their this to v vs
    will with your all annual big child children class day event family new next pupil school
    student whole year yr y grade reception eyfs ks lesson session time date change changed
    reminder update correction balance consent deadline deposit due form pay payment permission
    money slip ticket
"""
STOP_WORDS = frozenset(STOP_WORDS_TEXT.split())

# Each key replaces the words beside it.
SYNONYMS = {
    "trip": "visit outing excursion residential",
    "match": "game fixture friendly",
    "photo": "photograph photographer photography picture",
    "fair": "fayre fete",
    "vaccination": "vaccine jab immunisation immunization",
    "evening": "night",
    "show": "performance production play",
    "christmas": "xmas",
    "party": "birthday",
    "swimming": "swim",
    "closed": "closure shut close",
    "pantomime": "panto",
    "training": "practice",
    "math": "mathematic",
}
CANONICAL_WORDS = {word: key for key, words in SYNONYMS.items() for word in words.split()}

# Words that unrelated events share. Seasons and times of day say less than kinds of event.
QUALIFIERS_TEXT = "christmas easter summer spring autumn fall winter term week morning afternoon"
QUALIFIER_KEYWORDS = frozenset(QUALIFIERS_TEXT.split())
EVENT_KINDS_TEXT = """
    assembly club concert disco evening fair festival lunch match meeting parent party sale
    service show training trip workshop
"""
EVENT_KIND_KEYWORDS = frozenset(EVENT_KINDS_TEXT.split())

WORD = re.compile(r"\b[^\W\d_]+\b")


def extract_keywords(text: str) -> frozenset[str]:
    """Return the significant words of `text`, ignoring case, accents, plurals and order."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    plain_text = "".join(char for char in decomposed if not unicodedata.combining(char))
    stems = (_remove_plural(word) for word in WORD.findall(plain_text) if word not in STOP_WORDS)
    return frozenset(CANONICAL_WORDS.get(stem, stem) for stem in stems) - STOP_WORDS


def has_subset_relation(first: frozenset[str], second: frozenset[str]) -> bool:
    return first <= second or second <= first


def normalize_title(title: str) -> str:
    return " ".join(sorted(extract_keywords(title)) or title.casefold().split())


def get_main_title(title: str) -> str:
    """Return "Open Day" for "Open Day – Education Week"."""
    return title.partition(" – ")[0]


def compute_fingerprint(title: str, school: str | None, child_ids: Iterable[UUID]) -> str:
    children = ",".join(sorted(str(child_id) for child_id in child_ids))
    return f"{normalize_title(get_main_title(title))}|{normalize_title(school or '')}|{children}"


def _remove_plural(word: str) -> str:
    if word.endswith(("blies", "ties")) and word != "ties":
        return word[:-3] + "y"
    if word.endswith(("ches", "shes", "sses", "xes")):
        return word[:-2]
    is_plural = len(word) > 3 and word.endswith("s") and not word.endswith(("ss", "mas"))
    return word[:-1] if is_plural else word
