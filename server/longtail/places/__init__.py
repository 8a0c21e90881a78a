"""Places and their opening hours."""
