"""Says which options of a decision agree with a case's labels.

A grader takes the labels, the subject of the decision and the options' values. It returns one
grade per value. The values with the highest grade are right, and equal grades teach nothing.
"""

import datetime as dt
from collections.abc import Callable, Sequence
from functools import partial
from typing import Any

from benchmarks.extraction_cases import Record
from gatepost.extractor.grouping.attachment import Target
from gatepost.extractor.grouping.model import Draft
from gatepost.extractor.naming.model import Name, get_stem
from gatepost.extractor.roles.date_roles import IGNORED_ROLES
from gatepost.extractor.roles.model import (
    AudienceMention,
    DateMention,
    DateRole,
    RequestMention,
    Statement,
)
from gatepost.extractor.scoring import Decision
from gatepost.extractor.spans.model import MoneySpan
from training.labels import (
    CaseLabels,
    contains_quote,
    falls_within_item,
    has_keyword,
    has_value,
    split_words,
    starts_item,
)

Grades = Sequence[float]


def grade_date_roles(
    labels: CaseLabels, subject: tuple[Statement, DateMention], roles: list[DateRole]
) -> Grades:
    statement, mention = subject
    expected_roles = _list_labelled_roles(labels, mention) or _list_unlabelled_roles(
        labels, statement, mention
    )
    if not mention.has_day_number and mention.cued_role not in expected_roles:
        # A weekday may coincide with the date of an unrelated item.
        expected_roles |= (
            {"notice", mention.cued_role} if expected_roles - {"notice", "previous"} else set()
        )
    return [("notice" if role in IGNORED_ROLES else role) in expected_roles for role in roles]


def _list_labelled_roles(labels: CaseLabels, mention: DateMention) -> set[str]:
    roles: set[str] = set()
    for item in labels.items + labels.other_items:
        conditions = {
            "event": starts_item(mention, item),
            "deadline": has_value(item, "deadline", mention.dates[-1]),
            "end": len(mention.dates) == 1 and has_value(item, "end_date", mention.dates[0]),
        }
        item_roles = {role for role, is_expected in conditions.items() if is_expected}
        if item_roles and item.get("optional"):
            item_roles.add("notice")
        elif not item_roles and falls_within_item(mention, item) and not item.get("weekdays"):
            item_roles = {"event", "notice"} if not roles else set()
        roles |= item_roles
    return roles


def _list_unlabelled_roles(
    labels: CaseLabels, statement: Statement, mention: DateMention
) -> set[str]:
    """A date that no item has may be superseded, a later instalment, or for another group."""
    cue = mention.cued_role
    if labels.has_other_sources:
        if cue == "previous":
            return {cue}
        changed_fields = {name for item in labels.items for name in item.get("changed_fields", [])}
        if changed_fields & {"date", "deadline"}:
            return {"previous", "notice"} if labels.is_last_source and statement.change else set()
        if mention.has_day_number and cue in ("event", "deadline"):
            return set()
    has_deadline = any(item.get("deadline") for item in labels.items)
    if labels.needs_review or (cue == "deadline" and has_deadline and mention.has_day_number):
        return set()
    # A heading may have given the event to a group whose items the case does not list.
    is_announced = cue == "event" and mention.form == "full" and not statement.is_past_tense
    if is_announced and labels.category == "newsletter" and not labels.other_items:
        return set()
    if not labels.select_children(statement.audience) and cue in ("event", "deadline", "end"):
        return set()
    return {"previous", "notice"} if cue == "previous" or statement.change else {"notice"}


def grade_layouts(labels: CaseLabels, _subject: None, answers: list[bool]) -> Grades:
    topic_count = len(
        {item["title_keywords"][0] for item in labels.items if not item.get("optional")}
    )
    is_newsletter = labels.category == "newsletter" or topic_count > 2
    is_undecided = labels.has_other_sources or (topic_count == 2 and labels.category != "letter")
    return [answer == is_newsletter or (is_undecided and not is_newsletter) for answer in answers]


