"""Turns an extraction into items and tasks: child matching and change detection."""
