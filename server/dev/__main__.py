"""Runs the API, the workers and the SMTP listener until one exits or a signal arrives."""

import argparse
import multiprocessing.connection
import signal
import sys
from collections.abc import Iterator
from contextlib import closing, contextmanager
from datetime import datetime
from multiprocessing import Process

from dev.clocks import OffsetClock
from dev.config import DEFAULT_API_PORT, DEFAULT_LISTENER_PORT, create_dev_config
from dev.database import (
    create_database,
    create_temporary_database,
    get_database_url,
    migrate_database,
)
from dev.ports import find_free_ports, is_port_open, wait_for_port
from dev.processes import run_api_process, run_listener_process, run_worker_process
from dev.seed import seed_database
from dev.services import create_dev_services
from gatepost.adapters.system_clock import SystemClock
from gatepost.config import Config
from gatepost.job_queue import QUEUE_NAMES
from gatepost.runtime import Runtime
from gatepost.services import Clock

SHUTDOWN_TIMEOUT_SECONDS = 3


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument(
        "--temporary",
        action="store_true",
        help="use free loopback ports and a database that is dropped on exit",
    )
    parser.add_argument("--seed", action="store_true", help="add the sample family")
    parser.add_argument(
        "--start-time",
        type=datetime.fromisoformat,
        help="start the clock at this ISO 8601 time, which must have a UTC offset",
    )
    return parser.parse_args()


@contextmanager
def open_database(*, is_temporary: bool) -> Iterator[str]:
    if is_temporary:
        with create_temporary_database() as database_url:
            yield database_url
    else:
        create_database(get_database_url())
        migrate_database(get_database_url())
        yield get_database_url()


def select_ports(*, is_temporary: bool) -> list[int]:
    """Return the ports of the API, the SMTP listener and the mail catcher."""
    if is_temporary:
        return find_free_ports(3)
    for port in (DEFAULT_API_PORT, DEFAULT_LISTENER_PORT):
        if is_port_open(port):
            sys.exit(f"Port {port} is in use. Stop the process that holds it.")
    return [DEFAULT_API_PORT, DEFAULT_LISTENER_PORT, *find_free_ports(1)]


def create_processes(config: Config, clock: Clock, api_host: str, api_port: int) -> list[Process]:
    return [
        Process(name="api", target=run_api_process, args=(config, clock, api_host, api_port)),
        Process(name="listener", target=run_listener_process, args=(config, clock)),
        *(
            Process(name=queue_name, target=run_worker_process, args=(config, clock, queue_name))
            for queue_name in QUEUE_NAMES
        ),
    ]


@contextmanager
def run_processes(processes: list[Process]) -> Iterator[None]:
    for process in processes:
        process.start()
    try:
        yield
    finally:
        for process in processes:
            process.terminate()
        for process in processes:
            process.join(SHUTDOWN_TIMEOUT_SECONDS)
            process.kill()


def wait_for_exit(processes: list[Process]) -> list[str]:
    """Return the names of the first of `processes` to exit."""
    sentinels = multiprocessing.connection.wait([process.sentinel for process in processes])
    return [process.name for process in processes if process.sentinel in sentinels]


def main() -> None:
    arguments = parse_arguments()
    # Exiting through SystemExit stops the processes and drops a temporary database.
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: sys.exit())

    clock = OffsetClock(arguments.start_time) if arguments.start_time else SystemClock()
    api_port, listener_port, catcher_port = select_ports(is_temporary=arguments.temporary)
    # A phone reaches the development API over the local network.
    api_host = "127.0.0.1" if arguments.temporary else "0.0.0.0"

    with open_database(is_temporary=arguments.temporary) as database_url:
        config = create_dev_config(
            database_url, api_port=api_port, listener_port=listener_port, catcher_port=catcher_port
        )
        if arguments.seed:
            with closing(Runtime(config, create_dev_services(config, clock))) as runtime:
                seed_database(runtime)

        processes = create_processes(config, clock, api_host, api_port)
        with run_processes(processes):
            wait_for_port(api_port)
            wait_for_port(listener_port)
            print(f"Server ready: api_port={api_port} listener_port={listener_port}", flush=True)
            sys.exit(f"Server process exited: {', '.join(wait_for_exit(processes))}")


if __name__ == "__main__":
    main()
