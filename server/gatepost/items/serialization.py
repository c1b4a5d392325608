"""Gathers what `ItemSchema` describes, with a fixed number of queries."""

import datetime as dt
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.accounts.models import User
from gatepost.extractor.schema import Audience
from gatepost.families.models import Family
from gatepost.ingest.child_matching import list_groups
from gatepost.items.models import Item, ItemChange, ItemSource
from gatepost.items.net_changes import get_chip_start, merge_changes
from gatepost.items.requests import load_requests
from gatepost.local_time import convert_to_instant, convert_to_local
from gatepost.sources.models import Source

END_OF_DAY = dt.time(23, 59)


def describe_items(
    session: Session, family: Family, items: Sequence[Item], today: dt.date
) -> list[dict[str, object]]:
    item_ids = [item.id for item in items]
    history_rows = session.execute(
        select(ItemChange.__table__, User.display_name.label("changed_by_name"))
        .outerjoin(User, User.id == ItemChange.changed_by)
        .where(ItemChange.item_id.in_(item_ids))
        .order_by(ItemChange.id)
    ).all()
    source_rows = session.execute(
        select(ItemSource.__table__, Source.id, Source.kind, Source.subject, Source.received_at)
        .join_from(ItemSource, Source)
        .where(ItemSource.item_id.in_(item_ids))
        .order_by(Source.received_at)
    ).all()
    chip_start = get_chip_start(today, family.time_zone)

    def describe_item(item: Item) -> dict[str, object]:
        history = [row for row in history_rows if row.item_id == item.id]
        chip_rows = [
            row for row in history if row.changed_at >= chip_start and not row.is_parent_edit
        ]
        sources = [
            row._asdict()
            | {"received_date": convert_to_local(row.received_at, family.time_zone).date()}
            for row in source_rows
            if row.item_id == item.id
        ]
        return {
            **{column.name: getattr(item, column.name) for column in Item.__table__.columns},
            **_describe_instants(item, family.time_zone),
            "is_child_uncertain": item.is_child_uncertain,
            "group_labels": list(
                dict.fromkeys(list_groups(Audience.model_validate(item.audience)))
            ),
            "requests": [request for request in load_requests(item) if not request.is_removed],
            "source_ids": [source["id"] for source in sources],
            "sources": sources,
            "history": history,
            "changes": merge_changes(chip_rows).get(item.id, []),
        }

    return [describe_item(item) for item in items]


def _describe_instants(item: Item, time_zone: str) -> dict[str, object]:
    """For a series, `start_at` and `end_at` are those of its first session."""
    range_end_date = None if item.weekdays else item.end_date
    end_date = range_end_date or (item.date if item.end_time else None)
    return {
        "start_at": item.date and convert_to_instant(item.date, item.start_time, time_zone),
        "end_at": end_date and convert_to_instant(end_date, item.end_time or END_OF_DAY, time_zone),
        "all_day": item.date is not None and item.start_time is None,
        "deadline_at": item.deadline and convert_to_instant(item.deadline, END_OF_DAY, time_zone),
    }
