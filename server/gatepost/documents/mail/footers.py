"""Removes client signatures, legal notices and mailing-list links from a mail body."""

import re

from gatepost.documents.text import has_date_time_or_amount, remove_urls

_MAX_BOILERPLATE_LENGTH = 600
_SENTENCE_BOUNDARY = re.compile(r"(?<=[.!?]) (?=[A-Z])")
_HORIZONTAL_RULE = re.compile(r"[-_=*~ ]{2,}")
_REQUEST_WORD = re.compile(r"\b(?:forms?|slips?|bring|pay)\b", re.IGNORECASE)
_BOILERPLATE = re.compile(
    r"""
    ^(?:sent\ (?:from|with|via)|get)\ (?:my\ |the\ )?
        (?:iphone|ipad|android|samsung|galaxy|outlook|yahoo|aol|proton|mail\ for)
        [\w\ ]{0,25}\.?\ ?(?:<\S+>)?$
    | ^yahoo\ mail:\ search
    | ^view\ (?:this\ \w+\ |it\ )?in\ (?:your\ |a\ )?(?:web\ )?browser
    | \bunsubscribe\b
    | ^(?:©|copyright\ ©?\ ?\d{4})
    | \ball\ rights\ reserved\b
    | ^this\ (?:e-?mail|message|communication)\b.{0,80}
        \b(?:confidential|privileged|(?:intended|meant)\ (?:only|solely)|scanned\ (?:for|by))\b
    | ^if\ you\ are\ not\ the\ (?:intended|named)\ (?:recipient|addressee)
    | ^if\ (?:you\ (?:have\ )?received?\ (?:this|it)|it\ has\ reached\ you)\b.{0,30}
        \b(?:in\ error|by\ mistake)
    | \bregistered\ in\ (?:england|scotland|wales|northern\ ireland)\b
    | \bdata\ protection\ act\b
    | \bconsider\ the\ environment\ before\ printing\b
    | ^(?:caution|warning):\ this\ (?:e-?mail|message)\ (?:originated|came|is)\ from\ outside
    | ^do\ not\ click\ (?:on\ )?(?:any\ )?links\ or\ open\ attachments
    """,
    re.IGNORECASE | re.VERBOSE,
)


def remove_boilerplate(text: str) -> str:
    """Removes single sentences, never the text after them: a postscript can follow a footer."""
    return "\n".join(_filter_line(line) for line in text.split("\n")).strip("\n")


def _filter_line(line: str) -> str:
    if not line.strip() or _HORIZONTAL_RULE.fullmatch(line):
        return ""
    sentences = _SENTENCE_BOUNDARY.split(line)
    return " ".join(sentence for sentence in sentences if not _is_boilerplate(sentence))


def _is_boilerplate(sentence: str) -> bool:
    return (
        len(sentence) <= _MAX_BOILERPLATE_LENGTH
        and _BOILERPLATE.search(sentence) is not None
        and not has_date_time_or_amount(sentence)
        and _REQUEST_WORD.search(remove_urls(sentence)) is None
    )
