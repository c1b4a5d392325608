"""Turns an agenda into words. Everything here is pure."""
