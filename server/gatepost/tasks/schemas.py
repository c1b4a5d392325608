"""The requests and responses of the task routes."""

from typing import get_args

from marshmallow import fields, validate

from gatepost.extractor.schema import RequestType
from gatepost.web.schemas import ApiSchema, LocalDate


class ListedTaskSchema(ApiSchema):
    id = fields.UUID(required=True)
    item_id = fields.UUID(required=True)
    item_title = fields.String(required=True)
    item_date = LocalDate(required=True, allow_none=True)
    type = fields.String(required=True, validate=validate.OneOf(get_args(RequestType)))
    title = fields.String(required=True)
    child_ids = fields.List(fields.UUID(), required=True)
    is_child_uncertain = fields.Boolean(required=True)
    amount_minor = fields.Integer(required=True, allow_none=True)
    currency = fields.String(required=True, allow_none=True)
    action_url = fields.String(required=True, allow_none=True)
    due_date = LocalDate(required=True, allow_none=True)
    done = fields.Boolean(required=True)
    done_by = fields.UUID(required=True, allow_none=True)
    done_by_name = fields.String(required=True, allow_none=True)
    done_at = fields.DateTime(required=True, allow_none=True)


class TaskUpdateSchema(ApiSchema):
    done = fields.Boolean()
    dismissed = fields.Boolean()
