"""Finds who is calling, and all that an unchanged poll needs, with one query."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

import psycopg
from sqlalchemy import Text, bindparam, cast, func, select

from gatepost.accounts.models import AuthSession
from gatepost.accounts.tokens import hash_token
from gatepost.compiled_query import CompiledQuery
from gatepost.families.models import Family, Member, Role
from gatepost.notices.models import Notice
from gatepost.runtime import Runtime


@dataclass(frozen=True)
class Membership:
    user_id: UUID
    family_id: UUID
    role: Role
    time_zone: str
    revision: int
    # Notices start and end with no write to the family, so the revision does not cover them.
    active_notice_ids: str | None


@dataclass(frozen=True)
class Caller:
    user_id: UUID
    token_hash: str
    membership: Membership | None


ACTIVE_NOTICE_IDS = (
    select(func.string_agg(cast(Notice.id, Text), ","))
    .where(
        Notice.family_id.is_(None) | (Notice.family_id == Family.id),
        Notice.active_from <= bindparam("now"),
        Notice.active_to > bindparam("now"),
    )
    .scalar_subquery()
)
CALLER_QUERY = CompiledQuery(
    select(
        AuthSession.user_id,
        Member.family_id,
        Member.role,
        Family.time_zone,
        Family.revision,
        ACTIVE_NOTICE_IDS,
    )
    .outerjoin(Member, Member.user_id == AuthSession.user_id)
    .outerjoin(Family, Family.id == Member.family_id)
    .where(AuthSession.token_hash == bindparam("token_hash"))
)


def find_caller(runtime: Runtime, token: str) -> Caller | None:
    token_hash = hash_token(token)
    try:
        rows = _fetch_caller_rows(runtime, token_hash)
    except psycopg.OperationalError:
        # This pool is not pinged, so dropped connections are detected here.
        runtime.autocommit_engine.dispose()
        rows = _fetch_caller_rows(runtime, token_hash)
    if not rows:
        return None
    user_id, family_id, *_ = rows[0]
    return Caller(user_id, token_hash, Membership(*rows[0]) if family_id else None)


def _fetch_caller_rows(runtime: Runtime, token_hash: str) -> list[tuple[Any, ...]]:
    now = runtime.get_current_time()
    with runtime.autocommit_engine.connect() as connection:
        return CALLER_QUERY.fetch_rows(connection, token_hash=token_hash, now=now)
