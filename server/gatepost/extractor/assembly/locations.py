"""Finds where an item takes place, and whether that is outdoors."""

from gatepost.extractor.grouping.model import MAX_SEARCH_COUNT, Draft
from gatepost.extractor.naming.formatting import format_phrase, format_title
from gatepost.extractor.naming.noun_phrases import read_noun_phrase
from gatepost.extractor.roles.model import Statement
from gatepost.extractor.tokens import TokenSequence
from gatepost.extractor.vocabulary.phrases import PhraseMatch, load_phrases, load_words

_MAX_LOCATION_LENGTH = 80
_LABELS = load_phrases("locations", "labels")
_DESTINATION_PREFIXES = load_phrases("locations", "destination_prefixes")
_OTHER_LOCATION_PREFIXES = load_phrases("locations", "other_location_prefixes")
_ANNOUNCEMENTS = load_phrases("locations", "announcements")
_CONSEQUENCE_CUES = load_phrases("locations", "consequence_cues")
_CAUSE_CUES = load_phrases("locations", "cause_cues")
_NON_LOCATIONS = load_words("non_locations", "locations")
_OUTDOOR_CUES = load_phrases("locations", "outdoor_cues")
_INDOOR_CUES = load_phrases("locations", "indoor_cues")
_VENUE_NOUNS = load_words("venue_nouns", "locations")
_NON_DESTINATIONS = load_words("non_destinations", "locations")


def find_location(draft: Draft) -> str | None:
    if draft.date is None and not draft.anchor.change:
        return None
    changed_statements = [s for s in reversed(draft.statements) if s.change.is_move]
    for statement in dict.fromkeys((*changed_statements, draft.anchor, *draft.statements)):
        if _heads_other_topic(statement, draft):
            continue
        text = _remove_causes(statement.clause.text)
        states_event = statement is draft.anchor or statement.change.is_move
        is_announcement = states_event or (changed_statements and draft.is_named_by(statement))
        phrase = (
            _find_labelled_location(text)
            or (is_announcement and _find_announced_location(text))
            or _find_venue(statement, text, states_event)
        )
        if phrase and text.words[phrase.end - 1] not in _NON_LOCATIONS:
            return format_title(format_phrase(text, *phrase), _MAX_LOCATION_LENGTH) or None
    return None


def is_outdoor_event(draft: Draft, title: TokenSequence, location: TokenSequence) -> bool:
    """The location decides; failing that the title, then what the message asks to bring."""
    texts = [statement.clause.text for statement in draft.statements if statement.request_types]
    for text in (location, title, draft.anchor.clause.text, *texts):
        if _INDOOR_CUES.search(text):
            return False
        if _OUTDOOR_CUES.search(text):
            return True
    return False


def _find_labelled_location(text: TokenSequence) -> PhraseMatch | None:
    label = _LABELS.search(text)
    if label is None:
        return None
    end = label.end
    while text.get_word(end).isalnum() or text.get_word(end) in ("'s", ","):
        end += 1
    return PhraseMatch(label.end, end) if end > label.end else None


def _heads_other_topic(statement: Statement, draft: Draft) -> bool:
    """Tell the heading "New library" above a paragraph from a flyer's line "School library"."""
    return (
        statement.clause.kind == "heading"
        and statement.position > draft.anchor.position
        and any(
            other.position == statement.position + 1 and other.clause.terminator == "."
            for other in draft.statements[:MAX_SEARCH_COUNT]
        )
    )


def _remove_causes(text: TokenSequence) -> TokenSequence:
    """The location in "the field is wet, so..." or "...because the hall is shut" is the old one."""
    if consequence := _CONSEQUENCE_CUES.search(text):
        return text.get_slice(consequence.end - 1)
    cause = _CAUSE_CUES.search(text, 3)
    return text.get_slice(0, cause.start) if cause else text


def _find_announced_location(text: TokenSequence) -> PhraseMatch | None:
    """Return the location in "will be held in the Humanities block", whatever its noun."""
    prefix = _ANNOUNCEMENTS.search(text)
    phrase = read_noun_phrase(text, prefix.end) if prefix else None
    return phrase if phrase and text.words[slice(*phrase)] != ["school"] else None


def _find_venue(
    statement: Statement, text: TokenSequence, states_event: bool
) -> PhraseMatch | None:
    if not states_event and (
        statement.request_types or not (statement.times or statement.clause.kind != "prose")
    ):
        return None
    for index, word in enumerate(["", *text.words]):
        is_cell_start = word in ("", ",", "(", "-", "<cell>") and statement.clause.kind != "prose"
        is_destination = word == "to" and _DESTINATION_PREFIXES.match_before(text, index)
        if not (word in ("at", "in", "on") or is_cell_start or is_destination):
            continue
        phrase = read_noun_phrase(text, index)
        if phrase is None or _OTHER_LOCATION_PREFIXES.match_before(text, index):
            continue
        words = text.words[phrase.start : phrase.end]
        is_named_venue = word == "at" and states_event and _NON_DESTINATIONS.isdisjoint(words[-1:])
        if words[-1] in _VENUE_NOUNS or is_named_venue:
            return PhraseMatch(phrase.start, phrase.end + text.get_word(phrase.end).isdigit())
    return None
