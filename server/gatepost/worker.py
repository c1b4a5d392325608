"""Runs the jobs of one queue."""

import importlib
from collections.abc import Iterator
from contextlib import contextmanager

from procrastinate import App, JobContext

from gatepost.job_queue import MAINTENANCE_QUEUE, job_queue
from gatepost.queue_connector import RetryingConnector
from gatepost.runtime import Runtime
from gatepost.sources.isolated_extractor import enable_process_isolation

JOB_MODULES = (
    "gatepost.accounts.jobs",
    "gatepost.briefs.jobs",
    "gatepost.forwarding.jobs",
    "gatepost.notices.jobs",
    "gatepost.sources.jobs",
    "gatepost.subscriptions.jobs",
    "gatepost.weather.jobs",
)
CONCURRENCY_BY_QUEUE = {"ocr": 2, "ingest": 4, "briefs": 8}
SOURCE_QUEUES = ("ocr", "ingest")
HEARTBEAT_INTERVAL_SECONDS = 5
STALLED_WORKER_TIMEOUT_SECONDS = 30


@job_queue.periodic(cron="* * * * * */15")
@job_queue.task(name="retry_stalled_jobs", queue=MAINTENANCE_QUEUE, pass_context=True)
async def retry_stalled_jobs(context: JobContext, timestamp: int) -> None:
    """Queue again each job whose worker has stopped sending heartbeats."""
    job_manager = context.app.job_manager
    stalled_jobs = await job_manager.get_stalled_jobs(
        seconds_since_heartbeat=STALLED_WORKER_TIMEOUT_SECONDS
    )
    for job in stalled_jobs:
        await job_manager.retry_job(job)


@contextmanager
def connect_job_queue(runtime: Runtime) -> Iterator[App]:
    """Yield the job queue with every job registered, on the database of `runtime`."""
    for module_name in JOB_MODULES:
        importlib.import_module(module_name)
    connector = RetryingConnector(conninfo=runtime.config.database_url, min_size=1, max_size=2)
    with job_queue.replace_connector(connector) as connected_queue:
        yield connected_queue


def run_worker(runtime: Runtime, queue_name: str) -> None:
    """Run the jobs of `queue_name` until SIGINT or SIGTERM."""
    if queue_name in SOURCE_QUEUES:
        enable_process_isolation(runtime)
    with connect_job_queue(runtime) as connected_queue:
        connected_queue.run_worker(
            name=queue_name,
            queues=[queue_name, MAINTENANCE_QUEUE],
            concurrency=CONCURRENCY_BY_QUEUE[queue_name],
            additional_context={"runtime": runtime},
            delete_jobs="always",
            update_heartbeat_interval=HEARTBEAT_INTERVAL_SECONDS,
            stalled_worker_timeout=STALLED_WORKER_TIMEOUT_SECONDS,
        )
