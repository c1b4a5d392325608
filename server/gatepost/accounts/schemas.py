"""Request and response bodies of the sign-in and account routes."""

from typing import get_args

from marshmallow import fields, validate

from gatepost.accounts.fields import EmailAddress, Nonce, Password
from gatepost.families.models import Role
from gatepost.families.schemas import FamilySchema
from gatepost.web.schemas import ApiSchema, SingleLineText


class ProfileSchema(ApiSchema):
    display_name = SingleLineText(required=True, max_length=40)


class SignUpSchema(ProfileSchema):
    email = EmailAddress(required=True)
    password = Password(required=True, is_new=True)
    nonce = Nonce()


class LoginSchema(ApiSchema):
    email = EmailAddress(required=True)
    password = Password(required=True, is_new=False)


class CodeRequestSchema(ApiSchema):
    email = EmailAddress(required=True)
    nonce = Nonce()
    new_password = Password(is_new=True)


class CodeVerificationSchema(ApiSchema):
    nonce = Nonce()
    code = SingleLineText(required=True, max_length=60)


class PasswordChangeSchema(ApiSchema):
    current_password = Password(required=True, is_new=False)
    new_password = Password(required=True, is_new=True)


class UserSchema(ApiSchema):
    id = fields.UUID(required=True)
    email = fields.String(required=True)
    display_name = fields.String(required=True)


class AccountSchema(ApiSchema):
    user = fields.Nested(UserSchema, required=True)
    role = fields.String(required=True, allow_none=True, validate=validate.OneOf(get_args(Role)))
    family = fields.Nested(FamilySchema, required=True, allow_none=True)


class SessionSchema(ApiSchema):
    token = fields.String(required=True)
    account = fields.Nested(AccountSchema, required=True)
