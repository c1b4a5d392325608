"""The one error format of the API: `{code, message, fields}`."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

import psycopg
from flask import Flask, Response, jsonify
from marshmallow import Schema, fields
from procrastinate.exceptions import ConnectorException
from sqlalchemy.exc import OperationalError
from werkzeug.exceptions import HTTPException, MethodNotAllowed, ServiceUnavailable

INVALID_INPUT_MESSAGE = "Check the highlighted details and try again."
DEFAULT_MESSAGE = "Something went wrong. Try again."
MESSAGE_BY_STATUS = {
    HTTPStatus.NOT_FOUND: "This is no longer here. It may have been deleted.",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "That is too large to send.",
    HTTPStatus.SERVICE_UNAVAILABLE: "Gatepost isn’t available right now. Try again in a moment.",
}

logger = logging.getLogger(__name__)


class ErrorSchema(Schema):
    code = fields.String(required=True, metadata={"description": "Stable identifier."})
    message = fields.String(required=True, metadata={"description": "Text for the parent."})
    field_errors = fields.Dict(
        fields.String(),
        fields.String(),
        required=True,
        data_key="fields",
        metadata={"description": "One message per invalid input field."},
    )


class ApiError(Exception):
    """Ends the request and rolls back its transaction. `message` is shown to the parent."""

    def __init__(
        self,
        status: int,
        code: str,
        message: str,
        field_errors: Mapping[str, str] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(f"status={status} code={code}")
        self.status = status
        self.code = code
        self.message = message
        self.field_errors = dict(field_errors or {})
        self.headers = dict(headers or {})


class InvalidInputError(ApiError):
    """`field_errors` maps camelCase field names to messages."""

    def __init__(self, field_errors: Mapping[str, str]) -> None:
        messages = list(field_errors.values())
        message = messages[0] if len(messages) == 1 else INVALID_INPUT_MESSAGE
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_input", message, field_errors)


class NotInFamilyError(ApiError):
    def __init__(self) -> None:
        super().__init__(HTTPStatus.FORBIDDEN, "not_in_family", "Not in this family")


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _render_api_error)
    app.register_error_handler(HTTPException, _render_http_exception)
    app.register_error_handler(OperationalError, _render_database_error)
    app.register_error_handler(psycopg.OperationalError, _render_database_error)
    app.register_error_handler(ConnectorException, _render_database_error)


def _render_api_error(error: ApiError) -> Response:
    response = jsonify(ErrorSchema().dump(error))
    response.status_code = error.status
    response.headers.update(error.headers)
    return response


def _render_http_exception(exception: HTTPException) -> Response:
    return _render_api_error(_convert_http_exception(exception))


def _render_database_error(error: Exception) -> Response:
    logger.error("database unavailable", exc_info=error)
    return _render_http_exception(ServiceUnavailable())


def _convert_http_exception(exception: HTTPException) -> ApiError:
    status = HTTPStatus(exception.code or HTTPStatus.INTERNAL_SERVER_ERROR)
    if status == HTTPStatus.UNPROCESSABLE_ENTITY:
        # webargs attaches `{location: {field: messages}}`.
        messages_by_location = getattr(exception, "data", {}).get("messages", {})
        return InvalidInputError(
            {
                field_name: _get_first_message(messages)
                for messages_by_field in messages_by_location.values()
                for field_name, messages in messages_by_field.items()
            }
        )
    error = ApiError(status, status.name.lower(), MESSAGE_BY_STATUS.get(status, DEFAULT_MESSAGE))
    if isinstance(exception, MethodNotAllowed):
        error.headers["Allow"] = ", ".join(exception.valid_methods or [])
    return error


def _get_first_message(messages: object) -> str:
    """Return the first string in marshmallow's nested lists and dictionaries of messages."""
    if isinstance(messages, dict):
        return _get_first_message(next(iter(messages.values())))
    if isinstance(messages, list):
        return _get_first_message(messages[0])
    return str(messages)
