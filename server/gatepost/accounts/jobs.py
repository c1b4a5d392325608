"""The periodic job that deletes expired codes, counters and invites."""

from procrastinate import JobContext
from sqlalchemy import delete

from gatepost.accounts.models import RateLimitCounter, SignInCode
from gatepost.families.models import Invite
from gatepost.job_queue import MAINTENANCE_QUEUE, get_job_runtime, job_queue


@job_queue.periodic(cron="*/15 * * * *")
@job_queue.task(name="purge_expired_records", queue=MAINTENANCE_QUEUE, pass_context=True)
def purge_expired_records(context: JobContext, timestamp: int) -> None:
    runtime = get_job_runtime(context)
    with runtime.begin_transaction() as session:
        for model in (SignInCode, RateLimitCounter, Invite):
            session.execute(delete(model).where(model.expires_at <= runtime.get_current_time()))
