"""Finds what a clause asks the parent to sign, pay or bring, unless it is negated."""

from msgspec.structs import replace

from gatepost.extractor.naming.formatting import format_phrase
from gatepost.extractor.naming.noun_phrases import find_phrase_start
from gatepost.extractor.roles.belongings import (
    BELONGINGS,
    find_antecedents,
    find_belongings,
    find_subjects,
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
_NEGATIONS = load_phrases("requests", "negations")
_FALSE_NEGATIONS = load_phrases("requests", "false_negations")
_NEGATION_SUFFIXES = load_phrases("requests", "negation_suffixes")
_CONDITIONS = load_phrases("requests", "conditions")
_NEED_SUFFIXES = load_phrases("requests", "need_suffixes")
_SENDER_SUBJECTS = load_phrases("requests", "sender_subjects")
_BRING_VERBS = LabelledPhrases("requests", "bring_verbs")
_BRING_TITLES = {
    "bring": "Bring",
    "costume": "Dress as",
    "wear": "Wear",
    "dress": "Wear",
    "need": "Bring",
}


def find_requests(clause: Clause) -> list[RequestMention]:
    text = clause.text
    requests = [*_find_forms(text), *_find_payments(text), *_find_bring_requests(clause)]
    return [
        replace(request, is_conditional=True) if is_conditional(text, request.index) else request
        for request in requests
    ]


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
        RequestMention(cue.start, "form", title.format(form=_get_form_name(text, cue)), title)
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
    """Return one request per thing, including each known belonging that no verb asks for."""
    text = clause.text
    requests = _find_verb_objects(text) or _find_list_entry(clause) or _find_needed_subjects(text)
    if BELONGINGS.isdisjoint(text.word_set):
        return requests
    cue = "passive" if _NEED_SUFFIXES.search(text) else "kit" if _KIT.search(text) else "noun"
    covered_indexes = {index for request in requests for index in range(*request.object_phrase)}
    for phrase in find_belongings(text, len(text)):
        if phrase.end - 1 not in covered_indexes:
            title = "Wear" if text.word_set & {"worn", "wear", "wearing"} else "Bring"
            requests.append(RequestMention(phrase.start, "bring", title, cue, phrase))
    return sorted(requests, key=lambda request: request.object_phrase)


def _find_verb_objects(text: TokenSequence) -> list[RequestMention]:
    verbs = _find_bring_verbs(text)
    requests: list[RequestMention] = []
    for position, (verb, title, cue) in enumerate(verbs):
        end = verbs[position + 1][0].start if position + 1 < len(verbs) else len(text)
        objects = read_objects(text, verb.end, end)
        if not objects and text.get_word(verb.end) in ("them", "it", "these"):
            objects, cue = find_antecedents(text, verb.start), "pronoun"
        requests += [RequestMention(verb.start, "bring", title, cue, phrase) for phrase in objects]
    return requests


def _find_bring_verbs(text: TokenSequence) -> list[tuple[PhraseMatch, str, str]]:
    """Return each verb with the title of its task and the key of its vocabulary entry."""
    return [
        (verb, _BRING_TITLES[key], key)
        for key, verb in _BRING_VERBS.find_all(text)
        if not _is_negated(text, verb) and not _SENDER_SUBJECTS.match_before(text, verb.start)
    ]


def _find_needed_subjects(text: TokenSequence) -> list[RequestMention]:
    suffix = _NEED_SUFFIXES.search(text)
    subjects = find_subjects(text, suffix.start) if suffix else []
    title = "Wear" if "worn" in text.word_set else "Bring"
    return [RequestMention(phrase.start, "bring", title, "subject", phrase) for phrase in subjects]


def _find_list_entry(clause: Clause) -> list[RequestMention]:
    """Match an entry of a list under "Please pack:" or "What to bring"."""
    text, introduction = clause.text, clause.list_introduction
    if introduction is None or clause.kind == "prose" or "<date>" in text.word_set:
        return []
    verbs = _find_bring_verbs(introduction.text)
    title, cue = verbs[-1][1:] if verbs else ("Bring", "none")
    objects = read_objects(text, text.words.index("=") + 1 if "=" in text.words else 0, len(text))
    if "<money>" in text.word_set or (not verbs and BELONGINGS.isdisjoint(text.word_set)):
        return []
    return [RequestMention(0, "bring", title, f"list_{cue}", phrase) for phrase in objects]
