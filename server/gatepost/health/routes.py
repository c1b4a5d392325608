"""The /health routes. Like every route, they answer 503 while the database is unreachable."""

from http import HTTPStatus

from flask_smorest import Blueprint
from sqlalchemy import select

from gatepost.health.lag import measure_brief_lag, measure_queue_lag
from gatepost.health.schemas import HealthSchema
from gatepost.job_queue import QUEUE_NAMES
from gatepost.web.access import AccessLevel, set_access_level
from gatepost.web.context import get_request_time
from gatepost.web.transaction import get_session

MAX_LAG_SECONDS = 300

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@set_access_level(AccessLevel.ANONYMOUS)
@blueprint.doc(security=[])
@blueprint.response(HTTPStatus.OK, HealthSchema)
def get_health() -> tuple[dict[str, object], HTTPStatus]:
    """Report the lag of each queue and of briefs. Past five minutes, the status code is 503."""
    session = get_session()
    queue_lags = {name: measure_queue_lag(session, name).total_seconds() for name in QUEUE_NAMES}
    brief_lag = measure_brief_lag(session, get_request_time()).total_seconds()
    lags = {"queue_lag_seconds": queue_lags, "brief_lag_seconds": brief_lag}
    if max(brief_lag, *queue_lags.values()) > MAX_LAG_SECONDS:
        return {"status": "lagging", **lags}, HTTPStatus.SERVICE_UNAVAILABLE
    return {"status": "ok", **lags}, HTTPStatus.OK


@blueprint.get("/health/ready")
@set_access_level(AccessLevel.ANONYMOUS)
@blueprint.doc(security=[])
@blueprint.response(HTTPStatus.NO_CONTENT)
def check_readiness() -> None:
    """Check only that this API process reaches the database."""
    get_session().execute(select(1))
