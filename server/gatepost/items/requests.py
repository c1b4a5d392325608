"""What an item asks of the parent. Tasks are derived from these requests."""

import datetime as dt
import re
from uuid import UUID, uuid4

from pydantic import BaseModel, Field

from gatepost.extractor.schema import RequestType
from gatepost.items.models import Item
from gatepost.money import format_money

INSTALMENT_LABEL = re.compile(r"\b(?:deposit|balance|instal+ment)\b", re.IGNORECASE)


class ItemRequest(BaseModel):
    id: UUID = Field(default_factory=uuid4)
    type: RequestType
    title: str
    # None follows the item: its deadline or, for a bring request, its days.
    due_date: dt.date | None = None
    amount_minor: int | None = None
    # Removed by a parent, and kept so that a reminder does not add it again.
    is_removed: bool = False


def load_requests(item: Item) -> list[ItemRequest]:
    return [ItemRequest.model_validate(request) for request in item.requests]


def store_requests(item: Item, requests: list[ItemRequest]) -> None:
    item.requests = [request.model_dump(mode="json") for request in requests]


def find_instalment_label(title: str) -> str | None:
    match = INSTALMENT_LABEL.search(title)
    return match[0].lower() if match else None


def set_amount(payment: ItemRequest, amount_minor: int, currency: str | None) -> None:
    words = ["Pay", format_money(amount_minor, currency), find_instalment_label(payment.title)]
    payment.title = " ".join(filter(None, words))
    payment.amount_minor = amount_minor


def set_cost(item: Item, cost_minor: int | None) -> None:
    """Set the cost and reprice the payments. The last instalments absorb the difference."""
    requests = load_requests(item)
    payments = [request for request in requests if request.type == "payment"]
    if not payments:
        payments = [ItemRequest(type="payment", title="Pay")]
        requests += payments
    remainder = cost_minor or 0
    for payment in payments:
        is_final = payment is payments[-1] and find_instalment_label(payment.title) != "deposit"
        amount_minor = remainder if is_final else min(remainder, payment.amount_minor or 0)
        if amount_minor != payment.amount_minor:
            set_amount(payment, amount_minor, item.currency)
        remainder -= amount_minor
    item.cost_minor = cost_minor
    store_requests(item, [request for request in requests if request.amount_minor != 0])


def set_deadline(item: Item, deadline: dt.date | None) -> None:
    """Set the deadline, and move the requests that were due on the previous one."""
    move_requests(item, item.deadline, deadline)
    item.deadline = deadline


def move_requests(item: Item, old_date: dt.date | None, new_date: dt.date | None) -> None:
    requests = load_requests(item)
    for request in requests:
        if old_date and request.due_date == old_date:
            request.due_date = new_date
    store_requests(item, requests)


def add_implied_request(item: Item) -> None:
    """Give an item that asks for nothing a task if it has a deadline, or no day to appear on."""
    if item.requests or item.status != "scheduled":
        return
    if item.date is None:
        store_requests(item, [ItemRequest(type="form", title=item.title)])
    elif item.deadline:
        store_requests(item, [ItemRequest(type="form", title="Reply")])
