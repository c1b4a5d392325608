"""Request and response bodies of the family, member and child routes."""

import datetime as dt
from typing import Unpack, get_args

from marshmallow import ValidationError, fields, validate, validates

from gatepost.accounts.fields import EmailAddress
from gatepost.families.models import ChildColour, Role
from gatepost.families.time_zones import find_time_zone
from gatepost.web.schemas import ApiSchema, FieldOptions, LocalDate, LocalTime, SingleLineText

CONFIRMATION_WORD = "DELETE"
MAX_CLASS_NAME_COUNT = 10
NOON = dt.time(12)


class TimeZone(SingleLineText):
    def clean_text(self, text: str) -> str:
        time_zone = find_time_zone(super().clean_text(text))
        if time_zone is None:
            raise ValidationError("Choose a time zone such as Europe/London.")
        return time_zone


class MorningTime(LocalTime):
    def __init__(self, **options: Unpack[FieldOptions]) -> None:
        super().__init__(**options)
        bounds = validate.Range(max=NOON, max_inclusive=False, error="Choose a time before 12:00.")
        # `And` hides the bounds from OpenAPI, where they must be numbers.
        self.validators.append(validate.And(bounds))


class EveningTime(LocalTime):
    def __init__(self, **options: Unpack[FieldOptions]) -> None:
        super().__init__(**options)
        bounds = validate.Range(min=NOON, error="Choose 12:00 or later.")
        self.validators.append(validate.And(bounds))


class FamilyInputSchema(ApiSchema):
    name = SingleLineText(required=True, max_length=60)
    time_zone = TimeZone(required=True, max_length=64)
    morning_time = MorningTime()
    evening_time = EveningTime()


class FamilyChangesSchema(FamilyInputSchema):
    """Instantiated with `partial=True`, so that absent fields stay unchanged."""


class FamilySchema(ApiSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    time_zone = fields.String(required=True)
    morning_time = LocalTime(required=True)
    evening_time = LocalTime(required=True)
    forward_address = fields.String(required=True)
    owner_id = fields.UUID(required=True)


class TimeZoneListSchema(ApiSchema):
    time_zones = fields.List(fields.String(), required=True)


class DeletionSchema(ApiSchema):
    confirmation = SingleLineText(required=True, max_length=30)

    @validates("confirmation")
    def validate_confirmation(self, confirmation: str, data_key: str) -> None:
        if confirmation.upper() != CONFIRMATION_WORD:
            raise ValidationError(f"Type {CONFIRMATION_WORD} to confirm.")


class ChildInputSchema(ApiSchema):
    name = SingleLineText(required=True, max_length=40)
    year_group = SingleLineText(required=True, max_length=40)
    school = SingleLineText(allow_none=True, min_length=0, max_length=100)
    class_names = fields.List(
        SingleLineText(min_length=0, max_length=40),
        validate=validate.Length(max=MAX_CLASS_NAME_COUNT, error="Add at most {max} names."),
    )
    colour = fields.String(validate=validate.OneOf(get_args(ChildColour)))


class ChildChangesSchema(ChildInputSchema):
    """Instantiated with `partial=True`, so that absent fields stay unchanged."""


class ChildSchema(ApiSchema):
    id = fields.UUID(required=True, attribute="child.id")
    name = fields.String(required=True, attribute="child.name")
    year_group = fields.String(required=True, attribute="child.year_group")
    school = fields.String(required=True, allow_none=True, attribute="child.school")
    class_names = fields.List(fields.String(), required=True, attribute="child.class_names")
    colour = fields.String(
        required=True, attribute="child.colour", validate=validate.OneOf(get_args(ChildColour))
    )
    suggested_year_group = fields.String(
        required=True,
        allow_none=True,
        metadata={"description": "Not null while yearGroup dates from an earlier school year."},
    )


class MemberSchema(ApiSchema):
    user_id = fields.UUID(required=True)
    display_name = fields.String(required=True, attribute="user.display_name")
    email = fields.String(required=True, attribute="user.email")
    role = fields.String(required=True, validate=validate.OneOf(get_args(Role)))


class InviteInputSchema(ApiSchema):
    email = EmailAddress(allow_none=True, load_default=None)


class InviteSchema(ApiSchema):
    id = fields.UUID(required=True, attribute="invite.id")
    email = fields.String(required=True, allow_none=True, attribute="invite.email")
    created_by = fields.UUID(required=True, attribute="invite.created_by")
    expires_at = fields.DateTime(required=True, attribute="invite.expires_at")
    expiry_date = LocalDate(required=True)


class CreatedInviteSchema(InviteSchema):
    code = fields.String(required=True, metadata={"description": "Returned only this once."})


class JoinSchema(ApiSchema):
    code = SingleLineText(required=True, max_length=300)
