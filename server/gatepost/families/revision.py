"""The family revision, which orders writes and tells polls that something changed."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from gatepost.families.models import Family


def begin_family_write(session: Session, family_id: UUID) -> Family | None:
    """Increment the revision and lock the family's row until the transaction ends.

    Every transaction that changes a family's records calls this first, so that they run one at a
    time. Returns None when the family has been deleted.
    """
    return session.scalar(
        update(Family)
        .where(Family.id == family_id)
        .values(revision=Family.revision + 1)
        .returning(Family)
    )
