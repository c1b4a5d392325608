"""Turns the document of one source into items, changes, tasks and a source status."""

import datetime as dt
from dataclasses import dataclass, field

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from gatepost.documents.model import Document
from gatepost.extractor.interface import ExtractionRequest
from gatepost.extractor.schema import ExtractedItem, Extraction
from gatepost.families.children import list_children
from gatepost.families.models import Family
from gatepost.ingest.item_writer import ItemWriter
from gatepost.ingest.mentions import load_source_context
from gatepost.ingest.review_reasons import (
    MAX_ITEM_COUNT,
    list_possible_change_reasons,
    list_review_reasons,
)
from gatepost.items.models import Item, PendingChange
from gatepost.items.review_status import update_linked_sources, update_source_status
from gatepost.local_time import convert_to_local
from gatepost.sources.models import Source

# A headline that another source carried within this period is not listed again.
NEWS_REPEAT_WINDOW = dt.timedelta(days=30)


@dataclass(frozen=True)
class IngestResult:
    """Holds visible items only."""

    created_items: list[Item] = field(default_factory=list)
    changed_items: list[Item] = field(default_factory=list)


def create_extraction_request(
    session: Session, family: Family, source: Source, document: Document
) -> ExtractionRequest:
    children = list_children(session, family.id)
    labels = [label for child in children for label in (child.year_group, *child.class_names)]
    return ExtractionRequest(
        document=document,
        received_at=convert_to_local(source.received_at, family.time_zone),
        time_zone=family.time_zone,
        child_names=tuple(dict.fromkeys(child.name for child in children)),
        group_labels=tuple(dict.fromkeys(labels)),
        school_names=tuple(dict.fromkeys(child.school for child in children if child.school)),
    )


def apply_extraction(
    session: Session,
    family: Family,
    source: Source,
    document: Document,
    extraction: Extraction,
    now: dt.datetime,
) -> IngestResult:
    """Run in a transaction that has locked `family`. Ignores a source that is not processing."""
    if source.status != "processing":
        return IngestResult()
    context = load_source_context(session, family, source, now)
    session.execute(delete(PendingChange).where(PendingChange.source_id == source.id))
    writer = ItemWriter(session, context)
    extracted_items = extraction.items[:MAX_ITEM_COUNT]
    writer.apply_mentions(
        [context.create_mention(_add_sent_at(item, document)) for item in extracted_items]
    )
    reasons = list_review_reasons(context, document, extraction, writer.linked_items.values())
    reasons += list_possible_change_reasons(extraction, writer.unmentioned_items)
    source.review_reasons = reasons + writer.review_reasons
    headlines = extraction.news + _describe_undated_cancellations(writer.created_items)
    source.news = _remove_repeated_news(session, source, headlines)
    source.processed_at = now
    update_linked_sources(session, writer.linked_items)
    update_source_status(session, source)
    return IngestResult(
        _filter_visible(writer.created_items), _filter_visible(writer.changed_items)
    )


def _add_sent_at(item: ExtractedItem, document: Document) -> ExtractedItem:
    return item.model_copy(update={"message_sent_at": item.message_sent_at or document.sent_at})


def _describe_undated_cancellations(items: list[Item]) -> list[str]:
    """The cancellation of an unknown event has no day on which to appear, so it is news."""
    return [
        f"{item.title} is {item.status}"
        for item in _filter_visible(items)
        if item.status != "scheduled" and item.last_date is None
    ]


def _remove_repeated_news(session: Session, source: Source, headlines: list[str]) -> list[str]:
    if not headlines:
        return []
    query = select(func.unnest(Source.news)).where(
        Source.family_id == source.family_id,
        Source.received_at >= source.received_at - NEWS_REPEAT_WINDOW,
        Source.id != source.id,
    )
    known_headlines = {headline.casefold() for headline in session.scalars(query)}
    return [text for text in dict.fromkeys(headlines) if text.casefold() not in known_headlines]


def _filter_visible(items: list[Item]) -> list[Item]:
    return [item for item in items if item.visibility == "visible"]
