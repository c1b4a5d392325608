"""The JSON forms of weather suggestions and areas."""

from marshmallow import fields, validate

from gatepost.web.schemas import ApiSchema, LocalDate


class WeatherNoteSchema(ApiSchema):
    date = LocalDate(required=True)
    summary = fields.String(required=True)


class WeatherDismissalSchema(ApiSchema):
    date = LocalDate(required=True)


class WeatherAreaSchema(ApiSchema):
    latitude = fields.Float(required=True, validate=validate.Range(-90, 90))
    longitude = fields.Float(required=True, validate=validate.Range(-180, 180))
