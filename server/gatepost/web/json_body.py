"""Refuses a JSON body that Python cannot parse."""

from http import HTTPStatus

from flask import abort, request
from werkzeug.exceptions import RequestEntityTooLarge


def reject_malformed_json() -> None:
    """webargs catches syntax errors, but not excessive nesting or a number of excessive length."""
    try:
        if request.method != "GET" and request.is_json and request.get_data():
            request.get_json()
    except RecursionError:
        abort(HTTPStatus.BAD_REQUEST)
    except RequestEntityTooLarge:
        # Raised again when the route reads the body, where its own limit is known.
        return
