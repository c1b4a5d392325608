from sqlalchemy import text

from gatepost.job_queue import defer_job
from gatepost.subscriptions.jobs import run_subscription_review


def test_subscription_job_succeeds_without_billing(session, family, run_pending_jobs):
    defer_job(session, run_subscription_review, timestamp=0)
    session.commit()

    run_pending_jobs()

    assert session.scalar(text("SELECT status FROM procrastinate_jobs")) == "succeeded"
