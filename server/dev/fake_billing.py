"""A store that accepts every purchase and takes no payment."""

from datetime import timedelta
from uuid import UUID

from gatepost.services import BillingStatus, Clock

BILLING_PERIOD = timedelta(days=30)


class FakeBilling:
    """Keeps purchases in the memory of one process. Raises `error` when it is set."""

    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self.statuses: dict[UUID, BillingStatus] = {}
        self.error: Exception | None = None

    def get_status(self, user_id: UUID) -> BillingStatus:
        if self.error:
            raise self.error
        return self.statuses.get(user_id, BillingStatus("none"))

    def purchase_subscription(self, user_id: UUID) -> BillingStatus:
        if self.error:
            raise self.error
        renews_at = self._clock.get_current_time() + BILLING_PERIOD
        self.statuses[user_id] = BillingStatus("active", renews_at=renews_at)
        return self.statuses[user_id]
