"""Creates one draft per dated event, merging the statements that repeat or correct a date."""

from gatepost.extractor.features import describe_edges, find_bucket
from gatepost.extractor.grouping.audiences import resolve_audience
from gatepost.extractor.grouping.model import MAX_SEARCH_COUNT, Draft
from gatepost.extractor.grouping.name_ranking import assign_name
from gatepost.extractor.grouping.outline import Outline
from gatepost.extractor.grouping.relations import compare_dates, compare_drafts, describe_relation
from gatepost.extractor.roles.model import DateMention, Statement
from gatepost.extractor.scoring import Scorer
from gatepost.extractor.vocabulary.phrases import load_phrases

# Missing an event is worse than listing one too many.
_MIN_NEW_DATE_PROBABILITY = 0.35
_RESERVATIONS = load_phrases("dates", "reservations")


def create_event_drafts(outline: Outline, scorer: Scorer) -> list[Draft]:
    """Return the drafts in document order."""
    dated = [
        (statement, date)
        for statement in outline.statements
        if (date := statement.get_date("event"))
    ]
    drafts: list[Draft] = []
    # Full dates come first, so that "on Friday" can refer to a date that is stated later.
    for statement, date in sorted(dated, key=lambda pair: not pair[1].has_day_number):
        candidate = create_draft(statement, date, outline, scorer)
        nearest = min(
            drafts[-MAX_SEARCH_COUNT:],
            key=lambda draft: _rank_draft(candidate, date, draft),
            default=None,
        )
        if nearest and _corrects_date(candidate, date, nearest):
            _merge_correction(candidate, nearest)
            continue
        if nearest and nearest.date and _corrects_date(nearest, nearest.date, candidate):
            date.role = "previous"
            nearest.statements.append(statement)
            continue
        features = _describe_candidate(candidate, date, nearest, outline)
        probability = scorer.estimate_probability("anchor", (candidate, drafts), features)
        is_repeat = nearest is not None and _refers_to_date(date, nearest)
        if probability >= (0.5 if is_repeat else _MIN_NEW_DATE_PROBABILITY):
            drafts.append(candidate)
            statement.confidence *= 1 if is_repeat else probability
            if _reserves_date(candidate, nearest) or not (candidate.name or statement.requests):
                statement.confidence = 0
        elif nearest and is_repeat:
            _merge_repeat(candidate, date, nearest)
        else:
            statement.confidence *= (1 - probability) ** (2 if date.has_day_number else 1)
    return sorted(drafts, key=lambda draft: draft.anchor.position)


def create_draft(
    statement: Statement, date: DateMention | None, outline: Outline, scorer: Scorer
) -> Draft:
    draft = Draft(statement, date, statements=[statement])
    assign_name(draft, outline, scorer)
    draft.audience = resolve_audience(draft, outline, scorer)
    return draft


def _reserves_date(candidate: Draft, nearest: Draft | None) -> bool:
    """Return True for "please keep 9 May free" when nothing says what for."""
    statement, name = candidate.anchor, candidate.name
    has_name = name and name.kind != "guessed" and not (nearest and nearest.matches_name(name))
    return not (has_name or statement.names) and bool(_RESERVATIONS.search(statement.clause.text))


def _rank_draft(candidate: Draft, date: DateMention, draft: Draft) -> tuple[int, ...]:
    """Return a sort key, lowest for the draft that `candidate` most likely repeats."""
    return (
        not _refers_to_date(date, draft),
        draft.audience.excludes_audience(candidate.audience),
        not draft.matches_name(candidate.name),
        abs(draft.anchor.position - candidate.anchor.position),
    )


def _refers_to_date(date: DateMention, draft: Draft) -> bool:
    if draft.date is None:
        return False
    if draft.covers_date(date.dates[0]) or draft.date.dates[0] in date.dates:
        return True
    # "Come to the hall on the Monday" names a day of the event, not the next Monday.
    weekdays = {draft.date.dates[0].weekday(), draft.date.dates[-1].weekday()}
    return date.is_bare_weekday and date.dates[0].weekday() in weekdays


def _describe_candidate(
    candidate: Draft, date: DateMention, nearest: Draft | None, outline: Outline
) -> list[str]:
    statement, name = candidate.anchor, candidate.name
    state = (
        "first" if nearest is None else "repeat" if _refers_to_date(date, nearest) else "further"
    )
    features = [
        f"form={date.form}/{outline.layout}",
        f"row={statement.clause.is_row}/{outline.layout}",
        f"role_probability={find_bucket(date.probability, (0.6, 0.8, 0.95))}",
        f"name={name and name.kind}/{name and name.is_generic}/{candidate.has_own_name}",
        *statement.features,
    ]
    if nearest:
        features += compare_drafts(candidate, nearest) + describe_relation(
            statement, nearest, outline
        )
        features.append(f"span={compare_dates(date.dates[0], nearest)}/{outline.layout}")
    text = statement.clause.text
    return [
        *[f"{state}:{feature}" for feature in features],
        f"head={name and name.head}",
        *describe_edges(text, date.index, date.index + 1),
        *text.word_set,
    ]


def _corrects_date(candidate: Draft, date: DateMention, draft: Draft) -> bool:
    """Return whether `candidate` gives a new date for the earlier `draft` of the same message."""
    statement, anchor = candidate.anchor, draft.anchor
    if anchor.position > statement.position or _refers_to_date(date, draft):
        return False
    if draft.audience.excludes_audience(candidate.audience):
        return False
    is_same_topic = not statement.has_own_name or draft.matches_name(candidate.name)
    if previous := statement.get_date("previous"):
        return is_same_topic and draft.covers_date(previous.dates[0])
    if anchor.clause.is_row and statement.clause.is_row and not statement.clause.message.is_chat:
        return False
    follows_postponement = anchor.change.status == "postponed" and not statement.clause.is_row
    return is_same_topic and (
        statement.change.is_move
        or statement.is_correction
        or follows_postponement
        or anchor.is_question
    )


def _merge_correction(candidate: Draft, draft: Draft) -> None:
    draft.previous_date = draft.previous_date or (draft.date.dates[0] if draft.date else None)
    draft.date = candidate.date
    draft.statements.append(candidate.anchor)


def _merge_repeat(candidate: Draft, date: DateMention, draft: Draft) -> None:
    draft.statements.append(candidate.anchor)
    is_longer = draft.date and date.has_day_number and len(date.dates) > len(draft.date.dates)
    if is_longer and (draft.covers_date(date.dates[0]) or not candidate.anchor.request_types):
        draft.date = date
    if not draft.audience:
        draft.audience = candidate.audience
