"""The Gatepost server: HTTP API, queue worker and SMTP listener."""
