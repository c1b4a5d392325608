"""The family's shared task list."""

from http import HTTPStatus
from uuid import UUID

from flask import Response, abort
from flask_smorest import Blueprint

from gatepost.tasks.listing import TASK_ITEM, TASK_QUERY, ListedTask
from gatepost.tasks.models import Task
from gatepost.tasks.schemas import ListedTaskSchema, TaskUpdateSchema
from gatepost.tasks.updates import set_task_done
from gatepost.today.day import DayResponse, get_day_end
from gatepost.today.query import load_family_records
from gatepost.today.schemas import DaySchema
from gatepost.today.serialization import render_json_response
from gatepost.today.task_selection import list_tasks
from gatepost.web.context import get_local_date, get_membership, get_request_time, get_runtime
from gatepost.web.polling import UNCHANGED_DESCRIPTION, skip_unchanged_poll
from gatepost.web.schemas import MAX_DATE
from gatepost.web.transaction import get_family_record, get_session

blueprint = Blueprint("tasks", __name__)


@blueprint.get("/tasks")
@skip_unchanged_poll
@blueprint.response(HTTPStatus.OK, DaySchema)
@blueprint.alt_response(HTTPStatus.NOT_MODIFIED, description=UNCHANGED_DESCRIPTION)
def get_tasks() -> Response:
    """List open and ticked tasks by due date."""
    membership = get_membership()
    date = get_local_date()
    day_end = get_day_end(date, membership.time_zone)
    with get_runtime().autocommit_engine.connect() as connection:
        records = load_family_records(
            connection,
            membership.family_id,
            first_date=date,
            last_date=MAX_DATE,
            last_due_date=MAX_DATE,
            since=day_end,
        )
    return render_json_response(
        DayResponse(
            date=date, day_ends_at=day_end, children=records.children, tasks=list_tasks(records)
        )
    )


@blueprint.patch("/tasks/<uuid:task_id>")
@blueprint.arguments(TaskUpdateSchema)
@blueprint.response(HTTPStatus.OK, ListedTaskSchema)
def update_task(update: dict[str, bool], task_id: UUID) -> ListedTask:
    """Tick, un-tick, dismiss or restore a task.

    The app discards a queued update that gets a 4xx, so this route has no rate limit.
    """
    task = get_family_record(Task, task_id)
    if "done" in update:
        set_task_done(task, get_membership().user_id, get_request_time(), done=update["done"])
    task.dismissed = update.get("dismissed", task.dismissed)
    query = TASK_QUERY.where(Task.id == task_id, TASK_ITEM.visibility != "deleted")
    row = get_session().execute(query).mappings().first()
    if row is None:
        abort(HTTPStatus.NOT_FOUND)
    return ListedTask(**row)
