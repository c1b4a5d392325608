"""Applies the mentions of one source to the family's items, history and tasks."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import insert, literal, select
from sqlalchemy.orm import Session

from gatepost.extractor.schema import Audience
from gatepost.ingest import partial_changes
from gatepost.ingest.item_matching import FINGERPRINT_WINDOW, find_duplicate, match_item
from gatepost.ingest.item_merging import initialize_item, merge_mention
from gatepost.ingest.mentions import Mention, SourceContext
from gatepost.ingest.review_reasons import list_repeat_reasons, list_update_reasons
from gatepost.ingest.stated_values import is_older_mention
from gatepost.items.changes import Snapshot, list_changes, take_snapshot
from gatepost.items.models import Item, ItemSource, PendingChange
from gatepost.items.storage import build_item, link_source, save_item, select_items_from
from gatepost.sources.models import ReviewReason


class ItemWriter:
    def __init__(self, session: Session, context: SourceContext) -> None:
        self.session = session
        self.context = context
        self.created_items: list[Item] = []
        self.changed_items: list[Item] = []
        self.linked_items: dict[UUID, Item] = {}
        self.review_reasons: list[ReviewReason] = []
        # Upcoming, visible items that no mention was about.
        self.unmentioned_items: list[Item] = []

    def apply_mentions(self, mentions: Sequence[Mention]) -> None:
        recent_items = self._load_recent_items()
        # A known occurrence is claimed first, so that one listed beside it cannot move it.
        for mention in sorted(mentions, key=lambda entry: not find_duplicate(entry, recent_items)):
            items = list(dict.fromkeys([*recent_items, *self.linked_items.values()]))
            match = match_item(mention, items, self.linked_items)
            if match.item:
                self.update_item(match.item, mention)
            elif match.candidates:
                self._defer_mention(mention, match.candidates)
            else:
                self.create_item(mention)
        self.unmentioned_items = [
            item
            for item in recent_items
            if item.id not in self.linked_items
            and (item.visibility, item.status) == ("visible", "scheduled")
            and item.last_date
            and item.last_date >= self.context.received_date
        ]

    def create_item(self, mention: Mention) -> None:
        item = build_item(self.context.family, mention.extracted.title, self.context.now)
        initialize_item(item, mention)
        self.created_items.append(item)
        self._save_item(item, mention, take_snapshot(item))

    def update_item(self, item: Item, mention: Mention) -> None:
        is_older = is_older_mention(item, mention)
        if mention.digest in item.mention_digests:
            if not is_older:
                self.review_reasons += list_repeat_reasons(item, mention)
            self._link_item(item, mention)
            return
        if not is_older and partial_changes.changes_single_days(item, mention):
            item = self._separate_children(item, mention)
        previous = take_snapshot(item)
        if is_older:
            self._merge_mention(item, mention)
        elif (excluded_dates := partial_changes.find_excluded_dates(item, mention)) is not None:
            item.excluded_dates = excluded_dates
        elif self._split_session(item, mention) or self._split_children(item, mention):
            # The history of a split belongs to the copy.
            previous = take_snapshot(item)
        else:
            self._update_whole_item(item, mention)
        self._save_item(item, mention, previous)

    def _update_whole_item(self, item: Item, mention: Mention) -> None:
        old_date, previous = item.date, take_snapshot(item)
        self._merge_mention(item, mention)
        if item.visibility == "deleted" and old_date not in (None, item.date):
            item.visibility = "visible"
        if item.visibility == "visible" and item.id not in self.linked_items:
            self.review_reasons += list_update_reasons(item, mention, previous)

    def _merge_mention(self, item: Item, mention: Mention) -> None:
        previous_child_ids = set(item.child_ids)
        merge_mention(item, mention)
        if previous_child_ids.issuperset(item.child_ids):
            return
        if set(item.child_ids) != set(mention.match.child_ids):
            self._freeze_audience(item)
        # History does not track children, so briefs and alerts report the item as new again.
        item.created_at = self.context.now
        self._mark_changed(item)

    def _split_session(self, series: Item, mention: Mention) -> bool:
        date = partial_changes.find_changed_session(series, mention)
        if date is None:
            return False
        if self._save_changed_copy(partial_changes.copy_session(series, date), series, mention):
            series.excluded_dates = sorted({*series.excluded_dates, date})
        return True

    def _split_children(self, item: Item, mention: Mention) -> bool:
        if not partial_changes.concerns_some_children(item, mention):
            return False
        copy = partial_changes.copy_for_children(item, mention)
        if not self._save_changed_copy(copy, item, mention):
            return False
        self._remove_children(item, copy.child_ids)
        return True

    def _separate_children(self, item: Item, mention: Mention) -> Item:
        """Return `item`, or an unchanged copy for those of its children that `mention` names."""
        if not partial_changes.concerns_some_children(item, mention):
            return item
        copy = partial_changes.copy_for_children(item, mention)
        self._insert_copy(copy, item)
        self._remove_children(item, copy.child_ids)
        save_item(self.session, self.context.family, item, self.context.now)
        return copy

    def _remove_children(self, item: Item, child_ids: list[UUID]) -> None:
        item.child_ids = [child_id for child_id in item.child_ids if child_id not in child_ids]
        self._freeze_audience(item)

    def _freeze_audience(self, item: Item) -> None:
        """Keep a rematch from changing `child_ids`, which no single message's audience selects."""
        names = [child.name for child in self.context.children if child.id in item.child_ids]
        item.audience = Audience(child_names=names).model_dump()

    def _save_changed_copy(self, copy: Item, origin: Item, mention: Mention) -> bool:
        """Merge `mention` into `copy`, and save it only if that makes a difference."""
        previous, previous_requests = take_snapshot(copy), copy.requests
        merge_mention(copy, mention)
        if take_snapshot(copy) == previous and copy.requests == previous_requests:
            return False
        self._insert_copy(copy, origin)
        self._save_item(copy, mention, previous)
        return True

    def _insert_copy(self, copy: Item, origin: Item) -> None:
        """Save `copy` with the ticks and the earlier sources of `origin`."""
        context = self.context
        if origin in self.created_items:
            self.created_items.append(copy)
        save_item(self.session, context.family, copy, context.now, origin)
        links = select(literal(copy.id), ItemSource.source_id, ItemSource.source_excerpt).where(
            ItemSource.item_id == origin.id, ItemSource.source_id != context.source.id
        )
        column_names = ["item_id", "source_id", "source_excerpt"]
        self.session.execute(insert(ItemSource).from_select(column_names, links))

    def _save_item(self, item: Item, mention: Mention, previous: Snapshot) -> None:
        item.mention_digests = [*item.mention_digests, mention.digest]
        save_item(self.session, self.context.family, item, self.context.now)
        self._link_item(item, mention)
        changes = list_changes(item, previous, self.context.now, source_id=self.context.source.id)
        # A correction within the source that created the item is not a change.
        if changes and item not in self.created_items:
            self.session.add_all(changes)
            self._mark_changed(item)

    def _mark_changed(self, item: Item) -> None:
        if item not in self.created_items and item not in self.changed_items:
            self.changed_items.append(item)

    def _link_item(self, item: Item, mention: Mention) -> None:
        link_source(self.session, item, self.context.source, mention.extracted.source_excerpt)
        self.linked_items[item.id] = item

    def _defer_mention(self, mention: Mention, candidates: list[Item]) -> None:
        self.session.add(
            PendingChange(
                family_id=self.context.family.id,
                source_id=self.context.source.id,
                extracted_item=mention.extracted.model_dump(mode="json"),
                candidate_item_ids=[item.id for item in candidates],
            )
        )

    def _load_recent_items(self) -> Sequence[Item]:
        context = self.context
        query = select_items_from(
            context.family,
            context.received_date - FINGERPRINT_WINDOW,
            context.source.received_at - FINGERPRINT_WINDOW,
        )
        return self.session.scalars(query).all()
