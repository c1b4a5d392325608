"""Access control. A route requires family membership unless a decorator here says otherwise."""

from collections.abc import Callable
from enum import Enum, auto
from http import HTTPStatus
from typing import TypeVar

from flask import current_app, g, request

from gatepost.web.caller import find_caller
from gatepost.web.context import get_runtime
from gatepost.web.errors import ApiError, NotInFamilyError

View = TypeVar("View", bound=Callable[..., object])


class AccessLevel(Enum):
    ANONYMOUS = auto()
    SIGNED_IN = auto()
    MEMBER = auto()
    OWNER = auto()


def set_access_level(level: AccessLevel) -> Callable[[View], View]:
    """Return a decorator, to be applied below the route decorator."""

    def decorate_view(view: View) -> View:
        vars(view)["access_level"] = level
        return view

    return decorate_view


def get_access_level(view: Callable[..., object]) -> AccessLevel:
    return getattr(view, "access_level", AccessLevel.MEMBER)


def authorize_request() -> None:
    """Reject the request unless its caller has the access level of its route."""
    # Flask itself answers unknown paths and OPTIONS, without calling a view.
    if request.endpoint is None or request.method == "OPTIONS":
        return
    level = get_access_level(current_app.view_functions[request.endpoint])
    if level is AccessLevel.ANONYMOUS:
        return

    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    caller = find_caller(get_runtime(), token) if scheme.lower() == "bearer" else None
    if caller is None:
        raise ApiError(
            HTTPStatus.UNAUTHORIZED,
            "unauthorized",
            "Sign in to continue.",
            headers={"WWW-Authenticate": "Bearer"},
        )
    g.caller = caller
    if level is AccessLevel.SIGNED_IN:
        return
    if caller.membership is None:
        raise NotInFamilyError
    if level is AccessLevel.OWNER and caller.membership.role != "owner":
        raise ApiError(HTTPStatus.FORBIDDEN, "owner_only", "Only the family's owner can do this.")
