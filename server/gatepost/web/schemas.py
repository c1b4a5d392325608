"""The base schema and the fields that all routes share."""

import datetime as dt
from collections.abc import Mapping
from typing import Any, TypedDict, Unpack

from marshmallow import Schema, fields, validate
from pydantic.alias_generators import to_camel

from gatepost.documents.text import normalise_line
from gatepost.text import sanitize_text

MIN_DATE = dt.date(2000, 1, 1)
MAX_DATE = dt.date(2099, 12, 31)


class FieldOptions(TypedDict, total=False):
    """The marshmallow field options that the fields below pass on."""

    required: bool
    allow_none: bool
    load_default: object
    attribute: str


class ApiSchema(Schema):
    """Attributes are snake_case in Python and camelCase in JSON."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or to_camel(field_name)


class Text(fields.String):
    """Typed text of any number of lines, trimmed and safe to store."""

    def __init__(
        self, *, max_length: int, min_length: int = 1, **options: Unpack[FieldOptions]
    ) -> None:
        validators = [
            validate.Length(min=min_length, error="Fill this in."),
            validate.Length(max=max_length, error=f"Use at most {max_length:,} characters."),
        ]
        super().__init__(validate=validators, **options)

    def clean_text(self, text: str) -> str:
        return sanitize_text(text).strip()

    def _deserialize(
        self, value: object, attr: str | None, data: Mapping[str, Any] | None, **kwargs: object
    ) -> str:
        return self.clean_text(super()._deserialize(value, attr, data, **kwargs))


class SingleLineText(Text):
    """A name or title, normalised as message text is, so that the two can match."""

    def clean_text(self, text: str) -> str:
        return normalise_line(text)


class LocalDate(fields.Date):
    """A date in the family's time zone, as YYYY-MM-DD."""

    def __init__(self, **options: Unpack[FieldOptions]) -> None:
        error = f"Choose a date from {MIN_DATE.year} to {MAX_DATE.year}."
        # `And` hides the bounds from OpenAPI, where minimum and maximum must be numbers.
        validator = validate.And(validate.Range(MIN_DATE, MAX_DATE, error=error))
        super().__init__(validate=validator, **options)


class LocalTime(fields.Time):
    """A wall-clock time in the family's time zone, as HH:MM."""

    def __init__(self, **options: Unpack[FieldOptions]) -> None:
        super().__init__(
            "%H:%M",
            error_messages={"invalid": "Enter a time such as 07:30."},
            metadata={"pattern": "^([01]?[0-9]|2[0-3]):[0-5][0-9]$"},
            **options,
        )
