"""Answers an unchanged GET with 304. A poll needs only the row that authenticated it."""

import functools
import hashlib
from collections.abc import Callable
from http import HTTPStatus
from typing import ParamSpec

from flask import Response, make_response, request
from flask.typing import ResponseReturnValue

from gatepost.web.context import get_local_date, get_membership

UNCHANGED_DESCRIPTION = "Nothing has changed since the response whose ETag is in If-None-Match."

Parameters = ParamSpec("Parameters")


def compute_poll_etag() -> str:
    """Return an ETag that changes with the family's revision, its date and its notices."""
    membership = get_membership()
    state = (
        f"{membership.user_id} {membership.family_id} {membership.revision} "
        f"{membership.active_notice_ids} {get_local_date()} {request.query_string!r}"
    )
    return hashlib.blake2b(state.encode(), digest_size=12).hexdigest()


def skip_unchanged_poll(
    view: Callable[Parameters, ResponseReturnValue],
) -> Callable[Parameters, Response]:
    """Apply directly below the route decorator, so that a 304 skips argument parsing too."""

    @functools.wraps(view)
    def handle_poll(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Response:
        etag = compute_poll_etag()
        # Compressing proxies rewrite an ETag to its weak form.
        if request.if_none_match.contains_weak(etag):
            response = Response(status=HTTPStatus.NOT_MODIFIED)
        else:
            response = make_response(view(*args, **kwargs))
        response.set_etag(etag)
        return response

    return handle_poll


def skip_unchanged_body(
    view: Callable[Parameters, ResponseReturnValue],
) -> Callable[Parameters, Response]:
    """For a response that can change with no new revision. Saves the transfer, not the query."""

    @functools.wraps(view)
    def handle_request(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Response:
        response = make_response(view(*args, **kwargs))
        response.add_etag()
        response.make_conditional(request)
        return response

    return handle_request
