"""The Flask application factory."""

from flask import Flask, Response, request
from werkzeug.middleware.proxy_fix import ProxyFix

from gatepost.blueprints import BLUEPRINTS
from gatepost.config import Config
from gatepost.runtime import Runtime
from gatepost.services import Services
from gatepost.web.access import authorize_request
from gatepost.web.context import RUNTIME_EXTENSION
from gatepost.web.errors import register_error_handlers
from gatepost.web.json_body import reject_malformed_json
from gatepost.web.openapi import create_api
from gatepost.web.transaction import close_session, commit_transaction

# The upload route raises this limit for its own requests.
MAX_REQUEST_BYTES = 1024 * 1024


class GatepostFlask(Flask):
    def log_exception(self, exc_info: tuple[object, BaseException | None, object]) -> None:
        """Flask would log the path, which can hold an unsubscribe key."""
        self.logger.error(
            "request failed: %s %s", request.method, request.url_rule, exc_info=exc_info[1]
        )


def create_app(config: Config, services: Services) -> Flask:
    app = GatepostFlask(__name__, static_folder=None)
    app.config["MAX_CONTENT_LENGTH"] = MAX_REQUEST_BYTES
    app.extensions[RUNTIME_EXTENSION] = Runtime(config, services)
    if config.trusted_proxy_count:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=config.trusted_proxy_count)  # type: ignore[method-assign]

    create_api(app, BLUEPRINTS)
    register_error_handlers(app)

    app.before_request(authorize_request)
    app.before_request(reject_malformed_json)
    app.after_request(commit_transaction)
    app.after_request(_add_privacy_headers)
    app.teardown_request(close_session)
    return app


def _add_privacy_headers(response: Response) -> Response:
    """Keep family data out of HTTP caches, which sign-out could not clear."""
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
