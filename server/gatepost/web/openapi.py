"""The OpenAPI description of the routes."""

from collections.abc import Iterable

from flask import Flask
from flask_smorest import Api, Blueprint

from gatepost.web.errors import ErrorSchema


class GatepostApi(Api):
    ERROR_SCHEMA = ErrorSchema


def create_api(app: Flask, blueprints: Iterable[Blueprint]) -> GatepostApi:
    """Register `blueprints` on `app` and describe their routes."""
    app.config.update(API_TITLE="Gatepost", API_VERSION="1", OPENAPI_VERSION="3.1.0")
    api = GatepostApi(app, spec_kwargs={"security": [{"sessionToken": []}]})
    api.spec.components.security_scheme("sessionToken", {"type": "http", "scheme": "bearer"})
    for blueprint in blueprints:
        api.register_blueprint(blueprint)
    return api
