"""Stands in for the operator's process supervisor, and injects faults."""

import time

from sqlalchemy import text

from dev.ports import POLL_INTERVAL_SECONDS

TIMEOUT_SECONDS = 300
DROP_CONNECTIONS = text("""
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND backend_type = 'client backend'
        AND pid <> pg_backend_pid()
""")


def wait_until(deployment, condition):
    """Wait for `condition`, and meanwhile restart each process that exits."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition not met: log_directory={deployment.log_directory}")
        for name, process in list(deployment.processes.items()):
            if process.poll() is not None:
                restart_process(deployment, name)
        time.sleep(POLL_INTERVAL_SECONDS)


def restart_process(deployment, name):
    deployment.kill_process(name)
    deployment.start_process(name)


def drop_database_connections(session):
    """Terminate every other connection to the database of `session`, and none to any other."""
    session.execute(DROP_CONNECTIONS)
    # pg_stat_activity is a snapshot until the transaction ends.
    session.commit()
