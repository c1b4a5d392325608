"""The Today screen."""

from http import HTTPStatus

from flask import Response
from flask_smorest import Blueprint

from gatepost.items.net_changes import get_chip_start
from gatepost.notices.active import list_active_notices
from gatepost.today.agenda import load_agenda
from gatepost.today.response import build_today_response
from gatepost.today.schemas import TodaySchema
from gatepost.today.serialization import render_json_response
from gatepost.web.context import get_local_date, get_membership, get_runtime
from gatepost.web.polling import UNCHANGED_DESCRIPTION, skip_unchanged_poll

blueprint = Blueprint("today", __name__)


# The response must not depend on the time of day, which its ETag does not cover.
@blueprint.get("/today")
@skip_unchanged_poll
@blueprint.response(HTTPStatus.OK, TodaySchema)
@blueprint.alt_response(HTTPStatus.NOT_MODIFIED, description=UNCHANGED_DESCRIPTION)
def get_today() -> Response:
    """Get what the family's current day needs."""
    membership = get_membership()
    date = get_local_date()
    since = get_chip_start(date, membership.time_zone)
    with get_runtime().autocommit_engine.connect() as connection:
        agenda = load_agenda(connection, membership.family_id, date, since)
        notices = list_active_notices(connection, membership)
    weather = agenda.find_weather_note(membership.user_id)
    return render_json_response(
        build_today_response(agenda, membership.time_zone, weather, notices)
    )
