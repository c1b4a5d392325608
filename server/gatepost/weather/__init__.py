"""Cached forecasts and the suggestions made from them."""
