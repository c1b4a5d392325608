"""Finds wording that moves, cancels, postpones or reinstates an event."""

import re

from gatepost.extractor.roles.model import NO_CHANGE, Change
from gatepost.extractor.schema import ItemStatus
from gatepost.extractor.tokens import TokenSequence
from gatepost.extractor.vocabulary.phrases import PhraseSet, load_phrases
from gatepost.extractor.year_groups import NUMBERS_BY_WORD

_MOVE_CUES = load_phrases("changes", "move_cues")
_CANCELLATION_CUES = load_phrases("changes", "cancellation_cues")
_POSTPONEMENT_CUES = load_phrases("changes", "postponement_cues")
_REINSTATEMENT_CUES = load_phrases("changes", "reinstatement_cues")
_HYPOTHETICAL_CUES = load_phrases("changes", "hypothetical_cues")
_EARLIER_CUES = load_phrases("changes", "earlier_cues")
_SHIFT = re.compile(
    r"""
    (?P<prefix>(?:back|forward|by|postponed|delayed|up|for)[ ])?
    \b(?P<count>a|one|two|three|\d)[ ](?P<unit>day|week|fortnight)s?[ ]
    (?(prefix)|(?:later|earlier|sooner))
    """,
    re.VERBOSE,
)
_ADJACENT_DAY = re.compile(r"the (?:day|night) (before|after) instead")
_CONNECTORS = (",", ";", "and", "but", "so")
_DAYS_BY_UNIT = {"day": 1, "week": 7, "fortnight": 14}


def find_change(text: TokenSequence) -> Change:
    if _is_asserted(_REINSTATEMENT_CUES, text):
        return Change(is_reinstatement=True)
    status: ItemStatus = "scheduled"
    if _is_asserted(_POSTPONEMENT_CUES, text):
        status = "postponed"
    elif _is_asserted(_CANCELLATION_CUES, text):
        status = "cancelled"
    is_move = _is_asserted(_MOVE_CUES, text)
    if status == "scheduled" and not is_move:
        return NO_CHANGE
    return Change(status, is_move, shift_days=_find_shift_days(text) if is_move else None)


def find_final_status(text: TokenSequence) -> ItemStatus:
    """Read only the last part of "the trip is cancelled, but these are going ahead"."""
    start = max((i for i, word in enumerate(text.words) if word in _CONNECTORS), default=0)
    return find_change(text.get_slice(start)).status


def _is_asserted(cues: PhraseSet, text: TokenSequence) -> bool:
    cue = cues.search(text)
    if cue is None:
        return False
    # In "it may snow, so the match is off", only the reason is hypothetical.
    reason_ends = [i for i in range(1, cue.start) if text.words[i - 1 : i + 1] == [",", "so"]]
    return not _HYPOTHETICAL_CUES.search(text, max(reason_ends, default=0), cue.end)


def _find_shift_days(text: TokenSequence) -> int | None:
    match = _SHIFT.search(text.joined_words)
    if match is None:
        adjacent_day = _ADJACENT_DAY.search(text.joined_words)
        return {"before": -1, "after": 1}[adjacent_day[1]] if adjacent_day else None
    count = match["count"]
    unit_count = int(count) if count.isdigit() else NUMBERS_BY_WORD.get(count, 1)
    return unit_count * _DAYS_BY_UNIT[match["unit"]] * (-1 if _EARLIER_CUES.search(text) else 1)
