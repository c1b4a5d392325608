"""Users and their sessions."""

from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from gatepost.database import Base, PrimaryKey, UserId


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    # Lower case.
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    display_name: Mapped[str]
    created_at: Mapped[datetime]


class AuthSession(Base):
    """One signed-in device."""

    __tablename__ = "auth_sessions"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    created_at: Mapped[datetime]
