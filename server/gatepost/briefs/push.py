"""Registers devices, and notifies a member's devices of a brief."""

import logging

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from gatepost.briefs.models import Brief, PushToken
from gatepost.services import (
    Notification,
    PermanentServiceError,
    PushPlatform,
    PushSender,
    TemporaryServiceError,
    UnregisteredPushTokenError,
)
from gatepost.sources.redaction import format_redacted_exception
from gatepost.web.caller import Caller

logger = logging.getLogger(__name__)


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


def push_brief(session: Session, push_sender: PushSender, brief: Brief) -> bool:
    """Return whether the member has a registered device, and all such devices were notified."""
    notification = Notification(brief.headline, brief.notification_text, f"/briefs/{brief.id}")
    # A locked token is being deleted. Waiting for it while holding the brief could deadlock.
    query = select(PushToken).filter_by(user_id=brief.user_id).with_for_update(skip_locked=True)
    results = []
    for device in session.scalars(query).all():
        try:
            push_sender.send_notification(device.token, device.platform, notification)
        except UnregisteredPushTokenError:
            session.delete(device)
        except (PermanentServiceError, TemporaryServiceError) as error:
            logger.warning("Brief notification failed: brief_id=%s: %s", brief.id, error)
            results.append(False)
        except Exception as error:
            logger.error(
                "Brief push raised: brief_id=%s: %s", brief.id, format_redacted_exception(error)
            )
            results.append(False)
        else:
            results.append(True)
    return bool(results) and all(results)
