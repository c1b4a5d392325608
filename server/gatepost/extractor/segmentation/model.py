"""The units that segmentation produces."""

import datetime as dt
from typing import Literal

from msgspec import Struct

from gatepost.extractor.tokens import TokenSequence

MAX_EXCERPT_LENGTH = 500

# heading: names the text below it. fragment: has no finite verb, like a diary row.
# signature: follows a sign-off. slip: belongs to a reply slip. footer: legal or app boilerplate.
ClauseKind = Literal[
    "prose", "heading", "fragment", "salutation", "dateline", "signature", "slip", "footer"
]


class Line(Struct):
    """An empty `text` separates paragraphs."""

    text: str
    is_heading: bool = False
    is_subject: bool = False
    is_bullet: bool = False
    relative_font_size: float = 1.0


class Message(Struct, eq=False):
    """Text written at one time: a mail, an attachment or one chat message."""

    # Relative dates count from this instant: `sent_at` when known, else the time of receipt.
    reference: dt.datetime
    sent_at: dt.datetime | None = None
    sender: str = ""
    is_chat: bool = False
    lines: list[Line] = []


class Clause(Struct, eq=False):
    text: TokenSequence
    # The whole sentence, of which `text` may be a part.
    sentence: TokenSequence
    message: Message
    line: Line
    # Counts unwrapped lines across the document, so that one paragraph has one index.
    line_index: int
    is_line_start: bool = True
    # The punctuation mark that ended the sentence, or "".
    terminator: str = ""
    # An old value, such as "(was 5 June)", was removed from the sentence.
    replaces_value: bool = False
    kind: ClauseKind = "prose"
    section_index: int = 0
    # The clause that introduces the list to which this one belongs: "Please pack:".
    list_introduction: "Clause | None" = None

    @property
    def is_row(self) -> bool:
        """True when the clause is laid out as an entry in a list of dates."""
        if not self.is_line_start or "<date>" not in self.text.word_set:
            return False
        return self.kind == "fragment" or self.line.is_bullet or self.text.words[0] == "<date>"

    def get_excerpt(self) -> str:
        """Return the sentence as it is shown to the parent."""
        text = " ".join(self.sentence.get_text().replace("\t", " · ").replace("*", "").split())
        return text[:MAX_EXCERPT_LENGTH] + self.terminator.replace("<emoji>", "")
