"""The caller's own account."""

from http import HTTPStatus

from flask_smorest import Blueprint

from gatepost.accounts.current import get_current_user
from gatepost.accounts.deletion import delete_account
from gatepost.accounts.passwords import hash_password, verify_password
from gatepost.accounts.rate_limits import WRONG_PASSWORD_LIMIT, limit_failures
from gatepost.accounts.schemas import AccountSchema, PasswordChangeSchema, ProfileSchema
from gatepost.accounts.users import replace_password
from gatepost.accounts.views import describe_account
from gatepost.families.schemas import DeletionSchema
from gatepost.web.access import AccessLevel, set_access_level
from gatepost.web.context import get_caller, get_request_time, get_runtime
from gatepost.web.errors import InvalidInputError
from gatepost.web.transaction import get_session

blueprint = Blueprint("me", __name__)


@blueprint.get("/me")
@set_access_level(AccessLevel.SIGNED_IN)
@blueprint.response(HTTPStatus.OK, AccountSchema)
def get_account() -> dict[str, object]:
    """Get the caller's user, role and family."""
    return describe_account(get_session(), get_current_user())


@blueprint.patch("/me")
@set_access_level(AccessLevel.SIGNED_IN)
@blueprint.arguments(ProfileSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, AccountSchema)
def update_profile(display_name: str) -> dict[str, object]:
    """Change the caller's display name."""
    user = get_current_user()
    user.display_name = display_name
    return describe_account(get_session(), user)


@blueprint.put("/me/password")
@set_access_level(AccessLevel.SIGNED_IN)
@blueprint.arguments(PasswordChangeSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.NO_CONTENT)
def change_password(current_password: str, new_password: str) -> None:
    """Change the password, and sign out the caller's other devices."""
    caller = get_caller()
    with limit_failures(WRONG_PASSWORD_LIMIT, str(caller.user_id)):
        user = get_current_user()
        if not verify_password(current_password, user.password_hash):
            raise InvalidInputError({"currentPassword": "That isn’t your current password."})
    replace_password(get_session(), user, hash_password(new_password), caller.token_hash)


@blueprint.delete("/me")
@set_access_level(AccessLevel.SIGNED_IN)
@blueprint.arguments(DeletionSchema)
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_own_account(_confirmation: dict[str, str]) -> None:
    """Delete the caller's account."""
    billing = get_runtime().services.billing
    delete_account(get_session(), get_current_user(), billing, get_request_time())
