"""Builds agendas without a database."""

import datetime as dt
from uuid import uuid4

from gatepost.tasks.listing import ListedTask
from gatepost.today.agenda import build_agenda
from gatepost.today.records import AgendaChild, AgendaItem, FamilyRecords, FieldChange
from tests.briefs.scheduling import TUESDAY
from tests.factories import NOW

MAYA, LEO, IVY, TOM = (AgendaChild(id=uuid4(), name=name) for name in ("Maya", "Leo", "Ivy", "Tom"))


def create_agenda_item(title, children=(MAYA,), date=TUESDAY, time=None, **fields):
    return AgendaItem(
        id=uuid4(),
        title=title,
        date=date,
        last_date=fields.get("end_date", date),
        start_time=time and dt.time.fromisoformat(time),
        child_ids=[child.id for child in children],
        **fields,
    )


def create_listed_task(item, task_type, title, **fields):
    return ListedTask(
        id=uuid4(),
        item_id=item.id,
        item_title=item.title,
        item_date=item.date,
        type=task_type,
        title=title,
        **{"child_ids": item.child_ids, "due_date": item.date} | fields,
    )


def create_change(item, field, old_value, new_value):
    return FieldChange(
        item_id=item.id, field=field, old_value=old_value, new_value=new_value, changed_at=NOW
    )


def create_agenda(items=(), date=TUESDAY, children=(MAYA,), **records):
    defaults = {"changes": [], "tasks": [], "news": [], "unresolved_source_count": 0}
    family_records = FamilyRecords(
        children=list(children), items=list(items), has_sources=True, **defaults | records
    )
    return build_agenda(family_records, date, NOW)
