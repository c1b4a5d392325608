"""A user's account as the API returns it."""

from sqlalchemy.orm import Session

from gatepost.accounts.models import User
from gatepost.families.lifecycle import get_forward_address
from gatepost.families.models import Family, Member
from gatepost.web.context import get_runtime


def describe_account(session: Session, user: User) -> dict[str, object]:
    member = session.get(Member, user.id)
    return {
        "user": user,
        "role": member.role if member else None,
        "family": _describe_family(member.family) if member else None,
    }


def _describe_family(family: Family) -> dict[str, object]:
    return {
        "id": family.id,
        "name": family.name,
        "time_zone": family.time_zone,
        "morning_time": family.morning_time,
        "evening_time": family.evening_time,
        "forward_address": get_forward_address(family, get_runtime().config),
        "owner_id": family.owner_id,
    }
