"""The messages that a family sends in."""
