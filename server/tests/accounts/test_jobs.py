import pytest

from gatepost.accounts.jobs import purge_expired_records
from gatepost.accounts.models import RateLimitCounter, SignInCode
from gatepost.families.models import Invite
from gatepost.job_queue import defer_job
from tests.accounts.sign_in import request_code
from tests.sources.samples import count_rows

MODELS = [SignInCode, RateLimitCounter, Invite]


@pytest.mark.parametrize(("hours", "expected_models"), [(0.2, MODELS), (12, [Invite]), (168, [])])
def test_purge_removes_only_expired_rows(
    client, session, clock, run_pending_jobs, hours, expected_models
):
    request_code(client)
    client.post("/family/invites", json={})
    clock.advance_time(hours=hours)
    defer_job(session, purge_expired_records, timestamp=0)
    session.commit()

    run_pending_jobs()

    assert [model for model in MODELS if count_rows(session, model)] == expected_models
