"""TCP ports on the loopback interface."""

import socket
import time
from contextlib import ExitStack

POLL_INTERVAL_SECONDS = 0.05


def find_free_ports(port_count: int) -> list[int]:
    with ExitStack() as stack:
        sockets = [
            stack.enter_context(socket.create_server(("127.0.0.1", 0))) for _ in range(port_count)
        ]
        return [server_socket.getsockname()[1] for server_socket in sockets]


def is_port_open(port: int) -> bool:
    with socket.socket() as client_socket:
        return client_socket.connect_ex(("127.0.0.1", port)) == 0


def wait_for_port(port: int, timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not is_port_open(port):
        if time.monotonic() > deadline:
            raise TimeoutError(f"port={port} did not open within {timeout_seconds} seconds")
        time.sleep(POLL_INTERVAL_SECONDS)
