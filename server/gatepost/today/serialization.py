"""Writes the polled responses with pydantic, since marshmallow would be their largest cost.

The marshmallow schemas still describe them in OpenAPI, and tests compare the two.
"""

import datetime as dt
import functools
from typing import Annotated

from flask import Response
from pydantic import ConfigDict, Field, PlainSerializer, TypeAdapter
from pydantic.alias_generators import to_camel

# A response dataclass applies this with `with_config`. Nested dataclasses inherit it.
RESPONSE_CONFIG = ConfigDict(alias_generator=to_camel, serialize_by_alias=True)
NOT_SERIALIZED = Field(exclude=True)

MinuteTime = Annotated[dt.time, PlainSerializer(lambda time: time.isoformat("minutes"), str)]


def render_json_response(body: object) -> Response:
    body_type: type = type(body)
    return Response(_get_type_adapter(body_type).dump_json(body), mimetype="application/json")


@functools.cache
def _get_type_adapter(body_type: type) -> TypeAdapter[object]:
    return TypeAdapter(body_type)
