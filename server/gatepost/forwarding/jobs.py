"""The job that sends the test mail."""

from uuid import UUID

from procrastinate import JobContext, RetryStrategy

from gatepost.forwarding.probe import send_test_mail
from gatepost.job_queue import get_job_runtime, job_queue
from gatepost.services import TemporaryServiceError


@job_queue.task(
    name="send_forwarding_test",
    queue="briefs",
    pass_context=True,
    retry=RetryStrategy(max_attempts=4, wait=20, retry_exceptions=[TemporaryServiceError]),
)
def send_forwarding_test(context: JobContext, family_id: str) -> None:
    send_test_mail(get_job_runtime(context), UUID(family_id))
