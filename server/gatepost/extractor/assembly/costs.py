"""Chooses the total cost of one child's place from the amounts in a draft."""

from gatepost.extractor.grouping.model import MAX_SEARCH_COUNT, Draft
from gatepost.extractor.roles.model import AmountRole, Statement
from gatepost.extractor.schema import MAX_AMOUNT_MINOR
from gatepost.extractor.spans.model import MoneySpan
from gatepost.extractor.vocabulary.phrases import load_phrases

_MAX_TERSE_LENGTH = 12
_MAX_DAY_COST_MINOR = 200_00
_FREE_CUES = load_phrases("money", "free_cues")


def choose_cost(draft: Draft) -> MoneySpan | None:
    changed_statements = [s for s in draft.statements if s.change.is_move or s.is_correction]
    new_cost = find_amount(changed_statements[::-1], "total", "cost", "unspecified")
    if new_cost:
        return new_cost
    statements = [s for s in (draft.anchor, *draft.statements) if _has_plausible_amount(s, draft)]
    if draft.anchor.clause.message.is_chat:
        # In a chat, a later answer corrects an earlier guess.
        statements.sort(key=lambda statement: "think" in statement.clause.text.word_set)
    if cost := find_amount(statements, "total") or find_amount(
        [draft.anchor], "cost", "unspecified"
    ):
        return cost
    if cost := find_amount(statements, "cost"):
        return cost
    deposit, balance = find_amount(statements, "deposit"), find_amount(statements, "balance")
    if deposit and balance:
        total_minor = min(deposit.amount_minor + balance.amount_minor, MAX_AMOUNT_MINOR)
        return MoneySpan(total_minor, deposit.currency)
    if any(_FREE_CUES.search(statement.clause.text) for statement in statements):
        return None
    return (
        find_amount(list(filter(_can_state_price, statements)), "unspecified")
        or balance
        or deposit
        or find_amount(statements, "rate")
    )


def _has_plausible_amount(statement: Statement, draft: Draft) -> bool:
    """A large sum beside a one-day event is the school's bill or target, unless it is asked for."""
    is_one_day = draft.date is not None and len(draft.date.dates) == 1
    if not is_one_day or statement.requests or not statement.amounts:
        return True
    is_stay = any(
        other.weekdays or other.get_date("end") for other in draft.statements[:MAX_SEARCH_COUNT]
    )
    return is_stay or any(
        amount.span.amount_minor < _MAX_DAY_COST_MINOR
        or amount.role in ("total", "deposit", "balance")
        for amount in statement.amounts
    )


def _can_state_price(statement: Statement) -> bool:
    """An amount with no word such as "cost" is a price only in terse text or beside a request."""
    is_terse = statement.clause.kind != "prose" or len(statement.clause.text) <= _MAX_TERSE_LENGTH
    return is_terse or bool(statement.requests or statement.dates or statement.event_name)


def find_amount(statements: list[Statement], *roles: AmountRole) -> MoneySpan | None:
    amounts = (amount for statement in statements for amount in statement.amounts)
    return next((amount.span for amount in amounts if amount.role in roles), None)
