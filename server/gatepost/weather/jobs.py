"""Queue jobs that refresh forecasts."""

from uuid import UUID

from procrastinate import JobContext

from gatepost.job_queue import get_job_runtime, job_queue
from gatepost.weather.forecasts import delete_expired_weather, refresh_forecasts


# The lock confines a slow provider to one of the worker's threads.
@job_queue.periodic(cron="2-59/5 * * * *")
@job_queue.task(
    name="refresh_all_forecasts",
    queue="briefs",
    pass_context=True,
    lock="refresh_all_forecasts",
)
def refresh_all_forecasts(context: JobContext, timestamp: int) -> None:
    runtime = get_job_runtime(context)
    with runtime.begin_transaction() as session:
        delete_expired_weather(session, runtime.get_current_time())
    refresh_forecasts(runtime)


@job_queue.task(name="refresh_family_forecast", queue="briefs", pass_context=True)
def refresh_family_forecast(context: JobContext, family_id: str) -> None:
    refresh_forecasts(get_job_runtime(context), UUID(family_id))
