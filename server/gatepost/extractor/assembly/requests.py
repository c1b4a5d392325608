"""Decides which of the possible form and bring requests of a draft are meant for the parent."""

from gatepost.extractor.features import describe_context, get_word_class, list_word_pairs
from gatepost.extractor.grouping.model import MAX_SEARCH_COUNT, Draft
from gatepost.extractor.grouping.relations import compare_audiences, get_position
from gatepost.extractor.naming.model import get_stem
from gatepost.extractor.roles.belongings import BELONGINGS, is_excused, is_refused
from gatepost.extractor.roles.model import RequestMention, Statement
from gatepost.extractor.scoring import Option, Scorer
from gatepost.extractor.vocabulary.phrases import load_words

_FORM_HINTS = load_words("form_hints", "requests") | load_words("form_nouns", "requests")
_MIN_REQUEST_PROBABILITY = 0.4
_MIN_LISTED_PROBABILITY = 0.2
# The title of a form request whose wording is in no vocabulary table.
_DEFAULT_FORM_REQUEST = RequestMention(0, "form", "Reply")


def choose_form_request(draft: Draft, scorer: Scorer) -> tuple[Statement, RequestMention] | None:
    options: list[Option[Statement | None]] = [
        Option(statement, _describe_form_statement(statement, draft))
        for statement in draft.statements[:MAX_SEARCH_COUNT]
        if _may_ask_for_form(statement)
    ]
    if not options:
        return None
    options.insert(0, Option(None, draft.describe_draft(), "none"))
    probabilities = dict(scorer.rank_options("form", draft, options))
    if probabilities[None] >= 0.5:
        return None
    statements = list(filter(None, probabilities))
    cued_requests = (
        (statement, request)
        for statement in statements
        for request in statement.requests
        if request.type == "form" and not request.is_conditional
    )
    return next(cued_requests, (statements[0], _DEFAULT_FORM_REQUEST))


def choose_bring_requests(draft: Draft, scorer: Scorer) -> list[tuple[Statement, RequestMention]]:
    """Once one thing is asked for, a doubtful one is listed too rather than forgotten."""
    candidates = [
        (statement, request)
        for statement in draft.statements
        for request in statement.requests
        if request.type == "bring" and _may_be_asked_for(request, statement)
    ]
    probabilities: list[float] = []
    for index, (statement, request) in enumerate(candidates[:MAX_SEARCH_COUNT]):
        features = _describe_belonging(request, statement, draft)
        if index:
            distance = min(statement.position - candidates[index - 1][0].position, 2)
            features.append(
                f"previous={probabilities[-1] >= 0.5}/{distance}/{statement.clause.kind}"
            )
        subject = (draft, statement, request)
        probabilities.append(scorer.estimate_probability("belonging", subject, features))
    if max(probabilities, default=0) < _MIN_REQUEST_PROBABILITY:
        return []
    pairs = zip(candidates, probabilities, strict=False)
    return [candidate for candidate, probability in pairs if probability >= _MIN_LISTED_PROBABILITY]


def _may_be_asked_for(request: RequestMention, statement: Statement) -> bool:
    """Return False for "lunch is provided", and for the event in "school photos are on Friday"."""
    end = request.object_phrase[1]
    is_event = any(name.kind == "event" and name.end == end for name in statement.names)
    return not (is_excused(statement.clause.text, end) or (is_event and request.cue == "noun"))


def _may_ask_for_form(statement: Statement) -> bool:
    return bool(
        not _FORM_HINTS.isdisjoint(statement.clause.text.word_set)
        or statement.clause.kind == "slip"
        or statement.get_date("deadline")
        or "form" in statement.request_types
    )


def _describe_form_statement(statement: Statement, draft: Draft) -> list[str]:
    text = statement.clause.text
    cues = {f"cue={r.cue}/{r.is_conditional}" for r in statement.requests if r.type == "form"}
    return [
        f"position={get_position(statement, draft.anchor)}",
        *cues,
        *statement.features,
        *text.word_set,
        *list_word_pairs(text),
        *["has_deadline"] * bool(statement.get_date("deadline")),
    ]


def _describe_belonging(request: RequestMention, statement: Statement, draft: Draft) -> list[str]:
    text, (start, end) = statement.clause.text, request.object_phrase
    introduction = statement.clause.list_introduction
    return [
        f"cue={request.cue}/{request.is_conditional}",
        f"cue={request.cue}/{text.words[end - 1] in BELONGINGS}/{statement.clause.kind}",
        f"cue={request.cue}/{get_word_class(text.words[end - 1])}",
        f"verb={text.get_word(request.index - 1)} {text.words[request.index]}",
        f"position={get_position(statement, draft.anchor)}",
        f"audience={compare_audiences(statement.audience, draft.audience)}",
        f"draft={draft.name and draft.name.head}",
        f"draft_is_action={draft.is_action}/{statement is draft.anchor}",
        f"is_refused={is_refused(text, start)}",
        f"is_in_title={bool(draft.name and get_stem(text.words[end - 1]) in draft.name.stems)}",
        *["object=" + word for word in text.words[start:end]],
        *["above=" + word for word in (introduction.text.words[-6:] if introduction else [])],
        *statement.features,
        *describe_context(text, start, end),
    ]
