"""The job queue, which Procrastinate stores in PostgreSQL."""

from typing import Any, cast

from procrastinate import App, JobContext, PsycopgConnector
from procrastinate.tasks import Task
from sqlalchemy.orm import Session

from gatepost.runtime import Runtime

# Each has workers of its own, so that none delays another.
QUEUE_NAMES = ("ocr", "ingest", "briefs")
# Every worker also serves this queue, which holds only short periodic jobs.
MAINTENANCE_QUEUE = "maintenance"

# This connector never opens: `defer_job` uses the caller's connection, and workers replace it.
job_queue = App(connector=PsycopgConnector())


def defer_job(
    session: Session, task: Task[Any, Any, Any], *, lock: str | None = None, **arguments: str
) -> None:
    """Queue `task` in the transaction of `session`. Jobs with the same `lock` run in order."""
    connection = session.connection().connection.driver_connection
    task.configure(connection=connection, lock=lock).defer(**arguments)


def get_job_runtime(context: JobContext) -> Runtime:
    return cast(Runtime, context.additional_context["runtime"])
