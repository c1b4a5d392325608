"""Finds what a clause asks the parent to sign, pay or bring, unless negated or conditional."""

from gatepost.extractor.naming.formatting import format_phrase
from gatepost.extractor.naming.noun_phrases import find_phrase_start
from gatepost.extractor.roles.belongings import (
    BELONGINGS,
    CLOTHING,
    find_antecedents,
    find_belongings,
    format_objects,
    read_objects,
)
from gatepost.extractor.roles.model import RequestMention
from gatepost.extractor.segmentation.model import Clause
from gatepost.extractor.tokens import TokenSequence
from gatepost.extractor.vocabulary.phrases import (
    LabelledPhrases,
    PhraseMatch,
    load_phrases,
    load_words,
)

_NEGATION_DISTANCE = 5
_FORM_CUES = LabelledPhrases("requests", "form_cues")
_FORM_NOUNS = load_words("form_nouns", "requests")
_PAYMENT_CUES = load_phrases("requests", "payment_cues")
_KIT = load_phrases("belongings", "kit")
_NON_REQUEST_CUES = load_phrases("belongings", "non_request_cues")
_NEGATIONS = load_phrases("requests", "negations")
_FALSE_NEGATIONS = load_phrases("requests", "false_negations")
_NEGATION_SUFFIXES = load_phrases("requests", "negation_suffixes")
_CONDITIONS = load_phrases("requests", "conditions")
_NEED_SUFFIXES = load_phrases("requests", "need_suffixes")
_SENDER_SUBJECTS = load_phrases("requests", "sender_subjects")
# The verb of the task's title, its cues, and the nouns of which its objects must include one.
_BRING_VERBS = (
    ("Bring", load_phrases("requests", "bring_verbs"), None),
    ("Dress as", load_phrases("requests", "costume_verbs"), None),
    ("Wear", load_phrases("requests", "wear_verbs"), None),
    ("Wear", load_phrases("requests", "dress_verbs"), CLOTHING | load_words("colours")),
    ("Bring", load_phrases("requests", "need_verbs"), BELONGINGS),
)


def find_requests(clause: Clause) -> list[RequestMention]:
    text = clause.text
    requests = [*_find_forms(text), *_find_payments(text), *_find_bring_requests(clause)]
    return [request for request in requests if not is_conditional(text, request.index)]


def is_conditional(text: TokenSequence, index: int) -> bool:
    """Return whether the request or deadline at token `index` concerns only some parents."""
    # A condition that follows at a distance qualifies something else.
    return _CONDITIONS.search(text, 0, index + _NEGATION_DISTANCE) is not None


def _is_negated(text: TokenSequence, cue: PhraseMatch) -> bool:
    if _NEGATION_SUFFIXES.search(text, cue.end, cue.end + 2):
        return True
    start = max(0, cue.start - _NEGATION_DISTANCE)
    for index in range(cue.start - 1, start - 1, -1):
        if text.words[index] in (",", "-", ";", ")", "but", "so", "just", "and"):
            start = index + 1
            break
    return bool(_NEGATIONS.search(text, start, cue.start + 1)) and not _FALSE_NEGATIONS.search(
        text, start - 2, cue.start + 1
    )


def _find_forms(text: TokenSequence) -> list[RequestMention]:
    return [
        RequestMention(cue.start, "form", title.format(form=_get_form_name(text, cue)))
        for title, cue in _FORM_CUES.find_all(text)
        if not _is_negated(text, cue) and not _SENDER_SUBJECTS.match_before(text, cue.start)
    ]


def _get_form_name(text: TokenSequence, cue: PhraseMatch) -> str:
    for index in range(cue.start, len(text)):
        if text.words[index] in _FORM_NOUNS and text.get_word(index + 1) not in _FORM_NOUNS:
            name = format_phrase(text, find_phrase_start(text, index), index + 1, is_lowercase=True)
            return name.removesuffix("s")
    return "form"


