"""What the responses of Today and Tasks share: the family's date, children and tasks."""

import datetime as dt
from dataclasses import dataclass
from typing import get_args

from marshmallow import fields, validate
from pydantic import with_config

from gatepost.families.models import ChildColour
from gatepost.local_time import convert_to_instant
from gatepost.tasks.listing import ListedTask
from gatepost.tasks.schemas import ListedTaskSchema
from gatepost.today.records import AgendaChild
from gatepost.today.serialization import RESPONSE_CONFIG
from gatepost.web.schemas import ApiSchema, LocalDate

UNCHANGED_DESCRIPTION = "Nothing has changed since the response whose ETag is in If-None-Match."


@with_config(RESPONSE_CONFIG)
@dataclass(kw_only=True)
class DayResponse:
    date: dt.date
    day_ends_at: dt.datetime
    children: list[AgendaChild]
    tasks: list[ListedTask]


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


def get_day_end(date: dt.date, time_zone: str) -> dt.datetime:
    return convert_to_instant(date + dt.timedelta(days=1), None, time_zone)
