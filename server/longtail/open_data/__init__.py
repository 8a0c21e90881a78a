"""Import of third-party open data."""
