"""Builds a mail with an HTML part and a text part from plain text."""

import quopri
import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from email.message import EmailMessage
from email.utils import format_datetime, parseaddr
from typing import Literal
from uuid import UUID, uuid4

from gatepost.config import Config
from gatepost.mail.policy import MAIL_POLICY
from gatepost.mail.rendering import render_template
from gatepost.text import collapse_whitespace, sanitize_text

# Quoted-printable text cannot contain "=_".
PART_BOUNDARY = "=_gatepost"
LEADING_FROM = re.compile("^From ", re.MULTILINE)

MailTone = Literal["error", "info", "warning", "neutral"]


@dataclass(frozen=True)
class MailLink:
    label: str
    url: str


@dataclass(frozen=True)
class MailLine:
    text: str
    detail: str | None = None
    link: MailLink | None = None


@dataclass(frozen=True)
class MailSection:
    heading: str
    lines: Sequence[MailLine]
    # A section with a tone is drawn as a tinted box.
    tone: MailTone | None = None


@dataclass(frozen=True)
class MailContent:
    subject: str
    heading: str
    paragraphs: Sequence[str] = ()
    code: str | None = None
    # Drawn as a button.
    link: MailLink | None = None
    footer: str = ""
    # A short label above the heading.
    overline: str | None = None
    sections: Sequence[MailSection] = ()
    unsubscribe_url: str | None = None


def build_mail(
    config: Config,
    recipient: str,
    content: MailContent,
    now: datetime,
    message_id: UUID | None = None,
) -> EmailMessage:
    """Pass the same `message_id` on every attempt, so that a mailbox can discard a repeat."""
    message = EmailMessage(MAIL_POLICY)
    message.set_raw("MIME-Version", "1.0")
    message.set_raw("Content-Type", f'multipart/alternative; boundary="{PART_BOUNDARY}"')
    message.attach(_build_text_part("plain", render_template("mail.txt", content=content)))
    message.attach(_build_text_part("html", render_template("mail.html", content=content)))

    sender_domain = parseaddr(config.mail_from)[1].rpartition("@")[2]
    message["From"] = config.mail_from
    message["To"] = recipient
    message["Subject"] = _clean_subject(content.subject)
    message.set_raw("Date", format_datetime(now))
    message.set_raw("Message-ID", f"<{message_id or uuid4()}@{sender_domain}>")
    message.set_raw("Auto-Submitted", "auto-generated")
    if content.unsubscribe_url:
        message.set_raw("List-Unsubscribe", f"<{content.unsubscribe_url}>")
        message.set_raw("List-Unsubscribe-Post", "List-Unsubscribe=One-Click")
    return message


def _build_text_part(subtype: str, text: str) -> EmailMessage:
    """Quoted-printable passes through relays that lack 8BITMIME."""
    part = EmailMessage(MAIL_POLICY)
    part.set_raw("Content-Type", f'text/{subtype}; charset="utf-8"')
    part.set_raw("Content-Transfer-Encoding", "quoted-printable")
    # `set_content` encodes in Python, at an eighth of the whole cost of a brief.
    encoded_text = quopri.encodestring(sanitize_text(text).encode()).decode()
    # smtplib rewrites a line that starts with "From " to ">From ". A soft line break prevents it.
    part.set_payload(LEADING_FROM.sub("From=\n ", encoded_text))
    return part


def _clean_subject(subject: str) -> str:
    # `email` decodes an RFC 2047 encoded word on assignment, and one can hide a line break.
    return collapse_whitespace(sanitize_text(subject)).replace("=?", "= ?")
