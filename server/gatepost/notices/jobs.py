"""The periodic job that announces a new school year."""

from procrastinate import JobContext

from gatepost.job_queue import get_job_runtime, job_queue
from gatepost.notices.school_year import publish_school_year_notices


@job_queue.periodic(cron="17 * * * *")
@job_queue.task(name="announce_school_year", queue="briefs", pass_context=True)
def announce_school_year(context: JobContext, timestamp: int) -> None:
    publish_school_year_notices(get_job_runtime(context))
