"""Runs the production processes on loopback, for the fault tests and the benchmarks."""

import os
import signal
import subprocess
import sys
from collections.abc import Iterable, Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from pathlib import Path

from dev.config import FORWARD_DOMAIN, MAIL_FROM
from dev.database import SERVER_DIRECTORY
from dev.ports import find_free_ports, wait_for_port
from gatepost.job_queue import QUEUE_NAMES

BIN_DIRECTORY = Path(sys.executable).parent
PROCESS_NAMES = ("api", "listener", *QUEUE_NAMES)


class Deployment:
    """The commands of docs/operations.md. Each process appends to `log_directory`/NAME.log."""

    def __init__(
        self,
        database_url: str,
        relay_port: int,
        log_directory: Path,
        settings: Mapping[str, str] | None = None,
    ) -> None:
        """`relay_port` receives outgoing mail. `settings` are extra environment variables."""
        self.api_port, self.listener_port = find_free_ports(2)
        self.api_url = f"http://127.0.0.1:{self.api_port}"
        self.log_directory = log_directory
        self.processes: dict[str, subprocess.Popen[bytes]] = {}
        self.commands: dict[str, Sequence[str | Path]] = {
            "api": [BIN_DIRECTORY / "gunicorn", "--bind", f"127.0.0.1:{self.api_port}"],
            "listener": [BIN_DIRECTORY / "gatepost", "listener"],
            **{name: [BIN_DIRECTORY / "gatepost", "worker", name] for name in QUEUE_NAMES},
        }
        self.environment = {
            # The caller's own settings could name a real relay, push gateway or weather server.
            **{name: value for name, value in os.environ.items() if name.startswith("PG")},
            "PATH": os.environ["PATH"],
            "DATABASE_URL": database_url,
            "PUBLIC_URL": self.api_url,
            "FORWARD_DOMAIN": FORWARD_DOMAIN,
            "LISTENER_PORT": str(self.listener_port),
            "MAIL_FROM": MAIL_FROM,
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(relay_port),
            "SMTP_SECURITY": "none",
            **(settings or {}),
        }

    def start_process(self, name: str) -> None:
        with (self.log_directory / f"{name}.log").open("ab") as log_file:
            self.processes[name] = subprocess.Popen(
                self.commands[name],
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )

    def kill_process(self, name: str) -> None:
        """Send SIGKILL to the process group of `name`."""
        process = self.processes.pop(name)
        # macOS raises PermissionError for a group that holds only zombies.
        with suppress(ProcessLookupError, PermissionError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()

    @contextmanager
    def run_processes(self, names: Iterable[str] = PROCESS_NAMES) -> Iterator[None]:
        """Start `names`, wait for their ports, and kill every process when the block ends."""
        try:
            for name in names:
                self.start_process(name)
            for name, port in (("api", self.api_port), ("listener", self.listener_port)):
                if name in self.processes:
                    wait_for_port(port)
            yield
        finally:
            for name in list(self.processes):
                self.kill_process(name)
