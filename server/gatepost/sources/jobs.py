"""Queue jobs."""
