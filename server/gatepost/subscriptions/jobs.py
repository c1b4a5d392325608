"""The periodic job that keeps subscriptions current."""

from procrastinate import JobContext

from gatepost.job_queue import MAINTENANCE_QUEUE, get_job_runtime, job_queue
from gatepost.subscriptions.renewal import review_due_subscriptions


@job_queue.periodic(cron="20 * * * *")
@job_queue.task(name="review_due_subscriptions", queue=MAINTENANCE_QUEUE, pass_context=True)
def run_subscription_review(context: JobContext, timestamp: int) -> None:
    review_due_subscriptions(get_job_runtime(context))
