"""The `gatepost` command: background processes and the operator's tools."""

import shutil
import sys

import click

from gatepost.ingest.smtp_listener import ListenerStartError, run_listener
from gatepost.job_queue import QUEUE_NAMES
from gatepost.notices.commands import NOTICE_COMMANDS
from gatepost.production import create_production_runtime
from gatepost.worker import run_worker


@click.group()
def main() -> None:
    """Run and manage a Gatepost server. Settings come from the environment."""


@main.command("worker")
@click.argument("queue_name", type=click.Choice(QUEUE_NAMES))
def start_worker(queue_name: str) -> None:
    """Run the jobs of one queue."""
    if queue_name == "ocr" and shutil.which("tesseract") is None:
        sys.exit("Tesseract is required on PATH for the ocr queue.")
    run_worker(create_production_runtime(), queue_name)


@main.command("listener")
def start_listener() -> None:
    """Receive forwarded mail over SMTP."""
    runtime = create_production_runtime()
    try:
        run_listener(runtime)
    except ListenerStartError as error:
        sys.exit(str(error))


@main.group("notice", commands=NOTICE_COMMANDS)
@click.pass_context
def manage_notices(context: click.Context) -> None:
    """Publish, end and list in-app notices."""
    context.obj = create_production_runtime()
