"""Subscriptions."""

from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from gatepost.database import Base, UserId
from gatepost.services import SubscriptionState


class Subscription(Base):
    """Belongs to the account and outlives its families, so an account has one trial."""

    __tablename__ = "subscriptions"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    state: Mapped[SubscriptionState]
    trial_ends_at: Mapped[datetime | None]
    renews_at: Mapped[datetime | None]
