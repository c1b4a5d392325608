"""Converts the bytes of a mail, photo, PDF or Word file to text blocks."""
