"""Chooses the total cost of one child's place from the amounts in a draft."""

from gatepost.extractor.features import describe_context, find_bucket, list_true_features
from gatepost.extractor.grouping.model import MAX_SEARCH_COUNT, Draft
from gatepost.extractor.grouping.relations import get_position
from gatepost.extractor.roles.model import AmountMention, Statement
from gatepost.extractor.schema import MAX_AMOUNT_MINOR
from gatepost.extractor.scoring import Option, Scorer
from gatepost.extractor.spans.model import MoneySpan
from gatepost.extractor.vocabulary.phrases import load_phrases

_AMOUNT_BUCKETS = (99, 200, 1000, 5000, 20000, 100000)
# A larger sum beside a one-day event is the school's own bill or target.
_MAX_DAY_COST_MINOR = 400_00
_FREE_CUES = load_phrases("money", "free_cues")


def choose_cost(draft: Draft, scorer: Scorer) -> MoneySpan | None:
    mentions = [
        (statement, amount)
        for statement in draft.statements
        for amount in statement.amounts
        if amount.span.amount_minor <= _MAX_DAY_COST_MINOR or not _lasts_one_day(draft)
    ][:MAX_SEARCH_COUNT]
    if not mentions:
        return None
    amounts = [amount for _, amount in mentions]
    options: list[Option[MoneySpan | None]] = [
        Option(amount.span, _describe_amount(amount, statement, amounts, draft))
        for statement, amount in mentions
    ]
    if total := _sum_instalments(amounts):
        options.append(Option(total, ["sum", *{amount.role for amount in amounts}], "sum"))
    options.append(Option(None, _describe_draft(draft), "none"))
    probabilities: dict[MoneySpan | None, float] = {}
    for cost, probability in scorer.rank_options("cost", draft, options):
        probabilities[cost] = probabilities.get(cost, 0) + probability
    mentions[0][0].confidence *= max(probabilities.values())
    return max(probabilities, key=lambda cost: probabilities[cost])


def _lasts_one_day(draft: Draft) -> bool:
    statements = draft.statements[:MAX_SEARCH_COUNT]
    is_longer = any(
        s.weekdays or s.get_date("end") or "deposit" in s.clause.text.word_set for s in statements
    )
    return (
        draft.date is not None
        and len(draft.date.dates) == 1
        and not is_longer
        and not (draft.name and draft.name.head == "trip")
    )


def _sum_instalments(amounts: list[AmountMention]) -> MoneySpan | None:
    parts = {amount.role: amount.span for amount in reversed(amounts)}
    if "deposit" not in parts or "balance" not in parts:
        return None
    total_minor = parts["deposit"].amount_minor + parts["balance"].amount_minor
    return MoneySpan(min(total_minor, MAX_AMOUNT_MINOR), parts["deposit"].currency)


def _describe_amount(
    amount: AmountMention, statement: Statement, amounts: list[AmountMention], draft: Draft
) -> list[str]:
    value = amount.span.amount_minor
    prices = [other for other in amounts if other.role != "other"]
    is_one_day = draft.date is not None and len(draft.date.dates) == 1
    conditions = {
        "first_price": prices and amount is prices[0],
        "largest_price": len(prices) > 1 and value == max(p.span.amount_minor for p in prices),
        "is_repeated": sum(other.span == amount.span for other in amounts) > 1,
        "only_amount": len(amounts) == 1,
        "first_in_clause": amount is statement.amounts[0],
        "last_in_clause": amount is statement.amounts[-1],
    }
    return [
        f"cue={amount.role}",
        f"size={find_bucket(value, _AMOUNT_BUCKETS)}/{is_one_day}",
        f"position={get_position(statement, draft.anchor)}",
        *{f"cue={amount.role}/rival={other.role}" for other in amounts if other is not amount},
        *list_true_features(conditions),
        *statement.features,
        *describe_context(statement.clause.text, amount.index, amount.index + 1),
    ]


def _describe_draft(draft: Draft) -> list[str]:
    statements = draft.statements[:MAX_SEARCH_COUNT]
    return [
        *draft.describe_draft(),
        f"free={any(_FREE_CUES.search(statement.clause.text) for statement in statements)}",
    ]
