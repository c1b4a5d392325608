"""Schema fields for addresses, passwords and nonces."""

import unicodedata
from collections.abc import Mapping
from typing import Any, Unpack

from email_validator import EmailNotValidError, validate_email
from marshmallow import ValidationError, fields, validate

from gatepost.web.schemas import FieldOptions, SingleLineText

MAX_EMAIL_LENGTH = 254
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128


class EmailAddress(SingleLineText):
    """Loads as lower-case ASCII, which every SMTP relay accepts."""

    def __init__(self, **options: Unpack[FieldOptions]) -> None:
        super().__init__(max_length=MAX_EMAIL_LENGTH, **options)
        self.metadata = {"examples": ["sam@example.org"]}

    def clean_text(self, text: str) -> str:
        """Undo what copying and phone keyboards add to an address."""
        text = unicodedata.normalize("NFKC", super().clean_text(text))
        return text.removeprefix("mailto:").rstrip(".,; ").replace("’", "'")

    def _deserialize(
        self, value: object, attr: str | None, data: Mapping[str, Any] | None, **kwargs: object
    ) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        error = ValidationError("Enter an email address such as name@example.com.")
        # Mail libraries decode "=?" as an RFC 2047 encoded word, which would change the recipient.
        if len(text) > MAX_EMAIL_LENGTH or "=?" in text:
            raise error
        try:
            address = validate_email(
                text, check_deliverability=False, allow_smtputf8=False, allow_display_name=True
            )
        except EmailNotValidError as cause:
            raise error from cause
        return str(address.ascii_email).lower()


class Password(fields.String):
    """Taken exactly as typed. `is_new` applies the minimum length."""

    def __init__(self, *, is_new: bool, **options: Unpack[FieldOptions]) -> None:
        minimum = (
            validate.Length(min=MIN_PASSWORD_LENGTH, error="Use at least {min} characters.")
            if is_new
            else validate.Length(min=1, error="Enter your password.")
        )
        maximum = validate.Length(max=MAX_PASSWORD_LENGTH, error="Use at most {max} characters.")
        super().__init__(validate=[minimum, maximum], **options)


class Nonce(fields.String):
    """A random value that only the requesting device knows."""

    def __init__(self) -> None:
        super().__init__(required=True, validate=validate.Regexp(r"^[A-Za-z0-9_-]{32,128}$"))
