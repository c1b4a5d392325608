"""Splits a line into words and typed spans: links, money, year groups, dates and times."""
