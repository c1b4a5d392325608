"""Compares a mention with an existing item by title, audience and date. Pure functions."""

import datetime as dt
import re
from collections.abc import Iterable
from enum import IntEnum

from gatepost.extractor.schema import PLACEHOLDER_TITLE, Audience
from gatepost.ingest.child_matching import list_groups
from gatepost.ingest.mentions import Mention
from gatepost.items.models import Item
from gatepost.items.occurrences import occurs_on
from gatepost.items.titles import (
    EVENT_KIND_KEYWORDS,
    QUALIFIER_KEYWORDS,
    extract_keywords,
    get_main_title,
    has_subset_relation,
    normalize_title,
)

GENERIC_KEYWORDS = EVENT_KIND_KEYWORDS | QUALIFIER_KEYWORDS
PARTY_HOST = re.compile(r"(\w+)['’]s\b.*\b(?:party|birthday)\b")


class Similarity(IntEnum):
    NONE = 0
    # "Zoo trip" and "Museum trip": the same item only if something else agrees.
    RELATED = 1
    # "Trip" and "Museum trip".
    SIMILAR = 2
    # "Visit to the museum" and "Museum trip".
    EQUAL = 3


def compare_titles(mention: Mention, item: Item) -> Similarity:
    """Compare with the item's current title and with those that messages gave it."""
    hosts = [PARTY_HOST.search(text.casefold()) for text in (mention.extracted.title, item.title)]
    if hosts[0] and hosts[1] and hosts[0][1] != hosts[1][1]:
        return Similarity.NONE
    titles = {item.title, *item.stated_values.get("title", [])}
    similarity = max(
        _compare_title(mention, item, mention_title, item_title)
        for mention_title in {mention.extracted.title, get_main_title(mention.extracted.title)}
        for item_title in titles | set(map(get_main_title, titles))
    )
    is_follow_up = mention.is_update or mention.extracted.date in (None, item.date)
    is_paraphrase = mention.is_update and _shares_subject(mention, item)
    if is_paraphrase or (is_follow_up and _shares_alternative_title(mention, item)):
        return max(similarity, Similarity.SIMILAR)
    return similarity


def find_named_item(text: str, items: Iterable[Item]) -> Item | None:
    """Return an item at least half of whose title's keywords occur in `text`."""
    keywords = extract_keywords(text)
    for item in items:
        item_keywords = extract_keywords(get_main_title(item.title)) - QUALIFIER_KEYWORDS
        if item_keywords and 2 * len(item_keywords & keywords) >= len(item_keywords):
            return item
    return None


def is_shortened_title(mention: Mention, item: Item) -> bool:
    """Return True for "Auction" and "PTO Spring Auction", and False for "Trip" and "Zoo trip"."""
    keywords = extract_keywords(get_main_title(mention.extracted.title))
    item_keywords = extract_keywords(get_main_title(item.title))
    is_distinctive = bool(keywords - GENERIC_KEYWORDS)
    is_same_kind = EVENT_KIND_KEYWORDS.isdisjoint(item_keywords - keywords)
    return keywords < item_keywords and is_distinctive and is_same_kind


def has_compatible_audience(mention: Mention, item: Item) -> bool:
    if set(mention.match.child_ids) & set(item.child_ids):
        return True
    audience, item_audience = mention.extracted.audience, Audience.model_validate(item.audience)
    schools, item_schools = set(audience.school_names), set(item_audience.school_names)
    if schools and item_schools and not schools & item_schools:
        return False
    has_matched_children = item.child_ids and "child_ids" not in item.edited_fields
    if mention.match.child_ids and has_matched_children:
        return False
    if not mention.names_audience:
        return item.visibility != "other_year_group" or mention.is_update
    labels = {*audience.child_names, *list_groups(audience)}
    item_labels = {*item_audience.child_names, *list_groups(item_audience)}
    return bool(labels & item_labels) or not (item_labels or item.child_ids)


def is_known_date(item: Item, date: dt.date | None) -> bool:
    """Return whether `item` is or ever was due to take place on `date`."""
    return date is not None and (
        occurs_on(item, date)
        or date in item.excluded_dates
        or str(date) in item.stated_values.get("date", [])
    )


def _shares_subject(mention: Mention, item: Item) -> bool:
    """Return True for "Flu team visit" and "Flu vaccination", not "Art club" and "Art trip"."""
    keywords, item_keywords = mention.title_keywords, extract_keywords(item.title)
    kinds, item_kinds = keywords & EVENT_KIND_KEYWORDS, item_keywords & EVENT_KIND_KEYWORDS
    subjects, item_subjects = keywords - GENERIC_KEYWORDS, item_keywords - GENERIC_KEYWORDS
    is_other_kind = kinds and item_kinds and not kinds & item_kinds
    shared_subjects = subjects & item_subjects
    is_contained = shared_subjects in (subjects, item_subjects)
    return len(shared_subjects) >= (1 if is_contained else 2) and not is_other_kind


def _shares_alternative_title(mention: Mention, item: Item) -> bool:
    """Return True for "Pantomime" and a "Cinderella trip" whose letter also said "pantomime"."""
    titles = [mention.extracted.title, *mention.extracted.alternative_titles]
    item_titles = [item.title, *item.stated_values.get("alternative_title", [])]
    return any(
        (keywords & item_keywords) - GENERIC_KEYWORDS
        and has_subset_relation(keywords, item_keywords)
        for keywords in map(extract_keywords, titles)
        for item_keywords in map(extract_keywords, item_titles)
    )


def _compare_title(mention: Mention, item: Item, mention_title: str, title: str) -> Similarity:
    if normalize_title(mention_title) == normalize_title(title) and title != PLACEHOLDER_TITLE:
        return Similarity.EQUAL

    keywords, item_keywords = extract_keywords(mention_title), extract_keywords(title)
    item_context = item_keywords | extract_keywords(
        f"{item.location or ''} {item.source_excerpt or ''}"
    )
    mention_context = keywords | mention.excerpt_keywords
    if (keywords & item_keywords) - QUALIFIER_KEYWORDS:
        is_contained = has_subset_relation(keywords, item_keywords)
        is_quoted = keywords <= item_context or item_keywords <= mention_context
        is_similar = is_contained or (is_quoted and mention.is_update)
        return Similarity.SIMILAR if is_similar else Similarity.RELATED
    quoted_keywords = (keywords & item_context) | (item_keywords & mention_context)
    if keywords:
        quoted_keywords -= EVENT_KIND_KEYWORDS
    return Similarity.RELATED if quoted_keywords - QUALIFIER_KEYWORDS else Similarity.NONE
