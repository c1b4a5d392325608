"""The response body of the health check."""

from marshmallow import fields, validate

from gatepost.web.schemas import ApiSchema


class HealthSchema(ApiSchema):
    status = fields.String(required=True, validate=validate.OneOf(["ok", "lagging"]))
    queue_lag_seconds = fields.Dict(fields.String(), fields.Integer(), required=True)
    brief_lag_seconds = fields.Integer(required=True)
