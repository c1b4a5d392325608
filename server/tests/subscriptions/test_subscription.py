import pytest
from sqlalchemy import select

from dev.fake_billing import FakeBilling
from gatepost.notices.models import Notice
from gatepost.services import BillingStatus, PermanentServiceError, TemporaryServiceError
from gatepost.subscriptions.renewal import review_due_subscriptions
from gatepost.subscriptions.status import start_trial
from tests.factories import NOW, create_family, create_member, create_user

FAMILY_SETTINGS = {"name": "Okafor", "timeZone": "Pacific/Honolulu"}
CONFIRMATION = {"confirmation": "DELETE"}


@pytest.fixture
def billing(clock):
    return FakeBilling(clock)


@pytest.fixture
def family(family, session):
    start_trial(session, family, NOW)
    session.commit()
    return family


def get_state(client):
    return client.get("/subscription").json["state"]


def list_notice_titles(session, clock):
    query = select(Notice.title).where(Notice.active_to > clock.get_current_time())
    return session.scalars(query).all()


def test_new_family_starts_a_trial_that_ends_on_a_local_date(create_client, session):
    client = create_client(create_user(session).id)

    client.post("/family", json=FAMILY_SETTINGS)

    subscription = client.get("/subscription").json
    assert (subscription["state"], subscription["trialEndDate"]) == ("trial", "2027-03-14")


@pytest.mark.parametrize(("days", "expected_state"), [(13.99, "trial"), (14, "expired")])
def test_trial_expires_by_the_clock(client, clock, days, expected_state):
    clock.advance_time(days=days)

    assert get_state(client) == expected_state


def test_second_family_gets_no_second_trial(client, create_client, clock, family):
    clock.advance_time(days=20)
    client.delete("/family", json=CONFIRMATION)
    new_client = create_client(family.owner_id)

    new_client.post("/family", json=FAMILY_SETTINGS)

    assert get_state(new_client) == "expired"


def test_expiry_blocks_new_sources(client, clock):
    clock.advance_time(days=14)

    assert client.post("/sources", json={"text": "Disco on 2 April"}).status_code == 402


def test_today_is_served_after_expiry(client, clock):
    clock.advance_time(days=14)

    assert client.get("/today").status_code == 200


@pytest.mark.parametrize("billing", [None])
def test_state_is_none_without_billing(client, clock):
    clock.advance_time(days=14)

    assert get_state(client) == "none"


@pytest.mark.parametrize("billing", [None])
def test_no_source_is_blocked_without_billing(client, clock):
    clock.advance_time(days=14)

    assert client.post("/sources", json={"text": "Disco on 2 April"}).status_code == 201


@pytest.mark.parametrize("billing", [None])
def test_purchase_is_refused_without_billing(client):
    assert client.post("/subscription/purchase").json["code"] == "billing_not_configured"


def test_owners_purchase_covers_every_member(client, create_client, session, family):
    client.post("/subscription/purchase")

    assert get_state(create_client(create_member(session, family).user_id)) == "active"


def test_repeated_purchase_buys_once(client, clock):
    client.post("/subscription/purchase")
    clock.advance_time(days=1)

    assert client.post("/subscription/purchase").json["renewalDate"] == "2027-03-31"


@pytest.mark.parametrize(
    ("error", "expected_status"), [(TemporaryServiceError(), 503), (PermanentServiceError(), 409)]
)
def test_failed_purchase_keeps_the_state(client, billing, error, expected_status):
    billing.error = error

    assert client.post("/subscription/purchase").status_code == expected_status
    assert get_state(client) == "trial"


def test_refresh_stores_a_purchase_made_in_the_store(client, billing, family):
    billing.purchase_subscription(family.owner_id)

    client.post("/subscription/refresh")

    assert get_state(client) == "active"


@pytest.mark.parametrize(
    ("days", "expected_titles"),
    [
        (10, []),
        (11, ["Your free trial ends on 15 Mar"]),
        (14, ["Gatepost has stopped reading new messages"]),
    ],
)
def test_review_publishes_each_notice_once(runtime, session, clock, family, days, expected_titles):
    clock.advance_time(days=days)

    review_due_subscriptions(runtime)
    review_due_subscriptions(runtime)

    assert list_notice_titles(session, clock) == expected_titles


def test_purchase_ends_the_notices(client, runtime, session, clock):
    clock.advance_time(days=14)
    review_due_subscriptions(runtime)

    client.post("/subscription/purchase")

    assert list_notice_titles(session, clock) == []


def test_review_stores_a_cancellation(client, runtime, billing, clock, family):
    client.post("/subscription/purchase")
    clock.advance_time(days=30)
    billing.statuses[family.owner_id] = BillingStatus("expired")

    review_due_subscriptions(runtime)

    assert get_state(client) == "expired"


@pytest.mark.parametrize(("days", "expected_state"), [(32, "active"), (33, "expired")])
def test_billing_outage_has_a_grace_period(client, runtime, billing, clock, days, expected_state):
    client.post("/subscription/purchase")
    clock.advance_time(days=days)
    billing.error = TemporaryServiceError()

    review_due_subscriptions(runtime)

    assert get_state(client) == expected_state


def test_late_renewal_reactivates_the_subscription(client, runtime, billing, clock, family):
    client.post("/subscription/purchase")
    clock.advance_time(days=40)
    review_due_subscriptions(runtime)
    billing.purchase_subscription(family.owner_id)

    review_due_subscriptions(runtime)

    assert get_state(client) == "active"


def test_family_that_predates_billing_gets_a_trial(create_client, runtime, session):
    client = create_client(create_family(session).owner_id)

    review_due_subscriptions(runtime)

    assert get_state(client) == "trial"


def test_new_owner_gets_their_own_trial(client, create_client, session, clock, family):
    member = create_member(session, family)
    clock.advance_time(days=20)

    client.delete("/me", json=CONFIRMATION)

    assert get_state(create_client(member.user_id)) == "trial"
