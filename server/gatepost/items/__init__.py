"""The events and actions found in sources."""
