"""What a route can ask about the current request."""

import datetime as dt
from typing import cast

from flask import current_app, g

from gatepost.local_time import convert_to_local
from gatepost.runtime import Runtime
from gatepost.web.caller import Caller, Membership
from gatepost.web.errors import NotInFamilyError

RUNTIME_EXTENSION = "gatepost"


def get_runtime() -> Runtime:
    return cast(Runtime, current_app.extensions[RUNTIME_EXTENSION])


def get_caller() -> Caller:
    return cast(Caller, g.caller)


def get_membership() -> Membership:
    membership = get_caller().membership
    if membership is None:
        raise NotInFamilyError
    return membership


def get_request_time() -> dt.datetime:
    """Return the same instant throughout one request."""
    if "request_time" not in g:
        g.request_time = get_runtime().get_current_time()
    return cast(dt.datetime, g.request_time)


def get_local_date() -> dt.date:
    """Return today's date in the time zone of the caller's family."""
    return convert_to_local(get_request_time(), get_membership().time_zone).date()
