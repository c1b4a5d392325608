"""Tells a new value from one that is repeated, superseded or stated by an older message."""

import datetime as dt

from gatepost.ingest.mentions import Mention
from gatepost.items.changes import encode_value
from gatepost.items.models import Item


def is_older_mention(item: Item, mention: Mention) -> bool:
    """Return whether `mention` was written before the newest message about `item`."""
    extracted = mention.extracted
    local_time = extracted.message_sent_at
    if local_time is None:
        # An undated letter that still gives the date from before a move is the original.
        is_original = not mention.is_update and _is_superseded(item, "date", extracted.date)
        return is_original or mention.sent_at < item.message_sent_at
    if mention.is_update and item.is_sent_at_estimated:
        return False
    # A letter's date has no time, so the letter may be from any hour of that day.
    tolerance = (
        dt.timedelta(days=1) if local_time.time() == dt.time.min else dt.timedelta.resolution
    )
    return mention.sent_at + tolerance <= item.message_sent_at


def accept_value(item: Item, field: str, value: object, mention: Mention, only_fills: bool) -> bool:
    """Record that `mention` states `value`, and return whether it replaces the item's value."""
    encoded_value = encode_value(value)
    if encoded_value is None:
        return False
    current_value = encode_value(getattr(item, field))
    stated_values = item.stated_values.get(field, [])
    if only_fills:
        is_accepted = current_value is None and field not in item.edited_fields
    elif _is_superseded(item, field, value):
        is_accepted = mention.is_update or mention.extracted.message_sent_at is not None
    else:
        # Restating the last stated value must not undo a parent's edit.
        is_accepted = encoded_value not in stated_values or field not in item.edited_fields

    if not is_accepted:
        if encoded_value not in stated_values:
            item.stated_values = item.stated_values | {field: [encoded_value, *stated_values]}
        return False
    record_value(item, field, value)
    item.edited_fields = [name for name in item.edited_fields if name != field]
    return encoded_value != current_value


def record_value(item: Item, field: str, value: object) -> None:
    """Make `value` the last stated value of `field`."""
    encoded_value = encode_value(value)
    earlier_values = [text for text in item.stated_values.get(field, []) if text != encoded_value]
    item.stated_values = item.stated_values | {field: [*earlier_values, encoded_value]}


def _is_superseded(item: Item, field: str, value: object) -> bool:
    return encode_value(value) in item.stated_values.get(field, [])[:-1]
