"""Fits the extractor's weights to the labelled corpus."""
