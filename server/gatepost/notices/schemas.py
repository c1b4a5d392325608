"""The JSON form of a notice."""

from marshmallow import fields

from gatepost.web.schemas import ApiSchema


class NoticeSchema(ApiSchema):
    id = fields.UUID(required=True)
    title = fields.String(required=True)
    body = fields.String(required=True)
    action_label = fields.String(required=True, allow_none=True)
    action_route = fields.String(required=True, allow_none=True)
