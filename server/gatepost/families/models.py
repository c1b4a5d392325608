"""Families, members and children."""

import datetime as dt
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from gatepost.accounts.models import User
from gatepost.database import Base, FamilyId, PrimaryKey, UserId

Role = Literal["owner", "member"]
BriefChannel = Literal["notify", "email", "both", "off"]
ChildColour = Literal["purple", "blue", "teal", "green", "amber", "orange", "red", "pink"]

DEFAULT_MORNING_TIME = dt.time(7)
DEFAULT_EVENING_TIME = dt.time(19)


class Family(Base):
    __tablename__ = "families"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    time_zone: Mapped[str]
    morning_time: Mapped[dt.time] = mapped_column(default=DEFAULT_MORNING_TIME)
    evening_time: Mapped[dt.time] = mapped_column(default=DEFAULT_EVENING_TIME)
    forward_local_part: Mapped[str] = mapped_column(unique=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # Incremented by every write to the family's records.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[dt.datetime]


class Member(Base):
    """A user belongs to at most one family."""

    __tablename__ = "members"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    family_id: Mapped[FamilyId] = mapped_column(index=True)
    role: Mapped[Role]
    brief_channel: Mapped[BriefChannel] = mapped_column(default="email")
    # None selects the family's time.
    morning_time: Mapped[dt.time | None]
    evening_time: Mapped[dt.time | None]
    joined_at: Mapped[dt.datetime]

    user: Mapped[User] = relationship()
    family: Mapped[Family] = relationship()


class Child(Base):
    __tablename__ = "children"

    id: Mapped[PrimaryKey]
    family_id: Mapped[FamilyId] = mapped_column(index=True)
    name: Mapped[str]
    year_group: Mapped[str]
    # The school year for which `year_group` holds, as `get_school_year` numbers it.
    school_year: Mapped[int]
    school: Mapped[str | None]
    class_names: Mapped[list[str]] = mapped_column(default=list)
    colour: Mapped[ChildColour]
    created_at: Mapped[dt.datetime]


class Invite(Base):
    """A single-use code. It is deleted with its creator's membership."""

    __tablename__ = "invites"

    id: Mapped[PrimaryKey]
    family_id: Mapped[FamilyId] = mapped_column(index=True)
    code_hash: Mapped[str] = mapped_column(unique=True)
    # None when the code was shared from the phone instead of mailed.
    email: Mapped[str | None]
    created_by: Mapped[UUID] = mapped_column(
        ForeignKey("members.user_id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[dt.datetime]
