"""The stored form of a brief's sections, which the app and the email both lay out."""

from typing import Literal, TypedDict

from gatepost.families.models import ChildColour

SectionKind = Literal[
    "closures", "changes", "day", "bring", "due", "review", "new", "news", "coming_up"
]


class BriefLine(TypedDict):
    text: str
    detail: str | None
    # The app route that the line opens.
    route: str
    # The item's payment or booking link.
    action_url: str | None


class BriefSection(TypedDict):
    kind: SectionKind
    heading: str
    # Set when the section is one child's day.
    child_colour: ChildColour | None
    lines: list[BriefLine]
