"""Loads a family's current records with one statement, whose result is one JSON document.

Every part reads an index range that starts near `first_date` or `since`, so history adds no cost.
"""

import datetime as dt
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import (
    ColumnElement,
    Connection,
    Date,
    DateTime,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    and_,
    any_,
    bindparam,
    case,
    cast,
    exists,
    func,
    literal_column,
    select,
)

from gatepost.compiled_query import CompiledQuery
from gatepost.families.models import Child, Family, Member
from gatepost.items.models import Item, ItemChange, ItemSource, PendingChange
from gatepost.sources.models import Source
from gatepost.tasks.listing import TASK_ITEM, TASK_QUERY
from gatepost.tasks.models import Task
from gatepost.today.records import FamilyRecords
from gatepost.weather.models import (
    FORECAST_MATCHES_FAMILY,
    CachedForecast,
    WeatherArea,
    WeatherDismissal,
)

# How long after its arrival a past or undated item still asks "Check child" or "Check date".
UNCERTAIN_ITEM_RETENTION = dt.timedelta(days=30)

FAMILY_ID = bindparam("family_id", type_=Uuid())
FIRST_DATE = bindparam("first_date", type_=Date())
LAST_DATE = bindparam("last_date", type_=Date())
LAST_DUE_DATE = bindparam("last_due_date", type_=Date())
SINCE = bindparam("since", type_=DateTime(timezone=True))
UNCERTAIN_SINCE = bindparam("uncertain_since", type_=DateTime(timezone=True))


def _is_on_or_after(
    column: SQLColumnExpression[Any], start: ColumnElement[Any]
) -> ColumnElement[bool]:
    """Return `column >= start` as a closed range.

    PostgreSQL expects an open range to match a third of the family's history. With a long history
    it would then reject the prepared plan, and plan every execution again.
    """
    return column.between(start, literal_column("'infinity'"))


def _aggregate_rows(query: Select[*tuple[Any, ...]]) -> ColumnElement[Any]:
    """Return an SQL array of the rows of `query`, in their order."""
    return func.array(select(query.subquery().table_valued()).scalar_subquery())


IS_UNCERTAIN = Item.is_child_uncertain | Item.is_date_uncertain

