"""Reads mail. `summary` and `confirmation` import only the standard library."""
