"""Splits a document into messages, lines, sentences and clauses, each with its reference date."""
