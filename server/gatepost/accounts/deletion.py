"""Deleting an account."""

from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.orm import Session

from gatepost.accounts.models import SignInCode, User
from gatepost.families.deletion import delete_family
from gatepost.families.members import find_successor, transfer_ownership
from gatepost.families.models import Member
from gatepost.services import Billing
from gatepost.subscriptions.notices import end_subscription_notices
from gatepost.subscriptions.status import start_trial


def delete_account(session: Session, user: User, billing: Billing | None, now: datetime) -> None:
    """An owner's family passes to its longest-standing member, or is deleted if it has none."""
    member = session.get(Member, user.id)
    if member and member.role == "owner":
        family = member.family
        successor = find_successor(session, family)
        if successor is None:
            delete_family(session, family.id)
        else:
            transfer_ownership(session, family, successor, now)
            end_subscription_notices(session, family.id, now)
            if billing:
                start_trial(session, family, now)
    session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    session.execute(delete(User).where(User.id == user.id))