def grade_statuses(labels: CaseLabels, draft: Draft, statements: list[Statement | None]) -> Grades:
    items = labels.find_draft_items(draft)
    has_cue = any(statement and statement.change.status != "scheduled" for statement in statements)
    is_cancelled = any(item.get("cancelled") for item in items)
    if is_cancelled and (labels.is_last_source or has_cue):
        return [statement is not None for statement in statements]
    # A later source may have reversed the cancellation, or it may concern one session.
    is_undecided = has_cue and (labels.has_other_sources or all(i.get("optional") for i in items))
    return [statement is None or is_undecided for statement in statements]


def grade_titles(labels: CaseLabels, draft: Draft, names: list[Name]) -> Grades:
    items = labels.find_draft_items(draft)
    if not items and labels.has_other_sources and len(labels.items) == 1:
        items = labels.items
    grades = [max((_rate_title(name, item) for item in items), default=0) for name in names]
    return [grade > 0 and grade >= max(grades) - 0.15 for grade in grades]


def _rate_title(name: Name, item: Record) -> float:
    """Return 0 without a keyword. Otherwise a title is better the closer it is to the label."""
    keywords = [k for k in item["title_keywords"] if has_keyword(name.title, [k])]
    if not keywords:
        return 0
    if "title" not in item:
        return (
            1
            + (not name.is_generic) / 2
            + (name.kind != "guessed") / 10
            + min(len(keywords), 2) / 10
            - max(0, name.end - name.start - 3) / 10
        )
    stems, expected = (
        set(map(get_stem, split_words(text))) for text in (name.title, item["title"])
    )
    return 1 + 2 * len(stems & expected) / (len(stems) + len(expected)) - name.is_generic / 4


def grade_audiences(labels: CaseLabels, draft: Draft, audiences: list[AudienceMention]) -> Grades:
    selections = [labels.select_children(audience) for audience in audiences]
    dates = [mention.dates[0] for mention in draft.anchor.dates]
    expected = [set(i["children"]) for i in labels.find_draft_items(draft) if i.get("children")]
    is_for_others = not labels.select_children(draft.anchor.audience)
    if any(
        has_value(i, f, d) for i in labels.other_items for d in dates for f in ("date", "deadline")
    ):
        expected = [set()] if is_for_others or not expected else expected
    elif not expected and draft.date and draft.date.has_day_number and not labels.has_other_sources:
        expected = [set()] if is_for_others or draft.date.probability > 0.8 else []
    elif is_for_others and draft.anchor.times:
        return []
    if not any(selection in expected for selection in selections):
        # The school, which is decided elsewhere, may have selected the children.
        return [any(expected) and not audience.labels for audience in audiences]
    return [selection in expected for selection in selections]


def grade_anchors(
    labels: CaseLabels, subject: tuple[Draft, list[Draft]], answers: list[bool]
) -> Grades:
    candidate, drafts = subject
    if not labels.select_children(candidate.audience):
        is_repeat = any(d.audience.labels == candidate.audience.labels for d in drafts)
        is_row = candidate.date and candidate.date.has_day_number and candidate.has_own_name
        return [answer and bool(is_row) and not is_repeat for answer in answers]
    items = labels.find_draft_items(candidate)
    covered_items = [item for draft in drafts for item in labels.find_draft_items(draft)[:1]]
    new_items = [item for item in items if item not in covered_items]
    is_listed_day = candidate.date and not any(
        d.covers_date(candidate.date.dates[0]) for d in drafts
    )
    if is_listed_day and candidate.anchor.clause.is_row:
        # The days of one event that are listed row by row are joined later.
        new_items = items
    if new_items:
        return [answer or all(item.get("optional") for item in new_items) for answer in answers]
    is_unlabelled = not items and not drafts and (labels.has_other_sources or labels.needs_review)
    return [not answer or is_unlabelled for answer in answers]


def grade_attachments(labels: CaseLabels, statement: Statement, targets: list[Target]) -> Grades:
    if not labels.select_children(statement.audience):
        return []
    items = labels.find_statement_items(statement)
    items_by_draft = {t: labels.find_draft_items(t) for t in targets if isinstance(t, Draft)}
    expected_drafts = [d for d, found in items_by_draft.items() if any(i in items for i in found)]
    if expected_drafts:
        return [target in expected_drafts for target in targets]
    required_items = [item for item in items if not item.get("optional")]
    if required_items:
        is_undated = any(has_value(i, "date", None) or i.get("weekdays") for i in required_items)
        return [t is statement and bool(is_undated or labels.has_other_sources) for t in targets]
    if items or labels.needs_review or (labels.has_other_sources and statement.has_action):
        return []
    return [_is_acceptable_target(labels, statement, target, items_by_draft) for target in targets]


