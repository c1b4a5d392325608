"""Groups statements into drafts, each of which becomes one item."""
