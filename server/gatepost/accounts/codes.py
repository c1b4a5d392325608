"""Emailed sign-in codes: hashed, single-use, attempt-limited and bound to one device."""

import hmac
import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from gatepost.accounts.models import SignInCode, User
from gatepost.accounts.tokens import hash_token
from gatepost.accounts.users import create_user, find_user_by_email, replace_password
from gatepost.web.errors import InvalidInputError

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 15
MAX_ATTEMPT_COUNT = 5

EXPIRED_CODE_MESSAGE = "That code no longer works. Ask for a new one."
WRONG_CODE_MESSAGE = "That code isn’t right. Use the one in the newest email."


def issue_code(
    session: Session,
    *,
    email: str,
    nonce: str,
    password_hash: str | None,
    display_name: str | None,
    now: datetime,
) -> str:
    """Return a new code, which replaces any earlier code for `nonce`."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    columns = {
        "code_hash": _hash_code(code, nonce),
        "email": email,
        "password_hash": password_hash,
        "display_name": display_name,
        "attempt_count": 0,
        "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    session.execute(
        insert(SignInCode)
        .values(nonce_hash=hash_token(nonce), **columns)
        .on_conflict_do_update(index_elements=[SignInCode.nonce_hash], set_=columns)
    )
    return code


def record_code_attempt(session: Session, nonce: str, now: datetime) -> str:
    """Consume one attempt of the code for `nonce`, and return the address it was sent to."""
    email = session.scalar(
        update(SignInCode)
        .where(
            SignInCode.nonce_hash == hash_token(nonce),
            SignInCode.expires_at > now,
            SignInCode.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode.email)
    )
    if email is None:
        raise InvalidInputError({"code": EXPIRED_CODE_MESSAGE})
    return email


def redeem_code(session: Session, nonce: str, typed_code: str, now: datetime) -> User:
    """Consume the code and apply its sign-up or password reset. Follows `record_code_attempt`."""
    code = session.scalar(
        delete(SignInCode)
        .where(
            SignInCode.nonce_hash == hash_token(nonce),
            SignInCode.code_hash == _hash_code(_extract_digits(typed_code), nonce),
        )
        .returning(SignInCode)
    )
    user = None if code is None else _apply_code(session, code, now)
    if user is None:
        raise InvalidInputError({"code": WRONG_CODE_MESSAGE})
    return user


def _apply_code(session: Session, code: SignInCode, now: datetime) -> User | None:
    user = find_user_by_email(session, code.email)
    if user and code.password_hash:
        replace_password(session, user, code.password_hash)
    elif code.password_hash and code.display_name:
        user = create_user(
            session,
            email=code.email,
            password_hash=code.password_hash,
            display_name=code.display_name,
            now=now,
        )
    return user


def _extract_digits(typed_code: str) -> str:
    """Accept the digits of any script, and a code that was pasted with its subject line or link."""
    return "".join(str(int(character)) for character in typed_code if character.isdecimal())


def _hash_code(code: str, nonce: str) -> str:
    """The nonce is the key, because a plain hash of six digits is trivial to reverse."""
    return hmac.digest(nonce.encode(), code.encode(), "sha256").hex()
