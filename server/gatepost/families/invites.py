"""Invite codes, of which the database holds only hashes."""

import re
import secrets
import unicodedata
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from gatepost.accounts.models import User
from gatepost.accounts.tokens import hash_token
from gatepost.families.members import MEMBERS_ACTION, add_member, enforce_member_limit
from gatepost.families.models import Family, Invite
from gatepost.families.revision import begin_family_write
from gatepost.mail.builder import MailContent, MailLink
from gatepost.notices.publishing import publish_family_notice
from gatepost.web.errors import InvalidInputError

INVITE_LIFETIME = timedelta(days=7)
# Crockford's base 32, which reads O as 0, and I and L as 1.
CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CONFUSABLE_CHARACTERS = str.maketrans("OIL", "011")
CODE_GROUP_LENGTH = 4
FORMATTED_CODE = re.compile(r"\b[0-9A-Z]{4}-[0-9A-Z]{4}\b")

INVALID_CODE_MESSAGE = "That code isn’t right, or it has expired or been used. Ask for a new one."


def hash_invite_code(typed_code: str) -> str:
    """`typed_code` may also be the whole message or link that the code was shared in."""
    text = unicodedata.normalize("NFKC", typed_code)
    match = FORMATTED_CODE.search(text)
    code = "".join(filter(str.isalnum, match[0] if match else text))
    return hash_token(code.upper().translate(CONFUSABLE_CHARACTERS))


def create_invite(
    session: Session, family: Family, creator: User, email: str | None, now: datetime
) -> tuple[Invite, str]:
    """Return the invite and its code, such as "7K2M-QX9D"."""
    enforce_member_limit(session, family.id)
    code = f"{_generate_code_group()}-{_generate_code_group()}"
    invite = Invite(
        family_id=family.id,
        code_hash=hash_invite_code(code),
        email=email,
        created_by=creator.id,
        expires_at=now + INVITE_LIFETIME,
    )
    session.add(invite)
    session.flush()
    return invite, code


def list_open_invites(session: Session, family_id: UUID, now: datetime) -> list[Invite]:
    query = select(Invite).where(Invite.family_id == family_id, Invite.expires_at > now)
    return list(session.scalars(query.order_by(Invite.expires_at, Invite.id)))


def accept_invite(session: Session, user: User, typed_code: str, now: datetime) -> None:
    is_open = (Invite.code_hash == hash_invite_code(typed_code)) & (Invite.expires_at > now)
    family_id = session.scalar(select(Invite.family_id).where(is_open))
    family = begin_family_write(session, family_id) if family_id else None
    # Another request may have used or revoked the code while this one waited for the lock.
    invite_id = session.scalar(delete(Invite).where(is_open).returning(Invite.id))
    if family is None or invite_id is None:
        raise InvalidInputError({"code": INVALID_CODE_MESSAGE})

    add_member(session, family, user, now)
    publish_family_notice(
        session,
        family.id,
        key=f"member_joined:{invite_id}",
        title=f"{user.display_name} joined the family",
        body="Everyone in the family sees the same messages, items and tasks.",
        now=now,
        duration=timedelta(days=7),
        action=MEMBERS_ACTION,
    )


def compose_invite_mail(family: Family, creator: User, code: str) -> MailContent:
    return MailContent(
        subject=f"{creator.display_name} invited you to Gatepost",
        heading=f"Join {family.name} on Gatepost",
        paragraphs=[
            f"{creator.display_name} ({creator.email}) uses Gatepost to turn school messages "
            "into two short briefs a day and one shared task list.",
            "Create an account in the Gatepost app, choose Join with a code, and enter this code. "
            f"It works once, for {INVITE_LIFETIME.days} days.",
        ],
        code=code,
        link=MailLink("Open Gatepost", f"gatepost://join?code={code}"),
        footer="If you don’t know the sender, ignore this email.",
    )


def _generate_code_group() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_GROUP_LENGTH))
