"""Keyset pagination, newest first. The cost of a page does not grow with history."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any, Generic, TypeVar
from uuid import UUID

from marshmallow import ValidationError, fields, validate
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from gatepost.web.schemas import ApiSchema

CURSOR_TIME_FORMAT = "%Y%m%dT%H%M%S.%f"

Record = TypeVar("Record")


class Cursor(fields.Field[tuple[datetime, UUID]]):
    """The timestamp and id of the last record of the previous page, as an opaque string."""

    def _serialize(
        self, value: tuple[datetime, UUID] | None, attr: str | None, obj: object, **kwargs: object
    ) -> str | None:
        if value is None:
            return None
        timestamp, record_id = value
        return f"{timestamp.astimezone(UTC):{CURSOR_TIME_FORMAT}}_{record_id}"

    def _deserialize(
        self, value: object, attr: str | None, data: Mapping[str, Any] | None, **kwargs: object
    ) -> tuple[datetime, UUID]:
        timestamp_text, _, id_text = str(value).partition("_")
        try:
            timestamp = datetime.strptime(timestamp_text, CURSOR_TIME_FORMAT).replace(tzinfo=UTC)
            return timestamp, UUID(id_text)
        except ValueError as error:
            raise ValidationError("Not a cursor from a previous page.") from error


class PageQuerySchema(ApiSchema):
    cursor = Cursor(metadata={"type": "string"})
    limit = fields.Integer(load_default=30, validate=validate.Range(1, 100))


class PageSchema(ApiSchema):
    """A subclass adds `results`, the list of its records."""

    next_cursor = Cursor(required=True, allow_none=True, metadata={"type": ["string", "null"]})


@dataclass(frozen=True)
class Page(Generic[Record]):
    results: list[Record]
    next_cursor: tuple[datetime, UUID] | None


def fetch_page(
    session: Session,
    query: Select[Record],
    sort_key: tuple[InstrumentedAttribute[datetime], InstrumentedAttribute[UUID]],
    *,
    limit: int,
    cursor: tuple[datetime, UUID] | None = None,
) -> Page[Record]:
    """Return up to `limit` records of `query` that follow `cursor`, by descending `sort_key`."""
    time_column, id_column = sort_key
    if cursor is not None:
        query = query.where(tuple_(time_column, id_column) < cursor)
    query = query.order_by(time_column.desc(), id_column.desc()).limit(limit + 1)
    records = list(session.scalars(query))
    if len(records) <= limit:
        return Page(records, None)
    last_record = records[limit - 1]
    next_cursor = getattr(last_record, time_column.key), getattr(last_record, id_column.key)
    return Page(records[:limit], next_cursor)
