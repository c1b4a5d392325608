"""Notifies a member's devices of a brief."""

import logging

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.briefs.models import Brief, PushToken
from gatepost.services import (
    Notification,
    PermanentServiceError,
    PushSender,
    TemporaryServiceError,
    UnregisteredPushTokenError,
)

logger = logging.getLogger(__name__)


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
            logger.warning("brief notification failed: brief_id=%s: %s", brief.id, error)
            results.append(False)
        except Exception:
            logger.exception("brief push raised: brief_id=%s", brief.id)
            results.append(False)
        else:
            results.append(True)
    return bool(results) and all(results)
