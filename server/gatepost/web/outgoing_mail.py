"""Sends a mail within a request, and turns a failure into the request's error."""

import logging
from http import HTTPStatus

from gatepost.mail.builder import MailContent, build_mail
from gatepost.services import PermanentServiceError, TemporaryServiceError
from gatepost.web.context import get_request_time, get_runtime
from gatepost.web.errors import ApiError, InvalidInputError

logger = logging.getLogger(__name__)


def send_mail_now(recipient: str, content: MailContent) -> None:
    """For mail with a code, which a queued job would have to store unhashed."""
    runtime = get_runtime()
    message = build_mail(runtime.config, recipient, content, get_request_time())
    try:
        runtime.services.mail_sender.send_message(message)
    except PermanentServiceError as error:
        raise InvalidInputError({"email": "We can’t send email to that address."}) from error
    except TemporaryServiceError as error:
        logger.warning("mail delivery failed: %s", error)
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE,
            "mail_unavailable",
            "We couldn’t send the email. Try again in a moment.",
        ) from error
