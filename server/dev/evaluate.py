"""Ingest corpus cases with the production pipeline and print one prediction per line."""

import argparse
import datetime as dt
import json
from concurrent.futures import ProcessPoolExecutor
from functools import partial
from pathlib import Path
from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.database import create_temporary_database
from dev.evaluate_documents import read_cached_document
from dev.paths import resolve_argument_path
from dev.sources import ingest_document
from gatepost.accounts.models import User
from gatepost.database import create_database_engine
from gatepost.documents.model import Document, UnreadableDocumentError
from gatepost.extractor.grammar import GrammarExtractor
from gatepost.extractor.interface import Extractor
from gatepost.families.models import Child, Family
from gatepost.families.school_year import get_school_year
from gatepost.items.changes import encode_value
from gatepost.items.models import Item, ItemChange
from gatepost.local_time import convert_to_instant
from gatepost.sources.models import Source
from gatepost.tasks.models import Task

Record = dict[str, Any]

TEXT_FIELDS = ("title", "date", "end_date", "start_time", "end_time", "currency", "deadline")


def read_case_documents(case: Record, directory: Path) -> list[Document | None]:
    """Return one document per source, or None for a source that is unreadable."""
    documents: list[Document | None] = []
    for source in case["sources"]:
        if source["kind"] == "paste":
            documents.append(Document.from_text(source["text"]))
            continue
        paths = [directory / name for name in source["files"]]
        try:
            documents.append(
                read_cached_document(source["kind"], paths, case["family"]["time_zone"])
            )
        except UnreadableDocumentError:
            documents.append(None)
    return documents


def predict_case(
    session: Session, case: Record, documents: list[Document | None], extractor: Extractor
) -> Record:
    """Ingest the sources of `case` into a new family, and describe the resulting state."""
    family, children = _create_family(session, case)
    sources = []
    for record, document in zip(case["sources"], documents, strict=True):
        received_at = _parse_instant(record["received_at"], family.time_zone)
        source = Source(
            family_id=family.id,
            kind=record["kind"],
            received_at=received_at,
            from_address=document and document.sender_address,
            status="processing" if document else "failed",
        )
        session.add(source)
        session.flush()
        if document:
            ingest_document(session, family, source, document, extractor, received_at)
        sources.append(source)

    items = session.scalars(
        select(Item)
        .filter_by(family_id=family.id, visibility="visible")
        .order_by(Item.last_date, Item.title)
    ).all()
    tasks = list(session.scalars(select(Task).filter_by(family_id=family.id)))
    changes = list(session.scalars(select(ItemChange).filter_by(family_id=family.id)))
    return {
        "id": case["id"],
        "needs_review": any(source.status != "done" for source in sources),
        "review_reasons": [reason for source in sources for reason in source.review_reasons],
        "items": [_describe_item(item, children, tasks, changes) for item in items],
    }


def _create_family(session: Session, case: Record) -> tuple[Family, list[Child]]:
    time_zone = case["family"]["time_zone"]
    first_receipt = case["sources"][0]["received_at"]
    created_at = _parse_instant(first_receipt, time_zone)
    school_year = get_school_year(dt.datetime.fromisoformat(first_receipt).date(), time_zone)
    owner = User(
        email="parent@example.org", password_hash="", display_name="Parent", created_at=created_at
    )
    session.add(owner)
    session.flush()
    family = Family(
        name=case["id"],
        time_zone=time_zone,
        forward_local_part="evaluation",
        owner_id=owner.id,
        created_at=created_at,
    )
    session.add(family)
    session.flush()
    shared_columns = {"family_id": family.id, "school_year": school_year, "created_at": created_at}
    children = [
        Child(colour="blue", **shared_columns, **child) for child in case["family"]["children"]
    ]
    session.add_all(children)
    return family, children


def _parse_instant(local_text: str, time_zone: str) -> dt.datetime:
    local_time = dt.datetime.fromisoformat(local_text)
    return convert_to_instant(local_time.date(), local_time.time(), time_zone)


def _describe_item(
    item: Item, children: list[Child], tasks: list[Task], changes: list[ItemChange]
) -> Record:
    task_keys = sorted({(task.type, task.title) for task in tasks if task.item_id == item.id})
    return {
        **{field: encode_value(getattr(item, field)) for field in TEXT_FIELDS},
        "weekdays": item.weekdays,
        "cost_minor": item.cost_minor,
        "children": [child.name for child in children if child.id in item.child_ids],
        "cancelled": item.status != "scheduled",
        "changed_fields": sorted(
            {change.field for change in changes if change.item_id == item.id and change.old_value}
        ),
        "tasks": [{"type": task_type, "title": title} for task_type, title in task_keys],
    }


def main() -> None:
    parser = argparse.ArgumentParser(prog="npm run --silent evaluate --", description=__doc__)
    parser.add_argument("cases_path", type=resolve_argument_path, metavar="CASES.jsonl")
    cases_path = parser.parse_args().cases_path
    try:
        with cases_path.open(encoding="utf-8-sig") as file:
            cases = [json.loads(line) for line in file if line.strip()]
    except (OSError, ValueError) as error:
        parser.error(f"cannot read cases_path={cases_path}: {error}")

    extractor = GrammarExtractor()
    with ProcessPoolExecutor() as pool, create_temporary_database() as database_url:
        document_lists = pool.map(partial(read_case_documents, directory=cases_path.parent), cases)
        engine = create_database_engine(database_url)
        for case, documents in zip(cases, document_lists, strict=True):
            # Closing the session rolls the case back.
            with Session(engine) as session:
                print(json.dumps(predict_case(session, case, documents, extractor)))
        engine.dispose()


if __name__ == "__main__":
    main()