def _find_payments(text: TokenSequence) -> list[RequestMention]:
    cues = [cue for cue in _PAYMENT_CUES.find_all(text) if not _is_negated(text, cue)]
    return [RequestMention(cues[0].start, "payment")] if cues else []


def _find_bring_requests(clause: Clause) -> list[RequestMention]:
    text = clause.text
    verbs = _find_bring_verbs(text)
    requests: list[RequestMention] = []
    for position, (cue, title, required_nouns) in enumerate(verbs):
        end = verbs[position + 1][0].start if position + 1 < len(verbs) else len(text)
        objects = read_objects(text, cue.end, end)
        if _has_required_noun(text, objects[:2], required_nouns) and objects[0].start < cue.end + 8:
            requests.append(
                RequestMention(cue.start, "bring", title, format_objects(text, objects))
            )
        elif text.get_word(cue.end) in ("them", "it", "these") and required_nouns is None:
            antecedents = format_objects(text, find_antecedents(text, cue.start))
            requests += [RequestMention(cue.start, "bring", title, antecedents)] * bool(antecedents)
    return requests or _find_passive_request(text) or _find_list_entry(clause) or _find_kit(text)


def _find_bring_verbs(text: TokenSequence) -> list[tuple[PhraseMatch, str, frozenset[str] | None]]:
    verbs: dict[int, tuple[PhraseMatch, str, frozenset[str] | None]] = {}
    for title, cues, required_nouns in _BRING_VERBS:
        for cue in cues.find_all(text):
            if not _is_negated(text, cue) and not _SENDER_SUBJECTS.match_before(text, cue.start):
                verbs.setdefault(cue.start, (cue, title, required_nouns))
    return [verbs[start] for start in sorted(verbs)]


def _has_required_noun(
    text: TokenSequence, objects: list[PhraseMatch], required_nouns: frozenset[str] | None
) -> bool:
    if required_nouns is None:
        return bool(objects)
    return any(not required_nouns.isdisjoint(text.words[start:end]) for start, end in objects)


def _find_passive_request(text: TokenSequence) -> list[RequestMention]:
    """Match "a waterproof coat is essential" and "uniform must be worn"."""
    cue = None if BELONGINGS.isdisjoint(text.word_set) else _NEED_SUFFIXES.search(text)
    if cue is None or _is_negated(text, cue) or text.get_word(cue.start - 1) == "not":
        return []
    objects = find_belongings(text, cue.start)
    if not objects or cue.start - objects[-1].end > _NEGATION_DISTANCE:
        return []
    title = "Wear" if "worn" in text.word_set else "Bring"
    return [RequestMention(cue.start, "bring", title, format_objects(text, objects))]


def _find_kit(text: TokenSequence) -> list[RequestMention]:
    """Match things that a message names only to ask for them, whatever its verb."""
    kit = _KIT.search(text)
    if kit is None or _NON_REQUEST_CUES.search(text):
        return []
    objects = format_objects(text, find_belongings(text, len(text)))
    return [RequestMention(kit.start, "bring", "Bring", objects)] if objects else []


def _find_list_entry(clause: Clause) -> list[RequestMention]:
    """Match an entry of a list under "Please pack:" or "What to bring"."""
    text, introduction = clause.text, clause.list_introduction
    if introduction is None or clause.kind == "prose" or "<date>" in text.word_set:
        return []
    verbs = _find_bring_verbs(introduction.text)
    # A list of clothes is a kit list, whatever introduces it.
    title, required_nouns = verbs[-1][1:] if verbs else ("Bring", CLOTHING)
    objects = read_objects(text, text.words.index("=") + 1 if "=" in text.words else 0, len(text))
    if "<money>" in text.word_set or not _has_required_noun(text, objects, required_nouns):
        return []
    return [RequestMention(0, "bring", title, format_objects(text, objects))]
