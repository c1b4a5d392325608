"""Calls a JSON service that the operator runs, and classifies its failures."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import TypeVar

import httpx
from pydantic import BaseModel, HttpUrl, ValidationError

from gatepost.services import PermanentServiceError, TemporaryServiceError

TIMEOUT_SECONDS = 5.0

Reply = TypeVar("Reply", bound=BaseModel)


class JsonClient:
    """Errors quote no URL or body, which can hold coordinates, tokens and brief text."""

    def __init__(self, service_name: str, base_url: HttpUrl) -> None:
        self._service_name = service_name
        # A proxy named in the environment must not see requests to a private service.
        self._client = httpx.Client(
            base_url=str(base_url), timeout=TIMEOUT_SECONDS, trust_env=False
        )

    def send_request(
        self,
        method: str,
        path: str,
        reply_type: type[Reply],
        *,
        query: Mapping[str, str | float] | None = None,
        body: object = None,
    ) -> Reply:
        name = self._service_name
        try:
            response = self._client.request(method, path, params=query, json=body)
        except httpx.HTTPError as error:
            raise TemporaryServiceError(f"{name} request failed: {type(error).__name__}") from None
        if not response.is_success:
            status = response.status_code
            is_permanent = response.is_client_error and status != HTTPStatus.TOO_MANY_REQUESTS
            error_type = PermanentServiceError if is_permanent else TemporaryServiceError
            raise error_type(f"{name} refused the request: status={status}")
        try:
            return reply_type.model_validate_json(response.content)
        except ValidationError:
            raise TemporaryServiceError(f"{name} returned an unexpected body") from None
