"""Finds the role that its cues suggest for each amount of money."""

from gatepost.extractor.roles.model import AmountMention, AmountRole
from gatepost.extractor.spans.model import MoneySpan
from gatepost.extractor.tokens import TokenSequence
from gatepost.extractor.vocabulary.phrases import load_phrases

_CUE_DISTANCE = 8
_CUED_ROLES: tuple[AmountRole, ...] = ("deposit", "rate", "total", "balance")
_PREFIXES = {role: load_phrases("money", f"{role}_prefixes") for role in _CUED_ROLES}
_SUFFIXES = {role: load_phrases("money", f"{role}_suffixes") for role in _CUED_ROLES}
_OTHER_CUES = load_phrases("money", "other_cues")
_OTHER_PREFIXES = load_phrases("money", "other_prefixes")
_OTHER_SUFFIXES = load_phrases("money", "other_suffixes")
_PREVIOUS_PREFIXES = load_phrases("money", "previous_prefixes")
_COST_CUES = load_phrases("money", "cost_cues")
_PER_CHILD_SUFFIXES = load_phrases("money", "per_child_suffixes")


def find_amounts(text: TokenSequence) -> list[AmountMention]:
    return [
        AmountMention(index, span, _get_role(text, index))
        for index, span in text.iterate_spans(MoneySpan)
        if span.amount_minor
    ]


def _is_other_money(text: TokenSequence, index: int) -> bool:
    if _PREVIOUS_PREFIXES.match_before(text, index) or _continues_other_money(text, index):
        return True
    if _PER_CHILD_SUFFIXES.match_at(text, index + 1):
        return False
    if _OTHER_PREFIXES.match_before(text, index) or _OTHER_SUFFIXES.match_at(text, index + 1):
        return True
    cue = _OTHER_CUES.search(text, index - _CUE_DISTANCE, index + _CUE_DISTANCE)
    if cue is None:
        return False
    # A cue describes the amount nearest to it, unless a word such as "cost" is nearer.
    start, end = (cue.end, index) if cue.start < index else (index + 1, cue.start)
    has_cost_cue = _COST_CUES.search(text, max(index - 4, cue.end * (cue.start < index)), index)
    return "<money>" not in text.words[start:end] and not has_cost_cue


def _continues_other_money(text: TokenSequence, index: int) -> bool:
    """Return True for the second price in "50p or £1" and "$1 each or 12 for $10"."""
    preceding_words = text.words[max(0, index - 5) : index]
    return (
        "or" in preceding_words
        and "<money>" in preceding_words
        and text.get_word(index + 1) not in ("for", "per")
    )


def _get_role(text: TokenSequence, index: int) -> AmountRole:
    if _is_other_money(text, index):
        return "other"
    for role in _CUED_ROLES:
        prefix = _PREFIXES[role].match_before(text, index)
        if prefix and "<money>" not in text.words[prefix.start : index]:
            return role
        if _SUFFIXES[role].match_at(text, index + 1):
            return role
    return "cost" if _COST_CUES.search(text) else "unspecified"
