"""Runs the real pipeline on fixed extractions, so that no test depends on the grammar."""

import pytest
from sqlalchemy import select

from dev.sources import ingest_document
from gatepost.documents.model import Document
from gatepost.items.models import Item, ItemChange
from gatepost.tasks.models import Task
from tests.factories import create_child, create_source
from tests.fake_extractor import FakeExtractor


class Pipeline:
    def __init__(self, session, family, clock):
        self.session = session
        self.family = family
        self.clock = clock
        self.result = None

    def ingest_items(self, *items, unresolved=(), news=(), document=None, **source_columns):
        now = self.clock.get_current_time()
        columns = {"status": "processing", "received_at": now} | source_columns
        source = create_source(self.session, self.family, **columns)
        items = [{"source_excerpt": item.get("title", "")} | item for item in items]
        extractor = FakeExtractor({"items": items, "unresolved": unresolved, "news": news})
        document = document or Document.from_text("")
        self.session.expire_all()
        self.result = ingest_document(self.session, self.family, source, document, extractor, now)
        self.session.commit()
        return source

    def list_items(self):
        return self._list_records(select(Item).order_by(Item.date, Item.start_time, Item.title))

    def get_item(self):
        [item] = self.list_items()
        return item

    def list_tasks(self, **columns):
        query = select(Task).filter_by(**columns).order_by(Task.due_date, Task.type, Task.title)
        return self._list_records(query)

    def list_history(self):
        changes = self._list_records(select(ItemChange).order_by(ItemChange.id))
        return [(change.field, change.old_value, change.new_value) for change in changes]

    def tick_tasks(self):
        for task in self.list_tasks():
            task.done, task.done_by = True, self.family.owner_id
        self.session.commit()

    def get_status(self, source):
        self.session.refresh(source)
        return source.status

    def _list_records(self, query):
        self.session.expire_all()
        return list(self.session.scalars(query))


@pytest.fixture
def pipeline(session, family, clock):
    return Pipeline(session, family, clock)


@pytest.fixture
def maya(session, family):
    return create_child(session, family, school="Oakfield Primary")


@pytest.fixture
def leo(session, family):
    return create_child(session, family, name="Leo", year_group="Year 1", school="Oakfield Primary")


@pytest.fixture
def iris(session, family):
    return create_child(session, family, name="Iris", year_group="Year 8", school="Northgate High")
