"""Registers the push token of a member's device."""

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from gatepost.briefs.models import PushToken
from gatepost.services import PushPlatform
from gatepost.web.caller import Caller


def register_push_token(
    session: Session, caller: Caller, token: str, platform: PushPlatform
) -> None:
    """Give `token` to the caller's session, taking it from any earlier session on that device."""
    unregister_push_token(session, caller)
    owner = {"auth_token_hash": caller.token_hash, "user_id": caller.user_id, "platform": platform}
    session.execute(
        insert(PushToken)
        .values(token=token, **owner)
        .on_conflict_do_update(index_elements=[PushToken.token], set_=owner)
    )


def unregister_push_token(session: Session, caller: Caller) -> None:
    session.execute(delete(PushToken).filter_by(auth_token_hash=caller.token_hash))
