"""Paths given on the command line."""

import os
from pathlib import Path


def resolve_argument_path(argument: str) -> Path:
    """Resolve `argument` against the directory in which `npm run` was called, if it was."""
    return Path(os.environ.get("INIT_CWD", "."), argument).resolve()
