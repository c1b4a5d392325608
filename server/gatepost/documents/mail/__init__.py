"""Reads mail. `summary` and `confirmation` import no OCR, PDF or HTML library."""
