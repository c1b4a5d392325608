"""Valid and invalid requests, generated from openapi.json."""

from contextlib import closing
from operator import attrgetter

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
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
# The schema cannot express the rules of these fields.
VALID_VALUES = {"email": "sam@example.org", "timeZone": "Asia/Tokyo", "confirmation": "DELETE"}

# GET /health takes no input, and answers 503 for a moment when a request backdates a brief.
schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json").exclude(path="/health")


def parametrize_operations(schema):
    """`schema.parametrize()` gives its tests one node id, so pytest-xdist would run only one."""
    operations = [result.ok() for result in schema.get_all_operations()]
    return pytest.mark.parametrize("operation", operations, ids=attrgetter("label"))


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


@parametrize_operations(schema)
@settings(max_examples=40, suppress_health_check=list(HealthCheck))
@given(data=st.data())
def test_generated_request_gets_a_valid_response(
    operation, deployment, session, client, record_ids, data
):
    case = data.draw(st.one_of(operation.as_strategy(mode) for mode in GenerationMode))
    # Without these steps, most requests would end at a 429, a 404 or a 422.
    session.execute(delete(RateLimitCounter))
    session.commit()
    for name in case.path_parameters.keys() & record_ids.keys():
        case.path_parameters[name] = str(record_ids[name])
    if isinstance(case.body, dict) and data.draw(st.booleans()):
        case.body = {name: VALID_VALUES.get(name, value) for name, value in case.body.items()}

    assert_response_conforms(case, deployment, client)


@parametrize_operations(schema.include(method="GET").exclude(path_regex="{"))
def test_sample_family_matches_the_schema(operation, deployment, sample_family_client):
    assert_response_conforms(operation.Case(), deployment, sample_family_client)
