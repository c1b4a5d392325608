"""Sources as the Inbox and Source detail show them."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, defer, undefer

from gatepost.accounts.models import User
from gatepost.items.models import Item, ItemSource
from gatepost.local_time import convert_to_local
from gatepost.sources.models import Source, SourceFile
from gatepost.sources.titles import choose_title
from gatepost.web.caller import Membership
from gatepost.web.pagination import Page, fetch_page


@dataclass(frozen=True)
class SourceSummary:
    source: Source
    title: str
    item_count: int
    received_date: date
    received_time: time
    added_by: UUID | str | None
    added_by_name: str | None


@dataclass(frozen=True)
class SourceDetail(SourceSummary):
    originals: list[SourceFile]
    attachments: list[SourceFile]
    previews: list[SourceFile]


def fetch_source_page(
    session: Session,
    membership: Membership,
    *,
    unresolved: bool,
    limit: int,
    cursor: tuple[datetime, UUID] | None = None,
) -> Page[SourceSummary]:
    query = (
        select(Source)
        .where(Source.family_id == membership.family_id)
        .options(defer(Source.raw_text), undefer(Source.text_prefix))
    )
    if unresolved:
        query = query.where(Source.status != "done")
    page = fetch_page(session, query, (Source.received_at, Source.id), limit=limit, cursor=cursor)
    return Page(_summarize_sources(session, page.results, membership.time_zone), page.next_cursor)


def describe_source(session: Session, source: Source, time_zone: str) -> SourceDetail:
    [summary] = _summarize_sources(session, [source], time_zone)
    files = session.scalars(
        select(SourceFile).where(SourceFile.source_id == source.id).order_by(SourceFile.position)
    ).all()
    return SourceDetail(
        **vars(summary),
        originals=[file for file in files if file.role == "original"],
        attachments=[file for file in files if file.role == "attachment"],
        previews=[file for file in files if file.role == "preview"],
    )


def _summarize_sources(
    session: Session, sources: Sequence[Source], time_zone: str
) -> list[SourceSummary]:
    item_titles_by_source_id = _load_item_titles(session, [source.id for source in sources])
    user_ids = {source.added_by for source in sources if source.added_by}
    users = session.execute(select(User.id, User.display_name).where(User.id.in_(user_ids)))
    names_by_user_id = {user.id: user.display_name for user in users}

    summaries = []
    for source in sources:
        item_titles = item_titles_by_source_id[source.id]
        local_received_at = convert_to_local(source.received_at, time_zone)
        summaries.append(
            SourceSummary(
                source=source,
                title=choose_title(source.kind, source.subject, item_titles, source.text_prefix),
                item_count=len(item_titles),
                received_date=local_received_at.date(),
                received_time=local_received_at.time(),
                added_by="inbound" if source.kind == "email" else source.added_by,
                added_by_name=names_by_user_id.get(source.added_by),
            )
        )
    return summaries


def _load_item_titles(session: Session, source_ids: list[UUID]) -> defaultdict[UUID, list[str]]:
    rows = session.execute(
        select(ItemSource.source_id, Item.title)
        .join(Item)
        .where(ItemSource.source_id.in_(source_ids), Item.visibility == "visible")
        .order_by(Item.last_date, Item.title)
    )
    titles_by_source_id = defaultdict(list)
    for source_id, title in rows:
        titles_by_source_id[source_id].append(title)
    return titles_by_source_id
