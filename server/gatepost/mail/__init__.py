"""Outgoing mail: its layout and headers."""
