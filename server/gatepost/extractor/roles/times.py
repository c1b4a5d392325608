"""Finds the role that its cues suggest for each time."""

from gatepost.extractor.roles.model import Change, TimeMention, TimeRole
from gatepost.extractor.spans.model import TimeSpan
from gatepost.extractor.tokens import TokenSequence
from gatepost.extractor.vocabulary.phrases import load_phrases

_MAX_CUE_DISTANCE = 10
_OFFICE_HOURS_CUES = load_phrases("times", "office_hours_cues")
_ESTIMATE_PREFIXES = load_phrases("times", "estimate_prefixes")
_END_CUES = load_phrases("times", "end_cues")
_START_CUES = load_phrases("times", "start_cues")
_RETURN_CUES = load_phrases("times", "return_cues")
_PREVIOUS_PREFIXES = load_phrases("times", "previous_prefixes")
_OTHER_PREFIXES = load_phrases("times", "other_prefixes")


def find_times(text: TokenSequence, change: Change) -> list[TimeMention]:
    return [
        TimeMention(index, _drop_previous_time(text, index, span, change), _get_role(text, index))
        for index, span in text.iterate_spans(TimeSpan)
    ]


def _drop_previous_time(
    text: TokenSequence, index: int, span: TimeSpan, change: Change
) -> TimeSpan:
    """Read "moved from 2pm to 3pm" as a new time rather than a range."""
    has_move_verb = not {"moved", "changed", "forward", "back", "moving", "switched"}.isdisjoint(
        text.words[max(0, index - 4) : index]
    )
    if change.is_move and span.end and has_move_verb and text.get_word(index - 1) == "from":
        return TimeSpan(span.end, None, span.has_meridiem)
    return span


def _get_role(text: TokenSequence, index: int) -> TimeRole:
    if _PREVIOUS_PREFIXES.match_before(text, index):
        return "previous"
    if _OFFICE_HOURS_CUES.search(text) or _OTHER_PREFIXES.match_before(text, index):
        return "other"
    if text.get_word(index + 1) in ("start", "kick", "sharp"):
        return "start"
    if text.get_word(index + 1) in ("finish", "pick") and "<time>" not in text.words[index + 1 :]:
        return "end"
    start = max(0, index - _MAX_CUE_DISTANCE)
    for cue_index in range(index - 1, start - 1, -1):
        if text.words[cue_index] in ("<time>", "<date>") and cue_index < index - 2:
            break
        if _END_CUES.match_at(text, cue_index) or _RETURN_CUES.match_before(text, cue_index + 1):
            return "end"
        if _START_CUES.match_at(text, cue_index):
            return "start"
    is_second_time = "<time>" in text.words[:index] and _ESTIMATE_PREFIXES.match_before(text, index)
    return (
        "end" if is_second_time or (index == 0 and _END_CUES.search(text, 1, 4)) else "unspecified"
    )
