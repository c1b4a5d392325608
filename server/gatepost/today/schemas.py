"""The OpenAPI descriptions of `DayResponse` and `TodayResponse`."""

from typing import get_args

from marshmallow import fields, validate

from gatepost.extractor.schema import ItemStatus
from gatepost.families.models import ChildColour
from gatepost.items.schemas import ItemChangeSchema
from gatepost.notices.schemas import NoticeSchema
from gatepost.tasks.schemas import ListedTaskSchema
from gatepost.weather.schemas import WeatherNoteSchema
from gatepost.web.schemas import ApiSchema, LocalDate, LocalTime


class AgendaChildSchema(ApiSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    year_group = fields.String(required=True)
    colour = fields.String(required=True, validate=validate.OneOf(get_args(ChildColour)))
    school = fields.String(required=True, allow_none=True)


class DaySchema(ApiSchema):
    date = LocalDate(required=True)
    day_ends_at = fields.DateTime(
        required=True, metadata={"description": "From this instant, a cached copy is out of date."}
    )
    children = fields.List(fields.Nested(AgendaChildSchema), required=True)
    tasks = fields.List(fields.Nested(ListedTaskSchema), required=True)


class AgendaItemSchema(ApiSchema):
    id = fields.UUID(required=True)
    title = fields.String(required=True)
    status = fields.String(required=True, validate=validate.OneOf(get_args(ItemStatus)))
    date = LocalDate(required=True, allow_none=True)
    end_date = LocalDate(required=True, allow_none=True)
    start_time = LocalTime(required=True, allow_none=True)
    end_time = LocalTime(required=True, allow_none=True)
    deadline = LocalDate(required=True, allow_none=True)
    weekdays = fields.List(fields.String(), required=True)
    location = fields.String(required=True, allow_none=True)
    cost_minor = fields.Integer(required=True, allow_none=True)
    currency = fields.String(required=True, allow_none=True)
    is_outdoor = fields.Boolean(required=True)
    is_closure = fields.Boolean(required=True)
    is_child_uncertain = fields.Boolean(required=True)
    is_date_uncertain = fields.Boolean(required=True)
    child_ids = fields.List(fields.UUID(), required=True)
    school = fields.String(required=True, allow_none=True)
    changes = fields.List(fields.Nested(ItemChangeSchema), required=True)


class OccurrenceSchema(ApiSchema):
    date = LocalDate(required=True, allow_none=True)
    item = fields.Nested(AgendaItemSchema, required=True)


class NewsHeadlineSchema(ApiSchema):
    source_id = fields.UUID(required=True)
    text = fields.String(required=True)
    received_at = fields.DateTime(required=True)


class TodaySchema(DaySchema):
    summary = fields.String(required=True)
    items = fields.List(fields.Nested(AgendaItemSchema), required=True)
    to_check = fields.List(fields.Nested(OccurrenceSchema), required=True)
    changed = fields.List(fields.Nested(OccurrenceSchema), required=True)
    coming_up = fields.List(fields.Nested(OccurrenceSchema), required=True)
    news = fields.List(fields.Nested(NewsHeadlineSchema), required=True)
    unresolved_source_count = fields.Integer(required=True)
    has_sources = fields.Boolean(required=True)
    weather = fields.Nested(WeatherNoteSchema, required=True, allow_none=True)
    notices = fields.List(fields.Nested(NoticeSchema), required=True)
