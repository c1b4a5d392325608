"""The response body of the forwarding routes."""

from typing import get_args

from marshmallow import fields, validate

from gatepost.forwarding.models import ForwardingTestStatus
from gatepost.web.schemas import ApiSchema, LocalDate, LocalTime


class ForwardingStatusSchema(ApiSchema):
    address = fields.String(required=True)
    last_received_date = LocalDate(required=True, allow_none=True)
    last_received_time = LocalTime(required=True, allow_none=True)
    confirmation_url = fields.String(required=True, allow_none=True)
    test_status = fields.String(
        required=True, validate=validate.OneOf(get_args(ForwardingTestStatus))
    )
