"""Families, their members and their children."""
