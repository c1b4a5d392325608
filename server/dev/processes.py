"""The entry point of each development server process."""

import logging
from datetime import datetime
from http import HTTPStatus

from flask import Response, jsonify, request
from flask_cors import CORS
from werkzeug.serving import make_server

from dev.clocks import OffsetClock
from dev.mail_catcher import MailCatcher
from dev.services import create_dev_services
from gatepost.app import create_app
from gatepost.config import Config
from gatepost.ingest.smtp_listener import run_listener
from gatepost.logs import configure_logging
from gatepost.runtime import Runtime
from gatepost.services import Clock
from gatepost.web.access import AccessLevel, set_access_level
from gatepost.worker import run_worker

BROWSER_PREVIEW_ORIGIN = r"http://(localhost|127\.0\.0\.1):\d+$"


def run_api_process(config: Config, clock: Clock, host: str, port: int) -> None:
    """Serve the API, the caught mail at `GET /dev/mail`, and an OffsetClock at `PUT /dev/clock`."""
    configure_logging()
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    mail_catcher = MailCatcher(config)
    mail_catcher.controller.start()
    app = create_app(config, create_dev_services(config, clock))
    CORS(app, origins=BROWSER_PREVIEW_ORIGIN, expose_headers=["ETag"])

    @app.get("/dev/mail")
    @set_access_level(AccessLevel.ANONYMOUS)
    def list_caught_mails() -> Response:
        return jsonify(list(mail_catcher.mails))

    if isinstance(clock, OffsetClock):

        @app.put("/dev/clock")
        @set_access_level(AccessLevel.ANONYMOUS)
        def set_clock() -> Response:
            clock.set_time(datetime.fromisoformat(request.get_json()["time"]))
            return Response(status=HTTPStatus.NO_CONTENT)

    make_server(host, port, app, threaded=True).serve_forever()


def run_worker_process(config: Config, clock: Clock, queue_name: str) -> None:
    configure_logging()
    run_worker(Runtime(config, create_dev_services(config, clock)), queue_name)


def run_listener_process(config: Config, clock: Clock) -> None:
    configure_logging()
    run_listener(Runtime(config, create_dev_services(config, clock)))
