"""Reports what the items do not cover: unresolved text and undated news."""
