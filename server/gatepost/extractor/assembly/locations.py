"""Finds where an item takes place, and whether that is outdoors."""

from gatepost.extractor.grouping.model import Draft
from gatepost.extractor.naming.formatting import format_phrase, format_title
from gatepost.extractor.naming.noun_phrases import read_noun_phrase
from gatepost.extractor.roles.model import Statement
from gatepost.extractor.tokens import TokenSequence
from gatepost.extractor.vocabulary.phrases import PhraseMatch, load_phrases, load_words

_MAX_LOCATION_LENGTH = 80
_LABELS = load_phrases("locations", "labels")
_DESTINATION_PREFIXES = load_phrases("locations", "destination_prefixes")
_OTHER_PLACE_PREFIXES = load_phrases("locations", "other_place_prefixes")
_ANNOUNCEMENTS = load_phrases("locations", "announcements")
_OUTDOOR_CUES = load_phrases("locations", "outdoor_cues")
_INDOOR_CUES = load_phrases("locations", "indoor_cues")
_VENUE_NOUNS = load_words("venue_nouns", "locations")
_NON_DESTINATIONS = load_words("non_destinations", "locations")


def find_location(draft: Draft) -> str | None:
    if draft.date is None and not draft.anchor.change:
        return None
    changed_statements = [s for s in reversed(draft.statements) if s.change.is_move]
    for statement in (*changed_statements, draft.anchor, *draft.statements):
        text = statement.clause.text
        phrase = _find_labelled_location(text) or _find_announced_location(statement, draft)
        if phrase := phrase or _find_venue(statement, draft):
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


def _find_announced_location(statement: Statement, draft: Draft) -> PhraseMatch | None:
    """Return the place in "will be held in the Humanities block", whatever its noun."""
    text = statement.clause.text
    prefix = _ANNOUNCEMENTS.search(text) if statement is draft.anchor or statement.change else None
    phrase = read_noun_phrase(text, prefix.end) if prefix else None
    is_period = phrase and text.words[phrase.start] in (
        "morning",
        "afternoon",
        "evening",
        "week",
        "weekend",
        "school",
    )
    return None if is_period or (phrase and text.words[phrase.end - 1] == "day") else phrase


def _find_venue(statement: Statement, draft: Draft) -> PhraseMatch | None:
    text = statement.clause.text
    states_event = statement is draft.anchor or statement.change.is_move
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
        if phrase is None or _OTHER_PLACE_PREFIXES.match_before(text, index):
            continue
        words = text.words[phrase.start : phrase.end]
        is_named_place = word == "at" and states_event and _NON_DESTINATIONS.isdisjoint(words[-1:])
        if words[-1] in _VENUE_NOUNS or is_named_place:
            return PhraseMatch(phrase.start, phrase.end + text.get_word(phrase.end).isdigit())
    return None
