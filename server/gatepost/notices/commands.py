"""`gatepost notice`: the operator's notices. Each command takes a `Runtime` as its context."""

from datetime import UTC, timedelta
from uuid import UUID

import click
from sqlalchemy import select

from gatepost.families.models import Family
from gatepost.notices.models import MAX_BODY_LENGTH, Notice
from gatepost.runtime import Runtime
from gatepost.text import collapse_whitespace, sanitize_text

MAX_LENGTH_BY_ARGUMENT = {"title": 60, "body": MAX_BODY_LENGTH}


def _clean_argument(_context: click.Context, parameter: click.Parameter, value: str) -> str:
    text = collapse_whitespace(sanitize_text(value))
    max_length = MAX_LENGTH_BY_ARGUMENT[str(parameter.name)]
    if not 0 < len(text) <= max_length:
        raise click.BadParameter(f"must have 1 to {max_length} characters, not {len(text)}")
    return text


@click.command("publish")
@click.argument("title", callback=_clean_argument)
@click.argument("body", callback=_clean_argument)
@click.option("--days", "day_count", type=click.IntRange(1, 365), default=7, show_default=True)
@click.option("--family", "family_id", type=click.UUID, help="Show it to this family only.")
@click.pass_obj
def publish_notice(
    runtime: Runtime, title: str, body: str, day_count: int, family_id: UUID | None
) -> None:
    """Show a notice on Today, and print its id."""
    now = runtime.get_current_time()
    with runtime.begin_transaction() as session:
        if family_id and session.get(Family, family_id) is None:
            raise click.ClickException(f"No family has id={family_id}")
        notice = Notice(
            family_id=family_id,
            title=title,
            body=body,
            active_from=now,
            active_to=now + timedelta(days=day_count),
        )
        session.add(notice)
    click.echo(notice.id)


@click.command("end")
@click.argument("notice_id", type=click.UUID)
@click.pass_obj
def end_notice(runtime: Runtime, notice_id: UUID) -> None:
    """Stop showing a notice."""
    now = runtime.get_current_time()
    with runtime.begin_transaction() as session:
        notice = session.get(Notice, notice_id)
        if notice is None or notice.active_to <= now:
            raise click.ClickException(f"No active notice has id={notice_id}")
        notice.active_to = now


@click.command("list")
@click.pass_obj
def list_notices(runtime: Runtime) -> None:
    """Print the id, end, audience and title of each active notice from an operator."""
    query = (
        select(Notice)
        .where(Notice.key.is_(None), Notice.active_to > runtime.get_current_time())
        .order_by(Notice.active_from)
    )
    with runtime.begin_transaction() as session:
        for notice in session.scalars(query):
            end_time = notice.active_to.astimezone(UTC).isoformat(timespec="minutes")
            click.echo(f"{notice.id}\t{end_time}\t{notice.family_id or 'everyone'}\t{notice.title}")


NOTICE_COMMANDS = (publish_notice, end_notice, list_notices)
