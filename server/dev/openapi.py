"""Prints the OpenAPI description of the API. Opens no database connection."""

import json
from typing import Any

from flask import Flask

from gatepost.blueprints import BLUEPRINTS
from gatepost.web.openapi import create_api


def create_specification() -> dict[str, Any]:
    return dict(create_api(Flask("gatepost"), BLUEPRINTS).spec.to_dict())


if __name__ == "__main__":
    text = json.dumps(create_specification(), indent=2, sort_keys=True, ensure_ascii=False)
    # Python 3.13 renames status 422, and the file must not depend on the Python version.
    text = text.replace("UNPROCESSABLE_CONTENT", "UNPROCESSABLE_ENTITY")
    print(text.replace("Unprocessable Content", "Unprocessable Entity"))
