"""Finds what a clause calls its event or action, and words it as a title."""
