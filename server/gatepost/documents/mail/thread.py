"""Splits a mail into the messages that it forwards or quotes, and finds the original one."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from gatepost.documents.mail.footers import remove_boilerplate
from gatepost.documents.mail.headers import MessageHeaders
from gatepost.documents.mail.quoted_headers import (
    QuotedHeaders,
    match_quoted_headers,
    separate_inline_body,
)
from gatepost.documents.mail.structure import MimeMessage
from gatepost.documents.mail.wrapping import split_quote_prefix, unwrap_hard_breaks
from gatepost.documents.model import PartRole


@dataclass(frozen=True)
class ThreadMessage:
    headers: MessageHeaders
    text: str
    role: PartRole


@dataclass
class _Section:
    """The body lines that one author wrote."""

    opening: QuotedHeaders
    lines: list[str] = field(default_factory=list)
    # The quote depth of the first non-blank line.
    quote_depth: int | None = None


def split_thread(message: MimeMessage) -> list[ThreadMessage]:
    """Returns the messages in the body, newest first. Exactly one has the role `content`."""
    sections = _split_sections(message)
    texts = [remove_boilerplate(unwrap_hard_breaks(section.lines)) for section in sections]
    original_index = 0
    while original_index + 1 < len(sections) and _is_forward(
        sections[original_index].opening.headers,
        texts[original_index],
        sections[original_index + 1].opening,
    ):
        original_index += 1
    return [
        ThreadMessage(section.opening.headers, texts[index], _get_role(index, original_index))
        for index, section in enumerate(sections)
    ]


def find_original_index(thread: Sequence[ThreadMessage]) -> int:
    return [message.role for message in thread].index("content")


def find_primary_index(threads: Sequence[Sequence[ThreadMessage]]) -> int:
    """Returns the index of the thread that describes the mail: 1 if it forwards an attached one."""
    if len(threads) == 1 or len(threads[0]) > 1:
        return 0
    outer, attached = threads[0][0], threads[1][0]
    return int(_is_forward(outer.headers, outer.text, QuotedHeaders(attached.headers, 0)))


def find_original_headers(threads: Sequence[Sequence[ThreadMessage]]) -> MessageHeaders:
    """Returns the original sender and subject. An absent one is taken from the forwarder."""
    thread = threads[find_primary_index(threads)]
    chain = [*reversed(thread[: find_original_index(thread) + 1]), threads[0][0]]
    return MessageHeaders(
        sender=next(filter(None, (message.headers.sender for message in chain)), ""),
        subject=next(filter(None, (message.headers.subject for message in chain)), ""),
    )


def _split_sections(message: MimeMessage) -> list[_Section]:
    body_lines = separate_inline_body(message.body).split("\n")
    prefixed_lines = [split_quote_prefix(line) for line in body_lines]
    stripped_lines = [line.strip() for _, line in prefixed_lines]
    sections = [_Section(QuotedHeaders(message.headers, line_count=0), quote_depth=0)]
    open_sections = sections.copy()
    index = 0
    while index < len(prefixed_lines):
        if opening := match_quoted_headers(stripped_lines, index):
            sections.append(_Section(opening))
            open_sections.append(sections[-1])
            index += opening.line_count
            continue
        quote_depth, line = prefixed_lines[index]
        if stripped_lines[index] and open_sections[-1].quote_depth is None:
            _set_quote_depth(open_sections, quote_depth)
        _find_author_section(open_sections, quote_depth).lines.append(line)
        index += 1
    return sections


def _set_quote_depth(open_sections: list[_Section], quote_depth: int) -> None:
    """Sets the depth of the last section, and closes the sections that it supersedes."""
    section = open_sections.pop()
    section.quote_depth = quote_depth
    while open_sections and (open_sections[-1].quote_depth or 0) >= quote_depth:
        open_sections.pop()
    open_sections.append(section)


def _find_author_section(open_sections: list[_Section], quote_depth: int) -> _Section:
    """A line with a smaller depth than the quote around it is an inline answer to that quote."""
    return next(
        section for section in reversed(open_sections) if (section.quote_depth or 0) <= quote_depth
    )


def _is_forward(headers: MessageHeaders, text: str, quoted: QuotedHeaders) -> bool:
    """Tests whether the message with `headers` and `text` only passes the quoted one on."""
    if not text:
        return True
    # A sender who quotes their own mail is updating it, whatever the subject says.
    if headers.sender_address and headers.sender_address == quoted.headers.sender_address:
        return False
    if quoted.has_forward_separator or headers.has_forward_subject:
        return True
    return not (headers.has_reply_subject or quoted.is_attribution)


def _get_role(index: int, original_index: int) -> PartRole:
    if index == original_index:
        return "content"
    return "note" if index < original_index else "quoted"
