"""The JSON forms of briefs, brief settings and push tokens."""

from typing import get_args

from marshmallow import fields, validate

from gatepost.briefs.content import SectionKind
from gatepost.briefs.models import BriefSlot
from gatepost.families.models import BriefChannel, ChildColour
from gatepost.families.schemas import EveningTime, MorningTime
from gatepost.services import PushPlatform
from gatepost.weather.schemas import WeatherAreaSchema, WeatherNoteSchema
from gatepost.web.pagination import PageSchema
from gatepost.web.schemas import ApiSchema, LocalDate, LocalTime

PUSH_TOKEN_PATTERN = r"^[!-~]{1,1024}$"


class BriefLineSchema(ApiSchema):
    text = fields.String(required=True)
    detail = fields.String(required=True, allow_none=True)
    route = fields.String(required=True)
    action_url = fields.String(required=True, allow_none=True)


class BriefSectionSchema(ApiSchema):
    kind = fields.String(required=True, validate=validate.OneOf(get_args(SectionKind)))
    heading = fields.String(required=True)
    child_colour = fields.String(
        required=True, allow_none=True, validate=validate.OneOf(get_args(ChildColour))
    )
    lines = fields.List(fields.Nested(BriefLineSchema), required=True)


class BriefSummarySchema(ApiSchema):
    id = fields.UUID(required=True)
    slot = fields.String(required=True, validate=validate.OneOf(get_args(BriefSlot)))
    for_date = LocalDate(required=True)
    headline = fields.String(required=True)
    text = fields.String(required=True)
    created_at = fields.DateTime(required=True)


class BriefSchema(BriefSummarySchema):
    sections = fields.List(fields.Nested(BriefSectionSchema), required=True)
    item_ids = fields.List(fields.UUID(), required=True)
    task_ids = fields.List(fields.UUID(), required=True)
    weather = fields.Nested(WeatherNoteSchema, required=True, allow_none=True)
    is_received = fields.Boolean(required=True)


class BriefPageSchema(PageSchema):
    results = fields.List(fields.Nested(BriefSummarySchema), required=True)


class BriefSettingsSchema(ApiSchema):
    channel = fields.String(required=True, validate=validate.OneOf(get_args(BriefChannel)))
    morning_time = LocalTime(required=True)
    evening_time = LocalTime(required=True)
    family_morning_time = LocalTime(required=True)
    family_evening_time = LocalTime(required=True)
    is_push_available = fields.Boolean(required=True)
    has_push_device = fields.Boolean(
        required=True, metadata={"description": "Whether any of the caller's devices has a token."}
    )
    is_weather_available = fields.Boolean(required=True)
    weather_area = fields.Nested(WeatherAreaSchema, required=True, allow_none=True)


class BriefSettingsUpdateSchema(ApiSchema):
    """A time of null selects the family's time."""

    channel = fields.String(
        attribute="brief_channel", validate=validate.OneOf(get_args(BriefChannel))
    )
    morning_time = MorningTime(allow_none=True)
    evening_time = EveningTime(allow_none=True)


class PushTokenSchema(ApiSchema):
    token = fields.String(required=True, validate=validate.Regexp(PUSH_TOKEN_PATTERN))
    platform = fields.String(required=True, validate=validate.OneOf(get_args(PushPlatform)))
