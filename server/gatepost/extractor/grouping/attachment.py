"""Attaches each undated statement to the draft whose topic it continues, or starts a new draft."""

from bisect import bisect_left

from gatepost.extractor.grouping.model import MAX_SEARCH_COUNT, Draft
from gatepost.extractor.grouping.outline import Outline, is_row, is_same_line, is_same_section
from gatepost.extractor.grouping.undated import create_undated_draft
from gatepost.extractor.naming.model import Name
from gatepost.extractor.roles.model import Statement
from gatepost.extractor.vocabulary.phrases import load_phrases

_TOPIC_SHIFTS = load_phrases("layout", "topic_shifts")
_COLLECTIVE_CUES = load_phrases("layout", "collective_cues")


def attach_statements(event_drafts: list[Draft], outline: Outline) -> list[Draft]:
    """Return `event_drafts` and the drafts of undated actions and updates, in document order."""
    drafts = list(event_drafts)
    anchored = {statement for draft in drafts for statement in draft.statements}
    for statement in outline.statements:
        if statement in anchored or statement.clause.kind in ("footer", "signature", "dateline"):
            continue
        index = bisect_left(drafts, statement.position, key=lambda draft: draft.anchor.position)
        nearby_drafts = drafts[max(0, index - MAX_SEARCH_COUNT) : index + MAX_SEARCH_COUNT]
        targets = _find_targets(statement, nearby_drafts, outline)
        for draft in targets:
            draft.statements.append(statement)
        if not targets and (new_draft := create_undated_draft(statement, outline)):
            drafts.insert(index, new_draft)
    for draft in drafts:
        draft.statements.sort(key=lambda statement: statement.position)
    return drafts


def _find_targets(statement: Statement, drafts: list[Draft], outline: Outline) -> list[Draft]:
    target = _find_target(statement, drafts, outline) if drafts else None
    is_unrelated_event = outline.is_newsletter and statement.get_date("past")
    if target is None or _is_due_after_event(statement, target) or is_unrelated_event:
        return []
    is_local = (
        is_same_line(statement, target.anchor) and statement.position > target.anchor.position
    )
    line_index = target.anchor.clause.line_index
    is_after_list = any(draft.anchor.clause.line_index == line_index - 1 for draft in drafts)
    is_collective = bool(_COLLECTIVE_CUES.search(statement.clause.text))
    siblings = [
        draft
        for draft in drafts
        if draft.is_sibling(target)
        or (draft.is_parallel(target) and is_after_list)
        or _shares_price_list(draft, target)
        or (is_collective and is_same_section(draft.anchor, target.anchor))
        if not outline.is_newsletter or is_same_section(draft.anchor, target.anchor)
        if not is_local or is_collective or is_same_line(draft.anchor, target.anchor)
    ]
    addressed = [d for d in siblings if not d.audience.excludes_audience(statement.audience)]
    return addressed or (siblings if statement.times else [])


def _find_target(statement: Statement, drafts: list[Draft], outline: Outline) -> Draft | None:
    # The nearest earlier draft comes first, then the later ones.
    drafts = sorted(drafts, key=lambda draft: _get_distance(statement, draft))
    line = [other for other in outline.get_line(statement) if other.position <= statement.position]
    for other in reversed(line):
        if draft := _find_named_draft(other, drafts):
            return draft
        if draft := next((draft for draft in drafts if other in draft.statements[-9:]), None):
            return draft
        if _starts_topic(other, outline):
            return _find_later_draft(statement, drafts)
    return _find_later_draft(statement, drafts) or _find_section_draft(statement, drafts, outline)


def _get_distance(statement: Statement, draft: Draft) -> tuple[bool, int]:
    offsets = [statement.position - other.position for other in draft.statements[-9:]]
    return min((offset < 0, abs(offset)) for offset in offsets)


def _find_named_draft(statement: Statement, drafts: list[Draft]) -> Draft | None:
    for name in statement.names:
        if name.kind != "implied" and not (name.kind == "action" and name.is_generic):
            for draft in drafts:
                if draft.matches_name(name) and not draft.audience.excludes_audience(
                    statement.audience
                ):
                    return draft
    return None


def _find_later_draft(statement: Statement, drafts: list[Draft]) -> Draft | None:
    """Return the draft that is dated later in the paragraph of `statement`."""
    for draft in drafts:
        later_statements = (s for s in draft.statements[-9:] if s.position > statement.position)
        if any(is_same_line(statement, other) for other in later_statements):
            return draft
    return None


def _find_section_draft(
    statement: Statement, drafts: list[Draft], outline: Outline
) -> Draft | None:
    heading = outline.get_heading(statement)
    if not outline.is_newsletter:
        return next((draft for draft in drafts if not _is_calendar_event(draft)), drafts[0])
    for draft in drafts:
        if any(is_same_section(statement, other) for other in draft.statements[-9:]):
            is_diary_entry = is_row(draft.anchor) and draft.name in draft.anchor.names
            if not is_diary_entry or _continues_row(statement, draft, outline):
                return draft
            break
    return _find_named_draft(heading, drafts) if heading else None


def _is_calendar_event(draft: Draft) -> bool:
    return draft.name is not None and draft.name.kind == "calendar"


def _continues_row(statement: Statement, draft: Draft, outline: Outline) -> bool:
    """Return whether `statement` describes the row of `draft`, and is not text after a list."""
    if draft.anchor.position > statement.position:
        return bool(draft.anchor.amounts)
    previous_lines = [s for s in outline.get_preceding(draft.anchor) if s.clause.is_line_start]
    follows_row = bool(previous_lines) and is_row(previous_lines[0])
    return not follows_row or bool(draft.anchor.amounts) or statement.clause.kind == "fragment"


def _starts_topic(statement: Statement, outline: Outline) -> bool:
    """Return whether `statement`, which names no draft, turns to a subject of its own."""
    names = [name for name in statement.names if _is_specific(name)]
    if not names:
        return False
    is_paragraph_start = outline.is_newsletter and statement.clause.is_line_start
    return bool(_TOPIC_SHIFTS.search(statement.clause.text)) or (
        is_paragraph_start and outline.get_heading(statement) in (None, statement)
    )


def _is_specific(name: Name) -> bool:
    return not name.is_generic and (name.kind in ("event", "action") or name.start == 0)


def _is_due_after_event(statement: Statement, draft: Draft) -> bool:
    deadline = statement.get_date("deadline")
    if deadline is None or draft.date is None or not deadline.has_day_number:
        return False
    is_series = any(other.weekdays for other in draft.statements[-9:])
    return deadline.dates[0] > draft.date.dates[-1] and not is_series


def _shares_price_list(first: Draft, second: Draft) -> bool:
    """Return True for two priced rows of one table, to which "book by Friday" applies alike."""
    return is_same_section(first.anchor, second.anchor) and all(
        is_row(draft.anchor) and draft.anchor.amounts and "<cell>" in draft.anchor.clause.text.words
        for draft in (first, second)
    )
