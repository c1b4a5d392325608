"""Sign-up, sign-in and sign-out. Wrong credentials give 422, since the app signs out on 401."""

from http import HTTPStatus

from flask_smorest import Blueprint

from gatepost.accounts.codes import issue_code, record_code_attempt, redeem_code
from gatepost.accounts.mails import compose_code_mail
from gatepost.accounts.models import User
from gatepost.accounts.passwords import hash_password, verify_password
from gatepost.accounts.rate_limits import (
    CODE_MAIL_LIMIT,
    WRONG_CODE_LIMIT,
    WRONG_PASSWORD_LIMIT,
    enforce_rate_limit,
    limit_failures,
)
from gatepost.accounts.schemas import (
    CodeRequestSchema,
    CodeVerificationSchema,
    LoginSchema,
    SessionSchema,
    SignUpSchema,
)
from gatepost.accounts.tokens import issue_session_token, revoke_session
from gatepost.accounts.users import find_user_by_email
from gatepost.accounts.views import describe_account
from gatepost.web.access import AccessLevel, set_access_level
from gatepost.web.context import get_caller, get_request_time, get_runtime
from gatepost.web.errors import InvalidInputError
from gatepost.web.outgoing_mail import send_mail_now
from gatepost.web.transaction import get_session

blueprint = Blueprint("auth", __name__)


@blueprint.post("/auth/signup")
@set_access_level(AccessLevel.ANONYMOUS)
@blueprint.doc(security=[])
@blueprint.arguments(SignUpSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.NO_CONTENT)
def sign_up(email: str, nonce: str, password: str, display_name: str) -> None:
    """Mail a code. The account is created when the code is verified."""
    _send_code(email, nonce, password, display_name)


@blueprint.post("/auth/link/request")
@set_access_level(AccessLevel.ANONYMOUS)
@blueprint.doc(security=[])
@blueprint.arguments(CodeRequestSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.NO_CONTENT)
def request_code(email: str, nonce: str, new_password: str | None = None) -> None:
    """Mail a sign-in code. With newPassword, verifying the code also resets the password."""
    _send_code(email, nonce, new_password, display_name=None)


@blueprint.post("/auth/link/verify")
@set_access_level(AccessLevel.ANONYMOUS)
@blueprint.doc(security=[])
@blueprint.arguments(CodeVerificationSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, SessionSchema)
def verify_code(nonce: str, code: str) -> dict[str, object]:
    """Sign in with an emailed code."""
    # A separate transaction, since a wrong code rolls the request's transaction back.
    with get_runtime().begin_transaction() as attempt_session:
        email = record_code_attempt(attempt_session, nonce, get_request_time())
    with limit_failures(WRONG_CODE_LIMIT, email):
        user = redeem_code(get_session(), nonce, code, get_request_time())
    return _start_session(user)


@blueprint.post("/auth/login")
@set_access_level(AccessLevel.ANONYMOUS)
@blueprint.doc(security=[])
@blueprint.arguments(LoginSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, SessionSchema)
def log_in(email: str, password: str) -> dict[str, object]:
    """Sign in with a password."""
    with limit_failures(WRONG_PASSWORD_LIMIT, email):
        user = find_user_by_email(get_session(), email)
        is_correct = verify_password(password, user.password_hash if user else None)
        if user is None or not is_correct:
            raise InvalidInputError({"password": "That email and password don’t match."})
    return _start_session(user)


@blueprint.post("/auth/logout")
@set_access_level(AccessLevel.SIGNED_IN)
@blueprint.response(HTTPStatus.NO_CONTENT)
def log_out() -> None:
    """End this device's session, and forget its push token."""
    revoke_session(get_session(), get_caller().token_hash)


def _send_code(email: str, nonce: str, password: str | None, display_name: str | None) -> None:
    enforce_rate_limit(CODE_MAIL_LIMIT, email)
    password_hash = hash_password(password) if password else None
    # Commits before the mail is sent, so that a slow relay holds no database connection.
    with get_runtime().begin_transaction() as session:
        has_account = find_user_by_email(session, email) is not None
        code = issue_code(
            session,
            email=email,
            nonce=nonce,
            password_hash=password_hash,
            display_name=display_name,
            now=get_request_time(),
        )
    content = compose_code_mail(
        code, has_account=has_account, is_sign_up=bool(display_name), sets_password=bool(password)
    )
    send_mail_now(email, content)


def _start_session(user: User) -> dict[str, object]:
    return {
        "token": issue_session_token(get_session(), user.id, get_request_time()),
        "account": describe_account(get_session(), user),
    }
