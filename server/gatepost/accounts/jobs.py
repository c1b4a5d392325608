"""Periodic jobs for accounts and their subscriptions."""

from procrastinate import JobContext

from gatepost.accounts.deletion import purge_expired_records
from gatepost.job_queue import MAINTENANCE_QUEUE, get_job_runtime, job_queue
from gatepost.subscriptions.renewal import review_due_subscriptions


@job_queue.periodic(cron="*/15 * * * *")
@job_queue.task(name="purge_expired_records", queue=MAINTENANCE_QUEUE, pass_context=True)
def run_purge(context: JobContext, timestamp: int) -> None:
    runtime = get_job_runtime(context)
    with runtime.begin_transaction() as session:
        purge_expired_records(session, runtime.get_current_time())


@job_queue.periodic(cron="20 * * * *")
@job_queue.task(name="review_due_subscriptions", queue=MAINTENANCE_QUEUE, pass_context=True)
def run_subscription_review(context: JobContext, timestamp: int) -> None:
    review_due_subscriptions(get_job_runtime(context))
