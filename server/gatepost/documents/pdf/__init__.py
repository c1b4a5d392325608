"""Reads PDFs with PDFium, which is not thread-safe."""
