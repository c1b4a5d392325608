"""Users, their sessions, pending sign-in codes and rate limit counters."""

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


class SignInCode(Base):
    """An emailed code, valid only together with the nonce of the device that requested it."""

    __tablename__ = "sign_in_codes"

    nonce_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    email: Mapped[str] = mapped_column(index=True)
    # Set by a sign-up, and applied only after verification.
    display_name: Mapped[str | None]
    # Set by a sign-up or a password reset, and applied only after verification.
    password_hash: Mapped[str | None]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateLimitCounter(Base):
    """The attempts of one subject against one limit, in a window that ends at `expires_at`."""

    __tablename__ = "rate_limit_counters"

    subject_hash: Mapped[str] = mapped_column(primary_key=True)
    limit_name: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
