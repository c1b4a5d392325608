"""Relates the statements and drafts of one source to the items that its case expects."""

import datetime as dt
import re
from collections.abc import Iterable

from benchmarks.corpus.score import contains_keyword, get_alternatives
from benchmarks.extraction_cases import Record
from gatepost.extractor.grouping.model import Draft
from gatepost.extractor.roles.model import AudienceMention, DateMention, Statement
from gatepost.extractor.year_groups import normalize_year_group


def has_value(item: Record, field: str, value: object) -> bool:
    """Return whether `value` is one of the accepted values of `field`."""
    if isinstance(value, dt.time):
        value = f"{value:%H:%M}"
    elif isinstance(value, dt.date):
        value = value.isoformat()
    return value in [alternative or None for alternative in get_alternatives(item.get(field))]


def has_keyword(text: str, keywords: Iterable[str]) -> bool:
    return any(contains_keyword(text, keyword) for keyword in keywords)


def split_words(text: str) -> list[str]:
    return re.findall(r"[^\W_]+", text.casefold().replace("'", "").replace("’", ""))


def starts_item(mention: DateMention, item: Record) -> bool:
    return any(has_value(item, "date", date) for date in mention.dates)


def falls_within_item(mention: DateMention, item: Record) -> bool:
    dates = [*get_alternatives(item.get("date")), *get_alternatives(item.get("end_date"))]
    dates = list(filter(None, dates))
    return len(dates) > 1 and min(dates) <= mention.dates[0].isoformat() <= max(dates)


class CaseLabels:
    def __init__(self, case: Record, source_index: int) -> None:
        self.items: list[Record] = case["expected"]["items"]
        # Items for groups that the family has no child in. Not every case lists them.
        self.other_items: list[Record] = case["expected"].get("other_items", [])
        self.children: list[Record] = case["family"]["children"]
        # A case lists only its final state, so a value of one source may be right and not listed.
        self.has_other_sources = len(case["sources"]) > 1
        self.category: str = case["category"]
        self.is_last_source = source_index == len(case["sources"]) - 1
        self.needs_review = case["expected"].get("needs_review", False) is not False

    def select_children(self, audience: AudienceMention) -> set[str]:
        return {
            child["name"]
            for child in self.children
            if not audience.labels
            or child["name"] in audience.child_names
            or (
                not audience.child_names
                and {child["year_group"], normalize_year_group(child["year_group"])}
                & audience.labels
            )
        }

    def find_statement_items(self, statement: Statement) -> list[Record]:
        """Return the items with which most of the values in `statement` agree."""
        return _select_best(self.items, [_count_agreements(statement, i) for i in self.items])

    def find_draft_items(self, draft: Draft) -> list[Record]:
        if draft.audience.year_groups and not self.select_children(draft.audience):
            return []
        return _select_best(self.items, [self._rate_item(draft, item) for item in self.items])

    def _rate_item(self, draft: Draft, item: Record) -> float:
        anchor, keywords = draft.anchor, item["title_keywords"]
        is_in_clause = has_keyword(anchor.clause.text.get_text(), keywords)
        is_in_title = draft.name is not None and has_keyword(draft.name.title, keywords)
        agreement_count = _count_agreements(anchor, item)
        is_match = starts_item(draft.date, item) if draft.date else agreement_count > 0
        if draft.date and self.category != "newsletter" and falls_within_item(draft.date, item):
            agreement_count += is_match
            is_match = True
        if not (is_match or (self.has_other_sources and (is_in_clause or is_in_title))):
            return 0
        has_children = set(item.get("children") or []) == self.select_children(draft.audience)
        is_in_line = has_keyword(anchor.clause.line.text, keywords)
        name_count = is_in_clause + is_in_title + is_in_line / 2
        return 2 * is_match + agreement_count + name_count + has_children / 2


def _select_best(items: list[Record], ratings: list[float]) -> list[Record]:
    pairs = zip(items, ratings, strict=True)
    return [item for item, rating in pairs if rating and rating == max(ratings)]


def _count_agreements(statement: Statement, item: Record) -> float:
    text = statement.clause.text.get_text()
    task_types = {*item.get("task_types", []), *item.get("optional_task_types", [])}
    fields_by_role = {"deadline": "deadline", "end": "end_date", "event": "date"}
    strong_agreements = [
        *(
            has_value(item, fields_by_role[mention.role], mention.dates[0])
            for mention in statement.dates
            if mention.role in fields_by_role
        ),
        *(has_value(item, "cost_minor", amount.span.amount_minor) for amount in statement.amounts),
        *(
            has_value(item, field, time.span.start)
            for time in statement.times
            for field in ("start_time", "end_time")
        ),
        bool(statement.requests) and has_keyword(text, list_bring_keywords(item)),
        "form_quote" in item and contains_quote(text, item["form_quote"]),
        statement.change.status != "scheduled" and bool(item.get("cancelled")),
        bool(statement.weekdays and item.get("weekdays")),
    ]
    weak_agreements = [
        bool(statement.request_types & task_types),
        bool(statement.change and item.get("changed_fields")),
        any(falls_within_item(mention, item) for mention in statement.dates),
    ]
    count = sum(strong_agreements) + sum(weak_agreements) / 4
    return count + (count > 0 and has_keyword(text, item["title_keywords"])) / 4


def list_bring_keywords(item: Record) -> list[str]:
    heads = [words[-1] for words in map(split_words, item.get("bring_objects", [])) if words]
    return [*item.get("bring_keywords", []), *heads]


def contains_quote(text: str, quote: str) -> bool:
    return " ".join(split_words(quote)[:4]) in " ".join(split_words(text))
