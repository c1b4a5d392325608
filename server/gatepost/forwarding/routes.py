"""The /forwarding routes."""

from datetime import timedelta
from http import HTTPStatus

from flask_smorest import Blueprint

from gatepost.accounts.current import get_current_family
from gatepost.accounts.rate_limits import RateLimit, enforce_rate_limit
from gatepost.families.models import Family
from gatepost.forwarding.jobs import send_forwarding_test
from gatepost.forwarding.probe import start_test
from gatepost.forwarding.schemas import ForwardingStatusSchema
from gatepost.forwarding.status import ForwardingStatus, get_forwarding_status
from gatepost.job_queue import defer_job
from gatepost.subscriptions.access import get_subscribed_family
from gatepost.web.context import get_membership, get_request_time, get_runtime
from gatepost.web.transaction import get_session

TEST_MAIL_LIMIT = RateLimit(
    "forwarding_test", timedelta(hours=1), max_per_account=10, max_per_client=100
)

blueprint = Blueprint("forwarding", __name__)


@blueprint.get("/forwarding")
@blueprint.response(HTTPStatus.OK, ForwardingStatusSchema)
def get_forwarding() -> ForwardingStatus:
    """Return the forwarding address and what has arrived at it."""
    return _describe_forwarding(get_current_family())


@blueprint.post("/forwarding/test")
@blueprint.response(HTTPStatus.ACCEPTED, ForwardingStatusSchema)
def start_forwarding_test() -> ForwardingStatus:
    """Send a test mail to the forwarding address, unless one is already on its way."""
    enforce_rate_limit(TEST_MAIL_LIMIT, str(get_membership().family_id))
    family = get_subscribed_family()
    if start_test(get_session(), family, get_request_time()):
        defer_job(get_session(), send_forwarding_test, family_id=str(family.id))
    return _describe_forwarding(family)


def _describe_forwarding(family: Family) -> ForwardingStatus:
    return get_forwarding_status(get_session(), family, get_runtime().config, get_request_time())
