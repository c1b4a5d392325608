"""The response body of the subscription routes."""

from typing import get_args

from marshmallow import fields, validate

from gatepost.services import SubscriptionState
from gatepost.web.schemas import ApiSchema, LocalDate


class SubscriptionSchema(ApiSchema):
    state = fields.String(required=True, validate=validate.OneOf(get_args(SubscriptionState)))
    is_billing_available = fields.Boolean(required=True)
    trial_ends_at = fields.DateTime(required=True, allow_none=True)
    trial_end_date = LocalDate(required=True, allow_none=True)
    renews_at = fields.DateTime(required=True, allow_none=True)
    renewal_date = LocalDate(required=True, allow_none=True)
