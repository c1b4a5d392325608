"""The metadata of every table."""

import importlib
from pathlib import Path

from sqlalchemy import MetaData

from gatepost.database import Base


def load_metadata() -> MetaData:
    """Import the `models` module of each feature package and return the resulting metadata."""
    for module_path in sorted(Path(__file__).parent.glob("*/models.py")):
        importlib.import_module(f"gatepost.{module_path.parent.name}.models")
    return Base.metadata


def is_gatepost_object(name: str | None, _type: str, _parent_names: object) -> bool:
    """Alembic's `include_name` filter: Procrastinate migrates its own tables."""
    return not (name or "").startswith("procrastinate_")
