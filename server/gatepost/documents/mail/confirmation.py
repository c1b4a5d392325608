"""Finds the link in Gmail's forwarding confirmation. Imports no OCR or PDF library."""

import re

from gatepost.documents.mail.summary import parse_mail_prefix

_CONFIRMATION_SENDER = "forwarding-noreply@google.com"
_URL = re.compile(r"https?://[^\s<>\"]+")
# The sender can be forged, so the pattern admits no other host, port, user or path segment, and
# no encoded slash or backslash. The mail's second link, /mail/uf-, cancels the request.
_CONFIRMATION_URL = re.compile(
    r"https://(?:mail-settings|mail)\.google\.com/mail/vf-"
    r"(?:[\w.~=\[\]-]|%(?!2[Ff]|5[Cc])[0-9A-Fa-f]{2}){1,1000}",
    re.ASCII,
)


def find_gmail_confirmation_link(content: bytes) -> str | None:
    """Returns the URL that confirms forwarding, or None if `content` is any other mail."""
    message = parse_mail_prefix(content).messages[0]
    if message.headers.sender_address != _CONFIRMATION_SENDER:
        return None
    urls: list[str] = _URL.findall(message.body)
    return next((url for url in urls if _CONFIRMATION_URL.fullmatch(url)), None)
