"""Turns positioned words, from a PDF or from OCR, into blocks in reading order."""
