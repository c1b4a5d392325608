"""Builds, copies and saves items, keeping their derived columns and tasks consistent."""

import datetime as dt
from copy import deepcopy
from uuid import uuid4

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from gatepost.families.models import Family
from gatepost.families.school_year import get_school_year, get_school_year_end
from gatepost.items.models import Item, ItemSource
from gatepost.items.requests import add_implied_request, move_requests, set_deadline
from gatepost.items.task_sync import sync_tasks
from gatepost.items.titles import compute_fingerprint
from gatepost.sources.models import Source


def build_item(family: Family, title: str, now: dt.datetime) -> Item:
    """Return an unsaved item whose columns are usable before the first flush."""
    return Item(
        id=uuid4(),
        family_id=family.id,
        title=title,
        status="scheduled",
        visibility="visible",
        weekdays=[],
        excluded_dates=[],
        notes=[],
        requests=[],
        child_ids=[],
        match_confidence=1.0,
        audience={},
        edited_fields=[],
        stated_values={},
        mention_digests=[],
        message_sent_at=now,
        is_sent_at_estimated=True,
        created_at=now,
    )


def copy_item(item: Item) -> Item:
    """Return an unsaved copy of `item` with a new id."""
    names = [column.name for column in Item.__table__.columns if column.name != "last_date"]
    return Item(**{name: deepcopy(getattr(item, name)) for name in names} | {"id": uuid4()})


def set_date(item: Item, date: dt.date | None) -> None:
    """Set the first day. A range keeps its length, and what was due on the day moves with it."""
    old_date, item.date = item.date, date
    move_requests(item, old_date, date)
    if not (old_date and date):
        return
    if item.end_date and (not item.weekdays or item.end_date < date):
        item.end_date += date - old_date
    if item.deadline and (item.deadline == old_date or date < item.deadline < old_date):
        set_deadline(item, date)


def save_item(
    session: Session, family: Family, item: Item, now: dt.datetime, origin: Item | None = None
) -> None:
    """Flush `item` and bring its tasks up to date. `origin` is the item it was split from."""
    item.implied_end_date = None
    if item.weekdays and item.date and not item.end_date:
        school_year = get_school_year(item.date, family.time_zone)
        item.implied_end_date = get_school_year_end(school_year, family.time_zone)
    update_fingerprint(item)
    add_implied_request(item)
    session.add(item)
    session.flush()
    sync_tasks(session, item, now, origin)


def update_fingerprint(item: Item) -> None:
    # A parent's own title must not hide the item from the school's next message.
    stated_title = item.stated_values.get("title", [item.title])[-1]
    item.fingerprint = compute_fingerprint(stated_title, item.school, item.child_ids)


def select_items_from(
    family: Family, first_date: dt.date, undated_since: dt.datetime
) -> Select[Item]:
    """Select items that end on or after `first_date`, and undated ones mentioned recently."""
    is_recent_undated = Item.last_date.is_(None) & (Item.message_sent_at >= undated_since)
    return (
        select(Item)
        .where(Item.family_id == family.id, (Item.last_date >= first_date) | is_recent_undated)
        .order_by(Item.last_date, Item.title)
    )


def link_source(session: Session, item: Item, source: Source, source_excerpt: str | None) -> None:
    link = {"item_id": item.id, "source_id": source.id, "source_excerpt": source_excerpt}
    session.execute(insert(ItemSource).on_conflict_do_nothing(), link)
