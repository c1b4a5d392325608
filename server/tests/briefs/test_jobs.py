from gatepost.briefs.jobs import FAMILIES_PER_JOB, dispatch_briefs
from gatepost.briefs.schedule import reschedule_briefs
from gatepost.job_queue import defer_job
from tests.briefs.scheduling import TUESDAY, TUESDAY_MORNING
from tests.factories import create_family, create_item


def test_one_dispatch_mails_more_families_than_one_job_takes(
    session, clock, run_pending_jobs, mail_sender
):
    family_count = FAMILIES_PER_JOB + 1
    clock.current_time = TUESDAY_MORNING
    for _ in range(family_count):
        family = create_family(session)
        reschedule_briefs(session, family, TUESDAY_MORNING)
        create_item(session, family, date=TUESDAY)
    defer_job(session, dispatch_briefs, timestamp=0)
    session.commit()

    run_pending_jobs()

    assert len(mail_sender.messages) == family_count
