"""A ZIP archive of a family's data: one JSON file per kind of record, and the original files."""

import functools
import tempfile
from collections.abc import Iterable, Iterator, Mapping
from contextlib import ExitStack
from typing import IO, Any
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import Session
from werkzeug.utils import secure_filename

from gatepost.accounts.models import User
from gatepost.briefs.models import Brief
from gatepost.database import Base
from gatepost.families.models import Child, Family, Invite, Member
from gatepost.items.models import Item, ItemChange, ItemSource, SenderMapping
from gatepost.notices.models import Notice
from gatepost.sources.models import Source, SourceFile
from gatepost.subscriptions.models import Subscription
from gatepost.tasks.models import Task
from gatepost.weather.models import WeatherArea

FAMILY_MODELS = (
    Child,
    Invite,
    Source,
    Item,
    ItemChange,
    SenderMapping,
    Task,
    Brief,
    Notice,
    WeatherArea,
)
# Credentials, and working state that means nothing outside the server.
OMITTED_COLUMNS = frozenset(
    {"code_hash", "unsubscribe_key", "idempotency_key", "document", "fingerprint", "revision"}
)
ROWS_PER_BATCH = 100

Query = Select[*tuple[Any, ...]]

_to_json_key = functools.cache(to_camel)


def create_export_archive(session: Session, family: Family) -> IO[bytes]:
    """Return the archive as an open temporary file, which is deleted when it is closed."""
    with ExitStack() as cleanup:
        archive_file = cleanup.enter_context(tempfile.TemporaryFile())
        with ZipFile(archive_file, "w", ZIP_DEFLATED) as archive:
            for name, query in _build_queries(family).items():
                rows = session.execute(query.execution_options(yield_per=ROWS_PER_BATCH))
                _write_json(archive, name, rows.mappings())
            _write_json(archive, "source_files", list(_write_files(archive, session, family)))
        archive_file.seek(0)
        cleanup.pop_all()
    return archive_file


def _build_queries(family: Family) -> dict[str, Query]:
    members = select(User.display_name, User.email, *_list_columns(Member)).join_from(Member, User)
    item_sources = select(*_list_columns(ItemSource)).join(Source)
    subscription = select(*_list_columns(Subscription))
    return {
        "families": select(*_list_columns(Family)).where(Family.id == family.id),
        "members": members.where(Member.family_id == family.id),
        "item_sources": item_sources.where(Source.family_id == family.id),
        "subscriptions": subscription.where(Subscription.user_id == family.owner_id),
        **{
            model.__tablename__: select(*_list_columns(model)).where(model.family_id == family.id)
            for model in FAMILY_MODELS
        },
    }


def _list_columns(model: type[Base]) -> list[ColumnElement[Any]]:
    return [column for column in model.__table__.columns if column.name not in OMITTED_COLUMNS]


def _write_json(archive: ZipFile, name: str, rows: Iterable[Mapping[Any, object]]) -> None:
    """Write a JSON array one record at a time, to bound memory."""
    with archive.open(f"{name}.json", "w") as json_file:
        json_file.write(b"[")
        for index, row in enumerate(rows):
            json_file.write(b",\n" if index else b"\n")
            json_file.write(
                to_json({_to_json_key(key): value for key, value in row.items()}, indent=2)
            )
        json_file.write(b"\n]\n")


def _write_files(archive: ZipFile, session: Session, family: Family) -> Iterator[dict[str, object]]:
    """Write the files one at a time, to bound memory, and yield a record for each."""
    query = (
        select(SourceFile)
        .join(Source)
        .where(Source.family_id == family.id, SourceFile.role != "preview")
    )
    for file in session.scalars(query).all():
        path = f"files/{file.id}/{secure_filename(file.file_name) or 'file'}"
        archive.writestr(path, file.content, ZIP_STORED)
        session.expire(file, ["content"])
        yield {
            "source_id": file.source_id,
            "file_name": file.file_name,
            "content_type": file.content_type,
            "path": path,
        }
