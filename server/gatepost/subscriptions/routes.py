"""The /subscription routes. No request can set a state: only Billing and the clock do."""

import datetime as dt
from collections.abc import Callable
from http import HTTPStatus
from uuid import UUID

from flask_smorest import Blueprint

from gatepost.accounts.current import get_current_family
from gatepost.local_time import convert_to_local
from gatepost.services import Billing, BillingStatus, PermanentServiceError, TemporaryServiceError
from gatepost.subscriptions.models import Subscription
from gatepost.subscriptions.renewal import store_billing_status
from gatepost.subscriptions.schemas import SubscriptionSchema
from gatepost.subscriptions.status import find_subscription, get_effective_state
from gatepost.web.access import AccessLevel, set_access_level
from gatepost.web.context import get_membership, get_request_time, get_runtime
from gatepost.web.errors import ApiError
from gatepost.web.transaction import get_session

blueprint = Blueprint("subscriptions", __name__)


@blueprint.get("/subscription")
@blueprint.response(HTTPStatus.OK, SubscriptionSchema)
def get_subscription() -> dict[str, object]:
    """Get the owner's subscription, which covers the family."""
    subscription = None
    if get_runtime().services.billing:
        subscription = find_subscription(get_session(), get_membership().family_id)
    return _describe_subscription(subscription or Subscription(state="none"))


@blueprint.post("/subscription/purchase")
@set_access_level(AccessLevel.OWNER)
@blueprint.response(HTTPStatus.OK, SubscriptionSchema)
def purchase_subscription() -> dict[str, object]:
    """Subscribe, unless Billing already has an active subscription for the owner."""
    return _call_billing(_purchase_once)


@blueprint.post("/subscription/refresh")
@set_access_level(AccessLevel.OWNER)
@blueprint.response(HTTPStatus.OK, SubscriptionSchema)
def refresh_subscription() -> dict[str, object]:
    """Read the state from Billing again, for a purchase made in the store."""
    return _call_billing(lambda billing, user_id: billing.get_status(user_id))


def _purchase_once(billing: Billing, user_id: UUID) -> BillingStatus:
    status = billing.get_status(user_id)
    return status if status.state == "active" else billing.purchase_subscription(user_id)


def _call_billing(operation: Callable[[Billing, UUID], BillingStatus]) -> dict[str, object]:
    """Run `operation` before the family is locked, then store its result."""
    billing = get_runtime().services.billing
    if billing is None:
        message = "Gatepost needs no subscription here."
        raise ApiError(HTTPStatus.CONFLICT, "billing_not_configured", message)
    try:
        status = operation(billing, get_membership().user_id)
    except TemporaryServiceError as error:
        message = "We couldn’t reach the store. Try again in a moment."
        raise ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "billing_unavailable", message) from error
    except PermanentServiceError as error:
        message = "The store declined this. Check your payment details there."
        raise ApiError(HTTPStatus.CONFLICT, "billing_refused", message) from error
    return _describe_subscription(
        store_billing_status(get_session(), get_current_family(), status, get_request_time())
    )


def _describe_subscription(subscription: Subscription) -> dict[str, object]:
    return {
        "state": get_effective_state(subscription, get_request_time()),
        "is_billing_available": get_runtime().services.billing is not None,
        "trial_ends_at": subscription.trial_ends_at,
        "trial_end_date": _convert_to_local_date(subscription.trial_ends_at),
        "renews_at": subscription.renews_at,
        "renewal_date": _convert_to_local_date(subscription.renews_at),
    }


def _convert_to_local_date(instant: dt.datetime | None) -> dt.date | None:
    return convert_to_local(instant, get_membership().time_zone).date() if instant else None
