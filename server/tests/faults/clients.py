"""Reaches a deployment over HTTP and SMTP."""

from datetime import date, timedelta

import httpx

from dev.config import FORWARD_DOMAIN
from dev.smtp_client import send_to_listener
from tests.faults.supervision import wait_until

REQUEST_TIMEOUT_SECONDS = 60


def create_http_client(deployment, token=None):
    return httpx.Client(
        base_url=deployment.api_url,
        headers={"Authorization": f"Bearer {token}"} if token else {},
        timeout=REQUEST_TIMEOUT_SECONDS,
        # A request can fail on a connection that the server is closing as idle.
        limits=httpx.Limits(max_keepalive_connections=0),
        trust_env=False,
    )


def describe_event(title="Museum trip", days_ahead=10):
    event_date = date.today() + timedelta(days=days_ahead)
    return f"{title} on {event_date:%A %d %B %Y}. Please bring a packed lunch."


def upload_files(client, kind, *contents, file_name="letter", **fields):
    files = [("files", (file_name, content)) for content in contents]
    return client.post("/sources", data={"kind": kind, **fields}, files=files)


def send_mail(deployment, family, content):
    address = f"{family.forward_local_part}@{FORWARD_DOMAIN}"
    return send_to_listener(deployment.listener_port, [address], content)


def wait_for_sources(deployment, client):
    """Return the family's sources, newest first, once none is Processing."""

    def list_sources():
        return client.get("/sources").json()["results"]

    wait_until(deployment, lambda: all(row["status"] != "processing" for row in list_sources()))
    return list_sources()
