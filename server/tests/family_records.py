"""A family with one record of each kind that a request can refer to."""

from datetime import timedelta
from uuid import uuid4

from gatepost.briefs.models import Brief
from gatepost.families.models import Invite
from gatepost.items.models import ItemSource, PendingChange, SenderMapping
from gatepost.notices.models import Notice
from gatepost.sources.models import SourceFile
from tests import factories
from tests.factories import NOW, TODAY, save_record

NEXT_WEEK = NOW + timedelta(days=7)


def create_family_records(session):
    """Return the ids of the new records, by the name that each has as a path or body parameter."""
    family = factories.create_family(session)
    child = factories.create_child(session, family)
    source = factories.create_source(session, family, kind="email", from_address="a@oak.example")
    item = factories.create_item(session, family, child_ids=[child.id])
    save_record(session, ItemSource(item_id=item.id, source_id=source.id))
    file = SourceFile(
        source_id=source.id,
        role="original",
        position=0,
        file_name="letter.pdf",
        content_type="application/pdf",
        content=b"%PDF-",
    )
    brief = Brief(
        family_id=family.id,
        user_id=family.owner_id,
        slot="morning",
        for_date=TODAY,
        due_at=NOW,
        created_at=NOW,
        headline=item.title,
        text=item.title,
        notification_text=item.title,
        sections=[],
        item_ids=[item.id],
        task_ids=[],
    )
    change = PendingChange(
        family_id=family.id,
        source_id=source.id,
        extracted_item={"title": "Trip", "date": "2027-03-12", "source_excerpt": "Trip moved"},
        candidate_item_ids=[item.id],
    )
    records = {
        "brief_id": brief,
        "change_id": change,
        "file_id": file,
        "invite_id": Invite(
            family_id=family.id,
            code_hash=uuid4().hex,
            created_by=family.owner_id,
            expires_at=NEXT_WEEK,
        ),
        "mapping_id": SenderMapping(
            family_id=family.id, sender_address="b@oak.example", child_ids=[child.id]
        ),
        "notice_id": Notice(
            family_id=family.id, title="Title", body="Body", active_from=NOW, active_to=NEXT_WEEK
        ),
    }
    return {
        "owner_id": family.owner_id,
        "user_id": factories.create_member(session, family).user_id,
        "child_id": child.id,
        "source_id": source.id,
        "item_id": item.id,
        "task_id": factories.create_task(session, item).id,
        **{name: save_record(session, record).id for name, record in records.items()},
    }
