"""The state of each forwarding address."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from gatepost.database import Base, FamilyId

ForwardingTestStatus = Literal["none", "waiting", "received", "failed"]


class ForwardingState(Base):
    """What has arrived at one address. A replacement address starts without a row."""

    __tablename__ = "forwarding_states"

    family_id: Mapped[FamilyId] = mapped_column(primary_key=True)
    local_part: Mapped[str] = mapped_column(primary_key=True)
    last_received_at: Mapped[datetime | None]
    confirmation_url: Mapped[str | None]
    confirmation_received_at: Mapped[datetime | None]
    test_id: Mapped[UUID | None]
    test_status: Mapped[ForwardingTestStatus] = mapped_column(default="none")
    test_started_at: Mapped[datetime | None]
