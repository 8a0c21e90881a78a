"""The curated phrases and lessons, published as one snapshot."""
