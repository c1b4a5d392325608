"""Request and response bodies of items."""

from marshmallow import fields
from pydantic.alias_generators import to_camel

from gatepost.web.schemas import ApiSchema


class FieldName(fields.String):
    """The name of an `Item` column, written as its JSON key."""

    def _serialize(self, value: object, attr: str | None, obj: object, **kwargs: object) -> str:
        return to_camel(str(value))


class ItemChangeSchema(ApiSchema):
    field = FieldName(required=True)
    old_value = fields.String(required=True, allow_none=True)
    new_value = fields.String(required=True, allow_none=True)
    at = fields.AwareDateTime(required=True, attribute="changed_at")
