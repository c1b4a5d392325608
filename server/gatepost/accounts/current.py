"""The records of the current request's caller."""

from http import HTTPStatus

from flask import abort

from gatepost.accounts.models import User
from gatepost.families.models import Family, Member
from gatepost.web.context import get_caller, get_membership
from gatepost.web.errors import NotInFamilyError
from gatepost.web.transaction import get_session


def get_current_user() -> User:
    user = get_session().get(User, get_caller().user_id)
    if user is None:
        abort(HTTPStatus.UNAUTHORIZED)
    return user


def get_current_family() -> Family:
    """Checks membership again, since it can end while the request waits for the family's lock."""
    member = get_session().get(Member, get_caller().user_id)
    if member is None or member.family_id != get_membership().family_id:
        raise NotInFamilyError
    return member.family
