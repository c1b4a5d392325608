"""The family's weather area, and closing a suggestion. `GET /today` carries the suggestion."""

import datetime as dt
from http import HTTPStatus

from flask_smorest import Blueprint
from sqlalchemy import delete

from gatepost.weather.areas import set_weather_area
from gatepost.weather.models import WeatherArea, WeatherDismissal
from gatepost.weather.schemas import WeatherAreaSchema, WeatherDismissalSchema
from gatepost.web.context import get_membership, get_runtime
from gatepost.web.errors import ApiError
from gatepost.web.transaction import get_session

blueprint = Blueprint("weather", __name__)


@blueprint.put("/weather/area")
@blueprint.arguments(WeatherAreaSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.NO_CONTENT)
def update_weather_area(latitude: float, longitude: float) -> None:
    """Set the family's weather area. The coordinates are rounded to 0.1 degree."""
    if get_runtime().services.weather_provider is None:
        raise ApiError(
            HTTPStatus.CONFLICT, "weather_unavailable", "Weather suggestions aren't available."
        )
    set_weather_area(get_session(), get_membership().family_id, latitude, longitude)


@blueprint.delete("/weather/area")
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_weather_area() -> None:
    """Delete the family's weather area, which stops suggestions."""
    get_session().execute(delete(WeatherArea).filter_by(family_id=get_membership().family_id))


@blueprint.post("/weather/dismissals")
@blueprint.arguments(WeatherDismissalSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.NO_CONTENT)
def dismiss_weather_note(date: dt.date) -> None:
    """Hide the suggestion for one date from the caller."""
    get_session().merge(WeatherDismissal(user_id=get_membership().user_id, date=date))
