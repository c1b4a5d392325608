"""Words the requests of a draft as tasks: one per form, payment and kind of thing to bring."""

import datetime as dt

from gatepost.extractor.assembly.deadlines import DueDate
from gatepost.extractor.assembly.requests import choose_bring_requests, choose_form_request
from gatepost.extractor.grouping.model import Draft
from gatepost.extractor.naming.formatting import format_phrase, format_title, join_phrases
from gatepost.extractor.roles.model import AmountRole, RequestMention, Statement
from gatepost.extractor.schema import MAX_REQUEST_TITLE_LENGTH, ExtractedRequest, RequestType
from gatepost.extractor.scoring import Scorer
from gatepost.extractor.spans.model import MoneySpan
from gatepost.money import format_money

_MAX_OBJECT_COUNT = 7


def create_tasks(
    draft: Draft, cost: MoneySpan | None, due_dates: list[DueDate], scorer: Scorer
) -> list[ExtractedRequest]:
    return [
        *_create_form_tasks(draft, due_dates, scorer),
        *_create_payment_tasks(draft, cost, due_dates),
        *_create_bring_tasks(draft, due_dates, scorer),
    ]


def _format_amount(amount_minor: int, currency: str) -> str:
    if currency == "GBP" and amount_minor < 100:
        return f"{amount_minor}p"
    return format_money(amount_minor, currency)


def _collect_requests(
    draft: Draft, request_type: RequestType
) -> list[tuple[Statement, RequestMention]]:
    return [
        (statement, request)
        for statement in draft.statements
        for request in statement.requests
        if request.type == request_type and not request.is_conditional
    ]


def _find_due_date(
    statement: Statement, token_index: int, due_dates: list[DueDate]
) -> dt.date | None:
    """Return the first due date after `token_index` in `statement`, or else its last one."""
    candidates = [due_date for due_date in due_dates if due_date.statement is statement]
    later_candidates = (due_date for due_date in candidates if due_date.token_index > token_index)
    return next(later_candidates, candidates[-1]).date if candidates else None


def _create_task(
    task_type: RequestType, title: str, due_date: dt.date | None, amount_minor: int | None = None
) -> ExtractedRequest:
    title = format_title(title, MAX_REQUEST_TITLE_LENGTH)
    return ExtractedRequest(
        type=task_type, title=title, due_date=due_date, amount_minor=amount_minor
    )


def _create_form_tasks(
    draft: Draft, due_dates: list[DueDate], scorer: Scorer
) -> list[ExtractedRequest]:
    chosen = choose_form_request(draft, scorer)
    if chosen is None:
        return []
    statement, request = chosen
    due_date = _find_due_date(statement, request.index, due_dates)
    return [_create_task("form", request.title, due_date)]


def _create_payment_tasks(
    draft: Draft, cost: MoneySpan | None, due_dates: list[DueDate]
) -> list[ExtractedRequest]:
    requests = _collect_requests(draft, "payment")
    dated_requests = [pair for pair in requests if pair[0].get_date("deadline")][:1]
    due_date = next(
        (
            _find_due_date(statement, request.index, due_dates)
            for statement, request in dated_requests
        ),
        None,
    )
    if cost is None:
        return [_create_task("payment", "Make payment", due_date)] if due_date else []
    if part_tasks := _create_deposit_tasks(draft, cost, due_dates):
        return part_tasks
    title = f"Pay {_format_amount(cost.amount_minor, cost.currency)}"
    return [_create_task("payment", title, due_date, cost.amount_minor)]


def _create_deposit_tasks(
    draft: Draft, cost: MoneySpan, due_dates: list[DueDate]
) -> list[ExtractedRequest]:
    """Return separate tasks for a deposit and a balance, deriving a balance that is not stated."""
    parts: dict[AmountRole, tuple[int, dt.date | None]] = {}
    for statement in draft.statements:
        for amount in statement.amounts:
            if amount.role in ("deposit", "balance") and amount.role not in parts:
                due_date = _find_due_date(statement, amount.index, due_dates)
                parts[amount.role] = (amount.span.amount_minor, due_date)
    if "deposit" in parts and "balance" not in parts and parts["deposit"][0] < cost.amount_minor:
        dates = sorted({due_date.date for due_date in due_dates})
        # With no date of its own, the balance would take the deposit's deadline.
        event_date = draft.date.dates[0] if draft.date else None
        balance_date = dates[-1] if len(dates) > 1 else event_date
        parts["balance"] = (cost.amount_minor - parts["deposit"][0], balance_date)
    return [
        _create_task("payment", f"Pay {_format_amount(minor, cost.currency)} {role}", date, minor)
        for role, (minor, date) in parts.items()
    ]


def _create_bring_tasks(
    draft: Draft, due_dates: list[DueDate], scorer: Scorer
) -> list[ExtractedRequest]:
    objects_by_task: dict[tuple[str, dt.date | None], list[str]] = {}
    listed_objects: list[str] = []
    for statement, request in choose_bring_requests(draft, scorer)[: 3 * _MAX_OBJECT_COUNT]:
        key = (request.title, _find_due_date(statement, request.index, due_dates))
        phrase = format_phrase(statement.clause.text, *request.object_phrase, is_lowercase=True)
        if not any(f" {phrase} " in f" {listed} " for listed in listed_objects):
            listed_objects.append(phrase)
            objects_by_task.setdefault(key, []).append(phrase)
    return [
        _create_task("bring", f"{verb} {join_phrases(objects[i : i + _MAX_OBJECT_COUNT])}", date)
        for (verb, date), objects in objects_by_task.items()
        for i in range(0, len(objects), _MAX_OBJECT_COUNT)
    ]
