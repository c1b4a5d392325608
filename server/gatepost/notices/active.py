"""The notices that one member sees."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, Connection, Uuid, any_, bindparam, exists, select

from gatepost.notices.models import Notice, NoticeDismissal
from gatepost.web.caller import Membership


@dataclass(frozen=True)
class ActiveNotice:
    id: UUID
    title: str
    body: str
    action_label: str | None
    action_route: str | None


UNDISMISSED_NOTICES_QUERY = (
    select(Notice.id, Notice.title, Notice.body, Notice.action_label, Notice.action_route)
    .where(
        Notice.id == any_(bindparam("notice_ids", type_=ARRAY(Uuid))),
        ~exists().where(
            NoticeDismissal.notice_id == Notice.id, NoticeDismissal.user_id == bindparam("user_id")
        ),
    )
    .order_by(Notice.active_from.desc(), Notice.id)
)


def list_active_notices(connection: Connection, membership: Membership) -> list[ActiveNotice]:
    """Return the active notices that the member has not dismissed, newest first."""
    if membership.active_notice_ids is None:
        return []
    parameters = {
        "notice_ids": [UUID(notice_id) for notice_id in membership.active_notice_ids.split(",")],
        "user_id": membership.user_id,
    }
    return [ActiveNotice(*row) for row in connection.execute(UNDISMISSED_NOTICES_QUERY, parameters)]