def _is_acceptable_target(
    labels: CaseLabels,
    statement: Statement,
    target: Target,
    items_by_draft: dict[Draft, list[Record]],
) -> bool:
    """A later decision can reject a price or a time, but not a deadline or a cancellation."""
    if not isinstance(target, Draft):
        return target is None or (labels.has_other_sources and bool(statement.change))
    items = items_by_draft[target]
    if statement.get_date("deadline") or statement.get_date("end"):
        return not items or any(item.get("deadline") for item in items)
    if statement.weekdays or statement.change.status != "scheduled":
        return not items or labels.has_other_sources
    return True


def grade_sharing(
    labels: CaseLabels, subject: tuple[Statement, Draft, Draft], answers: list[bool]
) -> Grades:
    statement, _, draft = subject
    items, draft_items = labels.find_statement_items(statement), labels.find_draft_items(draft)
    if not (items and draft_items) or all(item.get("optional") for item in draft_items):
        return []
    is_shared = any(item in items for item in draft_items)
    return [answer == is_shared for answer in answers]


def grade_field(
    field: str, labels: CaseLabels, draft: Draft, values: list[MoneySpan | dt.time | None]
) -> Grades:
    items = labels.find_draft_items(draft)
    plain_values = [v.amount_minor if isinstance(v, MoneySpan) else v for v in values]
    items = [item for item in items if not item.get("optional") or item.get(field)]
    return [any(has_value(item, field, value) for item in items) for value in plain_values]


def grade_forms(labels: CaseLabels, draft: Draft, statements: list[Statement | None]) -> Grades:
    item = _find_required_item(labels, draft, "form")
    if item is None:
        return []
    if "form" not in item.get("task_types", []):
        return [statement is None for statement in statements]
    quoted = [
        s is not None
        and contains_quote(s.clause.text.get_text(), item.get("form_quote", "none given"))
        for s in statements
    ]
    if any(quoted) or labels.has_other_sources:
        return quoted
    return [statement is not None for statement in statements]


def grade_belongings(
    labels: CaseLabels, subject: tuple[Draft, Statement, RequestMention], answers: list[bool]
) -> Grades:
    draft, statement, request = subject
    item = _find_required_item(labels, draft, "bring")
    text = statement.clause.text
    phrase = text.get_text(*request.object_phrase)
    quoted_objects = [
        name
        for other in labels.items
        for name in other.get("bring_objects", [])
        if contains_quote(text.get_text(), name)
    ]
    is_listed = has_keyword(" ".join(quoted_objects), split_words(phrase)[-1:]) or any(
        has_keyword(phrase, other.get("bring_keywords", [])) for other in labels.items
    )
    if is_listed:
        # The thing may also be mentioned in passing, beside the sentence that asks for it.
        is_repeated = any(
            has_keyword(other.clause.text.get_text(), split_words(phrase)[-1:])
            for other in draft.statements
            if other is not statement
        )
        return [] if is_repeated and request.cue == "noun" else answers
    if item is None or ("bring" in item.get("task_types", []) and "bring_objects" not in item):
        return []
    return [not answer for answer in answers]


def _find_required_item(labels: CaseLabels, draft: Draft, task_type: str) -> Record | None:
    """Return the item of `draft`, unless its labels leave `task_type` open."""
    for item in labels.find_draft_items(draft)[:1]:
        is_open = item.get("optional") or item.get("cancelled")
        if not is_open and task_type not in item.get("optional_task_types", []):
            return item
    return None


GRADERS: dict[Decision, Callable[[CaseLabels, Any, list[Any]], Grades]] = {
    "date_role": grade_date_roles,
    "layout": grade_layouts,
    "title": grade_titles,
    "audience": grade_audiences,
    "anchor": grade_anchors,
    "attachment": grade_attachments,
    "sharing": grade_sharing,
    "status": grade_statuses,
    "cost": partial(grade_field, "cost_minor"),
    "start_time": partial(grade_field, "start_time"),
    "end_time": partial(grade_field, "end_time"),
    "form": grade_forms,
    "belonging": grade_belongings,
}
