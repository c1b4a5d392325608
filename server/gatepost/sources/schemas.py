"""Request and response bodies of the source routes."""

from typing import get_args

from flask_smorest.fields import Upload
from marshmallow import fields, validate

from gatepost.documents.limits import MAX_PASTE_CHARACTERS
from gatepost.sources.models import SourceKind, SourceStatus
from gatepost.web.pagination import PageQuerySchema, PageSchema
from gatepost.web.schemas import ApiSchema, LocalDate, LocalTime, Text


class SubmissionSchema(ApiSchema):
    idempotency_key = fields.UUID(
        load_default=None,
        metadata={"description": "The same key with the same content returns the first source."},
    )


class PasteInputSchema(SubmissionSchema):
    text = Text(required=True, max_length=MAX_PASTE_CHARACTERS)


class UploadFormSchema(SubmissionSchema):
    kind = fields.String(required=True, validate=validate.OneOf(["photo", "pdf"]))


class UploadInputSchema(UploadFormSchema):
    files = fields.List(Upload(), required=True)


class SourceQuerySchema(PageQuerySchema):
    unresolved = fields.Boolean(
        load_default=False, metadata={"description": "List only sources that are not done."}
    )


class SourceSummarySchema(ApiSchema):
    id = fields.UUID(required=True, attribute="source.id")
    kind = fields.String(
        required=True, attribute="source.kind", validate=validate.OneOf(get_args(SourceKind))
    )
    status = fields.String(
        required=True, attribute="source.status", validate=validate.OneOf(get_args(SourceStatus))
    )
    error = fields.String(required=True, allow_none=True, attribute="source.error")
    from_name = fields.String(required=True, allow_none=True, attribute="source.from_name")
    from_address = fields.String(required=True, allow_none=True, attribute="source.from_address")
    received_at = fields.AwareDateTime(required=True, attribute="source.received_at")
    received_date = LocalDate(required=True)
    received_time = LocalTime(required=True)
    title = fields.String(required=True)
    item_count = fields.Integer(required=True)
    added_by = fields.String(
        required=True,
        allow_none=True,
        metadata={"description": 'A user id, "inbound", or null for a deleted account.'},
    )
    added_by_name = fields.String(required=True, allow_none=True)


class SourceFileSchema(ApiSchema):
    id = fields.UUID(required=True)
    file_name = fields.String(required=True)
    content_type = fields.String(required=True)
    byte_count = fields.Integer(required=True)


class SourcePreviewSchema(SourceFileSchema):
    page_number = fields.Integer(required=True)
    width = fields.Integer(required=True)
    height = fields.Integer(required=True)


class SourceSchema(SourceSummarySchema):
    subject = fields.String(required=True, allow_none=True, attribute="source.subject")
    raw_text = fields.String(required=True, allow_none=True, attribute="source.raw_text")
    originals = fields.List(fields.Nested(SourceFileSchema), required=True)
    attachments = fields.List(fields.Nested(SourceFileSchema), required=True)
    previews = fields.List(fields.Nested(SourcePreviewSchema), required=True)


class SourcePageSchema(PageSchema):
    results = fields.List(fields.Nested(SourceSummarySchema), required=True)
