"""Creating and finding users, and replacing their passwords."""

from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from gatepost.accounts.models import AuthSession, SignInCode, User


def find_user_by_email(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))


def create_user(
    session: Session, *, email: str, password_hash: str, display_name: str, now: datetime
) -> User:
    """Return the new user, or the one that a concurrent sign-up created for `email`."""
    session.execute(
        insert(User)
        .values(email=email, password_hash=password_hash, display_name=display_name, created_at=now)
        .on_conflict_do_nothing()
    )
    return session.scalars(select(User).where(User.email == email)).one()


def replace_password(
    session: Session, user: User, password_hash: str, kept_token_hash: str | None = None
) -> None:
    """Also revoke the user's pending codes, and every session except `kept_token_hash`."""
    user.password_hash = password_hash
    session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    session.execute(
        delete(AuthSession).where(
            AuthSession.user_id == user.id, AuthSession.token_hash != kept_token_hash
        )
    )
