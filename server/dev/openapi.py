"""Prints the OpenAPI description of the API. Opens no database connection."""

import json

from flask import Flask

from gatepost.blueprints import BLUEPRINTS
from gatepost.web.openapi import create_api


def main() -> None:
    api = create_api(Flask("gatepost"), BLUEPRINTS)
    print(json.dumps(api.spec.to_dict(), indent=2, sort_keys=True, ensure_ascii=False))


if __name__ == "__main__":
    main()
