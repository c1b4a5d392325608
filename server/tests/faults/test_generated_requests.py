"""Valid and invalid requests, generated from openapi.json."""

from contextlib import closing

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import (
    content_type_conformance,
    not_a_server_error,
    response_schema_conformance,
)
from sqlalchemy import delete, select

from dev.database import SERVER_DIRECTORY
from dev.seed import SAMPLE_FORWARD_LOCAL_PART, seed_database
from dev.services import create_dev_services
from gatepost.accounts.models import RateLimitCounter
from gatepost.adapters.system_clock import SystemClock
from gatepost.families.models import Family
from gatepost.runtime import Runtime
from tests.family_records import create_family_records
from tests.faults.clients import REQUEST_TIMEOUT_SECONDS

CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]

# GET /health takes no input, and answers 503 for a moment when a request backdates a brief.
schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json").exclude(path="/health")
sample_reads = schema.include(method="GET").exclude(path_regex="{")


@pytest.fixture(scope="module", autouse=True)
def running_processes(deployment):
    with deployment.run_processes(["api"]):
        yield


@pytest.fixture
def record_ids(session):
    return create_family_records(session)


@pytest.fixture
def client(create_client, record_ids):
    return create_client(record_ids["owner_id"])


@pytest.fixture
def sample_family_client(config, session, create_client):
    with closing(Runtime(config, create_dev_services(config, SystemClock()))) as runtime:
        seed_database(runtime)
    query = select(Family.owner_id).filter_by(forward_local_part=SAMPLE_FORWARD_LOCAL_PART)
    return create_client(session.scalar(query))


def assert_response_conforms(case, deployment, client):
    case.call_and_validate(
        base_url=deployment.api_url,
        headers={"Authorization": client.headers["Authorization"]},
        checks=CHECKS,
        timeout=REQUEST_TIMEOUT_SECONDS,
    )


@schema.parametrize()
@settings(max_examples=15, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_valid_response(case, deployment, session, client, record_ids):
    # Without these two steps, most requests would end at a 429 or a 404.
    session.execute(delete(RateLimitCounter))
    session.commit()
    for name in case.path_parameters.keys() & record_ids.keys():
        case.path_parameters[name] = str(record_ids[name])

    assert_response_conforms(case, deployment, client)


@sample_reads.parametrize()
@settings(max_examples=1, suppress_health_check=list(HealthCheck))
def test_sample_family_matches_the_schema(case, deployment, sample_family_client):
    assert_response_conforms(case, deployment, sample_family_client)
