"""Converts each draft to an item: its schedule, cost, tasks, location and title."""
