"""Walks the URL map, so that a new route is checked without a new test."""

import re
from dataclasses import dataclass
from uuid import uuid4

import pytest
from pydantic.alias_generators import to_snake

from dev.openapi import create_specification
from tests.factories import create_user
from tests.family_records import create_family_records

ANONYMOUS_ROUTES = {
    "GET /health",
    "GET /health/ready",
    "GET /unsubscribe/{brief_id}/{key}",
    "POST /unsubscribe/{brief_id}/{key}",
    "POST /auth/link/request",
    "POST /auth/link/verify",
    "POST /auth/login",
    "POST /auth/signup",
}
SIGNED_IN_ROUTES = {
    "DELETE /me",
    "GET /me",
    "GET /time-zones",
    "PATCH /me",
    "POST /auth/logout",
    "POST /family",
    "POST /family/join",
    "PUT /me/password",
}
OWNER_ROUTES = {
    "DELETE /family",
    "DELETE /family/members/{user_id}",
    "POST /family/forward-address",
    "POST /subscription/purchase",
    "POST /subscription/refresh",
}
# UUIDs that identify no row. A review reason's is a hash, compared only within its own source.
NON_RECORD_IDS = {"key", "idempotencyKey", "reason_id", "reviewReasonId"}
# The other body fields that a route with ids requires.
REQUIRED_FIELDS = {"POST /sources/{source_id}/items": {"title": "Disco", "date": "2027-03-12"}}


@dataclass(frozen=True)
class Route:
    method: str
    path: str
    path_parameters: set[str]
    body_id_fields: set[str]

    @property
    def name(self):
        return f"{self.method} {self.path}"

    @property
    def id_names(self):
        return (self.path_parameters | self.body_id_fields) - NON_RECORD_IDS

    def select_ids(self, record_ids):
        """A KeyError here means that `create_family_records` lacks a kind of record."""
        return {name: record_ids[to_snake(name).removesuffix("s")] for name in self.id_names}

    def send_request(self, client, ids):
        path = self.path.format(**dict.fromkeys(self.path_parameters, uuid4()) | ids)
        body = REQUIRED_FIELDS.get(self.name, {}) | {
            name: [ids[name]] if name.endswith("Ids") else ids[name]
            for name in self.body_id_fields & ids.keys()
        }
        return client.open(path, method=self.method, json=body)


def list_body_id_fields(specification, path, method):
    content = specification["paths"][path][method.lower()].get("requestBody", {}).get("content", {})
    schema_names = [media_type["schema"]["$ref"].split("/")[-1] for media_type in content.values()]
    return {
        name
        for schema_name in schema_names
        for name, field in specification["components"]["schemas"][schema_name]["properties"].items()
        if field.get("items", field).get("format") == "uuid"
    }


@pytest.fixture
def routes(app):
    specification = create_specification()
    routes = []
    for rule in app.url_map.iter_rules():
        path = re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule)
        for method in rule.methods - {"HEAD", "OPTIONS"}:
            body_id_fields = list_body_id_fields(specification, path, method)
            routes.append(Route(method, path, rule.arguments, body_id_fields))
    return routes


@pytest.fixture
def routes_with_ids(routes):
    return [route for route in routes if route.id_names and route.name not in ANONYMOUS_ROUTES]


def list_routes_answering(status_code, routes, client):
    return {
        route.name for route in routes if route.send_request(client, {}).status_code == status_code
    }


def test_request_without_a_token_gets_401(app, routes):
    expected_routes = {route.name for route in routes} - ANONYMOUS_ROUTES

    assert list_routes_answering(401, routes, app.test_client()) == expected_routes


def test_user_without_a_family_gets_403(routes, session, create_client):
    client = create_client(create_user(session).id)
    # Logout ends the session that the other requests use.
    routes.sort(key=lambda route: route.name == "POST /auth/logout")
    expected_routes = {route.name for route in routes} - ANONYMOUS_ROUTES - SIGNED_IN_ROUTES

    assert list_routes_answering(403, routes, client) == expected_routes


def test_member_gets_403_from_owner_routes(routes, session, create_client):
    client = create_client(create_family_records(session)["user_id"])
    owner_routes = [route for route in routes if route.name in OWNER_ROUTES]

    assert list_routes_answering(403, owner_routes, client) == OWNER_ROUTES


def test_own_ids_are_accepted(routes_with_ids, session, create_client):
    """Shows that the refusals in the next test are caused by the foreign ids alone."""
    for route in routes_with_ids:
        record_ids = create_family_records(session)
        client = create_client(record_ids["owner_id"])

        response = route.send_request(client, route.select_ids(record_ids))

        assert response.status_code < 300, (route.name, response.json)


def test_ids_of_another_family_are_refused(routes_with_ids, session, create_client):
    own_records, foreign_records = create_family_records(session), create_family_records(session)
    client = create_client(own_records["owner_id"])
    for route in routes_with_ids:
        own_ids, foreign_ids = route.select_ids(own_records), route.select_ids(foreign_records)
        mixed_ids = [own_ids | {name: foreign_ids[name]} for name in route.id_names]

        responses = [route.send_request(client, ids) for ids in [foreign_ids, *mixed_ids]]

        assert {response.status_code for response in responses} <= {404, 422}, route.name
