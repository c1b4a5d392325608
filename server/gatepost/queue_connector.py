"""A worker's connection to the job queue."""

import asyncio
import logging
from typing import LiteralString

import psycopg
from procrastinate import PsycopgConnector
from procrastinate.exceptions import ConnectorException

RETRY_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


class RetryingConnector(PsycopgConnector):
    """Repeats the statements that end a job or send a heartbeat, until the database answers.

    Procrastinate sends each once. After a dropped connection, the job would stay "doing" under a
    live worker, so it would never count as stalled and would keep its lock.
    """

    async def execute_query_async(self, query: LiteralString, **arguments: object) -> None:
        while True:
            try:
                await super().execute_query_async(query, **arguments)
                return
            except ConnectorException as error:
                if not isinstance(error.__cause__, psycopg.OperationalError):
                    raise
                logger.warning("job queue statement failed: %s", type(error.__cause__).__name__)
                await asyncio.sleep(RETRY_DELAY_SECONDS)
