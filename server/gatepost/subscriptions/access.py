"""The check on routes that an expired subscription blocks."""

from http import HTTPStatus

from gatepost.accounts.current import get_current_family
from gatepost.families.models import Family
from gatepost.subscriptions.status import EXPIRED_MESSAGE, is_subscription_expired
from gatepost.web.context import get_request_time, get_runtime
from gatepost.web.errors import ApiError
from gatepost.web.transaction import get_session


def get_subscribed_family() -> Family:
    """Return the caller's family, or answer 402 when its subscription has expired."""
    family = get_current_family()
    billing = get_runtime().services.billing
    if is_subscription_expired(get_session(), family.id, billing, get_request_time()):
        raise ApiError(HTTPStatus.PAYMENT_REQUIRED, "subscription_expired", EXPIRED_MESSAGE)
    return family
