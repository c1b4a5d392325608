"""Request and response bodies for reviewing a source."""

from marshmallow import fields, validate

from gatepost.items.schemas import ItemSchema
from gatepost.web.schemas import ApiSchema, LocalDate, LocalTime


class ItemDraftSchema(ApiSchema):
    """Initial values for adding a missed item."""

    title = fields.String(required=True)
    date = LocalDate(required=True, allow_none=True)
    deadline = LocalDate(required=True, allow_none=True)
    start_time = LocalTime(required=True, allow_none=True)
    end_time = LocalTime(required=True, allow_none=True)
    cost_minor = fields.Integer(required=True, allow_none=True)


class ItemReviewReasonSchema(ApiSchema):
    id = fields.UUID(required=True)
    code = fields.String(required=True)
    message = fields.String(required=True)
    source_excerpt = fields.String(required=True, allow_none=True)
    draft = fields.Nested(ItemDraftSchema, required=True)


class CandidateItemSchema(ApiSchema):
    id = fields.UUID(required=True)
    title = fields.String(required=True)
    date = LocalDate(required=True, allow_none=True)
    child_ids = fields.List(fields.UUID(), required=True)


class PendingChangeSchema(ApiSchema):
    id = fields.UUID(required=True)
    source_excerpt = fields.String(required=True)
    candidates = fields.List(fields.Nested(CandidateItemSchema), required=True)


class ChangeResolutionSchema(ApiSchema):
    item_ids = fields.List(
        fields.UUID(),
        required=True,
        metadata={"description": "The candidates that changed. With none, a new item is made."},
    )


class SenderOfferSchema(ApiSchema):
    sender_address = fields.String(required=True)
    child_ids = fields.List(fields.UUID(), required=True)


class SenderMappingSchema(SenderOfferSchema):
    id = fields.UUID(required=True)


class SenderMappingInputSchema(ApiSchema):
    source_id = fields.UUID(required=True)
    child_ids = fields.List(
        fields.UUID(),
        required=True,
        validate=validate.Length(min=1, error="Choose at least one child."),
    )


class SourceReviewSchema(ApiSchema):
    items = fields.List(fields.Nested(ItemSchema), required=True)
    review_reasons = fields.List(fields.Nested(ItemReviewReasonSchema), required=True)
    pending_changes = fields.List(fields.Nested(PendingChangeSchema), required=True)
    news = fields.List(fields.String(), required=True)
    sender_offer = fields.Nested(SenderOfferSchema, required=True, allow_none=True)
