"""Queue jobs that build and send briefs. They hold no state, so a lost job loses nothing."""

import math

from procrastinate import JobContext

from gatepost.briefs.scheduler import count_due_work, process_due_work
from gatepost.job_queue import defer_job, get_job_runtime, job_queue

FAMILIES_PER_JOB = 25
MAX_JOBS_PER_DISPATCH = 200


@job_queue.periodic(cron="* * * * * */3")
@job_queue.task(name="dispatch_briefs", queue="briefs", pass_context=True)
def dispatch_briefs(context: JobContext, timestamp: int) -> None:
    """Queue enough jobs for the work that is due by the injected clock."""
    runtime = get_job_runtime(context)
    with runtime.begin_transaction() as session:
        due_count = count_due_work(session, runtime.get_current_time())
        for _ in range(min(math.ceil(due_count / FAMILIES_PER_JOB), MAX_JOBS_PER_DISPATCH)):
            defer_job(session, process_briefs)


@job_queue.task(name="process_briefs", queue="briefs", pass_context=True)
def process_briefs(context: JobContext) -> None:
    process_due_work(get_job_runtime(context), FAMILIES_PER_JOB)
