"""Reads photos, screenshots and scanned pages with OpenCV and Tesseract."""
