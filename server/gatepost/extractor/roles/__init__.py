"""Gives each span its role in its clause, and finds requests, audiences and changes."""
