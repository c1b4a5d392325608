"""Request and response bodies of items."""

from typing import get_args

from marshmallow import fields, validate
from pydantic.alias_generators import to_camel

from gatepost.extractor.schema import (
    MAX_AMOUNT_MINOR,
    MAX_REQUEST_TITLE_LENGTH,
    MAX_TITLE_LENGTH,
    ItemStatus,
    RequestType,
)
from gatepost.items.models import ItemVisibility
from gatepost.items.occurrences import WEEKDAYS
from gatepost.sources.models import SourceKind
from gatepost.tasks.schemas import ListedTaskSchema
from gatepost.web.schemas import ApiSchema, LocalDate, LocalTime, SingleLineText

MAX_LOCATION_LENGTH = 120
MAX_URL_LENGTH = 2000
MAX_REQUEST_COUNT = 30
MAX_EXCLUDED_DATE_COUNT = 366

ITEM_STATUSES = validate.OneOf(get_args(ItemStatus))


class FieldName(fields.String):
    """The name of an `Item` column, written as its JSON key."""

    def _serialize(self, value: object, attr: str | None, obj: object, **kwargs: object) -> str:
        return to_camel(str(value))


class ItemChangeSchema(ApiSchema):
    field = FieldName(required=True)
    old_value = fields.String(required=True, allow_none=True)
    new_value = fields.String(required=True, allow_none=True)
    at = fields.DateTime(required=True, attribute="changed_at")


class HistoryEntrySchema(ItemChangeSchema):
    id = fields.Integer(required=True)
    source_id = fields.UUID(required=True, allow_none=True)
    is_parent_edit = fields.Boolean(required=True)
    changed_by_name = fields.String(required=True, allow_none=True)


class ItemRequestSchema(ApiSchema):
    id = fields.UUID(required=True)
    type = fields.String(required=True, validate=validate.OneOf(get_args(RequestType)))
    title = fields.String(required=True)


class ItemSourceSchema(ApiSchema):
    id = fields.UUID(required=True)
    kind = fields.String(required=True, validate=validate.OneOf(get_args(SourceKind)))
    subject = fields.String(required=True, allow_none=True)
    received_date = LocalDate(required=True)
    source_excerpt = fields.String(required=True, allow_none=True)


class ItemSchema(ApiSchema):
    """Dates and times are family-local. Each field that ends in `At` is a UTC instant."""

    id = fields.UUID(required=True)
    family_id = fields.UUID(required=True)
    title = fields.String(required=True)
    status = fields.String(required=True, validate=ITEM_STATUSES)
    visibility = fields.String(required=True, validate=validate.OneOf(get_args(ItemVisibility)))
    start_at = fields.DateTime(required=True, allow_none=True)
    end_at = fields.DateTime(required=True, allow_none=True)
    all_day = fields.Boolean(required=True)
    deadline_at = fields.DateTime(required=True, allow_none=True)
    date = LocalDate(required=True, allow_none=True)
    end_date = LocalDate(required=True, allow_none=True)
    start_time = LocalTime(required=True, allow_none=True)
    end_time = LocalTime(required=True, allow_none=True)
    deadline = LocalDate(required=True, allow_none=True)
    weekdays = fields.List(fields.String(validate=validate.OneOf(WEEKDAYS)), required=True)
    excluded_dates = fields.List(LocalDate(), required=True)
    location = fields.String(required=True, allow_none=True)
    cost_minor = fields.Integer(required=True, allow_none=True)
    currency = fields.String(required=True, allow_none=True)
    action_url = fields.String(required=True, allow_none=True)
    source_excerpt = fields.String(required=True, allow_none=True)
    notes = fields.List(fields.String(), required=True)
    is_outdoor = fields.Boolean(required=True)
    is_closure = fields.Boolean(required=True)
    is_date_uncertain = fields.Boolean(required=True)
    is_child_uncertain = fields.Boolean(required=True)
    child_ids = fields.List(fields.UUID(), required=True)
    match_confidence = fields.Float(required=True)
    group_labels = fields.List(fields.String(), required=True)
    school = fields.String(required=True, allow_none=True)
    fingerprint = fields.String(required=True)
    requests = fields.List(fields.Nested(ItemRequestSchema), required=True)
    source_ids = fields.List(fields.UUID(), required=True)
    sources = fields.List(fields.Nested(ItemSourceSchema), required=True)
    history = fields.List(fields.Nested(HistoryEntrySchema), required=True)
    changes = fields.List(
        fields.Nested(ItemChangeSchema),
        required=True,
        metadata={"description": "What the Changed chip shows."},
    )


class ItemDetailSchema(ItemSchema):
    tasks = fields.List(fields.Nested(ListedTaskSchema), required=True)


class ItemRequestInputSchema(ApiSchema):
    """A form or a thing to bring. Payments follow from the item's cost."""

    id = fields.UUID()
    type = fields.String(required=True, validate=validate.OneOf(("form", "bring")))
    title = SingleLineText(max_length=MAX_REQUEST_TITLE_LENGTH, required=True)


class ItemUpdateSchema(ApiSchema):
    """Sending `childIds` resolves "Check child", and sending `date` resolves "Check date"."""

    title = SingleLineText(max_length=MAX_TITLE_LENGTH)
    status = fields.String(validate=ITEM_STATUSES)
    visibility = fields.String(validate=validate.OneOf(("visible", "dismissed")))
    date = LocalDate(allow_none=True)
    end_date = LocalDate(allow_none=True)
    start_time = LocalTime(allow_none=True)
    end_time = LocalTime(allow_none=True)
    deadline = LocalDate(allow_none=True)
    weekdays = fields.List(fields.String(validate=validate.OneOf(WEEKDAYS)))
    excluded_dates = fields.List(LocalDate(), validate=validate.Length(max=MAX_EXCLUDED_DATE_COUNT))
    location = SingleLineText(min_length=0, max_length=MAX_LOCATION_LENGTH, allow_none=True)
    cost_minor = fields.Integer(
        strict=True,
        allow_none=True,
        validate=validate.Range(0, MAX_AMOUNT_MINOR, error="Enter a cost from 0 to 1,000,000."),
    )
    action_url = SingleLineText(min_length=0, max_length=MAX_URL_LENGTH, allow_none=True)
    is_outdoor = fields.Boolean()
    is_closure = fields.Boolean()
    child_ids = fields.List(
        fields.UUID(), validate=validate.Length(min=1, error="Choose at least one child.")
    )
    requests = fields.List(
        fields.Nested(ItemRequestInputSchema),
        validate=validate.Length(max=MAX_REQUEST_COUNT, error="Add at most {max} tasks."),
    )


class ItemCreationSchema(ItemUpdateSchema):
    title = SingleLineText(max_length=MAX_TITLE_LENGTH, required=True)
    review_reason_id = fields.UUID(metadata={"description": "The reason that the item resolves."})
