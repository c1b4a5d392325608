"""Fixed-window rate limits, shared by all processes through PostgreSQL.

Counters commit in their own transaction, so a request that fails still counts. Enforce a limit
before the request opens its session, so that it never holds two pooled connections.
"""

import ipaddress
import math
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus

from flask import request
from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert

from gatepost.accounts.models import RateLimitCounter
from gatepost.accounts.tokens import hash_token
from gatepost.web.context import get_request_time, get_runtime
from gatepost.web.errors import ApiError
from gatepost.web.transaction import get_session

# One IPv6 subscriber controls a whole network of this size.
IPV6_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class RateLimit:
    name: str
    window: timedelta
    max_per_account: int
    max_per_client: int


WRONG_PASSWORD_LIMIT = RateLimit("wrong_password", timedelta(minutes=15), 10, 50)
CODE_MAIL_LIMIT = RateLimit("code_mail", timedelta(hours=1), 5, 100)
WRONG_CODE_LIMIT = RateLimit("wrong_code", timedelta(hours=12), 15, 100)
INVITE_LIMIT = RateLimit("invite", timedelta(hours=12), 10, 100)
WRONG_INVITE_LIMIT = RateLimit("wrong_invite", timedelta(hours=1), 10, 50)


def enforce_rate_limit(limit: RateLimit, account_key: str) -> None:
    """Count one attempt, and raise a 429 error past `limit`. `account_key` is an email or id."""
    _count_attempt(limit, _get_client_key(), limit.max_per_client)
    _count_attempt(limit, account_key, limit.max_per_account)


@contextmanager
def limit_failures(limit: RateLimit, account_key: str) -> Iterator[None]:
    """Count the attempt first, so that parallel guesses are limited, and refund it on success."""
    enforce_rate_limit(limit, account_key)
    yield
    subject_hashes = [hash_token(_get_client_key()), hash_token(account_key)]
    get_session().execute(
        update(RateLimitCounter)
        .where(
            RateLimitCounter.subject_hash.in_(subject_hashes),
            RateLimitCounter.limit_name == limit.name,
        )
        .values(attempt_count=RateLimitCounter.attempt_count - 1)
    )


def _count_attempt(limit: RateLimit, subject: str, max_count: int) -> None:
    now = get_request_time()
    is_expired = RateLimitCounter.expires_at <= now
    statement = (
        insert(RateLimitCounter)
        .values(
            subject_hash=hash_token(subject),
            limit_name=limit.name,
            attempt_count=1,
            expires_at=now + limit.window,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.subject_hash, RateLimitCounter.limit_name],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case(
                    (is_expired, now + limit.window), else_=RateLimitCounter.expires_at
                ),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
    )
    with get_runtime().engine.begin() as connection:
        attempt_count, expires_at = connection.execute(statement).one()
    if attempt_count > max_count:
        raise _create_limit_error(expires_at - now)


def _create_limit_error(delay: timedelta) -> ApiError:
    minute_count = math.ceil(delay / timedelta(minutes=1))
    if minute_count > 60:
        delay_text = f"{math.ceil(minute_count / 60)} hours"
    else:
        delay_text = "a minute" if minute_count == 1 else f"{minute_count} minutes"
    return ApiError(
        HTTPStatus.TOO_MANY_REQUESTS,
        "rate_limited",
        f"Too many tries. Try again in {delay_text}.",
        headers={"Retry-After": str(math.ceil(delay.total_seconds()))},
    )


def _get_client_key() -> str:
    remote_address = request.remote_addr or ""
    try:
        address = ipaddress.IPv6Address(remote_address)
    except ValueError:
        return remote_address
    network = ipaddress.IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)
