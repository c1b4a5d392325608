"""Finds text that may matter to the parent and that no item accounts for."""

import datetime as dt

from gatepost.extractor.grouping.model import Draft
from gatepost.extractor.roles.model import Statement
from gatepost.extractor.schema import Audience, UnresolvedCode, UnresolvedText

_MAX_UNRESOLVED_COUNT = 10
_MAX_LINK_ONLY_WORD_COUNT = 40


def find_unresolved(
    statements: list[Statement], drafts: list[Draft], today: dt.date
) -> list[UnresolvedText]:
    findings: list[tuple[UnresolvedCode, Statement]] = []
    assigned = {statement for draft in drafts for statement in draft.statements}
    item_dates = {date for draft in drafts if draft.date for date in draft.date.dates}
    for statement in statements:
        date = statement.get_date("event")
        if statement in assigned:
            continue
        if (
            date
            and date.has_day_number
            and date.dates[0] > today
            and date.dates[0] not in item_dates
        ):
            findings.append(("unassigned_date", statement))
    findings += [
        ("uncertain_item", draft.anchor)
        for draft in drafts
        if (draft.name is None or draft.name.kind == "guessed") and not draft.anchor.requests
    ]
    if not drafts and (link_statement := _find_only_link(statements)):
        findings.append(("link_only", link_statement))
    return [
        UnresolvedText(
            code=code,
            source_excerpt=statement.clause.get_excerpt(),
            audience=Audience(year_groups=list(statement.audience.year_groups)),
        )
        for code, statement in findings[:_MAX_UNRESOLVED_COUNT]
    ]


def _find_only_link(statements: list[Statement]) -> Statement | None:
    content = [s for s in statements if s.clause.kind not in ("footer", "signature", "salutation")]
    if sum(len(statement.clause.text) for statement in content) > _MAX_LINK_ONLY_WORD_COUNT:
        return None
    return next((s for s in content if "<link>" in s.clause.text.word_set), None)
