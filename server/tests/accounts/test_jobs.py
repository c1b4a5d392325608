from sqlalchemy import select, text

from gatepost.accounts.jobs import run_purge, run_subscription_review
from gatepost.families.models import Invite
from gatepost.job_queue import defer_job


def test_purge_job_deletes_expired_invites(client, session, clock, run_pending_jobs):
    assert client.post("/family/invites", json={}).status_code == 201
    clock.advance_time(days=7)
    defer_job(session, run_purge, timestamp=0)
    session.commit()

    run_pending_jobs()

    assert session.scalars(select(Invite)).all() == []


def test_subscription_job_succeeds_without_billing(session, family, run_pending_jobs):
    defer_job(session, run_subscription_review, timestamp=0)
    session.commit()

    run_pending_jobs()

    assert session.scalar(text("SELECT status FROM procrastinate_jobs")) == "succeeded"
