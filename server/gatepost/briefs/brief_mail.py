"""A stored brief as an email."""

from email.message import EmailMessage

from pydantic import HttpUrl, ValidationError

from gatepost.briefs.content import BriefLine, BriefSection, SectionKind
from gatepost.briefs.models import Brief, BriefSlot
from gatepost.briefs.wording import format_long_date
from gatepost.config import Config
from gatepost.mail.builder import MailContent, MailLine, MailLink, MailSection, MailTone, build_mail
from gatepost.weather.notes import ATTRIBUTION_LABEL, ATTRIBUTION_URL

OVERLINE_BY_SLOT: dict[BriefSlot, str] = {
    "morning": "Morning brief",
    "evening": "Evening brief",
    "urgent_alert": "Just in",
}
TONE_BY_KIND: dict[SectionKind, MailTone] = {
    "closures": "error",
    "changes": "info",
    "review": "warning",
}
FOOTER = "Change when and how briefs arrive in Gatepost, under Settings."
FALLBACK_FOOTER = "This came by email because we couldn’t send a notification to your phone."


def build_brief_mail(config: Config, brief: Brief, recipient: str) -> EmailMessage:
    """Every call for one brief gives the same content, date and Message-ID."""
    sections = [_convert_section(section) for section in brief.sections]
    if brief.weather_summary:
        line = MailLine(brief.weather_summary, link=MailLink(ATTRIBUTION_LABEL, ATTRIBUTION_URL))
        sections.append(MailSection("Suggestion", [line], "neutral"))
    public_url = str(config.public_url).rstrip("/")
    date = format_long_date(brief.for_date)
    unbroken_date = date.replace(" ", "\N{NO-BREAK SPACE}")
    content = MailContent(
        subject=brief.headline,
        overline=OVERLINE_BY_SLOT[brief.slot],
        heading=f"Tomorrow, {unbroken_date}" if brief.slot == "evening" else date,
        paragraphs=[brief.text],
        sections=sections,
        footer=f"{FALLBACK_FOOTER} {FOOTER}" if brief.push_status == "failed" else FOOTER,
        unsubscribe_url=f"{public_url}/unsubscribe/{brief.id}/{brief.unsubscribe_key}",
    )
    return build_mail(config, recipient, content, brief.created_at, message_id=brief.id)


def _convert_section(section: BriefSection) -> MailSection:
    lines = [
        MailLine(line["text"], line["detail"], _create_link(line)) for line in section["lines"]
    ]
    return MailSection(section["heading"], lines, TONE_BY_KIND.get(section["kind"]))


def _create_link(line: BriefLine) -> MailLink | None:
    """The label names the host, because the URL comes from a message that anyone can send."""
    try:
        url = HttpUrl(line["action_url"] or "")
    except ValidationError:
        return None
    return MailLink(f"Open {url.host}", str(url))
