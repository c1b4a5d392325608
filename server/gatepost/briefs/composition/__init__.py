"""Pure functions that turn an agenda into text."""
