"""Converts text blocks to schema-validated items. Uses no Flask, database or clock."""