CHILDREN = (
    select(Child.id, Child.name, Child.year_group, Child.colour, Child.school)
    .where(Child.family_id == FAMILY_ID)
    .order_by(Child.created_at, Child.name)
)
CHANGES = select(
    ItemChange.item_id,
    ItemChange.field,
    ItemChange.old_value,
    ItemChange.new_value,
    ItemChange.changed_at,
).where(
    ItemChange.family_id == FAMILY_ID,
    _is_on_or_after(ItemChange.changed_at, SINCE),
    ~ItemChange.is_parent_edit,
)
# Each of these repeats `family_id`, so that each is one range of its own index.
IS_UPCOMING = and_(
    Item.family_id == FAMILY_ID,
    _is_on_or_after(Item.last_date, FIRST_DATE),
    (func.coalesce(Item.date, Item.deadline) <= LAST_DATE) | IS_UNCERTAIN,
)
IS_RECENT = and_(
    Item.family_id == FAMILY_ID,
    _is_on_or_after(Item.created_at, func.least(SINCE, UNCERTAIN_SINCE)),
    (Item.created_at >= SINCE) | IS_UNCERTAIN,
)
IS_CHANGED = Item.id == any_(
    func.array(CHANGES.with_only_columns(ItemChange.item_id).scalar_subquery())
)
REVIEW_SOURCE_IDS = (
    select(Source.id)
    .join_from(ItemSource, Source)
    .where(
        ItemSource.item_id == Item.id,
        Source.status == "needs_review",
        func.jsonb_array_length(Source.review_reasons) == 0,
        ~exists().where(PendingChange.source_id == Source.id),
    )
    .scalar_subquery()
)
ITEMS = select(
    Item.id,
    Item.title,
    Item.status,
    Item.date,
    Item.end_date,
    Item.start_time,
    Item.end_time,
    Item.deadline,
    Item.weekdays,
    Item.location,
    Item.cost_minor,
    Item.currency,
    Item.is_outdoor,
    Item.is_closure,
    Item.is_child_uncertain.label("is_child_uncertain"),
    Item.is_date_uncertain,
    Item.child_ids,
    Item.school,
    Item.excluded_dates,
    Item.last_date,
    Item.created_at,
    case((IS_UNCERTAIN, func.array(REVIEW_SOURCE_IDS))).label("review_source_ids"),
).where(IS_UPCOMING | IS_RECENT | IS_CHANGED, Item.visibility == "visible")
TASKS = TASK_QUERY.where(
    Task.family_id == FAMILY_ID,
    _is_on_or_after(Task.last_listed_date, FIRST_DATE),
    Task.due_date.is_(None) | (Task.due_date <= LAST_DUE_DATE),
    TASK_ITEM.visibility == "visible",
    TASK_ITEM.status == "scheduled",
)
NEWS = (
    select(
        Source.id.label("source_id"),
        func.unnest(Source.news).label("text"),
        Source.received_at,
        Source.processed_at,
    )
    .where(Source.family_id == FAMILY_ID, _is_on_or_after(Source.processed_at, SINCE))
    .order_by(Source.received_at)
)
# A bound parameter in place of the literal would not match the partial index.
UNRESOLVED_SOURCE_COUNT = select(func.count()).where(
    Source.family_id == FAMILY_ID, Source.status != literal_column("'done'")
)
WEATHER_SUGGESTION = (
    select(CachedForecast.suggestion)
    .join_from(Family, WeatherArea)
    .join(CachedForecast, FORECAST_MATCHES_FAMILY)
    .where(Family.id == FAMILY_ID, CachedForecast.date == FIRST_DATE)
)
WEATHER_DISMISSED_BY = (
    select(WeatherDismissal.user_id)
    .join(Member)
    .where(Member.family_id == FAMILY_ID, WeatherDismissal.date == FIRST_DATE)
)

RECORDS = select(
    _aggregate_rows(CHILDREN).label("children"),
    _aggregate_rows(ITEMS).label("items"),
    _aggregate_rows(CHANGES.order_by(ItemChange.id)).label("changes"),
    _aggregate_rows(TASKS).label("tasks"),
    _aggregate_rows(NEWS).label("news"),
    UNRESOLVED_SOURCE_COUNT.label("unresolved_source_count"),
    exists().where(Source.family_id == FAMILY_ID).label("has_sources"),
    WEATHER_SUGGESTION.label("weather_suggestion"),
    func.array(WEATHER_DISMISSED_BY.scalar_subquery()).label("weather_dismissed_by"),
).subquery()
RECORDS_QUERY = CompiledQuery(select(cast(func.row_to_json(RECORDS.table_valued()), Text)))
RECORDS_ADAPTER = TypeAdapter(FamilyRecords)


def load_family_records(
    connection: Connection,
    family_id: UUID,
    *,
    first_date: dt.date,
    last_date: dt.date,
    last_due_date: dt.date,
    since: dt.datetime,
) -> FamilyRecords:
    """Return what falls from `first_date` to `last_date`, is uncertain, or is new `since`.

    Tasks are those that are unexpired on `first_date`, and undated or due by `last_due_date`.
    """
    uncertain_since = dt.datetime.combine(
        first_date - UNCERTAIN_ITEM_RETENTION, dt.time.min, dt.UTC
    )
    [(records_json,)] = RECORDS_QUERY.fetch_rows(
        connection,
        family_id=family_id,
        first_date=first_date,
        last_date=last_date,
        last_due_date=last_due_date,
        since=since,
        uncertain_since=uncertain_since,
    )
    return RECORDS_ADAPTER.validate_json(records_json)
